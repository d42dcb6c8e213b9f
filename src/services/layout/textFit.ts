import { LINE_HEIGHT, sizeWithin } from './textWidth';

export interface TextFit {
  readonly fontSize: number;
  readonly lines: readonly string[];
}

export interface TextRoom {
  readonly width: number;
  /** Without it, the text takes as many lines as it needs. */
  readonly height?: number;
  /** The size that is wanted. In the same room, wanting more never gives less. */
  readonly fontSize: number;
}

export interface WrapRules {
  readonly widthInEm: (text: string) => number;
  /** From the best place to break to the worst. A piece that fits a line is split no further. */
  readonly splits: readonly ((text: string) => string[])[];
}

export function heightOf({ fontSize, lines }: TextFit): number {
  return lines.length * fontSize * LINE_HEIGHT;
}

/** Fills each line in turn, at exactly the room's size. Null if the text does not fit. */
export function wrap(text: string, room: TextRoom, rules: WrapRules): TextFit | null {
  const { width, height = Infinity, fontSize } = room;
  const fitsLine = (line: string): boolean =>
    rules.widthInEm(line.replace(/ $/, '')) * fontSize <= width;
  const lines: string[] = [];

  function place(piece: string, depth: number): boolean {
    if (!fitsLine(piece)) {
      return rules.splits[depth]?.(piece).every((part) => place(part, depth + 1)) ?? false;
    }
    if (fitsLine(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
    return true;
  }

  for (const paragraph of text.split('\n')) {
    lines.push('');
    if (!place(paragraph, 0)) return null;
  }
  const fit = { fontSize, lines };
  return heightOf(fit) <= height ? fit : null;
}

/** Wraps at the wanted size or, if the lines do not fit, at the largest at which they do. */
export function wrapToFit(text: string, room: TextRoom, rules: WrapRules): TextFit {
  const { width, height = Infinity } = room;
  // Nothing larger can fit, so the search starts at the size that would fill the whole area.
  const area = Math.max(1, width) * Math.max(1, height);
  const filling = Math.sqrt(area / LINE_HEIGHT / rules.widthInEm(text.replace(/\s/g, '')));
  for (let fontSize = sizeWithin(room.fontSize, filling); fontSize > 1; fontSize--) {
    const fit = wrap(text, { width, height, fontSize }, rules);
    if (fit) return fit;
  }
  return { fontSize: 1, lines: [text] };
}

export function fitOneLine(text: string, room: TextRoom, rules: WrapRules): TextFit {
  const { width, height = Infinity, fontSize } = room;
  const widthLimit = Math.max(1, width) / rules.widthInEm(text);
  return { fontSize: sizeWithin(fontSize, widthLimit, height / LINE_HEIGHT), lines: [text] };
}
