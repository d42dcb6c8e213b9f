import type { StateCreator } from 'zustand';

import { logFailure } from '@/services/log';
import { historyKeeper, type HistoryKeeper, type HistoryView } from '@/services/storage';

import type { NoticesSlice } from './noticesSlice';

export interface HistorySlice extends HistoryView {
  historyKeeper: HistoryKeeper;
  /** `shown` is the entry as its row has it. */
  askToDeleteEntry: (id: string, shown: string) => void;
  askToClearHistory: () => void;
}

export const historySlice: StateCreator<HistorySlice & NoticesSlice, [], [], HistorySlice> = (
  set,
  get
) => {
  const keeper = historyKeeper({ entries: () => get().history, show: set });

  async function tellOutcome(removal: Promise<void>, done: string, failed: string): Promise<void> {
    try {
      await removal;
      get().showToast(done);
    } catch (failure) {
      logFailure(failure);
      get().showToast(failed);
    }
  }

  return {
    history: [],
    hasUnreadableHistory: false,
    historyKeeper: keeper,

    askToDeleteEntry: (id, shown) =>
      get().askToConfirm({
        title: 'Delete this calculation?',
        detail: shown,
        confirmLabel: 'Delete',
        onConfirm: () =>
          void tellOutcome(keeper.erase(id), 'Deleted', "Couldn't delete. Try again."),
      }),

    askToClearHistory: () =>
      get().askToConfirm({
        title: 'Clear all history?',
        detail: 'This cannot be undone.',
        confirmLabel: 'Clear',
        onConfirm: () =>
          void tellOutcome(keeper.clear(), 'History cleared', "Couldn't clear history. Try again."),
      }),
  };
};
