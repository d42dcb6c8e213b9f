import { AxeBuilder } from '@axe-core/playwright';
import axe from 'axe-core';

import { THEME_IDS } from '../src/types/settings';
import { expect, test } from './support/app';
import { TOUR } from './support/tour';

const EXPERIMENTAL = Object.fromEntries(
  axe.getRules(['experimental']).map(({ ruleId }) => [ruleId, { enabled: true }])
);

/** Runs in the page: the labels that do not start with the first word that their control shows. */
function labelsUnlikeTheirWords() {
  const firstWord = (text) => text.match(/^\s*(\p{L}{2,})/u)?.[1].toLowerCase();
  const labelOf = (control) =>
    control.ariaLabel ?? control.firstElementChild.ariaLabel ?? control.innerText;
  return [...document.querySelectorAll('[tabindex="0"]:not([role="region"])')]
    .filter((control) => control.checkVisibility() && firstWord(control.innerText))
    .filter((control) => firstWord(labelOf(control)) !== firstWord(control.innerText))
    .map(labelOf);
}

test('a control’s spoken name starts with the words that it shows', async ({ app, page }) => {
  await app.open();
  await page.keyboard.type('2/3=+');
  for (const clicks of TOUR) {
    await app.click(...clicks);
    expect.soft(await page.evaluate(labelsUnlikeTheirWords)).toEqual([]);
  }
});

test('a screen that opens takes the focus, and gives it back', async ({ app, page }) => {
  await app.open();
  await page.keyboard.type('2/3=');
  for (const [before, opener, title] of [
    [[], 'open-sum', 'Your sum'],
    [[], 'open-history', 'History'],
    [['open-history'], 'history-open', 'Saved sum'],
    [['nav-back', 'tab-converter'], 'to-currency', 'Convert to'],
    [['tab-settings'], 'open-profiles', 'Profiles'],
  ]) {
    await app.click(...before, opener);
    await expect(page.getByRole('heading', { name: title })).toBeFocused();
    await app.click('nav-back');
    await expect(app.get(opener)).toBeFocused();
  }
});

for (const themeId of THEME_IDS) {
  test(`axe finds nothing on any screen in ${themeId}`, async ({ app, page }) => {
    await app.open({ themeId });
    await page.keyboard.type('2/3=+');
    for (const clicks of TOUR) {
      await app.click(...clicks);
      const { violations } = await new AxeBuilder({ page })
        .options({ rules: EXPERIMENTAL })
        .analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(found, `after ${clicks}`).toEqual([]);
    }
  });
}

test('a keyboard can scroll a dialog whose words do not fit', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 312 });
  await app.open({ fontScale: 1.5 });
  await page.keyboard.type(`${'1.0001*'.repeat(30)}1=`);
  await app.click('open-sum', 'sum-row');
  const scan = new AxeBuilder({ page }).withRules('scrollable-region-focusable');
  const { passes, violations } = await scan.analyze();
  expect([passes.length, violations]).toEqual([1, []]);
});
