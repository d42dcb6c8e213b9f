import { z } from 'zod/v3';

import { isCurrencyCode } from '@/services/currencies';
import { DAY_SECONDS } from '@/services/dates';

export interface RateSnapshot {
  readonly base: 'USD';
  /** The date of the newest rate, in Unix seconds. */
  readonly timestamp: number;
  readonly rates: Readonly<Record<string, number>>;
  /** Each rate's own date, in Unix seconds. A rate that has none is as of `timestamp`. */
  readonly dates?: Readonly<Record<string, number>>;
  readonly fetchedAt: string;
  readonly source: 'bundled' | 'network';
}

export interface RateSource {
  /** `signal` gives the request up. */
  fetchLatest: (signal?: AbortSignal) => Promise<RateSnapshot>;
}

const TOO_FEW_RATES = 90;
const SMALLEST_RATE = 1e-6;
const LARGEST_RATE = 1e12;
const REFRESH_AFTER_MS = 6 * 3_600_000;
const WARN_BEYOND_DAYS = 7;

/** USD is left out: it is 1 on any day, so it has neither a rate to read nor a date. */
export function isUsableRate(code: string, rate: unknown): rate is number {
  const isInRange = typeof rate === 'number' && rate >= SMALLEST_RATE && rate <= LARGEST_RATE;
  return isInRange && code !== 'USD' && isCurrencyCode(code);
}

const dateSchema = z.number().finite();

/** What every snapshot must be, whether fetched, stored or bundled. Drops the unusable rates. */
export const snapshotSchema = z.object({
  base: z.literal('USD'),
  timestamp: dateSchema,
  rates: z
    .record(z.unknown())
    .transform((rates) => {
      const usable = Object.entries(rates).filter(([code, rate]) => isUsableRate(code, rate));
      return { ...Object.fromEntries(usable), USD: 1 } as RateSnapshot['rates'];
    })
    .refine((rates) => Object.keys(rates).length > TOO_FEW_RATES, 'Too few rates'),
  dates: z.record(dateSchema).optional(),
  fetchedAt: z.string().datetime(),
  source: z.enum(['bundled', 'network']),
});

export function hasDatedRate({ rates }: RateSnapshot, code: string): boolean {
  return isUsableRate(code, rates[code]);
}

export function dateOfRate({ dates, timestamp }: RateSnapshot, code: string): number {
  return dates?.[code] ?? timestamp;
}

/** The date to show for a conversion: that of its oldest rate. */
export function dateOfRates(snapshot: RateSnapshot, codes: string[]): number {
  const dates = codes
    .filter((code) => hasDatedRate(snapshot, code))
    .map((code) => dateOfRate(snapshot, code));
  return Math.min(...dates, snapshot.timestamp);
}

export function isRefreshDue({ fetchedAt }: RateSnapshot, now: number): boolean {
  const age = now - Date.parse(fetchedAt);
  // A negative age means that the clock was wrong, then or now.
  return age < 0 || age > REFRESH_AFTER_MS;
}

/** Why a rate's date, in Unix seconds, is not to be trusted; null if it is near enough to `now`. */
export function dateWarning(date: number, now: number): string | null {
  const daysOld = (now / 1000 - date) / DAY_SECONDS;
  if (Math.abs(daysOld) <= WARN_BEYOND_DAYS) return null;
  return daysOld > 0 ? `over ${WARN_BEYOND_DAYS} days old` : 'in the future';
}
