import { useMemo, type ReactElement } from 'react';

import { Keypad } from '@/components/keypad/Keypad';
import { BACKSPACE_KEY, digitKeys, pointKey, type KeyRows } from '@/components/keypad/keySpec';
import { useConverterActions } from '@/hooks/useConverterActions';
import type { KeypadLayout } from '@/services/layout';
import type { EntryKey, NumberFormat } from '@/services/numbers';
import { useLook } from '@/theme';

function amountKeys(format: NumberFormat): KeyRows<EntryKey> {
  return [
    [...digitKeys('7', '8', '9'), BACKSPACE_KEY],
    [...digitKeys('4', '5', '6'), pointKey(format)],
    digitKeys('1', '2', '3', '0'),
  ];
}

export function AmountKeypad({ layout }: { layout: KeypadLayout }): ReactElement {
  const { numberFormat } = useLook();
  const rows = useMemo(() => amountKeys(numberFormat), [numberFormat]);
  return (
    <Keypad
      rows={rows}
      actions={useConverterActions()}
      layout={layout}
      testIDPrefix="amount-key-"
    />
  );
}
