import { act } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { View } from 'react-native';

import { control, launch, textOf, type, wait } from '../support/app';

// Where the native layout would put the keypad: cells of 95.5 by 86, from (4, 346).
const CENTRES = {
  7: [50, 475],
  8: [147, 475],
  9: [243, 475],
  '<': [147, 390],
  display: [200, 200],
};

let minutes = 0;

beforeEach(() => {
  // Or a test's first tap would be a double tap with the last one of the test before.
  jest.setSystemTime(Date.now() + ++minutes * 60_000);
  View.prototype.measure.mockImplementation((report) => report(0, 0, 374, 422, 8, 350));
});

/** Every touch arrives at the root, whichever view the platform first sent it to. */
function touch(phase, identifier, place, [dx, dy] = [0, 0]) {
  const [x, y] = CENTRES[place];
  const changedTouches = [{ identifier, pageX: x + dx, pageY: y + dy }];
  act(() => control('app').props[`onTouch${phase}`]({ nativeEvent: { changedTouches } }));
}

test.each([
  [0, 1],
  [1, 0],
])(
  'overlapping taps count in the order they landed when finger %i lifts first',
  async (...order) => {
    await launch();
    touch('Start', 0, '7');
    touch('Start', 1, '8');
    for (const finger of order) touch('End', finger, '78'[finger]);
    expect(textOf('calc-display')).toBe('78');
    await wait();
    expect(impactAsync).toHaveBeenCalledTimes(2);
  }
);

test.each(['display', '9'])(
  'a finger resting on %s blocks nothing and types nothing',
  async (place) => {
    await launch();
    touch('Start', 0, place);
    await wait(2000);
    touch('Start', 1, '7');
    touch('End', 1, '7');
    expect(textOf('calc-display')).toBe('7');
    touch('End', 0, place);
    expect(textOf('calc-display')).toBe('7');
  }
);

test('a touch that the system takes away types nothing', async () => {
  await launch();
  touch('Start', 0, '7');
  touch('Cancel', 0, '7');
  expect(textOf('calc-expression')).toBe('');
});

test.each([
  ['quick', 300],
  ['normal', 500],
  ['slow', 800],
  ['very_slow', 1200],
])('%s: held backspace clears after %i ms, with a tremor over its edge', async (longPress, ms) => {
  await launch({ longPress });
  await type('12+345');
  touch('Start', 0, '<', [40, 0]);
  touch('Move', 0, '<', [60, 0]);
  await wait(ms - 1);
  expect(textOf('calc-expression')).toBe('12 + 345');
  await wait(1);
  expect(textOf('calc-expression')).toBe('12 +');
  touch('End', 0, '<', [60, 0]);
  expect(textOf('calc-expression')).toBe('12 +');
});
