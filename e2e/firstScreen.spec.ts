import { expect, test } from './support/app';

const MOST_BYTES = 1_500_000;

test.describe('with only the first screen’s JavaScript', () => {
  test.beforeEach(({ page }) => page.route('**/laterScreens-*.js', (route) => route.abort()));

  test('the calculator works, on at most 1.5 MB', async ({ app, page }) => {
    await app.open();
    await app.type('12*3=');
    await app.shows('calc-display', '36');
    const sizes = await page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .map(({ decodedBodySize }) => decodedBodySize)
    );
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MOST_BYTES);
  });

  // metro.config.js gives the keypad only a part of Reanimated.
  test('a key’s highlight fades', async ({ app, page }) => {
    await app.open();
    await page.evaluate(() => {
      addEventListener('transitionrun', ({ propertyName, target }) => {
        window.fade = `${propertyName} of ${target.dataset.testid}`;
      });
    });
    await app.click('key-7');
    await expect.poll(() => page.evaluate(() => window.fade)).toBe('opacity of highlight-key-7');
  });
});
