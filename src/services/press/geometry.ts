import type { Point } from '@/types/geometry';

import type { Control } from './control';
import { pageRectOf } from './hostView';

/** A finger may shake this far from where it landed, even past the edge of its control. */
export const TREMOR_DISTANCE = 30;

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function isOnControl({ view, hitSlop = 0 }: Control, { x, y }: Point): boolean {
  const rect = pageRectOf(view.current);
  return (
    rect !== null &&
    Math.abs(x - rect.x - rect.width / 2) <= rect.width / 2 + hitSlop &&
    Math.abs(y - rect.y - rect.height / 2) <= rect.height / 2 + hitSlop
  );
}
