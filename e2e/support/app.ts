import { test as base, expect } from '@playwright/test';

import { keyIds } from '../../src/__tests__/support/keyIds';
import { providerReply } from '../../src/__tests__/support/providerReply';

export { expect };

// expo-audio leaves this rejection unhandled when sounds are turned off just as a click starts.
const CLICK_CUT_SHORT = /^The play\(\) request was interrupted/;

export const test = base.extend({
  app: async ({ page, context }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    // Nothing leaves this machine: whatever is not the app's own gets a made-up rate reply.
    await context.route(
      (url) => url.hostname !== '127.0.0.1',
      (route) =>
        route.fulfill({ json: providerReply(), headers: { 'access-control-allow-origin': '*' } })
    );
    const get = (id) => page.getByTestId(id);
    async function click(...ids) {
      for (const id of ids) await get(id).first().click();
    }
    await provide({
      get,
      click,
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
    expect(errors.filter((message) => !CLICK_CUT_SHORT.test(message))).toEqual([]);
  },
});
