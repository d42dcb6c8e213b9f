import { expect, test } from './support/app';

const STACKED = [
  { name: 'History', tab: 'tab-calculator', opener: 'open-history' },
  { name: 'the sum’s list', tab: 'tab-calculator', opener: 'open-sum' },
  { name: 'the picker', tab: 'tab-converter', opener: 'to-currency' },
  { name: 'Profiles', tab: 'tab-settings', opener: 'open-profiles' },
];

const back = (page) => page.evaluate(() => history.back());
const hasOwnEntry = (page) => page.evaluate(() => history.state?.stackedRoutes.length > 0);

async function expectBackToLeave(page) {
  await expect.poll(() => hasOwnEntry(page)).toBe(false);
  await page.goBack();
  expect(page.url()).toBe('about:blank');
}

for (const { name, tab, opener } of STACKED) {
  test(`Back closes ${name}, and only then leaves the app`, async ({ app, page, baseURL }) => {
    await page.goto('/');
    await app.type('1+2');
    await app.click(tab, opener);
    await expect(app.get('nav-back')).toBeVisible();
    expect(page.url()).toBe(`${baseURL}/`);

    await back(page);
    await expect(app.get('nav-back')).toBeHidden();
    await expect(app.get(opener)).toBeVisible();
    await expectBackToLeave(page);
  });
}

test('screens closed in the app leave nothing for Back to step through', async ({ app, page }) => {
  await page.goto('/');
  await app.type('1+2=');
  await app.click('open-history', 'nav-back', 'open-history', 'history-entry');
  await app.click('tab-converter', 'to-currency', 'currency-AMD', 'tab-settings');
  await expectBackToLeave(page);
});

test('a screen opened while the browser is still going back can be closed', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.click('open-history');
  await page.evaluate(() => {
    const { go } = history;
    history.go = (steps) => {
      history.go = go;
      window.finishGoingBack = () => history.go(steps);
    };
  });
  await app.click('nav-back', 'open-history');
  await page.evaluate(async () => {
    window.finishGoingBack();
    await new Promise((resolve) => addEventListener('popstate', resolve));
  });
  await expect(app.get('nav-back')).toBeVisible();

  await back(page);
  await expect(app.get('nav-back')).toBeHidden();
  await expectBackToLeave(page);
});

test('Back cancels the line editor, also after a reload, and Forward cannot reopen it', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.type('1+2=');
  await app.click('open-sum', 'sum-row', 'line-change', 'line-key-7');
  await page.reload();
  await app.shows('line-now', '7');
  await back(page);
  await app.shows('sum-note', 'Not changed, total 3');
  await page.evaluate(() => history.forward());
  await app.settle();
  await expect(app.get('line-key-7')).toBeHidden();
  await back(page);
  await expect(app.get('key-7')).toBeVisible();
  await expectBackToLeave(page);
});

test('Use this sum closes two screens, and leaves no entry for either', async ({ app, page }) => {
  await page.goto('/');
  await app.type('1+2=');
  await app.click('open-history', 'history-open', 'sum-use');
  await expectBackToLeave(page);
});

test('Forward opens the screen again', async ({ app, page }) => {
  await page.goto('/');
  await app.click('tab-converter', 'to-currency');
  await expect(app.get('currency-search')).toBeVisible();
  await back(page);
  await expect(app.get('currency-search')).toBeHidden();
  await page.evaluate(() => history.forward());
  await expect(page.getByRole('heading', { name: 'Convert to' })).toBeVisible();
});

test('Back cancels the question of the screen that it closes', async ({ app, page }) => {
  await page.goto('/');
  await app.type('1+2=');
  await app.click('open-history', 'history-clear');
  await expect(app.get('dialog')).toBeVisible();
  await back(page);
  await expect(app.get('dialog')).toBeHidden();
  await app.click('open-history');
  await expect(app.get('history-entry')).toHaveCount(1);
});

test('a reload from History starts at the calculator, with no entry left', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.type('1+2=');
  await app.click('open-history');
  await expect.poll(() => hasOwnEntry(page)).toBe(true);
  await page.reload();
  await app.shows('calc-display', '3');
  await expectBackToLeave(page);
});
