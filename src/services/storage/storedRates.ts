import { DAY_SECONDS, startOfUtcDay } from '@/services/dates';
import { BUNDLED_SNAPSHOT, mergeRates, snapshotSchema, type RateSnapshot } from '@/services/rates';

import type { StoredItem } from './storedItem';

const YEAR_SECONDS = 365 * DAY_SECONDS;

// Version 1 had one date for all rates, cut back to the moment of the fetch. One far beyond that
// moment is damage, and would make every later reply look older.
const versionOneSchema = snapshotSchema
  .refine(({ timestamp, fetchedAt }) => timestamp < Date.parse(fetchedAt) / 1000 + YEAR_SECONDS)
  .transform((snapshot) => ({ ...snapshot, timestamp: startOfUtcDay(snapshot.timestamp) }));

export const storedRates: StoredItem<{ snapshot: RateSnapshot }> = {
  key: 'rates',
  version: 2,
  decode: (data, storedVersion) => {
    const stored = (storedVersion < 2 ? versionOneSchema : snapshotSchema).safeParse(data).data;
    return { snapshot: stored ? mergeRates(BUNDLED_SNAPSHOT, stored) : BUNDLED_SNAPSHOT };
  },
  encode: ({ snapshot }) => snapshot,
};
