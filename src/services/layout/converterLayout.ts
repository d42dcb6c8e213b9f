import type { Size } from '@/types/geometry';

import { fieldInsetFor, roomInField, type FieldInset } from './field';
import { isTablet, isWide, layOutKeypad, SMALLEST_TARGET, type KeypadLayout } from './keypadLayout';
import { LINE_HEIGHT } from './textWidth';

export interface ConverterLayout extends KeypadLayout {
  readonly rowCount: 3 | 4;
  /** A currency has a row with its name, or else only its flag and code, beside its number. */
  readonly hasNames: boolean;
  readonly currency: Size;
  readonly field: Size;
  readonly inset: FieldInset;
  readonly number: Size;
  readonly numberBase: number;
  readonly button: Size;
  readonly status: Size;
  /** Sizes that words would like, with the text size applied. */
  readonly textSize: number;
  readonly captionSize: number;
}

const UPRIGHT = { rows: 3, columns: 4, share: 0.3, leastPanelHeight: 264 } as const;
const SIDEWAYS = { ...UPRIGHT, rows: 4, columns: 3, share: 0.36 } as const;

/** Base sizes, before the text size. */
const PHONE = { number: 60, text: 20, caption: 16 };
const TABLET = { number: 96, text: 26, caption: 20 };

const LEAST_STATUS_HEIGHT = 58;
const LARGEST_STATUS_SHARE = 0.19;
/** Names give way before a number's field is lower than this, at 100% text. */
const FIELD_UNDER_A_NAME = 76;
const LEAST_CODE_WIDTH = 72;
const CODE_WIDTH_SHARE = 0.22;

/** The converter's screen: both numbers, the rates' state and every control are always in view. */
export function layOutConverter(area: Size, textScale: number): ConverterLayout {
  const shape = isWide(area) ? SIDEWAYS : UPRIGHT;
  const keypad = layOutKeypad(area, shape, textScale);
  const { gap } = keypad;
  const { width, height } = keypad.panel;
  const base = isTablet(area) ? TABLET : PHONE;
  const [textSize, captionSize] = [base.text * textScale, base.caption * textScale];

  // The rate, and two lines for its date.
  const statusHeight = Math.min(
    Math.ceil((textSize + 2 * captionSize) * LINE_HEIGHT),
    Math.max(LEAST_STATUS_HEIGHT, height * LARGEST_STATUS_SHARE)
  );
  const sideHeight = (height - statusHeight - SMALLEST_TARGET - 3 * gap) / 2;
  const underName = sideHeight - SMALLEST_TARGET - gap;
  const hasNames = underName >= FIELD_UNDER_A_NAME * Math.max(1, textScale);

  const codeWidth = Math.max(LEAST_CODE_WIDTH, Math.floor(width * CODE_WIDTH_SHARE));
  const [currency, field] = hasNames
    ? [
        { width, height: SMALLEST_TARGET },
        { width, height: underName },
      ]
    : [
        { width: codeWidth, height: sideHeight },
        { width: width - codeWidth - gap, height: sideHeight },
      ];
  const inset = { ...fieldInsetFor(gap), paddingVertical: gap / 2 - 2 };

  return {
    ...keypad,
    rowCount: shape.rows,
    hasNames,
    currency,
    field,
    inset,
    number: roomInField(field, inset),
    numberBase: base.number,
    button: { width: (width - 2 * gap) / 3, height: SMALLEST_TARGET },
    status: { width, height: statusHeight },
    textSize,
    captionSize,
  };
}
