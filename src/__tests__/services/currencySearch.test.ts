import { countries } from 'countries-list';

import { CURRENCIES, isCurrencyCode } from '@/services/currencies';
import countryCurrencies from '@/services/currencies/countryCurrencies.json';
import { EVERYDAY_NAMES } from '@/services/currencies/everydayNames';
import { pickerItems } from '@/services/currencies/search';

const found = (query, favourites = []) =>
  pickerItems(query, favourites).map((item) => item.code ?? item);

test.each([
  ['krona', 'ISK SEK'],
  ['  KRÓNA\u00a0', 'ISK SEK'],
  ['kro\u0301na', 'ISK SEK'],
  ['gbp', 'GBP'],
  ['ＧＢＰ', 'GBP'],
  ['złoty', 'PLN'],
  ['pa’anga', 'TOP'],
  ['sao  tome', 'STN'],
  ['franc swiss', 'CHF'],
  ['bosnia herzegovina', 'BAM'],
  ['Bosnia–Herzegovina', 'BAM'],
  ['Mexico', 'MXN'],
  ['mexico pesos', 'MXN'],
  ['Germany', 'EUR'],
  ['China', 'CNY'],
  ['Turkey', 'TRY'],
  ['Türkiye', 'TRY'],
  ['Switzerland', 'CHF'],
  ['U.S.A.', 'USD'],
  ['sterling', 'GBP'],
  ['pounds sterling', 'GBP'],
  ['euros', 'EUR'],
  ['Euro (EUR)', 'EUR'],
  ['the Netherlands', 'EUR'],
  ['St. Lucia', 'XCD'],
  ['Antigua & Barbuda', 'XCD'],
  ['Côte d’Ivoire', 'XOF'],
  ['hongkong', 'HKD'],
  ['hongkong dollars', 'HKD'],
  ['rupee srilanka', 'LKR'],
  ['swissfrancs', 'CHF'],
  ['Ice land', 'ISK'],
  ['Trinidad an', 'TTD'],
  ['trinidad&tob', 'TTD'],
  ['trinidadtobago', 'TTD'],
  ['St. Vincent & th', 'XCD'],
  ['Democratic Republic of Congo', 'CDF'],
  ['El Salvador', 'USD SVC'],
  ['Salvador', 'USD SVC'],
  ['salvador colon', 'SVC'],
  ['Timor Leste', 'USD'],
  ['\u202aJapan?\u202c', 'JPY'],
  ['uk', 'GBP UAH'],
  ['ron', 'RON DKK ISK NOK SEK'],
  ['pakistan', 'PKR'],
  ['germany france', ''],
  ['*', ''],
])('"%s" finds %s', (query, codes) => {
  expect(found(query).join(' ')).toBe(codes);
});

test.each([
  ['USA', 'USD'],
  ['us dollars', 'USD'],
  ['dollars', 'USD'],
  ['£', 'GBP'],
  ['india', 'INR'],
  ['ireland', 'EUR'],
  ['niger', 'XOF'],
  ['guinea', 'GNF'],
  ['zimbabwe', 'ZWG'],
  ['rus', 'RUB'],
  ['and', 'EUR'],
])('"%s" puts %s first', (query, code) => {
  expect(found(query)[0]).toBe(code);
});

test('every code and name puts its currency first, and every other name finds it', () => {
  for (const { code, name } of CURRENCIES) {
    expect([found(code)[0], found(name)[0], found(`${name}s`)[0]]).toEqual([code, code, code]);
    expect(Object.values(countryCurrencies).flat()).toContain(code);
  }
  for (const [code, names] of Object.entries(EVERYDAY_NAMES)) {
    for (const name of names) expect(found(name)).toContain(code);
  }
});

test('every country puts its everyday currency first, whichever is a favourite', () => {
  for (const { name, currency } of Object.values(countries)) {
    const [everyday, ...others] = currency.filter(isCurrencyCode);
    for (const query of [name, name.replaceAll(' ', '')]) {
      expect([query, found(query, others)[0]]).toEqual([query, everyday]);
    }
  }
});

test("every start of a country's name, spaced or not, finds its currencies, everyday first", () => {
  const missed = Object.entries(countryCurrencies).flatMap(([name, codes]) => {
    const starts = Array.from(name, (_, index) => name.slice(0, index + 1));
    const queries = new Set([...starts, ...starts.map((start) => start.replaceAll(' ', ''))]);
    return [...queries].filter((query) => {
      const own = found(query).filter((code) => codes.includes(code));
      // One letter points at no one country: R is Rhodesia's start, but also the rand's.
      return own.length < codes.length || (query.length > 1 && own[0] !== codes[0]);
    });
  });
  expect(missed).toEqual([]);
});

test('favourites are pinned until something is typed, and then lead only their equals', () => {
  expect(found(' ', ['JPY', 'GBP']).slice(0, 5).join()).toBe('Favourites,GBP,JPY,A to Z,AED');
  expect(found('ron', ['SEK']).join(' ')).toBe('RON SEK DKK ISK NOK');
});
