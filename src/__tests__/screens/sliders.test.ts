import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { widthInEm } from '@/services/layout';
import { useStore } from '@/store';

import { launch, press, styleOf } from '../support/app';

const settings = () => useStore.getState().settings;

/** Lands a finger on a slider's track, 232 wide and 100 from the left, and takes it along a path. */
function slide(name, [startX, startY], ...path) {
  const slider = screen.getByTestId(`${name}-slider`, { includeHiddenElements: true });
  let track = slider;
  while (!track.props.onMoveShouldSetResponderCapture) track = track.parent;
  const send = (handler, event) => act(() => void track.props[handler](event));
  const at = (x, y) => ({ nativeEvent: { pageX: 100 + x, pageY: 300 + y, locationX: x } });

  send('onLayout', { nativeEvent: { layout: { width: 232 } } });
  send('onStartShouldSetResponderCapture', at(startX, startY));
  let isResponder = false;
  for (const point of path) {
    isResponder ||= track.props.onMoveShouldSetResponderCapture(at(...point));
    if (isResponder) send('onResponderMove', at(...point));
  }
  return {
    isResponder,
    lift: () => fireEvent.press(slider),
    loseToScroll: () => send('onResponderTerminate'),
  };
}

test('text size moves in exact steps of 10, by button, slider and screen reader', async () => {
  await launch();
  await press('tab-settings', ...Array(3).fill('fontScale-down'));
  expect(settings().fontScale).toBe(0.7);
  fireEvent(screen.getByLabelText('Text size'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByLabelText('Text size')).toHaveAccessibilityValue({ text: '80%' });
  slide('fontScale', [0, 0]).lift();
  await press('fontScale-down');
  expect(styleOf('fontScale-preview').fontSize).toBe(24);
});

test('a finger that starts up or down is left to the scroll view, wherever it goes next', async () => {
  await launch();
  await press('tab-settings');
  const finger = slide('fontScale', [20, 0], [24, -20], [200, -20]);
  finger.lift();
  expect(finger.isResponder).toBe(false);
  expect(settings()).toMatchObject({ fontScale: 1, activeProfile: 'default' });
});

test('a sideways drag is followed, and taken back if the scroll view takes the finger', async () => {
  await launch();
  await press('tab-settings');
  const finger = slide('fontScale', [116, 0], [136, 4], [176, 70]);
  expect(settings().fontScale).toBe(1.3);
  finger.loseToScroll();
  expect(settings().fontScale).toBe(1);
});

test("with the phone's own text at its largest, the lines above the text size keep their room", async () => {
  Dimensions.set({ window: { width: 320, height: 548, scale: 2, fontScale: 3 } });
  await launch({ fontScale: 1.5 });
  await press('tab-settings');
  const drawnSize = (text) => 2 * StyleSheet.flatten(text.props.style).fontSize;
  function roomOf(text) {
    let line = text.parent;
    while (!StyleSheet.flatten(line.props.style)?.height) line = line.parent;
    return StyleSheet.flatten(line.props.style).height;
  }
  const words = ['Profiles', 'Appearance', 'Text size:'];
  const rooms = () => words.map((word) => roomOf(screen.getByText(word)));

  const before = rooms();
  for (const word of words) {
    expect(drawnSize(screen.getByText(word)) * widthInEm(word)).toBeLessThanOrEqual(296);
  }
  expect(drawnSize(screen.getByRole('heading', { name: 'Settings' }))).toBe(36);
  expect(drawnSize(screen.getByText('Theme'))).toBe(60);
  await press(...Array(10).fill('fontScale-down'));
  expect(rooms()).toEqual(before);
});
