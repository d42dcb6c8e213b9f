import { announcements, labelHistoryEntry } from '@/services/announcements';

import { DE_DE, EN_US, keyOf, run } from '../support/engine';

const USUAL = { format: EN_US, twoDecimals: false };

const lastSaid = (keys, wording = USUAL) =>
  announcements.calculatorKey(keyOf(keys.at(-1)), run(keys), wording);

test.each([
  ['1234', '1,234'],
  ['5.', '5 point'],
  ['-', 'minus'],
  ['-5', 'minus 5'],
  ['8+5-', 'minus, total 13'],
  ['8+5/', 'divided by, 5. Only 5 is divided'],
  ['8+5/2=', 'equals 10.5. Only 5 is divided'],
  ['8+5*', 'times, 5'],
  ['20%1', 'of 1'],
  ['1+2+3=4', 'New sum, 4'],
  ['1+2=4', '4'],
  ['8+50%/', 'divided by, total 12'],
  ['1/3*', 'times, about 0.333333333333'],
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
  ['5*-<', 'deleted minus, times, 5'],
  ['5*<', 'deleted times, 5'],
  ['5%<', 'deleted percent, 5'],
  ['5+1=<', 'deleted equals, 1'],
  ['1+1234.5H', 'deleted 1,234.5, plus, total 1'],
  ['r(1/3)<', 'deleted about 0.333333333333, 0'],
  ['<', 'nothing to delete'],
  ['1+2=c(2)-', 'minus 2'],
  ['1+2=c(2)*7', 'plus 2 times 7'],
  ['1+25=c(2)<', 'deleted 5, plus 2'],
  ['1+2=c(1)<', 'deleted 1, no number'],
])('the last key of %s says "%s"', (keys, words) => {
  expect(lastSaid(keys).words).toBe(words);
});

test('a symbol in a refusal becomes a word', () => {
  expect(lastSaid('200+10%5').words).toBe('Press an operator or equals first');
});

test.each([
  ['5*-r(100)', 'minus 100'],
  ['1+2=CB', 'equals 3'],
])('%s is described as "%s"', (steps, words) => {
  expect(announcements.calculation(run(steps).calculation, USUAL).words).toBe(words);
});

test('the words follow the locale and Two decimals', () => {
  const german = { format: DE_DE, twoDecimals: true };
  expect(lastSaid('1234.', german).words).toBe('1.234 comma');
  expect(lastSaid('1.<', german).words).toBe('deleted comma, 1');
  expect(lastSaid('56.03/3=', german).words).toBe('equals about 18,68');
});

test.each([
  ['1+2+3=x(2)', 'Removed plus 2, total 4'],
  ['1+2=c(2)7=', 'Line 2 changed, total 8'],
  ['1+2a(1)7=', 'Line 2 added, total 10'],
  ['1+2=c(2)7C', 'Not changed, total 3'],
  ['1+2=CB', 'Brought back, total 3'],
])('after %s, the list says "%s"', (steps, words) => {
  expect(announcements.correction(run(steps).calculation, USUAL).words).toBe(words);
});

test.each([
  ['1234', '4'],
  ['12.', 'point'],
  ['1+2+3=4', 'New sum, 4'],
  ['1+2=c(2)7', '7'],
  ['1..', undefined],
  ['12+', undefined],
])('for the last key of %s, Voice has the words %s of its own', (keys, voiceWords) => {
  expect(lastSaid(keys).voiceWords).toBe(voiceWords);
});

test.each([
  ['12*3=', '36, from 12 times 3'],
  ['2/3=', 'about 0.666666666667, from 2 divided by 3'],
  ['1+2*3+4+5+6=', '22, from 5 lines'],
])('the entry for %s is labelled "%s"', (keys, label) => {
  expect(labelHistoryEntry(run(keys).history[0], USUAL)).toBe(label);
});
