import { isBlank, MINUS, withRoundingMark, writeEntry, type Operator } from '@/services/numbers';

import { isAdditive, type Calculation, type Operand } from './calculation';

export const OPERATOR_SYMBOLS: Record<Operator, string> = {
  '+': '+',
  '-': MINUS,
  '*': '×',
  '/': '÷',
};

export function writeOperand({ entry, percent }: Operand): string {
  if (isBlank(entry)) return '';
  return withRoundingMark(writeEntry(entry)) + (percent ? '%' : '');
}

/** The locale-free line without its =, bracketed so that it reads true by the school order. */
export function writeExpression({ terms, current }: Calculation): string {
  let line = '';
  let followsAddition = false;
  for (const term of terms) {
    line += writeOperand(term);
    if (followsAddition && !isAdditive(term.operator)) line = `(${line})`;
    line += ` ${OPERATOR_SYMBOLS[term.operator]} `;
    followsAddition = isAdditive(term.operator);
  }
  return (line + writeOperand(current)).trimEnd();
}
