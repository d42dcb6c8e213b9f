import { memoizeWeakly } from '@/services/cache';
import {
  attempt,
  carried,
  hasNumber,
  isBlank,
  toDecimal,
  typed,
  valueOfEntry,
  withTwoDecimals,
  writeEntry,
  ZERO,
  type Entry,
  type Operator,
  type Refusal,
} from '@/services/numbers';

import { completeLines } from './answer';
import type { Calculation } from './calculation';
import { writeExpression, writeOperand } from './expression';
import { NO_NUMBER } from './operandRules';
import {
  addsToTotal,
  countNumbers,
  isEmptySum,
  lastTerm,
  plainOperand,
  unfinished,
  type Line,
  type Sum,
} from './sum';
import { totalOf, valueOfTerm } from './totals';

/** What the screen reads. Its text is locale-free. */
export interface CalcState {
  readonly expression: string;
  /** A number, a lone sign or an error. */
  readonly display: string;
  /** Whether the display is not the exact value, and so carries the ≈ mark. */
  readonly rounded: boolean;
  readonly pendingOp: Operator | null;
  /** Nothing has been typed after `pendingOp`, so the display shows what it will work on. */
  readonly isOperatorWaiting: boolean;
  /** The result, or what `pendingOp` will work on, at 20 digits. */
  readonly accumulator: string;
  readonly justEvaluated: boolean;
  readonly error: string | null;
  /** A line of help about the sum as it stands. */
  readonly note: string | null;
}

const displayedEntry = memoizeWeakly(({ lines, isFinished }: Sum): Entry => {
  const last = lastTerm(lines);
  if (isFinished) return carried(totalOf(lines.at(-1)!));
  if (last.percent) return carried(valueOfTerm(last));
  if (!isBlank(last.entry)) return last.entry;
  return last.accumulator ? carried(last.accumulator) : typed('0');
});

/** The displayed number as locale-free decimal text, at 20 digits or at two decimals. */
export function copyTextOf(calculation: Calculation, twoDecimals: boolean): string | null {
  const sum = calculation.edit ? unfinished(calculation.edit.lines) : calculation.sum;
  const entry = displayedEntry(sum);
  if (sum.failure || !hasNumber(entry)) return null;
  const value = valueOfEntry(entry);
  const fixed = twoDecimals && entry.kind === 'carried' ? withTwoDecimals(value) : null;
  return fixed ?? toDecimal(value).toString();
}

/** What = would give. A number that stands alone stays as it was typed. */
export function numberToConvert({ sum }: Calculation): Entry | Refusal {
  if (isEmptySum(sum)) return displayedEntry(sum);
  const lines = completeLines(sum.lines);
  if (lines.length === 0) return NO_NUMBER;
  if (countNumbers(lines) === 1 && !lastTerm(lines).percent) return lastTerm(lines).entry;
  return attempt<Entry | Refusal>(
    () => carried(totalOf(lines.at(-1)!)),
    (refusal) => ({ refusal })
  );
}

/** People often mean the total by these. Any other × is nearly always a quantity. */
export function noteOnLine({ terms }: Line, twoDecimals: boolean): string | null {
  const [first, ...rest] = terms;
  const term = rest.find(({ operator, percent }) => operator === '/' || percent);
  if (!term || !addsToTotal(first!)) return null;
  const part = term === rest[0] ? first! : plainOperand(carried(term.accumulator!));
  const verb = term.operator === '/' ? 'divided' : 'multiplied';
  return `Only ${writeOperand(part, twoDecimals)} is ${verb}`;
}

function deriveState({ sum, notice }: Calculation, twoDecimals: boolean): CalcState {
  const { lines, isFinished, failure } = sum;
  const last = lastTerm(lines);
  const pendingOp = isFinished || failure || !last.accumulator ? null : last.operator;
  const { text, rounded } = failure
    ? { text: failure.message, rounded: false }
    : writeEntry(displayedEntry(sum), twoDecimals);
  return {
    expression: writeExpression(lines, twoDecimals) + (isFinished ? ' =' : ''),
    display: text,
    rounded,
    pendingOp,
    isOperatorWaiting: pendingOp !== null && isBlank(last.entry),
    get accumulator() {
      return toDecimal(isFinished ? totalOf(lines.at(-1)!) : (last.accumulator ?? ZERO)).toString();
    },
    justEvaluated: isFinished && !failure,
    error: failure?.message ?? null,
    note: failure
      ? 'Backspace to fix it'
      : (noteOnLine(lines.at(-1)!, twoDecimals) ?? (notice?.isOnDisplay ? notice.words : null)),
  };
}

const usualStateOf = memoizeWeakly((calculation: Calculation) => deriveState(calculation, false));
const twoDecimalStateOf = memoizeWeakly((calculation: Calculation) =>
  deriveState(calculation, true)
);

/** Derived once for each calculation, however many parts of the screen ask. */
export function calcStateOf(calculation: Calculation, twoDecimals = false): CalcState {
  return twoDecimals ? twoDecimalStateOf(calculation) : usualStateOf(calculation);
}
