import type { Point } from '@/types/geometry';

import { distance, TREMOR_DISTANCE } from './geometry';

/** A finger, as it landed. */
export interface Tap {
  /** The button, or the keypad, under it. */
  readonly owner: object;
  readonly point: Point;
  readonly landedAt: number;
  /** Whether a second tap would undo it, or do something else. */
  readonly flips?: boolean;
}

/** Tells fingers' taps that are meant from those that a tremor added. */
export interface TapGuard {
  /** Whether the tap before put something else under the finger, or flipped this control. */
  isBounce: (tap: Tap, repeatGuardMs: number) => boolean;
  /** Whether it landed within the user's Ignore repeated taps. */
  isRepeat: (tap: Tap, repeatGuardMs: number) => boolean;
  /** Whether a later finger has counted since this one landed, as happens to a resting hand. */
  isOvertaken: (tap: Tap) => boolean;
  noteCounted: (tap: Tap) => void;
}

const BOUNCE_MS = 700;

export function createTapGuard(): TapGuard {
  let last: (Tap & { readonly countedAt: number }) | null = null;

  // Never for a negative gap: that finger overlapped the last, or the clock was set back.
  function landedWithin(ms: number, { landedAt }: Tap): boolean {
    return last !== null && landedAt >= last.countedAt && landedAt - last.countedAt < ms;
  }

  return {
    isBounce(tap, repeatGuardMs) {
      if (!last || distance(last.point, tap.point) > TREMOR_DISTANCE) return false;
      const meetsChange = last.owner !== tap.owner || last.flips;
      return landedWithin(repeatGuardMs + (meetsChange ? BOUNCE_MS : 0), tap);
    },
    isRepeat: (tap, repeatGuardMs) => landedWithin(repeatGuardMs, tap),
    isOvertaken: ({ landedAt }) =>
      last !== null && landedAt < last.landedAt && last.countedAt <= Date.now(),
    noteCounted(tap) {
      last = { ...tap, countedAt: Date.now() };
    },
  };
}
