// The whole calculator, as pure functions from one calculation to the next.
import type { ExactValue } from '@/services/numbers';

import { pressChangeKey, recallInto, type Change } from './changeRules';
import { sumWithoutRow } from './corrections';
import { pressSumKey, type KeyReport, type SumOutcome } from './keyRules';
import { withRecalled } from './operandRules';
import { countRows } from './rows';
import { EMPTY_SUM, inProgress, type CalculatorKey, type Sum } from './sum';

export interface Calculation {
  readonly sum: Sum;
  /** The row being typed again. The sum stays as it is until the change is accepted. */
  readonly change: Change | null;
  /** What "Bring back" gives; empty when there is nothing. */
  readonly kept: Sum;
}

export interface KeyOutcome extends KeyReport {
  readonly calculation: Calculation;
}

export const EMPTY_CALCULATION: Calculation = { sum: EMPTY_SUM, change: null, kept: EMPTY_SUM };

function settle(
  before: Calculation,
  { sum, replaces, change = null, ...report }: SumOutcome & { change?: Change | null }
): KeyOutcome {
  if (report.refusal) return { ...report, calculation: before };
  const isWorthKeeping = replaces && before.sum.terms.length > 0;
  const kept = isWorthKeeping ? { ...before.sum, failure: null } : before.kept;
  return { ...report, calculation: { sum, change, kept } };
}

function hasRow({ sum }: Calculation, index: number): boolean {
  return index >= 0 && index < countRows(sum);
}

export function pressKey(calculation: Calculation, key: CalculatorKey): KeyOutcome {
  const { sum, change } = calculation;
  return settle(calculation, change ? pressChangeKey(sum, change, key) : pressSumKey(sum, key));
}

/** Puts a value from the history in place of the number being typed. */
export function recallValue(calculation: Calculation, value: ExactValue): Calculation {
  const { sum, change } = calculation;
  if (change) return { ...calculation, change: recallInto(change, value) };
  const replaces = sum.result !== null || sum.failure !== null;
  const { terms, current } = replaces ? EMPTY_SUM : sum;
  return settle(calculation, { sum: inProgress(terms, withRecalled(current, value)), replaces })
    .calculation;
}

export function startChange(calculation: Calculation, index: number): Calculation {
  if (!hasRow(calculation, index)) return calculation;
  return { ...calculation, change: { index, operator: null, operand: null } };
}

/** Refused where what is left would have no answer. */
export function removeRow(calculation: Calculation, index: number): KeyOutcome {
  if (!hasRow(calculation, index)) return { calculation };
  return settle(calculation, sumWithoutRow(calculation.sum, index));
}

/** "Bring back": an exchange, so that doing it again undoes it. */
export function exchangeSums({ sum, kept }: Calculation): Calculation {
  return { sum: kept, change: null, kept: sum };
}
