import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  calcStateOf,
  cancelEdit,
  completeLines,
  EMPTY_CALCULATION,
  exchangeSums,
  pasteNumber,
  plainOperand,
  pressEditorKey,
  pressKey,
  putNumber,
  removeLine,
  saveEdit,
  startChange,
  startLineBelow,
  totalOf,
  writeLine,
} from '@/services/calculator';
import { withSum } from '@/services/history';
import { carried, numberFormatOf } from '@/services/numbers';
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

export const answerOf = ({ sum }) => totalOf(sum.lines.at(-1));
export const linesIn = ({ sum }) => completeLines(sum.lines).map((line) => writeLine(line));

const LIST_STEPS = { c: startChange, a: startLineBelow, x: removeLine };
const EDITOR_ENDINGS = { '=': saveEdit, C: cancelEdit };

/** One step of `run`. One that no screen would offer does nothing. */
function take(step, calculation) {
  const { edit } = calculation;
  const argument = step.slice(2, -1);
  if (step[0] in LIST_STEPS) {
    const isOffered = !edit && argument <= linesIn(calculation).length;
    return isOffered ? LIST_STEPS[step[0]](calculation, argument - 1) : { calculation };
  }
  if (step[0] === 'r') {
    const value = plainOperand(carried(answerOf(run(`${argument}=`).calculation)));
    return (edit ? pasteNumber : putNumber)(calculation, value);
  }
  if (step === 'B') return edit ? { calculation } : exchangeSums(calculation);
  if (!edit) return pressKey(calculation, keyOf(step));
  return EDITOR_ENDINGS[step]?.(calculation) ?? pressEditorKey(calculation, keyOf(step));
}

export const stepsIn = (keys) => keys.match(/[acxr]\(.*?\)|./g) ?? [];

/**
 * Presses keys written as in key-sequences.tsv, on the line editor while that is open. Beside them,
 * `c(2)` opens it on line 2, `a(2)` opens it below that line, `x(2)` removes the line, `r(1/3)`
 * recalls that value and `B` brings back.
 */
export function run(keys, start = EMPTY_CALCULATION, history = []) {
  let outcome = { calculation: start };
  for (const step of stepsIn(keys)) {
    outcome = take(step, outcome.calculation);
    for (const sum of outcome.toSave ?? []) history = withSum(history, sum, new Date());
  }
  return { ...outcome, ...calcStateOf(outcome.calculation), history };
}

/** All of a calculation that outlasts the next step. */
export const lasting = ({ sum, kept, edit }) => ({ sum, kept, edit });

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
