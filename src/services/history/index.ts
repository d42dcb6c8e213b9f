import type { FinishedSum } from '@/services/calculator';
import { ABOUT, fromExactText, toDecimal, toExactText, writeValue } from '@/services/numbers';

export interface HistoryEntry {
  readonly id: string;
  /** Locale-free, without the =. */
  readonly expression: string;
  /** 20 significant digits. */
  readonly result: string;
  /** The fraction behind `result`, which is what a recall loads. */
  readonly exact: string;
  readonly createdAt: string;
}

export const MAX_HISTORY_ENTRIES = 500;

/** The history is kept newest first. */
export function withSum(
  history: readonly HistoryEntry[],
  { expression, value }: FinishedSum,
  now: Date
): HistoryEntry[] {
  const entry: HistoryEntry = {
    id: now.getTime().toString(36) + Math.random().toString(36).slice(2, 10),
    expression,
    result: toDecimal(value).toString(),
    exact: toExactText(value),
    createdAt: now.toISOString(),
  };
  return [entry].concat(history.slice(0, MAX_HISTORY_ENTRIES - 1));
}

export interface WrittenHistoryEntry {
  /** The expression with its = or ≈. */
  readonly sum: string;
  readonly answer: string;
}

export function writeHistoryEntry({ expression, exact }: HistoryEntry): WrittenHistoryEntry {
  const { text, rounded } = writeValue(fromExactText(exact));
  return { sum: `${expression} ${rounded ? ABOUT : '='}`, answer: text };
}
