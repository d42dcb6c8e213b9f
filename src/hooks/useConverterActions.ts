import { useMemo } from 'react';

import { describeConversion } from '@/services/converter';
import { announce } from '@/services/feedback';
import { editEntry, type EntryKey } from '@/services/numbers';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import type { KeypadActions } from './keyResponse';

interface ConverterActions extends KeypadActions<EntryKey> {
  /** The amount and its result as they stand, in words. */
  readonly describe: () => string;
  readonly swap: () => void;
  readonly clear: () => void;
}

export function useConverterActions(): ConverterActions {
  const { numberFormat } = useLook();
  return useMemo(() => {
    const { pressAmountKey, swapCurrencies, askToConfirm } = useStore.getState();

    function describe(): string {
      const { converter, snapshot } = useStore.getState();
      return describeConversion(converter, snapshot.rates, numberFormat);
    }

    function swapNow(): void {
      swapCurrencies();
      announce(describe());
    }

    return {
      describe,
      press: (key) => pressAmountKey(key) ?? { describe },
      wouldRefuse: (key) => 'refusal' in editEntry(useStore.getState().converter.amount, key),
      clear: () => void pressAmountKey('clearEntry'),
      swap: () =>
        askToConfirm(
          { title: 'Swap currencies?', confirmLabel: 'Swap', onConfirm: swapNow },
          useStore.getState().settings.confirmSwap
        ),
    };
  }, [numberFormat]);
}
