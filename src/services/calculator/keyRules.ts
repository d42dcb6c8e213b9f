import {
  ArithmeticError,
  carried,
  editEntry,
  EMPTY_ENTRY,
  hasNumber,
  isBlank,
  LONE_SIGN,
  typed,
  withoutTrailingPoint,
  type EntryKey,
  type ExactValue,
  type Operator,
  type Refusal,
} from '@/services/numbers';

import {
  amountOf,
  EMPTY_CALCULATION,
  inProgress,
  isAdditive,
  MAX_NUMBERS,
  plainOperand,
  totalWith,
  type Calculation,
  type CalculatorKey,
  type Operand,
  type Term,
} from './calculation';
import { writeExpression } from './expressionLine';

export interface FinishedSum {
  readonly expression: string;
  readonly value: ExactValue;
}

export interface KeyOutcome extends Partial<Refusal> {
  readonly calculation: Calculation;
  /** Set when the key completed a sum that belongs in the history. */
  readonly finished?: FinishedSum;
}

export const NO_NUMBER: Refusal = { refusal: 'Type a number first' };
const SECOND_PERCENT: Refusal = { refusal: 'Already a percentage' };

function editing(terms: readonly Term[], current: Operand): KeyOutcome {
  return { calculation: inProgress(terms, current) };
}

function carryResult(calculation: Calculation): Calculation {
  const { result } = calculation;
  return result ? inProgress([], plainOperand(carried(result))) : calculation;
}

function finishNumber({ entry, percent }: Operand): Operand {
  return { entry: withoutTrailingPoint(entry), percent };
}

function reopenLastTerm(terms: readonly Term[]): Calculation {
  const last = terms.at(-1);
  if (!last) return EMPTY_CALCULATION;
  return inProgress(terms.slice(0, -1), { entry: last.entry, percent: last.percent });
}

function editNumber(calculation: Calculation, key: EntryKey): KeyOutcome {
  const { terms, current } = calculation.result ? EMPTY_CALCULATION : calculation;
  const edited = editEntry(current.percent ? EMPTY_ENTRY : current.entry, key);
  return 'refusal' in edited ? { calculation, ...edited } : editing(terms, plainOperand(edited));
}

function takeBack(calculation: Calculation): KeyOutcome {
  const { terms, current, result } = calculation;
  if (result) return editing(terms, current);
  if (current.percent) return editing(terms, plainOperand(current.entry));
  if (isBlank(current.entry)) return { calculation: reopenLastTerm(terms) };
  return editNumber(calculation, 'backspace');
}

function applyPercent(calculation: Calculation): KeyOutcome {
  const { terms, current } = carryResult(calculation);
  if (!hasNumber(current.entry)) return { calculation, ...NO_NUMBER };
  if (current.percent) return { calculation, ...SECOND_PERCENT };

  const percentage = finishNumber({ entry: current.entry, percent: true });
  // The display is about to show this amount, so one that is out of range must fail here.
  amountOf(percentage, terms.at(-1));
  return editing(terms, percentage);
}

function evaluate(calculation: Calculation): KeyOutcome {
  if (calculation.result) return { calculation };
  const { terms, current } = hasNumber(calculation.current.entry)
    ? calculation
    : reopenLastTerm(calculation.terms);
  if (!hasNumber(current.entry)) return { calculation: EMPTY_CALCULATION };

  const last = finishNumber(current);
  const result = totalWith(last, terms.at(-1));
  const evaluated = { ...inProgress(terms, last), result };
  if (terms.length === 0 && !last.percent) return { calculation: evaluated };
  return {
    calculation: evaluated,
    finished: { expression: writeExpression(evaluated), value: result },
  };
}

function applyOperator(calculation: Calculation, operator: Operator): KeyOutcome {
  const { terms, current } = carryResult(calculation);
  const previous = terms.at(-1);
  const blank = plainOperand(EMPTY_ENTRY);

  if (!hasNumber(current.entry)) {
    const startsNumber = !previous || !isAdditive(previous.operator);
    if (operator === '-' && startsNumber) return editing(terms, plainOperand(LONE_SIGN));
    if (previous) return editing([...terms.slice(0, -1), { ...previous, operator }], blank);
    return applyOperator(inProgress([], plainOperand(typed('0'))), operator);
  }

  if (terms.length + 1 >= MAX_NUMBERS) {
    const evaluated = evaluate(calculation);
    return { ...evaluated, ...applyOperator(evaluated.calculation, operator) };
  }

  const operand = finishNumber(current);
  return editing([...terms, { ...operand, operator, total: totalWith(operand, previous) }], blank);
}

function applyKey(calculation: Calculation, key: CalculatorKey): KeyOutcome {
  switch (key) {
    case '+':
    case '-':
    case '*':
    case '/':
      return applyOperator(calculation, key);
    case '%':
      return applyPercent(calculation);
    case '=':
      return evaluate(calculation);
    case 'clear':
      return { calculation: EMPTY_CALCULATION };
    case 'backspace':
      return takeBack(calculation);
    case 'clearEntry':
      return calculation.result ? takeBack(calculation) : editNumber(calculation, key);
    default:
      return editNumber(calculation, key);
  }
}

/** The whole calculator: a pure function from a calculation and a key to the next calculation. */
export function pressKey(calculation: Calculation, key: CalculatorKey): KeyOutcome {
  if (calculation.failure) {
    const goesBack = key === 'backspace' || key === 'clearEntry' || key === calculation.failure.key;
    // Never a refusal: at the least, the key has cleared the error.
    return {
      calculation: goesBack
        ? { ...calculation, failure: null }
        : applyKey(EMPTY_CALCULATION, key).calculation,
    };
  }

  try {
    return applyKey(calculation, key);
  } catch (error) {
    if (!(error instanceof ArithmeticError)) throw error;
    return { calculation: { ...calculation, failure: { message: error.message, key } } };
  }
}

/** Puts a value from the history in place of the number being typed. */
export function recallValue(calculation: Calculation, value: ExactValue): Calculation {
  const terms = calculation.result || calculation.failure ? [] : calculation.terms;
  return inProgress(terms, plainOperand(carried(value)));
}
