import { convert, DEFAULT_CONVERTER, writeRateLine } from '@/services/converter';
import { CURRENCIES } from '@/services/currencies';
import { typed } from '@/services/numbers';
import { snapshotSchema } from '@/services/rates/snapshot';

import bundled from '../../../assets/bundled-rates.json';
import { readTable } from '../support/engine';

const RATES = { USD: 1, EUR: 0.92, JPY: 157.3, KWD: 0.3075, IRR: 1265000, CHF: 0.99996, GBP: 0.5 };

test.each([
  ['100', 'USD', 'EUR', '92.00'],
  ['100', 'USD', 'JPY', '15730'],
  ['1', 'USD', 'KWD', '0.308'],
  ['-1', 'USD', 'KWD', '−0.308'],
  ['2.01', 'USD', 'GBP', '1.01'],
  ['-0.001', 'USD', 'EUR', '0.00'],
  ['', 'USD', 'EUR', '0.00'],
  ['1000000000000', 'IRR', 'EUR', '727272.73'],
  ['999999999999999', 'USD', 'EUR', '919999999999999.08'],
  ['1000000000', 'USD', 'IRR', '1.265e15'],
  ['12.345', 'EUR', 'EUR', '12.35'],
  ['1', 'USD', 'KPW', 'rate unavailable'],
  ['1', 'KPW', 'USD', 'rate unavailable'],
])('%s %s in %s is %s', (amount, fromCode, toCode, text) => {
  const state = { ...DEFAULT_CONVERTER, fromCode, toCode, amount: typed(amount) };
  expect(convert(state, RATES).text).toBe(text);
});

test('a result past the calculator’s range gives its message', () => {
  const state = { ...DEFAULT_CONVERTER, toCode: 'JPY', amount: typed('1'.padEnd(100, '0')) };
  expect(convert(state, RATES)).toMatchObject({
    text: 'Number too large',
    decimalText: null,
  });
});

test.each([
  ['USD', 'EUR', '0.9200'],
  ['EUR', 'USD', '1.0870'],
  ['USD', 'JPY', '157.3000'],
  ['IRR', 'EUR', '0.0000007273'],
  ['USD', 'CHF', '1.0000'],
  ['KPW', 'KPW', '1.0000'],
])('1 %s in %s reads %s', (fromCode, toCode, rate) => {
  expect(writeRateLine({ fromCode, toCode }, RATES)).toBe(`1 ${fromCode} = ${rate} ${toCode}`);
});

test('the table has the 154 currencies, with their decimals and flags', () => {
  expect(
    CURRENCIES.map(({ code, decimals, flag }) => ({
      code,
      decimals: `${decimals}`,
      flag: flag || '-',
    }))
  ).toEqual(readTable('currencies.tsv'));
});

test('the bundled snapshot is valid, and lacks only the two untrusted rates', () => {
  expect(snapshotSchema.parse(bundled)).toEqual(bundled);
  expect(CURRENCIES.map(({ code }) => code).filter((code) => !(code in bundled.rates))).toEqual([
    'KPW',
    'SYP',
  ]);
});
