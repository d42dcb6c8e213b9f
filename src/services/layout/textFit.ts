import { LINE_HEIGHT, numberWidthInEm, widthInEm } from './textWidth';

const SMALLEST_SHARE = 0.6;
/** Text that must be small either way takes another line only to be this much larger. */
const WORTH_A_LINE = 1.15;
/** The room that the ≈ mark takes before a number, in em. */
export const ROUNDING_MARK_EM = 0.7;

export interface TextFit {
  readonly fontSize: number;
  readonly lines: readonly string[];
}

export interface TextRoom {
  readonly width: number;
  /** Without it, the text takes as many lines as it needs. */
  readonly height?: number;
  /** The size that is wanted. */
  readonly fontSize: number;
}

export interface FitOptions extends TextRoom {
  readonly groupMark: string;
  readonly rounded?: boolean;
}

interface Piece {
  readonly text: string;
  readonly em: number;
}

export function heightOf({ fontSize, lines }: TextFit): number {
  return lines.length * fontSize * LINE_HEIGHT;
}

/**
 * Splits after digit groups, among long decimals, and before an exponent or a space: at the start
 * of a line that is set to the right, a space does not show.
 */
function piecesOf(text: string, groupMark: string): string[] {
  return text
    .replace(/([.,]\d\d)(\d+)(?=\d\d)/g, (_, first: string, more: string) =>
      [first, ...more].join('\n')
    )
    .replace(/\d(?=e)/g, '$&\n')
    .replace(/(.) /g, '$1\n ')
    .replaceAll(groupMark, '$&\n')
    .split('\n');
}

/** Fills each line with as many pieces as keep it narrower than the limit, and at least one. */
function wrap(pieces: readonly Piece[], limitEm: number): Piece[] {
  const lines: Piece[] = [];
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (!line || line.em + piece.em >= limitEm) lines.push(piece);
    else lines[lines.length - 1] = { text: line.text + piece.text, em: line.em + piece.em };
  }
  return lines;
}

/** Tries ever narrower lines. The largest text wins, then the fewest lines, then the most even. */
function bestWrap(pieces: readonly Piece[], room: TextRoom, besideEm: number): TextFit {
  const { width, height = Infinity, fontSize: wantedSize } = room;
  let best: TextFit = { fontSize: -Infinity, lines: [] };
  let limitEm = Infinity;
  for (;;) {
    const lines = wrap(pieces, limitEm);
    const widestEm = Math.max(...lines.map(({ em }) => em));
    const cap = Math.min(wantedSize, Math.floor(height / (lines.length * LINE_HEIGHT)));
    const fontSize = Math.min(cap, Math.floor(width / (widestEm + besideEm)));
    const isAsShort = lines.length === best.lines.length;
    if (widestEm >= limitEm || (!isAsShort && cap <= best.fontSize)) return best;
    if (isAsShort || fontSize >= Math.min(wantedSize, best.fontSize * WORTH_A_LINE)) {
      best = { fontSize, lines: lines.map(({ text }) => text) };
    }
    limitEm = widestEm;
  }
}

/** A number on as few lines as hold it at the wanted size, and smaller only if none do. */
export function wrapNumber(text: string, options: FitOptions): TextFit {
  const pieces = piecesOf(text, options.groupMark).map((piece) => ({
    text: piece,
    em: numberWidthInEm(piece),
  }));
  return bestWrap(pieces, options, options.rounded ? ROUNDING_MARK_EM : 0);
}

/**
 * Fits a number, or the message in its place: it shrinks to 60% of its size, then wraps between
 * digit groups or words, and if the lines still do not fit it shrinks until they do.
 */
export function fitText(text: string, options: FitOptions): TextFit {
  const { width, height = Infinity, fontSize, rounded } = options;
  const markEm = rounded ? ROUNDING_MARK_EM : 0;
  const oneLineSize = Math.floor(
    Math.min(width / (numberWidthInEm(text) + markEm), height / LINE_HEIGHT)
  );
  const smallest = fontSize * SMALLEST_SHARE;
  if (oneLineSize >= smallest) return { fontSize: Math.min(fontSize, oneLineSize), lines: [text] };

  return wrapNumber(text, { ...options, fontSize: smallest });
}

/** Fits a sentence: it wraps between words, and shrinks only if its lines do not fit. */
export function fitWords(sentence: string, room: TextRoom): TextFit {
  const words = sentence.match(/[^ ]+ */g) ?? [''];
  const pieces = words.map((text) => ({ text, em: widthInEm(text) }));
  return bestWrap(pieces, room, 0);
}
