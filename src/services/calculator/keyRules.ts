// What each key does to a sum.
import {
  attempt,
  carried,
  hasNumber,
  isBlank,
  LONE_SIGN,
  typed,
  type Digit,
  type ExactValue,
  type Operator,
  type Refusal,
} from '@/services/numbers';

import { OPERATOR_SYMBOLS, writeExpression } from './expressionLine';
import {
  deleteFrom,
  finishNumber,
  isDeletingKey,
  withDigit,
  withPercent,
  type DeletingKey,
} from './operandRules';
import {
  BLANK_OPERAND,
  EMPTY_SUM,
  inProgress,
  isAdditive,
  MAX_NUMBERS,
  operandOf,
  plainOperand,
  type CalculatorKey,
  type Sum,
  type Term,
  type WrittenTerm,
} from './sum';
import { totalWith, workOutSum, workOutTerm } from './totals';

export interface FinishedSum {
  readonly expression: string;
  readonly value: ExactValue;
}

/** What a key did that cannot be read from the state it left. */
export interface KeyReport extends Partial<Refusal> {
  /** Set when the key completed a sum that belongs in the history. */
  readonly finished?: FinishedSum;
  /** What a backspace or a removal took from the line, as it was written; empty for nothing. */
  readonly deleted?: string;
  readonly event?: 'cleared' | 'errorTakenBack' | 'changed' | 'changeCancelled';
}

export interface SumOutcome extends KeyReport {
  readonly sum: Sum;
  /** The key put another sum in the place of the one it was given. */
  readonly replaces?: boolean;
}

const LINE_FULL: Refusal = { refusal: `${MAX_NUMBERS} numbers is the limit. Press = first` };

function carryResult(sum: Sum): Sum {
  return sum.result ? inProgress([], plainOperand(carried(sum.result))) : sum;
}

function reopenLastTerm(terms: readonly Term[]): Sum {
  const last = terms.at(-1);
  return last ? inProgress(terms.slice(0, -1), operandOf(last)) : EMPTY_SUM;
}

function withTerm(terms: readonly Term[], term: WrittenTerm): Sum {
  return inProgress([...terms, workOutTerm(term, terms.at(-1))], BLANK_OPERAND);
}

function typeDigit(sum: Sum, key: Digit | 'point'): SumOutcome {
  const { terms, current } = sum.result ? EMPTY_SUM : sum;
  const edited = withDigit(current, key);
  if ('refusal' in edited) return { sum, ...edited };
  return { sum: inProgress(terms, edited), replaces: sum.result !== null };
}

function takeBack({ terms, current, result }: Sum, key: DeletingKey): SumOutcome {
  if (result) return { sum: inProgress(terms, current), deleted: '=' };
  const last = terms.at(-1);
  if (last && isBlank(current.entry)) {
    return { sum: reopenLastTerm(terms), deleted: OPERATOR_SYMBOLS[last.operator] };
  }
  const { left, deleted } = deleteFrom(current, key);
  return { sum: inProgress(terms, left), deleted };
}

function applyPercent(sum: Sum): SumOutcome {
  const { terms, current } = carryResult(sum);
  const percentage = withPercent(current);
  if ('refusal' in percentage) return { sum, ...percentage };
  return { sum: workOutSum({ terms, current: percentage }, terms) };
}

/** The = key. Throws where the sum has no answer. */
export function evaluate(sum: Sum): SumOutcome {
  if (sum.result) return { sum };
  const { terms, current } = hasNumber(sum.current.entry) ? sum : reopenLastTerm(sum.terms);
  if (!hasNumber(current.entry)) return { sum: EMPTY_SUM };

  const last = finishNumber(current);
  const result = totalWith(last, terms.at(-1));
  const evaluated = { ...inProgress(terms, last), result };
  if (terms.length === 0 && !last.percent) return { sum: evaluated };
  return { sum: evaluated, finished: { expression: writeExpression(evaluated), value: result } };
}

function applyOperator(sum: Sum, operator: Operator): SumOutcome {
  const { terms, current } = carryResult(sum);
  const previous = terms.at(-1);

  if (!hasNumber(current.entry)) {
    const isSign = operator === '-' && !(previous && isAdditive(previous.operator));
    if (isSign) return { sum: inProgress(terms, plainOperand(LONE_SIGN)) };
    const term = previous ?? plainOperand(typed('0'));
    return { sum: withTerm(terms.slice(0, -1), { ...term, operator }) };
  }

  if (terms.length + 1 < MAX_NUMBERS) {
    return { sum: withTerm(terms, { ...finishNumber(current), operator }) };
  }
  // Carrying on with × or ÷ would silently take the total in place of the last product.
  if (!isAdditive(operator)) return { sum, ...LINE_FULL };
  const evaluated = evaluate(sum);
  return { ...evaluated, ...applyOperator(evaluated.sum, operator) };
}

function applyKey(sum: Sum, key: CalculatorKey): SumOutcome {
  switch (key) {
    case '+':
    case '-':
    case '*':
    case '/':
      return applyOperator(sum, key);
    case '%':
      return applyPercent(sum);
    case '=':
      return evaluate(sum);
    case 'clear':
      return { sum: EMPTY_SUM, replaces: true, event: 'cleared' };
    case 'backspace':
    case 'clearEntry':
      return takeBack(sum, key);
    default:
      return typeDigit(sum, key);
  }
}

export function pressSumKey(sum: Sum, key: CalculatorKey): SumOutcome {
  if (!sum.failure) {
    return attempt(
      () => applyKey(sum, key),
      (message) => ({ sum: { ...sum, failure: { message, key } } })
    );
  }
  if (isDeletingKey(key) || key === sum.failure.key) {
    return { sum: { ...sum, failure: null }, event: 'errorTakenBack' };
  }
  // Never a refusal: at the least, the key has cleared the error.
  return { ...applyKey(EMPTY_SUM, key), refusal: undefined, replaces: true };
}
