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
import { LINE_HEIGHT, numberWidthInEm } from './textWidth';
import { LEGIBLE_SIZE } from './wordsFit';

export interface SumFit extends TextFit {
  /** The locale-free end of the sum that is in view. */
  readonly shown: string;
}

// Only an operator between two numbers has a space on both sides.
const BETWEEN_LINES = /(?= [+−] )|(?<=\))(?= [×÷] )/;
const BETWEEN_FACTORS = /(?= [×÷] )/;

/** The sum shrinks to keep this many numbers of its last line, but no further than this size. */
const LAST_LINE = { factors: 3, leastSize: 14 };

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

/** What may be dropped from the sum's start, one at a time, and how many should stay. */
function partsOf(sum: string): { parts: string[]; keptCount: number } {
  const lines = sum.split(BETWEEN_LINES);
  const factors = lines.pop()?.split(BETWEEN_FACTORS) ?? [];
  return { parts: [...lines, ...factors], keptCount: Math.min(factors.length, LAST_LINE.factors) };
}

/** No earlier part could fit, so a long sum costs no more than the end of it that is shown. */
function firstPartWithin(parts: string[], { width, height, fontSize }: Required<TextRoom>): number {
  let freeEm = (Math.floor(height / (fontSize * LINE_HEIGHT)) * width) / fontSize;
  let first = parts.length;
  while (first > 0 && (freeEm -= numberWidthInEm(parts[first - 1]!)) >= 0) first--;
  return first;
}

/** The height that the sum's last line needs to be legible. */
export function lastLineHeight(sum: string, width: number, format: NumberFormat): number {
  const { parts, keptCount } = partsOf(sum);
  const text = writeEnd(sum, parts.slice(-keptCount).join(''), format);
  return Math.ceil(heightOf(wrapToFit(text, { width, fontSize: LEGIBLE_SIZE }, rulesFor(format))));
}

interface SumRoom extends TextRoom {
  /** Height that may hold earlier lines, but does not make the text any larger. */
  readonly spareHeight?: number;
}

/**
 * Fits a locale-free sum. Given a height, its last line sets the size, and as many whole lines as
 * fit stand before it, after a … if that is not all of them.
 */
export function fitSum(sum: string, room: SumRoom, format: NumberFormat): SumFit {
  const rules = rulesFor(format);
  function fitEnd(shown: string, wantedSize: number): SumFit {
    const text = writeEnd(sum, shown, format);
    const oneLine = fitOneLine(text, { ...room, fontSize: wantedSize }, rules);
    const legible = Math.min(wantedSize, LEGIBLE_SIZE);
    const fontSize = Math.round(Math.max(wantedSize * SHARE_BEFORE_WRAPPING, legible));
    if (oneLine.fontSize >= fontSize) return { ...oneLine, shown };
    return { ...wrapToFit(text, { ...room, fontSize }, rules), shown };
  }
  if (room.height === undefined) return fitEnd(sum, room.fontSize);

  const { parts, keptCount } = partsOf(sum);
  const leastSize = Math.min(Math.round(room.fontSize), LAST_LINE.leastSize);
  const lastLine = fitEnd(parts.slice(-keptCount).join(''), room.fontSize);
  const end = lastLine.fontSize < leastSize ? fitEnd(parts.at(-1) ?? '', leastSize) : lastLine;
  if (end.shown === sum) return end;

  const { fontSize } = end;
  const whole = { width: room.width, height: room.height + (room.spareHeight ?? 0), fontSize };
  for (let first = firstPartWithin(parts, whole); ; first++) {
    const shown = parts.slice(first).join('');
    if (shown.length <= end.shown.length) return end;
    const fit = wrap(writeEnd(sum, shown, format), whole, rules);
    if (fit) return { ...fit, shown };
  }
}
