import { createServer } from 'node:http';

import { frankfurterSource } from '@/services/rates/frankfurter';

import { providerReply } from '../support/providerReply';

const GOOD = providerReply({}, '2026-10-16');
const row = (quote, rate, fields) => ({ date: '2026-10-16', base: 'USD', quote, rate, ...fields });

let respond;
const server = createServer((request, response) => respond(response, request));
beforeAll(() => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function fetchFrom(handler, timeoutMs) {
  respond = handler;
  const url = `http://127.0.0.1:${server.address().port}/v2/rates?base=USD`;
  return frankfurterSource(url, timeoutMs).fetchLatest();
}

const text =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(body);
const json = (body, status) => text(JSON.stringify(body), status);

test('a plain GET gives a snapshot of the newest date', async () => {
  let seen;
  const snapshot = await fetchFrom((response, request) => {
    seen = request;
    json([row('KPW', 130, { date: '2026-10-17' }), ...GOOD])(response);
  });
  expect([seen.method, seen.url, seen.headers.cookie]).toEqual([
    'GET',
    '/v2/rates?base=USD',
    undefined,
  ]);
  expect(snapshot).toMatchObject({
    base: 'USD',
    source: 'network',
    timestamp: Date.parse('2026-10-17T00:00Z') / 1000,
    rates: { USD: 1, EUR: 0.92, KPW: 130 },
  });
});

test('a date still to come is capped at now', async () => {
  const { timestamp, fetchedAt } = await fetchFrom(json(providerReply({}, '2999-01-01')));
  expect(timestamp).toBe(Math.floor(Date.parse(fetchedAt) / 1000));
});

test.each([[[]], [[row('USD', 3)]]])('USD is 1 whatever its row says: %j', async (usdRows) => {
  const { rates } = await fetchFrom(
    json([...GOOD.filter(({ quote }) => quote !== 'USD'), ...usdRows])
  );
  expect(rates.USD).toBe(1);
});

test('bad rows and unlisted currencies are left out, dates and all', async () => {
  const bad = [
    ...[0, -1, '2', null].map((rate) => row('KPW', rate)),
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
