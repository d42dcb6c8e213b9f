import { fireEvent } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import {
  click,
  control,
  highlightOn,
  launch,
  notify,
  press,
  spoken,
  textOf,
  type,
  wait,
} from '../support/app';
import { device } from '../support/device';
import { EVERY_KEY, keyIds } from '../support/keyIds';

const impacts = () => impactAsync.mock.calls.flat();

test.each([
  ['off', []],
  ['gentle', ['light', 'light']],
  ['normal', ['medium', 'light']],
  ['strong', ['heavy', 'light']],
])('haptics %s, for an accepted key and then a refused one', async (haptics, expected) => {
  await launch({ haptics });
  await type('..');
  expect(impacts()).toEqual(expected);
});

test('no sound is loaded while sounds are off', async () => {
  await launch();
  await type('12');
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('check 6: accepted keys click, until Low Sensory silences them', async () => {
  await launch({ soundsOn: true });
  await type('1..');
  expect(device.sound.play).toHaveBeenCalledTimes(2);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' })
  );

  await press('tab-settings', 'open-profiles', 'profile-low_sensory', 'nav-back');
  expect(control('haptics-gentle')).toBeChecked();
  expect(control('soundsOn')).not.toBeChecked();
  expect(control('reduceMotion')).toBeChecked();
  await press('tab-calculator', 'key-5');
  expect(device.sound.play).toHaveBeenCalledTimes(2);
  expect(device.sound.release).toHaveBeenCalledTimes(1);
});

test('a failing motor or speaker blocks no key', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  impactAsync.mockRejectedValueOnce(new Error('No motor'));
  setAudioModeAsync.mockRejectedValueOnce(new Error('No audio'));
  await launch({ soundsOn: true });
  await type('12');
  expect(textOf('calc-display')).toBe('12');
  expect(warn.mock.calls.flat().map(String)).toEqual(
    expect.arrayContaining(['Error: No motor', 'Error: No audio'])
  );
});

test('each press is announced once, also when the display stays the same', async () => {
  await launch();
  await type('1+1%%=C');
  expect(spoken()).toEqual([
    '1',
    'plus, total 1',
    '1',
    '1 percent is 0.01',
    'Already a percentage',
    'equals 1.01',
    'cleared',
  ]);
});

test('a key gives its feedback at once, and only saving waits', async () => {
  await launch();
  await type('1+1');
  await wait(1000);
  device.writes.length = 0;
  click(control('key-equals'));
  expect([impacts().length, spoken().at(-1), highlightOn('equals').opacity]).toEqual([
    4,
    'equals 2',
    1,
  ]);
  expect(device.writes).toEqual([]);
});

test('every key has a label in words, and the role that suits the platform', async () => {
  await launch();
  const keys = keyIds(EVERY_KEY).map((id) => control(id).props);
  expect(
    keys
      .slice(9)
      .map((props) => props['aria-label'])
      .join()
  ).toBe('9,decimal point,add,subtract,multiply,divide,percent,equals,backspace,convert,clear');
  const roles = new Set(keys.map(({ role, accessibilityRole }) => role ?? accessibilityRole));
  expect([...roles]).toEqual([Platform.OS === 'ios' ? 'keyboardkey' : 'button']);
});

test('held backspace is also an accessibility action', async () => {
  await launch();
  await type('12+345');
  const [{ name }] = control('key-backspace').props.accessibilityActions;
  fireEvent(control('key-backspace'), 'accessibilityAction', { nativeEvent: { actionName: name } });
  expect([name, textOf('calc-expression')]).toEqual(['Clear this number', '12 +']);
});

describe('the highlight', () => {
  test.each([100, 1000])('lasts %i ms', async (feedbackMs) => {
    await launch({ feedbackMs });
    await type('7');
    await wait(feedbackMs * 0.7);
    expect(highlightOn('7').opacity).toBe(1);
    await wait(feedbackMs * 0.3 + 50);
    expect(highlightOn('7').opacity).toBe(0);
  });

  test('is heavier at each intensity', async () => {
    await launch();
    const rings = [];
    for (const level of ['low', 'medium', 'high']) {
      await press('tab-settings', `highlightIntensity-${level}`, 'tab-calculator', 'key-7');
      rings.push(highlightOn('7').borderWidth);
    }
    expect(rings).toEqual([4, 6, 9]);
  });

  test('is dashed and unfilled on a refused key', async () => {
    await launch();
    await type('5%%');
    await wait(20);
    expect(highlightOn('5')).toMatchObject({ borderStyle: 'solid', backgroundColor: '#474700' });
    expect(highlightOn('percent')).toMatchObject({
      borderStyle: 'dashed',
      backgroundColor: 'transparent',
    });
  });

  test.each([
    ['the app', () => press('tab-settings', 'reduceMotion', 'tab-calculator')],
    ['the system', () => notify(device.motionListeners, true)],
  ])('stops fading as soon as %s reduces motion', async (_, reduceMotion) => {
    async function opacityNearTheEnd() {
      await type('7');
      await wait(900);
      return highlightOn('7').opacity;
    }
    await launch({ feedbackMs: 1000 });
    expect(await opacityNearTheEnd()).toBeLessThan(1);
    await reduceMotion();
    expect(await opacityNearTheEnd()).toBe(1);
  });
});
