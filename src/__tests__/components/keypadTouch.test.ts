import { act } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  control,
  highlightOn,
  launch,
  liveStyleOf,
  press,
  textOf,
  type,
  wait,
} from '../support/app';
import { isScrollingBlocked, land, place, placeKeys, rectOf, tap } from '../support/fingers';
import { keyIds } from '../support/keyIds';

test('a touch that the system takes away types nothing', async () => {
  await launch();
  land('key-7').cancel();
  expect(textOf('calc-expression')).toBe('');
  expect(highlightOn('7').opacity).toBe(0);
});

test('a finger whose lift was never heard does not cost the next tap', async () => {
  await launch();
  land('open-sum').vanish();
  await tap('key-7');
  expect(textOf('calc-display')).toBe('7');
});

test('a control that has gone from under the finger is not pressed', async () => {
  await launch();
  await type('1+2C');
  const finger = land('sum-restore');
  await type('9');
  finger.lift();
  expect(textOf('calc-expression')).toBe('9');
});

test.each([
  [46, '7'],
  [49, '8'],
])('a touch in the gap, %i pt from the middle of 7, types %s', async (across, digit) => {
  await launch();
  place('app', rectOf('key-7'));
  await tap('app', 0, [across, 0]);
  expect(textOf('calc-display')).toBe(digit);
});

test.each([
  ['quick', 300],
  ['normal', 500],
  ['slow', 800],
  ['very_slow', 1200],
])('%s: held backspace clears after %i ms, with a tremor over its edge', async (longPress, ms) => {
  await launch({ longPress });
  await type('12+345');
  const finger = land('key-backspace', [40, 0]).move(20);
  await wait(ms - 1);
  expect(textOf('calc-expression')).toBe('12 + 345');
  await wait(1);
  expect(textOf('calc-expression')).toBe('12 +');
  finger.lift();
  expect(textOf('calc-expression')).toBe('12 +');
});

test('the bottom row works where Android gives a window without its bars', async () => {
  Dimensions.set({ window: { width: 411, height: 817, scale: 2.6, fontScale: 1 } });
  useSafeAreaInsets.mockReturnValue({ top: 49, bottom: 48, left: 0, right: 0 });
  placeKeys(372);
  await launch();
  land('app');
  for (const key of keyIds('10+2=')) await tap(key);
  expect(textOf('calc-display')).toBe('12');
  useSafeAreaInsets.mockReturnValue({ top: 0, bottom: 0, left: 0, right: 0 });
});

test('a right-to-left phone mirrors neither the keys nor the dialog', async () => {
  const directionAt = (view) =>
    StyleSheet.flatten(view.props.style)?.direction ??
    (view.type === 'Modal' || !view.parent ? 'rtl' : directionAt(view.parent));
  await launch({ confirmClear: true });
  await tap('key-7');
  await tap('key-clear');
  expect(textOf('calc-display')).toBe('7');
  expect([control('key-7'), control('dialog')].map(directionAt)).toEqual(['ltr', 'ltr']);
});

test('a finger keeps its key when the window changes under it', async () => {
  await launch();
  await type('12+34');
  const finger = land('key-5');
  act(() => Dimensions.set({ window: { width: 390, height: 780, scale: 3, fontScale: 1 } }));
  placeKeys(290);
  finger.lift();
  expect(textOf('calc-expression')).toBe('12 + 345');
});

test.each([
  ['comes back', -90, '4'],
  ['comes back to its edge', -50, '4'],
  ['stays away', 0, ''],
])('a finger that drifts off a key and %s', async (_, back, line) => {
  await launch();
  const finger = land('key-4').move(90);
  expect(highlightOn('4').opacity).toBe(0);
  finger.move(back).lift();
  expect(textOf('calc-expression')).toBe(line);
});

test('a slow press on backspace takes back an operator, as a quick one does', async () => {
  await launch();
  await type('12+45*');
  const finger = land('key-backspace');
  await wait(2000);
  finger.lift();
  expect(textOf('calc-expression')).toBe('12 + 45');
});

test('a key that will be refused looks refused as soon as the finger lands', async () => {
  await launch();
  land('key-percent');
  land('key-7');
  expect(highlightOn('percent')).toMatchObject({ opacity: 1, borderStyle: 'dashed' });
  expect(highlightOn('7')).toMatchObject({ opacity: 1, borderStyle: 'solid' });
});

test("a key keeps its finger from Android's scroll view, and a button does not", async () => {
  await launch();
  const finger = land('key-7');
  expect(isScrollingBlocked()).toBe(true);
  finger.lift();
  land('open-history');
  expect(isScrollingBlocked()).toBe(false);
});

test('a tap on a control does not reach a key that is scrolled out of sight beneath it', async () => {
  await launch();
  place('tab-calculator', rectOf('key-1'));
  await tap('tab-calculator');
  expect(textOf('calc-expression')).toBe('');
});

test('a finger that scrolls a list, however little, or stops one, presses nothing', async () => {
  await launch();
  await press('tab-settings');
  const finger = land('confirmSwap').move(0, 12);
  expect(liveStyleOf('confirmSwap').outlineWidth).toBe(3);
  finger.scroll();
  expect(liveStyleOf('confirmSwap').outlineWidth).toBe(0);
  finger.lift();
  expect(control('confirmSwap')).not.toBeChecked();
  land('confirmSwap', [0, 0], { stopsList: true }).lift();
  expect(control('confirmSwap')).not.toBeChecked();
});

test('a toast gives way to the note that a key brings', async () => {
  await launch();
  await type('1+2+3=');
  await press('calc-copy');
  expect(textOf('toast')).toBe('Copied');
  await type('4');
  expect(textOf('calc-note')).toBe('New sum');
});

test("an ignored tap does not hide the editor's note", async () => {
  await launch({ repeatGuardMs: 600 });
  await type('3+4=');
  await press('open-sum', 'sum-row', 'line-add', 'line-key-8');
  await tap('line-key-divide');
  await tap('line-key-divide');
  expect(textOf('line-note')).toBe('Only 8 is divided');
});
