import type { StateCreator } from 'zustand';

import {
  calcStateOf,
  copyTextOf,
  displayedNumber,
  EMPTY_CALCULATION,
  exchangeSums,
  isEmptySum,
  pressKey,
  recallValue,
  removeRow,
  startChange,
  type CalcState,
  type Calculation,
  type CalculatorKey,
  type KeyOutcome,
} from '@/services/calculator';
import { withSum, type HistoryEntry } from '@/services/history';
import { fromExactText, type Entry } from '@/services/numbers';

import type { HistorySlice } from './historySlice';
import type { SettingsSlice } from './settingsSlice';

export interface CalculatorSlice {
  calculation: Calculation;
  /** Also serves a row that is being changed. */
  pressCalculatorKey: (key: CalculatorKey) => KeyOutcome;
  recall: (entry: HistoryEntry) => void;
  /** Rows count from 0. */
  changeSumRow: (index: number) => void;
  removeSumRow: (index: number) => KeyOutcome;
  bringBack: () => void;
}

export const calculatorSlice: StateCreator<
  CalculatorSlice & HistorySlice,
  [],
  [],
  CalculatorSlice
> = (set, get) => {
  function commit(outcome: KeyOutcome): KeyOutcome {
    set(({ history }) => ({
      calculation: outcome.calculation,
      history: outcome.finished ? withSum(history, outcome.finished, new Date()) : history,
    }));
    return outcome;
  }

  return {
    calculation: EMPTY_CALCULATION,
    pressCalculatorKey: (key) => commit(pressKey(get().calculation, key)),
    recall: ({ exact }) =>
      set({ calculation: recallValue(get().calculation, fromExactText(exact)) }),
    changeSumRow: (index) => set({ calculation: startChange(get().calculation, index) }),
    removeSumRow: (index) => commit(removeRow(get().calculation, index)),
    bringBack: () => set({ calculation: exchangeSums(get().calculation) }),
  };
};

/** What the display reads. The same object until it changes. */
export function selectCalcState({
  calculation,
  settings,
}: CalculatorSlice & SettingsSlice): CalcState {
  return calcStateOf(calculation, settings.twoDecimals);
}

/** Locale-free decimal text; null where the display holds no number. */
export function selectCopyText({
  calculation,
  settings,
}: CalculatorSlice & SettingsSlice): string | null {
  return copyTextOf(calculation, settings.twoDecimals);
}

export function selectNumberToConvert({ calculation }: CalculatorSlice): Entry | null {
  return displayedNumber(calculation);
}

/** Whether the display offers "Bring back". */
export function selectCanBringBack({ calculation: { sum, kept } }: CalculatorSlice): boolean {
  return isEmptySum(sum) && !isEmptySum(kept);
}

export function selectWouldRefuse({ calculation }: CalculatorSlice, key: CalculatorKey): boolean {
  return pressKey(calculation, key).refusal !== undefined;
}

/** False where C has nothing to clear, or would only cancel a change. */
export function selectClearLosesSum({ calculation: { sum, change } }: CalculatorSlice): boolean {
  return !change && !isEmptySum(sum);
}

export function selectStoredCalculator({ calculation }: CalculatorSlice): {
  calculation: Calculation;
} {
  return { calculation };
}
