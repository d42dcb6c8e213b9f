import { z } from 'zod/v3';

import { DAY_SECONDS } from '@/services/dates';

import { REVALIDATION } from './revalidation';
import { isUsableRate, snapshotSchema, type RateSnapshot, type RateSource } from './snapshot';

const CUT_OFF_MS = 10_000;
const LARGEST_REPLY_BYTES = 1_000_000;
const FURTHEST_AHEAD_SECONDS = 2 * DAY_SECONDS;

const rowSchema = z.object({
  date: z
    .string()
    .date()
    .transform((day) => Date.parse(day) / 1000),
  base: z.literal('USD'),
  quote: z.string(),
  rate: z.number(),
});
const otherBaseSchema = z.object({ base: z.string().refine((base) => base !== 'USD') });
const replySchema = z
  .array(z.unknown())
  .refine((rows) => !rows.some((row) => otherBaseSchema.safeParse(row).success), 'Another base');

function snapshotOf(reply: unknown, now: Date): RateSnapshot {
  const usable = replySchema
    .parse(reply)
    .flatMap((row) => rowSchema.safeParse(row).data ?? [])
    .filter(({ quote, rate }) => isUsableRate(quote, rate))
    .sort((one, other) => one.date - other.date);

  // The clock may be wrong, so the median stands for today. Some central banks publish tomorrow's
  // rate, which under its own date would keep out the replies that follow.
  const median = usable[Math.floor((usable.length - 1) / 2)]?.date ?? 0;
  const rows = usable.filter(({ date }) => date <= median + FURTHEST_AHEAD_SECONDS);
  return snapshotSchema.parse({
    base: 'USD',
    timestamp: median,
    rates: Object.fromEntries(rows.map(({ quote, rate }) => [quote, rate])),
    dates: Object.fromEntries(rows.map(({ quote, date }) => [quote, Math.min(date, median)])),
    fetchedAt: now.toISOString(),
    source: 'network',
  });
}

async function download(url: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(url, {
    ...REVALIDATION,
    signal,
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
  });
  if (response.status !== 200) throw new Error(`Status ${response.status}`);
  const body = await response.text();
  if (new TextEncoder().encode(body).length > LARGEST_REPLY_BYTES) {
    throw new Error('Reply too large');
  }
  return body;
}

// On Android, `expo/fetch` does not reject `text()` on an abort, so the wait must end here.
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')))
  );
}

/** The Frankfurter v2 API. `url` must ask for USD as the base. */
export function frankfurterSource(url: string, timeoutMs = CUT_OFF_MS): RateSource {
  return {
    async fetchLatest(callerSignal) {
      // A timer of our own, which covers the body too and is cleared once that is read.
      const controller = new AbortController();
      const { signal } = controller;
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      callerSignal?.addEventListener('abort', () => controller.abort());
      try {
        const body = await Promise.race([rejectOnAbort(signal), download(url, signal)]);
        return snapshotOf(JSON.parse(body), new Date());
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
