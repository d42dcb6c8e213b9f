import { CURRENCIES } from '@/services/currencies';
import countryNames from '@/services/currencies/countryNames.json';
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
    expect(countryNames[code].length).toBeGreaterThan(0);
  }
  for (const [code, names] of [countryNames, EVERYDAY_NAMES].flatMap(Object.entries)) {
    for (const name of names) expect(found(name)).toContain(code);
  }
});

test('favourites are pinned until something is typed, and then lead only their equals', () => {
  expect(found(' ', ['JPY', 'GBP']).slice(0, 5).join()).toBe('Favourites,GBP,JPY,A to Z,AED');
  expect(found('ron', ['SEK']).join(' ')).toBe('RON SEK DKK ISK NOK');
});
