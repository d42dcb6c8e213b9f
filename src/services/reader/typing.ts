// A number from a hardware keyboard, whose marks are read again from all its characters at each key.
import {
  isTypable,
  SECOND_POINT,
  TOO_MANY_DIGITS,
  type Entry,
  type EntryKey,
  type Refusal,
} from '@/services/numbers';

import { readMarks, SURE_DECIMAL_MARK, type DecimalMark } from './marks';
import { notANumber, quoted } from './tokens';

/** Why nothing more may be typed: whatever followed would make a sum that was not meant. */
export interface Stop {
  readonly stop: string;
}

export interface TypedNumber {
  readonly characters: string;
  /** What they stand for so far, locale-free. */
  readonly reading: string;
  /** The last character was refused, and is kept only in case it turns out to group. */
  readonly refusal?: string;
}

const MARKS = ['.', ',', SURE_DECIMAL_MARK];
const SIGN_OF_ARITHMETIC = /[()[\]{}^!√π±²³¹¼-¾\u2070-\u207f\u2150-\u215e]/;
export const LETTER = /[a-zÀ-ӿ]/i;
/** Spaces, a currency sign or a word, which are harmless unless more digits follow. */
const AFTER_NUMBER = /[^\d.,٫]+$/;
const GROUP_ENDINGS = ['0', '00', '000'];
const MARK_TWICE = /^([1-9]\d{0,2}([.,])\d{3})\2(\d*)$/;

export function cannotUse(character: string): Stop {
  return { stop: `Can't use ${quoted(character)}` };
}

function unsignedText(entry: Entry | null): string {
  return entry?.kind === 'typed' ? entry.text.replace('-', '') : '';
}

/** For a number that came from the keys on the screen, whose point is beyond doubt. */
export function charactersOf(entry: Entry | null): string {
  return unsignedText(entry).replace('.', SURE_DECIMAL_MARK);
}

/** The keys that turn a number into a new reading of it, since `1,23` is 1.23 but `1,234` is 1234. */
export function keysToRetype(entry: Entry | null, reading: string): EntryKey[] {
  const text = unsignedText(entry);
  if (text === '' && reading === '0.') return ['point'];
  let shared = 0;
  while (shared < text.length && text[shared] === reading[shared]) shared++;
  const added = Array.from(reading.slice(shared), (sign) => sign.replace('.', 'point') as EntryKey);
  return [...Array<EntryKey>(text.length - shared).fill('backspace'), ...added];
}

/** The second decimal mark of `3.499.` is a slip, until a whole group follows it. */
function withoutSecondMark(text: string, decimalMark: DecimalMark): string {
  const [, start, mark, rest] = MARK_TWICE.exec(text) ?? [];
  return mark === decimalMark && rest!.length !== 3 ? start! + rest! : text;
}

/** Leaves out what is no part of the number. */
export function numberIn(characters: string, decimalMark: DecimalMark): string {
  return withoutSecondMark(characters.replace(AFTER_NUMBER, ''), decimalMark);
}

/** A refused mark was never shown, so a backspace takes the digit before it. */
export function splitLastCharacter(
  characters: string,
  decimalMark: DecimalMark
): [rest: string, last: string] {
  const shown = characters.endsWith(decimalMark) ? numberIn(characters, decimalMark) : characters;
  return [shown.slice(0, -1), shown.slice(-1)];
}

/** A group that is still being typed, as in `1,234,5`, counts for the digits that it has. */
export function readSoFar(characters: string, decimalMark: DecimalMark): string | null {
  const text = numberIn(characters, decimalMark);
  const mayBeGrouped = (): boolean =>
    GROUP_ENDINGS.some((ending) => readMarks(text + ending, decimalMark) !== null);
  return readMarks(text, decimalMark) ?? (mayBeGrouped() ? text.replace(/\D/g, '') : null);
}

function isSecondDecimalMark(characters: string, mark: string, decimalMark: DecimalMark): boolean {
  if (MARKS.includes(characters.slice(-1))) return true;
  if (!readSoFar(characters, decimalMark)?.includes('.')) return false;
  // `1.25.` could be the start of an Indian `1.25.000`, but is far more likely a slip.
  const followsCents = mark === decimalMark && characters.at(-3) === mark;
  return followsCents || readSoFar(characters + mark, decimalMark) === null;
}

/** Any one plain character but an operator, % or =. */
export function withCharacter(
  characters: string,
  character: string,
  decimalMark: DecimalMark
): TypedNumber | Refusal | Stop {
  const isLetterInNumber = LETTER.test(character) && /\d[.,٫]?$/.test(characters);
  if (isLetterInNumber || SIGN_OF_ARITHMETIC.test(character)) return cannotUse(character);
  const isMark = MARKS.includes(character);
  if (isMark && isSecondDecimalMark(characters, character, decimalMark)) return SECOND_POINT;

  const isBeforeNumber = characters === '' && !isMark && !/\d/.test(character);
  const next = isBeforeNumber ? '' : characters + character;
  const reading = readSoFar(next, decimalMark);
  if (reading === null) return { stop: notANumber(next).refusal };
  if (!isTypable(reading)) return TOO_MANY_DIGITS;
  const isSlip = isMark && withoutSecondMark(next, decimalMark) !== next;
  return { characters: next, reading, ...(isSlip && SECOND_POINT) };
}

/** For an operator, % or =, which end the number. Null if it is a good one. */
export function stopAtEnd(characters: string, decimalMark: DecimalMark): Stop | null {
  const text = numberIn(characters, decimalMark);
  return readMarks(text, decimalMark) === null ? { stop: notANumber(text).refusal } : null;
}
