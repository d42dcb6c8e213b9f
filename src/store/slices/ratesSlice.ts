import type { StateCreator } from 'zustand';

import { logFailure } from '@/services/log';
import {
  BUNDLED_SNAPSHOT,
  dateOfRates,
  dateWarning,
  isRefreshDue,
  isUpdateOf,
  mergeRates,
  rateSource,
  type RateSnapshot,
} from '@/services/rates';
import type { TabRoutes } from '@/types/routes';

import type { ConverterSlice } from './converterSlice';
import type { DeviceSlice } from './deviceSlice';
import type { NoticesSlice } from './noticesSlice';

const FAILED = "Couldn't update rates";
const SCREENS_WITH_RATES: readonly string[] = [
  'Converter',
  'Settings',
] satisfies (keyof TabRoutes)[];

type RefreshTrigger = 'automatic' | 'manual';

export interface RatesSlice {
  snapshot: RateSnapshot;
  /** Who asked for the refresh that is under way. */
  refresh: RefreshTrigger | null;
  /** An automatic refresh has failed, and no screen with rates has been in view since. */
  hasUntoldFailure: boolean;
  refreshRates: (trigger: RefreshTrigger) => Promise<void>;
  /** For a new connection, on which a request made over the old one will never be answered. */
  refreshRatesAnew: () => Promise<void>;
  /** Shows a failure if the screen in view has rates, and takes it down if not. */
  placeRefreshFailure: () => void;
}

export const ratesSlice: StateCreator<
  RatesSlice & DeviceSlice & NoticesSlice,
  [],
  [],
  RatesSlice
> = (set, get) => {
  let request: AbortController | undefined;

  const isAutomaticWanted = (): boolean =>
    !get().isOffline && isRefreshDue(get().snapshot, Date.now());

  /** `latest` is undefined if there was no usable reply. */
  function finish(latest: RateSnapshot | void): void {
    const { snapshot, refresh, isOffline, showToast, placeRefreshFailure } = get();
    const now = Date.now();
    const isUpdated = latest !== undefined && isUpdateOf(snapshot, latest, now);
    set({ refresh: null, snapshot: isUpdated ? mergeRates(snapshot, latest, now) : snapshot });

    if (refresh === 'manual') {
      showToast(isUpdated ? 'Rates updated' : FAILED);
    } else if (!isUpdated && !isOffline) {
      set({ hasUntoldFailure: true });
      placeRefreshFailure();
    }
  }

  async function start(trigger: RefreshTrigger): Promise<void> {
    request?.abort();
    request = new AbortController();
    const { signal } = request;
    set({ refresh: trigger, hasUntoldFailure: false });
    const latest = get().isOffline
      ? undefined
      : await rateSource.fetchLatest(signal).catch(logFailure);
    if (signal.aborted) return;
    request = undefined;
    finish(latest);
  }

  return {
    snapshot: BUNDLED_SNAPSHOT,
    refresh: null,
    hasUntoldFailure: false,

    refreshRates: async (trigger) => {
      if (get().refresh === null) {
        if (trigger === 'manual' || isAutomaticWanted()) await start(trigger);
      } else if (trigger === 'manual') {
        // It joins the refresh that is under way, and is told how that ended.
        set({ refresh: trigger });
      }
    },

    refreshRatesAnew: () => {
      const { refresh, refreshRates } = get();
      return refresh ? start(refresh) : refreshRates('automatic');
    },

    placeRefreshFailure: () => {
      const { screen, hasUntoldFailure, toast, showToast, hideToast } = get();
      if (!SCREENS_WITH_RATES.includes(screen)) {
        if (toast?.message === FAILED) hideToast();
      } else if (hasUntoldFailure) {
        set({ hasUntoldFailure: false });
        // By now the signal may have gone, or another browser tab may have fetched the rates.
        if (isAutomaticWanted()) showToast(FAILED);
      }
    },
  };
};

/** The date of the converter's rates, in Unix seconds. */
export function selectRatesDate({ snapshot, converter }: RatesSlice & ConverterSlice): number {
  return dateOfRates(snapshot, [converter.fromCode, converter.toCode]);
}

/** The words to show beside that date, if any. As a selector, it reads the clock at every change. */
export function selectRatesWarning(state: RatesSlice & ConverterSlice): string | null {
  return dateWarning(selectRatesDate(state), Date.now());
}
