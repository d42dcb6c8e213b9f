// What each key does while one row of the sum is being typed again.
import {
  hasNumber,
  isLoneSign,
  isNegative,
  LONE_SIGN,
  negated,
  type ExactValue,
  type Operator,
  type Refusal,
} from '@/services/numbers';

import { sumWithRow } from './corrections';
import type { SumOutcome } from './keyRules';
import { deleteFrom, finishNumber, withDigit, withPercent, withRecalled } from './operandRules';
import { rowAt, type Row } from './rows';
import {
  BLANK_OPERAND,
  isAdditive,
  plainOperand,
  type CalculatorKey,
  type Operand,
  type Sum,
} from './sum';

/** What has been typed for a row. A part that is null has not been typed, and stays. */
export interface Change {
  readonly index: number;
  readonly operator: Operator | null;
  readonly operand: Operand | null;
}

export interface ChangeOutcome extends SumOutcome {
  /** Null once the change has been accepted or cancelled. */
  readonly change: Change | null;
}

const NO_OPERATOR: Refusal = { refusal: 'The first number has no operator' };

/** The row as the display shows it. Its number may be blank or a lone sign. */
export function draftRow(sum: Sum, { index, operator, operand }: Change): Row {
  const row = rowAt(sum, index);
  return { operator: operator ?? row.operator, operand: operand ?? row.operand };
}

/** The row as = would leave it. */
export function changedRow(sum: Sum, change: Change): Row {
  const draft = draftRow(sum, change);
  if (hasNumber(draft.operand.entry)) return draft;
  const { entry, percent } = rowAt(sum, change.index).operand;
  const gainsSign = isLoneSign(draft.operand.entry) && !isNegative(entry);
  return { ...draft, operand: { entry: gainsSign ? negated(entry) : entry, percent } };
}

export function recallInto(change: Change, value: ExactValue): Change {
  return { ...change, operand: withRecalled(change.operand ?? BLANK_OPERAND, value) };
}

function accept(sum: Sum, change: Change): ChangeOutcome {
  if (!change.operator && !change.operand) return cancel(sum);
  const { operator, operand } = changedRow(sum, change);
  const outcome = sumWithRow(sum, change.index, { operator, operand: finishNumber(operand) });
  return outcome.refusal ? { ...outcome, change } : { ...outcome, change: null, event: 'changed' };
}

function cancel(sum: Sum): ChangeOutcome {
  return { sum, change: null, event: 'changeCancelled' };
}

function edit(sum: Sum, change: Change, operand: Operand | Refusal): ChangeOutcome {
  return 'refusal' in operand
    ? { sum, change, ...operand }
    : { sum, change: { ...change, operand } };
}

function applyOperator(sum: Sum, change: Change, operator: Operator): ChangeOutcome {
  if (change.operand && hasNumber(change.operand.entry)) return accept(sum, change);

  const before = draftRow(sum, change).operator;
  // A row is typed from its operator on, so a − that comes first is the operator.
  const isFirstKey = !change.operator && !change.operand;
  const isSign = operator === '-' && (!before || (!isFirstKey && !isAdditive(before)));
  if (isSign) return edit(sum, change, plainOperand(LONE_SIGN));
  if (!before) return { sum, change, ...NO_OPERATOR };
  return { sum, change: { ...change, operator, operand: null } };
}

export function pressChangeKey(sum: Sum, change: Change, key: CalculatorKey): ChangeOutcome {
  switch (key) {
    case '+':
    case '-':
    case '*':
    case '/':
      return applyOperator(sum, change, key);
    case '%':
      return edit(sum, change, withPercent(draftRow(sum, change).operand));
    case '=':
      return accept(sum, change);
    case 'clear':
      return cancel(sum);
    case 'backspace':
    case 'clearEntry': {
      const { left, deleted } = deleteFrom(draftRow(sum, change).operand, key);
      return { ...edit(sum, change, left), deleted };
    }
    default:
      return edit(sum, change, withDigit(change.operand ?? BLANK_OPERAND, key));
  }
}
