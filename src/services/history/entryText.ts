import { writeExpression, type ListedAnswer } from '@/services/calculator';
import {
  ABOUT,
  fromExactText,
  withRoundingMark,
  writeInFull,
  writeResult,
} from '@/services/numbers';

import type { HistoryEntry } from './entries';
import { linesOfEntry } from './entryLines';

export const NOT_FINISHED = 'Not finished';

export interface WrittenHistoryEntry {
  /** The expression with its = or ≈. */
  readonly sum: string;
  readonly answer: string;
  readonly rounded: boolean;
}

export function writeHistoryEntry(entry: HistoryEntry, twoDecimals = false): WrittenHistoryEntry {
  const { text, rounded } = writeResult(fromExactText(entry.exact), twoDecimals);
  // Two decimals changes nothing in an expression but its recalled results.
  const lines = twoDecimals && entry.expression.includes(ABOUT) && linesOfEntry(entry);
  const expression = lines ? writeExpression(lines, true) : entry.expression;
  return { sum: `${expression} ${rounded ? ABOUT : '='}`, answer: text, rounded };
}

export function listStoredAnswer({ exact, notFinished }: HistoryEntry): ListedAnswer {
  const text = withRoundingMark(writeInFull(fromExactText(exact)));
  return { title: notFinished ? NOT_FINISHED : 'Answer', text };
}
