import { attempt, rangeProblem, valueOfLongText } from './arithmetic';
import {
  Decimal20,
  divideOut,
  standInFor,
  toDecimal,
  valueOfText,
  ZERO,
  type ExactValue,
} from './exactValue';
import { withTrueMinus, withTwoDecimals, writeResult, type WrittenNumber } from './written';

export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export type Digit = (typeof DIGITS)[number];

/** `clearEntry` is a held backspace. */
export type EntryKey = Digit | 'point' | 'backspace' | 'clearEntry';

interface CarriedEntry {
  readonly kind: 'carried';
  readonly value: ExactValue;
  readonly typedAs?: string;
}

/** A number being typed (``, `-`, `0.`, `12.50`), or one that arrived whole and goes whole. */
export type Entry = { readonly kind: 'typed'; readonly text: string } | CarriedEntry;

/** Why a key changed nothing, in words for the user. */
export interface Refusal {
  readonly refusal: string;
}

const MAX_DIGITS = 15;
export const TOO_MANY_DIGITS: Refusal = { refusal: `${MAX_DIGITS} digits is the limit` };
export const SECOND_POINT: Refusal = { refusal: 'Already has a decimal mark' };

export function typed(text: string): Entry {
  return { kind: 'typed', text };
}

export function carried(value: ExactValue): Entry {
  return { kind: 'carried', value };
}

export const EMPTY_ENTRY = typed('');
export const LONE_SIGN = typed('-');

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

export function isTypable(text: string): boolean {
  return /^-?((0|[1-9]\d*)(\.\d*)?)?$/.test(text) && countDigits(text) <= MAX_DIGITS;
}

/** Locale-free decimal text as if it had been typed or, where it could not have been, recalled. */
export function entryOfText(text: string): Entry | Refusal {
  if (isTypable(text)) return typed(text);
  return attempt<Entry | Refusal>(
    () => carried(valueOfLongText(text)),
    (refusal) => ({ refusal })
  );
}

export function isBlank(entry: Entry): boolean {
  return entry.kind === 'typed' && entry.text === '';
}

export function hasNumber(entry: Entry): boolean {
  return entry.kind === 'carried' || /\d/.test(entry.text);
}

export function isLoneSign(entry: Entry): boolean {
  return entry.kind === 'typed' && entry.text === '-';
}

export function isNegative(entry: Entry): boolean {
  return entry.kind === 'typed' ? entry.text.startsWith('-') : entry.value.fraction.s < 0n;
}

function withOtherSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

export function negated(entry: Entry): Entry {
  if (entry.kind === 'typed') return typed(withOtherSign(entry.text));
  const { value, typedAs } = entry;
  return {
    kind: 'carried',
    value: { ...value, fraction: value.fraction.neg() },
    typedAs: typedAs && withOtherSign(typedAs),
  };
}

/** A carried value goes whole. */
export function withoutLastCharacter(entry: Entry): Entry {
  return entry.kind === 'typed' ? typed(entry.text.slice(0, -1)) : EMPTY_ENTRY;
}

export function editEntry(entry: Entry, key: EntryKey): Entry | Refusal {
  const text = entry.kind === 'typed' ? entry.text : '';
  if (key === 'clearEntry') return EMPTY_ENTRY;
  if (key === 'backspace') return withoutLastCharacter(entry);
  if (key === 'point' && text.includes('.')) return SECOND_POINT;

  const digitCount = countDigits(text);
  if (digitCount >= MAX_DIGITS) return TOO_MANY_DIGITS;
  if (key === 'point') return typed(digitCount === 0 ? `${text}0.` : `${text}.`);
  return typed(text.replace(/^(-?)0$/, '$1') + key);
}

export function withoutTrailingPoint(entry: Entry): Entry {
  return entry.kind === 'typed' && entry.text.endsWith('.') ? withoutLastCharacter(entry) : entry;
}

export function valueOfEntry(entry: Entry): ExactValue {
  if (entry.kind === 'carried') return entry.value;
  return hasNumber(entry) ? valueOfText(entry.text) : ZERO;
}

/** A blank entry is written as 0. Two decimals never changes a number that is being typed. */
export function writeEntry(entry: Entry, twoDecimals = false): WrittenNumber {
  if (entry.kind === 'typed') return { text: withTrueMinus(entry.text || '0'), rounded: false };
  const { value, typedAs } = entry;
  const isFixed = twoDecimals && withTwoDecimals(value) !== null;
  return typedAs && !isFixed ? writeEntry(typed(typedAs)) : writeResult(value, twoDecimals);
}

const Decimal20Down = Decimal20.clone({ rounding: Decimal20.ROUND_DOWN });

function atTwentyDigits(value: ExactValue): ExactValue {
  const nearest = standInFor(value, toDecimal(value));
  // Just under 1e100, the nearest is out of range and could not be read back from storage. Just
  // under half a cent, it would show another cent than the calculator does.
  const overshoots =
    rangeProblem(nearest.fraction) || withTwoDecimals(nearest) !== withTwoDecimals(value);
  return overshoots ? standInFor(value, divideOut(value.fraction, Decimal20Down)) : nearest;
}

/** A number that goes whole from now on, and looks the same. */
export function asCarried(entry: Entry): CarriedEntry {
  const finished = withoutTrailingPoint(entry);
  if (finished.kind === 'carried') return finished;
  return { kind: 'carried', value: valueOfEntry(finished), typedAs: finished.text };
}

/** The entry as another screen receives it: whole, and at 20 digits. */
export function handOver(entry: Entry): Entry {
  const whole = asCarried(entry);
  return { ...whole, value: atTwentyDigits(whole.value) };
}
