// Without the `app` fixture: Playwright's interception turns the cache off and hides preflights.
import { expect, test } from '@playwright/test';

import { loopbackProvider } from '../src/__tests__/support/loopbackProvider';
import { providerReply } from '../src/__tests__/support/providerReply';

const provider = loopbackProvider(test);

test('a second refresh reaches the provider past the cache, with no preflight', async ({
  page,
}) => {
  // As the provider's, the ETag stays the same while rows change.
  provider.respond = (response) =>
    response
      .writeHead(provider.requests.at(-1).headers['if-none-match'] ? 304 : 200, {
        'access-control-allow-origin': '*',
        'cache-control': 'public, max-age=86400',
        etag: '"newest-date"',
      })
      .end(JSON.stringify(providerReply({ EUR: provider.requests.length })));
  await page.addInitScript((url) => {
    const realFetch = fetch;
    window.fetch = (asked, init) => {
      const isOwn = new URL(asked, location.href).origin === location.origin;
      return realFetch(isOwn ? asked : url, init);
    };
  }, provider.url);

  await page.goto('/');
  await page.getByTestId('tab-converter').click();
  await expect(page.getByTestId('rate-line')).toHaveText('1 USD = 1.0000 EUR');
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('rates-refresh').click();
  await expect(page.getByTestId('rate-line')).toHaveText('1 USD = 2.0000 EUR');
  expect(provider.requests.map(({ method }) => method)).toEqual(['GET', 'GET']);
});
