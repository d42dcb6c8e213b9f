import type { StateCreator } from 'zustand';

import {
  calcStateOf,
  EMPTY_CALCULATION,
  isEmptySum,
  summarise,
  type CalcState,
  type Calculation,
  type StepOutcome,
} from '@/services/calculator';
import { withSum } from '@/services/history';

import type { HistorySlice } from './historySlice';
import type { NoticesSlice } from './noticesSlice';
import type { SettingsSlice } from './settingsSlice';

export interface CalculatorSlice {
  calculation: Calculation;
  /** Runs one of the engine's pure steps, such as `pressKey`, and saves the sums that it gives up. */
  applyStep: <Given extends unknown[]>(
    step: (calculation: Calculation, ...given: Given) => StepOutcome,
    ...given: Given
  ) => StepOutcome;
}

export const calculatorSlice: StateCreator<
  CalculatorSlice & HistorySlice & NoticesSlice,
  [],
  [],
  CalculatorSlice
> = (set, get) => ({
  calculation: EMPTY_CALCULATION,
  applyStep: (step, ...given) => {
    const outcome = step(get().calculation, ...given);
    const { calculation, refusal, toSave = [] } = outcome;
    const history = toSave.reduce((saved, sum) => withSum(saved, sum, new Date()), get().history);
    if (!refusal) set({ calculation, history, refusal: null });
    return outcome;
  },
});

type CalculatorView = CalculatorSlice & SettingsSlice;

/** What the display reads. The same object until it changes. */
export function selectCalcState({ calculation, settings }: CalculatorView): CalcState {
  return calcStateOf(calculation, settings.twoDecimals);
}

/** What "Bring back" would give, locale-free: "25 lines, total 102.11". Null for nothing. */
export function selectBringBackOffer({ calculation, settings }: CalculatorView): string | null {
  return summarise(calculation.kept.lines, settings.twoDecimals);
}

/** Whether the display offers "Bring back". */
export function selectCanBringBack(state: CalculatorView): boolean {
  return isEmptySum(state.calculation.sum) && selectBringBackOffer(state) !== null;
}

export function selectStoredCalculator({ calculation }: CalculatorSlice): {
  calculation: Calculation;
} {
  return { calculation };
}
