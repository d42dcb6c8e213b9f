import type { Size } from '@/types/geometry';

export const SMALLEST_TARGET = 64;

export interface KeypadShape {
  readonly rows: number;
  readonly columns: number;
  /** The part of an upright screen's height that the keys would like. */
  readonly heightShare: number;
}

/** A screen of keys and the panel that they write to. It depends on the window alone. */
export interface KeypadLayout {
  readonly isSideBySide: boolean;
  readonly gap: number;
  readonly key: Size;
  readonly keypad: Size;
  readonly panel: Size;
  /** More than the area's height only in a window too small for the keys. */
  readonly contentHeight: number;
}

const SMALLEST_PANEL_HEIGHT = 136;

export function isWide({ width, height }: Size): boolean {
  return width >= 540 && width > height * 1.2;
}

function gapFor({ width, height }: Size): number {
  if (Math.min(width, height) >= 600) return 12;
  return (isWide({ width, height }) ? height >= 320 : height >= 620) ? 8 : 4;
}

export function layOutKeypad(
  area: Size,
  { rows, columns, heightShare }: KeypadShape
): KeypadLayout {
  const isSideBySide = isWide(area);
  const gap = gapFor(area);
  const inner = { width: area.width - 2 * gap, height: area.height - 2 * gap };
  const keySide = (room: number, count: number): number =>
    Math.max(SMALLEST_TARGET, (room + gap) / count - gap);

  const key = {
    width: keySide(isSideBySide ? inner.width / 2 : inner.width, columns),
    height: Math.floor(keySide(isSideBySide ? inner.height : inner.height * heightShare, rows)),
  };
  const keypad = {
    width: (key.width + gap) * columns - gap,
    height: (key.height + gap) * rows - gap,
  };
  const panel = isSideBySide
    ? { width: inner.width - keypad.width - gap, height: keypad.height }
    : {
        width: inner.width,
        height: Math.max(SMALLEST_PANEL_HEIGHT, inner.height - keypad.height - gap),
      };
  const contentHeight = 2 * gap + keypad.height + (isSideBySide ? 0 : gap + panel.height);
  return { isSideBySide, gap, key, keypad, panel, contentHeight };
}
