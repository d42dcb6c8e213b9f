import {
  EMPTY_ENTRY,
  isBlank,
  operate,
  valueOfEntry,
  valueOfText,
  withinLimits,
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
export interface Term extends Operand {
  readonly operator: Operator;
  /** The running total up to this number, kept so that no key replays the line. */
  readonly total: ExactValue;
}

export interface Calculation {
  readonly terms: readonly Term[];
  readonly current: Operand;
  /** Set by =. */
  readonly result: ExactValue | null;
  /** While this is set, the other fields hold the moment before the failing key. */
  readonly failure: { readonly message: string; readonly key: CalculatorKey } | null;
}

export const MAX_NUMBERS = 100;

export function plainOperand(entry: Entry): Operand {
  return { entry, percent: false };
}

export function inProgress(terms: readonly Term[], current: Operand): Calculation {
  return { terms, current, result: null, failure: null };
}

export const EMPTY_CALCULATION = inProgress([], plainOperand(EMPTY_ENTRY));

export function isEmptyCalculation({ terms, current }: Calculation): boolean {
  return terms.length === 0 && isBlank(current.entry);
}

export function isAdditive(operator: Operator): boolean {
  return operator === '+' || operator === '-';
}

const HUNDRED = valueOfText('100');

/** What an operand stands for: after + or −, a percentage is a share of the running total. */
export function amountOf({ entry, percent }: Operand, previous: Term | undefined): ExactValue {
  const value = valueOfEntry(entry);
  if (!percent) return value;
  const share = operate(value, '/', HUNDRED);
  const isShareOfTotal = previous && isAdditive(previous.operator);
  return withinLimits(isShareOfTotal ? operate(previous.total, '*', share) : share);
}

export function totalWith(operand: Operand, previous: Term | undefined): ExactValue {
  const amount = amountOf(operand, previous);
  return previous ? withinLimits(operate(previous.total, previous.operator, amount)) : amount;
}
