import { memoizeWeakly } from '@/services/cache';
import { isBlank, MINUS, withRoundingMark, writeEntry, type Operator } from '@/services/numbers';

import { closesTotal, isAdditive, type Operand, type WrittenSum, type WrittenTerm } from './sum';

export const OPERATOR_SYMBOLS: Record<Operator, string> = {
  '+': '+',
  '-': MINUS,
  '*': '×',
  '/': '÷',
};

export const writeOperand = memoizeWeakly(({ entry, percent }: Operand): string => {
  if (isBlank(entry)) return '';
  return withRoundingMark(writeEntry(entry)) + (percent ? '%' : '');
});

const writeTerms = memoizeWeakly((terms: readonly WrittenTerm[]): string => {
  let line = '';
  let hasOpenAddition = false;
  terms.forEach((term, index) => {
    line += writeOperand(term);
    if (closesTotal(term, terms[index - 1])) {
      if (hasOpenAddition && !isAdditive(term.operator)) line = `(${line})`;
      hasOpenAddition = isAdditive(term.operator);
    }
    line += ` ${OPERATOR_SYMBOLS[term.operator]} `;
  });
  return line;
});

/** The locale-free line without its =, bracketed so that it reads true by the school order. */
export function writeExpression({ terms, current }: WrittenSum): string {
  return (writeTerms(terms) + writeOperand(current)).trimEnd();
}
