import { Fraction } from 'fraction.js';

import { MAX_FRACTION_DIGITS, rangeProblem } from './arithmetic';
import { standInFor, toDecimal, valueOfText, type ExactValue } from './exactValue';

// A value as stored: `-1/3`, or `~-1/3` once it has been rounded.
const EXACT_TEXT = new RegExp(
  `^(~?)(-?)(\\d{1,${MAX_FRACTION_DIGITS}})/([1-9]\\d{0,${MAX_FRACTION_DIGITS - 1}})$`
);
// Short enough that it cannot be out of range.
const DECIMAL_TEXT = /^-?\d{1,40}(\.\d{1,40})?$/;

export function toExactText({ fraction: { s, n, d }, approximate }: ExactValue): string {
  return `${approximate ? '~' : ''}${s * n}/${d}`;
}

/** As a fraction or, where that is over `most` characters, as decimals. Null if neither fits. */
export function toShortExactText(value: ExactValue, most: number): string | null {
  const fraction = toExactText(value);
  if (fraction.length <= most) return fraction;
  const decimal = toDecimal(value);
  const text = decimal.toFixed();
  return text.length <= most && !standInFor(value, decimal).approximate ? text : null;
}

export function isExactText(text: string): boolean {
  const [, , , n, d] = EXACT_TEXT.exec(text) ?? [];
  return n !== undefined && d !== undefined && !rangeProblem({ n: BigInt(n), d: BigInt(d) });
}

export function isShortExactText(text: string): boolean {
  return isExactText(text) || DECIMAL_TEXT.test(text);
}

/** Expects text that passes one of the two checks above. */
export function fromExactText(text: string): ExactValue {
  if (!text.includes('/')) return valueOfText(text);
  return { fraction: new Fraction(text.replace('~', '')), approximate: text.startsWith('~') };
}
