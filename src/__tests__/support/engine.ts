import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  calcStateOf,
  EMPTY_CALCULATION,
  exchangeSums,
  pressKey,
  recallValue,
  removeRow,
  startChange,
} from '@/services/calculator';
import { withSum } from '@/services/history';
import { numberFormatOf } from '@/services/numbers';
import { storedCalculation } from '@/services/storage/storedCalculation';

export const EN_US = numberFormatOf({
  languageTag: 'en-US',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
});

export const DE_DE = numberFormatOf({
  languageTag: 'de-DE',
  decimalSeparator: ',',
  digitGroupingSeparator: '.',
});

const NAMED_KEYS = { '.': 'point', '<': 'backspace', H: 'clearEntry', C: 'clear' };

export const keyOf = (character) => NAMED_KEYS[character] ?? character;

/** One step of `run`. Rows count from 1, as they do in the list. */
function take(step, calculation) {
  const argument = step.slice(2, -1);
  if (step.startsWith('c(')) return { calculation: startChange(calculation, argument - 1) };
  if (step.startsWith('x(')) return removeRow(calculation, argument - 1);
  if (step.startsWith('r(')) {
    return { calculation: recallValue(calculation, run(`${argument}=`).calculation.sum.result) };
  }
  if (step === 'B') return { calculation: exchangeSums(calculation) };
  return pressKey(calculation, keyOf(step));
}

/**
 * Presses keys written as in key-sequences.tsv. Beside them, `c(2)` starts to change row 2, `x(2)`
 * removes it, `r(1/3)` recalls that value and `B` brings back.
 */
export function run(keys, start = EMPTY_CALCULATION) {
  let outcome = { calculation: start };
  let history = [];
  for (const step of keys.match(/[cxr]\(.*?\)|./g) ?? []) {
    outcome = take(step, outcome.calculation);
    if (outcome.finished) history = withSum(history, outcome.finished, new Date());
  }
  return { ...outcome, ...calcStateOf(outcome.calculation), history };
}

/** The calculation as it is after being saved and read again. */
export function restarted(calculation) {
  const { encode, decode, version } = storedCalculation;
  return decode(JSON.parse(JSON.stringify(encode({ calculation }))), version).calculation;
}

export function readTable(name) {
  const [header, ...rows] = readFileSync(join(__dirname, '../fixtures', name), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(header.map((key, i) => [key, row[i] ?? ''])));
}
