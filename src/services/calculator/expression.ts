// A sum as locale-free text. With `twoDecimals`, a recalled value reads as the display writes it.
import { memoizeWeakly } from '@/services/cache';
import { isBlank, MINUS, withRoundingMark, writeEntry, type Operator } from '@/services/numbers';

import { addsToTotal, isAdditive, type Line, type Operand } from './sum';

export const OPERATOR_SYMBOLS: Record<Operator, string> = {
  '+': '+',
  '-': MINUS,
  '*': '×',
  '/': '÷',
};

export function writeOperand({ entry, percent }: Operand, twoDecimals = false): string {
  if (isBlank(entry)) return '';
  return withRoundingMark(writeEntry(entry, twoDecimals)) + (percent ? '%' : '');
}

function writeTerms({ terms }: Line, twoDecimals: boolean): string {
  return terms
    .map((term) => {
      const symbol = term.accumulator ? OPERATOR_SYMBOLS[term.operator] : '';
      return `${symbol} ${writeOperand(term, twoDecimals)}`.trim();
    })
    .join(' ');
}

// A key changes only the last line, so the others are not written again.
const writeUsualLine = memoizeWeakly((line: Line) => writeTerms(line, false));
const writeTwoDecimalLine = memoizeWeakly((line: Line) => writeTerms(line, true));

/** `+ 2 × 1.99` */
export function writeLine(line: Line, twoDecimals = false): string {
  return twoDecimals ? writeTwoDecimalLine(line) : writeUsualLine(line);
}

/** Lines from the middle of a sum, where brackets would mean nothing. */
export function writeLines(lines: readonly Line[], twoDecimals = false): string {
  return lines.map((line) => writeLine(line, twoDecimals)).join(' ');
}

/** The lines without an =, bracketed so that they read true by the school order. */
export function writeExpression(lines: readonly Line[], twoDecimals = false): string {
  return lines.reduce((text, line, index) => {
    const previous = lines[index - 1];
    if (!previous) return writeLine(line, twoDecimals);
    const needsBrackets = addsToTotal(previous.terms[0]!) && !isAdditive(line.terms[0]!.operator);
    return `${needsBrackets ? `(${text})` : text} ${writeLine(line, twoDecimals)}`;
  }, '');
}

export function writeLineCount(count: number): string {
  return count === 1 ? '1 line' : `${count} lines`;
}
