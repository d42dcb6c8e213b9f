import type { Fraction } from 'fraction.js';

import {
  Decimal20,
  divideOut,
  powerOfTen,
  standInFor,
  valueOfText,
  type ExactValue,
} from './exactValue';

export const OPERATORS = ['+', '-', '*', '/'] as const;
export type Operator = (typeof OPERATORS)[number];

export function isOperator(key: string): key is Operator {
  return OPERATORS.includes(key as Operator);
}

/** A sum with no answer that can be shown. Its message is written for the user. */
class ArithmeticError extends Error {}

/** Runs arithmetic, and gives `onFailure` the message if it has no answer. */
export function attempt<Result>(
  work: () => Result,
  onFailure: (message: string) => Result
): Result {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof ArithmeticError)) throw error;
    return onFailure(error.message);
  }
}

const TOO_LARGE = 'Number too large';
const TOO_SMALL = 'Number too small';
const DIVIDE_BY_ZERO = 'Cannot divide by zero';

export const MAX_FRACTION_DIGITS = 500;
const FRACTION_LIMIT = powerOfTen(MAX_FRACTION_DIGITS);
const UPPER_LIMIT = powerOfTen(100);
const LOWER_LIMIT_INVERSE = powerOfTen(99);
const Decimal64 = Decimal20.clone({ precision: 64 });

const METHODS = { '+': 'add', '-': 'sub', '*': 'mul', '/': 'div' } as const;

export function rangeProblem({ n, d }: Pick<Fraction, 'n' | 'd'>): string | null {
  if (n >= d * UPPER_LIMIT) return TOO_LARGE;
  return n !== 0n && n * LOWER_LIMIT_INVERSE < d ? TOO_SMALL : null;
}

/** One exact operation, with no limit on the size of its answer. */
export function operate(left: ExactValue, operator: Operator, right: ExactValue): ExactValue {
  if (operator === '/' && right.fraction.n === 0n) throw new ArithmeticError(DIVIDE_BY_ZERO);
  return {
    fraction: left.fraction[METHODS[operator]](right.fraction),
    approximate: left.approximate || right.approximate,
  };
}

/** Holds a value to the calculator's range, and rounds a fraction that has grown too long. */
export function withinLimits(value: ExactValue): ExactValue {
  const isTooLong = value.fraction.n >= FRACTION_LIMIT || value.fraction.d >= FRACTION_LIMIT;
  const kept = isTooLong ? standInFor(value, divideOut(value.fraction, Decimal64)) : value;
  const problem = rangeProblem(kept.fraction);
  if (problem) throw new ArithmeticError(problem);
  return kept;
}

/** Reads decimal text of any length, with or without an exponent, within the calculator's limits. */
export function valueOfLongText(text: string): ExactValue {
  const decimal = new Decimal64(text);
  // Judged before the digits are written out, of which an exponent can ask for billions.
  const isZero = !/^[^e]*[1-9]/.test(text);
  if (!decimal.abs().lt(UPPER_LIMIT.toString())) throw new ArithmeticError(TOO_LARGE);
  if (!isZero && decimal.abs().lt(`1e-${MAX_FRACTION_DIGITS}`))
    throw new ArithmeticError(TOO_SMALL);
  const isTooLong = decimal.sd() > MAX_FRACTION_DIGITS;
  const kept = isTooLong ? decimal.toSignificantDigits() : decimal;
  return withinLimits(valueOfText(kept.toFixed(), isTooLong));
}

/** Rounds once, from the exact value, with halves away from zero. */
export function toFixedText({ fraction: { s, n, d } }: ExactValue, places: number): string {
  const units = (2n * n * powerOfTen(places) + d) / (2n * d);
  return new Decimal20(`${s * units}e-${places}`).toFixed(places);
}
