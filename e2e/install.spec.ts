import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import versionTwo from '../src/__tests__/fixtures/stored-version-2.json';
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

const installed = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

async function visit(page, url) {
  await page.goto(url);
  await installed(page);
}

const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function reconnect(page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

const heldFiles = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => url.split('?')[0]);
  });

const heldScripts = async (page) =>
  (await heldFiles(page))
    .filter((url) => url.endsWith('.js'))
    .map((url) => basename(url))
    .sort();

const holdsOnly = (page, scripts) =>
  expect.poll(() => heldScripts(page), { timeout: 30_000 }).toEqual(scripts);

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

      await host.publish(['new-build.js']);
      await returnToApp(page);
      await holdsOnly(page, ['new-build.js']);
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

test('the app is one script of at most 2.5 MB, which the worker holds', async ({
  app,
  page,
  host,
}) => {
  const scripts = readdirSync('dist/_expo', { recursive: true }).filter((path) =>
    path.endsWith('.js')
  );
  expect(scripts).toHaveLength(1);
  expect(statSync(join('dist/_expo', scripts[0])).size).toBeLessThanOrEqual(2_500_000);
  await visit(page, host.url);
  await expect(app.get('key-1')).toBeVisible();
  expect(await heldScripts(page)).toEqual([basename(scripts[0])]);
});

test('a copy installed with two scripts updates to one, with its data', async ({
  app,
  page,
  host,
}) => {
  async function showsTheData() {
    const colour = page.locator('meta[name="theme-color"]');
    await expect(colour).toHaveAttribute('content', PALETTES.ocean_blue.background);
    await app.click('tab-converter');
    await expect(app.get('from-currency')).toContainText('GBP');
    await app.click('tab-calculator', 'open-history');
    await expect(app.get('history-entry')).toHaveCount(4);
    await expect(app.get('history-entry').first()).toContainText('(2 + 3) × 4 = 20');
    await app.click('nav-back');
  }

  await host.publish(['first.js', 'second.js']);
  await page.goto(`${host.url}manifest.json`);
  await page.evaluate((items) => {
    for (const [key, item] of Object.entries(items)) localStorage[key] = JSON.stringify(item);
  }, versionTwo);
  await visit(page, host.url);
  await holdsOnly(page, ['first.js', 'second.js']);
  // The fixture was stored in the middle of a change.
  await app.click('line-key-clear', 'nav-back');
  await showsTheData();

  await host.publish(['only.js']);
  await page.reload();
  await holdsOnly(page, ['only.js']);
  host.stop();
  await page.reload();
  await expect(page.locator('body script[src]')).toHaveAttribute('src', /only\.js$/);
  await showsTheData();
});

for (const [occasion, happen] of [
  ['the app is returned to', returnToApp],
  ['the connection is back', reconnect],
]) {
  test(`a failed install is tried again when ${occasion}`, async ({ app, page, host }) => {
    const refusal = host.refuseOnce(/key-click/);
    await page.goto(host.url);
    await refusal;
    // The browser forgets a worker whose first install has failed.
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.getRegistrations()))
      .toEqual([]);

    await happen(page);
    await installed(page);
    host.stop();
    await page.reload();
    await app.type('12*3=');
    await app.shows('calc-display', '36');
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
