import { PALETTES } from '../src/theme/palettes';
import { expect, test as base } from './support/app';
import { startHost } from './support/host';
import { TOUR } from './support/tour';

const test = base.extend({
  folder: ['/', { option: true }],
  host: async ({ folder }, provide, testInfo) => {
    const host = await startHost(testInfo.outputPath('host'), folder);
    await provide(host);
    host.stop();
  },
});

test.use({ serviceWorkers: 'allow' });

async function visit(page, url) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

const heldFiles = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => url.split('?')[0]);
  });

for (const folder of ['/', '/apps/calculator/']) {
  test.describe(`from ${folder}`, () => {
    test.use({ folder });

    test('the browser finds the app installable', async ({ app, page, context, host }) => {
      await visit(page, host.url);
      await expect(app.get('key-1')).toBeVisible();
      const session = await context.newCDPSession(page);
      const { errors, manifest } = await session.send('Page.getAppManifest');
      expect(errors).toEqual([]);
      expect(manifest).toMatchObject({
        startUrl: host.url,
        scope: host.url,
        display: 'kStandalone',
      });

      const sizes = await page.evaluate(async () => {
        const { icons } = await (await fetch('manifest.json')).json();
        const apple = document.querySelector('link[rel="apple-touch-icon"]').href;
        return Promise.all(
          [...icons, { src: apple }].map(async ({ src, purpose = 'any' }) => {
            const { width, height } = await createImageBitmap(await (await fetch(src)).blob());
            return `${purpose} ${width}x${height}`;
          })
        );
      });
      expect(sizes).toEqual(['any 192x192', 'any 512x512', 'maskable 512x512', 'any 180x180']);
    });

    test('after one visit every screen works offline', async ({ app, page, context, host }) => {
      await visit(page, host.url);
      host.stop();
      await context.setOffline(true);
      const failed = [];
      page.on('requestfailed', (request) => failed.push(request.url()));

      await page.goto(`${host.url}?from=home-screen`);
      await app.type('12*3=');
      await app.shows('calc-display', '36');
      for (const clicks of TOUR) await app.click(...clicks);
      await app.click('profile-low_sensory', 'nav-back', 'soundsOn', 'tab-calculator', 'key-1');

      const fonts = await page.evaluate(() => Array.from(document.fonts, ({ status }) => status));
      expect(fonts).toEqual(['loaded', 'loaded']);
      expect(await heldFiles(page)).toContainEqual(expect.stringMatching(/key-click.*\.wav$/));
      expect(failed.filter((url) => url.startsWith(new URL(host.url).origin))).toEqual([]);
    });

    test('a new build spares the open page, and starts next with the data', async ({
      app,
      page,
      host,
    }) => {
      const script = page.locator('body script[src]');
      await visit(page, host.url);
      await app.type('12*3=');

      await host.publishNewBuild();
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect
        .poll(
          async () => (await heldFiles(page)).filter((url) => /\/(?!new-)[^/]+\.js$/.test(url)),
          { timeout: 30_000 }
        )
        .toEqual([]);
      host.stop();
      await app.click('tab-settings', 'themeId-light', 'tab-calculator', 'open-history');
      await expect(app.get('history-entry')).toContainText('12 × 3 = 36');
      await expect(script).not.toHaveAttribute('src', /\/new-/);

      await page.reload();
      await expect(script).toHaveAttribute('src', /\/new-/);
      await app.click('open-history');
      await expect(app.get('history-entry')).toContainText('12 × 3 = 36');
    });
  });
}

test('the worker neither answers nor keeps the rate request', async ({ app, page, host }) => {
  await visit(page, host.url);
  await app.click('tab-settings');
  const reply = page.waitForResponse((response) => !response.url().startsWith(host.url));
  await app.click('rates-refresh');
  expect((await reply).fromServiceWorker()).toBe(false);
  expect((await heldFiles(page)).filter((url) => !url.startsWith(host.url))).toEqual([]);
});

test('the browser’s bars take the theme’s colour', async ({ app, page }) => {
  const colour = page.locator('meta[name="theme-color"]');
  await app.open();
  await expect(colour).toHaveAttribute('content', PALETTES.high_contrast.background);
  await app.click('tab-settings', 'themeId-light');
  await expect(colour).toHaveAttribute('content', PALETTES.light.background);
});
