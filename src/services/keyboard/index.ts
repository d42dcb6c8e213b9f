import type { CalculatorKey } from '@/services/calculator';
import {
  decimalMarkName,
  DIGITS,
  NO_BREAK_SPACE,
  type NumberFormat,
  type Refusal,
} from '@/services/numbers';

const KEYS: Record<string, CalculatorKey> = {
  '.': 'point',
  ',': 'point',
  '٫': 'point',
  '+': '+',
  '-': '-',
  '−': '-',
  '*': '*',
  x: '*',
  X: '*',
  '×': '*',
  '/': '/',
  '÷': '/',
  '%': '%',
  '=': '=',
  Enter: '=',
  Backspace: 'backspace',
  Escape: 'clear',
};

// Latin, Arabic, Persian, Devanagari and Bengali keyboards.
const ZEROS = ['0', '٠', '۰', '०', '০'];
for (const zero of ZEROS) {
  DIGITS.forEach((digit, value) => (KEYS[String.fromCharCode(zero.charCodeAt(0) + value)] = digit));
}

const SAME_MARKS: Record<string, string> = { ' ': NO_BREAK_SPACE, "'": '’' };
const markOf = (character: string): string => SAME_MARKS[character] ?? character;

/** What a hardware key means, given its `KeyboardEvent.key`; undefined if it means nothing. */
export function readHardwareKey(
  name: string,
  format: NumberFormat
): CalculatorKey | Refusal | undefined {
  // Full-width digits and signs only: normalising everything would read ² as 2.
  const key = name.replace(/[！-～]/, (wide) => wide.normalize('NFKC'));
  if (markOf(key) !== markOf(format.groupMark)) return KEYS[key];
  return { refusal: `The decimal mark is a ${decimalMarkName(format)} (${format.decimalMark})` };
}
