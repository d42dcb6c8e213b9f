import type { Decimal } from 'decimal.js';

import { memoizeWeakly } from '@/services/cache';

import { toFixedText } from './arithmetic';
import { Decimal20, powerOfTen, standInFor, toDecimal, type ExactValue } from './exactValue';

export const MINUS = '−';
export const ABOUT = '≈';

/** A number as it is shown, before the locale's marks are applied: `−1234.5`, `1.5e15`. */
export interface WrittenNumber {
  readonly text: string;
  readonly rounded: boolean;
}

const SHOWN_DIGITS = 12;
export const SCIENTIFIC_FROM_EXPONENT = 15;
const SCIENTIFIC_BELOW_EXPONENT = -6;
const TWO_DECIMALS_BELOW = powerOfTen(SHOWN_DIGITS - 2);

export function withTrueMinus(text: string): string {
  return text.replace(/-/g, MINUS);
}

function differsFrom(value: ExactValue, shown: Decimal): boolean {
  // The first test is far cheaper, and settles nearly every rounded value.
  return !shown.eq(toDecimal(value)) || standInFor(value, shown).approximate;
}

function writeDigits(value: ExactValue, digits: number, scientificFrom: number): WrittenNumber {
  const shown = toDecimal(value).toSignificantDigits(digits);
  const isScientific = shown.e >= scientificFrom || shown.e < SCIENTIFIC_BELOW_EXPONENT;
  return {
    text: withTrueMinus(isScientific ? shown.toExponential().replace('+', '') : shown.toFixed()),
    rounded: differsFrom(value, shown),
  };
}

export const writeValue = memoizeWeakly((value: ExactValue) =>
  writeDigits(value, SHOWN_DIGITS, SCIENTIFIC_FROM_EXPONENT)
);

/** At all 20 digits, and without an exponent for as long as those reach. */
export function writeInFull(value: ExactValue): WrittenNumber {
  return writeDigits(value, Decimal20.precision, Decimal20.precision);
}

/** Decimal text such as `-19.50`; null where two decimals would hide the value or not fit. */
export function withTwoDecimals(value: ExactValue): string | null {
  const { n, d } = value.fraction;
  const isInRange = n === 0n || (n * 100n >= d && n < d * TWO_DECIMALS_BELOW);
  return isInRange ? toFixedText(value, 2) : null;
}

/** A result, an amount or a total, as the Two decimals setting has it. */
export function writeResult(value: ExactValue, twoDecimals: boolean): WrittenNumber {
  const text = twoDecimals ? withTwoDecimals(value) : null;
  if (text === null) return writeValue(value);
  const { n, d } = value.fraction;
  return { text: withTrueMinus(text), rounded: value.approximate || (n * 100n) % d !== 0n };
}

export function withRoundingMark({ text, rounded }: WrittenNumber): string {
  return rounded ? ABOUT + text : text;
}
