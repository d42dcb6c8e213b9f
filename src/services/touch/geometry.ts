import type { Point, Rect } from '@/types/geometry';

/** A finger may shake this far from where it landed, even past the edge of its target. */
export const TREMOR_DISTANCE = 30;

export function pointOf({ pageX, pageY }: { pageX: number; pageY: number }): Point {
  return { x: pageX, y: pageY };
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function contains(rect: Rect | null, { x, y }: Point): boolean {
  return (
    rect !== null &&
    x >= rect.x &&
    x < rect.x + rect.width &&
    y >= rect.y &&
    y < rect.y + rect.height
  );
}

/** Whether a finger that landed on a target still means it. */
export function isStillOn(target: Rect | null, landing: Point, now: Point): boolean {
  return distance(landing, now) <= TREMOR_DISTANCE || contains(target, now);
}

/** The key at a point. Each key owns half of the gap around it, so a near miss still counts. */
export function keyAt<Key>(
  rows: readonly (readonly (Key | null)[])[],
  keypad: Rect,
  gap: number,
  point: Point
): { key: Key; cell: Rect } | null {
  const left = keypad.x - gap / 2;
  const top = keypad.y - gap / 2;
  const height = (keypad.height + gap) / rows.length;
  const rowIndex = Math.floor((point.y - top) / height);
  const row = rows[rowIndex] ?? [];
  const width = (keypad.width + gap) / row.length;
  const column = Math.floor((point.x - left) / width);
  const key = row[column];
  if (!key) return null;
  return { key, cell: { x: left + column * width, y: top + rowIndex * height, width, height } };
}
