import type { View } from 'react-native';

import type { Rect } from '@/types/geometry';

/** Where a view is now, in the coordinates of touches. The new architecture answers at once. */
export function pageRectOf(view: View): Rect | null {
  let rect: Rect | null = null;
  view.measure((_left, _top, width, height, x, y) => {
    rect = { x, y, width, height };
  });
  return rect;
}
