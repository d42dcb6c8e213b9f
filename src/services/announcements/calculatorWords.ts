import {
  calcStateOf,
  lastTerm,
  OPERATOR_SYMBOLS,
  writeLines,
  writeNotice,
  writeOperand,
  type Calculation,
  type CalculatorKey,
  type StepOutcome,
} from '@/services/calculator';
import { decimalMarkName, inWords, withRoundingMark } from '@/services/numbers';

import type { Wording } from './announcement';

const BEFORE_NUMBER = {
  cleared: '',
  errorTakenBack: 'sum is back, ',
  newSum: 'New sum, ',
  percentOf: 'of ',
} as const;

/** The keys that bring up "Only 10 is divided", or leave it beside the answer. */
const KEYS_WITH_NOTE: readonly CalculatorKey[] = ['/', '%', '='];

/** How the calculator stands or, while the editor is open, how its line reads. */
export function describeDisplay(
  calculation: Calculation,
  { format, twoDecimals }: Wording
): string {
  const { sum, edit } = calculation;
  if (edit) return inWords(writeLines(edit.lines, twoDecimals), format) || 'no number';

  const state = calcStateOf(calculation, twoDecimals);
  if (state.error) return state.error;
  const number = inWords(withRoundingMark({ text: state.display, rounded: state.rounded }), format);
  if (state.justEvaluated) return `equals ${number}`;

  const last = lastTerm(sum.lines);
  if (last.percent) return `${inWords(writeOperand(last, twoDecimals), format)} is ${number}`;
  if (!state.isOperatorWaiting) return number;
  const isTotal = sum.lines.at(-1)!.terms.length === 1;
  return `${inWords(OPERATOR_SYMBOLS[last.operator], format)}, ${isTotal ? 'total ' : ''}${number}`;
}

function describeDeleted(deleted: NonNullable<StepOutcome['deleted']>, wording: Wording): string {
  const { format, twoDecimals } = wording;
  if (deleted === '.') return decimalMarkName(format);
  return inWords(
    typeof deleted === 'string' ? deleted : writeOperand(deleted, twoDecimals),
    format
  );
}

/** The one announcement that a key leads to. */
export function describeKey(key: CalculatorKey, outcome: StepOutcome, wording: Wording): string {
  const { calculation, refusal, deleted, event } = outcome;
  if (refusal) return inWords(refusal, wording.format);
  if (event === 'cleared') return 'cleared';
  if (deleted === '') return 'nothing to delete';

  const words = describeDisplay(calculation, wording);
  if (event) return BEFORE_NUMBER[event] + words;
  if (deleted) return `deleted ${describeDeleted(deleted, wording)}, ${words}`;

  const { note, error } = calcStateOf(calculation, wording.twoDecimals);
  const hasNote = note && !error && !calculation.edit && KEYS_WITH_NOTE.includes(key);
  return hasNote ? `${words}. ${inWords(note, wording.format)}` : words;
}

/** A digit or the point by itself. Undefined for any other key, or one that was not typed. */
export function describeTyped(
  key: CalculatorKey,
  { format }: Wording,
  outcome?: StepOutcome
): string | undefined {
  const { refusal, event, calculation } = outcome ?? {};
  const wasTyped = !refusal && !calculation?.sum.failure && event !== 'errorTakenBack';
  if (!wasTyped || !/^(\d|point)$/.test(key)) return undefined;
  return (event ? BEFORE_NUMBER[event] : '') + (key === 'point' ? decimalMarkName(format) : key);
}

export function describeNotice(calculation: Calculation, wording: Wording): string {
  const notice = writeNotice(calculation, wording.twoDecimals);
  if (!notice) return describeDisplay(calculation, wording);
  return inWords(notice, wording.format);
}
