import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import {
  BACKSPACE_KEY,
  digitKeys,
  pointKey,
  type KeyRows,
  type KeySpec,
} from '@/components/keypad/keySpec';
import type { CalculatorAction } from '@/hooks/useCalculatorActions';
import { lastTerm, OPERATOR_SYMBOLS, type CalculatorKey } from '@/services/calculator';
import type { NumberFormat, Operator } from '@/services/numbers';
import { selectCalcState, type StoreState } from '@/store';
import type { FaceKind } from '@/theme';

type Spec = KeySpec<CalculatorKey>;

/** What the calculator's keypad and the line editor's do not share. */
interface OwnKeys<Action> {
  readonly clear: Spec;
  readonly equals: Spec;
  readonly convert: KeySpec<Action> | null;
  readonly selectPendingOp: (state: StoreState) => Operator | null;
}

function symbolKey(action: CalculatorKey, name: string, kind: FaceKind, symbol: string): Spec {
  return { action, name, label: name, kind, symbol };
}

const PERCENT = symbolKey('%', 'percent', 'utility', '%');

const CALCULATOR: OwnKeys<'convert'> = {
  clear: symbolKey('clear', 'clear', 'utility', 'C'),
  equals: symbolKey('=', 'equals', 'primary', '='),
  convert: {
    action: 'convert',
    name: 'convert',
    label: 'convert',
    kind: 'utility',
    icon: ArrowRight,
    caption: 'Convert',
  },
  selectPendingOp: (state) => selectCalcState(state).pendingOp,
};

const EDITOR: OwnKeys<never> = {
  clear: {
    action: 'clear',
    name: 'clear',
    label: 'Cancel',
    kind: 'utility',
    icon: X,
    caption: 'Cancel',
  },
  equals: {
    action: '=',
    name: 'equals',
    label: 'Save',
    kind: 'primary',
    icon: Check,
    caption: 'Save',
  },
  convert: null,
  selectPendingOp: ({ calculation: { edit } }) => {
    const last = edit && lastTerm(edit.lines);
    return last?.accumulator ? last.operator : null;
  },
};

function keyRows<Action>(
  { clear, equals, convert, selectPendingOp }: OwnKeys<Action>,
  format: NumberFormat,
  rowCount: 4 | 5
): KeyRows<Action | CalculatorKey> {
  const operatorKey = (operator: Operator, name: string): Spec => ({
    ...symbolKey(operator, name, 'operator', OPERATOR_SYMBOLS[operator]),
    selectIsPending: (state) => selectPendingOp(state) === operator,
  });
  const [add, subtract] = [operatorKey('+', 'add'), operatorKey('-', 'subtract')];
  const [multiply, divide] = [operatorKey('*', 'multiply'), operatorKey('/', 'divide')];
  const top = digitKeys('7', '8', '9');
  const middle = digitKeys('4', '5', '6');
  const low = digitKeys('1', '2', '3');
  const bottom = [convert, ...digitKeys('0'), pointKey(format)];
  if (rowCount === 4) {
    return [
      [...top, divide, clear],
      [...middle, multiply, BACKSPACE_KEY],
      [...low, subtract, PERCENT],
      [...bottom, add, equals],
    ];
  }
  return [
    [clear, BACKSPACE_KEY, PERCENT, divide],
    [...top, multiply],
    [...middle, subtract],
    [...low, add],
    [...bottom, equals],
  ];
}

export function calculatorKeys(format: NumberFormat, rowCount: 4 | 5): KeyRows<CalculatorAction> {
  return keyRows(CALCULATOR, format, rowCount);
}

export function editorKeys(format: NumberFormat, rowCount: 4 | 5): KeyRows<CalculatorKey> {
  return keyRows(EDITOR, format, rowCount);
}
