import type { GestureResponderEvent, ViewProps } from 'react-native';

export type TouchPhase = 'start' | 'move' | 'end' | 'cancel';
type TouchListener = (phase: TouchPhase, event: GestureResponderEvent) => void;

const listeners = new Set<TouchListener>();

export function listenToTouches(listener: TouchListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function relay(phase: TouchPhase): (event: GestureResponderEvent) => void {
  return (event) => listeners.forEach((listener) => listener(phase, event));
}

/**
 * For the app's root view. Android sends later fingers to the view under the first, so while a
 * hand rests anywhere on the screen, only the root is sure to hear a tap on the keypad.
 */
export const touchRelayProps: ViewProps = {
  onTouchStart: relay('start'),
  onTouchMove: relay('move'),
  onTouchEnd: relay('end'),
  onTouchCancel: relay('cancel'),
};
