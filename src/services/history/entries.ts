import { countNumbers, writeExpression, type Line, type SumToSave } from '@/services/calculator';
import {
  toDecimal,
  toExactText,
  toShortExactText,
  valueOfEntry,
  writeEntry,
} from '@/services/numbers';

export interface HistoryEntry {
  readonly id: string;
  /** Locale-free, without the =. */
  readonly expression: string;
  /** 20 significant digits. */
  readonly result: string;
  /** The fraction behind `result`, which is what a recall loads. */
  readonly exact: string;
  readonly createdAt: string;
  /** It was cleared, or gave way to another sum, before = was pressed. */
  readonly notFinished?: boolean;
  /** The exact value of each ≈ number in the expression; null for one that is too long to keep. */
  readonly exactNumbers?: readonly (string | null)[];
  /** After how many numbers = closed the total, which the expression does not always show. */
  readonly equalsAfter?: readonly number[];
}

export const MAX_HISTORY_ENTRIES = 500;
const LONGEST_EXACT_NUMBER = 40;

function exactNumbersIn(lines: readonly Line[]): (string | null)[] {
  return lines
    .flatMap(({ terms }) => terms)
    .filter(({ entry }) => writeEntry(entry).rounded)
    .map(({ entry }) => toShortExactText(valueOfEntry(entry), LONGEST_EXACT_NUMBER));
}

function entryOf({ lines, answer, isFinished }: SumToSave, now: Date): HistoryEntry {
  const exactNumbers = exactNumbersIn(lines);
  const equalsAfter = lines.flatMap(({ followsEquals }, index) =>
    followsEquals ? countNumbers(lines.slice(0, index)) : []
  );
  return {
    id: now.getTime().toString(36) + Math.random().toString(36).slice(2, 10),
    expression: writeExpression(lines),
    result: toDecimal(answer).toString(),
    exact: toExactText(answer),
    createdAt: now.toISOString(),
    ...(!isFinished && { notFinished: true }),
    ...(exactNumbers.length > 0 && { exactNumbers }),
    ...(equalsAfter.length > 0 && { equalsAfter }),
  };
}

/** The history is kept newest first. */
export function withSum(
  history: readonly HistoryEntry[],
  sum: SumToSave,
  now: Date
): readonly HistoryEntry[] {
  const entry = entryOf(sum, now);
  const standsForIt = ({ expression, notFinished }: HistoryEntry): boolean =>
    expression === entry.expression && !(notFinished && sum.isFinished);
  if (sum.onlyIfNew && history.some(standsForIt)) return history;
  return [entry].concat(history.slice(0, MAX_HISTORY_ENTRIES - 1));
}
