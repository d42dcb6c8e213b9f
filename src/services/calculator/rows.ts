// The sum as a list: one number a row, with the operator that comes before it.
import { memoizeWeakly } from '@/services/cache';
import { attempt, hasNumber, negated, type ExactValue, type Operator } from '@/services/numbers';

import { OPERATOR_SYMBOLS, writeOperand } from './expressionLine';
import { closesTotal, EMPTY_SUM, operandOf, type Operand, type Sum, type WrittenSum } from './sum';
import { totalWith } from './totals';

export interface Row {
  /** Null on the first row. */
  readonly operator: Operator | null;
  readonly operand: Operand;
}

export interface TotalledRow extends Row {
  /** The total so far, where the row ends a product. */
  readonly total: ExactValue | null;
}

export function countRows({ terms, current }: WrittenSum): number {
  return terms.length + (hasNumber(current.entry) ? 1 : 0);
}

export function rowAt({ terms, current }: WrittenSum, index: number): Row {
  return {
    operator: terms[index - 1]?.operator ?? null,
    operand: operandOf(terms[index] ?? current),
  };
}

/** Locale-free: `+ 7.25`. */
export function writeRow({ operator, operand }: Row): string {
  return (operator ? `${OPERATOR_SYMBOLS[operator]} ` : '') + writeOperand(operand);
}

function totalAt({ terms, current }: Sum, index: number): ExactValue | null {
  const [previous, term] = [terms[index - 1], terms[index]];
  if (term) return closesTotal(term, previous) ? term.accumulator : null;
  return attempt(
    () => totalWith(current, previous),
    () => null
  );
}

export const rowsOf = memoizeWeakly((sum: Sum): readonly TotalledRow[] =>
  Array.from({ length: countRows(sum) }, (_, index) => ({
    ...rowAt(sum, index),
    total: totalAt(sum, index),
  }))
);

export function withRow(sum: WrittenSum, index: number, { operator, operand }: Row): WrittenSum {
  return {
    terms: sum.terms.map((term, position) => {
      if (position === index) return { ...term, ...operand };
      return position === index - 1 && operator ? { ...term, operator } : term;
    }),
    current: index === sum.terms.length ? operand : sum.current,
  };
}

function withoutFirstRow(sum: WrittenSum): WrittenSum {
  if (countRows(sum) === 1) return EMPTY_SUM;
  const { operator, operand } = rowAt(sum, 1);
  const entry = operator === '-' ? negated(operand.entry) : operand.entry;
  const rest = { terms: sum.terms.slice(1), current: sum.current };
  return withRow(rest, 0, { operator: null, operand: { ...operand, entry } });
}

export function withoutRow(sum: WrittenSum, index: number): WrittenSum {
  const { terms, current } = sum;
  const [previous, removed] = [terms[index - 1], terms[index]];
  if (!previous) return withoutFirstRow(sum);
  if (!removed) return { terms: terms.slice(0, -1), current: operandOf(previous) };
  const bracketed = previous.bracketed || removed.bracketed;
  const joined = { ...previous, operator: removed.operator, bracketed };
  return { terms: [...terms.slice(0, index - 1), joined, ...terms.slice(index + 1)], current };
}
