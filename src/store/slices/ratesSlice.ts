import type { StateCreator } from 'zustand';

import {
  BUNDLED_SNAPSHOT,
  isRefreshDue,
  isStale,
  rateSource,
  type RateSnapshot,
} from '@/services/rates';

import type { DeviceSlice } from './deviceSlice';
import type { NoticesSlice } from './noticesSlice';

export interface RatesSlice {
  snapshot: RateSnapshot;
  /** Who asked for the refresh that is under way. */
  refresh: 'automatic' | 'manual' | null;
  refreshRates: (trigger: 'automatic' | 'manual') => Promise<void>;
}

export const ratesSlice: StateCreator<
  RatesSlice & DeviceSlice & NoticesSlice,
  [],
  [],
  RatesSlice
> = (set, get) => ({
  snapshot: BUNDLED_SNAPSHOT,
  refresh: null,

  refreshRates: async (trigger) => {
    const { snapshot, refresh, isOffline, showToast } = get();
    if (trigger === 'automatic' && (refresh || isOffline || !isRefreshDue(snapshot, Date.now())))
      return;

    // A manual refresh joins one that is under way, and is told how it ended.
    set({ refresh: trigger });
    if (refresh) return;

    const latest = isOffline ? null : await rateSource.fetchLatest().catch(() => null);
    const isUpdated = latest !== null && latest.timestamp >= snapshot.timestamp;
    const isManual = get().refresh === 'manual';
    set({ refresh: null, snapshot: isUpdated ? latest : snapshot });

    if (isUpdated && isManual) showToast('Rates updated');
    if (!isUpdated && (isManual || !get().isOffline)) showToast("Couldn't update rates");
  },
});

/** The date of the converter's rates, in Unix seconds. */
export function selectRatesDate({ snapshot }: RatesSlice): number {
  return snapshot.timestamp;
}

/** A selector, so that the clock is read again whenever anything happens. */
export function selectAreRatesOld({ snapshot }: RatesSlice): boolean {
  return isStale(snapshot, Date.now());
}
