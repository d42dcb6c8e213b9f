import { historyOf } from '../src/__tests__/support/historyOf';
import { keyIds } from '../src/__tests__/support/keyIds';
import { providerReply } from '../src/__tests__/support/providerReply';
import { expect, test } from './support/app';

function tabOf(page) {
  const get = (id) => page.getByTestId(id);
  // As assistive technology clicks, which no guard against repeated taps holds back.
  async function click(...ids) {
    for (const id of ids) await get(id).first().dispatchEvent('click');
  }
  return {
    page,
    get,
    click,
    type: (keys, prefix) => click(...keyIds(keys, prefix)),
    async reload() {
      await page.reload();
      await get('key-1').waitFor();
    },
    lists: (...sums) =>
      expect(get('history-entry')).toHaveText(sums.map((sum) => RegExp(`^${sum}`))),
  };
}

async function newTab(context) {
  const page = await context.newPage();
  await page.goto('/');
  await page.getByTestId('key-1').waitFor();
  return tabOf(page);
}

const storedSums = ({ page }) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('history'))
      .flatMap((key) => JSON.parse(localStorage[key]).data.map(({ expression }) => expression))
  );

let one, two;
test.beforeEach(async ({ app, page, context }) => {
  await app.open();
  [one, two] = [tabOf(page), await newTab(context)];
});

test('each tab has both tabs’ sums, and neither brings back what the other removed', async ({
  context,
}) => {
  await one.type('1*1=');
  await two.type('2*2=');
  await one.type('3*3=');
  await two.click('open-history');
  await two.lists('3 × 3', '2 × 2', '1 × 1');

  await two.click('history-delete', 'dialog-confirm');
  await one.type('4*4=');
  await one.click('open-history');
  await one.lists('4 × 4', '2 × 2', '1 × 1');

  await one.click('history-clear', 'dialog-confirm');
  await two.lists();
  await two.click('nav-back');
  await two.type('5*5=');
  await one.lists('5 × 5');
  await Promise.all([one.page.close(), two.page.close()]);
  const three = await newTab(context);
  await three.click('open-history');
  await three.lists('5 × 5');
});

test('sums finished at the same moment in a full version 1 history all stay', async () => {
  await one.page.evaluate((data) => {
    localStorage.history = JSON.stringify({ version: 1, data });
  }, historyOf(500));
  await Promise.all([one.reload(), two.reload()]);
  const sumsOf = (first) => [...'123456789'].map((digit) => `${first} × ${digit}`);
  const keysOf = (first) =>
    sumsOf(first)
      .map((sum) => `${sum.replace(' × ', '*')}=`)
      .join('');
  await Promise.all([one.type(keysOf(7)), two.type(keysOf(8))]);

  const older = historyOf(500)
    .slice(0, 482)
    .map(({ expression }) => expression);
  await expect
    .poll(async () => (await storedSums(one)).sort())
    .toEqual([...sumsOf(7), ...sumsOf(8), ...older].sort());
});

test('each tab keeps the sum and the amount typed in it, also through a reload', async () => {
  const typed = [
    [one, '12+3', '12 + 3', '24'],
    [two, '9*8', '9 × 8', '7'],
  ];
  for (const [tab, keys, , amount] of typed) {
    await tab.type(keys);
    await tab.click('tab-converter');
    await tab.type(amount, 'amount-key-');
    await tab.click('tab-calculator');
  }
  for (const [tab, , line, amount] of [...typed, ...typed]) {
    await expect(tab.get('calc-expression')).toHaveText(line);
    await tab.click('tab-converter');
    await expect(tab.get('converter-amount')).toHaveText(amount);
    await tab.click('tab-calculator');
    await tab.reload();
  }
  await one.type('4');
  await one.reload();
  await expect(one.get('calc-expression')).toHaveText('12 + 34');
});

test('settings, favourites and rates from both tabs add up', async ({ context }) => {
  await context.route('**/v2/rates*', (route) =>
    route.fulfill({
      json: providerReply({ EUR: 0.5 }),
      headers: { 'access-control-allow-origin': '*' },
    })
  );
  await one.click('tab-settings', 'themeId-light', 'rates-refresh');
  await two.click('tab-settings', 'haptics-off');
  for (const [tab, code] of [
    [one, 'JPY'],
    [two, 'GBP'],
  ]) {
    await tab.click('tab-converter');
    await expect(tab.get('rate-line')).toHaveText('1 USD = 0.5000 EUR');
    await tab.click('to-currency');
    await tab.get('currency-search').fill(code);
    await tab.click(`favourite-${code}`);
  }
  await one.click('nav-back', 'amount-key-5');

  const three = await newTab(context);
  await three.click('tab-settings');
  await expect(three.get('themeId-light')).toBeChecked();
  await expect(three.get('haptics-off')).toBeChecked();
  await three.click('tab-converter', 'to-currency');
  await expect(three.get(/^currency-[A-Z]{3}$/).nth(0)).toContainText('GBP');
  await expect(three.get(/^currency-[A-Z]{3}$/).nth(1)).toContainText('JPY');
});

test('a reload in the same turn as = loses nothing', async () => {
  await one.type('6*7');
  const reloaded = one.page.waitForEvent('load');
  await one.get('key-equals').evaluate((key) => {
    window.setTimeout = () => 0; // So that only leaving can save.
    key.click();
    location.reload();
  });
  await reloaded;
  await expect(one.get('calc-display')).toHaveText('42');
  expect(await storedSums(one)).toEqual(['6 × 7']);
});
