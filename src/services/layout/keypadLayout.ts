import { FONT_SCALE_RANGE } from '@/services/settings';
import type { Size } from '@/types/geometry';

export const SMALLEST_TARGET = 64;

export interface KeypadShape {
  readonly rows: number;
  readonly columns: number;
  /** The part of the screen that the keys would like: of its height, or sideways of its width. */
  readonly share: number;
  /** Under this the panel cannot be read, and the screen scrolls instead. */
  readonly leastPanelHeight: number;
}

/** A screen of keys and the panel that they write to. Nothing that is typed changes it. */
export interface KeypadLayout {
  readonly isSideBySide: boolean;
  readonly gap: number;
  readonly key: Size;
  readonly panel: Size;
  /** More than the area's height only in a window too small for the keys. */
  readonly contentHeight: number;
}

const GAP = { tight: 4, usual: 8, tablet: 12 };
/** The part of their height that upright keys give to the panel at the largest text size. */
const GIVEN_TO_TEXT = 0.15;

export function isWide({ width, height }: Size): boolean {
  return width >= 480 && width > height * 1.2;
}

export function isTablet({ width, height }: Size): boolean {
  return Math.min(width, height) >= 520;
}

/** The room that a row or a column of the smallest keys needs, with its margins. */
export function leastKeypadLength(keyCount: number): number {
  return keyCount * (SMALLEST_TARGET + GAP.tight) + GAP.tight;
}

function gapFor(area: Size): number {
  if (isTablet(area)) return GAP.tablet;
  return area.height >= (isWide(area) ? 368 : 680) && area.width >= 360 ? GAP.usual : GAP.tight;
}

function keptShare(textScale: number): number {
  const growth = (textScale - 1) / (FONT_SCALE_RANGE.max - 1);
  return 1 - GIVEN_TO_TEXT * Math.min(Math.max(growth, 0), 1);
}

export function layOutKeypad(area: Size, shape: KeypadShape, textScale: number): KeypadLayout {
  const { rows, columns, share, leastPanelHeight } = shape;
  const isSideBySide = isWide(area);
  const gap = gapFor(area);
  const inner = { width: area.width - 2 * gap, height: area.height - 2 * gap };
  const keySide = (room: number, count: number): number =>
    Math.max(SMALLEST_TARGET, (room + gap) / count - gap);
  const lengthOf = (side: number, count: number): number => (side + gap) * count - gap;

  if (isSideBySide) {
    const width = Math.floor(keySide(inner.width * share, columns));
    const key = { width, height: keySide(inner.height, rows) };
    const height = lengthOf(key.height, rows);
    const panel = { width: inner.width - lengthOf(width, columns) - gap, height };
    return { isSideBySide, gap, key, panel, contentHeight: Math.round(height + 2 * gap) };
  }

  const height = Math.floor(keySide(inner.height * share * keptShare(textScale), rows));
  const key = { width: keySide(inner.width, columns), height };
  const belowPanel = lengthOf(height, rows) + gap;
  const panel = { ...inner, height: Math.max(leastPanelHeight, inner.height - belowPanel) };
  const contentHeight = Math.round(panel.height + belowPanel + 2 * gap);
  return { isSideBySide, gap, key, panel, contentHeight };
}
