// Which entry goes under which key. Each function that plans a change gives the pages to write.
import type { HistoryEntry } from '@/services/history';

import type { HistoryPage } from './storedHistory';

export type Pages = Map<string, HistoryPage>;
/** What to write under each key. No entries means that the key goes. */
export type PageChanges = Map<string, readonly HistoryEntry[]>;

/** Version 1 kept every entry here. It is read as one more page, until it has been split. */
export const UNSPLIT_KEY = 'history';
/** A higher rank is newer. Pages split from the old key rank below it, and new sums' above. */
const UNSPLIT_RANK = 1000;
const PAGE_KEY = /^history\/(\d+)\//;

export function isHistoryKey(key: string): boolean {
  return key === UNSPLIT_KEY || PAGE_KEY.test(key);
}

// With an entry's ID in it, two browser tabs never make the same key for different sums.
const keyOf = (rank: number, { id }: HistoryEntry): string => `history/${rank}/${id}`;
const rankOf = (key: string): number => Number(PAGE_KEY.exec(key)?.[1] ?? UNSPLIT_RANK);

function newestFirst(keys: Iterable<string>): string[] {
  return Array.from(keys, (key) => ({ key, rank: rankOf(key) }))
    .sort((one, other) => other.rank - one.rank || (one.key < other.key ? 1 : -1))
    .map(({ key }) => key);
}

/** Newest first, and each once: a split that was interrupted leaves entries on two pages. */
export function entriesOf(pages: Pages): HistoryEntry[] {
  const entries = newestFirst(pages.keys()).flatMap((key) => pages.get(key) ?? []);
  return Array.from(new Map(entries.map((entry) => [entry.id, entry])).values());
}

export function unsavedIn(history: readonly HistoryEntry[], pages: Pages): HistoryEntry[] {
  const saved = new Set<string>();
  pages.forEach((page) => page?.forEach(({ id }) => saved.add(id)));
  return history.filter(({ id }) => !saved.has(id));
}

/** Puts an entry on the newest page if that has room, and otherwise on a new one. */
export function adding(entry: HistoryEntry, pages: Pages, pageSize: number): PageChanges {
  const [newest = UNSPLIT_KEY] = newestFirst(pages.keys());
  const page = pages.get(newest);
  if (rankOf(newest) > UNSPLIT_RANK && page && page.length < pageSize) {
    return new Map([[newest, [entry, ...page]]]);
  }
  // The time orders it among pages that this tab has not seen; a clock set back changes nothing.
  const rank = Math.max(rankOf(newest) + 1, UNSPLIT_RANK + 1, Date.parse(entry.createdAt));
  return new Map([[keyOf(rank, entry), [entry]]]);
}

export function keepingOnly(isKept: (entry: HistoryEntry) => boolean, pages: Pages): PageChanges {
  const changes: PageChanges = new Map();
  pages.forEach((page, key) => {
    if (page && !page.every(isKept)) changes.set(key, page.filter(isKept));
  });
  return changes;
}

/** The old key is emptied last, and a second try writes the same keys, so a kill loses nothing. */
export function splitting(pages: Pages, pageSize: number): PageChanges {
  const entries = pages.get(UNSPLIT_KEY) ?? [];
  const changes: PageChanges = new Map();
  for (let end = entries.length; end > 0; end -= pageSize) {
    const page = entries.slice(Math.max(0, end - pageSize), end);
    changes.set(keyOf(entries.length - end, page[0]!), page);
  }
  return entries.length > 0 ? changes.set(UNSPLIT_KEY, []) : changes;
}

/** Removes the pages that an unfinished split has left: those that only repeat the old key. */
export function undoingSplit(unsplit: readonly HistoryEntry[], pages: Pages): PageChanges {
  const ids = new Set(unsplit.map(({ id }) => id));
  const changes: PageChanges = new Map();
  pages.forEach((page, key) => {
    if (key !== UNSPLIT_KEY && page?.every(({ id }) => ids.has(id))) changes.set(key, []);
  });
  return changes;
}
