import { BUNDLED_SNAPSHOT, snapshotSchema, type RateSnapshot } from '@/services/rates';

import type { StoredItem } from './storedItem';

// A date further ahead than this is damage, and would make every later reply look older.
const LATEST_AHEAD_SECONDS = 2 * 24 * 3600;

function isWorthKeeping({ timestamp }: RateSnapshot): boolean {
  return (
    timestamp >= BUNDLED_SNAPSHOT.timestamp && timestamp < Date.now() / 1000 + LATEST_AHEAD_SECONDS
  );
}

export const storedRates: StoredItem<{ snapshot: RateSnapshot }> = {
  key: 'rates',
  version: 1,
  decode: (data) => {
    const stored = snapshotSchema.safeParse(data).data;
    return { snapshot: stored && isWorthKeeping(stored) ? stored : BUNDLED_SNAPSHOT };
  },
  encode: ({ snapshot }) => snapshot,
};
