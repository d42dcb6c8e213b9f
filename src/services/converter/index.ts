import { memoizeWeakly } from '@/services/cache';
import { currencyOf } from '@/services/currencies';
import {
  Decimal20,
  EMPTY_ENTRY,
  operate,
  rangeProblem,
  SCIENTIFIC_FROM_EXPONENT,
  toDecimal,
  toFixedText,
  valueOfEntry,
  valueOfText,
  withTrueMinus,
  writeValue,
  type Entry,
  type ExactValue,
  type WrittenNumber,
} from '@/services/numbers';
import type { RateSnapshot } from '@/services/rates';

export interface CurrencyPair {
  readonly fromCode: string;
  readonly toCode: string;
}

export interface ConverterState extends CurrencyPair {
  readonly amount: Entry;
  readonly favourites: readonly string[];
}

export const DEFAULT_CONVERTER: ConverterState = {
  fromCode: 'USD',
  toCode: 'EUR',
  amount: EMPTY_ENTRY,
  favourites: [],
};

export const NO_RATE = 'rate unavailable';
const RATE_DIGITS = 4;
const TOO_LONG_TO_SPELL = new RegExp(`^-?\\d{${SCIENTIFIC_FROM_EXPONENT + 1}}`);

type Rates = RateSnapshot['rates'];

// A rate arrives as a JSON number, whose shortest decimal form is what the provider wrote.
const valueOfRate = (rate: number): ExactValue => valueOfText(new Decimal20(rate).toFixed());

// Kept for each snapshot, so that a key does not read the two rates again.
const knownRatesOf = memoizeWeakly((_: Rates) => new Map<string, ExactValue>());

function rateOf({ fromCode, toCode }: CurrencyPair, rates: Rates): ExactValue | null {
  if (fromCode === toCode) return valueOfText('1');
  const [from, to] = [rates[fromCode], rates[toCode]];
  if (!from || !to) return null;

  const known = knownRatesOf(rates);
  const rate = known.get(fromCode + toCode) ?? operate(valueOfRate(to), '/', valueOfRate(from));
  known.set(fromCode + toCode, rate);
  return rate;
}

export interface ConvertedAmount extends WrittenNumber {
  /** The result for the clipboard; null when `text` is a message and not a number. */
  readonly decimalText: string | null;
}

export function convert(state: ConverterState, rates: Rates): ConvertedAmount {
  const rate = rateOf(state, rates);
  if (!rate) return { text: NO_RATE, rounded: false, decimalText: null };

  const value = operate(valueOfEntry(state.amount), '*', rate);
  const fixed = toFixedText(value, currencyOf(state.toCode).decimals);
  if (!TOO_LONG_TO_SPELL.test(fixed)) {
    return { text: withTrueMinus(fixed), rounded: false, decimalText: fixed };
  }

  const problem = rangeProblem(value.fraction);
  if (problem) return { text: problem, rounded: false, decimalText: null };
  return { ...writeValue(value), decimalText: toDecimal(value).toString() };
}

/** Locale-free, with 4 decimals, or 4 significant digits below 1. */
export function writeRateLine(pair: CurrencyPair, rates: Rates): string {
  const rate = rateOf(pair, rates);
  if (!rate) return `${pair.fromCode} to ${pair.toCode}: ${NO_RATE}`;
  const exponent = toDecimal(rate).toSignificantDigits(RATE_DIGITS).e;
  const places = Math.max(RATE_DIGITS, RATE_DIGITS - 1 - exponent);
  return `1 ${pair.fromCode} = ${toFixedText(rate, places)} ${pair.toCode}`;
}
