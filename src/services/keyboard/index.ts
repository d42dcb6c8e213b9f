import type { CalculatorKey } from '@/services/calculator';
import { LETTER, SURE_DECIMAL_MARK, withPlainCharacters } from '@/services/reader';

/** The fields of a `KeyboardEvent` that give a key its meaning. */
export interface HardwareKey {
  readonly key: string;
  readonly code: string;
}

export interface KeyMeaning {
  /** The calculator's key that it stands for, if any. */
  readonly key?: CalculatorKey;
  /** What it adds to the number being typed. Absent for an operator or a command. */
  readonly character?: string;
  readonly isLetter?: boolean;
  /** It shows that the x before it, which has multiplied, was the start of a word. */
  readonly isUnusable?: boolean;
}

const COMMANDS = new Map<string, CalculatorKey>([
  ...(['+', '-', '*', '/', '%', '='] as const).map((key) => [key, key] as const),
  [':', '/'],
  ['Enter', '='],
  ['Backspace', 'backspace'],
  ['Delete', 'clearEntry'],
  ['Escape', 'clear'],
]);

/** An x multiplies, except in a word such as MXN. */
function readLetter(character: string, previous?: KeyMeaning): KeyMeaning {
  const isInWord = previous?.isLetter ?? false;
  if (/x/i.test(character) && (!isInWord || previous?.key)) return { key: '*', isLetter: true };
  return { character, isLetter: true, isUnusable: isInWord && previous?.key === '*' };
}

/** Undefined for a key that types nothing, such as Shift. */
export function readHardwareKey(
  { key, code }: HardwareKey,
  previous?: KeyMeaning
): KeyMeaning | undefined {
  // With Num Lock off, it sends no character and is Delete.
  if (code === 'NumpadDecimal' && key !== 'Delete') {
    return { key: 'point', character: SURE_DECIMAL_MARK };
  }
  // On German and French keyboards, among others, ^ waits for the next key and does not name itself.
  const character = key === 'Dead' ? '^' : withPlainCharacters(key);
  if (COMMANDS.has(character)) return { key: COMMANDS.get(character) };
  if (character.length !== 1) return undefined;
  if (LETTER.test(character)) return readLetter(character, previous);
  if (/\d/.test(character)) return { key: character as CalculatorKey, character };
  return /[.,٫]/.test(character) ? { key: 'point', character } : { character };
}
