import type { StateCreator } from 'zustand';

import {
  calcStateOf,
  EMPTY_CALCULATION,
  type CalcState,
  pressKey,
  recallValue,
  type Calculation,
  type CalculatorKey,
  type KeyOutcome,
} from '@/services/calculator';
import { withSum, type HistoryEntry } from '@/services/history';
import { fromExactText } from '@/services/numbers';

import type { HistorySlice } from './historySlice';

export interface CalculatorSlice {
  calculation: Calculation;
  pressCalculatorKey: (key: CalculatorKey) => KeyOutcome;
  recall: (entry: HistoryEntry) => void;
}

export const calculatorSlice: StateCreator<
  CalculatorSlice & HistorySlice,
  [],
  [],
  CalculatorSlice
> = (set, get) => ({
  calculation: EMPTY_CALCULATION,

  pressCalculatorKey: (key) => {
    const outcome = pressKey(get().calculation, key);
    set(({ history }) => ({
      calculation: outcome.calculation,
      history: outcome.finished ? withSum(history, outcome.finished, new Date()) : history,
    }));
    return outcome;
  },

  recall: ({ exact }) =>
    set(({ calculation }) => ({ calculation: recallValue(calculation, fromExactText(exact)) })),
});

/** What the display reads. The same object until it changes. */
export function selectCalcState({ calculation }: CalculatorSlice): CalcState {
  return calcStateOf(calculation);
}

export function selectStoredCalculator({ calculation }: CalculatorSlice): {
  calculation: Calculation;
} {
  return { calculation };
}
