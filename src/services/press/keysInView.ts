import type { Point } from '@/types/geometry';

import type { Control } from './control';
import { isOnControl } from './geometry';

/** The keys of the keypad that is in view and not behind a dialog. */
export const activeKeypads = new Set<ReadonlyMap<unknown, Control>>();

/** For a finger that the platform gave to no key, or to the wrong view. */
export function keyAt(point: Point): Control | undefined {
  const keys = [...activeKeypads].flatMap((keypad) => [...keypad.values()]);
  return keys.find((key) => isOnControl(key, point));
}
