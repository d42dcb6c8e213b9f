import {
  EMPTY_ENTRY,
  hasNumber,
  isBlank,
  type Entry,
  type EntryKey,
  type ExactValue,
  type Operator,
} from '@/services/numbers';

export type CalculatorKey = EntryKey | Operator | '%' | '=' | 'clear';

export interface Operand {
  readonly entry: Entry;
  readonly percent: boolean;
}

/** A number and the operator before it. A sum's first has a + that is never shown. */
export interface WrittenTerm extends Operand {
  readonly operator: Operator;
}

export interface Term extends WrittenTerm {
  /**
   * What the operator works on, kept so that no key replays the sum: the total so far at the start
   * of a line, and the open product inside one. Null for the sum's first term.
   */
  readonly accumulator: ExactValue | null;
}

/**
 * A line of the receipt. One that starts with + or − adds or takes away its product, as
 * `+ 2 × 1.99` does. One that starts with × or ÷ works on the whole total.
 */
export interface WrittenLine {
  readonly terms: readonly WrittenTerm[];
  /** = closed the total before this line, and comes back if the line's operator is deleted. */
  readonly followsEquals: boolean;
}

export interface Line extends WrittenLine {
  readonly terms: readonly Term[];
}

export interface Sum {
  /** Never empty. The very last term is the one being typed, and may still lack its number. */
  readonly lines: readonly Line[];
  readonly isFinished: boolean;
  /** While this is set, the other fields hold the moment before the failing key. */
  readonly failure: { readonly message: string; readonly key: CalculatorKey } | null;
}

export const MAX_NUMBERS = 100;
/** The line that holds the 100th number may run on to this one. */
export const MAX_NUMBERS_TO_END_LINE = 110;

export function plainOperand(entry: Entry): Operand {
  return { entry, percent: false };
}

export function unfinished(lines: readonly Line[]): Sum {
  return { lines, isFinished: false, failure: null };
}

export const BLANK_OPERAND = plainOperand(EMPTY_ENTRY);
export const EMPTY_SUM = unfinished([
  { terms: [{ ...BLANK_OPERAND, operator: '+', accumulator: null }], followsEquals: false },
]);

export function lastTerm(lines: readonly Line[]): Term {
  return lines.at(-1)!.terms.at(-1)!;
}

export function isEmptySum({ lines }: Sum): boolean {
  return isBlank(lines[0]!.terms[0]!.entry);
}

export function countNumbers(lines: readonly WrittenLine[]): number {
  const termCount = lines.reduce((count, { terms }) => count + terms.length, 0);
  const last = lines.at(-1)?.terms.at(-1);
  return last && !hasNumber(last.entry) ? termCount - 1 : termCount;
}

export function isAdditive(operator: Operator): boolean {
  return operator === '+' || operator === '-';
}

/** Whether the term starts a line that is added to, or taken from, the lines before it. */
export function addsToTotal({ operator, accumulator }: Term): boolean {
  return accumulator !== null && isAdditive(operator);
}

/** After + or −, a percentage is a share of the total so far, and a line by itself. */
export function isShareOfTotal(term: Term): boolean {
  return term.percent && addsToTotal(term);
}

export function withLastOperand(lines: readonly Line[], { entry, percent }: Operand): Line[] {
  const line = lines.at(-1)!;
  const terms = [...line.terms.slice(0, -1), { ...lastTerm(lines), entry, percent }];
  return [...lines.slice(0, -1), { ...line, terms }];
}

export function withoutLastTerm(lines: readonly Line[]): Line[] {
  const line = lines.at(-1)!;
  const terms = line.terms.slice(0, -1);
  return [...lines.slice(0, -1), ...(terms.length > 0 ? [{ ...line, terms }] : [])];
}
