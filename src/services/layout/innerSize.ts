import type { Size } from '@/types/geometry';

/** The part of a style that takes room from a view's content. */
export interface Edges {
  readonly borderWidth?: number;
  readonly padding?: number;
  readonly paddingHorizontal?: number;
  readonly paddingVertical?: number;
  readonly paddingLeft?: number;
  readonly paddingRight?: number;
}

/** Reads the style that the view is drawn with, so that a change of style changes the fit too. */
export function innerWidth(width: number, style: Edges): number {
  const { borderWidth = 0, padding = 0, paddingHorizontal = padding } = style;
  const { paddingLeft = paddingHorizontal, paddingRight = paddingHorizontal } = style;
  return width - 2 * borderWidth - paddingLeft - paddingRight;
}

export function innerSize({ width, height }: Size, style: Edges): Size {
  const { borderWidth = 0, padding = 0, paddingVertical = padding } = style;
  return { width: innerWidth(width, style), height: height - 2 * (borderWidth + paddingVertical) };
}
