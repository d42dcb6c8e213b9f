import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';

import { BUNDLED_SNAPSHOT } from '@/services/rates';
import { useStore } from '@/store';

import {
  launch,
  notify,
  press,
  restart,
  setConnected,
  spoken,
  store,
  textOf,
  textsOf,
  type,
  wait,
} from '../support/app';
import { device } from '../support/device';
import { providerReply } from '../support/providerReply';
import { allowLoggedFailures } from '../support/logs';

beforeEach(allowLoggedFailures);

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

test('a body that never ends, as after an abort on Android, is given up after 10 seconds', async () => {
  device.reply = async () => ({ status: 200, text: () => new Promise(() => {}) });
  await launch();
  await press('tab-settings', 'rates-refresh');
  await wait(10_000);
  expect([textOf('rates-refresh'), textOf('toast')]).toEqual(['Refresh rates now', FAILED]);
});

test('a request that hangs is replaced when the signal returns', async () => {
  const { reply } = device;
  device.reply = stall;
  await launch();
  await setConnected(false);
  device.reply = reply;
  await setConnected(true);
  expect(await rateLine()).toBe('1 USD = 0.9200 EUR');
  await wait(10_000);
  expect(spoken()).not.toContain(FAILED);
});

describe('a failed automatic refresh', () => {
  beforeEach(() => (device.reply = replyWith({}, 503)));

  test.each(['tab-converter', 'tab-settings'])('waits for %s, and is told once', async (tab) => {
    await launch();
    await press('open-history', 'nav-back');
    expect(textsOf('toast')).toEqual([]);
    await press(tab);
    expect(textsOf('toast')).toEqual([FAILED]);
    await press('tab-calculator');
    expect(textsOf('toast')).toEqual([]);
    await press(tab);
    expect(textsOf('toast')).toEqual([]);
  });

  test('is told at once on the Converter', async () => {
    device.reply = stall;
    await launch();
    await press('tab-converter');
    await wait(10_000);
    expect(textsOf('toast')).toEqual([FAILED]);
  });

  test('is not told offline', async () => {
    await launch();
    await setConnected(false);
    await press('tab-converter');
    expect(textsOf('toast')).toEqual([]);
  });

  test('is not told once a later one has worked', async () => {
    await launch();
    device.reply = replyWith(providerReply());
    await returnAfter(1000);
    await press('tab-converter');
    expect(textsOf('toast')).toEqual([]);
  });
});

test('fetched rates outlast a clock that is set back', async () => {
  await launch();
  device.isConnected = false;
  jest.setSystemTime(Date.now() - 72 * HOUR);
  await restart();
  expect(await rateLine()).toBe('1 USD = 0.9200 EUR');
});

test('stored rates with a future date give way to the next reply', async () => {
  device.reply = replyWith(providerReply({ EUR: 5 }, '2099-01-01'));
  await launch();
  await restart();
  expect(await rateLine()).toBe('1 USD = 5.0000 EUR');
  expect(textOf('rates-date')).toContain('1 Jan 2099');
  device.reply = replyWith(providerReply());
  await returnAfter(7 * HOUR);
  expect(await rateLine()).toBe('1 USD = 0.9200 EUR');
});

describe('with the clock before the date of the bundled rates', () => {
  beforeEach(() => jest.setSystemTime(BUNDLED_SNAPSHOT.timestamp * 1000 - 2400 * HOUR));

  test('a reply that has replaced them is still in use after a restart', async () => {
    await launch();
    device.isConnected = false;
    await restart();
    expect(await rateLine()).toBe('1 USD = 0.9200 EUR');
  });

  test('they still replace the older rates that an earlier release stored', async () => {
    const { timestamp, rates } = BUNDLED_SNAPSHOT;
    store('rates', { ...BUNDLED_SNAPSHOT, timestamp: timestamp - 1, rates: { ...rates, EUR: 5 } });
    device.isConnected = false;
    await launch();
    expect(useStore.getState().snapshot.rates.EUR).toBe(rates.EUR);
  });
});

describe('version 1 rates', () => {
  function storeRates(timestamp, fetchedSeconds = timestamp) {
    const rates = { ...BUNDLED_SNAPSHOT.rates, EUR: 5, GBP: undefined, KPW: 130 };
    const fetchedAt = new Date(fetchedSeconds * 1000).toISOString();
    store('rates', { base: 'USD', timestamp, rates, fetchedAt, source: 'network' });
  }
  const { timestamp: bundledDate, rates: bundled } = BUNDLED_SNAPSHOT;
  const DAY = 24 * 3600;

  test.each([
    ['newer', [bundledDate + DAY], { EUR: 5, GBP: bundled.GBP, KPW: 130 }, 'network'],
    ['older', [bundledDate - DAY], { EUR: bundled.EUR, KPW: 130 }, 'bundled'],
    ['damaged', [bundledDate + 1e9, bundledDate], { EUR: bundled.EUR }, 'bundled'],
  ])('with a %s date merge with the bundled ones', async (_, times, rates, source) => {
    storeRates(...times);
    device.isConnected = false;
    await launch();
    expect(useStore.getState().snapshot).toMatchObject({ rates, source });
  });

  test('dated with a time of day give way to a reply of that day', async () => {
    storeRates(Date.now() / 1000 - 7 * 3600);
    await launch();
    expect(await rateLine()).toBe('1 USD = 0.9200 EUR');
  });
});
