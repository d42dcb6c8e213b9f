import { EVERY_KEY, keyIds } from '../src/__tests__/support/keyIds';
import { expect, test } from './support/app';
import { TOUR } from './support/tour';

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [768, 1024],
  [844, 390],
]) {
  for (const fontScale of [0.5, 1, 1.5]) {
    test(`${width}×${height} at ${fontScale}: keys and number are whole`, async ({ app, page }) => {
      await page.setViewportSize({ width, height });
      await app.open({ fontScale });
      const boxes = () => Promise.all(keyIds(EVERY_KEY).map((id) => app.get(id).boundingBox()));
      const before = await boxes();
      await page.keyboard.type('-888888888888.888');
      await app.shows('calc-display', '−888,888,888,888.888');
      expect(await boxes()).toEqual(before);
      for (const box of before) {
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(64);
        expect(box.x + box.width).toBeLessThanOrEqual(width);
        expect(box.y + box.height).toBeLessThanOrEqual(height - 64);
      }
      const mayScroll = width === 320 && fontScale > 1;
      await expect(app.get('calc-display')).toBeInViewport({ ratio: mayScroll ? 0.7 : 0.99 });
    });
  }
}

test('a display that must scroll shows the last digit typed, then the start of the answer', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ fontScale: 1.5 });
  const lines = app.get('calc-display').locator('span');
  await page.keyboard.type('888888888888888');
  await expect(lines.last()).toBeInViewport({ ratio: 0.95 });
  await page.keyboard.type('=');
  await expect(lines.first()).toBeInViewport({ ratio: 0.95 });
  await expect(app.get('calc-rounded')).toBeInViewport();
});

test('320×568 at 1.5: on every screen, controls are 64 pt and their words fit', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ fontScale: 1.5 });
  await page.keyboard.type('2/3=+');
  for (const clicks of TOUR) {
    await app.click(...clicks);
    const controls = await page
      .locator('[tabindex="0"][aria-label]:not([role="group"]):visible')
      .evaluateAll((elements) =>
        elements.map((element) => {
          const { width, height, right } = element.getBoundingClientRect();
          const isCut = right > innerWidth || element.scrollWidth > element.clientWidth + 1;
          return { label: element.ariaLabel, isFaulty: isCut || Math.min(width, height) < 64 };
        })
      );
    expect(controls.length).toBeGreaterThan(2);
    expect.soft(controls.filter(({ isFaulty }) => isFaulty)).toEqual([]);
  }
});

for (const fontScale of [1, 1.5]) {
  test(`390×844 at ${fontScale}: the longest amount, its result and the keys are in view`, async ({
    app,
    page,
  }) => {
    await app.open({ fontScale });
    await app.click('tab-converter');
    await page.keyboard.type('888888888888.888');
    await app.shows('converter-amount', '888,888,888,888.888');
    for (const id of ['converter-amount', 'converter-result', 'amount-key-7', 'amount-key-0']) {
      await expect(app.get(id)).toBeInViewport({ ratio: 0.99 });
    }
  });
}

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
