import { Fraction } from 'fraction.js';

import { MAX_FRACTION_DIGITS, rangeProblem } from './arithmetic';
import type { ExactValue } from './exactValue';

// A value as stored: `-1/3`, or `~-1/3` once it has been rounded.
const EXACT_TEXT = new RegExp(
  `^(~?)(-?)(\\d{1,${MAX_FRACTION_DIGITS}})/([1-9]\\d{0,${MAX_FRACTION_DIGITS - 1}})$`
);

export function toExactText({ fraction: { s, n, d }, approximate }: ExactValue): string {
  return `${approximate ? '~' : ''}${s * n}/${d}`;
}

export function isExactText(text: string): boolean {
  const [, , , n, d] = EXACT_TEXT.exec(text) ?? [];
  return n !== undefined && d !== undefined && !rangeProblem({ n: BigInt(n), d: BigInt(d) });
}

/** Expects text that passes `isExactText`. */
export function fromExactText(text: string): ExactValue {
  return { fraction: new Fraction(text.replace('~', '')), approximate: text.startsWith('~') };
}
