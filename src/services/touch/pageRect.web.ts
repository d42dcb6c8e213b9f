import type { View } from 'react-native';

import type { Rect } from '@/types/geometry';

export function pageRectOf(view: View): Rect | null {
  const { x, y, width, height } = (view as unknown as HTMLElement).getBoundingClientRect();
  return { x: x + window.scrollX, y: y + window.scrollY, width, height };
}
