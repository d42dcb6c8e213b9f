import { expect, test } from './support/app';
import { handOn } from './support/hand';

test.use({ hasTouch: true });

const TWICE = {
  'a double tap': async ({ page }, id) => (await handOn(page)).tapTwice(id, 120),
  'a double click': ({ app }, id) => app.get(id).dblclick(),
};

for (const [way, twice] of Object.entries(TWICE)) {
  test(`${way} types nothing on the next screen, and swaps once`, async ({ app, page }) => {
    await app.open({ feedbackMs: 1000 });
    await page.keyboard.type('250');
    await twice({ app, page }, 'key-convert');
    await app.shows('converter-amount', '250');
    await expect(page.getByText('Repeated tap ignored')).toBeVisible();

    await twice({ app, page }, 'converter-swap');
    await expect(app.get('converter-swap')).toHaveCSS('outline-style', 'dashed');
    await expect(app.get('from-currency')).toContainText('EUR');
  });

  test(`${way} leaves the error that it brought`, async ({ app, page }) => {
    await app.open();
    await page.keyboard.type('7/0');
    await twice({ app, page }, 'key-add');
    await expect(app.get('highlight-key-add')).toHaveCSS('border-top-style', 'dashed');
    await app.shows('calc-display', 'Cannot divide by zero');
  });
}

test('a mouse holds backspace, and a bounce after that deletes no more', async ({ app, page }) => {
  await app.open({ repeatGuardMs: 300 });
  await page.keyboard.type('12+345');
  const { centreOf, mouse, wait } = await handOn(page);
  const point = await centreOf('key-backspace');
  for (const ms of [1000, 30]) {
    await mouse('mousePressed', point);
    await wait(ms);
    await mouse('mouseReleased', point);
    await wait(100);
  }
  await app.shows('calc-expression', '12 +');
});

test('only the main mouse button presses', async ({ app }) => {
  await app.open();
  await app.get('key-7').click({ button: 'right' });
  await app.type('8');
  await app.shows('calc-display', '8');
});

test('a pinch types nothing', async ({ app, page }) => {
  await app.open();
  const { land, move, lift, tap } = await handOn(page);
  for (const by of [10, -10]) {
    await land(0, 'key-5');
    await land(1, 'key-6');
    for (const id of [0, 1, 0, 1]) await move(id, id ? by : -by);
    await lift(0);
    await lift(1);
  }
  await tap('key-1');
  await app.shows('calc-display', '1');
});

/** As Chrome sends a screen reader's click: with a mouse's events, but no count on the first two. */
function clickAsScreenReader(control) {
  for (const type of ['mousedown', 'mouseup', 'click']) {
    control.dispatchEvent(new MouseEvent(type, { bubbles: true, detail: +(type === 'click') }));
  }
}

/** As Safari sends VoiceOver's double tap. */
function touchAsVoiceOver(target) {
  const { x, y, width, height } = target.getBoundingClientRect();
  const place = { pageX: x + width / 2, pageY: y + height / 2 };
  const changedTouches = [new Touch({ identifier: 1, target, ...place, radiusX: 1 / 6, force: 0 })];
  for (const type of ['touchstart', 'touchend']) {
    const touches = type === 'touchstart' ? changedTouches : [];
    const event = { bubbles: true, cancelable: true, touches, changedTouches };
    target.dispatchEvent(new TouchEvent(type, event));
  }
}

for (const activate of [clickAsScreenReader, touchAsVoiceOver]) {
  test(`${activate.name} is never filtered, and leaves a slider alone`, async ({ app }) => {
    await app.open({ repeatGuardMs: 1000, fontScale: 1.3 });
    for (const id of ['key-7', 'key-7']) await app.get(id).evaluate(activate);
    await app.shows('calc-display', '77');
    for (const id of ['tab-settings', 'fontScale-slider']) await app.get(id).evaluate(activate);
    await expect(app.get('fontScale-slider')).toHaveAttribute('aria-valuetext', '130%');
  });
}

test('a slider previews a drag, and one that is cancelled saves nothing', async ({ app, page }) => {
  await app.open();
  await app.click('tab-settings');
  const { land, move, cancel } = await handOn(page);
  await land(0, 'fontScale-slider');
  for (const by of [40, 60]) await move(0, by);
  await expect(app.get('fontScale-slider')).toHaveAttribute('aria-valuetext', '150%');
  await cancel();
  await expect(app.get('fontScale-slider')).toHaveAttribute('aria-valuetext', '100%');
  await expect(app.get('open-profiles')).toContainText('Default');

  await app.get('fontScale-slider').press('ArrowRight');
  await expect(app.get('fontScale-slider')).toHaveAttribute('aria-valuetext', '110%');
  await app.get('fontScale-slider').press('Home');
  await expect(app.get('fontScale-slider')).toHaveAttribute('aria-valuetext', '50%');
});

test('a tap on a key is one React commit, highlight and fade included', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
    // Offline, so that no new rates arrive meanwhile.
    Object.defineProperty(navigator, 'onLine', { value: false });
  });
  await app.open();
  await app.settle();
  await page.evaluate(() => (window.commits = 0));
  const { tap } = await handOn(page);
  for (const id of ['key-7', 'key-add', 'key-2', 'key-equals']) {
    await tap(id);
    await expect(app.get(`highlight-${id}`)).toHaveCSS('opacity', '0');
  }
  expect(await page.evaluate(() => window.commits)).toBe(4);
});
