import { fireEvent } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';

import { chooseVoice } from '@/services/feedback/voiceChoice';
import { useStore } from '@/store';

import { control, launch, notify, press, spoken, textOf, type, wait } from '../support/app';
import { device } from '../support/device';

const VOICE = { soundsOn: true, soundKind: 'voice' };
const aloud = () => speak.mock.calls.map(([words]) => words);

describe('the screen reader', () => {
  test.each([
    ['→ Convert', ['key-convert'], '6 US Dollar is 5.52 Euro'],
    ['a recall', ['open-history', 'history-entry'], '6'],
    ['a confirmed C', ['key-clear', 'dialog-confirm'], 'cleared'],
    [
      'a confirmed swap',
      ['tab-converter', 'converter-swap', 'dialog-confirm'],
      '0 Euro is 0.00 US Dollar',
    ],
    [
      'a currency',
      ['tab-converter', 'to-currency', 'currency-AED'],
      '0 US Dollar is 0.00 United Arab Emirates Dirham',
    ],
    ['a deletion', ['open-history', 'history-delete', 'dialog-confirm'], 'Deleted'],
  ])('hears of %s once the new screen has the focus', async (_, path, words) => {
    await launch({ confirmClear: true, confirmSwap: true });
    await type('2*3=');
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
    await press(...path);
    expect(spoken()).toEqual([]);
    await wait(1000);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      [words, { queue: true }],
    ]);
  });

  test('can escape from the dialog', async () => {
    await launch({ confirmClear: true });
    await type('4C');
    expect(control('dialog').props.collapsable).toBe(false);
    fireEvent(control('dialog'), 'accessibilityEscape');
    await type('2');
    expect(textOf('calc-display')).toBe('42');
  });
});

describe('Voice', () => {
  test('says a digit by itself, each key cutting off the last, and does not click', async () => {
    await launch(VOICE);
    await type('125<+');
    expect(aloud()).toEqual(['1', '2', '5', 'deleted 5, 12', 'plus, total 12']);
    expect(spoken()).toEqual(['1', '12', '125', 'deleted 5, 12', 'plus, total 12']);
    expect(stop).toHaveBeenCalledTimes(5);
    expect(speak).toHaveBeenLastCalledWith(
      expect.anything(),
      expect.objectContaining({ voice: 'en-us-x-sfg-local' })
    );
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test('is given English marks, whatever the locale', async () => {
    device.locale = { languageTag: 'de-DE', decimalSeparator: ',', digitGroupingSeparator: '.' };
    await launch(VOICE);
    await type('1234.5=');
    expect([spoken().at(-1), aloud().at(-1)]).toEqual(['equals 1.234,5', 'equals 1,234.5']);
  });

  test('is quiet while a screen reader is on', async () => {
    device.isScreenReaderOn = true;
    await launch(VOICE);
    await type('1');
    await notify(device.screenReaderListeners, false);
    await type('2');
    expect(aloud()).toEqual(['2']);
  });

  test('is not even looked for while sounds are off', async () => {
    await launch({ ...VOICE, soundsOn: false });
    await type('1');
    expect([getAvailableVoicesAsync, speak].map(({ mock }) => mock.calls)).toEqual([[], []]);
  });

  test.each([
    ['lists only a remote one', [{ identifier: 'Cloud', language: 'en-US', localService: false }]],
    ['never answers', new Promise(() => {})],
  ])('says nothing where the device %s', async (_, voices) => {
    device.voices = voices;
    await launch(VOICE);
    await type('1');
    await wait(2000);
    expect([aloud(), useStore.getState().hasVoice]).toEqual([[], false]);
  });

  test('is an English one on the device, and no novelty', () => {
    const listed = {
      ios: [
        'de-DE com.apple.Anna',
        'en-US com.apple.speech.synthesis.voice.Bells',
        'en-GB com.apple.Daniel',
      ],
      android: [
        'de-DE de-de-x-nfh-local',
        'en-US en-us-x-sfg-network',
        'en-US en-US-language',
        'en-GB en-gb-x-gba-local',
      ],
    }[Platform.OS].map((voice) => ({
      language: voice.split(' ')[0],
      identifier: voice.split(' ')[1],
    }));
    expect(chooseVoice(listed, 'de-DE')).toBe(listed.at(-1).identifier);
  });
});
