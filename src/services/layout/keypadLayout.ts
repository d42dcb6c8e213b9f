import type { Rect, Size } from '@/types/geometry';

export const SMALLEST_TARGET = 64;

export interface KeypadShape {
  readonly rows: number;
  readonly columns: number;
  /** The part of the screen that the keys would like: of its height, or sideways of its width. */
  readonly share: number;
  /** Under this the panel cannot be read, and the screen scrolls instead. */
  readonly leastPanelHeight: number;
}

/**
 * A screen of keys and the panel that they write to. Neither typing nor the text size changes it,
 * so no key ever moves, and larger text never finds itself in a smaller room.
 */
export interface KeypadLayout {
  /** The part of the window that it fills. */
  readonly area: Rect;
  readonly isSideBySide: boolean;
  readonly gap: number;
  readonly key: Size;
  readonly panel: Size;
  /** The style of the outlined field that the keys write to. */
  readonly field: {
    readonly borderWidth: number;
    readonly borderRadius: number;
    readonly paddingHorizontal: number;
    readonly paddingVertical: number;
  };
  /** More than the area's height only in a window too small for the keys. */
  readonly contentHeight: number;
}

const KEY_GAPS = { tight: 4, usual: 8, tablet: 12 };

export function isWide({ width, height }: Size): boolean {
  return width >= 480 && width > height * 1.2;
}

export function isTablet({ width, height }: Size): boolean {
  return Math.min(width, height) >= 520 && Math.max(width, height) >= 800;
}

/** The room that a row or a column of the smallest keys needs, with its margins. */
export function leastKeypadLength(keyCount: number): number {
  return keyCount * (SMALLEST_TARGET + KEY_GAPS.tight) + KEY_GAPS.tight;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function mustScroll({ contentHeight, area }: KeypadLayout): boolean {
  return contentHeight > Math.ceil(area.height);
}

function gapFor(area: Size): number {
  if (isTablet(area)) return KEY_GAPS.tablet;
  return area.height >= (isWide(area) ? 368 : 680) && area.width >= 360
    ? KEY_GAPS.usual
    : KEY_GAPS.tight;
}

/** Leaves a gap at each side of the area, and half of one at its top and its foot. */
export function layOutKeypad(area: Rect, shape: KeypadShape): KeypadLayout {
  const { rows, columns, share, leastPanelHeight } = shape;
  const isSideBySide = isWide(area);
  const gap = gapFor(area);
  const inner = { width: area.width - 2 * gap, height: area.height - gap };
  const shareOut = (room: number, count: number): number => (room + gap) / count - gap;
  const keySide = (room: number, count: number): number =>
    Math.max(SMALLEST_TARGET, shareOut(room, count));
  const field = {
    borderWidth: 3,
    borderRadius: gap + 8,
    paddingHorizontal: gap,
    paddingVertical: gap / 2,
  };
  const common = { area, isSideBySide, gap, field };

  if (isSideBySide) {
    const width = Math.floor(keySide(inner.width * share, columns));
    const key = { width, height: keySide(inner.height, rows) };
    const contentHeight = Math.round((key.height + gap) * rows);
    const panel = { width: inner.width - (width + gap) * columns, height: contentHeight - gap };
    return { ...common, key, panel, contentHeight };
  }

  const height = Math.floor(keySide(inner.height * share, rows));
  // In a window too narrow for them, narrower keys are better than a column out of reach.
  const key = { width: shareOut(inner.width, columns), height };
  const belowPanel = (height + gap) * rows;
  const panel = { ...inner, height: Math.max(leastPanelHeight, inner.height - belowPanel) };
  return { ...common, key, panel, contentHeight: Math.round(panel.height + belowPanel + gap) };
}
