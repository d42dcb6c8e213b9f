import type { Rect, Size } from '@/types/geometry';

import { clamp, isWide, leastKeypadLength, SMALLEST_TARGET } from './keypadLayout';

export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export interface WindowLayout {
  /** All that is clear of the system's bars and the notch. */
  readonly safe: Rect;
  readonly tabs: Rect;
  /** What the tabs leave of it. */
  readonly area: Rect;
  readonly hasSideTabs: boolean;
}

const TAB_BAR_HEIGHT = SMALLEST_TARGET;
/** The narrowest holds the word Calculator at 14. */
const SIDE_TABS = { leastWidth: 80, mostWidth: 104 };
/** The widest keypad and a display that still reads well, which side tabs leave if they can. */
const WIDTH_BESIDE_TABS = 560;

/** A sideways window too short for five rows of keys above the tabs has them at its side. */
export function layOutWindow(frame: Size, { top, right, bottom, left }: Insets): WindowLayout {
  const width = frame.width - left - right;
  const height = frame.height - top - bottom;
  const safe = { x: left, y: top, width, height };
  const heightAbove = height - TAB_BAR_HEIGHT;
  const side = clamp(width - WIDTH_BESIDE_TABS, SIDE_TABS.leastWidth, SIDE_TABS.mostWidth);
  const beside = { ...safe, x: left + side, width: width - side };
  const hasSideTabs = isWide(beside) && heightAbove < leastKeypadLength(5);
  if (hasSideTabs) return { safe, hasSideTabs, area: beside, tabs: { ...safe, width: side } };

  const tabs = { ...safe, y: top + heightAbove, height: TAB_BAR_HEIGHT };
  return { safe, hasSideTabs, area: { ...safe, height: heightAbove }, tabs };
}
