import ArrowRight from 'lucide-react-native/icons/arrow-right';

import {
  BACKSPACE_KEY,
  digitKeys,
  pointKey,
  type KeyRows,
  type KeySpec,
} from '@/components/keypad/keySpec';
import type { CalculatorAction } from '@/hooks/useCalculatorActions';
import { OPERATOR_SYMBOLS } from '@/services/calculator';
import type { NumberFormat, Operator } from '@/services/numbers';
import { selectCalcState } from '@/store';
import type { FaceKind } from '@/theme';

type Spec = KeySpec<CalculatorAction>;

function symbolKey(action: CalculatorAction, name: string, kind: FaceKind, symbol: string): Spec {
  return { action, name, label: name, kind, symbol };
}

function operatorKey(operator: Operator, name: string): Spec {
  return {
    ...symbolKey(operator, name, 'operator', OPERATOR_SYMBOLS[operator]),
    selectIsPending: (state) => selectCalcState(state).pendingOp === operator,
  };
}

const ADD = operatorKey('+', 'add');
const SUBTRACT = operatorKey('-', 'subtract');
const MULTIPLY = operatorKey('*', 'multiply');
const DIVIDE = operatorKey('/', 'divide');
const PERCENT = symbolKey('%', 'percent', 'utility', '%');
const CLEAR = symbolKey('clear', 'clear', 'utility', 'C');
const EQUALS = symbolKey('=', 'equals', 'primary', '=');
const CONVERT: Spec = {
  action: 'convert',
  name: 'convert',
  label: 'convert',
  kind: 'utility',
  icon: ArrowRight,
  caption: 'Convert',
};

export function calculatorKeys(format: NumberFormat, rowCount: 4 | 5): KeyRows<CalculatorAction> {
  const top = digitKeys('7', '8', '9');
  const middle = digitKeys('4', '5', '6');
  const low = digitKeys('1', '2', '3');
  const bottom = [CONVERT, ...digitKeys('0'), pointKey(format)];
  if (rowCount === 4) {
    return [
      [...top, DIVIDE, CLEAR],
      [...middle, MULTIPLY, BACKSPACE_KEY],
      [...low, SUBTRACT, PERCENT],
      [...bottom, ADD, EQUALS],
    ];
  }
  return [
    [CLEAR, BACKSPACE_KEY, PERCENT, DIVIDE],
    [...top, MULTIPLY],
    [...middle, SUBTRACT],
    [...low, ADD],
    [...bottom, EQUALS],
  ];
}
