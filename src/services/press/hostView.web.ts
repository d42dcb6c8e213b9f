import type { ViewStyle } from 'react-native';

import type { Rect } from '@/types/geometry';

export function pageRectOf(view: HTMLElement | null): Rect | null {
  if (!view) return null;
  const { x, y, width, height } = view.getBoundingClientRect();
  return { x: x + window.scrollX, y: y + window.scrollY, width, height };
}

export function setStyle(view: HTMLElement | null, { outlineWidth, ...style }: ViewStyle): void {
  if (!view) return;
  Object.assign(view.style, style);
  if (outlineWidth !== undefined) view.style.outlineWidth = `${Number(outlineWidth)}px`;
}
