import { useMemo } from 'react';

import { announcements } from '@/services/announcements';
import { convert } from '@/services/converter';
import { announce } from '@/services/feedback';
import { editEntry, isBlank, type EntryKey } from '@/services/numbers';
import { useStore } from '@/store';
import { giveFeedback, refused, type PressOutcome } from '@/store/feedback';
import type { KeypadActions } from '@/store/keypadActions';
import { pasteIntoConverter } from '@/store/paste';
import { resumeTyping } from '@/store/typing';

import { useCopy } from './useCopy';
import { useWording } from './useWording';

interface ConverterActions extends KeypadActions<EntryKey> {
  readonly swap: () => void;
  readonly clear: () => void;
}

export function useConverterActions(): ConverterActions {
  const wording = useWording();
  const copy = useCopy();

  return useMemo(() => {
    const { getState } = useStore;

    function enter(key: EntryKey): PressOutcome {
      if (key === 'clearEntry') resumeTyping();
      const { refusal } = getState().pressAmountKey(key) ?? {};
      return refusal
        ? refused(refusal)
        : { announcement: announcements.amountKey(key, getState(), wording) };
    }

    function clear(): PressOutcome {
      const { converter, settings, askToConfirm } = getState();
      if (!settings.confirmClear || isBlank(converter.amount)) return enter('clearEntry');
      askToConfirm({
        title: 'Clear amount?',
        confirmLabel: 'Clear',
        onConfirm: () => announce(enter('clearEntry').announcement!),
      });
      return {};
    }

    function swap(): void {
      getState().swapCurrencies(() => announce(announcements.swap(getState(), wording)));
    }

    return {
      press: (key) => (key === 'clear' ? clear() : enter(key)),
      swap,
      clear: () => giveFeedback(clear()),
      wouldRefuse: (key) => 'refusal' in editEntry(getState().converter.amount, key),
      entry: () => getState().converter.amount,
      copy: () => void copy(convert(getState().converter, getState().snapshot.rates).decimalText),
      paste: () => void pasteIntoConverter(wording),
    };
  }, [copy, wording]);
}
