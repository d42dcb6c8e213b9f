import type { Decimal } from 'decimal.js';

import { memoizeWeakly } from '@/services/cache';

import { Decimal20, standInFor, toDecimal, type ExactValue } from './exactValue';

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

export function withTrueMinus(text: string): string {
  return text.replace(/-/g, MINUS);
}

function differsFrom(value: ExactValue, shown: Decimal): boolean {
  // The first test is far cheaper, and settles nearly every rounded value.
  return !shown.eq(toDecimal(value)) || standInFor(value, shown).approximate;
}

function writeDigits(value: ExactValue, digits: number): WrittenNumber {
  const shown = toDecimal(value).toSignificantDigits(digits);
  const isScientific = shown.e >= SCIENTIFIC_FROM_EXPONENT || shown.e < SCIENTIFIC_BELOW_EXPONENT;
  return {
    text: withTrueMinus(isScientific ? shown.toExponential().replace('+', '') : shown.toFixed()),
    rounded: differsFrom(value, shown),
  };
}

export const writeValue = memoizeWeakly((value: ExactValue) => writeDigits(value, SHOWN_DIGITS));

/** At all 20 digits. */
export function writeInFull(value: ExactValue): WrittenNumber {
  return writeDigits(value, Decimal20.precision);
}

/** Decimal text such as `-19.50`; null where two decimals would hide the value or not fit. */
export function withTwoDecimals(value: ExactValue): string | null {
  const decimal = toDecimal(value);
  return decimal.e >= -2 && decimal.e < SHOWN_DIGITS - 2 ? decimal.toFixed(2) : null;
}

export function writeTwoDecimals(value: ExactValue): WrittenNumber {
  const text = withTwoDecimals(value);
  if (text === null) return writeValue(value);
  return { text: withTrueMinus(text), rounded: differsFrom(value, new Decimal20(text)) };
}

export function withRoundingMark({ text, rounded }: WrittenNumber): string {
  return rounded ? ABOUT + text : text;
}
