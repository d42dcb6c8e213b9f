import { expect, test } from './support/app';
import { handOn } from './support/hand';

test.use({ hasTouch: true });

test('overlapping, slow, drifting, sliding and resting fingers', async ({ app, page }) => {
  await app.open();
  const { land, move, lift } = await handOn(page);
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
  const { land, move, lift } = await handOn(page);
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

test('a finger keeps its key when the window shrinks, or when it strays and comes back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.type('12+34');
  const { land, move, lift } = await handOn(page);
  await land(0, 'key-5');
  await page.setViewportSize({ width: 390, height: 780 });
  await expect.poll(async () => (await app.get('key-0').boundingBox()).y).toBeLessThan(660);
  await lift(0);
  await app.shows('calc-expression', '12 + 345');

  await land(0, 'key-4');
  for (const by of [95, -95]) await move(0, by);
  await lift(0);
  await app.shows('calc-expression', '12 + 3,454');
});

for (const [way, drift] of [
  ['sideways', [20, 0]],
  ['downwards, where the list cannot scroll', [0, 20]],
]) {
  test(`a tap on a History row counts when it drifts ${way}`, async ({ app, page }) => {
    await app.open({ longPress: 'very_slow' });
    await page.keyboard.type('1+1='.repeat(12) + '6*7=9');
    await app.click('open-history');
    const { land, move, lift } = await handOn(page);
    await land(0, 'history-entry');
    await move(0, ...drift);
    await lift(0);
    await app.shows('calc-display', '42');
  });
}

for (const [way, moves] of [
  ['scrolls a little', [[0, 24]]],
  [
    'strokes sideways',
    [
      [40, 0],
      [40, 0],
    ],
  ],
]) {
  test(`a finger that ${way} does not turn the switch under it`, async ({ app, page }) => {
    await app.open();
    await app.click('tab-settings');
    await app.scrollTo('confirmClear');
    const { land, move, lift } = await handOn(page);
    await land(0, 'confirmClear');
    for (const by of moves) await move(0, ...by);
    await lift(0);
    await app.settle();
    await expect(app.get('confirmClear')).not.toBeChecked();
  });
}

test('a finger that scrolls away and back presses nothing, and a slow one presses', async ({
  app,
  page,
}) => {
  await app.open();
  await app.click('tab-settings');
  await app.scrollTo('confirmClear');
  const { land, move, lift } = await handOn(page);
  await land(0, 'confirmClear');
  for (const by of [40, 40, 40, -40, -40, -40]) await move(0, 0, by);
  await lift(0);
  await page.waitForTimeout(1000);
  await expect(app.get('confirmClear')).not.toBeChecked();

  await app.scrollTo('confirmClear');
  await land(0, 'confirmClear');
  await page.waitForTimeout(1500);
  await lift(0);
  await expect(app.get('confirmClear')).toBeChecked();
});

test('in a window too low for its keys, a stroke on them scrolls back to the display', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 300, height: 330 });
  await app.open();
  await app.get('key-equals').scrollIntoViewIfNeeded();
  await app.settle();
  await expect(app.get('calc-display')).not.toBeInViewport();
  const { land, move, lift } = await handOn(page);
  await land(0, { x: 120, y: 30 });
  for (const by of [50, 50, 50, 50, 50]) await move(0, 0, by);
  await lift(0);
  await expect(app.get('calc-display')).toBeInViewport();
  await app.shows('calc-display', '0');
});

test('a finger that lands as a list still scrolls only stops it', async ({ app, page }) => {
  await app.open();
  await app.click('tab-settings');
  await app.scrollTo('confirmClear');
  const { centreOf, tap } = await handOn(page);
  const point = await centreOf('confirmClear');
  // The last frame of a fling, however long the touch takes to arrive.
  await page.evaluate(() => {
    const scroll = () => document.body.dispatchEvent(new Event('scroll'));
    addEventListener('pointerdown', scroll, { once: true });
    addEventListener('touchend', (event) => event.preventDefault(), { once: true, passive: false });
  });
  await tap(point);
  await app.settle();
  await expect(app.get('confirmClear')).not.toBeChecked();
});

test('fingers that land in the same instant each press their own key', async ({ app, page }) => {
  await app.open();
  // Chromium's test input sends fingers one by one.
  await page.evaluate(() => {
    const changedTouches = ['key-1', 'key-2'].map((id, identifier) => {
      const target = document.querySelector(`[data-testid="${id}"]`);
      const { x, y } = target.getBoundingClientRect();
      return new Touch({ identifier, target, pageX: x + 30, pageY: y + 30, radiusX: 9, force: 1 });
    });
    for (const type of ['touchstart', 'touchend']) {
      const touches = type === 'touchstart' ? changedTouches : [];
      for (const { target } of changedTouches) {
        const event = { bubbles: true, cancelable: true, touches, changedTouches };
        target.dispatchEvent(new TouchEvent(type, event));
      }
    }
  });
  await app.shows('calc-display', /^(12|21)$/);
});

test('a finger that is down as the window loses the focus presses nothing', async ({
  app,
  page,
}) => {
  await app.open();
  const { land, lift, tap } = await handOn(page);
  await land(0, 'key-1');
  await page.evaluate(() => dispatchEvent(new Event('blur')));
  await lift(0);
  await tap('key-2');
  await app.shows('calc-display', '2');
});
