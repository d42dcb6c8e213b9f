import type { Point, Rect } from '@/types/geometry';

import { contains, distance } from './geometry';

export type PointerId = number | string;

export interface PressHandlers<Key> {
  /** How long the key must be held for its second action; null if it has none. */
  holdMs: (key: Key) => number | null;
  onLand: (key: Key) => void;
  onCancel: (key: Key) => void;
  onPress: (key: Key, isHeld: boolean, point?: Point) => void;
}

export interface PressTracker<Key> {
  land: (id: PointerId, key: Key, place?: Place) => void;
  move: (id: PointerId, point: Point) => void;
  lift: (id: PointerId) => void;
  cancel: (id: PointerId) => void;
  cancelAll: () => void;
  keyUnder: (id: PointerId) => Key | undefined;
}

/** Where a finger landed, and the key's share of the keypad. */
interface Place {
  readonly point: Point;
  readonly cell: Rect;
}

interface Press<Key> {
  readonly key: Key;
  readonly place?: Place;
  readonly landedAt: number;
  holdTimer?: ReturnType<typeof setTimeout>;
  isSettled: boolean;
}

/** A finger may shake this far from where it landed, even past the edge of its key. */
export const TREMOR_DISTANCE = 30;
/** A finger that was down this long before the next one landed is resting, not typing. */
const RESTING_MS = 1000;

/** Follows every finger on a keypad, so that each intended press counts once and in order. */
export function createPressTracker<Key>(handlers: PressHandlers<Key>): PressTracker<Key> {
  // A Map keeps its entries in the order that the fingers landed.
  const presses = new Map<PointerId, Press<Key>>();

  function settle(press: Press<Key>, outcome: 'tapped' | 'held' | 'cancelled'): void {
    if (press.isSettled) return;
    press.isSettled = true;
    clearTimeout(press.holdTimer);
    if (outcome === 'cancelled') handlers.onCancel(press.key);
    else handlers.onPress(press.key, outcome === 'held', press.place?.point);
  }

  function count(press: Press<Key>, outcome: 'tapped' | 'held'): void {
    for (const earlier of presses.values()) {
      if (earlier === press) break;
      settle(earlier, press.landedAt - earlier.landedAt < RESTING_MS ? 'tapped' : 'cancelled');
    }
    settle(press, outcome);
  }

  function cancel(id: PointerId): void {
    const press = presses.get(id);
    presses.delete(id);
    if (press) settle(press, 'cancelled');
  }

  return {
    land(id, key, place) {
      cancel(id);
      const press: Press<Key> = { key, place, landedAt: Date.now(), isSettled: false };
      const holdMs = handlers.holdMs(key);
      if (holdMs !== null) press.holdTimer = setTimeout(() => count(press, 'held'), holdMs);
      presses.set(id, press);
      handlers.onLand(key);
    },
    move(id, point) {
      const place = presses.get(id)?.place;
      if (!place || contains(place.cell, point)) return;
      if (distance(place.point, point) > TREMOR_DISTANCE) cancel(id);
    },
    lift(id) {
      const press = presses.get(id);
      if (press && !press.isSettled) count(press, 'tapped');
      presses.delete(id);
    },
    cancel,
    cancelAll: () => Array.from(presses.keys()).forEach(cancel),
    keyUnder: (id) => presses.get(id)?.key,
  };
}
