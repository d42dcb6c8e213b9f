// A sum as the list and the line editor show it. All text is locale-free.
import { attempt, withRoundingMark, writeInFull, writeResult } from '@/services/numbers';

import { completeLines, totalIfAny } from './answer';
import { noteOnLine } from './calcState';
import type { Calculation } from './calculation';
import { writeLine, writeLineCount, writeLines } from './expression';
import { linesBeforeEdit, type LineEdit } from './lineEdit';
import { countNumbers, isAdditive, type Line, type Sum } from './sum';
import { amountOf, totalOf } from './totals';

export interface ListedLine {
  /** With any × or ÷ that it still waits on. */
  readonly text: string;
  /** What it adds or takes away, where that is not plain from its text. */
  readonly amount: string | null;
  /** Null where it fails. */
  readonly total: string | null;
}

export interface ListedAnswer {
  readonly title: string;
  /** All 20 digits, or an error. */
  readonly text: string;
}

function writeTotal(line: Line | undefined, twoDecimals: boolean): string | null {
  const total = line && totalIfAny(line);
  return total ? withRoundingMark(writeResult(total, twoDecimals)) : null;
}

export function listLines(typed: readonly Line[], twoDecimals: boolean): ListedLine[] {
  return completeLines(typed).map((line, index) => {
    const { operator, percent } = line.terms[0]!;
    const total = writeTotal(line, twoDecimals);
    const hasAmount = total && isAdditive(operator) && (percent || line.terms.length > 1);
    return {
      text: writeLine(typed[index]!, twoDecimals),
      amount: hasAmount ? withRoundingMark(writeResult(amountOf(line), twoDecimals)) : null,
      total,
    };
  });
}

/** What = would show. Null where it would fail, or there is no number. */
function writeLastTotal(typed: readonly Line[], twoDecimals: boolean): string | null {
  return writeTotal(completeLines(typed).at(-1), twoDecimals);
}

/** What = would give. Null where there is no number. */
export function listAnswer({ lines, isFinished }: Sum): ListedAnswer | null {
  const last = completeLines(lines).at(-1);
  if (!last) return null;
  const title = isFinished ? 'Answer' : 'Total so far';
  return attempt(
    () => ({ title, text: withRoundingMark(writeInFull(totalOf(last))) }),
    (message) => ({ title: 'No answer', text: message })
  );
}

/** "25 lines, total 102.11", or a single number as it is. Null where there is no number. */
export function summarise(typed: readonly Line[], twoDecimals: boolean): string | null {
  const lines = completeLines(typed);
  if (countNumbers(lines) <= 1) return lines[0] ? writeLine(lines[0], twoDecimals) : null;
  const total = writeLastTotal(lines, twoDecimals);
  return `${writeLineCount(lines.length)}, ${total ? `total ${total}` : 'no answer'}`;
}

/** What the last step did, and the total that it left. */
export function writeNotice({ sum, notice }: Calculation, twoDecimals: boolean): string | null {
  if (!notice) return null;
  const total = countNumbers(sum.lines) > 1 && writeLastTotal(sum.lines, twoDecimals);
  return total ? `${notice.words}, total ${total}` : notice.words;
}

export interface WrittenEdit {
  /** "Line 9 of 25" */
  readonly title: string;
  /** Empty for a new line. */
  readonly was: string;
  readonly now: string;
  readonly note: string | null;
}

export function writeLinePlace(index: number, lineCount: number): string {
  return `Line ${index + 1} of ${lineCount}`;
}

export function writeEdit(sum: Sum, edit: LineEdit, twoDecimals: boolean): WrittenEdit {
  const lineCount = completeLines(sum.lines).length + (edit.replaces === 0 ? 1 : 0);
  return {
    title: writeLinePlace(edit.index, lineCount),
    was: writeLines(linesBeforeEdit(sum, edit), twoDecimals),
    now: writeLines(edit.lines, twoDecimals),
    note: noteOnLine(edit.lines.at(-1)!, twoDecimals),
  };
}
