import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { createSaver, historyAdapter } from '@/services/storage';
import { useStore } from '@/store';

import { launch, notify, restart, spoken, store, type } from '../support/app';
import { device, sizeOf } from '../support/device';
import { historyOf, LONGEST_ENTRY } from '../support/historyOf';
import { allowLoggedFailures } from '../support/logs';

beforeEach(allowLoggedFailures);

const bytesOf = (keys) =>
  keys.reduce((total, key) => total + Buffer.byteLength(device.stored.get(key) ?? ''), 0);

/** One run of the app, as far as its history goes. */
async function open() {
  const app = { history: [], hasUnreadableHistory: false };
  const adapter = historyAdapter({
    getEntries: () => app.history,
    setState: (view) => Object.assign(app, view),
  });
  const saver = createSaver(adapter);
  await saver.load();
  return Object.assign(app, saver, {
    add(...entries) {
      app.history = [...entries, ...app.history].slice(0, 500);
      return saver.save();
    },
    erase: (id) => saver.enqueue(() => adapter.erase(id)),
    clear: () => saver.enqueue(adapter.clear),
  });
}

test('with 500 entries, a digit leaves the history alone and = writes a tenth of it at most', async () => {
  store('history', historyOf(500));
  const whole = bytesOf(['history']);
  await launch();
  device.writes = [];
  await type('12+3');
  expect(new Set(device.writes)).toEqual(new Set(['calculation']));
  await type('=');
  const written = device.writes.filter((key) => key !== 'calculation');
  expect(bytesOf(written)).toBeLessThan(whole / 10);
  expect((await open()).history).toEqual(useStore.getState().history);
});

test('500 of the longest sums are all read again, from under Android’s 6 MB', async () => {
  const entries = historyOf(530, LONGEST_ENTRY);
  const app = await open();
  for (const entry of [...entries].reverse()) await app.add(entry);
  expect(await open()).toMatchObject({
    history: entries.slice(0, 500),
    hasUnreadableHistory: false,
  });
  const bytes = bytesOf([...device.stored.keys()]);
  expect(bytes).toBeGreaterThan(2 * 1024 * 1024);
  expect(bytes).toBeLessThan(5 * 1024 * 1024);
  expect(device.stored.size).toBeLessThanOrEqual(21);
});

test.each([0, 1, 2, 3])('a split that stops after %i writes loses nothing', async (writes) => {
  const entries = historyOf(61);
  store('history', entries.slice(1));
  const { setItem } = AsyncStorage;
  const dying = jest
    .spyOn(AsyncStorage, 'setItem')
    .mockImplementation((key, value) =>
      device.writes.length === writes ? new Promise(() => {}) : setItem(key, value)
    );
  void (await open()).retry();
  await jest.advanceTimersByTimeAsync(1);
  expect(device.stored.size).toBe(1 + writes);
  dying.mockRestore();

  const app = await open();
  expect(app.history).toEqual(entries.slice(1));
  await app.erase(entries.pop().id);
  await app.add(entries[0]);
  await app.retry();
  expect((await open()).history).toEqual(entries);
  expect(device.stored.get('history')).toBe('{"version":2,"data":[]}');
});

