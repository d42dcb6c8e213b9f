import type { Size } from '@/types/geometry';

import type { ConverterLayout } from './converterLayout';
import { fitWords } from './textFit';
import { labelSize, LINE_HEIGHT, numberWidthInEm, widthInEm } from './textWidth';

/** With its frame. */
export const FLAG_SIZE: Size = { width: 61, height: 42 };
export const STATUS_GAP = 6;

const CARD_EDGES = 4;
/** The outline, the flag, the chevron and the air between them all. */
const BESIDE_NAME = CARD_EDGES + FLAG_SIZE.width + 28 + 5 * 8;
const CODE_TO_TEXT = 1.2;

export function fitCurrency(
  { code, name }: { code: string; name: string },
  { currency, hasNames, textSize }: ConverterLayout
): { codeSize: number; nameSize: number } {
  const height = currency.height - CARD_EDGES - (hasNames ? 0 : FLAG_SIZE.height + 2);
  const wanted = Math.min(textSize * CODE_TO_TEXT, Math.floor(height / LINE_HEIGHT));
  if (!hasNames)
    return { codeSize: labelSize(code, currency.width - 2 * CARD_EDGES, wanted), nameSize: 0 };

  const width = currency.width - BESIDE_NAME - widthInEm(code) * wanted;
  return {
    codeSize: wanted,
    nameSize: fitWords(name, { width, height, fontSize: textSize }).fontSize,
  };
}

interface StatusWords {
  readonly rate: string;
  readonly date: string;
  readonly badge: string | null;
  readonly hasWarning: boolean;
}

export interface StatusFit {
  readonly rateSize: number;
  readonly badgeSize: number;
  readonly dateSize: number;
  readonly warningSize: number;
}

const RATE_SHARE = 0.4;
const LARGEST_BADGE_SHARE = 0.05;
const WARNING_SIZE = 28;

/** The rate shares its line with the offline badge, and the date has the lines below. */
export function fitRatesStatus(words: StatusWords, layout: ConverterLayout): StatusFit {
  const { status, textSize, captionSize } = layout;
  const width = status.width - 2 * STATUS_GAP;
  const lineSize = Math.min(textSize, Math.floor((status.height * RATE_SHARE) / LINE_HEIGHT));
  const badgeSize = Math.min(captionSize, lineSize, Math.floor(width * LARGEST_BADGE_SHARE));
  const badgeWidth = words.badge ? (widthInEm(words.badge) + 1) * badgeSize + 4 * STATUS_GAP : 0;
  const rateSize = Math.min(
    lineSize,
    Math.floor((width - badgeWidth) / numberWidthInEm(words.rate))
  );

  const height = status.height - lineSize * LINE_HEIGHT;
  const warningSize = Math.min(WARNING_SIZE, height);
  const dateWidth = width - (words.hasWarning ? warningSize + STATUS_GAP : 0);
  const date = fitWords(words.date, { width: dateWidth, height, fontSize: captionSize });
  return { rateSize, badgeSize, dateSize: date.fontSize, warningSize };
}
