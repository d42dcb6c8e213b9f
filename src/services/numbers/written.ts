import { oncePer } from '@/services/cache';

import { standInFor, toDecimal, type ExactValue } from './exactValue';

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

export const writeValue = oncePer((value: ExactValue): WrittenNumber => {
  const decimal = toDecimal(value);
  const shown = decimal.toSignificantDigits(SHOWN_DIGITS);
  const isScientific = shown.e >= SCIENTIFIC_FROM_EXPONENT || shown.e < SCIENTIFIC_BELOW_EXPONENT;
  return {
    text: withTrueMinus(isScientific ? shown.toExponential().replace('+', '') : shown.toFixed()),
    rounded: !shown.eq(decimal) || standInFor(value, shown).approximate,
  };
});

export function withRoundingMark({ text, rounded }: WrittenNumber): string {
  return rounded ? ABOUT + text : text;
}
