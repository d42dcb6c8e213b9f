import { localise, type NumberFormat } from '@/services/numbers';

import { heightOf, wrapNumber, type TextFit, type TextRoom } from './textFit';
import { LINE_HEIGHT, numberWidthInEm } from './textWidth';

const EARLIER = '…';
export const SMALLEST_SUM_SIZE = 20;
const EARLIER_EM = numberWidthInEm(EARLIER);

export interface SumFit extends TextFit {
  /** The locale-free end of the sum that is in view. */
  readonly shown: string;
}

/** A number with the operator before it, and its place in the sum. */
interface Term {
  readonly start: number;
  readonly text: string;
  readonly em: number;
}

function termBefore(sum: string, end: number, format: NumberFormat): Term {
  let start = end - 3;
  // Only an operator between two numbers has a space on both sides.
  while (start > 0 && !/^ [+−×÷] /.test(sum.slice(start, start + 3))) {
    start = sum.lastIndexOf(' ', start - 1);
  }
  start = Math.max(start, 0);
  const text = localise(sum.slice(start, end), format);
  return { start, text, em: numberWidthInEm(text) };
}

const markEm = ({ start }: Term): number => (start > 0 ? EARLIER_EM : 0);
const marked = ({ start, text }: Term): string => (start > 0 ? EARLIER : '') + text;

/** From the first term on, so that what has been typed stays where it is as more follows. */
function intoLines(terms: readonly Term[], lineEm: number): string[] {
  const lines: string[] = [];
  let usedEm = Infinity;
  for (const [index, term] of terms.entries()) {
    const em = term.em + (index === 0 ? markEm(term) : 0);
    const text = index === 0 ? marked(term) : term.text;
    const fits = usedEm + em <= lineEm;
    lines.push(fits ? lines.pop() + text : text);
    usedEm = fits ? usedEm + em : em;
  }
  return lines;
}

/** Works back from the end, so a long sum costs no more than the part of it that is shown. */
function fitTerms(
  sum: string,
  room: Required<TextRoom>,
  least: number,
  format: NumberFormat
): SumFit {
  const { width, height, fontSize } = room;
  const lineEm = width / fontSize;
  const terms: Term[] = [];
  let shownCount = 0;
  let linesLeft = Math.floor(height / (fontSize * LINE_HEIGHT));
  let freeEm = 0;

  for (let end = sum.length; end > 0;) {
    const term = termBefore(sum, end, format);
    if (term.em + markEm(term) > lineEm && linesLeft > 0) {
      const smaller = Math.floor(width / (term.em + markEm(term)));
      if (smaller >= least) return fitTerms(sum, { ...room, fontSize: smaller }, least, format);
      break;
    }
    if (term.em > freeEm) [linesLeft, freeEm] = [linesLeft - 1, lineEm];
    if (linesLeft < 0) break;
    freeEm -= term.em;
    terms.push(term);
    if (linesLeft > 0 || markEm(term) <= freeEm) shownCount = terms.length;
    end = term.start;
  }

  const shown = terms.slice(0, shownCount).reverse();
  return { fontSize, lines: intoLines(shown, lineEm), shown: sum.slice(shown[0]?.start) };
}

/** The last number alone, at the smallest size, wrapped if it is wider than a line. */
export function fitLastNumber(sum: string, room: TextRoom, format: NumberFormat): SumFit {
  const term = termBefore(sum, sum.length, format);
  const fontSize = Math.min(room.fontSize, SMALLEST_SUM_SIZE);
  const fit = wrapNumber(marked(term), {
    width: room.width,
    fontSize,
    groupMark: format.groupMark,
  });
  return { ...fit, shown: sum.slice(term.start) };
}

/** As many of the sum's last numbers as fit, each whole, after a … if earlier ones do not. */
export function fitSum(sum: string, room: Required<TextRoom>, format: NumberFormat): SumFit {
  const least = Math.min(room.fontSize, SMALLEST_SUM_SIZE);
  const fontSize = Math.max(least, Math.min(room.fontSize, Math.floor(room.height / LINE_HEIGHT)));
  const fit = fitTerms(sum, { ...room, fontSize }, least, format);
  if (fit.lines.length > 0 || sum === '') return fit;

  const last = fitLastNumber(sum, room, format);
  const isWhole = heightOf(last) <= room.height;
  return isWhole ? last : { fontSize: least, lines: [EARLIER], shown: '' };
}

/** The size at which all of a sum's lines go into a lower room, as far as it may shrink. */
export function sizeToKeepLines({ fontSize, lines }: SumFit, height: number): number {
  const fitting = Math.floor(height / (lines.length * LINE_HEIGHT));
  return Math.min(fontSize, Math.max(SMALLEST_SUM_SIZE, fitting));
}
