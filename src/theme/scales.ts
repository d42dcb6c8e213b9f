export const space = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24, vast: 48 } as const;
export const radius = { small: 8, medium: 12, large: 16, huge: 24 } as const;
export const stroke = { thin: 2, medium: 3, thick: 5, heavy: 8 } as const;

/** Base sizes, before `fontScale`. */
export const typeSize = { caption: 16, body: 20, heading: 24 } as const;

// Weight comes from the family alone: Android drops a loaded font that is given a fontWeight.
export const typeface = { plain: 'Lexend_500Medium', heavy: 'Lexend_800ExtraBold' } as const;

export const GLYPH_SIZE = 28;
export const GLYPH_STROKE = 2.5;

/** How far the system's text size may multiply ours. Keys and numbers have a fixed space. */
export const SYSTEM_SCALE_CAP = { flowing: 2, fitted: 1.3 } as const;
