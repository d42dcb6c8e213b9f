// Which of a number's points, commas, spaces and apostrophes group it, and which starts its decimals.
import type { NumberFormat } from '@/services/numbers';

export type DecimalMark = NumberFormat['decimalMark'];

/** A mark that never groups: the Arabic one, which also stands for a number pad's decimal key. */
export const SURE_DECIMAL_MARK = '٫';

const PLAIN = /^\d*$/;
/** In threes, or in the Indian twos and then three, with one kind of mark. */
const GROUPED = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function readWhole(text: string): string | null {
  return PLAIN.test(text) || GROUPED.test(text) ? text.replace(/\D/g, '') : null;
}

function readWithDecimals(text: string): string | null {
  const at = Math.max(...['.', ',', SURE_DECIMAL_MARK].map((mark) => text.lastIndexOf(mark)));
  if (at < 0 || text.indexOf(text.charAt(at)) < at) return null;
  const [whole, decimals] = [readWhole(text.slice(0, at)), text.slice(at + 1)];
  return whole !== null && PLAIN.test(decimals) ? `${whole || '0'}.${decimals}` : null;
}

/** Digits and marks as locale-free text: `1.234,50` is `1234.50`. Null if they make no number. */
export function readMarks(text: string, decimalMark: DecimalMark): string | null {
  const hasOnlyOwnMark = text.replace(/[^.,]/g, '') === decimalMark;
  const plain = (hasOnlyOwnMark ? null : readWhole(text)) ?? readWithDecimals(text);
  return plain?.replace(/^0+(?=\d)/, '') ?? null;
}
