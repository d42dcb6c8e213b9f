import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { calcStateOf, EMPTY_CALCULATION, pressKey } from '@/services/calculator';
import { withSum } from '@/services/history';
import { numberFormatOf } from '@/services/numbers';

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

/** Presses keys written as in key-sequences.tsv. */
export function run(keys, start = EMPTY_CALCULATION) {
  let outcome = { calculation: start };
  let history = [];
  for (const character of keys) {
    outcome = pressKey(outcome.calculation, keyOf(character));
    if (outcome.finished) history = withSum(history, outcome.finished, new Date());
  }
  return { ...outcome, ...calcStateOf(outcome.calculation), history };
}

export function readTable(name) {
  const [header, ...rows] = readFileSync(join(__dirname, '../fixtures', name), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(header.map((key, i) => [key, row[i] ?? ''])));
}
