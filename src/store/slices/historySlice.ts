import type { StateCreator } from 'zustand';

import type { HistoryEntry } from '@/services/history';

import type { NoticesSlice } from './noticesSlice';

export interface HistorySlice {
  history: readonly HistoryEntry[];
  /** `shown` is the entry as its row has it. */
  askToDeleteEntry: (id: string, shown: string) => void;
  askToClearHistory: () => void;
}

export const historySlice: StateCreator<HistorySlice & NoticesSlice, [], [], HistorySlice> = (
  set,
  get
) => ({
  history: [],

  askToDeleteEntry: (id, shown) =>
    get().askToConfirm({
      title: 'Delete this calculation?',
      detail: shown,
      confirmLabel: 'Delete',
      onConfirm: () => {
        set({ history: get().history.filter((entry) => entry.id !== id) });
        get().showToast('Deleted');
      },
    }),

  askToClearHistory: () =>
    get().askToConfirm({
      title: 'Clear all history?',
      detail: 'This cannot be undone.',
      confirmLabel: 'Clear',
      onConfirm: () => {
        set({ history: [] });
        get().showToast('History cleared');
      },
    }),
});
