import { expect, test } from './support/app';

test('"Copied" is said only when the number is on the clipboard', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await app.type('6*7=');
  await app.click('calc-copy');
  await app.shows('toast', 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('42');

  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    document.execCommand = () => false;
  });
  await app.click('calc-copy');
  await app.shows('toast', "Couldn't copy");
});

test('each key clicks, and a click that is refused or cut short is no error', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.heard = [];
    window.addEventListener('unhandledrejection', ({ reason }) => window.heard.push(reason.name));
    HTMLMediaElement.prototype.play = function () {
      if (window.isBlocked) return Promise.reject(new DOMException('', 'NotAllowedError'));
      this.onended = () => window.heard.push('click');
      return play.call(this);
    };
  });
  const heard = () => page.evaluate(() => window.heard);
  await app.open({ soundsOn: true });
  await app.type('1');
  await expect.poll(heard).toEqual(['click']);
  await app.type('2');
  await expect.poll(heard).toEqual(['click', 'click']);

  await page.evaluate(() => (window.isBlocked = true));
  await app.type('3');
  await app.click('tab-settings');
  await app.get('soundsOn').evaluate(async (toggle) => {
    window.isBlocked = false;
    // Off, on and off again, too quickly for the sample to load.
    for (let count = 0; count < 3; count += 1) {
      toggle.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
  await expect(app.get('soundsOn')).not.toBeChecked();
  expect(new Set(await heard())).toEqual(new Set(['click']));
});
