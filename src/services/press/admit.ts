// Step 2 of a press: whether it was meant. Keyboards and assistive technology skip this step.
import type { Point } from '@/types/geometry';

import type { Control } from './control';
import { distance, TREMOR_DISTANCE } from './geometry';

/** A place and an input event's own time, which a busy app cannot make late. */
export interface TimedPoint extends Point {
  readonly time: number;
}

export interface CountedPress {
  readonly control: Control;
  readonly landing: Point;
  readonly lift: TimedPoint;
  /** A second press of the same control would undo it, or clear the error that it showed. */
  readonly isUndoneByRepeat: boolean;
}

const DOUBLE_TAP_MS = 500;

/** Whether a finger or mouse that lands on a control counts, given the last press that did. */
export function admit(
  control: Control,
  landing: TimedPoint,
  last: CountedPress | null,
  repeatGuardMs: number
): boolean {
  if (!last) return true;
  const sinceLift = Math.max(0, landing.time - last.lift.time);
  const isKey = control.keypadID !== undefined;
  const isSameSpot = [last.landing, last.lift].some(
    (point) => distance(point, landing) <= TREMOR_DISTANCE
  );
  if (!isSameSpot) return !isKey || sinceLift >= repeatGuardMs;

  const isOnSomethingNew = isKey
    ? control.keypadID !== last.control.keypadID
    : control.view !== last.control.view;
  const hasChanged = isOnSomethingNew || last.isUndoneByRepeat;
  return sinceLift >= repeatGuardMs + (hasChanged ? DOUBLE_TAP_MS : 0);
}
