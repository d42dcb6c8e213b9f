import type { StateCreator } from 'zustand';

import { logFailure } from '@/services/log';
import { createSaver, historyAdapter, type HistoryView, type Saver } from '@/services/storage';

import type { NoticesSlice } from './noticesSlice';

export interface HistorySlice extends HistoryView {
  historySaver: Saver;
  /** `shown` is the entry as its row has it. */
  askToDeleteEntry: (id: string, shown: string) => void;
  askToClearHistory: () => void;
}

export const historySlice: StateCreator<HistorySlice & NoticesSlice, [], [], HistorySlice> = (
  set,
  get
) => {
  const adapter = historyAdapter({ getEntries: () => get().history, setState: set });
  const historySaver = createSaver(adapter);

  async function removeAndTell(
    removal: () => Promise<void>,
    done: string,
    failed: string
  ): Promise<void> {
    try {
      await historySaver.enqueue(removal);
      get().showToast(done);
    } catch (failure) {
      logFailure(failure);
      get().showToast(failed);
    }
  }

  return {
    history: [],
    hasUnreadableHistory: false,
    historySaver,

    askToDeleteEntry: (id, shown) =>
      get().askToConfirm({
        title: 'Delete this calculation?',
        detail: shown,
        confirmLabel: 'Delete',
        onConfirm: () =>
          void removeAndTell(() => adapter.erase(id), 'Deleted', "Couldn't delete. Try again."),
      }),

    askToClearHistory: () =>
      get().askToConfirm({
        title: 'Clear all history?',
        detail: 'This cannot be undone.',
        confirmLabel: 'Clear',
        onConfirm: () =>
          void removeAndTell(adapter.clear, 'History cleared', "Couldn't clear. Try again."),
      }),
  };
};
