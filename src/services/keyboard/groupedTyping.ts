import { DIGITS, type EntryKey, type NumberFormat } from '@/services/numbers';

import type { KeyMeaning } from './hardwareKeys';

/** In a number as it was typed, the locale's grouping mark. The true decimal mark is a point. */
const MARK = '_';
const MAY_BE_GROUPED = /^-?[1-9]\d{0,2}\.$/;

/** Called with the number that a grouping mark has just made `12.`. Null if that is all it can be. */
export function startGrouped(text: string): string | null {
  return MAY_BE_GROUPED.test(text) ? text.replace('.', MARK) : null;
}

function isGrouping(typedAs: string, { groupsInPairs }: NumberFormat): boolean {
  return /^[^_]+_\d{3}(?!\d)/.test(typedAs) || (groupsInPairs && /^[^_]+_\d\d_/.test(typedAs));
}

/** The number that the typing stands for so far; null if it has two decimal marks. */
function readGrouped(typedAs: string, format: NumberFormat): string | null {
  const text = typedAs.replaceAll(MARK, isGrouping(typedAs, format) ? '' : '.');
  return /\..*\./.test(text) ? null : text;
}

function keysBetween(from: string, to: string): EntryKey[] {
  let shared = 0;
  while (shared < from.length && from[shared] === to[shared]) shared++;
  const added = Array.from(to.slice(shared), (sign) => (sign === '.' ? 'point' : sign) as EntryKey);
  return [...Array<EntryKey>(from.length - shared).fill('backspace'), ...added];
}

function typedAfter(typedAs: string, meaning: KeyMeaning, format: NumberFormat): string | null {
  if (meaning === 'groupMark') return typedAs + MARK;
  if (meaning === 'point') return `${typedAs}.`;
  if (DIGITS.some((digit) => digit === meaning)) return typedAs + meaning;
  // Once the mark has left the display, backspace takes what is on the display and no more.
  const takesDecimal =
    meaning === 'backspace' && !isGrouping(typedAs, format) && /\d$/.test(typedAs);
  return takesDecimal ? typedAs.slice(0, -1) : null;
}

export interface GroupedStep {
  readonly typedAs: string;
  /** What turns the number on the display into the new reading. */
  readonly keys: readonly EntryKey[];
}

/**
 * Reads a number again with one more key, since `1,23` is 1.23 but `1,234` is 1234. Null if the key
 * should act as it always does.
 */
export function continueGrouped(
  typedAs: string,
  meaning: KeyMeaning,
  format: NumberFormat
): GroupedStep | null {
  const next = typedAfter(typedAs, meaning, format);
  const [before, after] = [readGrouped(typedAs, format), next && readGrouped(next, format)];
  return next && before && after ? { typedAs: next, keys: keysBetween(before, after) } : null;
}
