import type { NumberFormat } from '@/services/numbers';
import { FONT_SCALE_RANGE } from '@/services/settings';
import type { Rect, Size } from '@/types/geometry';

import { clamp, SMALLEST_TARGET } from './keypadLayout';
import { fitNumber, numberHeight, type NumberFit } from './numberFit';
import { fitSum, lastLineHeight, type SumFit } from './sumFit';
import { LINE_HEIGHT } from './textWidth';
import { LEGIBLE_SIZE } from './wordsFit';

/** Before the text size multiplies them. */
interface BaseSizes {
  readonly number: number;
  readonly sum: number;
  readonly words: number;
}

/** The inside of the display, from the top down: the list's tag and the sum, the number, the status. */
export interface DisplayRoom extends Size {
  readonly base: BaseSizes;
  readonly listTag: Size;
  /** What the sum is sure of. It also has whatever the number leaves. */
  readonly sum: Rect;
  /** Where the sum would be. */
  readonly bringBack: Rect;
  /** The row of the state mark and a short message. */
  readonly statusHeight: number;
}

export interface DisplayContent {
  /** Localised, with its ≈ mark. */
  readonly number: string;
  readonly sum: string;
  readonly isError: boolean;
  readonly hasBringBack: boolean;
  /** More than the room's while a long message shows. */
  readonly statusHeight: number;
}

export interface DisplayFit {
  readonly number: NumberFit;
  readonly sum: SumFit;
  /** Where Bring back and a message leave it no line, the 0 stands beside the button. */
  readonly numberIndent: number;
}

const STATUS_SHARE = 0.16;
/** Of the height above the status: the sum's own, and the most that its last line may take. */
const SUM_SHARE = { least: 0.25, most: 0.5 };
const SMALLEST_SUM_BASE = 24;
const TAG = { share: 0.17, leastWidth: 46, mostWidth: 96, leastHeight: 26, margin: 4 };
/** In em of the base size. At 100%, a price such as 1,999.99 is then 60% of it or more. */
const LEAST_WIDTH_EM = 3.25;
/** An error is words, which need less size than digits and should not shout. */
const ERROR_SHARE = 0.75;

export function layOutDisplay({ width, height }: Size, wanted: BaseSizes): DisplayRoom {
  const statusHeight = Math.round(clamp(Math.min(width, height) * STATUS_SHARE, 26, 64));
  // In a tall, narrow display the tag takes a line, and leaves the sum the whole width.
  const isNarrow = width < Math.min(height, 240);
  const y = isNarrow ? statusHeight : 0;
  const shared = height - statusHeight - y;
  const sumHeight = Math.max(TAG.leastHeight, shared * SUM_SHARE.least);
  const tagWidth = clamp(width * TAG.share, TAG.leastWidth, TAG.mostWidth);
  const listTag = isNarrow
    ? { width: 3 * y, height: y }
    : { width: tagWidth, height: Math.min(sumHeight, tagWidth * 0.6) };
  const x = isNarrow ? 0 : listTag.width + TAG.margin;
  const sum = { x, y, width: width - x, height: sumHeight };
  const bringBack = {
    ...sum,
    y: isNarrow ? y + TAG.margin : 0,
    height: clamp(shared / 3, SMALLEST_TARGET, 104),
  };

  // A short number can then grow in proportion all the way to the largest text size.
  const tallest = (shared - sumHeight) / LINE_HEIGHT / FONT_SCALE_RANGE.max;
  const number = 2 * Math.floor(Math.min(wanted.number, tallest, width / LEAST_WIDTH_EM) / 2);
  const sumBase = Math.max(SMALLEST_SUM_BASE, Math.round((wanted.sum * number) / wanted.number));
  const base = { ...wanted, number, sum: sumBase };
  return { width, height, base, listTag, sum, bringBack, statusHeight };
}

/** The text size has no part in sharing out the height, so raising it makes neither part smaller. */
export function fitDisplay(
  room: DisplayRoom,
  content: DisplayContent,
  textScale: number,
  format: NumberFormat
): DisplayFit {
  const { base, bringBack } = room;
  const aboveStatus = room.height - content.statusHeight;
  const shared = aboveStatus - room.sum.y;
  const needed = Math.max(room.sum.height, lastLineHeight(content.sum, room.sum.width, format));
  const sumHeight = Math.min(needed, shared * SUM_SHARE.most);

  const underButton = aboveStatus - bringBack.y - bringBack.height;
  const isBeside = content.hasBringBack && underButton < LEGIBLE_SIZE * LINE_HEIGHT;
  const numberIndent = isBeside ? bringBack.width + TAG.margin : 0;
  const numberRoom = {
    width: room.width - numberIndent,
    height: content.hasBringBack && !isBeside ? underButton : shared - sumHeight,
    fontSize: base.number * textScale * (content.isError ? ERROR_SHARE : 1),
  };
  const number = fitNumber(content.number, numberRoom, format);

  const sumRoom = {
    width: room.sum.width,
    height: sumHeight,
    spareHeight: numberRoom.height - numberHeight(number),
    // The sum is never the larger of the two, or it would be taken for the answer.
    fontSize: Math.min(base.sum * textScale, Math.max(number.fontSize, LEGIBLE_SIZE)),
  };
  return { number, sum: fitSum(content.sum, sumRoom, format), numberIndent };
}
