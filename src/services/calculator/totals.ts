// The school order, one number at a time. Each function throws where there is no answer.
import { memoizeWeakly } from '@/services/cache';
import {
  operate,
  valueOfEntry,
  valueOfText,
  withinLimits,
  type ExactValue,
} from '@/services/numbers';

import {
  addsToTotal,
  isAdditive,
  isShareOfTotal,
  lastTerm,
  type Line,
  type Term,
  type WrittenLine,
  type WrittenTerm,
} from './sum';

const HUNDRED = valueOfText('100');

/** What a term's number stands for, once any % has been applied. */
export const valueOfTerm = memoizeWeakly((term: Term): ExactValue => {
  const value = valueOfEntry(term.entry);
  if (!term.percent) return value;
  const share = operate(value, '/', HUNDRED);
  return withinLimits(isShareOfTotal(term) ? operate(term.accumulator!, '*', share) : share);
});

/** What a line comes to by itself. For one that takes the total, that is the new total. */
export const amountOf = memoizeWeakly(({ terms }: Line): ExactValue => {
  const last = terms.at(-1)!;
  if (isAdditive(last.operator)) return valueOfTerm(last);
  return withinLimits(operate(last.accumulator!, last.operator, valueOfTerm(last)));
});

/** The total down to the end of a line. */
export const totalOf = memoizeWeakly((line: Line): ExactValue => {
  const first = line.terms[0]!;
  if (!addsToTotal(first)) return amountOf(line);
  return withinLimits(operate(first.accumulator!, first.operator, amountOf(line)));
});

/** The lines with one more term. This is the one place that decides where a line starts. */
export function withTerm(
  lines: readonly Line[],
  { operator, entry, percent }: WrittenTerm,
  followsEquals = false
): Line[] {
  const line = lines.at(-1);
  const termOn = (accumulator: ExactValue | null): Term => ({
    operator,
    entry,
    percent,
    accumulator,
  });
  if (!line) return [{ terms: [termOn(null)], followsEquals: false }];
  if (followsEquals || isAdditive(operator) || isShareOfTotal(lastTerm(lines))) {
    return [...lines, { terms: [termOn(totalOf(line))], followsEquals }];
  }
  return [...lines.slice(0, -1), { ...line, terms: [...line.terms, termOn(amountOf(line))] }];
}

/** Works out written lines below known ones. A × or ÷ that took the total still does. */
export function withLines(
  known: readonly Line[],
  written: readonly WrittenLine[]
): readonly Line[] {
  let lines = known;
  for (const { terms, followsEquals } of written) {
    const takesTotal = lines.length > 0 && !isAdditive(terms[0]!.operator);
    const closesTotal = followsEquals || (takesTotal && !isShareOfTotal(lastTerm(lines)));
    terms.forEach((term, index) => (lines = withTerm(lines, term, index === 0 && closesTotal)));
  }
  // The display is about to show this value, so one that is out of range must fail here.
  if (lines.length > 0) valueOfTerm(lastTerm(lines));
  return lines;
}
