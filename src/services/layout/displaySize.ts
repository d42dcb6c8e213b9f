import { FONT_SCALE_RANGE } from '@/services/settings';
import type { Size } from '@/types/geometry';

import { fitText, heightOf } from './textFit';

export const SMALLEST_DISPLAY_SIZE = 48;
const LARGER_BASES = [112, 96, 80, 72, 64, 60, 56, 52];
const TESTED_TEXTS = [
  '0',
  '−90,00,00,00,00,00,000',
  '−0.00000400000000004',
  'Cannot divide by zero',
];

/** The largest base size at which any number is whole in the box, even with text at its largest. */
export function displayBaseSize({ width, height }: Size, systemScale: number): number {
  const holdsEverything = (base: number): boolean =>
    TESTED_TEXTS.every((text) => {
      const fontSize = base * FONT_SCALE_RANGE.max * systemScale;
      const fit = fitText(text, { width, fontSize, groupMark: ',', rounded: /\d/.test(text) });
      return heightOf(fit) <= height;
    });
  return LARGER_BASES.find(holdsEverything) ?? SMALLEST_DISPLAY_SIZE;
}
