import { screen } from '@testing-library/react-native';

import { useStore } from '@/store';

import { launch, notify, press } from '../support/app';
import { device } from '../support/device';

/** What the native stack is told for each of its screens. */
const stackAnimations = () =>
  screen.UNSAFE_getAllByType('RNSScreen').flatMap(({ props }) => props.stackAnimation ?? []);

test('the store knows which screen is in view', async () => {
  await launch();
  const seen = [];
  for (const testID of ['open-history', 'nav-back', 'tab-converter', 'to-currency', 'nav-back']) {
    await press(testID);
    seen.push(useStore.getState().screen);
  }
  expect(seen).toEqual(['History', 'Calculator', 'Converter', 'CurrencyPicker', 'Converter']);
});

test.each([
  { reduceMotion: false, bySystem: false, animation: 'default' },
  { reduceMotion: true, bySystem: false, animation: 'none' },
  { reduceMotion: false, bySystem: true, animation: 'none' },
])(
  'with Reduce Motion $reduceMotion in the app and $bySystem in the system, the stack’s animation is $animation',
  async ({ reduceMotion, bySystem, animation }) => {
    await launch({ reduceMotion });
    await notify(device.motionListeners, bySystem);
    await press('open-history');
    expect(stackAnimations()).toEqual([animation, animation]);
  }
);
