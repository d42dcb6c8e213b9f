// What = makes of a sum.
import { memoizeWeakly } from '@/services/cache';
import { attempt, hasNumber, withoutTrailingPoint, type ExactValue } from '@/services/numbers';

import {
  countNumbers,
  EMPTY_SUM,
  lastTerm,
  withLastOperand,
  withoutLastTerm,
  type Line,
  type Sum,
} from './sum';
import { totalOf } from './totals';

/** A sum on its way to the history. */
export interface SumToSave {
  readonly lines: readonly Line[];
  readonly answer: ExactValue;
  readonly isFinished: boolean;
  /** It is left out if the history has its expression already. */
  readonly onlyIfNew: boolean;
}

/** The lines as = leaves them, without a trailing operator, sign or point. There may be none. */
export const completeLines = memoizeWeakly((lines: readonly Line[]): readonly Line[] => {
  const { entry, percent } = lastTerm(lines);
  if (!hasNumber(entry)) return withoutLastTerm(lines);
  const number = withoutTrailingPoint(entry);
  return number === entry ? lines : withLastOperand(lines, { entry: number, percent });
});

/** Null where the total fails. */
export function totalIfAny(line: Line): ExactValue | null {
  return attempt(
    () => totalOf(line),
    () => null
  );
}

/** Whether only an operator, and perhaps a sign, has been typed since =. */
export function waitsAfterEquals(lines: readonly Line[]): boolean {
  const { terms, followsEquals } = lines.at(-1)!;
  return followsEquals && !hasNumber(terms[0]!.entry);
}

/** Throws where the sum has no answer. */
export function finish(typed: readonly Line[]): { sum: Sum; toSave?: readonly SumToSave[] } {
  const lines = completeLines(typed);
  if (lines.length === 0) return { sum: EMPTY_SUM };

  const answer = totalOf(lines.at(-1)!);
  const sum = { lines, isFinished: true, failure: null };
  if (countNumbers(lines) === 1 && !lastTerm(lines).percent) return { sum };
  return { sum, toSave: [{ lines, answer, isFinished: true, onlyIfNew: waitsAfterEquals(typed) }] };
}

/** An unfinished sum as = would have left it, less any last numbers that fail. */
export function saveUnfinished(typed: readonly Line[]): SumToSave {
  const lines = completeLines(typed);
  const answer = totalIfAny(lines.at(-1)!);
  if (!answer) return saveUnfinished(withoutLastTerm(lines));
  return { lines, answer, isFinished: false, onlyIfNew: true };
}
