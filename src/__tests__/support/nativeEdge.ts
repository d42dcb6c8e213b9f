/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use import */
import { AccessibilityInfo, AppState, Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { device as mockDevice, resetDevice } from './device';

jest.mock('@react-native-community/netinfo', () => {
  const report = () => mockDevice.connectionListeners.forEach((listener) => listener(mockDevice));
  return {
    configure: jest.fn(),
    refresh: async () => report(),
    addEventListener: jest.fn((listener) => {
      mockDevice.connectionListeners.add(listener);
      void Promise.resolve().then(report);
      return () => mockDevice.connectionListeners.delete(listener);
    }),
  };
});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => mockDevice.sound),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => mockDevice.voices),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({ useLocales: () => [mockDevice.locale] }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

function subscribeTo(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

setUpTests();

beforeEach(() => {
  // A day that is after the bundled rates, whenever they were last updated.
  const { timestamp } = require('../../../assets/bundled-rates.json');
  jest.useFakeTimers({ now: (timestamp + 30.5 * 24 * 3600) * 1000 });
  jest.clearAllMocks();
  resetDevice();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  global.fetch = jest.fn((...request) => mockDevice.reply(...request));
  AppState.addEventListener = (_, listener) => subscribeTo(mockDevice.appStateListeners, listener);
  AccessibilityInfo.isReduceMotionEnabled = async () => false;
  AccessibilityInfo.isScreenReaderEnabled = async () => mockDevice.isScreenReaderOn;
  AccessibilityInfo.addEventListener = (name, listener) =>
    subscribeTo(
      mockDevice[name === 'reduceMotionChanged' ? 'motionListeners' : 'screenReaderListeners'],
      listener
    );
});
