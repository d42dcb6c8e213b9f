import type { StateCreator } from 'zustand';

import { DEFAULT_CONVERTER, type ConverterState, type CurrencyPair } from '@/services/converter';
import { editEntry, handOver, type Entry, type EntryKey, type Refusal } from '@/services/numbers';

import type { NoticesSlice } from './noticesSlice';
import type { SettingsSlice } from './settingsSlice';

export interface ConverterSlice {
  converter: ConverterState;
  pressAmountKey: (key: EntryKey) => Refusal | undefined;
  receiveAmount: (number: Entry) => void;
  /** Choosing the other side's currency is a swap. `onDone` is not called if that is cancelled. */
  chooseCurrency: (side: keyof CurrencyPair, code: string, onDone: () => void) => void;
  /** Asks first if Confirm before swap is on. */
  swapCurrencies: (onDone: () => void) => void;
  toggleFavourite: (code: string) => void;
}

export const converterSlice: StateCreator<
  ConverterSlice & NoticesSlice & SettingsSlice,
  [],
  [],
  ConverterSlice
> = (set, get) => {
  const update = (change: Partial<ConverterState>): void =>
    set({ converter: { ...get().converter, ...change } });

  return {
    converter: DEFAULT_CONVERTER,

    pressAmountKey: (key) => {
      const amount = editEntry(get().converter.amount, key);
      if ('refusal' in amount) return amount;
      update({ amount });
      return undefined;
    },

    receiveAmount: (number) => update({ amount: handOver(number) }),

    chooseCurrency: (side, code, onDone) => {
      const { converter, swapCurrencies } = get();
      const otherSide = side === 'fromCode' ? 'toCode' : 'fromCode';
      if (code === converter[otherSide] && code !== converter[side]) return swapCurrencies(onDone);
      update({ [side]: code });
      onDone();
    },

    swapCurrencies: (onDone) => {
      const { converter, settings, askToConfirm } = get();
      const { fromCode, toCode } = converter;
      askToConfirm(
        {
          title: `Swap ${fromCode} and ${toCode}?`,
          detail: `The amount will convert from ${toCode} to ${fromCode}.`,
          confirmLabel: 'Swap',
          onConfirm: () => {
            update({ fromCode: toCode, toCode: fromCode });
            onDone();
          },
        },
        settings.confirmSwap
      );
    },

    toggleFavourite: (code) => {
      const { favourites } = get().converter;
      const others = favourites.filter((favourite) => favourite !== code);
      update({ favourites: favourites.includes(code) ? others : [...others, code] });
    },
  };
};
