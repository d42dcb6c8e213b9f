import { useMemo, type ReactElement } from 'react';

import { Keypad } from '@/components/keypad/Keypad';
import { useCalculatorActions } from '@/hooks/useCalculatorActions';
import type { KeypadLayout } from '@/services/layout';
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
  return <Keypad rows={rows} actions={actions} layout={layout} testIDPrefix="key-" />;
}
