import { expect, test } from './support/app';

const MOST_BYTES = 1_500_000;
const LATER_PARTS = '**/laterParts-*.js';

test('the calculator works, highlight and all, on at most 1.5 MB', async ({ app, page }) => {
  await page.route(LATER_PARTS, (route) => route.abort());
  await app.open({ feedbackMs: 1000 });
  await app.type('12*3=');
  await expect(app.get('highlight-key-equals')).toHaveCSS('opacity', '1');
  await app.shows('calc-display', '36');
  const sizes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .map(({ decodedBodySize }) => decodedBodySize)
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MOST_BYTES);
});

test('a screen whose code is on its way says so, and can be left', async ({ app, page }) => {
  const request = new Promise((resolve) => page.route(LATER_PARTS, resolve));
  await app.open();
  await app.type('12*3=');
  await app.click('open-history');
  await expect(page.getByRole('heading', { name: 'Loading…' })).toBeVisible();
  await app.click('nav-back', 'open-history');
  await (await request).continue();
  await expect(app.get('history-entry')).toContainText('12 × 3 = 36');
});

test('a screen whose code did not arrive opens at the next try', async ({ app, page }) => {
  await page.route(LATER_PARTS, (route) => route.abort());
  await app.open();
  await app.type('12*3=');
  await app.click('open-history');
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await page.unrouteAll();
  await app.click('crash-recover', 'open-history');
  await expect(app.get('history-entry')).toContainText('12 × 3 = 36');
});

test('a key’s highlight fades once the rest has arrived', async ({ app, page }) => {
  await app.open();
  await app.click('tab-converter', 'amount-clear', 'tab-calculator');
  await page.evaluate(() => {
    addEventListener('transitionrun', ({ propertyName, target }) => {
      window.fade = `${propertyName} of ${target.dataset.testid}`;
    });
  });
  await app.click('key-7');
  await expect.poll(() => page.evaluate(() => window.fade)).toBe('opacity of highlight-key-7');
});
