import { localise, type NumberFormat } from '@/services/numbers';

import { SHARE_BEFORE_WRAPPING, splitNumber } from './numberFit';
import {
  fitOneLine,
  heightOf,
  wrap,
  wrapToFit,
  type TextFit,
  type TextRoom,
  type WrapRules,
} from './textFit';
import { LINE_HEIGHT, numberWidthInEm, sizeWithin } from './textWidth';
import { LEGIBLE_SIZE } from './wordsFit';

export interface SumFit extends TextFit {
  /** The locale-free end of the sum that is in view. */
  readonly shown: string;
}

interface SumRoom extends TextRoom {
  /** Height that may hold earlier lines, but does not make the text any larger. */
  readonly spareHeight?: number;
}

// Only an operator between two numbers has a space on both sides.
const BETWEEN_LINES = /(?= [+−] )|(?<=\))(?= [×÷] )/;
const BETWEEN_FACTORS = /(?= [×÷] )/;

/** The sum shrinks for the sake of this many of its last numbers. */
const RECENT_COUNT = 3;
/** Rather than be smaller, the last line keeps only its last number. */
const SMALLEST_LAST_LINE = 14;
/** A finished sum shrinks this far to be whole on one line. One being typed would keep changing. */
const FINISHED_SHARE = 0.75;

function rulesFor(format: NumberFormat): WrapRules {
  return {
    widthInEm: numberWidthInEm,
    splits: [
      (sum) => sum.split(BETWEEN_LINES),
      (line) => line.split(BETWEEN_FACTORS),
      (factor) => splitNumber(factor, format),
    ],
  };
}

function writeEnd(sum: string, end: string, format: NumberFormat): string {
  return (end.length < sum.length ? '…' : '') + localise(end, format);
}

/** What may be dropped from the sum's start: whole lines, and then the last line's factors. */
function partsOf(sum: string): { parts: string[]; lastLine: string } {
  const lines = sum.split(BETWEEN_LINES);
  const factors = lines.pop()?.split(BETWEEN_FACTORS) ?? [];
  return { parts: [...lines, ...factors], lastLine: factors.slice(-RECENT_COUNT).join('') };
}

/** Shrinks to 60% but stays legible, then wraps, and shrinks further only if it must. */
function fitEnd(sum: string, shown: string, room: TextRoom, format: NumberFormat): SumFit {
  const text = writeEnd(sum, shown, format);
  const oneLine = fitOneLine(text, room, rulesFor(format));
  const fontSize = sizeWithin(
    room.fontSize,
    Math.max(room.fontSize * SHARE_BEFORE_WRAPPING, LEGIBLE_SIZE)
  );
  if (oneLine.fontSize >= fontSize) return { ...oneLine, shown };
  return { ...wrapToFit(text, { ...room, fontSize }, rulesFor(format)), shown };
}

/** As many of the sum's last parts as the room holds at its size. Null if that is none. */
function fitParts(parts: string[], room: Required<TextRoom>, format: NumberFormat): SumFit | null {
  const { width, height, fontSize } = room;
  // Counted back from the end, so that a long sum costs no more than the part that is shown.
  let freeEm = (Math.floor(height / (fontSize * LINE_HEIGHT)) * width) / fontSize;
  let first = parts.length;
  while (first > 0 && (freeEm -= numberWidthInEm(parts[first - 1]!)) >= 0) first--;

  const sum = parts.join('');
  for (; first < parts.length; first++) {
    const shown = parts.slice(first).join('');
    const fit = wrap(writeEnd(sum, shown, format), room, rulesFor(format));
    if (fit) return { ...fit, shown };
  }
  return null;
}

/** The size at which each of the last few numbers has a line to itself, as far as that is legible. */
function sizeForRecent(parts: string[], width: number, format: NumberFormat): number {
  const factors = parts.slice(-RECENT_COUNT).flatMap((part) => part.split(BETWEEN_FACTORS));
  const widest = Math.max(...factors.map((factor) => numberWidthInEm(localise(factor, format))));
  return Math.max(LEGIBLE_SIZE, width / widest);
}

/** The height that the sum's last line needs to be legible. */
export function lastLineHeight(sum: string, width: number, format: NumberFormat): number {
  const room = { width, fontSize: LEGIBLE_SIZE };
  return Math.ceil(heightOf(fitEnd(sum, partsOf(sum).lastLine, room, format)));
}

/**
 * Fits a locale-free sum. Given a height, its end sets the size, and as many whole lines as fit
 * stand before it, after a … if that is not all of them.
 */
export function fitSum(sum: string, room: SumRoom, format: NumberFormat): SumFit {
  const { width, height, spareHeight = 0 } = room;
  if (height === undefined || sum === '') return fitEnd(sum, sum, room, format);

  const { parts, lastLine } = partsOf(sum);
  const fontSize = sizeWithin(room.fontSize, sizeForRecent(parts, width, format));
  let end = fitEnd(sum, lastLine, { width, height, fontSize }, format);
  const leastSize = Math.min(fontSize, SMALLEST_LAST_LINE);
  if (end.fontSize < leastSize) {
    end = fitEnd(sum, parts.at(-1)!, { width, height, fontSize: leastSize }, format);
  }
  if (end.shown === sum) return end;

  const all = { width, height: height + spareHeight, fontSize: end.fontSize };
  if (sum.endsWith('=')) {
    const oneLine = fitOneLine(localise(sum, format), all, rulesFor(format));
    const isLarge = oneLine.fontSize >= Math.max(LEGIBLE_SIZE, end.fontSize * FINISHED_SHARE);
    if (isLarge) return { ...oneLine, shown: sum };
  }
  const more = fitParts(parts, all, format);
  return more && more.shown.length > end.shown.length ? more : end;
}
