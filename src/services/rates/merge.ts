import { dateOfRate, hasDatedRate, type RateSnapshot } from './snapshot';

function replaces(offered: RateSnapshot, inUse: RateSnapshot, code: string, now: number): boolean {
  if (!hasDatedRate(offered, code)) return false;
  if (!hasDatedRate(inUse, code)) return true;
  const dateInUse = dateOfRate(inUse, code);
  // A date that has yet to come may be wrong, and would keep out every reply until then.
  return dateOfRate(offered, code) >= dateInUse || dateInUse > now / 1000;
}

/** False when `offered` would replace none of the rates in use. */
export function isUpdateOf(inUse: RateSnapshot, offered: RateSnapshot, now: number): boolean {
  return Object.keys(inUse.rates).some((code) => replaces(offered, inUse, code, now));
}

/**
 * Currency by currency, the later of the two rates with its date. `offered` also wins a tie, and
 * against a rate that is dated after `now`, in milliseconds.
 */
export function mergeRates(inUse: RateSnapshot, offered: RateSnapshot, now: number): RateSnapshot {
  const rates = { ...offered.rates, ...inUse.rates };
  const dates: Record<string, number> = {};
  for (const code of Object.keys(rates)) {
    const winner = replaces(offered, inUse, code, now) ? offered : inUse;
    if (!hasDatedRate(winner, code)) continue;
    rates[code] = winner.rates[code]!;
    dates[code] = dateOfRate(winner, code);
  }
  const origin = isUpdateOf(inUse, offered, now) ? offered : inUse;
  return { ...origin, timestamp: Math.max(...Object.values(dates)), rates, dates };
}