describe('with too little space to split a version 1 history', () => {
  const entries = historyOf(200);
  const pageKeys = () => [...device.stored.keys()].filter((key) => key.startsWith('history/'));

  beforeEach(() => {
    device.isConnected = false;
    store('history', entries);
    device.capacity = 1.5 * sizeOf(device.stored);
  });

  test('no half-written copy stays, saving goes on, and the split waits for space', async () => {
    await launch();
    expect(pageKeys()).toEqual([]);
    await type('6*7=');
    await restart();
    expect(useStore.getState().history).toMatchObject([{ result: '42' }, ...entries]);
    expect(spoken().join()).not.toContain("Couldn't save");

    device.capacity = null;
    await notify(device.appStateListeners, 'active');
    expect(device.stored.get('history')).toBe('{"version":2,"data":[]}');
    expect((await open()).history).toHaveLength(201);
  });

  test('the copy that an earlier release left is removed too', async () => {
    store('history/150/sum-175', entries.slice(25, 50));
    device.capacity = sizeOf(device.stored);
    await (await open()).retry();
    expect(pageKeys()).toEqual([]);
    expect((await open()).history).toEqual(entries);
  });

  test('the pages stay if another tab has finished the split meanwhile', async () => {
    const [late, first] = [await open(), await open()];
    device.capacity = null;
    await first.retry();
    const { setItem } = AsyncStorage;
    const failing = jest.spyOn(AsyncStorage, 'setItem');
    failing.mockImplementationOnce(setItem).mockRejectedValueOnce(new Error('Out of space'));
    await late.retry();
    failing.mockRestore();
    expect((await open()).history).toEqual(entries);
  });
});

test.each([
  ['another deletion', (app) => app.erase('sum-2'), 'sum-1', ['sum-3']],
  ['its own saving', (app) => app.add(historyOf(4)[0]), 'sum-4', ['sum-3', 'sum-2', 'sum-1']],
])('an entry deleted while %s is still being written stays deleted', async (_, start, id, left) => {
  const app = await open();
  await app.add(...historyOf(3));
  const { setItem } = AsyncStorage;
  const slow = jest.spyOn(AsyncStorage, 'setItem').mockImplementation(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await setItem(key, value);
  });
  void start(app);
  await jest.advanceTimersByTimeAsync(50);
  void app.erase(id);
  await jest.advanceTimersByTimeAsync(1000);
  slow.mockRestore();
  expect((await open()).history.map((entry) => entry.id)).toEqual(left);
});

test.each([0, 24, 499])('two entries added at once to %i keep their order', async (count) => {
  const entries = historyOf(count + 2, { createdAt: '2026-10-01T00:00:00.000Z' });
  const app = await open();
  await app.add(...entries.slice(2));
  await app.add(...entries.slice(0, 2));
  expect((await open()).history).toEqual(entries.slice(0, 500));
});

test('an unreadable page costs only its own entries, and only while it is unreadable', async () => {
  const entries = historyOf(31);
  const first = await open();
  for (const entry of entries.slice(1).reverse()) await first.add(entry);
  device.unreadable.add(device.writes.at(-1));

  const second = await open();
  expect(second).toMatchObject({ history: entries.slice(6), hasUnreadableHistory: true });
  await second.add(entries[0]);
  device.unreadable.clear();
  expect((await open()).history).toEqual(entries);
});

test('whatever fails on the way, what is shown is what a restart shows', async () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'add', 'add', 'erase', 'erase', 'load', 'retry', 'clear'),
    place: fc.nat(),
    isDiskFull: fc.boolean(),
    spaceLeft: fc.constantFrom(0, 5000, 1e6),
  });
  const run = fc.asyncProperty(
    fc.constantFrom(0, 24, 498),
    fc.array(step, { maxLength: 12 }),
    async (count, steps) => {
      const unused = historyOf(count + steps.length);
      device.stored.clear();
      store('history', unused.splice(steps.length));
      const app = await open();
      for (const { action, place, isDiskFull, spaceLeft } of steps) {
        Object.assign(device, { isDiskFull, capacity: sizeOf(device.stored) + spaceLeft });
        const erasedId = app.history[place % app.history.length]?.id;
        await app[action](action === 'add' ? unused.pop() : erasedId).catch(() => {});
      }
      Object.assign(device, { isDiskFull: false, capacity: null });
      await app.retry();
      const idsOf = ({ history }) => history.map(({ id }) => id).join();
      expect(idsOf(await open())).toBe(idsOf(app));
    }
  );
  await fc.assert(run, { seed: 13, numRuns: 60 });
});
