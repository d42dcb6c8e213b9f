import type { NumberFormat } from '@/services/numbers';

import {
  fitOneLine,
  heightOf,
  wrapToFit,
  type TextFit,
  type TextRoom,
  type WrapRules,
} from './textFit';
import { LINE_HEIGHT, numberWidthInEm, sizeWithin } from './textWidth';

export interface NumberFit extends TextFit {
  /** Where the second line is only further decimals: their smaller size. */
  readonly decimalsSize?: number;
}

/** A part of a shorter number would be read as an everyday amount. */
const MOST_UNSPLIT_DIGITS = 8;
export const SHARE_BEFORE_WRAPPING = 0.6;
/** Text that must be small either way takes a second line only to be this much larger. */
const WORTH_A_LINE = 1.15;
/** From this many decimals after the first two, a line could end among them. */
const MANY_DECIMALS = 3;

function isShort(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount > 0 && digitCount <= MOST_UNSPLIT_DIGITS;
}

/** Splits a long number after its groups and among its later decimals. */
export function splitNumber(text: string, { decimalMark, groupMark }: NumberFormat): string[] {
  if (isShort(text) || !/\d/.test(text)) return [text];
  return text
    .replace(/([.,])(\d\d)(\d+)(?=\d\d)/g, (all, mark: string, first: string, more: string) =>
      mark === decimalMark ? [mark + first, ...more, ''].join('\n') : all
    )
    .replaceAll(groupMark, '$&\n')
    .split('\n');
}

/** The whole part with two decimals, and the rest. Below 1, leading zeros do not count. */
function splitDecimals(text: string, { decimalMark }: NumberFormat): [string, string] | null {
  const [whole = '', decimals = ''] = text.split(decimalMark);
  const zeros = /[1-9]/.test(whole) ? 0 : decimals.search(/[^0]|$/);
  const rest = decimals.slice(zeros + 2);
  return /^\d+$/.test(decimals) && rest ? [text.slice(0, -rest.length), rest] : null;
}

function fitWithSmallDecimals(lines: [string, string], room: TextRoom, least: number): NumberFit {
  const { width, height = Infinity } = room;
  const [first, rest] = lines;
  const bothSizes = height / LINE_HEIGHT;
  const fontSize = sizeWithin(
    room.fontSize,
    width / numberWidthInEm(first),
    bothSizes - least,
    (2 * bothSizes) / 3
  );
  const half = sizeWithin(fontSize, fontSize / 2, width / numberWidthInEm(rest));
  return { fontSize, lines, decimalsSize: Math.max(least, half) };
}

/**
 * The one rule for a localised number, or the message in its place. A short number is as large as
 * fits on one line. A long one shrinks to 60% and then wraps, but where it would wrap among its
 * decimals, the first two stay large with the whole part.
 */
export function fitNumber(text: string, room: TextRoom, format: NumberFormat): NumberFit {
  const { height = Infinity, fontSize } = room;
  const rules: WrapRules = {
    widthInEm: numberWidthInEm,
    splits: [(words) => words.split(/(?= [a-z])/), (number) => splitNumber(number, format)],
  };
  const oneLine = fitOneLine(text, room, rules);
  const wrappingSize = Math.ceil(fontSize * SHARE_BEFORE_WRAPPING);
  if (oneLine.fontSize >= wrappingSize || isShort(text)) return oneLine;

  const worthwhileSize = oneLine.fontSize * WORTH_A_LINE;
  if (2 * worthwhileSize * LINE_HEIGHT > height) return oneLine;

  const wrapped = wrapToFit(text, { ...room, fontSize: wrappingSize }, rules);
  const parts = splitDecimals(text, format);
  if (!parts) return wrapped;
  const [start, rest] = parts;
  const breaksBetweenGroups = !isShort(start) && !wrapped.lines[0]!.startsWith(start);
  if (breaksBetweenGroups && rest.length < MANY_DECIMALS) return wrapped;
  const fit = fitWithSmallDecimals(parts, room, oneLine.fontSize);
  return fit.fontSize > oneLine.fontSize ? fit : oneLine;
}

export function numberHeight(fit: NumberFit): number {
  return fit.decimalsSize ? (fit.fontSize + fit.decimalsSize) * LINE_HEIGHT : heightOf(fit);
}
