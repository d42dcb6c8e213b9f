import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { DeviceEventEmitter } from 'react-native';

import {
  control,
  launch,
  press,
  restart,
  spoken,
  styleOf,
  textOf,
  textsOf,
  type,
  typeAmount,
  wait,
} from '../support/app';
import { device } from '../support/device';

const search = (query) => fireEvent.changeText(control('currency-search'), query);
const listedCodes = () => textsOf(/^currency-[A-Z]{3}$/).map((text) => text.slice(0, 3));
const shown = () =>
  ['from-currency', 'converter-amount', 'to-currency', 'converter-result'].map(textOf);

async function choose(side, code) {
  await press(`${side}-currency`);
  search(code);
  await press(`currency-${code}`);
}

test('check 9: the result follows every key, and is announced after a pause', async () => {
  await launch();
  await press('tab-converter');
  for (const [key, result] of [
    ['1', '0.92'],
    ['0', '9.20'],
    ['0', '92.00'],
  ]) {
    await typeAmount(key);
    expect(textOf('converter-result')).toBe(result);
  }
  await wait(1000);
  expect(spoken()).toEqual(['1', '10', '100', '100 US Dollar is 92.00 Euro']);
  expect(textOf('rate-line')).toBe('1 USD = 0.9200 EUR');
});

test('check 10: a confirmed swap turns the pair round and keeps the amount', async () => {
  await launch({ confirmSwap: true });
  await press('tab-converter');
  await typeAmount('92');
  await press('converter-swap', 'dialog-cancel');
  expect(shown()).toEqual(['USDUS Dollar', '92', 'EUREuro', '84.64']);
  await press('converter-swap', 'dialog-confirm');
  expect(shown()).toEqual(['EUREuro', '92', 'USDUS Dollar', '100.00']);
});

test('with Confirm before clear, Clear asks whenever there is an amount to lose', async () => {
  await launch({ confirmClear: true });
  await press('tab-converter');
  await typeAmount('42');
  await press('amount-clear');
  expect(textOf('dialog')).toContain('Clear amount?');
  await press('dialog-cancel');
  expect(textOf('converter-amount')).toBe('42');
  await press('amount-clear', 'dialog-confirm');
  expect(textOf('converter-amount')).toBe('0');
  await press('amount-clear');
  expect(textsOf('dialog')).toEqual([]);

  await press('tab-calculator');
  await type('7>');
  await press('amount-clear', 'dialog-cancel');
  expect(textOf('converter-amount')).toBe('7');
});

test('check 11: offline on a fresh install, the bundled rates convert', async () => {
  device.isConnected = false;
  await launch();
  await press('tab-converter');
  await typeAmount('100');
  expect(textOf('converter-result')).toMatch(/^[1-9]\d+\.\d\d$/);
  expect(textOf('offline-badge')).toBe('Offline');
  expect(textOf('rates-date')).toContain('over 7 days old');
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});

test('check 12: favourites, the pair and the amount outlive a restart', async () => {
  await launch();
  await press('tab-converter');
  await typeAmount('12.50');
  await choose('from', 'CHF');
  await press('to-currency');
  for (const code of ['JPY', 'GBP']) {
    search(code);
    await press(`favourite-${code}`);
  }
  await restart();
  await press('tab-converter');
  expect(shown().slice(0, 3)).toEqual(['CHFSwiss Franc', '12.50', 'EUREuro']);
  await press('to-currency');
  expect(listedCodes().slice(0, 3)).toEqual(['GBP', 'JPY', 'AED']);
});

test('decimals can be typed for a currency that has none, in a decimal-comma locale', async () => {
  device.locale = { languageTag: 'de-DE', decimalSeparator: ',', digitGroupingSeparator: '.' };
  await launch();
  await press('tab-converter');
  await typeAmount('.011');
  expect([textOf('converter-amount'), textOf('converter-result')]).toEqual(['0,011', '0,01']);
  await press('converter-copy');
  expect(setStringAsync).toHaveBeenCalledWith('0,01');
  await choose('from', 'JPY');
  await typeAmount('<<<<<.05');
  expect(textOf('converter-amount')).toBe('0,05');
});

test('→ Convert sends the display, which a digit replaces and backspace removes whole', async () => {
  await launch();
  await type('-200/3=>');
  await restart();
  await press('tab-converter');
  expect([textOf('converter-amount'), textOf('converter-result')]).toEqual([
    '−66.6666666667',
    '−61.33',
  ]);
  await typeAmount('<');
  expect(textOf('converter-amount')).toBe('0');
  await press('tab-calculator', 'key-convert');
  await typeAmount('7');
  expect(textOf('converter-amount')).toBe('7');
});

test('→ Convert during an error only goes back', async () => {
  await launch();
  await type('8/0=>');
  expect([textOf('calc-expression'), textOf('calc-display')]).toEqual(['8 ÷ 0', '0']);
  expect(screen.queryByTestId('converter-amount')).toBeNull();
});

test('a currency without a rate says so, and so does a search without a match', async () => {
  await launch();
  await press('tab-converter', 'to-currency');
  search('(zzz');
  expect(screen.getByText('No matching currency')).toBeVisible();
  search('kpw');
  expect(textOf('currency-KPW')).toContain('rate unavailable');
  await press('currency-KPW');
  expect(textOf('converter-result')).toBe('rate unavailable');
});

test("the picker's last row can be scrolled clear of the keyboard", async () => {
  await launch();
  await press('tab-converter', 'to-currency');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(styleOf('keyboard-room').height).toBe(300);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(styleOf('keyboard-room').height).toBe(0);
});
