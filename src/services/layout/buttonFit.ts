import type { Size } from '@/types/geometry';

import { LINE_HEIGHT, widthInEm } from './textWidth';

/** A button of a fixed size, and how its icon and word are set in it. */
export interface ButtonFit {
  readonly size: Size;
  readonly isStacked: boolean;
  readonly fontSize: number;
  readonly iconSize: number;
}

const SMALLEST_ICON = 24;
const ICON_EM = 1.3;
/** The outline, and the air inside it. */
const AROUND_STACK = 8;
const AROUND_ROW = 28;

/** One setting for buttons that stand together. Words grow as far as the longest has room. */
export function fitButtons(words: readonly string[], size: Size, wantedSize: number): ButtonFit {
  const em = Math.max(...words.map(widthInEm));
  const inRow = Math.min(
    (size.width - AROUND_ROW) / (em + ICON_EM),
    (size.width - AROUND_ROW - SMALLEST_ICON) / em,
    (size.height - AROUND_STACK) / ICON_EM
  );
  const inStack = Math.min(
    (size.width - AROUND_STACK) / em,
    (size.height - AROUND_STACK - SMALLEST_ICON) / LINE_HEIGHT
  );
  const isStacked = inRow < Math.min(wantedSize, inStack);
  const fontSize = Math.min(wantedSize, Math.floor(isStacked ? inStack : inRow));
  const iconSize = isStacked ? SMALLEST_ICON : Math.max(SMALLEST_ICON, fontSize * ICON_EM);
  return { size, isStacked, fontSize, iconSize };
}
