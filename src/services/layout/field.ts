import type { Size } from '@/types/geometry';

/** The outline of the field that the keys write to. */
export const FIELD_STROKE = 3;

/** The air between a field's outline and its text. */
export interface FieldInset {
  readonly paddingHorizontal: number;
  readonly paddingVertical: number;
}

export function fieldInsetFor(gap: number): FieldInset {
  return { paddingHorizontal: gap + 3, paddingVertical: gap / 2 };
}

export function roomInField({ width, height }: Size, inset: FieldInset): Size {
  return {
    width: width - 2 * (FIELD_STROKE + inset.paddingHorizontal),
    height: height - 2 * (FIELD_STROKE + inset.paddingVertical),
  };
}
