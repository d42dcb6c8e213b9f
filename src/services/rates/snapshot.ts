import { z } from 'zod/v3';

import { isCurrencyCode } from '@/services/currencies';

export interface RateSnapshot {
  readonly base: 'USD';
  /** When the rates were set, in Unix seconds. */
  readonly timestamp: number;
  readonly rates: Readonly<Record<string, number>>;
  readonly fetchedAt: string;
  readonly source: 'bundled' | 'network';
}

export interface RateSource {
  fetchLatest: () => Promise<RateSnapshot>;
}

const TOO_FEW_RATES = 90;
const HOUR_MS = 3_600_000;
const REFRESH_AFTER_MS = 6 * HOUR_MS;
const STALE_AFTER_MS = 7 * 24 * HOUR_MS;

export function isUsableRate(code: string, rate: unknown): rate is number {
  return isCurrencyCode(code) && typeof rate === 'number' && Number.isFinite(rate) && rate > 0;
}

/** What every snapshot must be, whether fetched, stored or bundled. Drops the unusable rates. */
export const snapshotSchema = z.object({
  base: z.literal('USD'),
  timestamp: z.number().positive().finite(),
  rates: z
    .record(z.unknown())
    .transform((rates) => {
      const usable = Object.entries(rates).filter(([code, rate]) => isUsableRate(code, rate));
      return { ...Object.fromEntries(usable), USD: 1 } as RateSnapshot['rates'];
    })
    .refine((rates) => Object.keys(rates).length > TOO_FEW_RATES, 'Too few rates'),
  fetchedAt: z.string().datetime(),
  source: z.enum(['bundled', 'network']),
});

export function isRefreshDue({ fetchedAt }: RateSnapshot, now: number): boolean {
  const age = now - Date.parse(fetchedAt);
  // A negative age means that the clock was wrong, then or now.
  return age < 0 || age > REFRESH_AFTER_MS;
}

export function isStale({ timestamp }: RateSnapshot, now: number): boolean {
  return now - timestamp * 1000 > STALE_AFTER_MS;
}
