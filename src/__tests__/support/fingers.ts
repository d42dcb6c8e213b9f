import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { control, wait } from './app';

// Where the native layout would put the keypad: cells of 95.5 by 86, from (4, 346).
const KEYPAD = { x: 8, y: 350, width: 374, height: 422 };
const ROWS = ['C<%/', '789*', '456-', '123+', '>0.='];

export const ABOVE_KEYS = [200, 200];

export function centreOf(key, keypad = KEYPAD) {
  const row = ROWS.findIndex((keys) => keys.includes(key));
  return [
    keypad.x + ((ROWS[row].indexOf(key) + 0.5) * keypad.width) / 4,
    keypad.y + ((row + 0.5) * keypad.height) / 5,
  ];
}

export function measureKeypadAt({ x, y, width, height } = KEYPAD) {
  View.prototype.measure.mockImplementation((report) => report(0, 0, width, height, x, y));
}

function touchEvent(identifier, [pageX, pageY]) {
  const changedTouches = [{ identifier, pageX, pageY }];
  return { nativeEvent: { changedTouches, touches: changedTouches } };
}

/** Every touch arrives at the root, whichever view the platform first sent it to. */
export function touch(phase, identifier, place, [dx, dy] = [0, 0]) {
  const [x, y] = typeof place === 'string' ? centreOf(place) : place;
  act(() => control('app').props[`onTouch${phase}`](touchEvent(identifier, [x + dx, y + dy])));
}

export async function tapAt(place, afterMs = 100) {
  await wait(afterMs);
  touch('Start', 0, place);
  touch('End', 0, place);
}

/** Lands a finger on a control that is not a key, and gives the function that lifts it. */
export function landOn(testID, place) {
  const { props } = screen.getAllByTestId(testID)[0];
  const { onPress } = props.onStartShouldSetResponder.testOnly_pressabilityConfig();
  const event = touchEvent(1, place);
  act(() => [props, control('app').props].forEach(({ onTouchStart }) => onTouchStart(event)));
  return async () => {
    act(() => onPress(touchEvent(1, place)));
    touch('End', 1, place);
    await wait();
  };
}

export async function tapOn(testID, place, afterMs = 100) {
  await wait(afterMs);
  await landOn(testID, place)();
}
