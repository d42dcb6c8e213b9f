import type { Rect } from '@/types/geometry';

import { SMALLEST_TARGET } from './keypadLayout';
import type { WindowLayout } from './windowLayout';

/** Around a header's Back button. */
export const HEADER_PADDING = { paddingHorizontal: 12, paddingVertical: 8 } as const;

/** A toast covers no number, key or Back button: only a title or, beside a keypad, the tabs. */
export function placeToast({ safe, tabs, area }: WindowLayout, screen: string): Rect {
  if (screen === 'Calculator' || screen === 'Converter') return tabs;
  const { paddingHorizontal: margin, paddingVertical } = HEADER_PADDING;
  const x =
    screen === 'Settings' ? area.x + margin : safe.x + margin + SMALLEST_TARGET + paddingVertical;
  const width = safe.x + safe.width - margin - x;
  return { x, y: safe.y + paddingVertical, width, height: SMALLEST_TARGET };
}
