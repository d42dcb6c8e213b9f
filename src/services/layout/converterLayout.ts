import type { Rect, Size } from '@/types/geometry';

import { innerSize } from './innerSize';
import {
  clamp,
  isTablet,
  isWide,
  layOutKeypad,
  SMALLEST_TARGET,
  type KeypadLayout,
} from './keypadLayout';

export interface ConverterLayout extends KeypadLayout {
  readonly rowCount: 3 | 4;
  /** A currency has a row with its name, or else only its flag and code, beside its number. */
  readonly hasNames: boolean;
  readonly currency: Size;
  readonly number: Size;
  readonly button: Size;
  /** Three lines: the rate, and two for its date or a message. */
  readonly status: Size;
  /** Sizes before the text size multiplies them. */
  readonly base: typeof PHONE;
}

const UPRIGHT = { rows: 3, columns: 4, share: 0.29, leastPanelHeight: 276 } as const;
const SIDEWAYS = { ...UPRIGHT, rows: 4, columns: 3, share: 0.36 } as const;

const PHONE = { number: 60, words: 20, caption: 16 };
const TABLET = { number: 96, words: 26, caption: 20 };

const STATUS = { share: 0.19, leastHeight: 74, mostHeight: 144 };
/** Names give way before a number's field is lower than this. */
const FIELD_UNDER_A_NAME = 76;
const LEAST_CODE_WIDTH = 72;
const CODE_WIDTH_SHARE = 0.22;

/** The converter's screen: both numbers, the rate and every control are always in view. */
export function layOutConverter(area: Rect): ConverterLayout {
  const shape = isWide(area) ? SIDEWAYS : UPRIGHT;
  const keypad = layOutKeypad(area, shape);
  const { gap } = keypad;
  const { width, height } = keypad.panel;

  const statusHeight = clamp(height * STATUS.share, STATUS.leastHeight, STATUS.mostHeight);
  const sideHeight = (height - statusHeight - SMALLEST_TARGET) / 2 - gap;
  const underName = sideHeight - SMALLEST_TARGET - gap;
  const hasNames = underName >= FIELD_UNDER_A_NAME;

  const codeWidth = Math.max(LEAST_CODE_WIDTH, Math.floor(width * CODE_WIDTH_SHARE));
  const field = { ...keypad.field, paddingVertical: 0 };
  const fieldSize = hasNames
    ? { width, height: underName }
    : { width: width - codeWidth - gap, height: sideHeight };

  return {
    ...keypad,
    rowCount: shape.rows,
    hasNames,
    currency: hasNames
      ? { width, height: SMALLEST_TARGET }
      : { width: codeWidth, height: sideHeight },
    number: innerSize(fieldSize, field),
    field,
    button: { width: (width - 2 * gap) / 3, height: SMALLEST_TARGET },
    status: { width, height: statusHeight },
    base: isTablet(area) ? TABLET : PHONE,
  };
}
