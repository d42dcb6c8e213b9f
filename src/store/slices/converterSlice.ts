import type { StateCreator } from 'zustand';

import { DEFAULT_CONVERTER, type ConverterState, type CurrencyPair } from '@/services/converter';
import { editEntry, handOver, type Entry, type EntryKey, type Refusal } from '@/services/numbers';

export interface ConverterSlice {
  converter: ConverterState;
  pressAmountKey: (key: EntryKey) => Refusal | undefined;
  receiveAmount: (number: Entry) => void;
  /** Choosing the other side's currency swaps the pair. */
  chooseCurrency: (side: keyof CurrencyPair, code: string) => void;
  swapCurrencies: () => void;
  toggleFavourite: (code: string) => void;
}

export const converterSlice: StateCreator<ConverterSlice> = (set, get) => {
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

    chooseCurrency: (side, code) => {
      const otherSide = side === 'fromCode' ? 'toCode' : 'fromCode';
      if (get().converter[otherSide] === code) get().swapCurrencies();
      else update({ [side]: code });
    },

    swapCurrencies: () => {
      const { fromCode, toCode } = get().converter;
      update({ fromCode: toCode, toCode: fromCode });
    },

    toggleFavourite: (code) => {
      const { favourites } = get().converter;
      const others = favourites.filter((favourite) => favourite !== code);
      update({ favourites: favourites.includes(code) ? others : [...others, code] });
    },
  };
};
