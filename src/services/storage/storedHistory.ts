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

export const storedHistory: StoredItem<{ history: readonly HistoryEntry[] }> = {
  key: 'history',
  version: 1,
  decode: (data) => ({ history: schema.parse(data).slice(0, MAX_HISTORY_ENTRIES) }),
  encode: ({ history }) => history,
};
