import { act, screen } from '@testing-library/react-native';

import { pressKey } from '@/services/calculator';
import { storedConverter } from '@/services/storage';
import { selectCalcState, useStore } from '@/store';

import versionOne from '../fixtures/stored-version-1.json';
import versionTwo from '../fixtures/stored-version-2.json';
import versionThree from '../fixtures/stored-version-3.json';
import {
  launch,
  notify,
  press,
  restart,
  spoken,
  store,
  textOf,
  textsOf,
  type,
} from '../support/app';
import { device } from '../support/device';
import { typeInEditor } from '../support/lines';
import { allowLoggedFailures } from '../support/logs';

beforeEach(allowLoggedFailures);

const KEYS = Object.keys(versionOne);
const warnings = () => spoken().filter((words) => words.startsWith("Couldn't save"));

// At the fixtures' text size, the display has room only for its end.
const wholeExpression = () => selectCalcState(useStore.getState()).expression;

function storeFixture(fixture) {
  // The fixture's rates are dated far ahead, so that no later bundled snapshot outdates them.
  jest.setSystemTime(new Date(fixture.rates.data.fetchedAt));
  for (const [key, value] of Object.entries(fixture)) device.stored.set(key, JSON.stringify(value));
}

/** Later versions may add to what an earlier one stored, but change none of it. */
function expectWhole(keys, fixture = versionOne) {
  const state = useStore.getState();
  const opened = {
    calculation: selectCalcState(state),
    converter: storedConverter.encode(state),
    history: state.history,
    rates: state.snapshot,
    settings: state,
  };
  const calculation = { data: { expression: '(≈33.3333333333 + 20%) × −1.50', display: '−1.50' } };
  const stored = { ...fixture, calculation };
  for (const key of keys) expect(opened[key]).toMatchObject(stored[key].data);
}

test('version 1 data opens whole, and only its history is written anew', async () => {
  storeFixture(versionOne);
  await launch();
  expectWhole(KEYS);
  expect(device.writes.filter((key) => !key.startsWith('history'))).toEqual([]);
  device.writes = [];
  await restart();
  expectWhole(KEYS);
  expect(device.writes).toEqual([]);
  await type('=');
  expect(wholeExpression()).toBe('(≈33.3333333333 + 20%) × −1.50 =');
  expect(textOf('calc-display')).toBe('−60');
  await press('tab-converter');
  expect(textOf('converter-result')).toBe('2,500');
});

test('version 2 data opens whole, with its change and its dated rates', async () => {
  storeFixture(versionTwo);
  await launch();
  expectWhole(['converter', 'rates', 'settings'], versionTwo);
  expect(useStore.getState().history).toMatchObject([
    { expression: '(2 + 3) × 4', exact: '20/1' },
    ...versionOne.history.data,
  ]);
  expect(device.writes).toEqual([]);
  expect(textsOf(/^line-(title|was|now)$/)).toEqual(['Line 1 of 3', '3.49', '7.2']);
  await typeInEditor('5=');
  await press('nav-back');
  await type('=');
  expect([wholeExpression(), textOf('calc-display')]).toEqual(['7.25 + 2 × 1.99 − 10% =', '10.11']);
  await press('tab-converter');
  expect(textOf('converter-result')).toBe('3,000');
  expect(textOf('rates-date')).toContain('9 Jan 2099');
});

test('version 2’s sum behind Bring back comes back', async () => {
  storeFixture(versionTwo);
  await launch();
  await typeInEditor('C');
  await press('sum-restore', 'nav-back');
  expect([textOf('calc-expression'), textOf('calc-display')]).toEqual(['(2 + 3) × 4 =', '20.00']);
});

test('version 3 data opens whole, with its new line, its kept sum and its unfinished entry', async () => {
  storeFixture(versionThree);
  await launch();
  expectWhole(['converter', 'rates', 'settings'], versionThree);
  expect(useStore.getState().history).toEqual(versionThree['history/0/b'].data);
  expect(device.writes).toEqual([]);
  expect(textsOf(/^line-(title|now)$/)).toEqual(['Line 3 of 4', '+ 1.5']);
  await typeInEditor('3=');
  expect(wholeExpression()).toBe('(3.49 + 2 × 1.99 + 1.53) ÷ 3 =');
  expect(textOf('sum-answer')).toBe('3');

  storeFixture(versionThree);
  await restart();
  await typeInEditor('C');
  await press('sum-restore');
  expect([wholeExpression(), textOf('sum-answer')]).toEqual(['≈0.33 × 3 − 10% +', '0.9']);
});

