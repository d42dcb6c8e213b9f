import { expect, test } from './support/app';

test.describe('real touches', () => {
  test.use({ hasTouch: true });

  async function hand(page, app) {
    const session = await page.context().newCDPSession(page);
    const down = new Map();
    const send = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
      async land(id, testID) {
        const { x, y, width, height } = await app.get(testID).first().boundingBox();
        down.set(id, { id, x: x + width / 2, y: y + height / 2 });
        await send('touchStart', [...down.values()]);
      },
      async move(id, by) {
        down.get(id).x += by;
        await send('touchMove', [...down.values()]);
      },
      async lift(id) {
        await send('touchEnd', [down.get(id)]);
        down.delete(id);
      },
    };
  }

  test('overlapping, slow, drifting, sliding and resting fingers', async ({ app, page }) => {
    await app.open();
    const { land, move, lift } = await hand(page, app);
    await land(0, 'key-1');
    await land(1, 'key-2');
    await lift(1);
    await lift(0);
    await app.shows('calc-display', '12');

    await land(0, 'key-7');
    await expect(app.get('highlight-key-7')).toHaveCSS('opacity', '1');
    await move(0, 30);
    await page.waitForTimeout(1500);
    await lift(0);
    await land(0, 'key-4');
    await move(0, 100);
    await lift(0);
    await land(0, 'calc-display');
    await land(1, 'key-9');
    await lift(1);
    await app.shows('calc-display', '1,279');
    await lift(0);

    await land(0, 'key-backspace');
    await move(0, 20);
    await app.shows('calc-display', '0');
    await lift(0);
  });

  test('a long press or a swipe on a history row offers Delete', async ({ app, page }) => {
    await app.open();
    await app.type('1+1=');
    await app.click('open-history');
    await app.get('history-entry').click({ trial: true });
    const { land, move, lift } = await hand(page, app);
    await land(0, 'history-entry');
    await app.shows('dialog-confirm', 'Delete');
    await lift(0);
    await app.click('dialog-cancel');
    await land(0, 'history-entry');
    for (const by of [-40, -40, -40]) await move(0, by);
    await lift(0);
    await app.click('dialog-confirm');
    await app.shows('history-entry', []);
  });
});

test('a hardware keyboard', async ({ app, page }) => {
  await app.open({ confirmClear: true });
  await page.keyboard.type('1,200.5x');
  await app.shows('toast', 'The decimal mark is a point (.)');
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
