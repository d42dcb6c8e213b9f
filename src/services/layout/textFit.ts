// Advance widths of Lexend ExtraBold, per 1000 em. Kerning only ever narrows these.
const DIGIT_WIDTHS = [705, 589, 548, 619, 681, 609, 589, 558, 607, 588];
const WIDTHS: Record<string, number> = {
  ...Object.fromEntries(DIGIT_WIDTHS.entries()),
  ',': 296,
  '.': 270,
  '−': 580,
  '’': 292,
  "'": 272,
  ' ': 338,
  '\u00a0': 338,
  e: 586,
  i: 338,
  l: 328,
  m: 981,
  r: 478,
  t: 405,
};
const OTHER_WIDTH = 690;
/** Platforms round each glyph to whole pixels in their own way. */
const ALLOWANCE = 1.02;

const SMALLEST_SHARE = 0.6;
export const NUMBER_LINE_HEIGHT = 1.15;
/** The room that the ≈ mark takes before a number, in em. */
const ROUNDING_MARK_EM = 0.8;

export function widthInEm(text: string): number {
  let width = 0;
  for (const character of text) width += WIDTHS[character] ?? OTHER_WIDTH;
  return (width * ALLOWANCE) / 1000;
}

export interface TextFit {
  readonly fontSize: number;
  readonly lines: readonly string[];
}

function wrap(text: string, lineEm: number, groupMark: string): string[] {
  const groups: string[] = text.match(new RegExp(`[^${groupMark} ]+[${groupMark} ]?`, 'g')) ?? [];
  // A group that is wider than a line breaks after every third digit, and never in an exponent.
  const pieces = groups.flatMap((group) =>
    widthInEm(group) > lineEm ? (group.match(/e−?\d+|\d{1,3}|./g) ?? []) : group
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && widthInEm(line + piece) > lineEm) {
      lines.push(line);
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

export interface FitOptions {
  readonly width: number;
  readonly fontSize: number;
  readonly groupMark: string;
  readonly rounded?: boolean;
}

/** Shrinks text to 60% of its size, then wraps it, between digit groups or words where it can. */
export function fitText(text: string, options: FitOptions): TextFit {
  const { width, fontSize, groupMark, rounded } = options;
  const markEm = rounded ? ROUNDING_MARK_EM : 0;
  const oneLineSize = Math.floor(width / (widthInEm(text) + markEm));
  const smallest = fontSize * SMALLEST_SHARE;
  if (oneLineSize >= smallest) return { fontSize: Math.min(fontSize, oneLineSize), lines: [text] };
  return { fontSize: smallest, lines: wrap(text, width / smallest - markEm, groupMark) };
}

/** The size at which a one-word label is whole in the given width. */
export function labelSize(label: string, width: number, wantedSize: number): number {
  return Math.min(wantedSize, Math.floor(width / widthInEm(label)));
}

export function widestWordInEm(text: string): number {
  return Math.max(...text.split(/[ -]/).map(widthInEm));
}
