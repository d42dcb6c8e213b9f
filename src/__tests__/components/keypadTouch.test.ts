import { act } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Dimensions, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { control, highlightOn, launch, press, spoken, textOf, type, wait } from '../support/app';
import { ABOVE_KEYS, centreOf, measureKeypadAt, tapAt, tapOn, touch } from '../support/fingers';

beforeEach(() => measureKeypadAt());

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
    expect(spoken()).toEqual(['7', '78']);
    expect(impactAsync).toHaveBeenCalledTimes(2);
  }
);

test.each([[ABOVE_KEYS], ['9']])(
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

test('the bottom row works where Android gives a window without its bars', async () => {
  Dimensions.set({ window: { width: 411, height: 817, scale: 2.6, fontScale: 1 } });
  useSafeAreaInsets.mockReturnValue({ top: 49, bottom: 48, left: 0, right: 0 });
  const keypad = { x: 8, y: 372, width: 395, height: 422 };
  measureKeypadAt(keypad);
  await launch();
  for (const key of '10+2=') await tapAt(centreOf(key, keypad));
  expect(textOf('calc-display')).toBe('12');
  useSafeAreaInsets.mockReturnValue({ top: 0, bottom: 0, left: 0, right: 0 });
});

test('a right-to-left phone mirrors neither the keys nor the dialog', async () => {
  const directionAt = (view) =>
    StyleSheet.flatten(view.props.style)?.direction ??
    (view.type === 'Modal' || !view.parent ? 'rtl' : directionAt(view.parent));
  await launch({ confirmClear: true });
  await tapAt('7');
  await tapAt('C');
  expect(textOf('calc-display')).toBe('7');
  expect([control('key-7'), control('dialog')].map(directionAt)).toEqual(['ltr', 'ltr']);
});

test('a finger keeps its key when the window changes under it', async () => {
  await launch();
  await type('12+34');
  touch('Start', 0, '5');
  act(() => Dimensions.set({ window: { width: 390, height: 780, scale: 3, fontScale: 1 } }));
  measureKeypadAt({ x: 8, y: 300, width: 374, height: 400 });
  touch('End', 0, '5');
  expect(textOf('calc-expression')).toBe('12 + 345');
});

test.each([
  ['comes back', 0, '4'],
  ['stays away', 90, ''],
])('a finger that drifts off a key and %s', async (_, endsAt, line) => {
  await launch();
  touch('Start', 0, '4');
  touch('Move', 0, '4', [90, 0]);
  expect(highlightOn('4').opacity).toBe(0);
  touch('End', 0, '4', [endsAt, 0]);
  expect(textOf('calc-expression')).toBe(line);
});

test('a slow press on backspace takes back an operator, as a quick one does', async () => {
  await launch();
  await type('12+45*');
  touch('Start', 0, '<');
  await wait(2000);
  touch('End', 0, '<');
  expect(textOf('calc-expression')).toBe('12 + 45');
});

test('a key that will be refused looks refused as soon as the finger lands', async () => {
  await launch();
  touch('Start', 0, '%');
  touch('Start', 1, '7');
  expect(highlightOn('percent')).toMatchObject({ opacity: 1, borderStyle: 'dashed' });
  expect(highlightOn('7')).toMatchObject({ opacity: 1, borderStyle: 'solid' });
});

test('the keypad takes each touch from its keys and from any scroll view, and keeps it', async () => {
  await launch();
  let keypad = control('key-7');
  while (!keypad.props.onStartShouldSetResponderCapture) keypad = keypad.parent;
  const {
    onStartShouldSetResponderCapture: takes,
    onResponderGrant: blocksNative,
    onResponderTerminationRequest: givesUp,
  } = keypad.props;
  expect([takes(), blocksNative(), givesUp()]).toEqual([true, true, false]);
});

test('a tap on a control does not reach a key that is scrolled out of sight beneath it', async () => {
  await launch();
  await tapOn('tab-calculator', centreOf('0'));
  expect(textOf('calc-expression')).toBe('');
});

test("the converter's overlapping taps say each amount, and the result once after a pause", async () => {
  await launch();
  await press('tab-converter');
  touch('Start', 0, [50, 380]);
  touch('Start', 1, [147, 380]);
  touch('End', 1, [147, 380]);
  touch('End', 0, [50, 380]);
  expect(spoken()).toEqual(['7', '78']);
  await wait(3000);
  expect(spoken()).toEqual(['7', '78', '78 US Dollar is 71.76 Euro']);
});
