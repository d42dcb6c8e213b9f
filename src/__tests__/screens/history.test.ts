import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { launch, press, restart, spoken, store, textOf, textsOf, type, wait } from '../support/app';
import { device } from '../support/device';
import { land } from '../support/fingers';
import { historyOf } from '../support/historyOf';
import { labelsOf } from '../support/lines';
import { allowLoggedFailures } from '../support/logs';

test('a tap loads the exact result, also after a restart', async () => {
  await launch();
  await type('1/3=C');
  await restart();
  await type('3*');
  await press('open-history', 'history-entry');
  await type('-1=');
  expect(textOf('calc-expression')).toBe('3 × ≈0.333333333333 − 1 =');
  expect(textOf('calc-display')).toBe('0');
});

test('rows follow a change of locale', async () => {
  await launch();
  await type('2000/3=');
  device.locale = { languageTag: 'de-DE', decimalSeparator: ',', digitGroupingSeparator: '.' };
  await restart();
  await press('open-history');
  expect(textOf('history-entry')).toMatch(/^2\.000 ÷ 3 ≈ 666,666666667\d+ \w{3} \d{4}, \d\d:\d\d$/);
});

test('Open shows every line and the stored answer, and disturbs nothing', async () => {
  await launch();
  await type('48=/3+2*5=7+');
  await restart();
  await press('open-history', 'history-open');
  expect(labelsOf('sum-row')).toEqual([
    '1, 48. Total 48',
    '2, divided by 3. Total 16',
    '3, plus 2 times 5, is 10. Total 26',
  ]);
  expect(textOf('sum-answer')).toBe('26');
  await press('nav-back', 'nav-back');
  expect(textOf('calc-expression')).toBe('7 +');
});

test.each([
  ['1+2+3=', '1 + 2 + 3 ='],
  ['1+2+3C', '1 + 2 + 3 +'],
])('after %s, Use this sum gives "%s" and saves nothing more', async (keys, expression) => {
  await launch();
  await type(`${keys}8*9`);
  await press('open-history', 'history-open', 'sum-use');
  expect(textOf('calc-expression')).toBe(expression);
  await press('open-sum', 'sum-restore');
  expect(textOf('sum-answer')).toBe('72');
  await press('nav-back', 'open-history');
  expect(textsOf('history-entry')).toHaveLength(1);
});

test('an entry that cannot be read as lines shows its whole expression and its answer', async () => {
  const expression = `2 × (${'3 + '.repeat(30)}4)`;
  store('history', historyOf(1, { expression, exact: '188/1' }));
  await launch();
  await press('open-history', 'history-open');
  expect([textOf('sum-expression'), textOf('sum-answer')]).toEqual([expression, '188']);
  expect(screen.queryByTestId('sum-use')).toBeNull();
});

const swipe = (event) => () =>
  act(() =>
    fireGestureHandler(getByGestureTestId('history-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...event },
      { state: State.END, ...event },
    ])
  );

async function hold() {
  await wait(1000);
  const finger = land('history-entry');
  await wait(500);
  finger.lift();
}

test.each([
  ['a swipe', swipe({ translationX: -90 })],
  ['a long press', hold],
  ['the Delete button', () => press('history-delete')],
])('%s offers Delete', async (_, offer) => {
  await launch();
  await type('1+1=');
  await press('open-history');
  await offer();
  await press('dialog-cancel');
  expect(textsOf('history-entry')).toHaveLength(1);
  await offer();
  await press('dialog-confirm');
  expect(textsOf('history-entry')).toHaveLength(0);
});

test.each([
  ['History', ['open-history', 'history-clear']],
  ['Settings', ['tab-settings', 'settings-clear-history']],
])('clearing from %s always asks', async (_, path) => {
  await launch();
  await type('1+1=2+2=');
  await press(...path, 'dialog-cancel');
  await restart();
  await press('open-history');
  expect(textsOf('history-entry')).toHaveLength(2);

  await press('nav-back', ...path, 'dialog-confirm');
  await restart();
  await press('open-history');
  expect(screen.getByText('No calculations yet')).toBeVisible();
});

test.each([
  ['history-delete', 'Deleted', "Couldn't delete. Try again."],
  ['history-clear', 'History cleared', "Couldn't clear. Try again."],
])('%s says "%s" only once it is true', async (button, done, failed) => {
  allowLoggedFailures();
  await launch();
  await type('1+1=');
  device.isDiskFull = true;
  await press('open-history', button, 'dialog-confirm');
  expect([textOf('toast'), textsOf('history-entry').length]).toEqual([failed, 1]);
  expect(spoken()).not.toContain(done);

  device.isDiskFull = false;
  await press(button, 'dialog-confirm');
  expect(textOf('toast')).toBe(done);
  await restart();
  await press('open-history');
  expect(textsOf('history-entry')).toEqual([]);
});

test.each([
  ['cannot be read', () => device.unreadable.add('history')],
  ['is not JSON', () => device.stored.set('history', '{{{')],
  ['has no sound entry', () => store('history', [{ id: 7 }])],
  ['is of a newer version', () => device.stored.set('history', '{"version":99,"data":[]}')],
])('a history that %s says so, takes new sums, and is repaired by Clear all', async (_, spoil) => {
  allowLoggedFailures();
  store('history', historyOf(2));
  spoil();
  const before = device.stored.get('history');
  await launch();
  await press('open-history');
  expect(screen.getByText("Couldn't read your history")).toBeVisible();
  expect(screen.queryByText('No calculations yet')).toBeNull();

  await press('nav-back');
  await type('1+1=');
  await restart();
  await press('open-history');
  expect(textsOf('history-entry')).toHaveLength(1);
  expect(screen.getByText("Couldn't read some of your history")).toBeVisible();
  expect(device.stored.get('history')).toBe(before);

  await press('history-clear', 'dialog-confirm');
  expect(screen.getByText('No calculations yet')).toBeVisible();
  await restart();
  await press('open-history');
  expect(screen.getByText('No calculations yet')).toBeVisible();
});
