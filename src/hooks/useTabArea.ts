import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '@/theme';
import type { Rect } from '@/types/geometry';

/** The safe part of the window above the tab bar. Computed, so the first frame is already right. */
export function useTabArea(): Rect {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(
    () => ({
      x: left,
      y: top,
      width: width - left - right,
      height: height - top - bottom - TAB_BAR_HEIGHT,
    }),
    [width, height, top, right, bottom, left]
  );
}
