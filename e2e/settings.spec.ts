import { expect, test } from './support/app';

test.use({ hasTouch: true });

/** Lands a real finger at a point, takes it through each of the moves in turn, and lifts it. */
async function stroke(page, start, ...moves) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const point = { ...start };
  await send('touchStart', [point]);
  for (const [across, down] of moves) {
    for (let step = 0; step < 10; step += 1) {
      point.x += across / 10;
      point.y += down / 10;
      await send('touchMove', [point]);
    }
  }
  await send('touchEnd', []);
}

async function pointOn(control, share) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width * share, y: y + height / 2 };
}

const hasValue = (page, name, text) =>
  expect(page.getByRole('slider', { name })).toHaveAttribute('aria-valuetext', text);

for (const [name, title, atFirst, atEnd] of [
  ['fontScale', 'Text size', '100%', '150%'],
  ['feedbackMs', 'Feedback duration', '300 ms', '1000 ms'],
]) {
  test.describe(`the ${title} slider`, () => {
    test.beforeEach(async ({ app }) => {
      await app.open();
      await app.click('tab-settings');
      await app.get(`${name}-slider`).evaluate((node) => node.scrollIntoView({ block: 'center' }));
      await app.settle();
    });

    test('lets a finger scroll, and changes nothing', async ({ app, page }) => {
      const slider = app.get(`${name}-slider`);
      // Down first, where at the top of the page there is nothing to scroll.
      await stroke(page, await pointOn(slider, 0.1), [0, 28]);
      await stroke(page, await pointOn(slider, 0.1), [5, 60], [120, 0]);
      const start = await pointOn(slider, 0.1);
      await stroke(page, start, [30, -150]);
      await expect.poll(async () => (await pointOn(slider, 0.1)).y).toBeLessThan(start.y - 100);
      await hasValue(page, title, atFirst);
      await expect(app.get('open-profiles')).toContainText('Default');
    });

    test('follows a wavering sideways drag, and a tap', async ({ app, page }) => {
      const slider = app.get(`${name}-slider`);
      const start = await pointOn(slider, 0.4);
      await stroke(page, start, [40, 5], [120, -50]);
      await hasValue(page, title, atEnd);
      expect(await pointOn(slider, 0.4)).toEqual(start);
      await stroke(page, await pointOn(slider, 0.02));
      await hasValue(page, title, name === 'fontScale' ? '50%' : '100 ms');
    });

    test('follows a mouse', async ({ app, page }) => {
      const { x, y } = await pointOn(app.get(`${name}-slider`), 0.3);
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + 145, y, { steps: 10 });
      await page.mouse.up();
      await page.mouse.move(x, y, { steps: 3 });
      await hasValue(page, title, atEnd);
    });
  });
}

for (const [width, height] of [
  [320, 548],
  [390, 844],
  [640, 312],
  [1200, 2200],
]) {
  test(`${width}×${height}: the text size controls stay put at every size`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open({ fontScale: 1.5, activeProfile: 'high_visibility' });
    await app.click('tab-settings');
    const boxes = () =>
      Promise.all(['down', 'slider', 'up'].map((id) => app.get(`fontScale-${id}`).boundingBox()));
    await page.mouse.move(width / 2, 100);

    for (const scroll of [0, 60, 60, 60]) {
      await page.mouse.wheel(0, scroll);
      await page.waitForTimeout(300);
      const before = await boxes();
      for (const direction of ['down', 'up']) {
        for (let step = 0; step < 10; step += 1) {
          await app.get(`fontScale-${direction}`).dispatchEvent('click');
          expect(await boxes()).toEqual(before);
        }
        await hasValue(page, 'Text size', direction === 'up' ? '150%' : '50%');
      }
    }
  });
}

test('a starred row stays under the finger', async ({ app, page }) => {
  await app.open();
  await app.click('tab-converter', 'to-currency');
  const start = await pointOn(app.get('favourite-AMD'), 0.5);
  await stroke(page, start);
  await expect(app.get('favourite-AMD')).toBeChecked();
  expect(await pointOn(app.get('favourite-AMD'), 0.5)).toEqual(start);
});

test('the picker scrolls to its last currency, with the lowest rows too', async ({ app, page }) => {
  await app.open({ fontScale: 0.5 });
  await app.click('tab-converter', 'to-currency', 'favourite-AMD', 'nav-back', 'to-currency');
  await app.get('currency-AMD').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.get('currency-ZWG')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
