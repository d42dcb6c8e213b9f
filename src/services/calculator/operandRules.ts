// What keys do to the number being typed.
import {
  editEntry,
  hasNumber,
  isLoneSign,
  negated,
  withoutLastCharacter,
  withoutTrailingPoint,
  type Digit,
  type Refusal,
} from '@/services/numbers';

import { BLANK_OPERAND, plainOperand, type CalculatorKey, type Operand } from './sum';

export type DeletingKey = 'backspace' | 'clearEntry';

export const NO_NUMBER: Refusal = { refusal: 'Type a number first' };
/** A bank's −3, pasted after a −, could be meant either way. */
export const TWO_MINUSES: Refusal = { refusal: 'Two minus signs in a row' };
const SECOND_PERCENT: Refusal = { refusal: 'Already a percentage' };

export function isDeletingKey(key: CalculatorKey): key is DeletingKey {
  return key === 'backspace' || key === 'clearEntry';
}

export function withDigit({ entry }: Operand, key: Digit | 'point'): Operand | Refusal {
  const edited = editEntry(entry, key);
  return 'refusal' in edited ? edited : plainOperand(edited);
}

export function withPercent({ entry, percent }: Operand): Operand | Refusal {
  if (!hasNumber(entry)) return NO_NUMBER;
  return percent ? SECOND_PERCENT : { entry: withoutTrailingPoint(entry), percent: true };
}

/** A recalled or pasted number in the operand's place. A lone sign is kept. */
export function withRecalled({ entry }: Operand, recalled: Operand): Operand {
  return isLoneSign(entry) ? { ...recalled, entry: negated(recalled.entry) } : recalled;
}

export function afterDeleting({ entry, percent }: Operand, key: DeletingKey): Operand {
  if (key === 'clearEntry' && entry.kind === 'typed') return BLANK_OPERAND;
  return plainOperand(percent ? entry : withoutLastCharacter(entry));
}
