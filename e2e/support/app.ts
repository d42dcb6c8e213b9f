import { test as base, expect } from '@playwright/test';

import { keyIds } from '../../src/__tests__/support/keyIds';
import { providerReply } from '../../src/__tests__/support/providerReply';

export { expect };

const DOUBLE_CLICK_MS = 510;

const isTypingOn = (lastID, id) => id === lastID && /key-(\d|backspace)$/.test(id);

function centreInView(control) {
  control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = control.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

export const test = base.extend({
  app: async ({ page, context }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs each request that a test makes fail.
      const isFromApp = !message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && isFromApp) errors.push(message.text());
    });
    // Nothing leaves this machine: whatever is not the app's own gets a made-up rate reply.
    await context.route(
      (url) => url.hostname !== '127.0.0.1',
      (route) =>
        route.fulfill({ json: providerReply(), headers: { 'access-control-allow-origin': '*' } })
    );
    const get = (id) => page.getByTestId(id);
    let last = null;

    /** Deliberate clicks: on one spot they are far enough apart not to be a double click. */
    async function click(...ids) {
      for (const id of ids) {
        const control = typeof id === 'string' ? get(id).filter({ visible: true }).first() : id;
        const { x, y } = await control.evaluate(centreInView);
        if (last && Math.hypot(x - last.x, y - last.y) < 40 && !isTypingOn(last.id, id)) {
          await page.waitForTimeout(Math.max(0, last.time + DOUBLE_CLICK_MS - Date.now()));
        }
        await control.click();
        last = { id, x, y, time: Date.now() };
      }
    }

    /** Waits until a scroll has ended, and the app has heard of it. */
    async function settle() {
      for (let frame = 0; frame < 3; frame++) {
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
      await page.waitForTimeout(100);
    }

    await provide({
      get,
      click,
      settle,
      async scrollTo(id) {
        await get(id).evaluate(centreInView);
        await settle();
      },
      type: (keys, prefix) => click(...keyIds(keys, prefix)),
      shows: (id, text) => expect(get(id)).toHaveText(text),
      async open(settings = {}) {
        await page.addInitScript(
          (data) => {
            localStorage.settings ??= JSON.stringify({ version: 1, data });
          },
          { settings }
        );
        await page.goto('/');
        await get('key-1').waitFor();
      },
    });
    expect(errors).toEqual([]);
  },
});
