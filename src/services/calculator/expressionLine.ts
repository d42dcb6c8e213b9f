import { oncePer } from '@/services/cache';
import { isBlank, MINUS, withRoundingMark, writeEntry, type Operator } from '@/services/numbers';

import { isAdditive, type Calculation, type Operand, type Term } from './calculation';

export const OPERATOR_SYMBOLS: Record<Operator, string> = {
  '+': '+',
  '-': MINUS,
  '*': '×',
  '/': '÷',
};

export const writeOperand = oncePer(({ entry, percent }: Operand): string => {
  if (isBlank(entry)) return '';
  return withRoundingMark(writeEntry(entry)) + (percent ? '%' : '');
});

const writeTerms = oncePer((terms: readonly Term[]): string => {
  let line = '';
  let followsAddition = false;
  for (const term of terms) {
    line += writeOperand(term);
    if (followsAddition && !isAdditive(term.operator)) line = `(${line})`;
    line += ` ${OPERATOR_SYMBOLS[term.operator]} `;
    followsAddition = isAdditive(term.operator);
  }
  return line;
});

/** The locale-free line without its =, bracketed so that it reads true by the school order. */
export function writeExpression({ terms, current }: Calculation): string {
  return (writeTerms(terms) + writeOperand(current)).trimEnd();
}
