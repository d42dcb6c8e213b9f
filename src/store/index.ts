import { create } from 'zustand';

import { calculatorSlice, type CalculatorSlice } from './slices/calculatorSlice';
import { converterSlice, type ConverterSlice } from './slices/converterSlice';
import { deviceSlice, type DeviceSlice } from './slices/deviceSlice';
import { feedbackSlice, type FeedbackSlice } from './slices/feedbackSlice';
import { historySlice, type HistorySlice } from './slices/historySlice';
import { noticesSlice, type NoticesSlice } from './slices/noticesSlice';
import { ratesSlice, type RatesSlice } from './slices/ratesSlice';
import { settingsSlice, type SettingsSlice } from './slices/settingsSlice';

export type StoreState = CalculatorSlice &
  ConverterSlice &
  DeviceSlice &
  FeedbackSlice &
  HistorySlice &
  NoticesSlice &
  RatesSlice &
  SettingsSlice;

export const useStore = create<StoreState>()((...store) => ({
  ...calculatorSlice(...store),
  ...converterSlice(...store),
  ...deviceSlice(...store),
  ...feedbackSlice(...store),
  ...historySlice(...store),
  ...noticesSlice(...store),
  ...ratesSlice(...store),
  ...settingsSlice(...store),
}));

export function selectReducesMotion({ settings, systemReducesMotion }: StoreState): boolean {
  return settings.reduceMotion || systemReducesMotion;
}

export { selectCalcState } from './slices/calculatorSlice';
