import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import {
  control,
  highlightOn,
  launch,
  liveStyleOf,
  press,
  spoken,
  textOf,
  type,
  wait,
} from '../support/app';
import { land, place, rectOf, tap } from '../support/fingers';

test.each([
  [0, 1],
  [1, 0],
])(
  'overlapping taps count in the order they landed when finger %i lifts first',
  async (...order) => {
    await launch();
    const fingers = [land('key-7'), land('key-8')];
    fingers[0].move(-10);
    fingers[1].move(10);
    for (const index of order) fingers[index].lift();
    expect(textOf('calc-display')).toBe('78');
    expect(spoken()).toEqual(['7', '78']);
    expect(impactAsync).toHaveBeenCalledTimes(2);
  }
);

test("the converter's overlapping taps say each amount, and the result once after a pause", async () => {
  await launch();
  await press('tab-converter');
  const first = land('amount-key-7');
  land('amount-key-8').lift();
  first.lift();
  expect(spoken()).toEqual(['7', '78']);
  await wait(3000);
  expect(spoken()).toEqual(['7', '78', '78 US Dollar is 71.76 Euro']);
});

test("the pointer's click that can follow a tap is not a second press", async () => {
  await launch();
  await tap('key-7');
  fireEvent(control('key-7'), 'click', { nativeEvent: { pointerType: 'touch' } });
  expect(textOf('calc-display')).toBe('7');
});

test('fingers that land in the same instant each press their own key', async () => {
  await launch();
  const fingers = [land('key-7', [0, 0], { withNext: true }), land('key-8')];
  fingers.forEach((finger) => finger.lift());
  expect(textOf('calc-display')).toMatch(/^(78|87)$/);
});

test('a thumb that drifted before the next one landed is no pinch', async () => {
  await launch();
  const first = land('key-7', [20, 0]).move(-40);
  land('key-8').lift();
  first.lift();
  expect(textOf('calc-display')).toBe('78');
});

describe.each(['app', 'key-9', 'open-history'])('a hand that rests on %s', (testID) => {
  test.each(['after', 'before'])('presses nothing as it lifts %s a drifting tap', async (when) => {
    await launch();
    const resting = land(testID);
    await wait(2000);
    const finger = land('key-7', [20, 20]).move(-40, -40);
    for (const each of when === 'after' ? [finger, resting] : [resting, finger]) each.lift();
    await wait();
    expect(screen.queryByText('No calculations yet')).toBeNull();
    expect(textOf('calc-display')).toBe('7');
  });
});

test('a palm that brushes a button as a key is tapped presses nothing', async () => {
  await launch();
  const palm = land('open-history');
  await tap('key-7');
  palm.lift();
  expect(liveStyleOf('open-history').outlineStyle).toBe('dashed');
  await wait();
  expect(textOf('calc-display')).toBe('7');
});

test.each([
  ['apart', 'key-5', 0, -18, 18],
  ['together', 'key-5', 0, 18, -18],
  ['with one finger still', 'key-5', 0, 0, 36],
  ['with one finger on no control', 'app', 0, -30, 30],
  ['after one has rested', 'key-5', 2000, -18, 18],
])('a pinch %s types nothing', async (_, testID, ms, firstBy, secondBy) => {
  await launch();
  place('app', { ...rectOf('key-6'), x: -90 });
  const first = land(testID);
  await wait(ms);
  const second = land('key-6');
  first.move(firstBy);
  second.move(secondBy);
  expect(highlightOn('6').borderStyle).toBe('dashed');
  second.move(-secondBy).lift();
  first.lift();
  expect(['calc-expression', 'calc-note'].map(textOf)).toEqual(['', 'Press with one finger']);
});

test('a second thumb does not clear the error that the first showed', async () => {
  await launch();
  await type('7/0');
  const first = land('key-add');
  land('key-5').lift();
  first.lift();
  expect(textOf('calc-display')).toBe('Cannot divide by zero');
  expect(highlightOn('5')).toMatchObject({ opacity: 1, borderStyle: 'dashed' });
});

test('two fingers on a switch turn it once', async () => {
  await launch();
  await press('tab-settings');
  const fingers = [land('confirmSwap', [-40, 0]), land('confirmSwap', [40, 0])];
  fingers.forEach((finger) => finger.lift());
  expect(control('confirmSwap')).toBeChecked();
});

test('beside a resting hand, a button works wherever the platform sends it the finger', async () => {
  await launch();
  land(Platform.OS === 'ios' ? 'app' : 'open-history', [-60, 0]);
  await tap('open-history', 2000);
  await wait();
  expect(screen.getByText('No calculations yet')).toBeVisible();
});

describe('the keypad types nothing', () => {
  test('for a finger that was down as a dialog opened', async () => {
    await launch({ confirmClear: true });
    await type('4');
    const fingers = [land('key-clear'), land('key-5')];
    fingers.forEach((finger) => finger.lift());
    await press('dialog-cancel');
    expect(textOf('calc-display')).toBe('4');
  });

  test('for a finger that was down as the screen changed', async () => {
    await launch();
    const finger = land('key-5');
    await press('tab-settings');
    finger.lift();
    await press('tab-calculator');
    expect(textOf('calc-expression')).toBe('');
  });

  test.each([
    ['a dialog', 'key-clear', 'dialog', 'dialog-cancel'],
    ['another screen', 'open-history', 'app', 'nav-back'],
  ])('behind %s', async (_, opener, cover, closer) => {
    await launch({ confirmClear: true });
    await press('key-4', opener);
    place(cover, rectOf('key-5'));
    await tap(cover, 1000);
    await press(closer);
    expect(textOf('calc-display')).toBe('4');
  });
});
