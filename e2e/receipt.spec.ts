import { keyIds } from '../src/__tests__/support/keyIds';
import { expect, test } from './support/app';
import { handOn } from './support/hand';

// 25 lines, of which the ninth is 7.25 on paper.
const RECEIPT =
  '3.49+1.20+0.99+12.50+2*4.75+2.30+8.15+6+7.52+1.05+3*3.60+9.99+0.45+5.80+2.25+14+1.75+3.10+0.80+6.40+2.95+4.20+1.10+2*1.99+0.60=';

/** A steady finger, which waits out the guard against double taps where the screen changes. */
function finger(page, app) {
  async function tapKeys(keys, prefix) {
    for (const id of keyIds(keys, prefix)) await app.get(id).tap();
    await page.waitForTimeout(550);
  }
  async function tapControl(id, row = 1) {
    const control = app
      .get(id)
      .filter({ visible: true })
      .nth(row - 1);
    await control.scrollIntoViewIfNeeded();
    await app.settle();
    await control.tap();
    await page.waitForTimeout(550);
  }
  return { tapKeys, tapControl };
}

async function expectCorrected(app, line, note) {
  const row = app.get('sum-row').nth(line - 1);
  await app.shows('sum-note', note);
  await expect(row).toHaveAttribute('aria-current', 'true');
  await expect(row).toBeInViewport({ ratio: 0.99 });
  await expect(row).toBeFocused();
  await expect(app.get('sum-restore').last()).toBeInViewport({ ratio: 1 });
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a receipt is added, corrected in all three ways, cleared and brought back', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 548 });
    await app.open({ fontScale: 1.5 });
    const { tapKeys, tapControl } = finger(page, app);
    await tapKeys(RECEIPT);
    await app.shows('calc-display', '120.87');

    // Eight taps: the display, the line, Change, four keys and Save.
    await tapControl('open-sum');
    await expect(app.get('sum-row')).toHaveCount(25);
    await tapControl('sum-row', 9);
    await tapControl('line-change');
    await app.shows(/^line-(title|was)$/, ['Line 9 of 25', '+ 7.52']);
    await tapKeys('7.25=', 'line-key-');
    await expectCorrected(app, 9, 'Line 9 changed, total 120.6');

    await tapControl('sum-row', 20);
    await tapControl('line-add');
    await tapKeys('2*0.45=', 'line-key-');
    await expectCorrected(app, 21, 'Line 21 added, total 121.5');

    await tapControl('sum-row', 5);
    await tapControl('line-remove');
    await expectCorrected(app, 5, 'Removed + 2 × 4.75, total 112');
    await tapControl('nav-back');

    await tapKeys('C9.99+C');
    await page.reload();
    await expect(app.get('sum-restore')).toContainText('25 lines, total 112');
    await tapControl('sum-restore');
    await app.shows('calc-display', '112');
  });

  test('a 20-price receipt is read whole in History after a restart, and corrected', async ({
    app,
    page,
  }) => {
    const prices = Array.from({ length: 20 }, (_, index) => `${index + 1}.25`);
    await app.open();
    const { tapKeys, tapControl } = finger(page, app);
    await page.keyboard.type(`${prices.join('+')}=7*`);
    await page.reload();
    await tapControl('open-history');
    await tapControl('history-open');
    await expect(app.get('sum-row')).toContainText(prices);
    await app.shows('sum-answer', '215');

    await tapControl('sum-use');
    await tapControl('open-sum');
    await tapControl('sum-row', 3);
    await tapControl('line-change');
    await tapKeys('4.25=', 'line-key-');
    await expectCorrected(app, 3, 'Line 3 changed, total 216');
  });

  test('a double tap on Remove removes one line, and a short scroll opens nothing', async ({
    app,
    page,
  }) => {
    await app.open();
    const { tapControl } = finger(page, app);
    const { land, move, lift, tapTwice } = await handOn(page);
    await page.keyboard.type(RECEIPT);
    await tapControl('open-sum');
    await tapControl('sum-row', 2);
    await tapTwice('line-remove', 150);
    await app.settle();
    await app.shows('sum-answer', '119.67');

    await land(0, 'sum-row');
    for (const by of [-14, -14]) await move(0, 0, by);
    await lift(0);
    await app.settle();
    await expect(app.get('dialog')).toBeHidden();
  });
});

