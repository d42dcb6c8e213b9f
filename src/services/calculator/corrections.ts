// A sum with some lines changed, added or removed, worked out again and standing where it stood.
import { attempt, hasNumber, negated, type Refusal } from '@/services/numbers';

import { completeLines, finish } from './answer';
import type { SumOutcome } from './keyRules';
import {
  BLANK_OPERAND,
  countNumbers,
  EMPTY_SUM,
  isAdditive,
  isShareOfTotal,
  lastTerm,
  MAX_NUMBERS,
  MAX_NUMBERS_TO_END_LINE,
  unfinished,
  type Line,
  type Sum,
  type WrittenLine,
  type WrittenTerm,
} from './sum';
import { withLines, withTerm } from './totals';

export const TOO_MANY_NUMBERS: Refusal = { refusal: `${MAX_NUMBERS} numbers is the limit` };
const NEEDS_A_TOTAL: Refusal = { refusal: 'Line 2 needs a total before it' };

export function withFirstTerm(line: WrittenLine, change: Partial<WrittenTerm>): WrittenLine {
  const [first, ...rest] = line.terms;
  return { ...line, terms: [{ ...first!, ...change }, ...rest] };
}

/** So that the next digit cannot join an old number. A full sum is finished instead. */
export function waitingOnPlus(lines: readonly Line[]): SumOutcome {
  if (countNumbers(lines) >= MAX_NUMBERS_TO_END_LINE) return finish(lines);
  return { sum: unfinished(withTerm(lines, { ...BLANK_OPERAND, operator: '+' })) };
}

function endingAs(old: Sum, lines: readonly Line[], lostLastLine: boolean): SumOutcome {
  if (lines.length === 0) return { sum: EMPTY_SUM };
  if (old.isFinished) return finish(lines);

  const waiting = lastTerm(old.lines);
  const oldLine = old.lines.at(-1)!;
  if (hasNumber(waiting.entry)) return waitingOnPlus(lines);
  if (oldLine.terms.length === 1) return { sum: unfinished(withLines(lines, [oldLine])) };
  return lostLastLine ? waitingOnPlus(lines) : { sum: unfinished(withTerm(lines, waiting)) };
}

/** Puts `written` in the place of `count` lines from `index` on. */
export function replaceLines(
  sum: Sum,
  index: number,
  count: number,
  written: readonly WrittenLine[]
): SumOutcome {
  const old = completeLines(sum.lines);
  const [above, below] = [old.slice(0, index), [...written, ...old.slice(index + count)]];
  const limit = Math.max(MAX_NUMBERS, countNumbers(old));
  if (countNumbers(above) + countNumbers(below) > limit) return { sum, ...TOO_MANY_NUMBERS };

  const oldSum = above.length + below.length === 0 ? 'dropped' : 'altered';
  return attempt<SumOutcome>(
    () => ({ ...endingAs(sum, withLines(above, below), below.length === 0), oldSum }),
    (refusal) => ({ sum, refusal })
  );
}

export function withoutLine(sum: Sum, index: number): SumOutcome {
  const second = completeLines(sum.lines)[1];
  if (index > 0 || !second) return replaceLines(sum, index, 1, []);

  // The second line becomes the first, which has a sign in place of an operator.
  const term = second.terms[0]!;
  if (!isAdditive(term.operator) || isShareOfTotal(term)) return { sum, ...NEEDS_A_TOTAL };
  const entry = term.operator === '-' ? negated(term.entry) : term.entry;
  return replaceLines(sum, 0, 2, [withFirstTerm(second, { operator: '+', entry })]);
}
