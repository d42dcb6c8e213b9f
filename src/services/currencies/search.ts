// Not exported by the index, which start-up reads: only the picker needs this and its names.
import { memoizeWeakly } from '@/services/cache';

import { CURRENCIES, type Currency } from '.';
import countryNames from './countryNames.json';
import { EVERYDAY_NAMES } from './everydayNames';

const COUNTRY_NAMES: Record<string, readonly string[]> = countryNames;

// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', đ: 'd', ø: 'o', ı: 'i' };
const JOINING_WORDS = ['and', 'of', 'the'];

type Words = readonly string[];

function wordsOf(text: string): Words {
  const words: Words =
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f\u00ad\u200b-\u200f\ufeff.'‘’ʻ]/g, '')
      .replace(/[łđøı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .match(/[^\s\u2010-\u2015,&()"“”-]+/g) ?? [];
  // By itself, "and" may be the start of Andorra.
  return words.length > 1 ? words.filter((word) => !JOINING_WORDS.includes(word)) : words;
}

const namesOf = memoizeWeakly(({ code, name }: Currency) => ({
  /** What the currency's row shows. */
  shown: wordsOf(`${code} ${name}`),
  others: [...(COUNTRY_NAMES[code] ?? []), ...(EVERYDAY_NAMES[code] ?? [])].map(wordsOf),
}));

const isWord = (typed: string, word = ''): boolean => typed === word || typed === `${word}s`;

const startsOneOf = (typed: string, words: Words): boolean =>
  words.some((word) => word.startsWith(typed) || isWord(typed, word));

const spells = (query: Words, name: Words): boolean =>
  query.length === name.length && query.every((typed, index) => isWord(typed, name[index]));

/** Zero for no match. Each kind of match outweighs all the kinds after it together. */
function scoreOf(currency: Currency, query: Words): number {
  const { shown, others } = namesOf(currency);
  const notShown = query.filter((typed) => !startsOneOf(typed, shown));
  const kinds = [
    spells(query, shown.slice(0, 1)),
    spells(query, shown.slice(1)) || others.some((name) => spells(query, name)),
    notShown.length === 0,
    // One country at a time, or "south island" would be pieced together from several.
    others.some((name) => notShown.every((typed) => startsOneOf(typed, name))),
    notShown.every((typed) => shown.some((word) => word.includes(typed))),
  ];
  return kinds.reduce((score, isMatch) => 2 * score + Number(isMatch), 0);
}

/**
 * Those that match every word of the query, whatever its case, accents and plural s. An exact code
 * comes first, then a whole name or country, then the starts of words, then their insides.
 * Among equals, favourites lead.
 */
function searchCurrencies(text: string, favourites: readonly string[]): Currency[] {
  const query = wordsOf(text);
  const lead = ({ code }: Currency): number => Number(favourites.includes(code));
  return CURRENCIES.map((currency, index) => ({ currency, index, score: scoreOf(currency, query) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || lead(b.currency) - lead(a.currency) || a.index - b.index)
    .map(({ currency }) => currency);
}

/** A currency's row, or the heading of a group of them. */
export type PickerItem = Currency | string;

/** The best matches first or, with nothing typed, the favourites pinned above the rest. */
export function pickerItems(text: string, favourites: readonly string[]): readonly PickerItem[] {
  if (wordsOf(text).length > 0) return searchCurrencies(text, favourites);
  const pinned = CURRENCIES.filter(({ code }) => favourites.includes(code));
  const others = CURRENCIES.filter(({ code }) => !favourites.includes(code));
  if (pinned.length === 0) return others;
  return ['Favourites', ...pinned, ...(others.length > 0 ? ['A to Z', ...others] : [])];
}
