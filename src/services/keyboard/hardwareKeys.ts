import type { CalculatorKey } from '@/services/calculator';
import { DIGITS, NO_BREAK_SPACE, type NumberFormat } from '@/services/numbers';

/** The fields of a `KeyboardEvent` that give a key its meaning. */
export interface HardwareKey {
  readonly key: string;
  readonly code: string;
}

/** `groupMark` is a point or comma that may be grouping; `spacer` can be nothing else. */
export type KeyMeaning = CalculatorKey | 'groupMark' | 'spacer';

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
  Delete: 'clearEntry',
  Escape: 'clear',
};

// Latin, Arabic, Persian, Devanagari and Bengali keyboards.
const ZEROS = ['0', '٠', '۰', '०', '০'];
for (const zero of ZEROS) {
  DIGITS.forEach((digit, value) => (KEYS[String.fromCharCode(zero.charCodeAt(0) + value)] = digit));
}

const SAME_MARKS: Record<string, string> = { ' ': NO_BREAK_SPACE, "'": '’' };
const markOf = (character: string): string => SAME_MARKS[character] ?? character;

/** Undefined for a key that means nothing. */
export function readHardwareKey(
  { key, code }: HardwareKey,
  format: NumberFormat
): KeyMeaning | undefined {
  // With Num Lock off, it sends no character and is Delete.
  if (code === 'NumpadDecimal' && key !== 'Delete') return 'point';
  // Full-width digits and signs only: normalising everything would read ² as 2.
  const plain = key.replace(/[！-～]/, (wide) => wide.normalize('NFKC'));
  if (markOf(plain) !== markOf(format.groupMark)) return KEYS[plain];
  return KEYS[plain] === 'point' ? 'groupMark' : 'spacer';
}
