import {
  MAX_NUMBERS_TO_END_LINE,
  totalOf,
  writeExpression,
  type Line,
} from '@/services/calculator';
import { attempt, carried, fromExactText, valueOfEntry } from '@/services/numbers';
import { linesOf, termsOf, tokensOf, withPlainCharacters, type ReadTerm } from '@/services/reader';

import type { HistoryEntry } from './entries';

/** Adds what the entry keeps beside its expression. */
function withKeptDetails(terms: readonly ReadTerm[], entry: HistoryEntry): ReadTerm[] {
  const exactNumbers = [...(entry.exactNumbers ?? [])];
  return terms.map((term, index) => {
    const exact = valueOfEntry(term.entry).approximate && exactNumbers.shift();
    return {
      ...term,
      entry: exact ? carried(fromExactText(exact)) : term.entry,
      followsEquals: term.followsEquals || (entry.equalsAfter?.includes(index) ?? false),
    };
  });
}

function agreesWith(lines: readonly Line[], { expression, exact }: HistoryEntry): boolean {
  const total = totalOf(lines.at(-1)!);
  const hasSameAnswer = total.approximate || total.fraction.equals(fromExactText(exact).fraction);
  return hasSameAnswer && writeExpression(lines) === expression;
}

/** Null where the expression cannot be read as lines that give the stored answer. */
export function linesOfEntry(entry: HistoryEntry): readonly Line[] | null {
  const tokens = tokensOf(withPlainCharacters(entry.expression), '.');
  const terms = 'refusal' in tokens ? tokens : termsOf(tokens);
  if ('refusal' in terms || terms.length > MAX_NUMBERS_TO_END_LINE) return null;
  return attempt(
    () => {
      const lines = linesOf(withKeptDetails(terms, entry));
      return agreesWith(lines, entry) ? lines : null;
    },
    () => null
  );
}
