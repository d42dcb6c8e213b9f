import { expect, test } from './support/app';

test('typing, Enter, Escape and Tab, on the screen in view only', async ({ app, page }) => {
  await app.open({ confirmClear: true });
  await page.keyboard.type('1,200.5x');
  await app.type('2');
  await page.keyboard.press('Enter');
  await app.shows('calc-display', '2,401');
  await expect(page.getByRole('status')).toHaveText('equals 2,401');

  await page.keyboard.press('Escape');
  await expect(app.get('dialog-cancel')).toBeFocused();
  await page.keyboard.type('5');
  await app.click('dialog-cancel', 'tab-converter');
  await page.keyboard.type('7');
  await app.shows('converter-amount', '7');
  await app.click('tab-calculator');
  await page.keyboard.press('Alt+5');
  await app.shows('calc-display', '2,401');

  await app.type('7');
  await page.keyboard.press('Tab');
  await expect(app.get('key-8')).toHaveCSS('outline-width', '3px');
  await page.keyboard.press('Enter');
  await app.shows('calc-display', '78');
});

test('Delete, Copy and Escape, on both screens', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await app.open();
  await page.keyboard.type('12+345');
  await page.keyboard.press('Delete');
  await page.keyboard.type('1=');
  await page.keyboard.press('Control+c');
  await expect.poll(copied).toBe('13');

  await app.click('tab-converter');
  await page.keyboard.type('24.99');
  await page.keyboard.press('Escape');
  await page.keyboard.type('1,000');
  await page.keyboard.press('Meta+c');
  await expect.poll(copied).toBe('920.00');
});

test('arrows move across the keypad, from 5, and stop at its edge', async ({ app, page }) => {
  await app.open();
  const KEYS = {
    '<': 'ArrowLeft',
    '>': 'ArrowRight',
    '^': 'ArrowUp',
    v: 'ArrowDown',
    '!': 'Enter',
  };
  for (const move of 'vv<<!>!>>^^!<vv!>v!') await page.keyboard.press(KEYS[move]);
  await app.shows('calc-expression', '12 × 3 =');
});

test('a held Enter presses once', async ({ app, page }) => {
  async function holdEnterOn(id) {
    await app.get(id).focus();
    for (let repeat = 0; repeat < 4; repeat++) await page.keyboard.down('Enter');
    await page.keyboard.up('Enter');
  }
  await app.open({ confirmClear: true });
  await page.keyboard.type('12+345');
  await holdEnterOn('key-backspace');
  await app.shows('calc-expression', '12 + 34');
  await holdEnterOn('key-clear');
  await app.click('dialog-cancel', 'tab-converter');
  await holdEnterOn('converter-swap');
  await expect(app.get('from-currency')).toContainText('EUR');
});

test('the live region is there before its first announcement', async ({ app, page }) => {
  await app.open();
  await expect(page.getByRole('status')).toHaveText('');
});

test('a dialog that a typed key opened gives the focus back to where it was', async ({
  app,
  page,
}) => {
  await app.open({ confirmClear: true });
  for (const key of ['1', 'ArrowDown', 'Tab', 'Escape']) await page.keyboard.press(key);
  await expect(app.get('dialog-cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.get('key-6')).toBeFocused();
});
