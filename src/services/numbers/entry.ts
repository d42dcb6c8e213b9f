import { standInFor, toDecimal, valueOfText, ZERO, type ExactValue } from './exactValue';
import { withTrueMinus, writeValue, type WrittenNumber } from './written';

export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export type Digit = (typeof DIGITS)[number];

/** `clearEntry` is a held backspace. */
export type EntryKey = Digit | 'point' | 'backspace' | 'clearEntry';

/** A number being typed (``, `-`, `0.`, `12.50`), or one that arrived whole and goes whole. */
export type Entry =
  | { readonly kind: 'typed'; readonly text: string }
  | { readonly kind: 'carried'; readonly value: ExactValue; readonly typedAs?: string };

/** Why a key changed nothing, in words for the user. */
export interface Refusal {
  readonly refusal: string;
}

const MAX_DIGITS = 15;
const TOO_MANY_DIGITS: Refusal = { refusal: `${MAX_DIGITS} digits is the limit` };
const SECOND_POINT: Refusal = { refusal: 'Already has a decimal mark' };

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

export function isBlank(entry: Entry): boolean {
  return entry.kind === 'typed' && entry.text === '';
}

export function hasNumber(entry: Entry): boolean {
  return entry.kind === 'carried' || /\d/.test(entry.text);
}

export function editEntry(entry: Entry, key: EntryKey): Entry | Refusal {
  const text = entry.kind === 'typed' ? entry.text : '';
  if (key === 'clearEntry') return EMPTY_ENTRY;
  if (key === 'backspace') return typed(text.slice(0, -1));
  if (key === 'point' && text.includes('.')) return SECOND_POINT;

  const digitCount = countDigits(text);
  if (digitCount >= MAX_DIGITS) return TOO_MANY_DIGITS;
  if (key === 'point') return typed(digitCount === 0 ? `${text}0.` : `${text}.`);
  return typed(text.replace(/^(-?)0$/, '$1') + key);
}

export function withoutTrailingPoint(entry: Entry): Entry {
  return entry.kind === 'typed' ? typed(entry.text.replace(/\.$/, '')) : entry;
}

export function valueOfEntry(entry: Entry): ExactValue {
  if (entry.kind === 'carried') return entry.value;
  return hasNumber(entry) ? valueOfText(entry.text) : ZERO;
}

/** A blank entry is written as 0. */
export function writeEntry(entry: Entry): WrittenNumber {
  if (entry.kind === 'typed') return { text: withTrueMinus(entry.text || '0'), rounded: false };
  return entry.typedAs ? writeEntry(typed(entry.typedAs)) : writeValue(entry.value);
}

/** The entry as another screen receives it: whole, at 20 digits, and looking the same. */
export function handOver(entry: Entry): Entry {
  const finished = withoutTrailingPoint(entry);
  const value = valueOfEntry(finished);
  return {
    kind: 'carried',
    value: standInFor(value, toDecimal(value)),
    typedAs: finished.kind === 'typed' ? finished.text : finished.typedAs,
  };
}
