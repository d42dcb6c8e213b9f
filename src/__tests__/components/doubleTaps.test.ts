import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { control, highlightOn, launch, press, textOf, type, wait } from '../support/app';
import {
  ABOVE_KEYS,
  centreOf,
  landOn,
  measureKeypadAt,
  tapAt,
  tapOn,
  touch,
} from '../support/fingers';

beforeEach(() => measureKeypadAt());

describe('a second tap in the same place', () => {
  test.each([
    [0, 500, '250'],
    [0, 750, '1'],
    [600, 1200, '250'],
    [600, 1400, '1'],
  ])(
    'on → Convert, with a guard of %i, after %i ms leaves %s',
    async (repeatGuardMs, ms, amount) => {
      await launch({ repeatGuardMs });
      await type('250');
      await tapAt('>');
      await tapAt('>', ms);
      expect(textOf('converter-amount')).toBe(amount);
    }
  );

  test('counts if it is somewhere else', async () => {
    await launch();
    await tapAt('>');
    await tapAt('C', 100);
    expect(textOf('converter-amount')).toBe('7');
  });

  test('is judged by when it landed, however long it stays', async () => {
    await launch();
    await press('tab-settings');
    await tapOn('confirmSwap', ABOVE_KEYS);
    const lift = landOn('confirmSwap', ABOVE_KEYS);
    await wait(2000);
    await lift();
    expect(control('confirmSwap')).toBeChecked();
  });

  test.each([
    ['a History row', ['key-add', 'key-1', 'key-equals', 'open-history'], 'history-entry', '6'],
    ['the dialog', ['key-clear'], 'dialog-cancel', '5'],
  ])('after %s types nothing', async (_, path, testID, display) => {
    await launch({ confirmClear: true });
    await press('key-5', ...path);
    await tapOn(testID, centreOf('2'));
    await tapAt('2', 500);
    expect(textOf('calc-display')).toBe(display);
  });

  test('does not answer the dialog that the first opened', async () => {
    await launch({ confirmClear: true });
    await type('5');
    await tapAt('C');
    await tapOn('dialog-confirm', centreOf('C'));
    expect(screen.getByTestId('dialog')).toBeVisible();
  });

  test('does not undo Swap or a switch, but one a while later does', async () => {
    await launch();
    await press('tab-converter');
    for (const ms of [0, 120]) await tapOn('converter-swap', ABOVE_KEYS, ms);
    expect(textOf('from-currency')).toContain('EUR');

    await press('tab-settings');
    for (const ms of [1000, 120]) await tapOn('confirmSwap', ABOVE_KEYS, ms);
    expect(control('confirmSwap')).toBeChecked();
    await tapOn('confirmSwap', ABOVE_KEYS, 700);
    expect(control('confirmSwap')).not.toBeChecked();
  });

  test.each([
    ['C', '1 + 2 + 3', ''],
    ['=', '7 + 2 + 3', '7 + 2 + 3 ='],
    ['*', '7 + 2 + 3', '7 + 2 + 3 ×'],
  ])('on the %s that ended a change leaves the sum alone', async (key, line, laterLine) => {
    await launch();
    await type('1+2+3');
    await press('open-sum', 'sum-row', 'key-7');
    for (const ms of [0, 120]) await tapAt(key, ms);
    expect(textOf('calc-expression')).toBe(line);
    await tapAt(key, 700);
    expect(textOf('calc-expression')).toBe(laterLine);
  });

  test('counts on a key and on a button that steps', async () => {
    await launch();
    for (const key of '77') await tapAt(key, 50);
    expect(textOf('calc-display')).toBe('77');
    await press('tab-settings');
    for (const ms of [50, 50]) await tapOn('fontScale-up', ABOVE_KEYS, ms);
    expect(screen.getByLabelText('Text size')).toHaveAccessibilityValue({ text: '120%' });
  });
});

describe('Ignore repeated taps', () => {
  test.each([300, 600, 1000])(
    'at %i ms refuses any key for that long after a tap counts',
    async (repeatGuardMs) => {
      await launch({ repeatGuardMs });
      await tapAt('7');
      await tapAt('3', repeatGuardMs - 1);
      expect(textOf('calc-display')).toBe('7');
      expect(highlightOn('3')).toMatchObject({ opacity: 1, borderStyle: 'dashed' });
      await tapAt('7', 1);
      expect(textOf('calc-display')).toBe('77');
      expect(impactAsync.mock.calls.flat()).toEqual(['medium', 'light', 'medium']);
    }
  );

  test('never filters assistive technology', async () => {
    await launch({ repeatGuardMs: 1000 });
    await tapAt('7');
    await type('7');
    fireEvent(control('key-7'), 'accessibilityTap');
    expect(textOf('calc-display')).toBe('777');

    await press('tab-settings');
    await tapOn('confirmSwap', ABOVE_KEYS, 2000);
    fireEvent(control('confirmSwap'), 'accessibilityTap');
    await press('confirmSwap');
    expect(control('confirmSwap')).toBeChecked();
  });

  test('is not kept on by a clock that is set back', async () => {
    await launch({ repeatGuardMs: 1000 });
    await tapAt('7');
    jest.setSystemTime(Date.now() - 3_600_000);
    await tapOn('open-history', ABOVE_KEYS);
    expect(screen.getByText('No calculations yet')).toBeVisible();
  });
});

test('a hand that rested on a button while another typed presses nothing as it lifts', async () => {
  await launch();
  const lift = landOn('open-history', ABOVE_KEYS);
  await wait(2000);
  touch('Start', 0, '7');
  touch('End', 0, '7');
  await lift();
  expect(screen.queryByText('No calculations yet')).toBeNull();
});
