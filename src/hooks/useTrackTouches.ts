import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

export const THUMB_SIZE = 32;
/** How far a finger goes before its direction tells a drag from a scroll. */
const DECIDING_DISTANCE = 12;

export interface Track {
  /** In steps, from 0. */
  readonly position: number;
  readonly lastPosition: number;
  readonly onMove: (position: number) => void;
}

interface Touch {
  readonly pageX: number;
  readonly pageY: number;
  readonly trackLeft: number;
  readonly positionBefore: number;
  intent: 'tap' | 'drag' | 'scroll';
}

interface TrackTouches {
  /** For a view around the pressable track. */
  readonly dragProps: ViewProps;
  /** For the track's press. */
  readonly tap: () => void;
}

/** A tap or a sideways drag moves the slider. A touch that starts up or down never does. */
export function useTrackTouches({ position, lastPosition, onMove }: Track): TrackTouches {
  const width = useRef(0);
  const touch = useRef<Touch>(null);

  function moveUnder(pageX: number, { trackLeft }: Touch): void {
    const share = (pageX - trackLeft - THUMB_SIZE / 2) / (width.current - THUMB_SIZE);
    onMove(Math.round(share * lastPosition));
  }

  function noteLanding({ nativeEvent }: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX } = nativeEvent;
    const trackLeft = pageX - locationX;
    touch.current = { pageX, pageY, trackLeft, positionBefore: position, intent: 'tap' };
    return false;
  }

  function isDrag({ nativeEvent }: GestureResponderEvent): boolean {
    if (touch.current?.intent !== 'tap') return false;
    const across = Math.abs(nativeEvent.pageX - touch.current.pageX);
    const down = Math.abs(nativeEvent.pageY - touch.current.pageY);
    if (Math.max(across, down) < DECIDING_DISTANCE) return false;
    touch.current.intent = across > down ? 'drag' : 'scroll';
    return across > down;
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    if (touch.current) moveUnder(nativeEvent.pageX, touch.current);
  }

  return {
    dragProps: {
      onLayout: ({ nativeEvent }) => (width.current = nativeEvent.layout.width),
      onStartShouldSetResponderCapture: noteLanding,
      onMoveShouldSetResponderCapture: isDrag,
      // True keeps Android's scroll view from taking the drag when it wavers.
      onResponderGrant: () => true,
      onResponderMove: follow,
      // The scroll view has taken the touch after all, which iOS and browsers do not let us refuse.
      onResponderTerminate: () => touch.current && onMove(touch.current.positionBefore),
    },
    tap: () => {
      if (touch.current?.intent === 'tap') moveUnder(touch.current.pageX, touch.current);
      touch.current = null;
    },
  };
}
