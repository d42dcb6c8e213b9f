import type { StateCreator } from 'zustand';

import type { HistoryEntry } from '@/services/history';

export interface HistorySlice {
  history: readonly HistoryEntry[];
  deleteHistoryEntry: (id: string) => void;
  clearHistory: () => void;
}

export const historySlice: StateCreator<HistorySlice> = (set) => ({
  history: [],
  deleteHistoryEntry: (id) =>
    set(({ history }) => ({ history: history.filter((entry) => entry.id !== id) })),
  clearHistory: () => set({ history: [] }),
});
