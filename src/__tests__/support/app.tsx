import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { useStore } from '@/store';

import { App } from '../../../App';
import { device } from './device';
import { keyIds } from './keyIds';

// Fake timers put a timer that another one set 1 ms ahead.
export const wait = (ms = 1) => act(() => jest.advanceTimersByTimeAsync(ms));

export const store = (key, data) => device.stored.set(key, JSON.stringify({ version: 1, data }));

/** Starts the app with nothing in memory, as after the phone closed it. */
export async function launch(settings) {
  if (settings) store('settings', { settings });
  useStore.setState(useStore.getInitialState(), true);
  render(<App />);
  await wait(); // For the stored data, and then for the first frame.
  await wait(50);
}

export async function restart() {
  await wait();
  screen.unmount();
  await wait();
  await launch();
}

/** Activates a control as assistive technology does, with no touch. */
export const click = (view) =>
  fireEvent(view, Platform.OS === 'ios' ? 'accessibilityTap' : 'click', { nativeEvent: {} });

export async function press(...testIDs) {
  for (const testID of testIDs) {
    click(screen.getAllByTestId(testID)[0]);
    await wait();
  }
}

export const type = (keys) => press(...keyIds(keys));
export const typeAmount = (keys) => press(...keyIds(keys, 'amount-key-'));

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));
export const textsOf = (testID) => screen.queryAllByTestId(testID).map(textIn);
export const textOf = (testID) => textIn(screen.getByTestId(testID)).replaceAll('\n', '');
export const styleOf = (testID) => StyleSheet.flatten(screen.getByTestId(testID).props.style);
export const control = (testID) => screen.getByTestId(testID);

/** A view's style, with all that has been set on it since without a render. */
export function liveStyleOf(testID) {
  const { calls, contexts } = View.prototype.setNativeProps.mock;
  const changes = calls.filter((_, index) => contexts[index].props.testID === testID);
  return StyleSheet.flatten([styleOf(testID), ...changes.map(([{ style }]) => style)]);
}

/** With the present value of each of Reanimated's shared values. */
export function highlightOn(keyName) {
  const [ring] = screen.UNSAFE_getAllByProps({ testID: `highlight-key-${keyName}` });
  const style = Object.entries(StyleSheet.flatten(ring.props.style));
  return Object.fromEntries(style.map(([name, value]) => [name, value.get?.() ?? value]));
}

export const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

export async function notify(listeners, news) {
  act(() => listeners.forEach((listener) => listener(news)));
  await wait();
}

export function setConnected(isConnected) {
  device.isConnected = isConnected;
  return notify(device.connectionListeners, device);
}