test.each([
  ['130+', '5=', '135'],
  ['1/3=', '*3-1=', '0'],
  ['12*3=', '<<4=', '48'],
  ['120+30/0=', '=<5=', '126'],
  ['5*-', '3=', '−15'],
  ['200+10%', '=', '220'],
])('%s, a restart, then %s gives %s', async (before, after, display) => {
  await launch();
  await type(before);
  const shown = textsOf(/^calc-(expression|display)$/);
  await restart();
  expect(textsOf(/^calc-(expression|display)$/)).toEqual(shown);
  await type(after);
  expect(textOf('calc-display')).toBe(display);
});

test('leaving saves a key that is still waiting its turn', async () => {
  device.isConnected = false;
  await launch();
  act(() => {
    for (const key of '1+2=') useStore.getState().applyStep(pressKey, key);
  });
  expect(device.writes).toEqual([]);
  await act(async () => device.appStateListeners.forEach((listener) => listener('background')));
  expect(device.writes).toEqual(['calculation', expect.stringMatching(/^history/)]);
});

const DAMAGE = {
  'cut short': (text) => text.slice(0, text.length / 2),
  null: () => 'null',
  'of the wrong type': () => '{"version":1,"data":"text"}',
  'with absurd strings': (text) => text.replace(/"[-~]?\d[\d./]*"/g, '"1e999999999"'),
  'with absurd numbers': (text) => text.replace(/(?<!"version"):\d[\d.]*(?=[,}])/g, ':1e999999999'),
  'from a newer version': (text) => text.replace('"version":1', '"version":99'),
};

describe.each(KEYS)('%s', (key) => {
  test.each(Object.keys(DAMAGE))(
    '%s: the app starts and the other keys are whole',
    async (kind) => {
      storeFixture(versionOne);
      device.isConnected = false;
      device.stored.set(key, DAMAGE[kind](device.stored.get(key)));
      await launch();
      expectWhole(KEYS.filter((other) => other !== key));
      expect(textOf('calc-display')).toMatch(/^(0|−1\.50)$/);
      await press('tab-converter');
      expect(textOf('converter-result')).toMatch(/^[\d,.]+$/);
    }
  );
});

test('a damaged field takes its default and a damaged entry is skipped, leaving the rest', async () => {
  const [first, second, third] = versionOne.history.data;
  const damaged = [
    { exact: '1/0' },
    { exact: `1${'0'.repeat(100)}/1` },
    { createdAt: 'soon' },
    { id: '' },
    { expression: 7 },
    { expression: '1'.repeat(4001) },
    { result: 'NaN' },
  ];
  store('history', [
    first,
    ...damaged.map((fields) => ({ ...second, ...fields })),
    null,
    first,
    third,
  ]);
  store('converter', {
    fromCode: 'constructor',
    toCode: 'JPY',
    amount: '1.2.3',
    favourites: [7, 'GBP'],
  });
  await launch({ themeId: 'amber', fontScale: 99, haptics: null });
  expect(useStore.getState()).toMatchObject({
    history: [first, third],
    converter: { fromCode: 'USD', toCode: 'JPY', amount: { text: '' }, favourites: ['GBP'] },
    settings: { themeId: 'amber', fontScale: 1, haptics: 'normal' },
  });
});

test('saving resumes over text that is not JSON, which is logged', async () => {
  device.stored.set('calculation', '{{{');
  await launch();
  expect(console.warn).toHaveBeenCalledWith(expect.objectContaining({ name: 'SyntaxError' }));
  await type('12');
  await restart();
  expect(textOf('calc-display')).toBe('12');
});

test.each([
  ['could not be read', () => device.unreadable.add('calculation')],
  ['has a newer version', () => device.stored.set('calculation', '{"version":99,"data":{}}')],
])('a key that %s is not overwritten', async (_, prepare) => {
  storeFixture(versionOne);
  prepare();
  const before = device.stored.get('calculation');
  await launch();
  await type('12');
  await restart();
  expect(device.stored.get('calculation')).toBe(before);
  expect(warnings()).toHaveLength(1);
});

test('if saving fails the calculator works on, says so once, and tries again on leaving', async () => {
  await launch();
  device.isDiskFull = true;
  await type('12*3=');
  expect(textOf('calc-display')).toBe('36');
  expect(screen.getByText(/Couldn't save/)).toBeVisible();
  expect(warnings()).toHaveLength(1);
  expect(console.warn).toHaveBeenCalledWith(new Error('Disk full'));

  device.isDiskFull = false;
  await notify(device.appStateListeners, 'background');
  expect(device.writes).toEqual(
    expect.arrayContaining(['calculation', expect.stringMatching(/^history/)])
  );
});
