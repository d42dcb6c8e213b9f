import { FONT_SCALE_RANGE } from '@/services/settings';
import type { Rect, Size } from '@/types/geometry';

import { BRING_BACK_MARGIN, LIST_CORNER, type DisplayRoom } from './displayFit';
import { FIELD_STROKE, fieldInsetFor, roomInField, type FieldInset } from './field';
import {
  isTablet,
  isWide,
  layOutKeypad,
  leastKeypadLength,
  SMALLEST_TARGET,
  type KeypadLayout,
  type KeypadShape,
} from './keypadLayout';
import { LINE_HEIGHT } from './textWidth';

export interface CalculatorLayout extends KeypadLayout {
  readonly rowCount: 4 | 5;
  /** History and Copy stand above the display or, where height is short, beside it. */
  readonly hasToolsBeside: boolean;
  readonly tool: Size;
  readonly toolTextSize: number;
  readonly inset: FieldInset;
  readonly display: DisplayRoom;
}

const UPRIGHT = { rows: 5, columns: 4, share: 0.54, leastPanelHeight: 132 } as const;
const SIDEWAYS = { ...UPRIGHT, share: 0.48 } as const;
const REFLOWED = { ...SIDEWAYS, rows: 4, columns: 5 } as const;

/** Base sizes, before the text size. */
const PHONE = { number: 80, sum: 32, note: 20, tool: 20 };
const TABLET = { number: 144, sum: 48, note: 24, tool: 26 };
const SMALLEST_SUM_BASE = 24;

const SIDE_TOOL_WIDTH = 72;
const LEAST_HEIGHT_UNDER_TOOLS = 160;
const BRING_BACK_EM = 9.5;
const NARROW_WIDTH = 200;
/** In em of the base size. At 100%, a price such as 1,999.99 then stays on one line. */
const LEAST_WIDTH_EM = 3.25;

function shapeFor(area: Size): KeypadShape & { rows: 4 | 5 } {
  if (!isWide(area)) return UPRIGHT;
  return area.height < leastKeypadLength(SIDEWAYS.rows) ? REFLOWED : SIDEWAYS;
}

/** The calculator's screen, from the window and the settings alone. */
export function layOutCalculator(
  area: Size,
  textScale: number,
  hasTools: boolean
): CalculatorLayout {
  const shape = shapeFor(area);
  const keypad = layOutKeypad(area, shape, textScale);
  const { gap, panel } = keypad;
  const roomiest = layOutKeypad(area, shape, FONT_SCALE_RANGE.max).panel;
  const base = isTablet(area) ? TABLET : PHONE;
  const inset = fieldInsetFor(gap);

  const hasToolsBeside = roomiest.height - SMALLEST_TARGET - gap < LEAST_HEIGHT_UNDER_TOOLS;
  const tool = hasToolsBeside
    ? { width: SIDE_TOOL_WIDTH, height: (panel.height - gap) / 2 }
    : { width: (panel.width - gap) / 2, height: SMALLEST_TARGET };
  function roomIn({ width, height }: Size): Size {
    if (hasTools && hasToolsBeside) width -= tool.width + gap;
    if (hasTools && !hasToolsBeside) height -= tool.height + gap;
    return roomInField({ width, height }, inset);
  }

  // A short number can then grow in proportion all the way to the largest text size.
  const room = roomIn(panel);
  const tallest = (roomIn(roomiest).height - LIST_CORNER) / LINE_HEIGHT / FONT_SCALE_RANGE.max;
  const numberBase =
    2 * Math.floor(Math.min(base.number, tallest, room.width / LEAST_WIDTH_EM) / 2);
  const sumBase = Math.max(SMALLEST_SUM_BASE, Math.round((base.sum * numberBase) / base.number));
  const numberSize = numberBase * textScale;

  const display = {
    ...room,
    numberSize,
    sumSize: sumBase * textScale,
    noteSize: base.note * textScale,
    stateSize: Math.round(Math.max(LIST_CORNER, Math.min(numberSize * 0.64, room.width / 7))),
    isNarrow: room.width < NARROW_WIDTH,
  };
  const toolTextSize = base.tool * textScale;
  return { ...keypad, rowCount: shape.rows, hasToolsBeside, tool, toolTextSize, inset, display };
}

/** Where the sum would be, measured from the display's outer corner. */
export function placeBringBack({ display, inset, toolTextSize }: CalculatorLayout): Rect {
  const { width, isNarrow } = display;
  const free = isNarrow ? width : width - LIST_CORNER;
  const wanted = Math.min(free, Math.max(toolTextSize * BRING_BACK_EM, 2 * SMALLEST_TARGET));
  return {
    x: FIELD_STROKE + inset.paddingHorizontal + width - wanted,
    y: FIELD_STROKE + inset.paddingVertical + BRING_BACK_MARGIN + (isNarrow ? LIST_CORNER : 0),
    width: wanted,
    height: SMALLEST_TARGET,
  };
}
