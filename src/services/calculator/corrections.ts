// A sum with one row changed or removed, worked out again and standing where it stood.
import { attempt } from '@/services/numbers';

import { evaluate, type SumOutcome } from './keyRules';
import { rowAt, withoutRow, withRow, writeRow, type Row } from './rows';
import type { Sum, WrittenSum } from './sum';
import { totalWith, workOutSum } from './totals';

function rework(sum: Sum, written: WrittenSum, index: number): SumOutcome {
  // A row's operator is held by the term before it.
  const reworked = workOutSum(written, sum.terms.slice(0, Math.max(0, index - 1)));
  return sum.result ? evaluate(reworked) : { sum: reworked };
}

function unlessItFails(sum: Sum, correct: () => SumOutcome): SumOutcome {
  return attempt(correct, (refusal) => ({ sum, refusal }));
}

export function sumWithRow(sum: Sum, index: number, row: Row): SumOutcome {
  return unlessItFails(sum, () => {
    const outcome = rework(sum, withRow(sum, index, row), index);
    // The last number of an unfinished sum is in no total yet, so its ÷ 0 would pass unseen.
    if (index === sum.terms.length) totalWith(row.operand, outcome.sum.terms.at(-1));
    return outcome;
  });
}

export function sumWithoutRow(sum: Sum, index: number): SumOutcome {
  return unlessItFails(sum, () => ({
    ...rework(sum, withoutRow(sum, index), index),
    replaces: true,
    deleted: writeRow(rowAt(sum, index)),
  }));
}
