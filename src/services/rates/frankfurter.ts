import { z } from 'zod/v3';

import { isUsableRate, snapshotSchema, type RateSnapshot, type RateSource } from './snapshot';

const CUT_OFF_MS = 10_000;
const LARGEST_REPLY = 1_000_000;

const rowSchema = z.object({
  date: z.string().date(),
  base: z.literal('USD'),
  quote: z.string(),
  rate: z.number(),
});
const otherBaseSchema = z.object({ base: z.string().refine((base) => base !== 'USD') });
const replySchema = z
  .array(z.unknown())
  .refine((rows) => !rows.some((row) => otherBaseSchema.safeParse(row).success), 'Another base');

function snapshotOf(reply: unknown, now: Date): RateSnapshot {
  const rows = replySchema
    .parse(reply)
    .flatMap((row) => rowSchema.safeParse(row).data ?? [])
    .filter(({ quote, rate }) => isUsableRate(quote, rate))
    .sort((one, other) => Date.parse(one.date) - Date.parse(other.date));

  // Some central banks publish tomorrow's rate today.
  const newest = Math.min(Date.parse(rows.at(-1)?.date ?? ''), now.getTime());
  return snapshotSchema.parse({
    base: 'USD',
    timestamp: Math.floor(newest / 1000),
    rates: Object.fromEntries(rows.map(({ quote, rate }) => [quote, rate])),
    fetchedAt: now.toISOString(),
    source: 'network',
  });
}

async function download(url: string, signal: AbortSignal): Promise<string> {
  // No `cache` option: React Native would turn it into a query parameter, which gets a 422.
  const response = await fetch(url, { signal, credentials: 'omit', referrerPolicy: 'no-referrer' });
  if (response.status !== 200) throw new Error(`Status ${response.status}`);
  const body = await response.text();
  if (body.length > LARGEST_REPLY) throw new Error('Reply too large');
  return body;
}

/** The Frankfurter v2 API. `url` must ask for USD as the base. */
export function frankfurterSource(url: string, timeoutMs = CUT_OFF_MS): RateSource {
  return {
    async fetchLatest() {
      // React Native has no AbortSignal.timeout.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        return snapshotOf(JSON.parse(await download(url, controller.signal)), new Date());
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
