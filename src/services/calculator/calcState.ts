import { oncePer } from '@/services/cache';
import {
  carried,
  hasNumber,
  isBlank,
  toDecimal,
  typed,
  writeEntry,
  ZERO,
  type Entry,
  type Operator,
} from '@/services/numbers';

import { amountOf, type Calculation } from './calculation';
import { writeExpression } from './expressionLine';

/** What the screen reads. Its text is locale-free. */
export interface CalcState {
  readonly expression: string;
  readonly display: string;
  /** Whether the display is not the exact value, and so carries the ≈ mark. */
  readonly rounded: boolean;
  readonly pendingOp: Operator | null;
  /** The result or running total, at 20 digits. */
  readonly accumulator: string;
  readonly justEvaluated: boolean;
  readonly error: string | null;
  /** A line of help about the sum as it stands. */
  readonly note: string | null;
}

function displayedEntry({ terms, current, result }: Calculation): Entry {
  const previous = terms.at(-1);
  if (result) return carried(result);
  if (current.percent) return carried(amountOf(current, previous));
  if (!isBlank(current.entry)) return current.entry;
  return previous ? carried(previous.total) : typed('0');
}

/** The number on the display; null during an error or on a lone sign. */
export function displayedNumber(calculation: Calculation): Entry | null {
  const entry = displayedEntry(calculation);
  return !calculation.failure && hasNumber(entry) ? entry : null;
}

export function isTyping(calculation: Calculation): boolean {
  return displayedNumber(calculation)?.kind === 'typed';
}

export function pendingOperator({ terms, result, failure }: Calculation): Operator | null {
  return result || failure ? null : (terms.at(-1)?.operator ?? null);
}

/** Derived once for each calculation, however many parts of the screen ask. */
export const calcStateOf = oncePer((calculation: Calculation): CalcState => {
  const { terms, result, failure } = calculation;
  const { text, rounded } = failure
    ? { text: failure.message, rounded: false }
    : writeEntry(displayedEntry(calculation));
  return {
    expression: writeExpression(calculation) + (result ? ' =' : ''),
    display: text,
    rounded,
    pendingOp: pendingOperator(calculation),
    get accumulator() {
      return toDecimal(result ?? terms.at(-1)?.total ?? ZERO).toString();
    },
    justEvaluated: result !== null && !failure,
    error: failure?.message ?? null,
    note: failure ? 'Backspace gets the sum back' : null,
  };
});
