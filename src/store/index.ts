import { create } from 'zustand';

import { calculatorSlice, type CalculatorSlice } from './slices/calculatorSlice';
import { deviceSlice, type DeviceSlice } from './slices/deviceSlice';
import { historySlice, type HistorySlice } from './slices/historySlice';
import { noticesSlice, type NoticesSlice } from './slices/noticesSlice';
import { settingsSlice, type SettingsSlice } from './slices/settingsSlice';

export type StoreState = CalculatorSlice &
  DeviceSlice &
  HistorySlice &
  NoticesSlice &
  SettingsSlice;

export const useStore = create<StoreState>()((...store) => ({
  ...calculatorSlice(...store),
  ...deviceSlice(...store),
  ...historySlice(...store),
  ...noticesSlice(...store),
  ...settingsSlice(...store),
}));

export function selectReducesMotion({ settings, systemReducesMotion }: StoreState): boolean {
  return settings.reduceMotion || systemReducesMotion;
}
