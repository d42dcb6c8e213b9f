import type { GestureResponderEvent, ViewProps } from 'react-native';

export type TouchPhase = 'start' | 'move' | 'end' | 'cancel';
type TouchListener = (phase: TouchPhase, event: GestureResponderEvent) => void;

/**
 * Android sends later fingers to the view under the first, so while a hand rests anywhere on the
 * screen, only the root is sure to hear a tap on the keypad.
 */
export interface TouchRelay {
  readonly rootProps: ViewProps;
  /** Returns a way to stop. */
  listen: (listener: TouchListener) => () => void;
  /** For a control's `onTouchStart`: keeps its finger from any keys that lie hidden beneath it. */
  claim: (event: GestureResponderEvent) => void;
}

export function createTouchRelay(): TouchRelay {
  const listeners = new Set<TouchListener>();
  const claimed = new WeakSet<object>();
  const relay = (phase: TouchPhase) => (event: GestureResponderEvent) => {
    if (!claimed.has(event.nativeEvent)) listeners.forEach((listener) => listener(phase, event));
  };

  return {
    rootProps: {
      onTouchStart: relay('start'),
      onTouchMove: relay('move'),
      onTouchEnd: relay('end'),
      onTouchCancel: relay('cancel'),
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    claim({ nativeEvent }) {
      // Only the first finger is sure to have been sent to the view that it is on.
      if (nativeEvent.touches.length === 1) claimed.add(nativeEvent);
    },
  };
}
