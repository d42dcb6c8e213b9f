import type { Point, Rect } from '@/types/geometry';

import { isStillOn } from './geometry';
import type { Tap } from './tapGuard';

export type PointerId = number | string;

/** A finger as it landed, and its key's share of the keypad. A mouse has none. */
export interface Finger extends Tap {
  readonly cell: Rect;
}

export interface PressHandlers<Key> {
  /** How long the key must be held for its second action; null if it has none. */
  holdMs: (key: Key) => number | null;
  /** The pointer has landed on the key, or come back to it. */
  onOver: (key: Key) => void;
  /** The pointer has left the key, or was not a press after all. */
  onOff: (key: Key) => void;
  onPress: (key: Key, isHeld: boolean, finger?: Finger) => void;
}

export interface PressTracker<Key> {
  land: (id: PointerId, key: Key, finger?: Finger) => void;
  move: (id: PointerId, point: Point) => void;
  lift: (id: PointerId) => void;
  cancel: (id: PointerId) => void;
  cancelAll: () => void;
  keyUnder: (id: PointerId) => Key | undefined;
}

interface Press<Key> {
  readonly key: Key;
  readonly finger?: Finger;
  readonly landedAt: number;
  state: 'over' | 'off' | 'settled';
  holdTimer?: ReturnType<typeof setTimeout>;
}

/** A finger that was down this long before the next one landed is resting, not typing. */
const RESTING_MS = 1000;

/** Follows every finger on a keypad, so that each intended press counts once and in order. */
export function createPressTracker<Key>(handlers: PressHandlers<Key>): PressTracker<Key> {
  // A Map keeps its entries in the order that the fingers landed.
  const presses = new Map<PointerId, Press<Key>>();

  function arrive(press: Press<Key>): void {
    press.state = 'over';
    const holdMs = handlers.holdMs(press.key);
    if (holdMs !== null) press.holdTimer = setTimeout(() => count(press, true), holdMs);
    handlers.onOver(press.key);
  }

  function leave(press: Press<Key>, state: 'off' | 'settled'): void {
    clearTimeout(press.holdTimer);
    if (press.state === 'over') handlers.onOff(press.key);
    press.state = state;
  }

  function enter(press: Press<Key>, isHeld: boolean): void {
    if (press.state !== 'over') return leave(press, 'settled');
    clearTimeout(press.holdTimer);
    press.state = 'settled';
    handlers.onPress(press.key, isHeld, press.finger);
  }

  function count(press: Press<Key>, isHeld: boolean): void {
    for (const earlier of presses.values()) {
      if (earlier === press) break;
      if (press.landedAt - earlier.landedAt < RESTING_MS) enter(earlier, false);
      else leave(earlier, 'settled');
    }
    enter(press, isHeld);
  }

  function cancel(id: PointerId): void {
    const press = presses.get(id);
    presses.delete(id);
    if (press) leave(press, 'settled');
  }

  return {
    land(id, key, finger) {
      cancel(id);
      const press: Press<Key> = { key, finger, landedAt: Date.now(), state: 'off' };
      presses.set(id, press);
      arrive(press);
    },
    move(id, point) {
      const press = presses.get(id);
      if (!press?.finger) return;
      const isOver = isStillOn(press.finger.cell, press.finger.point, point);
      if (isOver && press.state === 'off') arrive(press);
      if (!isOver && press.state === 'over') leave(press, 'off');
    },
    lift(id) {
      const press = presses.get(id);
      if (press?.state === 'over') count(press, false);
      presses.delete(id);
    },
    cancel,
    cancelAll: () => Array.from(presses.keys()).forEach(cancel),
    keyUnder: (id) => presses.get(id)?.key,
  };
}
