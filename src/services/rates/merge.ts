import { dateOfRate, hasDatedRate, type RateSnapshot } from './snapshot';

function supersedes(offered: RateSnapshot, inUse: RateSnapshot, code: string): boolean {
  if (!hasDatedRate(offered, code)) return false;
  return !hasDatedRate(inUse, code) || dateOfRate(offered, code) >= dateOfRate(inUse, code);
}

/** False when every rate that both have is older in `offered`. */
export function isUpdateOf(inUse: RateSnapshot, offered: RateSnapshot): boolean {
  return Object.keys(inUse.rates).some((code) => supersedes(offered, inUse, code));
}

/** Currency by currency, the later of the two rates with its date. `offered` wins a tie. */
export function mergeRates(inUse: RateSnapshot, offered: RateSnapshot): RateSnapshot {
  const rates = { ...offered.rates, ...inUse.rates };
  const dates: Record<string, number> = {};
  for (const code of Object.keys(rates)) {
    const later = supersedes(offered, inUse, code) ? offered : inUse;
    if (!hasDatedRate(later, code)) continue;
    rates[code] = later.rates[code]!;
    dates[code] = dateOfRate(later, code);
  }
  const origin = isUpdateOf(inUse, offered) ? offered : inUse;
  return { ...origin, timestamp: Math.max(...Object.values(dates)), rates, dates };
}
