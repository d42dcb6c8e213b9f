import { describeCalculation, describeKey } from '@/services/announcements/calculatorWords';

import { DE_DE, EN_US, run } from '../support/engine';

const USUAL = { format: EN_US, twoDecimals: false };

test.each([
  ['1234', '1,234'],
  ['5.', '5 point'],
  ['-', 'minus'],
  ['-5', 'minus 5'],
  ['8+5-', 'minus, total 13'],
  ['8+5/', 'divided by, only the last part, 5'],
  ['8+50%/', 'divided by, total 12'],
  ['1/3*', 'times, total about 0.333333333333'],
  ['200+10%', '10 percent is 20'],
  ['12*3=', 'equals 36'],
  ['2/3=', 'equals about 0.666666666667'],
  ['15000000*100000000=', 'equals 1.5 times 10 to the power 15'],
  ['-1/10000000=', 'equals minus 1 times 10 to the power minus 7'],
  ['5/0=', 'Cannot divide by zero'],
  ['5/0=<', 'sum is back, 0'],
  ['5%%', 'Already a percentage'],
  ['12C', 'cleared'],
  ['125<', 'deleted 5, 12'],
  ['12.<', 'deleted point, 12'],
  ['5*-<', 'deleted minus, times, total 5'],
  ['5*<', 'deleted times, 5'],
  ['5%<', 'deleted percent, 5'],
  ['5+1=<', 'deleted equals, 1'],
  ['1+1234.5H', 'deleted 1,234.5, plus, total 1'],
  ['r(1/3)<', 'deleted about 0.333333333333, 0'],
  ['1+2+3=x(2)', 'deleted plus 2, equals 4'],
  ['<', 'nothing to delete'],
  ['1+2=c(2)*', 'times 2'],
  ['1+2=c(2)*7', '7'],
  ['1+25=c(2)<', 'deleted 5, 2'],
  ['1+2=c(2)7=', 'changed, equals 8'],
  ['1+2=c(2)7C', 'not changed, equals 3'],
  ['1+2+3c(1)7=', 'changed, 3'],
])('the last key of %s says "%s"', (keys, words) => {
  expect(describeKey(run(keys), USUAL)).toBe(words);
});

test('a symbol in a refusal becomes a word', () => {
  expect(describeKey(run(`${'1+'.repeat(99)}1*`), USUAL)).toMatch(/Press equals first$/);
});

test.each([
  ['1+15%+3c(2)', 'Changing 2 of 3, plus 15 percent'],
  ['5*-r(100)', 'minus 100'],
  ['1+2=CB', 'equals 3'],
])('%s is described as "%s"', (steps, words) => {
  expect(describeCalculation(run(steps).calculation, USUAL)).toBe(words);
});

test('the words follow the locale and Two decimals', () => {
  const german = { format: DE_DE, twoDecimals: true };
  expect(describeKey(run('1234.'), german)).toBe('1.234 comma');
  expect(describeKey(run('1.<'), german)).toBe('deleted comma, 1');
  expect(describeKey(run('56.03/3='), german)).toBe('equals about 18,68');
});
