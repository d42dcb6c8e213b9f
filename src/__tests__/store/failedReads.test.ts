import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { useStore } from '@/store';

import {
  launch,
  notify,
  press,
  restart,
  spoken,
  store,
  textOf,
  textsOf,
  type,
  typeAmount,
} from '../support/app';
import { device } from '../support/device';
import { providerReply } from '../support/providerReply';
import { allowLoggedFailures } from '../support/logs';

beforeEach(allowLoggedFailures);

const state = () => useStore.getState();

/** Restarts while `key` can't be read, and checks that nothing done meanwhile writes over it. */
async function whileUnreadable(key, meanwhile) {
  device.unreadable.add(key);
  const before = device.stored.get(key);
  await restart();
  await meanwhile();
  expect(device.stored.get(key)).toBe(before);
  device.unreadable.clear();
}

test('a read that fails once is made again straight away, with no warning', async () => {
  const failing = jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Read failed'));
  await launch({ themeId: 'amber' });
  expect(failing.mock.calls[0]).toEqual(['settings']);
  failing.mockRestore();
  expect(state().settings.themeId).toBe('amber');
  await press('tab-settings', 'haptics-off');
  await restart();
  expect(state().settings).toMatchObject({ themeId: 'amber', haptics: 'off' });
  expect(spoken().join()).not.toContain("Couldn't save");
});

test.each([
  ['a change of screen', () => press('tab-converter')],
  ['a return to the app', () => notify(device.appStateListeners, 'active')],
])('%s reads again what could not be read', async (_, occasion) => {
  await launch({ themeId: 'amber' });
  await whileUnreadable('settings', () => expect(state().settings.themeId).toBe('high_contrast'));
  await occasion();
  expect(state().settings.themeId).toBe('amber');
});

describe('what was changed meanwhile joins what was stored', () => {
  test('settings', async () => {
    await launch({ themeId: 'amber', haptics: 'strong' });
    await whileUnreadable('settings', () => press('tab-settings', 'haptics-off'));
    await press('twoDecimals');
    const expected = { themeId: 'amber', haptics: 'off', twoDecimals: true };
    expect(JSON.parse(device.stored.get('settings')).data).toMatchObject({
      settings: expected,
      customSettings: expected,
    });
  });

  test('a profile', async () => {
    await launch({ themeId: 'amber', soundsOn: true });
    await whileUnreadable('settings', () =>
      press('tab-settings', 'open-profiles', 'profile-low_sensory')
    );
    await restart();
    expect(state()).toMatchObject({
      settings: { themeId: 'amber', soundsOn: false, activeProfile: 'low_sensory' },
      customSettings: { soundsOn: true },
    });
  });

  test('a sum, which leaves the stored one to Bring back', async () => {
    await launch();
    await type('10+20+');
    await whileUnreadable('calculation', () => type('7*'));
    await type('6');
    await restart();
    expect(textOf('calc-expression')).toBe('7 × 6');
    await press('open-sum', 'sum-restore', 'nav-back');
    expect(textOf('calc-expression')).toBe('10 + 20 +');
  });

  test.each([
    ['an amount and a favourite', [], ['GBP', 'JPY']],
    ['a pair of currencies', ['converter-swap'], ['EUR', 'USD']],
  ])('%s', async (_, presses, [fromCode, toCode]) => {
    store('converter', { fromCode: 'GBP', toCode: 'JPY', amount: '9', favourites: ['CHF'] });
    await launch();
    await whileUnreadable('converter', async () => {
      await press('tab-converter', ...presses);
      await typeAmount('5');
      act(() => state().toggleFavourite('AED'));
    });
    await restart();
    expect(state().converter).toMatchObject({
      fromCode,
      toCode,
      amount: { text: '5' },
      favourites: ['CHF', 'AED'],
    });
  });

  test('rates', async () => {
    const answerWith = (rates) => {
      device.reply = async () => ({
        status: 200,
        text: async () => JSON.stringify(providerReply(rates)),
      });
    };
    answerWith({ EUR: 5, KPW: 130 });
    await launch();
    answerWith({ EUR: 2 });
    await whileUnreadable('rates', () => expect(state().snapshot.rates.KPW).toBeUndefined());
    device.isConnected = false;
    await restart();
    expect(state().snapshot.rates).toMatchObject({ EUR: 2, KPW: 130 });
  });

  test('History', async () => {
    await launch();
    await type('1+1=');
    const page = device.writes.find((key) => key.startsWith('history/'));
    await whileUnreadable(page, () => type('2+2='));
    await press('open-history');
    expect(textsOf('history-entry')).toEqual([
      expect.stringContaining('2 + 2'),
      expect.stringContaining('1 + 1'),
    ]);
    expect(state().hasUnreadableHistory).toBe(false);
  });
});
