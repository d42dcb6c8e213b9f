import { pressCases } from '../src/__tests__/support/pressCases';
import { expect, test } from './support/app';
import { handOn } from './support/hand';

test.use({ hasTouch: true });

const WAYS = {
  finger: ({ hand, point }) => ({
    land: () => hand.land(0, point),
    move: (...by) => hand.move(0, ...by),
    lift: () => hand.lift(0),
  }),
  mouse: ({ hand, point }) => ({
    land: () => hand.mouse('mousePressed', point),
    move: (x, y) => hand.mouse('mouseMoved', (point = { x: point.x + x, y: point.y + y })),
    lift: () => hand.mouse('mouseReleased', point),
  }),
  // The key repeats while it is down.
  keyboard: ({ page, control }) => ({
    async land() {
      await control.focus();
      for (let repeat = 0; repeat < 3; repeat++) await page.keyboard.down('Space');
    },
    lift: () => page.keyboard.up('Space'),
  }),
  'assistive click': ({ control }) => ({ land() {}, lift: () => control.dispatchEvent('click') }),
};

for (const [way, handFor] of Object.entries(WAYS)) {
  for (const { title, settings, path, testID, act, shownIn, expected } of pressCases(way)) {
    test(title, async ({ app, page }) => {
      await app.open(settings);
      for (const id of path) await app.get(id).dispatchEvent('click');
      await app.scrollTo(testID);
      const hand = await handOn(page);
      const point = await hand.centreOf(testID);
      await act({ wait: hand.wait, ...handFor({ page, hand, point, control: app.get(testID) }) });
      await app.settle();
      await expect(app.get(shownIn)).toHaveText(expected);
    });
  }
}
