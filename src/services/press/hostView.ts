import type { View, ViewStyle } from 'react-native';

import type { Rect } from '@/types/geometry';

/** Where a view is now, in the coordinates of touches. The new architecture answers at once. */
export function pageRectOf(view: View | null): Rect | null {
  let rect: Rect | null = null;
  view?.measure((_left, _top, width, height, x, y) => {
    rect = { x, y, width, height };
  });
  return rect;
}

/** Restyles a view without a React render. */
export function setStyle(view: View | null, style: ViewStyle): void {
  view?.setNativeProps({ style });
}
