import { useMemo } from 'react';

import { announcements } from '@/services/announcements';
import { convert } from '@/services/converter';
import { announce } from '@/services/feedback';
import { editEntry, type EntryKey } from '@/services/numbers';
import { useStore } from '@/store';
import { giveFeedback, refused, type PressOutcome } from '@/store/feedback';
import type { KeypadActions } from '@/store/keypadActions';
import { useLook } from '@/theme';

import { useCopy } from './useCopy';

interface ConverterActions extends KeypadActions<EntryKey> {
  readonly swap: () => void;
  readonly clear: () => void;
}

export function useConverterActions(): ConverterActions {
  const { numberFormat } = useLook();
  const copy = useCopy();

  return useMemo(() => {
    const { getState } = useStore;

    function press(key: EntryKey | 'clear'): PressOutcome {
      const { refusal } = getState().pressAmountKey(key === 'clear' ? 'clearEntry' : key) ?? {};
      return refusal
        ? refused(refusal)
        : { announcement: announcements.amountKey(getState(), numberFormat) };
    }

    function swap(): void {
      const { converter, settings, askToConfirm, swapCurrencies } = getState();
      const { fromCode, toCode } = converter;
      function onConfirm(): void {
        swapCurrencies();
        announce(announcements.swap(getState(), numberFormat));
      }
      askToConfirm(
        {
          title: `Swap ${fromCode} and ${toCode}?`,
          detail: `The amount will convert from ${toCode} to ${fromCode}.`,
          confirmLabel: 'Swap',
          onConfirm,
        },
        settings.confirmSwap
      );
    }

    return {
      press,
      swap,
      clear: () => giveFeedback(press('clear')),
      wouldRefuse: (key) => 'refusal' in editEntry(getState().converter.amount, key),
      entry: () => getState().converter.amount,
      copy: () => void copy(convert(getState().converter, getState().snapshot.rates).decimalText),
    };
  }, [copy, numberFormat]);
}