test('the receipt is added, corrected, cleared and brought back by keyboard alone', async ({
  app,
  page,
}) => {
  async function press(key, times = 1) {
    for (let count = 0; count < times; count++) await page.keyboard.press(key);
  }
  async function choose(id) {
    await expect(async () => {
      await press('Tab');
      await expect(app.get(id)).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    await press('Enter');
  }
  async function correct(arrow, steps, answer) {
    await press(arrow, steps);
    await press('Enter');
    await expect(app.get('dialog-cancel')).toBeFocused();
    await press('ArrowDown', answer);
    await press('Enter');
  }

  await app.open();
  await page.keyboard.type(RECEIPT);
  await choose('open-sum');
  await expect(app.get('sum-answer')).toBeAttached();
  await expect(page.getByRole('heading', { name: 'Your sum' })).toBeFocused();

  await correct('ArrowDown', 9, 1);
  await page.keyboard.type('7.25\n');
  await expectCorrected(app, 9, 'Line 9 changed, total 120.6');
  await correct('ArrowDown', 11, 2);
  await page.keyboard.type('2x0,45=');
  await expectCorrected(app, 21, 'Line 21 added, total 121.5');
  await correct('ArrowUp', 16, 3);
  await expectCorrected(app, 5, 'Removed + 2 × 4.75, total 112');

  await correct('ArrowDown', 1, 1);
  await page.keyboard.type('99');
  await press('Escape');
  await expectCorrected(app, 6, 'Not changed, total 112');
  await press('Enter');
  await expect(app.get('dialog-cancel')).toBeFocused();
  await press('Escape');
  await expect(app.get('sum-row').nth(5)).toBeFocused();

  await press('Escape');
  await expect(app.get('open-sum')).toBeFocused();
  await press('Escape');
  await app.shows('calc-display', '0');
  await choose('sum-restore');
  await app.shows('calc-display', '112');
});

/** Runs in the page: the lines of the list's text that leave their box or end inside a group. */
function badLines() {
  const boxes = document.querySelectorAll('[data-testid=sum-row], [data-testid=sum-answer]');
  return Array.from(boxes).flatMap((element) => {
    const box = (element.closest('[role=button], [role=img]') ?? element).getBoundingClientRect();
    const range = document.createRange();
    range.selectNodeContents(element);
    const isCut = Array.from(range.getClientRects()).some(
      ({ left, right, top, bottom }) =>
        left < box.left ||
        right > Math.min(box.right, innerWidth) ||
        top < box.top ||
        bottom > box.bottom
    );
    // Each of the row's texts by itself, since its place is a number too.
    const texts = [element, ...element.querySelectorAll('[dir]')].filter((text) => text.dir);
    const isSplit = texts.some(({ innerText }) => /(?<![.\d\n])\d+\n\d/.test(innerText));
    return isCut || isSplit ? [element.innerText] : [];
  });
}

for (const [width, height] of [
  [320, 548],
  [640, 312],
]) {
  test(`100 numbers are whole at 150% in ${width}×${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.open({ fontScale: 1.5 });
    await page.keyboard.type(`1/3=*-999999999999999/7+.00000000000001%${'+1234.56'.repeat(95)}=`);
    await app.click('open-sum');
    await expect(app.get('sum-answer')).toBeAttached();
    expect(await app.get('sum-row').count()).toBe(98);
    expect(await page.evaluate(badLines)).toEqual([]);

    await app.click(app.get('sum-row').last(), 'line-change');
    await app.shows('line-title', 'Line 98 of 98');
    await page.keyboard.type('7=');
    await expectCorrected(app, 98, /^Line 98 changed/);
  });
}
