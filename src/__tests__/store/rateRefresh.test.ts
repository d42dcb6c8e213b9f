import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';

import { BUNDLED_SNAPSHOT } from '@/services/rates';

import {
  launch,
  notify,
  press,
  restart,
  setConnected,
  spoken,
  store,
  textOf,
  type,
  wait,
} from '../support/app';
import { device } from '../support/device';
import { providerReply } from '../support/providerReply';

const HOUR = 3_600_000;
const FAILED = "Couldn't update rates";

const replyWith =
  (body, status = 200) =>
  async () => ({ status, text: async () => JSON.stringify(body) });
const stall = (_, { signal }) =>
  new Promise((__, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

async function returnAfter(ms) {
  jest.setSystemTime(Date.now() + ms);
  await notify(device.appStateListeners, 'active');
}

async function rateLine() {
  await press('tab-converter');
  return textOf('rate-line');
}

test('the one request goes to the configured URL, without cookies, and NetInfo pings nothing', async () => {
  await launch();
  expect(fetch.mock.calls).toEqual([
    [
      'https://api.frankfurter.dev/v2/rates?base=USD',
      expect.objectContaining({ credentials: 'omit' }),
    ],
  ]);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0]
  );
});

test('a launch or a return refreshes only after 6 hours', async () => {
  await launch();
  await restart();
  await returnAfter(5.9 * HOUR);
  expect(fetch).toHaveBeenCalledTimes(1);
  await returnAfter(0.2 * HOUR);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a refresh that is due runs when the signal returns', async () => {
  device.isConnected = false;
  await launch();
  await setConnected(true);
  expect(await rateLine()).toBe('1 USD = 0.9200 EUR');
  expect(screen.queryByTestId('offline-badge')).toBeNull();
});

test('the date becomes a warning after 7 days, without a restart', async () => {
  await launch();
  await setConnected(false);
  await press('tab-converter');
  await returnAfter(6 * 24 * HOUR);
  expect(textOf('rates-date')).toMatch(/^Rates as of \d+ \w{3} \d{4}, 00:00 UTC$/);
  await returnAfter(24 * HOUR);
  expect(textOf('rates-date')).toContain('over 7 days old');
});

test.each([
  ['an error status', () => (device.reply = replyWith({}, 503))],
  ['an empty reply', () => (device.reply = replyWith([]))],
  ['an older reply', () => (device.reply = replyWith(providerReply({ EUR: 2 }, '2020-01-01')))],
  ['no connection', () => setConnected(false)],
])('%s keeps the rates, and a manual refresh says so', async (_, fail) => {
  await launch();
  await fail();
  await press('tab-settings', 'rates-refresh');
  expect([textOf('toast'), spoken().at(-1)]).toEqual([FAILED, FAILED]);
  await restart();
  expect(await rateLine()).toBe('1 USD = 0.9200 EUR');
});

test('a stalled refresh holds nothing up, is not doubled, and ends after 10 seconds', async () => {
  device.reply = stall;
  await launch();
  await type('7');
  expect(textOf('calc-display')).toBe('7');
  await press('tab-settings', 'rates-refresh');
  await wait(9900);
  expect(textOf('rates-refresh')).toBe('Refreshing…');
  await wait(100);
  expect([textOf('rates-refresh'), textOf('toast')]).toEqual(['Refresh rates now', FAILED]);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each([
  ['older than the bundled ones', -1],
  ['from the far future', 1e9],
])('stored rates %s give way', async (_, seconds) => {
  const { timestamp, rates } = BUNDLED_SNAPSHOT;
  store('rates', {
    ...BUNDLED_SNAPSHOT,
    timestamp: timestamp + seconds,
    rates: { ...rates, EUR: 5 },
  });
  device.isConnected = false;
  await launch();
  expect(await rateLine()).toBe(`1 USD = ${rates.EUR.toPrecision(4)} EUR`);
});
