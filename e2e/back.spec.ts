import { expect, test } from './support/app';

const STACKED = [
  { name: 'History', tab: 'tab-calculator', opener: 'open-history' },
  { name: 'the sum’s list', tab: 'tab-calculator', opener: 'open-sum' },
  { name: 'the picker', tab: 'tab-converter', opener: 'to-currency' },
  { name: 'Profiles', tab: 'tab-settings', opener: 'open-profiles' },
];

const back = (page) => page.evaluate(() => history.back());
const hasOwnEntry = (page) => page.evaluate(() => history.state !== null);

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
    const { back: goBack } = history;
    history.back = () => {
      history.back = goBack;
      window.finishGoingBack = () => history.back();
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
