// What keys do to one number, whether it ends the sum or is a row being changed.
import {
  carried,
  editEntry,
  EMPTY_ENTRY,
  hasNumber,
  isLoneSign,
  negated,
  withoutLastCharacter,
  withoutTrailingPoint,
  type Digit,
  type ExactValue,
  type Refusal,
} from '@/services/numbers';

import { writeOperand } from './expressionLine';
import { BLANK_OPERAND, plainOperand, type CalculatorKey, type Operand } from './sum';

export type DeletingKey = 'backspace' | 'clearEntry';

export const NO_NUMBER: Refusal = { refusal: 'Type a number first' };
const SECOND_PERCENT: Refusal = { refusal: 'Already a percentage' };

export function isDeletingKey(key: CalculatorKey): key is DeletingKey {
  return key === 'backspace' || key === 'clearEntry';
}

export function finishNumber({ entry, percent }: Operand): Operand {
  return { entry: withoutTrailingPoint(entry), percent };
}

export function withDigit({ entry, percent }: Operand, key: Digit | 'point'): Operand | Refusal {
  const edited = editEntry(percent ? EMPTY_ENTRY : entry, key);
  return 'refusal' in edited ? edited : plainOperand(edited);
}

export function withPercent({ entry, percent }: Operand): Operand | Refusal {
  if (!hasNumber(entry)) return NO_NUMBER;
  return percent ? SECOND_PERCENT : finishNumber({ entry, percent: true });
}

/** A value from the history in the operand's place. A lone sign is kept. */
export function withRecalled({ entry }: Operand, value: ExactValue): Operand {
  return plainOperand(isLoneSign(entry) ? negated(carried(value)) : carried(value));
}

/** What is left of the operand, and what went from the line. */
export function deleteFrom(operand: Operand, key: DeletingKey): { left: Operand; deleted: string } {
  const { entry, percent } = operand;
  const written = writeOperand(operand);
  const goesWhole = entry.kind === 'typed' ? key === 'clearEntry' : !percent;
  if (goesWhole) return { left: BLANK_OPERAND, deleted: written };
  return {
    left: plainOperand(percent ? entry : withoutLastCharacter(entry)),
    deleted: written.slice(-1),
  };
}
