// Not exported by the index, which start-up reads: only the picker needs this and its names.
import { memoizeWeakly } from '@/services/cache';

import { CURRENCIES, type Currency } from '.';
import countryCurrencies from './countryCurrencies.json';
import { EVERYDAY_NAMES } from './everydayNames';
import { isJoiningWord, unspacedForms, wordsOf } from './words';

/** A name or a query, ready to compare. */
interface Phrase {
  /** Without the joining words. */
  readonly words: readonly string[];
  readonly unspaced: readonly string[];
}

function readName(name: string): Phrase {
  const words = wordsOf(name);
  return { words: words.filter((word) => !isJoiningWord(word)), unspaced: unspacedForms(words) };
}

function readQuery(text: string): Phrase {
  const typed = wordsOf(text);
  // By itself, "and" may be the start of Andorra.
  const words = typed.every(isJoiningWord) ? typed : typed.filter((word) => !isJoiningWord(word));
  return { words, unspaced: Array.from(new Set([typed.join(''), words.join('')])) };
}

/** By code, the countries where it is the everyday currency, and those where it is only accepted. */
const MAIN_COUNTRIES: Record<string, string[]> = {};
const OTHER_COUNTRIES: Record<string, string[]> = {};
for (const [country, codes] of Object.entries(countryCurrencies)) {
  codes.forEach((code, index) => {
    const countries = index === 0 ? MAIN_COUNTRIES : OTHER_COUNTRIES;
    (countries[code] ??= []).push(country);
  });
}

const namesOf = memoizeWeakly(({ code, name }: Currency) => {
  const own = readName(name);
  const more = [...(MAIN_COUNTRIES[code] ?? []), ...(EVERYDAY_NAMES[code] ?? [])];
  return {
    /** The words that the currency's row shows, its code first. */
    shown: [code.toLowerCase(), ...own.words],
    main: [own, ...more.map(readName)],
    other: (OTHER_COUNTRIES[code] ?? []).map(readName),
  };
});

const isOneOf = (typed: string, words: readonly string[]): boolean =>
  words.includes(typed) || (typed.endsWith('s') && words.includes(typed.slice(0, -1)));

const startsOneOf = (typed: string, words: readonly string[]): boolean =>
  words.some((word) => word.startsWith(typed)) || isOneOf(typed, words);

/** Zero for no match. Each kind of match outweighs all the kinds after it together. */
function scoreOf(currency: Currency, { words, unspaced }: Phrase): number {
  const { shown, main, other } = namesOf(currency);
  const notShown = words.filter((typed) => !startsOneOf(typed, shown));

  const isWhole = (name: Phrase): boolean => unspaced.some((all) => isOneOf(all, name.unspaced));
  const isBegun = (name: Phrase): boolean =>
    unspaced.some((all) => startsOneOf(all, name.unspaced));
  // One name at a time, or "south island" would be pieced together from several countries.
  const hasTheRest = (name: Phrase): boolean =>
    notShown.every((typed) => startsOneOf(typed, name.words) || startsOneOf(typed, name.unspaced));

  const kinds = [
    unspaced.some((all) => isOneOf(all, shown.slice(0, 1))),
    ...mainFirst(isWhole),
    notShown.length === 0,
    ...mainFirst(isBegun),
    ...mainFirst(hasTheRest),
    notShown.every((typed) => shown.some((word) => word.includes(typed))),
  ];
  return kinds.reduce((score, isMatch) => 2 * score + Number(isMatch), 0);

  /** Two kinds from one test: it holds for a main name, and it holds for any name. */
  function mainFirst(test: (name: Phrase) => boolean): boolean[] {
    const isMain = main.some(test);
    return [isMain, isMain || other.some(test)];
  }
}

/**
 * Those that match the query, whatever its case, accents, spaces and plural s. An exact code comes
 * first, then a whole name or country, then the starts of words, then their insides. A country's
 * everyday currency leads its others, and among equals favourites lead.
 */
function searchCurrencies(text: string, favourites: readonly string[]): Currency[] {
  const query = readQuery(text);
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
