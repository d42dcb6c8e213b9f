import { z } from 'zod/v3';

import { DAY_SECONDS, startOfUtcDay } from '@/services/dates';
import { BUNDLED_SNAPSHOT, mergeRates, snapshotSchema, type RateSnapshot } from '@/services/rates';

import type { StoredItem } from './storedItem';

const YEAR_SECONDS = 365 * DAY_SECONDS;

/** `bundledDate` is the date of the rates that came with the release that wrote the key. */
const schema = snapshotSchema.extend({ bundledDate: z.number().optional() });

// Version 1 had one date for all rates, cut back to the moment of the fetch, so one that is far
// beyond that moment is damage.
const versionOneSchema = schema
  .refine(({ timestamp, fetchedAt }) => timestamp < Date.parse(fetchedAt) / 1000 + YEAR_SECONDS)
  .transform((snapshot) => ({ ...snapshot, timestamp: startOfUtcDay(snapshot.timestamp) }));

function mergeWithBundled({ bundledDate, ...stored }: z.infer<typeof schema>): RateSnapshot {
  // Rates stored before an update are not a later reply than its own, so only their dates count.
  const now = bundledDate === BUNDLED_SNAPSHOT.timestamp ? Date.now() : Infinity;
  return mergeRates(BUNDLED_SNAPSHOT, stored, now);
}

export const storedRates: StoredItem<{ snapshot: RateSnapshot }> = {
  key: 'rates',
  version: 2,
  decode: (data, storedVersion) => {
    const stored = (storedVersion < 2 ? versionOneSchema : schema).safeParse(data).data;
    return { snapshot: stored ? mergeWithBundled(stored) : BUNDLED_SNAPSHOT };
  },
  encode: ({ snapshot }) => ({ ...snapshot, bundledDate: BUNDLED_SNAPSHOT.timestamp }),
};
