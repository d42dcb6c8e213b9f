import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { historyKeeper } from '@/services/storage';
import { useStore } from '@/store';

import { launch, store, type } from '../support/app';
import { device } from '../support/device';
import { historyOf, LONGEST_ENTRY } from '../support/historyOf';

const bytesOf = (keys) =>
  keys.reduce((total, key) => total + Buffer.byteLength(device.stored.get(key) ?? ''), 0);

/** One run of the app, as far as its history goes. */
async function open() {
  const app = { history: [], hasUnreadableHistory: false };
  const keeper = historyKeeper({
    entries: () => app.history,
    show: (view) => Object.assign(app, view),
  });
  await keeper.load();
  function add(entry) {
    app.history = [entry, ...app.history].slice(0, 500);
    return keeper.save(false);
  }
  return Object.assign(app, keeper, { add });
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

test('500 of the longest sums are all read again, from well under Android’s 6 MB', async () => {
  const entries = historyOf(530, LONGEST_ENTRY);
  const app = await open();
  for (const entry of [...entries].reverse()) await app.add(entry);
  expect(await open()).toMatchObject({
    history: entries.slice(0, 500),
    hasUnreadableHistory: false,
  });
  const bytes = bytesOf([...device.stored.keys()]);
  expect(bytes).toBeGreaterThan(2 * 1024 * 1024);
  expect(bytes).toBeLessThan(2.5 * 1024 * 1024);
  expect(device.stored.size).toBeLessThanOrEqual(21);
});

test.each([0, 1, 2, 3])('a split that stops after %i writes loses nothing', async (writes) => {
  const entries = historyOf(61);
  store('history', entries.slice(1));
  const { setItem } = AsyncStorage;
  const dying = jest.spyOn(AsyncStorage, 'setItem').mockImplementation(async (key, value) => {
    if (device.writes.length === writes) throw new Error('Killed');
    await setItem(key, value);
  });
  await expect((await open()).save(false)).rejects.toThrow('Killed');
  dying.mockRestore();

  const app = await open();
  expect(app.history).toEqual(entries.slice(1));
  await app.erase(entries.pop().id);
  await app.add(entries[0]);
  expect((await open()).history).toEqual(entries);
  expect(device.stored.get('history')).toBe('{"version":2,"data":[]}');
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
    action: fc.constantFrom('add', 'add', 'add', 'erase', 'erase', 'load', 'clear'),
    place: fc.nat(),
    isDiskFull: fc.boolean(),
  });
  const run = fc.asyncProperty(
    fc.constantFrom(0, 24, 498),
    fc.array(step, { maxLength: 12 }),
    async (count, steps) => {
      const unused = historyOf(count + steps.length);
      device.stored.clear();
      store('history', unused.splice(steps.length));
      const app = await open();
      for (const { action, place, isDiskFull } of steps) {
        device.isDiskFull = isDiskFull;
        const erasedId = app.history[place % app.history.length]?.id;
        await app[action](action === 'add' ? unused.pop() : erasedId).catch(() => {});
      }
      device.isDiskFull = false;
      await app.save(true);
      const idsOf = ({ history }) => history.map(({ id }) => id).join();
      expect(idsOf(await open())).toBe(idsOf(app));
    }
  );
  await fc.assert(run, { seed: 13, numRuns: 60 });
});
