import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { Keypad } from '@/components/keypad/Keypad';
import { useCalculatorActions } from '@/hooks/useCalculatorActions';
import { pendingOperator } from '@/services/calculator';
import type { KeypadLayout } from '@/services/layout';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import { calculatorKeys } from './calculatorKeys';

interface CalculatorKeypadProps {
  layout: KeypadLayout;
  rowCount: 4 | 5;
}

export function CalculatorKeypad({ layout, rowCount }: CalculatorKeypadProps): ReactElement {
  const { numberFormat } = useLook();
  const rows = useMemo(() => calculatorKeys(numberFormat, rowCount), [numberFormat, rowCount]);
  const actions = useCalculatorActions();
  // Deferred, so that the display is drawn before the operator's key is.
  const pending = useDeferredValue(useStore(({ calculation }) => pendingOperator(calculation)));
  return (
    <Keypad
      rows={rows}
      actions={actions}
      layout={layout}
      pendingAction={pending}
      testIDPrefix="key-"
    />
  );
}
