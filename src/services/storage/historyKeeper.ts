import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_HISTORY_ENTRIES, type HistoryEntry } from '@/services/history';
import { logFailure } from '@/services/log';

import {
  adding,
  entriesOf,
  isHistoryKey,
  keepingOnly,
  splitting,
  UNSPLIT_KEY,
  unsavedIn,
  type PageChanges,
  type Pages,
} from './historyPages';
import type { Keeper } from './keeper';
import { HISTORY_PAGE_SIZE } from './platform';
import { storedHistoryPage } from './storedHistory';
import { readItem, writeItem } from './storedItem';

export interface HistoryView {
  readonly history: readonly HistoryEntry[];
  /** Some or all of what is stored could not be read. It is left alone until it is cleared. */
  readonly hasUnreadableHistory: boolean;
}

/** Whoever shows the history, and adds to it. */
export interface HistoryHolder {
  readonly entries: () => readonly HistoryEntry[];
  readonly show: (view: HistoryView) => void;
}

/** Erasing and clearing reject if a write fails, and the holder then shows what is still stored. */
export interface HistoryKeeper extends Keeper {
  readonly erase: (id: string) => Promise<void>;
  readonly clear: () => Promise<void>;
}

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(isHistoryKey);
}

// One by one and not with `multiGet`, where a single bad value fails them all.
async function readPages(): Promise<Pages> {
  const pages: Pages = new Map();
  async function readPage(key: string): Promise<void> {
    const { value, condition } = await readItem(storedHistoryPage(key));
    if (condition !== 'absent') pages.set(key, value);
  }
  try {
    await Promise.all((await storedKeys()).map(readPage));
  } catch (failure) {
    logFailure(failure);
    pages.set(UNSPLIT_KEY, null);
  }
  return pages;
}

/** The history as stored: in small pages, so that a sum writes little and no value grows large. */
export function historyKeeper(holder: HistoryHolder): HistoryKeeper {
  /** What the keys hold, as last read or written. */
  let pages: Pages = new Map();
  let lastTried: readonly HistoryEntry[] | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  function inTurn(task: () => Promise<void>): Promise<void> {
    const run = lastTask.then(task);
    lastTask = run.catch(() => undefined);
    return run;
  }

  async function write(changes: PageChanges): Promise<void> {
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

  function show(unsaved: readonly HistoryEntry[]): void {
    holder.show({
      history: [...unsaved, ...entriesOf(pages)].slice(0, MAX_HISTORY_ENTRIES),
      hasUnreadableHistory: Array.from(pages.values()).includes(null),
    });
  }

  async function load(): Promise<void> {
    const stored = await readPages();
    // An entry that was saved and is now gone was deleted in another tab.
    const unsaved = unsavedIn(unsavedIn(holder.entries(), pages), stored);
    pages = stored;
    show(unsaved);
  }

  async function save(retriesFailure: boolean): Promise<void> {
    const history = holder.entries();
    if (history === lastTried && !retriesFailure) return;
    lastTried = history;

    for (const entry of unsavedIn(history, pages).reverse()) {
      await write(adding(entry, pages, HISTORY_PAGE_SIZE));
    }
    await write(splitting(pages, HISTORY_PAGE_SIZE));
    if (history.length < MAX_HISTORY_ENTRIES) return;
    const kept = new Set(history.map(({ id }) => id));
    await write(keepingOnly(({ id }) => kept.has(id), pages));
  }

  /** An entry leaves the list only once it has left the storage, so it cannot come back. */
  async function remove(ids: ReadonlySet<string>, changes: PageChanges): Promise<void> {
    const before = new Map(pages);
    const unsaved = (): HistoryEntry[] => unsavedIn(holder.entries(), before);
    try {
      await write(changes);
      show(unsaved().filter(({ id }) => !ids.has(id)));
    } catch (failure) {
      show(unsaved());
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
    const ids = new Set(holder.entries().map(({ id }) => id));
    const keys = new Set([...pages.keys(), ...(await storedKeys())]);
    if (pages.get(UNSPLIT_KEY)?.length === 0) keys.delete(UNSPLIT_KEY);
    await remove(ids, new Map(Array.from(keys, (key) => [key, []])));
  }

  return {
    holds: isHistoryKey,
    load: () => inTurn(load),
    save: (retriesFailure) => inTurn(() => save(retriesFailure)),
    erase: (id) => inTurn(() => erase(id)),
    clear: () => inTurn(clear),
  };
}
