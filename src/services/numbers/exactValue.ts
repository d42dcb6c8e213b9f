import { Decimal } from 'decimal.js';
import { Fraction } from 'fraction.js';

import { memoizeWeakly } from '@/services/cache';

export interface ExactValue {
  readonly fraction: Fraction;
  /** True once this value, or one it came from, has been rounded. */
  readonly approximate: boolean;
}

/** The form in which values leave the engine. Halves round away from zero. */
export const Decimal20 = Decimal.clone({
  precision: 20,
  rounding: Decimal.ROUND_HALF_UP,
  toExpNeg: -21,
  toExpPos: 21,
});

export function powerOfTen(exponent: number): bigint {
  return BigInt('1'.padEnd(exponent + 1, '0'));
}

/** Reads plain decimal text such as `-12.50`; exponents are not accepted. */
export function valueOfText(text: string, approximate = false): ExactValue {
  const [whole = '', decimals = ''] = text.split('.');
  const fraction = new Fraction(BigInt(whole + decimals), powerOfTen(decimals.length));
  return { fraction, approximate };
}

export const ZERO = valueOfText('0');

export function divideOut({ s, n, d }: Fraction, precision: Decimal.Constructor): Decimal {
  return precision.div((s * n).toString(), d.toString());
}

/** The value at 20 significant digits. */
export const toDecimal = memoizeWeakly(({ fraction }: ExactValue) =>
  divideOut(fraction, Decimal20)
);

/** `rounded` as a value of its own, marked approximate if it differs from `value`. */
export function standInFor(value: ExactValue, rounded: Decimal): ExactValue {
  const { fraction } = valueOfText(rounded.toFixed());
  return { fraction, approximate: value.approximate || !fraction.equals(value.fraction) };
}
