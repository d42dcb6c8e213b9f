import { calcStateOf, copyTextOf, numberToConvert } from '@/services/calculator';
import { withSum, writeHistoryEntry } from '@/services/history';
import { encodeEntry, entrySchema } from '@/services/storage/storedEntry';
import { handOver, localise, toDecimal, writeEntry } from '@/services/numbers';

import { EN_US, readTable, run } from '../support/engine';

test.each(readTable('key-sequences.tsv'))('$rule: $keys', (row) => {
  const state = run(row.keys);
  const history = state.history.toReversed().map((entry) => {
    const { sum, answer } = writeHistoryEntry(entry);
    return localise(`${sum} ${answer}`, EN_US) + (entry.notFinished ? ' (not finished)' : '');
  });
  expect({
    ...row,
    expression: localise(state.expression, EN_US),
    display: localise(state.display, EN_US),
    rounded: state.rounded ? 'yes' : 'no',
    history: history.join(' | '),
  }).toEqual(row);
});

test.each([
  ['-=', '', '0'],
  ['5*-=', '5 =', '5'],
  ['5.%', '5%', '0.05'],
  ['5%.', '5% × 0.', '0.'],
  ['200*10%5=', '200 × 10% × 5 =', '100'],
  ['5/0%7', '5 ÷ 0%', 'Cannot divide by zero'],
  ['50%=%', '0.5%', '0.005'],
  ['-05', '−5', '−5'],
  ['2+3=-1=', '2 + 3 − 1 =', '4'],
  ['5/0%=', '5 ÷ 0%', 'Cannot divide by zero'],
  ['5/0=-', '−', '−'],
  ['5/0=%', '', '0'],
  ['5/0.=<', '5 ÷ 0.', '0.'],
  ['2+3*4*+', '2 + 3 × 4 +', '14'],
  ['2+3*4+*', '2 + 3 × 4 ×', '12'],
  ['2+3*4+<<5=', '2 + 3 × 5 =', '17'],
  ['1+2*3+10%/7=', '(1 + 2 × 3 + 10%) ÷ 7 =', '1.1'],
  ['100+10%*<<*2=', '100 + 10 × 2 =', '120'],
  ['100+10%*2*3=', '(100 + 10%) × 2 × 3 =', '660'],
  ['100+50*10%*2=', '100 + 50 × 10% × 2 =', '110'],
  ['2+3=*H', '2 + 3 =', '5'],
  ['2+3=*-+*2=', '(2 + 3) × 2 =', '10'],
  ['40+10=%H', '50', '50'],
  ['5*-H', '5 ×', '5'],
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

test('the accumulator is what the pending operator will work on', () => {
  expect(run('2+3*')).toMatchObject({ pendingOp: '*', accumulator: '3' });
  expect(run('2+3*4-')).toMatchObject({ pendingOp: '-', accumulator: '14' });
});

test.each([
  ['12+8+10/', 'Only 10 is divided'],
  ['12+8+10.50/3=', 'Only 10.50 is divided'],
  ['2-3*4/5', 'Only 12 is divided'],
  ['100+50*10%', 'Only 50 is multiplied'],
  ['12+8/4+', null],
  ['12+8=/4/2', null],
  ['12/4', null],
  ['3.49+2*', null],
  ['1+2+3=4', 'New sum'],
  ['1+2+3=45', null],
  ['1+2=4', null],
  ['2*3*', null],
  ['2+3*4+', null],
  ['2+3*4=', null],
  ['48.50+15%/', null],
  ['2+5/0=', 'Backspace to fix it'],
])('the note after %s is %s', (keys, note) => {
  expect(run(keys).note).toBe(note);
});

test.each([
  ['1234567890123456', '15 digits is the limit'],
  ['123456789012345.', '15 digits is the limit'],
  ['1.5.', 'Already has a decimal mark'],
  ['5+%', 'Type a number first'],
  ['-%', 'Type a number first'],
  ['5%%', 'Already a percentage'],
  ['200+10%5', 'Press an operator or = first'],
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

  test('+ after the 100th number finishes the sum and carries on', () => {
    expect(run('1+'.repeat(99)).history).toHaveLength(0);
    const state = run('1+'.repeat(100));
    expect(state).toMatchObject({ expression: '100 +', history: [{ result: '100' }] });
  });

  test.each(['*', '/'])('%s runs the line in hand on to the 110th number', (key) => {
    const full = `${'1+'.repeat(99)}1${`${key}1`.repeat(10)}`;
    expect(run(full + key)).toMatchObject({
      refusal: 'The sum is full. Press = first',
      calculation: run(full).calculation,
      history: [],
    });
    expect(run(`${full}=${key}1=`).expression).toMatch(/^100 . 1 =$/);
    expect(run(`${full}=${key}B`).expression).toBe(run(`${full}=`).expression);
  });

  test('a total out of range fails only once it is needed', () => {
    const twice = `${e98}90+${e98}90*`;
    expect(run(`${twice}.1=`).display).toBe('9.9e99');
    expect(run(`${twice}+`).display).toBe('Number too large');
    expect(run(`${twice}++`).calculation).toEqual(run(twice).calculation);
  });

  test('a fraction past 500 digits is rounded, and all that follows is marked', () => {
    const there = (times) => '*1.00000000000001'.repeat(times);
    const back = (times) => '/1.00000000000001'.repeat(times);
    expect(run(`1${there(35)}${back(35)}=`)).toMatchObject({ display: '1', rounded: false });
    expect(run(`1${there(36)}${back(36)}=`)).toMatchObject({ display: '1', rounded: true });
    expect(run(`1${there(36)}${back(36)}=+1=`).rounded).toBe(true);
  });

  test('the history keeps the newest 500', () => {
    let history = [];
    for (let i = 1; i <= 501; i++) {
      history = withSum(history, run(`${i}*0=`).toSave[0], new Date(0));
    }
    expect(new Set(history.map(({ id }) => id)).size).toBe(500);
    expect([history[0].expression, history[499].expression]).toEqual(['501 × 0', '2 × 0']);
  });
});

describe('recall', () => {
  const recall = (before, sum, after) => run(`${before}r(${sum})${after}`);

  test.each([
    ['10+', '2+3=', '=', '10 + 5 =', '15'],
    ['10*-7', '2+3=', '=', '10 × 5 =', '50'],
    ['5*-', '99+1=', '=', '5 × −100 =', '−500'],
    ['-', '1-3=', '', '2', '2'],
    ['-', '1-1=', '', '0', '0'],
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
    ['200+10%', '220', '220', false],
    ['86.40+12.5%/4', '24.3', '24.3', false],
    ['2+3*-', '5', '5', false],
    ['', '0', '0', false],
    ['8+5-', '13', '13', false],
  ])('%s', (keys, digits, text, rounded) => {
    const entry = handOver(numberToConvert(run(keys).calculation));
    expect(toDecimal(entry.value).toString()).toBe(digits);
    expect(writeEntry(entry)).toEqual({ text, rounded });
  });

  test('one that would round to 1e100 can still be stored', () => {
    const e98 = '100000000000000*'.repeat(7);
    const entry = handOver(numberToConvert(run(`${e98}99+${e98}.5-1+${e98}.5=`).calculation));
    expect(entrySchema.parse(encodeEntry(entry))).toEqual(entry);
    expect(writeEntry(entry)).toEqual({ text: '1e100', rounded: true });
  });

  test.each([
    ['-', 'Type a number first'],
    ['5/0', 'Cannot divide by zero'],
  ])('is refused after %s', (keys, refusal) => {
    expect(numberToConvert(run(keys).calculation)).toEqual({ refusal });
  });

  test.each([
    ['56.03/3', '18.68', true],
    ['12.5', '12.50', false],
    ['1.005-.00000000000001*.00000000000001', '1.00', true],
    ['123456789012345', '123456789012345', false],
  ])('with Two decimals, %s reads %s', (keys, text, rounded) => {
    const entry = handOver(numberToConvert(run(keys).calculation));
    expect(writeEntry(entry, true)).toEqual({ text, rounded });
  });
});

test.each([
  ['19.5=', '19.50', false, '19.50'],
  ['56.03/3=', '18.68', true, '18.68'],
  ['-1.005*1=', '−1.01', true, '-1.01'],
  ['1.005-.00000000000001*.00000000000001=', '1.00', true, '1.00'],
  ['.999*1=', '1.00', true, '1.00'],
  ['1-1=', '0.00', false, '0.00'],
  ['1/100=', '0.01', false, '0.01'],
  ['.009*1=', '0.009', false, '0.009'],
  ['9999999999+.5=', '9999999999.50', false, '9999999999.50'],
  ['9999999999+1=', '10000000000', false, '10000000000'],
  ['8+', '8.00', false, '8.00'],
  ['200+10%', '20.00', false, '20.00'],
  ['100/3=*3=', '100.00', false, '100.00'],
  ['1.234', '1.234', false, '1.234'],
  ['', '0', false, '0'],
  ['5/0=', 'Cannot divide by zero', false, null],
])('with Two decimals, "%s" shows %s', (keys, display, rounded, copied) => {
  const { calculation, expression } = run(keys);
  expect(calcStateOf(calculation, true)).toMatchObject({ display, rounded, expression });
  expect(copyTextOf(calculation, true)).toBe(copied);
});
