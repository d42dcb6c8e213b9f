import { datetimeRegex, z } from 'zod/v3';

import { MAX_HISTORY_ENTRIES, type HistoryEntry } from '@/services/history';

import { exactTextSchema } from './storedEntry';
import { soundMembers, type StoredItem } from './storedItem';

// A line of 100 recalled numbers stays under 3,000 characters.
const EXPRESSION = /^[\d.e+−×÷%()≈ ]{1,4000}$/;
const TWENTY_DIGITS = /^-?[\d.]{1,45}(e[+-]\d{1,3})?$/;
// Zod's own `datetime()` would build this again for each of the 500 entries.
const ISO_TIME = datetimeRegex({});

const schema = soundMembers<HistoryEntry>(
  z.object({
    id: z.string().min(1),
    expression: z.string().regex(EXPRESSION),
    result: z.string().regex(TWENTY_DIGITS),
    exact: exactTextSchema,
    createdAt: z.string().regex(ISO_TIME),
  }),
  (entry) => entry.id
);

/** Entries that share a key, newest first. Null where the key holds something that is unreadable. */
export type HistoryPage = readonly HistoryEntry[] | null;

export function storedHistoryPage(key: string): StoredItem<HistoryPage> {
  return {
    key,
    version: 2,
    decode: (data) => {
      const entries = schema.parse(data).slice(0, MAX_HISTORY_ENTRIES);
      return entries.length > 0 || (Array.isArray(data) && data.length === 0) ? entries : null;
    },
    encode: (entries) => entries,
  };
}
