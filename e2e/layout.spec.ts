import { EVERY_KEY, keyIds } from '../src/__tests__/support/keyIds';
import { WINDOWS } from '../src/__tests__/support/windows';
import { expect, test } from './support/app';
import { faultsOnPage, touchingDigits } from './support/ink';
import { TOUR } from './support/tour';

/** Keys, the number that they leave, and the end of the sum, which stays in view. */
const SUMS = [
  ['1234*2=', '2,468', '× 2 ='],
  ['12.99+4.50+0.35+107-15%=', '106.114', '− 15% ='],
  ['0.000001/7=', '1.42857142857e−7', '÷ 7 ='],
  ['3+2*1..', '1.', '× 1.'],
  ['5-2000/3*', '666.666666667', '÷ 3 ×'],
  ['5/0=', 'Cannot divide by zero', '÷ 0'],
  ['-888888888888.8888', '−888,888,888,888.888', ''],
  ['-400000000000004*400000000000004=', '−1.6e29', ''],
  ['', '0', ''],
];

const AMOUNTS = [
  ['7', '7'],
  ['25000000', '25,000,000'],
  ['888888888888.8888', '888,888,888,888.888'],
];

for (const [width, height] of WINDOWS) {
  for (const fontScale of [0.5, 1, 1.5]) {
    test(`${width}×${height} at ${fontScale}: nothing is cut, covered or small`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({ width, height });
      // Offline, a month on: the converter shows every mark that it has.
      await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
      await page.clock.setSystemTime(Date.now() + 30 * 24 * 3600 * 1000);
      await app.open({ fontScale });
      const keyBoxes = () => Promise.all(keyIds(EVERY_KEY).map((id) => app.get(id).boundingBox()));
      const expectNoFaults = async (when) =>
        expect.soft(await page.evaluate(faultsOnPage), when).toEqual([]);
      const keysAtStart = await keyBoxes();

      for (const [keys, display, end] of SUMS) {
        await page.keyboard.press('Escape');
        await page.keyboard.type(keys);
        await app.shows('calc-display', display);
        await expect.soft(app.get('calc-expression')).toContainText(end);
        await expectNoFaults(keys);
      }
      await page.keyboard.type('-1/3000000=');
      expect(await keyBoxes()).toEqual(keysAtStart);

      await app.click('key-convert');
      await app.shows('converter-amount', '−3.33333333333e−7');
      await expect(app.get('offline-badge')).toBeVisible();
      await expect(app.get('rates-date')).toHaveAccessibleName(/over 7 days old/);
      await expectNoFaults('a carried amount');

      await app.click('to-currency');
      await app.get('currency-search').fill('IDR');
      await app.click('currency-IDR', 'from-currency');
      await app.get('currency-search').fill('BAM');
      await app.click('currency-BAM');
      for (const [keys, amount] of AMOUNTS) {
        await app.click('amount-clear');
        await page.keyboard.type(keys);
        await app.shows('converter-amount', amount);
        await expectNoFaults(`converting ${keys}`);
      }
    });
  }
}

for (const [width, height, insets] of [
  [390, 844, { top: 47, right: 0, bottom: 34, left: 0 }],
  [844, 390, { top: 0, right: 47, bottom: 21, left: 47 }],
  [640, 360, { top: 24, right: 0, bottom: 24, left: 0 }],
]) {
  test(`${width}×${height}: both keypad screens stay clear of the system's bars`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize({ width, height });
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await app.open({ fontScale: 1.5 });
    for (const clicks of [['key-7'], ['tab-converter', 'amount-key-7']]) {
      await app.click(...clicks);
      const underBars = await page.locator('button:visible, [role="tab"]').evaluateAll(
        (controls, bars) =>
          controls.flatMap((control) => {
            const { top, right, bottom, left } = control.getBoundingClientRect();
            const margins = { top, left, right: innerWidth - right, bottom: innerHeight - bottom };
            const isClear = Object.keys(bars).every((side) => margins[side] > bars[side] - 0.5);
            return isClear ? [] : control.ariaLabel;
          }),
        insets
      );
      expect(underBars).toEqual([]);
      expect(await page.evaluate(faultsOnPage)).toEqual([]);
    }
  });
}

test('no two digits touch', async ({ app, page }) => {
  await app.open();
  for (const first of '0123456789') {
    for (const seconds of ['01234', '56789']) {
      const digits = [...seconds].map((second) => first + second).join('');
      await page.keyboard.press('Escape');
      await page.keyboard.type(`.${digits}`);
      await app.shows('calc-display', `0.${digits}`);
      expect.soft(await app.get('calc-display').evaluate(touchingDigits)).toEqual([]);
    }
  }
});

for (const [width, height] of [
  [320, 548],
  [640, 312],
]) {
  test(`${width}×${height}: a toast hides no number and no control`, async ({ app, page }) => {
    const apartFromToast = async (...ids) => {
      const toast = await app.get('toast').boundingBox();
      for (const id of ids) {
        const box = await app.get(id).first().boundingBox();
        const overlaps = (start, length) =>
          box[start] < toast[start] + toast[length] && toast[start] < box[start] + box[length];
        expect(overlaps('x', 'width') && overlaps('y', 'height'), id).toBe(false);
      }
    };
    await page.setViewportSize({ width, height });
    await app.open({ fontScale: 1.5 });
    await page.keyboard.type('1+1=2+2=');
    await app.click('calc-copy');
    await apartFromToast('open-sum', 'calc-copy', 'key-clear', 'key-equals', 'tab-converter');

    await app.click('open-history', 'history-delete', 'dialog-confirm');
    await apartFromToast('nav-back', 'history-clear', 'history-entry');
  });

  test(`${width}×${height}: History has the answer to 100 prices in view`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open({ fontScale: 1.5 });
    await page.keyboard.type(`${'12.5+'.repeat(99)}12.5=`);
    await app.click('open-history');
    await expect(app.get('history-entry').getByText('1,250')).toBeInViewport({ ratio: 1 });
  });
}

test('320×568 at 1.5: on every screen, controls are 64 pt and their words fit', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ fontScale: 1.5 });
  await page.keyboard.type('2/3=+');
  for (const clicks of TOUR) {
    await app.click(...clicks);
    const controls = await page.locator('[tabindex="0"]:visible').evaluateAll((elements) =>
      elements.map((element) => {
        const { width, height, right } = element.getBoundingClientRect();
        const isCut = right > innerWidth || element.scrollWidth > element.clientWidth + 1;
        return { label: element.dataset.testid, isFaulty: isCut || Math.min(width, height) < 64 };
      })
    );
    expect(controls.length).toBeGreaterThan(2);
    expect.soft(controls.filter(({ isFaulty }) => isFaulty)).toEqual([]);
  }
});

test('a search shows its first match, however far the list was scrolled', async ({ app, page }) => {
  await app.open();
  await app.click('tab-converter', 'to-currency');
  await app.get('currency-AMD').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.get('currency-AED')).not.toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.get('currency-search').fill('a');
  await expect(app.get('currency-AED')).toBeInViewport();
});

test('a tab that was hidden has the new theme when it is shown', async ({ app }) => {
  await app.open();
  await app.click('tab-settings', 'themeId-light', 'tab-calculator');
  await expect(app.get('calc-display')).toHaveCSS('color', 'rgb(20, 22, 26)');
});
