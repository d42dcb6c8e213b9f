import { fireEvent, screen } from '@testing-library/react-native';

import { useStore } from '@/store';

import { launch, press, styleOf, wait } from '../support/app';
import { device } from '../support/device';
import { isScrollingBlocked, land, tap } from '../support/fingers';

// The slider is 232 wide, so a step of the text size is 20.
const SLIDER = 'fontScale-slider';

const settings = () => useStore.getState().settings;
const slider = () => screen.getByLabelText('Text size');

beforeEach(async () => {
  await launch();
  await press('tab-settings');
});

test('text size moves in exact steps of 10, by button, slider and screen reader', async () => {
  await press(...Array(3).fill('fontScale-down'));
  expect(settings().fontScale).toBe(0.7);
  fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider()).toHaveAccessibilityValue({ text: '80%' });
  await tap(SLIDER, 0, [-116, 0]);
  await press('fontScale-down');
  expect(styleOf('fontScale-preview').fontSize).toBe(24);
});

test("a screen reader's double tap leaves the value alone", async () => {
  await press('fontScale-up', SLIDER);
  expect(settings().fontScale).toBe(1.1);
});

test('a finger that starts up or down is left to the scroll view, wherever it goes next', () => {
  const finger = land(SLIDER, [-96, 0]).move(4, -20).move(176, 0);
  expect(isScrollingBlocked()).toBe(false);
  finger.lift();
  expect(settings()).toMatchObject({ fontScale: 1, activeProfile: 'default' });
});

test('a sideways drag is previewed as it wavers, and saved on release', () => {
  const finger = land(SLIDER).move(20, 4).move(20, 30).move(20, 36);
  expect(isScrollingBlocked()).toBe(true);
  expect(slider()).toHaveAccessibilityValue({ text: '130%' });
  expect(styleOf('fontScale-preview').fontSize).toBeCloseTo(48 * 1.3, 0);
  expect(settings().fontScale).toBe(1);
  finger.lift();
  expect(settings()).toMatchObject({ fontScale: 1.3, activeProfile: 'custom' });
});

test.each(['cancel', 'scroll'])('a drag that ends in a %s leaves Custom as it was', async (end) => {
  await press('haptics-off', 'open-profiles', 'profile-high_visibility', 'nav-back');
  await wait(1000);
  const before = device.stored.get('settings');
  const finger = land(SLIDER).move(20).move(40);
  finger[end]()?.lift();
  await wait(1000);
  expect(slider()).toHaveAccessibilityValue({ text: '100%' });
  expect(settings().activeProfile).toBe('high_visibility');
  expect(device.stored.get('settings')).toBe(before);
});
