import { inWords, isBlank, withRoundingMark, type NumberFormat } from '@/services/numbers';

import { calcStateOf } from './calcState';
import type { Calculation } from './calculation';
import { OPERATOR_SYMBOLS, writeOperand } from './expressionLine';

/** What a screen reader says about the calculation that a key has left. */
export function describeCalculation(calculation: Calculation, format: NumberFormat): string {
  const { display, rounded, pendingOp, justEvaluated, error } = calcStateOf(calculation);
  if (error) return error;

  const { current } = calculation;
  const number = inWords(withRoundingMark({ text: display, rounded }), format);
  if (justEvaluated) return `equals ${number}`;
  if (current.percent) return `${inWords(writeOperand(current), format)} is ${number}`;
  if (pendingOp && isBlank(current.entry)) {
    return `${inWords(OPERATOR_SYMBOLS[pendingOp], format)}, total ${number}`;
  }
  return number;
}
