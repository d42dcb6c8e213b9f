// What each key does to a sum, on the calculator and in the line editor.
import {
  attempt,
  carried,
  hasNumber,
  isBlank,
  isOperator,
  LONE_SIGN,
  typed,
  type Digit,
  type Operator,
  type Refusal,
} from '@/services/numbers';

import { completeLines, finish, waitsAfterEquals, type SumToSave } from './answer';
import { OPERATOR_SYMBOLS, writeOperand } from './expression';
import {
  afterDeleting,
  isDeletingKey,
  withDigit,
  withPercent,
  type DeletingKey,
} from './operandRules';
import {
  BLANK_OPERAND,
  countNumbers,
  EMPTY_SUM,
  isAdditive,
  isShareOfTotal,
  lastTerm,
  MAX_NUMBERS,
  MAX_NUMBERS_TO_END_LINE,
  plainOperand,
  unfinished,
  withLastOperand,
  withoutLastTerm,
  type CalculatorKey,
  type Line,
  type Operand,
  type Sum,
} from './sum';
import { totalOf, valueOfTerm, withTerm } from './totals';

/** What a step did that cannot be read from the state it left. */
export interface StepReport extends Partial<Refusal> {
  /** Oldest first. */
  readonly toSave?: readonly SumToSave[];
  /** What a backspace took: a whole number, or one symbol. Empty for nothing. */
  readonly deleted?: Operand | string;
  readonly event?: 'cleared' | 'errorTakenBack' | 'newSum' | 'percentOf';
}

export interface SumOutcome extends StepReport {
  readonly sum: Sum;
  /** Set where Bring back should undo the step. A sum that is `dropped` has left the calculator. */
  readonly oldSum?: 'dropped' | 'altered';
}

/** From this many numbers on, a sum is too much work to lose to a slip. */
export const LONG_SUM_NUMBERS = 3;

const LINE_FULL: Refusal = { refusal: 'The sum is full. Press = first' };
const DIGIT_AFTER_SHARE: Refusal = { refusal: 'Press an operator or = first' };

/** Throws where a percentage stands for an amount that is out of range. */
export function withOperand(sum: Sum, operand: Operand | Refusal): SumOutcome {
  if ('refusal' in operand) return { sum, ...operand };
  const lines = withLastOperand(sum.lines, operand);
  if (operand.percent) valueOfTerm(lastTerm(lines));
  return { sum: unfinished(lines) };
}

function waitingOn(operator: Operator, lines: readonly Line[], followsEquals = false): Sum {
  return unfinished(withTerm(lines, { ...BLANK_OPERAND, operator }, followsEquals));
}

function sumOfAnswer(lines: readonly Line[]): Sum {
  return withOperand(EMPTY_SUM, plainOperand(carried(totalOf(lines.at(-1)!)))).sum;
}

// = is next to +, so someone adding up a receipt may not know that they have finished it.
function asNewSum(finished: Sum, outcome: SumOutcome): SumOutcome {
  const isLong = countNumbers(finished.lines) >= LONG_SUM_NUMBERS;
  return { ...outcome, oldSum: 'dropped', event: isLong ? 'newSum' : undefined };
}

function applyOperator(sum: Sum, operator: Operator): SumOutcome {
  const last = lastTerm(sum.lines);
  if (!hasNumber(last.entry)) {
    const isSign = operator === '-' && (!last.accumulator || !isAdditive(last.operator));
    if (isSign) return withOperand(sum, plainOperand(LONE_SIGN));
    if (!last.accumulator) {
      return applyOperator(withOperand(sum, plainOperand(typed('0'))).sum, operator);
    }
  }

  // An operator that has no number yet is left out here, and so is replaced.
  const lines = completeLines(sum.lines);
  const count = countNumbers(lines);
  if (count >= MAX_NUMBERS && (sum.isFinished || isAdditive(operator))) {
    return {
      ...(!sum.isFinished && finish(sum.lines)),
      sum: waitingOn(operator, sumOfAnswer(lines).lines, true),
      oldSum: 'altered',
      event: 'newSum',
    };
  }
  if (count >= MAX_NUMBERS_TO_END_LINE) return { sum, ...LINE_FULL };
  return { sum: waitingOn(operator, lines, sum.isFinished || waitsAfterEquals(sum.lines)) };
}

function typeDigit(sum: Sum, key: Digit | 'point'): SumOutcome {
  if (sum.isFinished) return asNewSum(sum, typeDigit(EMPTY_SUM, key));
  const last = lastTerm(sum.lines);
  if (!last.percent) return withOperand(sum, withDigit(last, key));
  if (isShareOfTotal(last)) return { sum, ...DIGIT_AFTER_SHARE };

  const times = applyOperator(sum, '*');
  return times.refusal ? times : { ...typeDigit(times.sum, key), event: 'percentOf' };
}

function applyPercent(sum: Sum): SumOutcome {
  if (sum.isFinished) return asNewSum(sum, applyPercent(sumOfAnswer(sum.lines)));
  return withOperand(sum, withPercent(lastTerm(sum.lines)));
}

function takeBack(sum: Sum, key: DeletingKey): SumOutcome {
  const { lines, isFinished } = sum;
  if (isFinished) return { sum: unfinished(lines), deleted: '=' };

  const last = lastTerm(lines);
  if (last.accumulator && isBlank(last.entry)) {
    const deleted = OPERATOR_SYMBOLS[last.operator];
    if (waitsAfterEquals(lines)) return { ...finish(lines), deleted };
    return { sum: unfinished(withoutLastTerm(lines)), deleted };
  }
  const left = afterDeleting(last, key);
  const goesWhole = isBlank(left.entry) && hasNumber(last.entry);
  return { ...withOperand(sum, left), deleted: goesWhole ? last : writeOperand(last).slice(-1) };
}

function applyKey(sum: Sum, key: CalculatorKey): SumOutcome {
  if (isOperator(key)) return applyOperator(sum, key);
  if (isDeletingKey(key)) return takeBack(sum, key);
  if (key === '%') return applyPercent(sum);
  if (key === '=') return sum.isFinished ? { sum } : finish(sum.lines);
  if (key === 'clear') return { sum: EMPTY_SUM, oldSum: 'dropped', event: 'cleared' };
  return typeDigit(sum, key);
}

export function pressSumKey(sum: Sum, key: CalculatorKey): SumOutcome {
  if (!sum.failure) {
    return attempt(
      () => applyKey(sum, key),
      (message) => ({ sum: { ...sum, failure: { message, key } } })
    );
  }
  if (isDeletingKey(key) || key === sum.failure.key) {
    return { sum: { ...sum, failure: null }, event: 'errorTakenBack' };
  }
  // Never a refusal: at the least, the key has cleared the error.
  return { ...applyKey(EMPTY_SUM, key), refusal: undefined, oldSum: 'dropped' };
}
