import {
  EMPTY_ENTRY,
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

/** A finished number and the operator typed after it. */
export interface WrittenTerm extends Operand {
  readonly operator: Operator;
  /**
   * This × or ÷ takes the whole total, with no percentage to say so. No key sets it: it is how a
   * stored `(2 + 3) × 4` keeps its meaning.
   */
  readonly bracketed?: boolean;
}

/** A total, and the + or − with which it waits for a product to end. */
export interface WaitingTotal {
  readonly total: ExactValue;
  readonly operator: Operator;
}

/** A term with its working, kept so that no key replays the line. */
export interface Term extends WrittenTerm {
  /** What the operator works on: the total so far, unless a total is waiting. */
  readonly accumulator: ExactValue;
  readonly waiting: WaitingTotal | null;
}

export interface WrittenSum {
  readonly terms: readonly WrittenTerm[];
  readonly current: Operand;
}

export interface Sum extends WrittenSum {
  readonly terms: readonly Term[];
  /** Set by =. */
  readonly result: ExactValue | null;
  /** While this is set, the other fields hold the moment before the failing key. */
  readonly failure: { readonly message: string; readonly key: CalculatorKey } | null;
}

export const MAX_NUMBERS = 100;

export function plainOperand(entry: Entry): Operand {
  return { entry, percent: false };
}

export function operandOf({ entry, percent }: Operand): Operand {
  return { entry, percent };
}

export function inProgress(terms: readonly Term[], current: Operand): Sum {
  return { terms, current, result: null, failure: null };
}

export const BLANK_OPERAND = plainOperand(EMPTY_ENTRY);
export const EMPTY_SUM = inProgress([], BLANK_OPERAND);

export function isEmptySum({ terms, current }: Sum): boolean {
  return terms.length === 0 && isBlank(current.entry);
}

export function isAdditive(operator: Operator): boolean {
  return operator === '+' || operator === '-';
}

/** After + or −, a percentage is a share of the total so far. */
export function isShareOfTotal({ percent }: Operand, previous: WrittenTerm | undefined): boolean {
  return percent && previous !== undefined && isAdditive(previous.operator);
}

/** Whether the term's operator works on all that comes before it, and not on a last product. */
export function closesTotal(term: WrittenTerm, previous: WrittenTerm | undefined): boolean {
  return isAdditive(term.operator) || term.bracketed === true || isShareOfTotal(term, previous);
}
