import type { Rect } from '@/types/geometry';

import { useWindowLayout } from './useWindowLayout';

/** The safe part of the window that the tabs leave. */
export function useTabArea(): Rect {
  return useWindowLayout().area;
}
