import type { NumberFormat } from '@/services/numbers';

import { splitNumber } from './numberFit';
import { heightOf, wrapToFit, type TextFit, type TextRoom } from './textFit';
import { LINE_HEIGHT, widthInEm, type Weight } from './textWidth';

/** What a message keeps in the smallest window, unless smaller text was asked for. */
export const LEGIBLE_SIZE = 20;
const TALLEST_MESSAGE = 3 * LEGIBLE_SIZE * LINE_HEIGHT;

/** Fits a localised sentence: it wraps between words, and shrinks only if its lines do not fit. */
export function fitWords(
  sentence: string,
  room: TextRoom,
  format: NumberFormat,
  weight: Weight = 'plain'
): TextFit {
  return wrapToFit(sentence, room, {
    widthInEm: (text) => widthInEm(text, weight),
    splits: [(words) => words.split(/(?<= )/), (word) => splitNumber(word, format)],
  });
}

/** The height that a message needs to be legible. One that three lines cannot hold must shrink. */
export function messageHeight(message: string, width: number, format: NumberFormat): number {
  const room = { width, height: TALLEST_MESSAGE, fontSize: LEGIBLE_SIZE };
  return heightOf(fitWords(message, room, format));
}
