import { expect, test } from './support/app';

test('checks 1 to 4: first launch, sums, percent and division by zero', async ({ app, page }) => {
  await app.open();
  await expect(app.get('calc-display')).toHaveCSS('color', 'rgb(255, 255, 0)');
  await app.click('open-history');
  await expect(page.getByText('No calculations yet')).toBeVisible();
  await app.click('nav-back');
  for (const [keys, display] of [
    ['12*3=', '36'],
    ['200+10%=', '220'],
    ['5/0=', 'Cannot divide by zero'],
  ]) {
    await app.type(keys);
    await app.shows('calc-display', display);
  }
  await app.click('open-history');
  await app.shows('history-entry', [/^200 \+ 10% = 220/, /^12 × 3 = 36/]);
});

test('check 5: clear confirmation, which a double click cannot answer', async ({ app }) => {
  await app.open({ confirmClear: true });
  await app.type('42');
  await app.get('key-clear').dblclick();
  await app.click('dialog-cancel');
  await app.shows('calc-display', '42');
  await expect(app.get('key-clear')).toBeFocused();
  await app.type('C');
  await expect(app.get('dialog-cancel')).toBeFocused();
  await app.click('dialog-confirm');
  await app.shows('calc-display', '0');
});

test('checks 6 and 7: profiles, and Custom after a change', async ({ app }) => {
  await app.open({ soundsOn: true });
  await app.click('tab-settings', 'open-profiles', 'profile-low_sensory', 'nav-back');
  await expect(app.get('haptics-gentle')).toBeChecked();
  await expect(app.get('soundsOn')).not.toBeChecked();
  await expect(app.get('reduceMotion')).toBeChecked();
  await app.click('open-profiles', 'profile-focus', 'nav-back', 'themeId-light', 'open-profiles');
  await expect(app.get('profile-custom')).toBeChecked();
});

test('check 8: the slider at 150% enlarges the digits in proportion', async ({ app }) => {
  const size = () =>
    app.get('calc-display').evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  await app.open();
  const before = await size();
  await app.click('tab-settings');
  const slider = app.get('fontScale-slider');
  await slider.click({ trial: true });
  await slider.click({ position: { x: (await slider.boundingBox()).width - 4, y: 32 } });
  await app.click('tab-calculator');
  expect(await size()).toBe(before * 1.5);
});

test('checks 9, 10 and 12, with no request but for rates', async ({ app, page }) => {
  const outside = [];
  page.on('request', (request) => {
    const isOwnFile = request.method() === 'GET' && request.url().startsWith('http://127.0.0.1');
    if (!isOwnFile) outside.push(`${request.method()} ${request.url()}`);
  });
  await app.open({ confirmSwap: true, soundsOn: true });
  await app.type('1+1=');
  await app.click(
    'open-history',
    'nav-back',
    'tab-settings',
    'open-profiles',
    'nav-back',
    'tab-converter'
  );
  for (const [key, result] of [
    ['1', '0.92'],
    ['0', '9.20'],
    ['0', '92.00'],
  ]) {
    await app.type(key, 'amount-key-');
    await app.shows('converter-result', result);
  }
  await app.click('converter-swap', 'dialog-confirm');
  await app.shows('rate-line', '1 EUR = 1.0870 USD');
  await app.shows('converter-amount', '100');

  await app.click('to-currency');
  for (const code of ['JPY', 'GBP']) {
    await app.get('currency-search').fill(code);
    await app.click(`favourite-${code}`);
  }
  await page.waitForFunction(() => localStorage.converter.includes('GBP'));
  await page.reload();
  await app.click('tab-converter', 'to-currency');
  await expect(app.get(/^currency-[A-Z]{3}$/).nth(0)).toContainText('GBP');
  await expect(app.get(/^currency-[A-Z]{3}$/).nth(1)).toContainText('JPY');
  expect(outside).toEqual(['GET https://api.frankfurter.dev/v2/rates?base=USD']);
});

test('check 11: offline on a fresh install', async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.open();
  await app.type('100>');
  await app.shows('converter-result', /^[1-9]\d+\.\d\d$/);
  await app.shows('rates-date', /^Rates as of .* UTC/);
  await expect(app.get('offline-badge')).toBeInViewport();
});
