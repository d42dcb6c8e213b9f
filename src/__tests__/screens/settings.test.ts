import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { speak } from 'expo-speech';
import { StatusBar } from 'expo-status-bar';

import { DEFAULT_SETTINGS } from '@/services/settings';
import { useStore } from '@/store';

import version1 from '../fixtures/stored-version-1.json';
import version2 from '../fixtures/stored-version-2.json';
import {
  control,
  launch,
  press,
  restart,
  store,
  styleOf,
  textOf,
  type,
  wait,
} from '../support/app';
import { device } from '../support/device';

const settings = () => useStore.getState().settings;
const applyProfile = (name) =>
  press('tab-settings', 'open-profiles', `profile-${name}`, 'nav-back');

test.each([
  [
    'low_sensory',
    {
      haptics: 'gentle',
      soundsOn: false,
      reduceMotion: true,
      highlightIntensity: 'low',
      feedbackMs: 150,
    },
  ],
  [
    'high_visibility',
    { haptics: 'strong', highlightIntensity: 'high', feedbackMs: 600, longPress: 'slow' },
  ],
  ['focus', { simplifiedUi: true, confirmClear: true, confirmSwap: true, reduceMotion: true }],
])('%s sets exactly its values', async (activeProfile, values) => {
  const own = { themeId: 'amber', fontScale: 1.2, soundsOn: true, longPress: 'quick' };
  await launch(own);
  await applyProfile(activeProfile);
  expect(settings()).toEqual({ ...DEFAULT_SETTINGS, ...own, ...values, activeProfile });
});

test('check 7: Focus hides History and Copy, and a change of theme then marks Custom', async () => {
  await launch();
  await applyProfile('focus');
  await press('tab-calculator');
  expect(screen.queryByTestId(/open-history|calc-copy/)).toBeNull();
  await press('tab-settings', 'themeId-high_contrast');
  expect(textOf('open-profiles')).toContain('Focus');
  await press('themeId-light', 'open-profiles');
  expect(control('profile-custom')).toBeChecked();
});

test('Custom undoes a stray tap on a profile, also after a restart', async () => {
  await launch();
  await press('tab-settings', 'haptics-off', 'feedbackMs-down');
  await applyProfile('high_visibility');
  await restart();
  await applyProfile('custom');
  expect(settings()).toEqual({
    ...DEFAULT_SETTINGS,
    haptics: 'off',
    feedbackMs: 250,
    activeProfile: 'custom',
  });
});

test('a profile replaces the last one, over the settings that the user chose', async () => {
  await launch();
  await press('tab-settings', 'confirmSwap', 'longPress-quick');
  for (const profile of ['focus', 'high_visibility', 'low_sensory']) await applyProfile(profile);
  expect(settings()).toMatchObject({
    simplifiedUi: false,
    confirmClear: false,
    confirmSwap: true,
    longPress: 'quick',
    haptics: 'gentle',
  });
});

test('a change after a profile keeps the profile’s values in use, but only itself as the user’s', async () => {
  const own = { ...DEFAULT_SETTINGS, haptics: 'off', fontScale: 1.1, activeProfile: 'custom' };
  await launch();
  await press('tab-settings', 'haptics-off');
  await applyProfile('high_visibility');
  await press('fontScale-up');
  await restart();
  expect(settings()).toMatchObject({ haptics: 'strong', fontScale: 1.1, activeProfile: 'custom' });
  await applyProfile('focus');
  expect(settings()).toMatchObject({ haptics: 'off', longPress: 'normal', fontScale: 1.1 });
  await applyProfile('custom');
  expect(settings()).toEqual(own);
});

test('Custom returns to the user’s own settings even while it is ticked, and says so', async () => {
  await launch();
  await applyProfile('focus');
  await press('haptics-off', 'open-profiles');
  expect(control('profile-custom')).toBeChecked();
  expect(textOf('profile-custom')).toContain('Part of a profile is still in use');
  await press('profile-custom');
  expect(settings()).toEqual({ ...DEFAULT_SETTINGS, haptics: 'off', activeProfile: 'custom' });
  expect(textOf('profile-custom')).not.toContain('still in use');
});

test('Reset settings asks, then forgets Custom too and keeps everything else', async () => {
  await launch({ themeId: 'amber', fontScale: 1.2, repeatGuardMs: 600 });
  await type('1+2=');
  await press('tab-settings', 'settings-reset', 'dialog-cancel');
  expect(settings().themeId).toBe('amber');
  await press('settings-reset', 'dialog-confirm');
  await restart();
  expect(settings()).toEqual(DEFAULT_SETTINGS);
  expect(useStore.getState().history).toHaveLength(1);
  await applyProfile('custom');
  expect(settings()).toEqual({ ...DEFAULT_SETTINGS, activeProfile: 'custom' });
});

test.each([
  [1, version1, { soundKind: 'click', repeatGuardMs: 0, twoDecimals: false }],
  [2, version2, {}],
])(
  'version %i settings open whole, with defaults for those added since',
  async (_, stored, added) => {
    const { data } = stored.settings;
    store('settings', data);
    await launch();
    expect(settings()).toEqual({ ...data.settings, ...added });
    await applyProfile('custom');
    expect(settings()).toEqual({ ...data.customSettings, ...added });
  }
);

test('Ignore repeated taps and Two decimals start off, and are kept', async () => {
  await launch();
  await press('tab-settings');
  expect(control('repeatGuardMs-0')).toBeChecked();
  expect(textOf('repeatGuardMs-0')).toBe('Off');
  await press('repeatGuardMs-600', 'twoDecimals');
  await restart();
  await press('tab-settings');
  expect(control('repeatGuardMs-600')).toBeChecked();
  expect(control('twoDecimals')).toBeChecked();
});

test('a theme applies at once, to the status bar too, and is there at the next start', async () => {
  await launch();
  await press('tab-settings', 'themeId-light');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('dark');
  await restart();
  expect(styleOf('app').backgroundColor).toBe('#F7F7F2');
});

test('a haptic level is felt as it is chosen, and Off makes no call', async () => {
  await launch();
  await press('tab-settings', 'haptics-strong', 'haptics-off', 'haptics-gentle');
  expect(impactAsync.mock.calls).toEqual([['heavy'], ['light']]);
});

test('the choice of sound shows while sounds are on, and each is heard as it is chosen', async () => {
  const heard = () => [device.sound.play, speak].map(({ mock }) => mock.calls.length);
  await launch();
  await press('tab-settings');
  expect(screen.queryByTestId('soundKind-click')).toBeNull();
  await press('soundsOn');
  expect(control('soundKind-click')).toBeChecked();
  expect(heard()).toEqual([1, 0]);
  await press('soundKind-voice');
  await wait(2000);
  expect(heard()).toEqual([1, 1]);
  expect(screen.queryByTestId('no-voice')).toBeNull();
  await press('soundsOn');
  expect(heard()).toEqual([1, 1]);
});

test('a device without a voice says so, only while Voice is chosen', async () => {
  device.voices = [];
  await launch({ soundsOn: true });
  await press('tab-settings', 'soundKind-voice');
  expect(textOf('no-voice')).toContain('no voice that works offline');
  await press('soundKind-click');
  expect(screen.queryByTestId('no-voice')).toBeNull();
});
