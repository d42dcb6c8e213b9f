import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { distance, pointOf, TREMOR_DISTANCE } from '@/services/touch';
import type { Point } from '@/types/geometry';

import type { BrowserPress } from './useBrowserPress';

/** A finger that lands this soon after a scroll may only be stopping it. */
const COASTING_MS = 100;

interface Drift {
  readonly identifier: string;
  readonly landing: Point;
  readonly landedAt: number;
  furthest: number;
}

let scrolledAt = -Infinity;
window.addEventListener('scroll', () => (scrolledAt = performance.now()), true);
// A held Enter would click a button again and again.
window.addEventListener(
  'keydown',
  (event) => event.key === 'Enter' && event.repeat && event.preventDefault(),
  true
);

/** What a browser's click leaves out: slow and drifting fingers, and Space on a choice. */
export function useBrowserPress({ isButton, pressByFinger, pressByKey }: BrowserPress): ViewProps {
  const finger = useRef<Drift>(null);

  function follow({ nativeEvent }: GestureResponderEvent): number | null {
    const drift = finger.current;
    const touch = Array.from(nativeEvent.changedTouches).find(
      ({ identifier }) => identifier === drift?.identifier
    );
    if (!drift || !touch) return null;
    const away = distance(drift.landing, pointOf(touch));
    drift.furthest = Math.max(drift.furthest, away);
    // A finger that scrolled away and back again has chosen nothing.
    return scrolledAt > drift.landedAt ? drift.furthest : away;
  }

  const touches: ViewProps = {
    onTouchStart({
      nativeEvent: {
        changedTouches: [touch],
      },
    }) {
      const landedAt = performance.now();
      const isTap = touch && landedAt - scrolledAt >= COASTING_MS;
      finger.current = isTap
        ? { identifier: touch.identifier, landing: pointOf(touch), landedAt, furthest: 0 }
        : null;
    },
    onTouchMove: follow,
    onTouchEnd(event) {
      const away = follow(event);
      if (away === null) return;
      // Or the browser might follow with a click, on whatever is then under the finger.
      if (event.cancelable) event.preventDefault();
      if (away <= TREMOR_DISTANCE) pressByFinger();
    },
  };

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || isButton) return;
    event.preventDefault();
    if (!event.repeat) pressByKey();
  }

  return { ...touches, ...({ onKeyDown } as object) };
}
