import type { Size } from '@/types/geometry';

import { labelSize } from './textWidth';

export interface KeyLabelFit {
  /** Of the symbol or the icon. */
  readonly size: number;
  /** How far the symbol is raised to look centred. */
  readonly lift: number;
  readonly captionSize: number;
}

// Shares of the key's shorter side.
const USUAL = { base: 0.5, largest: 0.75 };
const SIGN = { base: 0.64, largest: 0.81 };
const CAPTION_SHARE = 0.45;
const CAPTIONED_ICON_SHARE = 0.55;
const AROUND_CAPTION = 8;

// Lexend draws these small and below the middle of the line.
const SMALL_SIGN = /[+−×÷=.,]/;
const SMALL_SIGN_LIFT = 0.08;

export function fitKeyLabel(
  { symbol = '', caption }: { symbol?: string; caption?: string },
  key: Size,
  textScale: number
): KeyLabelFit {
  const isSmallSign = SMALL_SIGN.test(symbol);
  const { base, largest } = isSmallSign ? SIGN : USUAL;
  const size = Math.min(key.width, key.height) * Math.min(base * textScale, largest);
  if (!caption) return { size, lift: isSmallSign ? size * SMALL_SIGN_LIFT : 0, captionSize: 0 };

  const captionSize = labelSize(caption, key.width - AROUND_CAPTION, size * CAPTION_SHARE);
  return { size: size * CAPTIONED_ICON_SHARE, lift: 0, captionSize };
}
