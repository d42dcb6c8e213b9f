import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import {
  control,
  highlightOn,
  launch,
  liveStyleOf,
  press,
  spoken,
  textOf,
  textsOf,
  type,
  wait,
} from '../support/app';
import { land, place, rectOf, tap } from '../support/fingers';

describe('a second tap in the same place', () => {
  test.each([
    [0, 499, '250'],
    [0, 500, '0'],
    [600, 1099, '250'],
    [600, 1100, '0'],
  ])(
    'on → Convert, with a guard of %i, after %i ms leaves %s',
    async (repeatGuardMs, ms, amount) => {
      await launch({ repeatGuardMs });
      await type('250');
      await tap('key-convert');
      await tap('amount-key-0', ms);
      expect(textOf('converter-amount')).toBe(amount);
    }
  );

  test('counts if it is somewhere else', async () => {
    await launch();
    await tap('key-convert');
    await tap('amount-key-7');
    expect(textOf('converter-amount')).toBe('7');
  });

  test.each([
    ['landed', -35],
    ['lifted', 35],
  ])('is ignored where a drifting finger %s', async (_, across) => {
    await launch();
    await type('250');
    land('key-convert', [-35, 0]).move(70).lift();
    await tap('amount-key-0', 100, [across, 0]);
    expect(textOf('converter-amount')).toBe('250');
  });

  test('is judged by its own time, however late a busy app hears of it', async () => {
    await launch();
    await type('250');
    await tap('key-convert');
    const time = performance.now() + 150;
    await wait(900);
    land('amount-key-0', [0, 0], { time }).lift();
    expect(textOf('converter-amount')).toBe('250');
  });

  test.each([
    ['a History row', ['key-add', 'key-1', 'key-equals', 'open-history'], 'history-entry', '6'],
    ['the dialog', ['key-clear'], 'dialog-cancel', '5'],
  ])('after %s types nothing, and shows that', async (_, path, testID, display) => {
    await launch({ confirmClear: true });
    await press('key-5', ...path);
    place(testID, rectOf('key-2'));
    await tap(testID);
    await wait(400);
    const finger = land('key-2');
    expect(highlightOn('2')).toMatchObject({ opacity: 1, borderStyle: 'dashed' });
    finger.lift();
    expect(textOf('calc-display')).toBe(display);
    expect(textOf('calc-note')).toBe('Repeated tap ignored');
    expect(impactAsync).toHaveBeenLastCalledWith('light');
  });

  test('does not answer the dialog that the first opened, and shows that', async () => {
    await launch({ confirmClear: true });
    await type('5');
    place('dialog-confirm', rectOf('key-clear'));
    await tap('key-clear');
    await tap('dialog-confirm');
    expect(liveStyleOf('dialog-confirm')).toMatchObject({
      outlineStyle: 'dashed',
      outlineWidth: 5,
    });
    await wait(300);
    expect(liveStyleOf('dialog-confirm').outlineWidth).toBe(0);
  });

  test('does not undo Swap', async () => {
    await launch();
    await press('tab-converter');
    for (const ms of [0, 120]) await tap('converter-swap', ms);
    expect(textOf('from-currency')).toContain('EUR');
  });

  test.each(['key-add', 'key-equals'])(
    'on %s leaves the error that the first showed',
    async (key) => {
      await launch();
      await type('7/0');
      for (const ms of [0, 120]) await tap(key, ms);
      expect(textOf('calc-display')).toBe('Cannot divide by zero');
      await tap(key, 380);
      expect(textOf('calc-display')).toBe('0');
    }
  );
});

describe('Ignore repeated taps', () => {
  test.each([300, 600, 1000])(
    'at %i ms refuses any key for that long after a tap counts',
    async (repeatGuardMs) => {
      await launch({ repeatGuardMs });
      await tap('key-7');
      await tap('key-3', repeatGuardMs - 1);
      expect(textOf('calc-display')).toBe('7');
      expect(highlightOn('3')).toMatchObject({ opacity: 1, borderStyle: 'dashed' });
      await tap('key-7', 1);
      expect(textOf('calc-display')).toBe('77');
      expect(impactAsync.mock.calls.flat()).toEqual(['medium', 'light', 'medium']);
      expect(spoken()).toEqual(['7', '77']);
    }
  );

  test('runs from the lift of a held backspace, and an ignored hold clears nothing', async () => {
    await launch({ repeatGuardMs: 300 });
    await type('12+345');
    for (const ms of [0, 100]) {
      await wait(ms);
      const finger = land('key-backspace');
      await wait(2000);
      finger.lift();
    }
    expect(textOf('calc-expression')).toBe('12 +');
  });

  test('does not count an ignored finger when a later one overlaps it', async () => {
    await launch({ repeatGuardMs: 300 });
    await tap('key-7');
    await wait(100);
    const ignored = land('key-7');
    await tap('key-3', 300);
    ignored.lift();
    expect(textOf('calc-display')).toBe('73');
  });

  test.each([
    ['a refusal', '5%', 'key-percent'],
    ['a note', '12+10/', 'key-3'],
  ])('never hides %s', async (_, keys, key) => {
    await launch({ repeatGuardMs: 600 });
    await type(keys);
    await tap(key);
    const note = textOf('calc-note');
    await tap(key);
    expect(textsOf('calc-note')).toEqual([note]);
  });

  test('never filters assistive technology after a finger', async () => {
    await launch({ repeatGuardMs: 1000 });
    await tap('key-7');
    await type('77');
    expect(textOf('calc-display')).toBe('777');

    await press('tab-settings');
    await tap('confirmSwap', 2000);
    await press('confirmSwap');
    expect(control('confirmSwap')).not.toBeChecked();
  });

  test('is not kept on by a clock that is set back', async () => {
    await launch({ repeatGuardMs: 1000 });
    await tap('key-7');
    jest.setSystemTime(Date.now() - 3_600_000);
    await tap('key-7', 1000);
    expect(textOf('calc-display')).toBe('77');
    await tap('open-history');
    expect(screen.getByText('No calculations yet')).toBeVisible();
  });
});
