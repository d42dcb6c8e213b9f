import { memoizeWeakly } from '@/services/cache';
import {
  carried,
  hasNumber,
  isBlank,
  toDecimal,
  typed,
  valueOfEntry,
  withTwoDecimals,
  writeEntry,
  writeTwoDecimals,
  ZERO,
  type Entry,
  type Operator,
  type WrittenNumber,
} from '@/services/numbers';

import type { Calculation } from './calculation';
import { changedRow, draftRow } from './changeRules';
import { OPERATOR_SYMBOLS, writeExpression } from './expressionLine';
import { countRows, withRow } from './rows';
import { amountOf } from './totals';

/** What the screen reads. Its text is locale-free. */
export interface CalcState {
  readonly expression: string;
  /** A number, a lone sign or an error. A percentage that is being changed keeps its %. */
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

function errorOf({ sum, change }: Calculation): string | null {
  return change ? null : (sum.failure?.message ?? null);
}

const displayedEntry = memoizeWeakly(({ sum, change }: Calculation): Entry => {
  const { terms, current, result } = sum;
  const previous = terms.at(-1);
  if (change) return draftRow(sum, change).operand.entry;
  if (result) return carried(result);
  if (current.percent) return carried(amountOf(current, previous));
  if (!isBlank(current.entry)) return current.entry;
  return previous ? carried(previous.accumulator) : typed('0');
});

/** The number on the display; null during an error, or where only a sign has been typed. */
export function displayedNumber(calculation: Calculation): Entry | null {
  const entry = displayedEntry(calculation);
  return !errorOf(calculation) && hasNumber(entry) ? entry : null;
}

/** The displayed number as locale-free decimal text, at 20 digits or at two decimals. */
export function copyTextOf(calculation: Calculation, twoDecimals: boolean): string | null {
  const entry = displayedNumber(calculation);
  if (!entry) return null;
  const value = valueOfEntry(entry);
  const fixed = twoDecimals && entry.kind === 'carried' ? withTwoDecimals(value) : null;
  return fixed ?? toDecimal(value).toString();
}

function pendingOperator({ sum, change }: Calculation): Operator | null {
  if (change) return draftRow(sum, change).operator;
  return sum.result || sum.failure ? null : (sum.terms.at(-1)?.operator ?? null);
}

function writeDisplay(calculation: Calculation, twoDecimals: boolean): WrittenNumber {
  const error = errorOf(calculation);
  if (error) return { text: error, rounded: false };
  const { sum, change } = calculation;
  const entry = displayedEntry(calculation);
  if (change && draftRow(sum, change).operand.percent) {
    const { text, rounded } = writeEntry(entry);
    return { text: `${text}%`, rounded };
  }
  return twoDecimals && entry.kind === 'carried'
    ? writeTwoDecimals(entry.value)
    : writeEntry(entry);
}

function writeLine({ sum, change }: Calculation): string {
  if (change) return writeExpression(withRow(sum, change.index, changedRow(sum, change)));
  return writeExpression(sum) + (sum.result ? ' =' : '');
}

function noteOf({ sum, change }: Calculation): string | null {
  if (change) return `Changing ${change.index + 1} of ${countRows(sum)}`;
  if (sum.failure) return 'Backspace gets the sum back';
  const last = sum.terms.at(-1);
  if (sum.result || !last?.waiting) return null;
  return `${OPERATOR_SYMBOLS[last.operator]} takes only the last part. For the total, press = first`;
}

function deriveState(calculation: Calculation, twoDecimals: boolean): CalcState {
  const { sum, change } = calculation;
  const { text, rounded } = writeDisplay(calculation, twoDecimals);
  return {
    expression: writeLine(calculation),
    display: text,
    rounded,
    pendingOp: pendingOperator(calculation),
    isOperatorWaiting: !change && sum.terms.length > 0 && isBlank(sum.current.entry),
    get accumulator() {
      const value = change
        ? sum.terms[change.index - 1]?.accumulator
        : (sum.result ?? sum.terms.at(-1)?.accumulator);
      return toDecimal(value ?? ZERO).toString();
    },
    justEvaluated: sum.result !== null && !sum.failure && !change,
    error: errorOf(calculation),
    note: noteOf(calculation),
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
