import type { View } from 'react-native';

import type { Point } from '@/types/geometry';

import { distance } from './geometry';

export interface PressRecord {
  /** The button, or the keypad, that took the press. */
  readonly owner: object;
  readonly control: { readonly current: View | null };
  /** Where a finger did it; absent for a mouse, a keyboard or assistive technology. */
  readonly point?: Point;
}

const BOUNCE_MS = 400;
const BOUNCE_DISTANCE = 24;

let last: (PressRecord & { readonly at: number }) | undefined;

export function notePress(press: PressRecord): void {
  last = { ...press, at: Date.now() };
}

export function lastPressedControl(): PressRecord['control'] | undefined {
  return last?.control;
}

/**
 * Whether this is the second half of a double tap whose first half put something else under the
 * finger: a dialog's button, or a key of the screen behind.
 */
export function isBounce(owner: object, point: Point | undefined, isDoubleClick = false): boolean {
  if (!last || last.owner === owner) return false;
  if (!point || !last.point) return isDoubleClick;
  // The clock can be set back, which must not make a spot on the screen deaf.
  const isSoon = Math.abs(Date.now() - last.at) < BOUNCE_MS;
  return isSoon && distance(last.point, point) < BOUNCE_DISTANCE;
}
