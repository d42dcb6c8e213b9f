import { useMemo, type ReactElement } from 'react';

import { Keypad } from '@/components/keypad/Keypad';
import { BACKSPACE_KEY, digitKeys, pointKey, type KeyRows } from '@/components/keypad/keySpec';
import { useConverterActions } from '@/hooks/useConverterActions';
import type { ConverterLayout } from '@/services/layout';
import type { EntryKey, NumberFormat } from '@/services/numbers';
import { useLook } from '@/theme';

function amountKeys(format: NumberFormat, rowCount: 3 | 4): KeyRows<EntryKey> {
  if (rowCount === 4) {
    return [
      digitKeys('7', '8', '9'),
      digitKeys('4', '5', '6'),
      digitKeys('1', '2', '3'),
      [BACKSPACE_KEY, ...digitKeys('0'), pointKey(format)],
    ];
  }
  return [
    [...digitKeys('7', '8', '9'), BACKSPACE_KEY],
    [...digitKeys('4', '5', '6'), pointKey(format)],
    digitKeys('1', '2', '3', '0'),
  ];
}

export function AmountKeypad({ layout }: { layout: ConverterLayout }): ReactElement {
  const { numberFormat } = useLook();
  const { rowCount } = layout;
  const rows = useMemo(() => amountKeys(numberFormat, rowCount), [numberFormat, rowCount]);
  return (
    <Keypad
      rows={rows}
      actions={useConverterActions()}
      layout={layout}
      testIDPrefix="amount-key-"
    />
  );
}
