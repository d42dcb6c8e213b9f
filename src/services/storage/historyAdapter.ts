import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_HISTORY_ENTRIES, type HistoryEntry } from '@/services/history';
import { logFailure } from '@/services/log';

import {
  adding,
  entriesOf,
  isHistoryKey,
  keepingOnly,
  splitting,
  undoingSplit,
  UNSPLIT_KEY,
  unsavedIn,
  type PageChanges,
  type Pages,
} from './historyPages';
import { HISTORY_PAGE_SIZE } from './platform';
import type { StorageAdapter } from './saver';
import { storedHistoryPage } from './storedHistory';
import { readItem, writeItem } from './storedItem';

export interface HistoryView {
  readonly history: readonly HistoryEntry[];
  /** Some or all of what is stored could not be read. It is left alone until it is cleared. */
  readonly hasUnreadableHistory: boolean;
}

interface HistoryState {
  readonly getEntries: () => readonly HistoryEntry[];
  readonly setState: (view: HistoryView) => void;
}

/** `erase` and `clear` reject if a write fails, and the state then has what is still stored. */
interface HistoryAdapter extends StorageAdapter {
  readonly erase: (id: string) => Promise<void>;
  readonly clear: () => Promise<void>;
}

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(isHistoryKey);
}

// One by one and not with `multiGet`, where a single bad value fails them all.
async function readPages(): Promise<{ pages: Pages; isComplete: boolean }> {
  const pages: Pages = new Map();
  let isComplete = true;
  async function readPage(key: string): Promise<void> {
    const { value, condition } = await readItem(storedHistoryPage(key));
    if (condition !== 'absent') pages.set(key, value);
    if (condition === 'locked') isComplete = false;
  }
  try {
    await Promise.all((await storedKeys()).map(readPage));
    return { pages, isComplete };
  } catch (failure) {
    logFailure(failure);
    return { pages: pages.set(UNSPLIT_KEY, null), isComplete: false };
  }
}

/** Stores the history in small pages, so that a sum writes little and no value grows large. */
export function historyAdapter({ getEntries, setState }: HistoryState): HistoryAdapter {
  /** What the keys hold, as last read or written. */
  let pages: Pages = new Map();

  async function apply(changes: PageChanges): Promise<void> {
    for (const [key, entries] of changes) {
      // The old key stays, so that a version 1 app finds a newer version and writes nothing.
      if (entries.length > 0 || key === UNSPLIT_KEY) {
        await writeItem(storedHistoryPage(key), entries);
        pages.set(key, entries);
      } else {
        await AsyncStorage.removeItem(key);
        pages.delete(key);
      }
    }
  }

  function showWith(unsaved: readonly HistoryEntry[]): void {
    setState({
      history: [...unsaved, ...entriesOf(pages)].slice(0, MAX_HISTORY_ENTRIES),
      hasUnreadableHistory: Array.from(pages.values()).includes(null),
    });
  }

  async function read(): Promise<boolean> {
    const stored = await readPages();
    // An entry that was saved and is now gone was deleted in another tab.
    const unsaved = unsavedIn(unsavedIn(getEntries(), pages), stored.pages);
    pages = stored.pages;
    showWith(unsaved);
    return stored.isComplete;
  }

  /** Where the pages don't fit, they give their space back and the old key stays in use. */
  async function splitOldKey(): Promise<void> {
    try {
      await apply(splitting(pages, HISTORY_PAGE_SIZE));
    } catch (failure) {
      logFailure(failure);
      // Read again: if another tab has emptied the old key, the pages are the only copy.
      const { value: unsplit } = await readItem(storedHistoryPage(UNSPLIT_KEY));
      await apply(undoingSplit(unsplit ?? [], pages));
    }
  }

  async function write(isRetry: boolean): Promise<void> {
    // Not at every change: two tabs short of space would each set off the other's next attempt.
    if (isRetry) await splitOldKey();

    const history = getEntries();
    for (const entry of unsavedIn(history, pages).reverse()) {
      await apply(adding(entry, pages, HISTORY_PAGE_SIZE));
    }
    if (history.length < MAX_HISTORY_ENTRIES) return;
    const kept = new Set(history.map(({ id }) => id));
    await apply(keepingOnly(({ id }) => kept.has(id), pages));
  }

  /** An entry leaves the list only once it has left the storage, so it cannot come back. */
  async function remove(ids: ReadonlySet<string>, changes: PageChanges): Promise<void> {
    const before = new Map(pages);
    const unsaved = (): HistoryEntry[] => unsavedIn(getEntries(), before);
    try {
      await apply(changes);
      showWith(unsaved().filter(({ id }) => !ids.has(id)));
    } catch (failure) {
      showWith(unsaved());
      throw failure;
    }
  }

  function erase(erasedId: string): Promise<void> {
    return remove(
      new Set([erasedId]),
      keepingOnly(({ id }) => id !== erasedId, pages)
    );
  }

  async function clear(): Promise<void> {
    const ids = new Set(getEntries().map(({ id }) => id));
    const keys = new Set([...pages.keys(), ...(await storedKeys())]);
    if (pages.get(UNSPLIT_KEY)?.length === 0) keys.delete(UNSPLIT_KEY);
    await remove(ids, new Map(Array.from(keys, (key) => [key, []])));
  }

  const getState = (): object => ({ history: getEntries() });
  return { usesKey: isHistoryKey, getState, read, write, erase, clear };
}
