import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { layOutWindow, type WindowLayout } from '@/services/layout';
import type { Size } from '@/types/geometry';

/** The size of the app's root view, system bars included, once `RootSizeListener` has measured it. */
export const useMeasuredFrame = create<Size | null>(() => null);

/** Rests on the root view and not on the window, which before Android 15 leaves out the bars. */
export function useWindowLayout(): WindowLayout {
  const window = useWindowDimensions();
  const reported = useSafeAreaFrame();
  // The reported frame makes the first drawing right, unless the phone has turned since.
  const expected = Math.abs(reported.width - window.width) < 1 ? reported : window;
  const width = useMeasuredFrame((frame) => (frame ?? expected).width);
  const height = useMeasuredFrame((frame) => (frame ?? expected).height);
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(
    () => layOutWindow({ width, height }, { top, right, bottom, left }),
    [width, height, top, right, bottom, left]
  );
}
