import { localise, type NumberFormat, type WrittenNumber } from '@/services/numbers';
import type { Size } from '@/types/geometry';

import { SMALLEST_TARGET } from './keypadLayout';
import { fitLastNumber, fitSum, sizeToKeepLines, SMALLEST_SUM_SIZE, type SumFit } from './sumFit';
import { fitText, fitWords, heightOf, type TextFit } from './textFit';

/** The room inside the display, and the sizes that its parts would like. */
export interface DisplayRoom extends Size {
  readonly numberSize: number;
  readonly sumSize: number;
  readonly noteSize: number;
  /** The side of the badge that holds = or the pending operator, with the air beside it. */
  readonly stateSize: number;
  /** Then the list's icon and the badge each take a line, and leave the text the whole width. */
  readonly isNarrow: boolean;
}

export interface DisplayNote {
  readonly words: string;
  /** A refusal hides no number, help takes lines from the sum, and an aside needs spare room. */
  readonly kind: 'refusal' | 'help' | 'aside';
}

export interface DisplayContent {
  readonly number: WrittenNumber;
  readonly sum: string;
  readonly isError: boolean;
  readonly note: DisplayNote | null;
  readonly hasState: boolean;
  readonly hasListIcon: boolean;
  readonly hasBringBack: boolean;
}

export interface DisplayFit {
  readonly number: TextFit;
  readonly sum: SumFit;
  readonly note: TextFit | null;
  /** Where the sum starts: clear of the list's icon. */
  readonly sumInset: { readonly left: number; readonly top: number };
}

/** The corner that the list's icon keeps to itself. No first line is lower than this. */
export const LIST_CORNER = 32;
export const BRING_BACK_MARGIN = 4;
/** An error is words, which need less size than digits and should not shout. */
const ERROR_SHARE = { ofSize: 0.75, ofHeight: 0.55 };
const SMALLEST_NOTE_SIZE = 14;
/** Under this, the number takes back the room that a wrapped end of the sum would need. */
const READABLE_NUMBER_SIZE = 24;

/** A note is legible whatever it costs, and larger only out of half the room that is spare. */
export function fitNote(note: string, width: number, fontSize: number, spare: number): TextFit {
  const least = fitWords(note, { width, fontSize: Math.min(fontSize, SMALLEST_NOTE_SIZE) });
  if (spare / 2 <= heightOf(least)) return least;
  return fitWords(note, { width, height: spare / 2, fontSize });
}

function sumInsetFor({ isNarrow }: DisplayRoom, content: DisplayContent): DisplayFit['sumInset'] {
  const corner = content.hasListIcon ? LIST_CORNER : 0;
  return isNarrow ? { left: 0, top: corner } : { left: corner, top: 0 };
}

/** Shares out the display: first the whole number, then the end of the sum, then the rest. */
export function fitDisplay(
  room: DisplayRoom,
  content: DisplayContent,
  format: NumberFormat
): DisplayFit {
  const { width, isNarrow, noteSize } = room;
  const state = content.hasState ? room.stateSize : 0;
  const sumInset = sumInsetFor(room, content);
  const height = room.height - sumInset.top - (isNarrow ? state : 0);
  const sumRoom = { width: width - sumInset.left, fontSize: room.sumSize };
  let sumSize = room.sumSize;

  const text = localise(content.number.text, format);
  const fitNumber = (taken: number): TextFit =>
    fitText(text, {
      width: width - (isNarrow ? 0 : state),
      height: Math.min(height - taken, content.isError ? height * ERROR_SHARE.ofHeight : Infinity),
      fontSize: room.numberSize * (content.isError ? ERROR_SHARE.ofSize : 1),
      groupMark: format.groupMark,
      rounded: content.number.rounded,
    });
  // The badge beside a small number is the taller of the two.
  const rowHeight = (fit: TextFit): number => Math.max(heightOf(fit), isNarrow ? 0 : state);

  const firstLine = content.hasBringBack ? SMALLEST_TARGET + BRING_BACK_MARGIN : LIST_CORNER;
  const sumEnd = Math.max(
    firstLine,
    Math.ceil(heightOf(fitLastNumber(content.sum, sumRoom, format)))
  );
  let number = fitNumber(sumEnd);

  const spare = height - sumEnd - rowHeight(number);
  let note = content.note && fitNote(content.note.words, width, noteSize, spare);
  if (note && content.note?.kind === 'aside' && heightOf(note) > spare) note = null;
  const noteHeight = note ? heightOf(note) : 0;

  if (content.note?.kind === 'refusal') {
    const before = fitSum(content.sum, { ...sumRoom, height: sumEnd + spare }, format);
    sumSize = sizeToKeepLines(before, sumEnd + Math.max(0, spare - noteHeight));
  }
  if (noteHeight > spare) number = fitNumber(sumEnd + noteHeight);
  if (number.fontSize < READABLE_NUMBER_SIZE) number = fitNumber(firstLine + noteHeight);

  const sumHeight = height - rowHeight(number) - noteHeight;
  // The sum is never the larger of the two, or it would be taken for the answer.
  const fontSize = Math.min(sumSize, Math.max(number.fontSize, SMALLEST_SUM_SIZE));
  const sum = fitSum(content.sum, { ...sumRoom, height: sumHeight, fontSize }, format);
  return { number, sum, note, sumInset };
}
