import { frankfurterSource } from '@/services/rates/frankfurter';

import { loopbackProvider } from '../support/loopbackProvider';
import { providerReply } from '../support/providerReply';

const GOOD = providerReply({}, '2026-10-16');
const row = (quote, rate, fields) => ({ date: '2026-10-16', base: 'USD', quote, rate, ...fields });

const provider = loopbackProvider();

function fetchFrom(handler, timeoutMs) {
  provider.respond = handler;
  return frankfurterSource(provider.url, timeoutMs).fetchLatest();
}

const text =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(body);
const json = (body, status) => text(JSON.stringify(body), status);

const seconds = (day) => Date.parse(day) / 1000;

test('a plain GET that no cache may answer gives each rate with its date', async () => {
  const snapshot = await fetchFrom(json([row('KPW', 130, { date: '2026-10-03' }), ...GOOD]));
  const { method, url, headers } = provider.requests[0];
  expect([method, url, headers.cookie, headers['cache-control']]).toEqual([
    'GET',
    '/v2/rates?base=USD',
    undefined,
    'no-store, no-cache',
  ]);
  expect(snapshot).toMatchObject({
    base: 'USD',
    source: 'network',
    timestamp: seconds('2026-10-16'),
    rates: { USD: 1, EUR: 0.92, KPW: 130 },
    dates: { EUR: seconds('2026-10-16'), KPW: seconds('2026-10-03') },
  });
});

test.each(['2026-10-17', '2026-10-18', '2026-10-19', '2099-01-01'])(
  'a row of %s keeps its date among those of Friday 2026-10-16',
  async (date) => {
    const { rates, dates, timestamp } = await fetchFrom(json([row('KPW', 130, { date }), ...GOOD]));
    expect([rates.KPW, dates.KPW, timestamp]).toEqual([130, seconds(date), seconds(date)]);
    expect(dates.EUR).toBe(seconds('2026-10-16'));
  }
);

test('of two rows for one currency, the later counts', async () => {
  const { rates } = await fetchFrom(json([...GOOD, row('EUR', 5, { date: '2026-10-15' })]));
  expect(rates.EUR).toBe(0.92);
});

test.each([1e-6, 1e12])('a rate of %d is within the limits', async (rate) => {
  await expect(fetchFrom(json([...GOOD, row('KPW', rate)]))).resolves.toHaveProperty(
    'rates.KPW',
    rate
  );
});

test.each([[[]], [[row('USD', 3)]]])('USD is 1 whatever its row says: %j', async (usdRows) => {
  const { rates } = await fetchFrom(
    json([...GOOD.filter(({ quote }) => quote !== 'USD'), ...usdRows])
  );
  expect(rates.USD).toBe(1);
});

test('bad rows and unlisted currencies are left out, dates and all', async () => {
  const bad = [
    ...[0, -1, 9e-7, 1.1e12, 1e308, '2', null].map((rate) => row('KPW', rate)),
    row('SYP', 2, { date: '2026-02-31' }),
    row('XAU', 0.0002, { date: '2026-10-20' }),
    row('__proto__', 1),
    null,
    'row',
  ];
  const clean = await fetchFrom(json(GOOD));
  const { rates, timestamp } = await fetchFrom(json([...bad, ...GOOD]));
  expect({ rates, timestamp }).toEqual({ rates: clean.rates, timestamp: clean.timestamp });
});

test('91 rates are enough and 90 are not', async () => {
  // USD makes one more than the rows.
  await expect(fetchFrom(json(GOOD.slice(0, 90)))).resolves.toHaveProperty('rates.USD');
  await expect(fetchFrom(json(GOOD.slice(0, 89)))).rejects.toThrow('Too few rates');
});

test.each([404, 422, 429, 500, 503])('status %i fails', async (status) => {
  await expect(fetchFrom(json({ status, message: 'no' }, status))).rejects.toThrow(`${status}`);
});

test.each([
  ['HTML', text('<html>Sign in to this network</html>'), /JSON/],
  ['cut-off JSON', text(JSON.stringify(GOOD).slice(0, 5000)), /JSON/],
  ['an empty list', json([]), /Too few rates/],
  ['an object', json({ rates: {} }), /Expected array/],
  ['another base', json([...GOOD, row('GBP', 1, { base: 'EUR' })]), /Another base/],
  ['over 1 MB', text(JSON.stringify(GOOD).padEnd(1_000_001)), /too large/],
  ['over 1 MB in fewer characters', json([...GOOD, '€'.repeat(340_000)]), /too large/],
  ['a dropped connection', (response) => response.destroy(), /fetch failed/],
])('%s fails', async (_, handler, reason) => {
  await expect(fetchFrom(handler)).rejects.toThrow(reason);
});

test.each([
  ['before the headers', () => {}],
  ['in the body', (response) => response.writeHead(200).write('[')],
])('a reply that stalls %s is cut off', async (_, handler) => {
  await expect(fetchFrom(handler, 200)).rejects.toThrow(/abort/);
});
