import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import {
  keyAt,
  pageRectOf,
  pointOf,
  type Finger,
  type PointerId,
  type PressTracker,
} from '@/services/touch';
import type { Point } from '@/types/geometry';

import { useHands } from './useHands';

interface KeypadSurface<Key> {
  readonly view: RefObject<View | null>;
  readonly rows: readonly (readonly (Key | null)[])[];
  readonly gap: number;
}

interface FingerTaker<Key> {
  readonly tracker: PressTracker<Key>;
  readonly landFinger: (id: PointerId, key: Key, finger: Finger) => void;
}

/** Passes on every finger on the keypad, found by its measured place and not by its target. */
export function useKeypadTouches<Key>(
  isActive: boolean,
  { tracker, landFinger }: FingerTaker<Key>,
  { view, rows, gap }: KeypadSurface<Key>
): void {
  const { relay } = useHands();
  // Kept across changes of layout, which must not make the keypad lose a finger.
  const [ownFingers] = useState(() => new Set<PointerId>());

  useEffect(() => {
    function land(id: PointerId, point: Point): void {
      const keypad = isActive && view.current && pageRectOf(view.current);
      const hit = keypad && keyAt(rows, keypad, gap, point);
      if (!hit) return;
      ownFingers.add(id);
      landFinger(id, hit.key, { owner: view, point, landedAt: Date.now(), cell: hit.cell });
    }

    return relay.listen((phase, event) => {
      for (const touch of Array.from(event.nativeEvent.changedTouches)) {
        const id = touch.identifier;
        if (phase === 'start') land(id, pointOf(touch));
        else tracker.move(id, pointOf(touch));
        if (phase === 'start' || phase === 'move' || !ownFingers.delete(id)) continue;

        // Or a browser would follow with a click, on whatever is then under the finger.
        if (event.cancelable) event.preventDefault();
        if (phase === 'end') tracker.lift(id);
        else tracker.cancel(id);
      }
    });
  }, [relay, ownFingers, isActive, tracker, landFinger, view, rows, gap]);

  useEffect(() => (isActive ? tracker.cancelAll : undefined), [isActive, tracker]);
}
