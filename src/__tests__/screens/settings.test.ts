import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { DEFAULT_SETTINGS } from '@/services/settings';
import { useStore } from '@/store';

import { control, launch, press, restart, styleOf, textOf } from '../support/app';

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

test('a theme applies at once, to the status bar too, and is there at the next start', async () => {
  await launch();
  await press('tab-settings', 'themeId-light');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('dark');
  await restart();
  expect(styleOf('app').backgroundColor).toBe('#F7F7F2');
});

test('text size moves in exact steps of 10, by button, slider and screen reader', async () => {
  await launch();
  await press('tab-settings', ...Array(3).fill('fontScale-down'));
  expect(settings().fontScale).toBe(0.7);
  fireEvent(screen.getByLabelText('Text size'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByLabelText('Text size')).toHaveAccessibilityValue({ text: '80%' });
  fireEvent(
    screen.getByTestId('fontScale-slider', { includeHiddenElements: true }),
    'valueChange',
    1
  );
  await press('fontScale-down');
  expect(styleOf('fontScale-preview').fontSize).toBe(24);
});
