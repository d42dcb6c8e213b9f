import table from './currencyTable.json';

export interface Currency {
  /** ISO 4217. */
  readonly code: string;
  readonly name: string;
  /** A key of `FLAG_ART`; empty for a currency that several countries share. */
  readonly flag: string;
  readonly decimals: number;
}

/** A to Z by code. */
export const CURRENCIES: readonly Currency[] = table;

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return BY_CODE.has(code);
}

export function currencyOf(code: string): Currency {
  const currency = BY_CODE.get(code);
  if (!currency) throw new Error(`${code} is not a listed currency`);
  return currency;
}
