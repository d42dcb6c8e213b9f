import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, Dimensions } from 'react-native';

import {
  control,
  launch,
  press,
  spoken,
  styleOf,
  textOf,
  textsOf,
  type,
  wait,
} from '../support/app';
import { device } from '../support/device';
import { EVERY_KEY, keyIds } from '../support/keyIds';

test('check 1: the first launch is yellow on black, with no history', async () => {
  await launch();
  expect(styleOf('calc-display').color).toBe('#FFFF00');
  expect(styleOf('app').backgroundColor).toBe('#000000');
  await press('open-history');
  expect(screen.getByText('No calculations yet')).toBeVisible();
});

test('checks 2, 3 and 4: sums are shown and kept, and an error is not kept', async () => {
  await launch();
  for (const [keys, display] of [
    ['12*3=', '36'],
    ['200+10%=', '220'],
    ['5/0=', 'Cannot divide by zero'],
  ]) {
    await type(keys);
    expect(textOf('calc-display')).toBe(display);
  }
  await press('open-history');
  expect(textsOf('history-entry')).toEqual([
    expect.stringContaining('200 + 10% = 220'),
    expect.stringContaining('12 × 3 = 36'),
  ]);
});

test('check 5: with confirmation on, Cancel keeps 42 and Clear gives 0', async () => {
  await launch({ confirmClear: true });
  await type('C');
  expect(screen.queryByTestId('dialog')).toBeNull();

  await type('42C');
  expect(textOf('dialog')).toBe('Clear calculation?CancelClear');
  await press('dialog-cancel');
  expect(textOf('calc-display')).toBe('42');
  await type('C');
  await press('dialog-confirm');
  expect(textOf('calc-display')).toBe('0');
});

test('the dialog puts the focus on Cancel, then back on its opener', async () => {
  const focused = () =>
    AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([view]) => view.props.testID);
  await launch({ confirmClear: true });
  await type('4C');
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  fireEvent(control('dialog'), 'show');
  await press('dialog-cancel');
  expect(focused()).toEqual(['dialog-cancel', 'key-clear']);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Clear calculation?',
    { queue: true }
  );
});

test('check 8: at 150% the digits grow in proportion, and no key is under 64', async () => {
  await launch();
  const before = styleOf('calc-display').fontSize;
  await press('tab-settings', ...Array(6).fill('fontScale-up'), 'tab-calculator');
  expect(styleOf('calc-display').fontSize).toBe(before * 1.5);
  const sides = keyIds(EVERY_KEY)
    .map(styleOf)
    .flatMap(({ width, height }) => [width, height]);
  expect(Math.min(...sides)).toBeGreaterThanOrEqual(64);
});

test("the system's text size enlarges keys and display, up to a cap", async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 3.57 } });
  await launch();
  expect(styleOf('calc-display').fontSize).toBeCloseTo(80 * 1.3);
  expect(screen.getByText('7')).toHaveStyle({ fontSize: (styleOf('key-7').height / 2) * 1.3 });
});

test('≈ is there only while it applies, and the pending operator is marked', async () => {
  await launch();
  await type('2/3*');
  expect(textOf('calc-rounded')).toBe('≈');
  expect(control('key-multiply')).toBeSelected();
  expect(styleOf('key-multiply').borderRadius).toBeLessThan(styleOf('key-add').borderRadius);
  await type('3=');
  expect(screen.queryByTestId('calc-rounded')).toBeNull();
  expect(control('key-multiply')).not.toBeSelected();
});

test('a digit redraws no key, and an operator only its own', async () => {
  await launch();
  async function keysRedrawnBy(keys) {
    const ids = keyIds(EVERY_KEY);
    const before = ids.map((id) => control(id).props);
    await type(keys);
    return ids.filter((id, index) => control(id).props !== before[index]);
  }
  expect(await keysRedrawnBy('12')).toEqual([]);
  expect(await keysRedrawnBy('+')).toEqual(['key-add']);
  expect(await keysRedrawnBy('34')).toEqual([]);
});

test('the hidden title is not transparent, which would hide it from screen readers', async () => {
  await launch();
  expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
});

test('Copy gives 20 digits with the decimal mark of the locale, and says so', async () => {
  device.locale = { languageTag: 'de-DE', decimalSeparator: ',', digitGroupingSeparator: '.' };
  await launch();
  await type('-4000/3=');
  expect([textOf('key-point'), textOf('calc-display')]).toEqual([',', '−1.333,33333333']);
  await press('calc-copy');
  expect(setStringAsync).toHaveBeenCalledWith('-1333,3333333333333333');
  expect([textOf('toast'), spoken().at(-1)]).toEqual(['Copied', 'Copied']);
  await wait(5000);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('Copy never claims what it did not do', async () => {
  await launch();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setStringAsync.mockRejectedValueOnce(new Error('Denied'));
  await press('calc-copy');
  expect(textOf('toast')).toBe("Couldn't copy");
  await type('1/0=');
  await press('calc-copy');
  expect(textOf('toast')).toBe('No number to copy');
});
