import type { Rect, Size } from '@/types/geometry';

import { layOutDisplay, type DisplayRoom } from './displayFit';
import { innerSize } from './innerSize';
import {
  isTablet,
  isWide,
  layOutKeypad,
  leastKeypadLength,
  SMALLEST_TARGET,
  type KeypadLayout,
  type KeypadShape,
} from './keypadLayout';

export interface CalculatorLayout extends KeypadLayout {
  readonly rowCount: 4 | 5;
  /** History and Copy stand above the display or, where height is short, beside it. */
  readonly hasToolsBeside: boolean;
  readonly tool: Size;
  readonly display: DisplayRoom;
}

const UPRIGHT = { rows: 5, columns: 4, share: 0.52, leastPanelHeight: 140 } as const;
const SIDEWAYS = { ...UPRIGHT, share: 0.48 } as const;
const REFLOWED = { ...SIDEWAYS, rows: 4, columns: 5 } as const;

const PHONE = { number: 80, sum: 32, words: 20 };
const TABLET = { number: 144, sum: 48, words: 26 };

const SIDE_TOOL_WIDTH = 72;
const LEAST_HEIGHT_UNDER_TOOLS = 160;

function shapeFor(area: Size): KeypadShape & { rows: 4 | 5 } {
  if (!isWide(area)) return UPRIGHT;
  return area.height < leastKeypadLength(SIDEWAYS.rows) ? REFLOWED : SIDEWAYS;
}

/** A screen with the calculator's keys, with or without History and Copy. */
export function layOutCalculator(area: Rect, hasTools = false): CalculatorLayout {
  const shape = shapeFor(area);
  const keypad = layOutKeypad(area, shape);
  const { gap, panel, field } = keypad;

  const hasToolsBeside = panel.height - SMALLEST_TARGET - gap < LEAST_HEIGHT_UNDER_TOOLS;
  const tool = hasToolsBeside
    ? { width: SIDE_TOOL_WIDTH, height: (panel.height - gap) / 2 }
    : { width: (panel.width - gap) / 2, height: SMALLEST_TARGET };
  const besideTools = hasToolsBeside
    ? { ...panel, width: panel.width - tool.width - gap }
    : { ...panel, height: panel.height - tool.height - gap };

  const room = innerSize(hasTools ? besideTools : panel, field);
  const display = layOutDisplay(room, isTablet(area) ? TABLET : PHONE);
  return { ...keypad, rowCount: shape.rows, hasToolsBeside, tool, display };
}
