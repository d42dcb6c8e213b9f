import { AxeBuilder } from '@axe-core/playwright';

import { THEME_IDS } from '../src/types/settings';
import { expect, test } from './support/app';
import { TOUR } from './support/tour';

for (const themeId of THEME_IDS) {
  test(`axe finds nothing on any screen in ${themeId}`, async ({ app, page }) => {
    await app.open({ themeId });
    await page.keyboard.type('2/3=+');
    for (const clicks of TOUR) {
      await app.click(...clicks);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(found, `after ${clicks}`).toEqual([]);
    }
  });
}
