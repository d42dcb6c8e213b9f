import type { HighlightLevel } from '@/types/settings';

import type { Theme } from './palettes';
import { stroke } from './scales';

export const FACE_KINDS = ['plain', 'utility', 'operator', 'pending', 'primary'] as const;
export type FaceKind = (typeof FACE_KINDS)[number];

/** How a key or a button is painted. */
export interface Face {
  readonly fill: string;
  readonly ink: string;
  readonly lit: string;
  readonly edge: string;
  readonly edgeWidth: number;
}

export function faceOf(theme: Theme, kind: FaceKind): Face {
  const quiet = { edge: theme.edge, edgeWidth: stroke.thin };
  const bold = { edge: theme.accent, edgeWidth: stroke.medium };
  switch (kind) {
    case 'plain':
      return { ...quiet, fill: theme.keyBg, ink: theme.foreground, lit: theme.keyLit };
    case 'utility':
      return { ...quiet, fill: theme.utilityBg, ink: theme.utilityText, lit: theme.utilityLit };
    case 'operator':
      return { ...bold, fill: theme.operatorBg, ink: theme.operatorText, lit: theme.operatorLit };
    case 'pending':
      // A heavy frame round an empty middle, since = is the one key that is solid.
      return {
        fill: theme.background,
        ink: theme.foreground,
        lit: theme.keyLit,
        edge: theme.foreground,
        edgeWidth: stroke.heavy,
      };
    case 'primary':
      return {
        fill: theme.accent,
        ink: theme.accentText,
        lit: theme.accentLit,
        edge: theme.foreground,
        edgeWidth: stroke.medium,
      };
  }
}

const RING_WIDTHS: Record<HighlightLevel, number> = { low: 4, medium: 6, high: 9 };

/** A ring in the label's colour and, above Low, a tint. The label itself never changes. */
export function highlightOf(face: Face, level: HighlightLevel): { ring: number; fill: string } {
  return { ring: RING_WIDTHS[level], fill: level === 'low' ? face.fill : face.lit };
}

export function paint({ fill, edge, edgeWidth }: Face): {
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
} {
  return { backgroundColor: fill, borderColor: edge, borderWidth: edgeWidth };
}
