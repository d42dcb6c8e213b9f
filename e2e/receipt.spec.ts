import { AxeBuilder } from '@axe-core/playwright';

import { keyIds } from '../src/__tests__/support/keyIds';
import { expect, test } from './support/app';

// Item 9 is 7.25 on paper, and the last two rows are one item bought twice.
const RECEIPT =
  '3.49+1.20+0.99+12.50+4.75+2.30+8.15+6+7.52+1.05+3.60+9.99+0.45+5.80+2.25+14+1.75+3.10+0.80+6.40+2.95+4.20+1.10+2*1.99=';

/** A steady finger, which waits out the guard against double taps where the screen changes. */
function finger(page, app) {
  const tapKeys = async (keys) => {
    for (const id of keyIds(keys)) await app.get(id).tap();
  };
  async function tapControl(id, row = 1) {
    await app
      .get(id)
      .nth(row - 1)
      .tap();
    await page.waitForTimeout(750);
  }
  return { tapKeys, tapControl };
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a receipt is added, checked and corrected', async ({ app, page }) => {
    await app.open();
    const { tapKeys, tapControl } = finger(page, app);
    await tapKeys(RECEIPT);
    await app.shows('calc-display', '108.32');

    // Seven taps: the display, the row, four keys and =.
    await tapControl('open-sum');
    await expect(app.get('sum-row')).toHaveCount(25);
    await expect(app.get('sum-row').nth(8)).toHaveText('9+ 7.52Total 46.9');
    await tapControl('sum-row', 9);
    await app.shows('calc-note', 'Changing 9 of 25');
    await app.shows('calc-display', '7.52');
    await tapKeys('7.25=');
    await app.shows('calc-display', '108.05');

    await tapControl('open-sum');
    await tapControl('sum-remove', 16);
    await app.shows('sum-answer', '94.05');
    await tapControl('nav-back');

    await tapKeys('C');
    await page.reload();
    await tapControl('sum-restore');
    await app.shows('calc-display', '94.05');
  });

  test('a double tap on a bin removes one row', async ({ app, page }) => {
    await app.open();
    await page.keyboard.type('1+1=1+2+4+8=');
    await finger(page, app).tapControl('open-sum');
    const { x, y } = await app.get('sum-remove').nth(1).boundingBox();
    await page.touchscreen.tap(x + 30, y + 30);
    await page.waitForTimeout(150);
    await page.touchscreen.tap(x + 30, y + 30);
    await page.waitForTimeout(150);
    await app.shows('sum-answer', '13');
  });
});

test('a row is changed and removed by keyboard alone', async ({ app, page }) => {
  async function choose(id, row = 1) {
    const control = app.get(id).nth(row - 1);
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    await page.keyboard.press('Enter');
  }

  await app.open();
  await page.keyboard.type('1+2+3=');
  await choose('open-sum');
  await choose('sum-row', 2);
  await app.shows('calc-note', 'Changing 2 of 3');
  await page.keyboard.type('*7=');
  await app.shows('calc-display', '10');
  await choose('open-sum');
  await choose('sum-remove', 3);
  await app.shows('sum-answer', '7');

  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);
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
  [568, 320],
]) {
  test(`100 numbers are whole at 150% in ${width}×${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.open({ fontScale: 1.5 });
    await page.keyboard.type(`1/3=*-999999999999999/7+.00000000000001%${'+1234.56'.repeat(96)}=`);
    await app.click('open-sum');
    await expect(app.get('sum-row').first()).toBeVisible();
    expect(await app.get('sum-row').count()).toBeLessThan(100);
    expect(await page.evaluate(badLines)).toEqual([]);

    const last = page.getByRole('button', { name: /^Change row 100,/ });
    await page.mouse.move(width / 2, height - 40);
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(last).toBeAttached({ timeout: 100 });
      await expect(app.get('sum-answer')).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [50] });
    expect(await page.evaluate(badLines)).toEqual([]);
    await last.click();
    await app.shows('calc-note', 'Changing 100 of 100');
  });
}
