import { displayedNumber, EMPTY_CALCULATION, recallValue } from '@/services/calculator';
import { describeCalculation } from '@/services/announcements/calculatorWords';
import { withSum, writeHistoryEntry } from '@/services/history';
import { fromExactText, handOver, localise, toDecimal, writeEntry, ZERO } from '@/services/numbers';

import { DE_DE, EN_US, readTable, run } from '../support/engine';

test.each(readTable('key-sequences.tsv'))('$rule: $keys', (row) => {
  const state = run(row.keys);
  const history = state.history.map(writeHistoryEntry).reverse();
  expect({
    ...row,
    expression: localise(state.expression, EN_US),
    display: localise(state.display, EN_US),
    rounded: state.rounded ? 'yes' : 'no',
    history: history.map(({ sum, answer }) => localise(`${sum} ${answer}`, EN_US)).join(' | '),
  }).toEqual(row);
});

test.each([
  ['-=', '', '0'],
  ['5*-=', '5 =', '5'],
  ['5.%', '5%', '0.05'],
  ['5%.', '0.', '0.'],
  ['50%=%', '0.5%', '0.005'],
  ['-05', '−5', '−5'],
  ['2+3=-1=', '5 − 1 =', '4'],
  ['5/0%=', '5 ÷ 0%', 'Cannot divide by zero'],
  ['5/0=-', '−', '−'],
  ['5/0=%', '', '0'],
  ['5/0.=<', '5 ÷ 0.', '0.'],
])('%s shows "%s" and %s', (keys, expression, display) => {
  expect(run(keys)).toMatchObject({ expression, display });
});

test('derives the fields that the screen reads', () => {
  expect(run('2/3+1')).toMatchObject({
    pendingOp: '+',
    accumulator: '0.66666666666666666667',
    justEvaluated: false,
    error: null,
  });
  expect(run('2+3=')).toMatchObject({ pendingOp: null, accumulator: '5', justEvaluated: true });
  expect(run('5/0=')).toMatchObject({ pendingOp: null, error: 'Cannot divide by zero' });
});

test.each([
  ['1234567890123456', '15 digits is the limit'],
  ['123456789012345.', '15 digits is the limit'],
  ['1.5.', 'Already has a decimal mark'],
  ['5+%', 'Type a number first'],
  ['-%', 'Type a number first'],
  ['5%%', 'Already a percentage'],
])('the last key of %s is refused', (keys, refusal) => {
  expect(run(keys)).toMatchObject({ refusal, calculation: run(keys.slice(0, -1)).calculation });
});

describe('limits', () => {
  const e98 = '100000000000000*'.repeat(7);
  const eMinus98 = '.00000000000001*'.repeat(7);

  test('the range runs from 1e−99 to just under 1e100', () => {
    expect(run(`${e98}99.99=`).display).toBe('9.999e99');
    expect(run(`${e98}100=`).display).toBe('Number too large');
    expect(run(`${e98}-100=`).display).toBe('Number too large');
    expect(run(`${eMinus98}.1=`).display).toBe('1e−99');
    expect(run(`${eMinus98}.09=`).display).toBe('Number too small');
  });

  test('a percentage out of range fails, and % again goes back', () => {
    expect(run(`${eMinus98}1=%`).display).toBe('Number too small');
    expect(run(`${eMinus98}1=%%`).display).toBe('1e−98');
    expect(run(`${e98}1+99999%`).display).toBe('Number too large');
  });

  test('rounds to 20 digits, and from those to 12', () => {
    const onePlus = (digits) => run(`${digits}/1000000000000+1=`).display;
    // 1.0000000000049999999 fits in 20 digits; with one more 9 it first becomes 1.000000000005.
    expect(onePlus('4.9999999')).toBe('1');
    expect(onePlus('4.99999999')).toBe('1.00000000001');
  });

  test('an operator after the 100th number finishes the sum and carries on', () => {
    expect(run('1+'.repeat(99)).history).toHaveLength(0);
    const state = run('1+'.repeat(100));
    expect(state).toMatchObject({ expression: '100 +', history: [{ result: '100' }] });
  });

  test('a fraction past 500 digits is rounded, and all that follows is marked', () => {
    const there = (times) => '*1.00000000000001'.repeat(times);
    const back = (times) => '/1.00000000000001'.repeat(times);
    expect(run(`1${there(35)}${back(35)}=`)).toMatchObject({ display: '1', rounded: false });
    expect(run(`1${there(36)}${back(36)}=`)).toMatchObject({ display: '1', rounded: true });
    expect(run(`1${there(36)}${back(36)}=+1=`).expression).toBe('≈1 + 1 =');
  });

  test('the history keeps the newest 500', () => {
    let history = [];
    for (let i = 1; i <= 501; i++) {
      history = withSum(history, { expression: `${i} × 0`, value: ZERO }, new Date(0));
    }
    expect(new Set(history.map(({ id }) => id)).size).toBe(500);
    expect([history[0].expression, history[499].expression]).toEqual(['501 × 0', '2 × 0']);
  });
});

