import { launch, press, textOf, wait } from '../support/app';
import { land } from '../support/fingers';
import { pressCases } from '../support/pressCases';

function fingerOn(testID) {
  let finger;
  return {
    // Every control but a key is in one place, so a profile comes up where its row was.
    land: () => (finger = land(finger && testID === 'open-profiles' ? 'profile-focus' : testID)),
    move: (...by) => finger.move(...by),
    lift: () => finger.lift(),
    wait,
  };
}

const clickOn = (testID) => ({ land: () => {}, lift: () => press(testID), wait });

// A phone reports a mouse as a finger, and a keyboard as a click.
describe.each([
  ['finger', fingerOn],
  ['assistive click', clickOn],
])('by %s', (way, handOn) => {
  test.each(pressCases(way))(
    '$title',
    async ({ path, testID, settings, act, shownIn, expected }) => {
      await launch(settings);
      await press(...path);
      await act(handOn(testID));
      await wait();
      expect(textOf(shownIn)).toMatch(expected);
    }
  );
});
