// The calculator, as pure functions from one calculation to the next.
import { attempt, hasNumber } from '@/services/numbers';

import { finish, saveUnfinished, type SumToSave } from './answer';
import { waitingOnPlus } from './corrections';
import {
  LONG_SUM_NUMBERS,
  pressSumKey,
  withOperand,
  type StepReport,
  type SumOutcome,
} from './keyRules';
import type { LineEdit } from './lineEdit';
import { withRecalled } from './operandRules';
import {
  countNumbers,
  EMPTY_SUM,
  lastTerm,
  type CalculatorKey,
  type Line,
  type Operand,
  type Sum,
} from './sum';

/** What the last step did. It goes at the next, and is not stored. */
export interface Notice {
  /** Locale-free. */
  readonly words: string;
  /** The line that the list marks. */
  readonly lineIndex?: number;
  /** Whether the calculator's note says it too, and not only the list's. */
  readonly isOnDisplay?: boolean;
}

export interface Calculation {
  readonly sum: Sum;
  /** What "Bring back" gives; empty when there is nothing. */
  readonly kept: Sum;
  /** What the line editor holds while it is open. */
  readonly edit: LineEdit | null;
  readonly notice?: Notice;
}

export interface StepOutcome extends StepReport {
  readonly calculation: Calculation;
}

export const EMPTY_CALCULATION: Calculation = { sum: EMPTY_SUM, kept: EMPTY_SUM, edit: null };

const NEW_SUM: Notice = { words: 'New sum', isOnDisplay: true };

/** A single number is likely a slip, and never pushes a longer sum out. */
function keptAfter({ sum, kept }: Calculation): Sum {
  const count = countNumbers(sum.lines);
  const isWorthKeeping = count > 1 || (count === 1 && countNumbers(kept.lines) <= 1);
  return isWorthKeeping ? { ...sum, failure: null } : kept;
}

function toSaveOnLeaving({ lines, isFinished }: Sum): SumToSave[] {
  return !isFinished && countNumbers(lines) >= LONG_SUM_NUMBERS ? [saveUnfinished(lines)] : [];
}

export function settle(before: Calculation, { sum, oldSum, ...report }: SumOutcome): StepOutcome {
  if (report.refusal) return { refusal: report.refusal, calculation: before };
  const kept = oldSum ? keptAfter(before) : before.kept;
  const notice = report.event === 'newSum' ? NEW_SUM : undefined;
  const left = oldSum === 'dropped' ? toSaveOnLeaving(before.sum) : [];
  const toSave = [...left, ...(report.toSave ?? [])];
  return { ...report, toSave, calculation: { sum, kept, edit: null, notice } };
}

export function withNotice(outcome: StepOutcome, notice: Notice): StepOutcome {
  return outcome.refusal
    ? outcome
    : { ...outcome, calculation: { ...outcome.calculation, notice } };
}

export function refusingFailure(calculation: Calculation, step: () => StepOutcome): StepOutcome {
  return attempt(step, (refusal) => ({ calculation, refusal }));
}

export function pressKey(calculation: Calculation, key: CalculatorKey): StepOutcome {
  return settle(calculation, pressSumKey(calculation.sum, key));
}

/** Puts a recalled or pasted number in the place of the one being typed. */
export function putNumber(calculation: Calculation, number: Operand): StepOutcome {
  const isOver = calculation.sum.isFinished || calculation.sum.failure !== null;
  const sum = isOver ? EMPTY_SUM : calculation.sum;
  const last = lastTerm(sum.lines);
  const oldSum = isOver ? 'dropped' : hasNumber(last.entry) ? 'altered' : undefined;
  return refusingFailure(calculation, () =>
    settle(calculation, { ...withOperand(sum, withRecalled(last, number)), oldSum })
  );
}

/** Puts a pasted sum, or one from the history, in the place of the calculator's. */
export function putSum(
  calculation: Calculation,
  lines: readonly Line[],
  isFinished: boolean
): StepOutcome {
  return refusingFailure(calculation, () => {
    const { sum, toSave } = isFinished ? finish(lines) : waitingOnPlus(lines);
    const onlyNew = toSave?.map((saved) => ({ ...saved, onlyIfNew: true }));
    return settle(calculation, { sum, toSave: onlyNew, oldSum: 'dropped' });
  });
}

/** "Bring back": an exchange, so that doing it again undoes it. */
export function exchangeSums({ sum, kept }: Calculation): StepOutcome {
  const calculation = { sum: kept, kept: sum, edit: null, notice: { words: 'Brought back' } };
  return { calculation, toSave: toSaveOnLeaving(sum) };
}