describe('recall', () => {
  const recall = (before, sum, after) =>
    run(after, recallValue(run(before).calculation, fromExactText(run(sum).history[0].exact)));

  test.each([
    ['10+', '2+3=', '=', '10 + 5 =', '15'],
    ['10*-7', '2+3=', '=', '10 × 5 =', '50'],
    ['10+7%', '2-7=', '=', '10 + −5 =', '5'],
    ['', '1/3=', '*3-1=', '≈0.333333333333 × 3 − 1 =', '0'],
    ['1+1=', '2+3=', '', '5', '5'],
    ['1/0=', '2+3=', '', '5', '5'],
    ['10+', '20+3=', '7', '10 + 7', '7'],
    ['10+', '20+3=', '<', '10 +', '10'],
  ])('after "%s", recalling %s then "%s"', (before, sum, after, expression, display) => {
    expect(recall(before, sum, after)).toMatchObject({ expression, display });
  });
});

describe('the number handed to the converter', () => {
  test.each([
    ['2/3=', '0.66666666666666666667', '0.666666666667', true],
    ['1234.50', '1234.5', '1234.50', false],
    ['123456789012345', '123456789012345', '123456789012345', false],
    ['-5.', '-5', '−5', false],
    ['200+10%', '20', '20', false],
    ['8+5-', '13', '13', false],
  ])('%s', (keys, digits, text, rounded) => {
    const entry = handOver(displayedNumber(run(keys).calculation));
    expect(toDecimal(entry.value).toString()).toBe(digits);
    expect(writeEntry(entry)).toEqual({ text, rounded });
  });

  test.each(['-', '5/0='])('there is none after %s', (keys) => {
    expect(displayedNumber(run(keys).calculation)).toBeNull();
  });
});

describe('announcements', () => {
  test.each([
    ['1234', '1,234'],
    ['5.', '5 point'],
    ['-', 'minus'],
    ['-5', 'minus 5'],
    ['8+5/', 'divided by, only the last part, 5'],
    ['1/3*', 'times, total about 0.333333333333'],
    ['200+10%', '10 percent is 20'],
    ['12*3=', 'equals 36'],
    ['2/3=', 'equals about 0.666666666667'],
    ['15000000*100000000=', 'equals 1.5 times 10 to the power 15'],
    ['-1/10000000=', 'equals minus 1 times 10 to the power minus 7'],
    ['5/0=', 'Cannot divide by zero'],
  ])('%s is "%s"', (keys, words) => {
    expect(describeCalculation(run(keys).calculation, { format: EN_US })).toBe(words);
  });

  test('follow the locale', () => {
    expect(describeCalculation(run('1234.').calculation, { format: DE_DE })).toBe('1.234 comma');
    expect(describeCalculation(EMPTY_CALCULATION, { format: DE_DE })).toBe('0');
  });
});
