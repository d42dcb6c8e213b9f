import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import {
  contains,
  isBounce,
  keyAt,
  listenToTouches,
  pageRectOf,
  type PointerId,
  type PressTracker,
} from '@/services/touch';
import type { Point } from '@/types/geometry';

import { useTabArea } from './useTabArea';

interface KeypadSurface<Key> {
  readonly view: RefObject<View | null>;
  readonly rows: readonly (readonly Key[])[];
  readonly gap: number;
}

/** Feeds the tracker with every finger on the keypad, found by position and not by target. */
export function useKeypadTouches<Key>(
  isActive: boolean,
  tracker: PressTracker<Key>,
  { view, rows, gap }: KeypadSurface<Key>
): void {
  const area = useTabArea();

  useEffect(() => {
    if (!isActive) return undefined;
    const ownFingers = new Set<PointerId>();

    function land(id: PointerId, point: Point): void {
      // In a window so small that the screen scrolls, keys can lie behind the tab bar.
      const keypad = view.current && contains(area, point) ? pageRectOf(view.current) : null;
      const hit = keypad && keyAt(rows, keypad, gap, point);
      if (!hit) return;
      ownFingers.add(id);
      if (!isBounce(view, point)) tracker.land(id, hit.key, { point, cell: hit.cell });
    }

    const stopListening = listenToTouches((phase, event) => {
      for (const { identifier, pageX, pageY } of Array.from(event.nativeEvent.changedTouches)) {
        const point = { x: pageX, y: pageY };
        if (phase === 'start') land(identifier, point);
        else tracker.move(identifier, point);

        if (phase === 'cancel') tracker.cancel(identifier);
        if (phase === 'end' && ownFingers.delete(identifier)) {
          // Or a browser would follow with a click, and the key would count twice.
          if (event.cancelable) event.preventDefault();
          tracker.lift(identifier);
        }
      }
    });

    return () => {
      stopListening();
      tracker.cancelAll();
    };
  }, [isActive, tracker, view, rows, gap, area]);
}
