import { oncePer } from '@/services/cache';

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

// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', đ: 'd', ø: 'o', ı: 'i' };

function simplify(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b\ufeff.'’ʻ]/g, '')
    .replace(/[łđøı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const searchTextOf = oncePer(({ code, name }: Currency) => simplify(`${code} ${name}`));

/** Those whose code or name holds every word of the query, whatever its case and accents. */
export function searchCurrencies(query: string): Currency[] {
  const words = simplify(query).match(/[^\s-]+/g) ?? [];
  return CURRENCIES.filter((currency) =>
    words.every((word) => searchTextOf(currency).includes(word))
  );
}

/** The picker's rows: favourites pinned above the rest, each group after its heading. */
export function pickerItems(query: string, favourites: readonly string[]): (Currency | string)[] {
  const found = searchCurrencies(query);
  const pinned = found.filter(({ code }) => favourites.includes(code));
  const others = found.filter(({ code }) => !favourites.includes(code));
  if (pinned.length === 0) return others;
  return ['Favourites', ...pinned, ...(others.length > 0 ? ['A to Z', ...others] : [])];
}
