import { z } from 'zod/v3';

import { isUsableRate, snapshotSchema, type RateSnapshot, type RateSource } from './snapshot';
import { UNCACHED } from './uncached';

const CUT_OFF_MS = 10_000;
const LARGEST_REPLY_BYTES = 1_000_000;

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
  const rows = replySchema
    .parse(reply)
    .flatMap((row) => rowSchema.safeParse(row).data ?? [])
    .filter(({ quote, rate }) => isUsableRate(quote, rate))
    // Oldest first, so that of two rows for one currency the later counts.
    .sort((one, other) => one.date - other.date);

  return snapshotSchema.parse({
    base: 'USD',
    timestamp: rows.at(-1)?.date,
    rates: Object.fromEntries(rows.map(({ quote, rate }) => [quote, rate])),
    dates: Object.fromEntries(rows.map(({ quote, date }) => [quote, date])),
    fetchedAt: now.toISOString(),
    source: 'network',
  });
}

async function download(url: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(url, {
    // The provider's ETag follows only its newest date, so revalidating could give old rows.
    ...UNCACHED,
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
