// From the provider's reply, over a real connection, to what the converter reads.
import { once } from 'node:events';

import { createStore } from 'zustand/vanilla';

import { DEFAULT_CONVERTER } from '@/services/converter';
import { BUNDLED_SNAPSHOT } from '@/services/rates';
import { deviceSlice } from '@/store/slices/deviceSlice';
import { noticesSlice } from '@/store/slices/noticesSlice';
import { ratesSlice, selectRatesDate, selectRatesWarning } from '@/store/slices/ratesSlice';

import { loopbackProvider } from '../support/loopbackProvider';
import { providerReply } from '../support/providerReply';

jest.mock('expo-constants', () => ({}));

const UPDATED = 'Rates updated';
const FAILED = "Couldn't update rates";
const OLD = 'over 7 days old';
const AHEAD = 'in the future';
const DAY = 24 * 3600;
const TODAY = BUNDLED_SNAPSHOT.timestamp + 100 * DAY;

const dateIn = (days) => new Date((TODAY + days * DAY) * 1000).toISOString().slice(0, 10);
const replyOf = (days, rates = {}) => providerReply(rates, dateIn(days));
const withDate = (reply, quote, days) =>
  reply.map((row) => (row.quote === quote ? { ...row, date: dateIn(days) } : row));
const setClock = (days) =>
  jest.spyOn(Date, 'now').mockReturnValue((TODAY + (days + 0.5) * DAY) * 1000);

const provider = loopbackProvider();
const realFetch = fetch;
let store;

beforeEach(() => {
  jest.spyOn(global, 'fetch').mockImplementation((_, init) => realFetch(provider.url, init));
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setClock(0);
  store = createStore((...api) => ({
    ...deviceSlice(...api),
    ...noticesSlice(...api),
    ...ratesSlice(...api),
  }));
});
afterEach(() => jest.restoreAllMocks());

const answerWith = (reply) =>
  (provider.respond = (response) => response.end(JSON.stringify(reply)));

async function refreshWith(reply) {
  answerWith(reply);
  await store.getState().refreshRates('manual');
  return store.getState().toast.message;
}

/** The rate of `toCode`, the pair's date in days from today, and its warning. */
function shown(fromCode, toCode) {
  const state = { ...store.getState(), converter: { ...DEFAULT_CONVERTER, fromCode, toCode } };
  const days = (selectRatesDate(state) - TODAY) / DAY;
  return [state.snapshot.rates[toCode], days, selectRatesWarning(state)];
}

test('a pair has the date of its older rate, USD aside', async () => {
  await refreshWith(withDate(withDate(replyOf(0, { JPY: 150 }), 'EUR', -13), 'USD', -30));
  expect(shown('USD', 'EUR')).toEqual([0.92, -13, OLD]);
  expect(shown('EUR', 'JPY')).toEqual([150, -13, OLD]);
  expect(shown('USD', 'JPY')).toEqual([150, 0, null]);
  expect(shown('USD', 'USD')).toEqual([1, 0, null]);
  expect(shown('USD', 'KPW')).toEqual([undefined, 0, null]);
});

test.each([
  ['missing', () => replyOf(0).filter(({ quote }) => quote !== 'EUR')],
  ['null', () => replyOf(0, { EUR: null })],
  ['1e308', () => replyOf(0, { EUR: 1e308 })],
  ['older', () => withDate(replyOf(0), 'EUR', -10)],
])('a rate that is %s leaves the one in use, with its date', async (_, reply) => {
  await refreshWith(replyOf(-9, { EUR: 0.5 }));
  expect(await refreshWith(reply())).toBe(UPDATED);
  expect(shown('USD', 'EUR')).toEqual([0.5, -9, OLD]);
  expect(shown('JPY', 'USD')).toEqual([1, 0, null]);
});

test('a row dated tomorrow does not keep out the next reply, however far the rate moved', async () => {
  await refreshWith(withDate(replyOf(0), 'EUR', 1));
  expect(await refreshWith(replyOf(0, { EUR: 9 }))).toBe(UPDATED);
  expect(shown('USD', 'EUR')).toEqual([9, 0, null]);
});

test('a row dated decades ahead does not make old rates look new', async () => {
  await refreshWith(withDate(replyOf(-20), 'JPY', 26_000));
  expect(shown('USD', 'EUR')).toEqual([0.92, -20, OLD]);
});

test('a reply of older rates fails, even if it has a currency that had no rate', async () => {
  await refreshWith(replyOf(0));
  const { snapshot } = store.getState();
  expect(await refreshWith(replyOf(-1, { EUR: 2, KPW: 130 }))).toBe(FAILED);
  expect(store.getState().snapshot).toBe(snapshot);
});

test.each([
  [1, null],
  [7, null],
  [8, AHEAD],
  [26_000, AHEAD],
])(
  'a reply dated %i days ahead shows that date, and gives way to the next',
  async (days, warning) => {
    await refreshWith(replyOf(days, { EUR: 5 }));
    expect(shown('USD', 'EUR')).toEqual([5, days, warning]);
    expect(await refreshWith(replyOf(-3))).toBe(UPDATED);
    expect(shown('USD', 'EUR')).toEqual([0.92, -3, null]);
    expect(shown('USD', 'USD')).toEqual([1, -3, null]);
  }
);

test("on a Monday, a fresh row counts though the rest are Friday's", async () => {
  await refreshWith(replyOf(-3, { EUR: 0.5, JPY: 150 }));
  await refreshWith(withDate(replyOf(-3, { JPY: 150 }), 'EUR', 0));
  expect(shown('USD', 'EUR')).toEqual([0.92, 0, null]);
  expect(shown('EUR', 'JPY')).toEqual([150, -3, null]);
});

test.each([
  [-365, AHEAD],
  [365, OLD],
])('with the clock out by %i days, rates update and keep their own date', async (days, warning) => {
  setClock(days);
  expect(await refreshWith(replyOf(0))).toBe(UPDATED);
  expect(shown('USD', 'EUR')).toEqual([0.92, 0, warning]);
  setClock(0);
  expect(shown('USD', 'EUR')).toEqual([0.92, 0, null]);
});

test('a new connection closes the hanging request, and the user hears how the next ends', async () => {
  const hanging = new Promise((resolve) => (provider.respond = resolve));
  const first = store.getState().refreshRates('manual');
  const closed = once(await hanging, 'close');
  answerWith(replyOf(0));
  await Promise.all([store.getState().refreshRatesAnew(), first, closed]);
  expect(provider.requests).toHaveLength(2);
  expect(store.getState()).toMatchObject({ refresh: null, toast: { message: UPDATED } });
});
