// The school order, one number at a time. Each function throws where there is no answer.
import {
  operate,
  valueOfEntry,
  valueOfText,
  withinLimits,
  type ExactValue,
} from '@/services/numbers';

import {
  closesTotal,
  inProgress,
  isAdditive,
  isShareOfTotal,
  type Operand,
  type Sum,
  type Term,
  type WrittenSum,
  type WrittenTerm,
} from './sum';

type Working = Pick<Term, 'accumulator' | 'waiting'>;

const HUNDRED = valueOfText('100');

/** What an operand stands for. */
export function amountOf(operand: Operand, previous: Term | undefined): ExactValue {
  const value = valueOfEntry(operand.entry);
  if (!operand.percent) return value;
  const share = operate(value, '/', HUNDRED);
  return withinLimits(
    previous && isShareOfTotal(operand, previous)
      ? operate(previous.accumulator, '*', share)
      : share
  );
}

function productWith(operand: Operand, previous: Term | undefined): Working {
  const amount = amountOf(operand, previous);
  if (!previous) return { accumulator: amount, waiting: null };
  const { accumulator, operator, waiting } = previous;
  return isAdditive(operator)
    ? { accumulator: amount, waiting: { total: accumulator, operator } }
    : { accumulator: withinLimits(operate(accumulator, operator, amount)), waiting };
}

function totalOf({ accumulator, waiting }: Working): ExactValue {
  return waiting
    ? withinLimits(operate(waiting.total, waiting.operator, accumulator))
    : accumulator;
}

export function totalWith(operand: Operand, previous: Term | undefined): ExactValue {
  return totalOf(productWith(operand, previous));
}

export function workOutTerm(written: WrittenTerm, previous: Term | undefined): Term {
  const { entry, percent, operator } = written;
  const product = productWith(written, previous);
  // Brackets that the line no longer shows must not come back with a later change.
  const bracketed = written.bracketed === true && !isAdditive(operator) && product.waiting !== null;
  const working = closesTotal(written, previous)
    ? { accumulator: totalOf(product), waiting: null }
    : product;
  return { entry, percent, operator, bracketed, ...working };
}

/** The unfinished sum that is written. `known` are first terms whose working still holds. */
export function workOutSum({ terms, current }: WrittenSum, known: readonly Term[] = []): Sum {
  let worked = known;
  for (const term of terms.slice(known.length)) {
    worked = [...worked, workOutTerm(term, worked.at(-1))];
  }
  // The display is about to show this amount, so one that is out of range must fail here.
  amountOf(current, worked.at(-1));
  return inProgress(worked, current);
}
