import { writeExpression, writeLineCount, type ListedAnswer } from '@/services/calculator';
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
const MOST_BRIEF_OPERATORS = 3;

export interface WrittenHistoryEntry {
  /** The expression with its = or ≈. */
  readonly sum: string;
  readonly answer: string;
  readonly rounded: boolean;
}

function shownExpression(entry: HistoryEntry, twoDecimals: boolean): string {
  // Two decimals changes nothing in an expression but its recalled results.
  const lines = twoDecimals && entry.expression.includes(ABOUT) && linesOfEntry(entry);
  return lines ? writeExpression(lines, true) : entry.expression;
}

export function writeHistoryEntry(entry: HistoryEntry, twoDecimals = false): WrittenHistoryEntry {
  const { text, rounded } = writeResult(fromExactText(entry.exact), twoDecimals);
  const sum = `${shownExpression(entry, twoDecimals)} ${rounded ? ABOUT : '='}`;
  return { sum, answer: text, rounded };
}

/** The expression or, for a long sum, a count of its lines. */
export function briefExpression(entry: HistoryEntry, twoDecimals: boolean): string {
  const operatorCount = entry.expression.match(/ [+−×÷] /g)?.length ?? 0;
  const lines = operatorCount > MOST_BRIEF_OPERATORS && linesOfEntry(entry);
  return lines ? writeLineCount(lines.length) : shownExpression(entry, twoDecimals);
}

export function listStoredAnswer({ exact, notFinished }: HistoryEntry): ListedAnswer {
  const text = withRoundingMark(writeInFull(fromExactText(exact)));
  return { title: notFinished ? NOT_FINISHED : 'Answer', text };
}
