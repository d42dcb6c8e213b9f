// Hands a phone's touches and assistive clicks to the press path. The web has a twin of this file.
import { useEffect } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { isOnControl, type Control, type TimedPoint } from '@/services/press';
import { activate, recogniser } from '@/store/activate';

function forEachTouch(
  { nativeEvent }: GestureResponderEvent,
  handle: (id: string, point: TimedPoint) => void
): void {
  for (const { identifier, pageX, pageY, timestamp } of nativeEvent.changedTouches) {
    handle(identifier, { x: pageX, y: pageY, time: timestamp });
  }
}

/** The props that make a view a control. */
export function pressProps(control: Control): ViewProps & { onClick: ViewProps['onTouchEnd'] } {
  const click = (): void => void activate(control, control.onPress);
  return {
    // A list keeps the responder from a finger that only stops it, and takes it when it scrolls.
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      if (event.nativeEvent.touches.length === 1) {
        forEachTouch(event, (id, point) => recogniser.land(id, point, control));
      }
      // True keeps Android's scroll view from taking the finger.
      return control.blocksScrolling ?? false;
    },
    onResponderTerminate() {
      if (!recogniser.isDragging()) recogniser.dropAll();
    },
    // Android sends later fingers to the view under the first, wherever they land.
    onTouchStart: (event) =>
      event.nativeEvent.touches.length > 1 &&
      forEachTouch(
        event,
        (id, point) => isOnControl(control, point) && recogniser.land(id, point, control)
      ),
    // Android's keyboards and assistive technology click a focusable view.
    focusable: true,
    // A click that has a pointer type follows a touch, which has counted already.
    onClick: ({ nativeEvent }) => 'pointerType' in nativeEvent || click(),
    // Without this, VoiceOver and Switch Control would send a touch that looks like a finger's.
    onAccessibilityTap: click,
  };
}

/** The props for the app's root view, which hears every touch. */
export function usePressEvents(): ViewProps {
  useEffect(() => recogniser.reset, []);
  return {
    onTouchStart: (event) => forEachTouch(event, recogniser.land),
    onTouchMove: (event) => forEachTouch(event, recogniser.move),
    onTouchEnd: (event) => forEachTouch(event, recogniser.lift),
    onTouchCancel: (event) => forEachTouch(event, recogniser.cancel),
    // A scroll view leaves a drag alone while a view above it is the responder.
    onMoveShouldSetResponder: recogniser.isDragging,
    onResponderTerminate: recogniser.dropAll,
  };
}
