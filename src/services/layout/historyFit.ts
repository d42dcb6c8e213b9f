import { localise, type NumberFormat } from '@/services/numbers';
import type { Size } from '@/types/geometry';

import { fitSum } from './sumFit';
import { fitNumber } from './numberFit';
import type { TextFit, TextRoom } from './textFit';
import { LINE_HEIGHT } from './textWidth';

const SUM_SIZE = 20;
const ANSWER_SIZE = 36;
const SUM_LINES = 3;
const SUM_SHARE_OF_WINDOW = 0.18;

/** However long the sum is, only its end is shown, so that the answer is never far below. */
export function fitHistoryRow(
  { sum, answer }: { sum: string; answer: string },
  room: Size,
  textScale: number,
  format: NumberFormat
): { sum: TextFit; answer: TextFit } {
  const fontSize = SUM_SIZE * textScale;
  const { width } = room;
  const height = Math.ceil(
    Math.min(SUM_LINES * fontSize * LINE_HEIGHT, room.height * SUM_SHARE_OF_WINDOW)
  );
  return {
    sum: fitSum(sum, { width, height, fontSize }, format),
    // With the space that makes the row's text read as one equation.
    answer: fitText(` ${localise(answer, format)}`, {
      width,
      fontSize: ANSWER_SIZE * textScale,
      groupMark: format.groupMark,
    }),
  };
}

export function fitText(text: string, room: TextRoom & { groupMark: string }): TextFit {
  const { groupMark } = room;
  const decimalMark = groupMark === ',' ? '.' : ',';
  return fitNumber(text, room, {
    groupMark,
    decimalMark,
    groupsInPairs: false,
    groupsFourDigits: true,
  });
}

export const wrapNumber = fitText;
