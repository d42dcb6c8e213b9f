import type { ViewRef } from '@/services/focus';
import { setStyle, type Highlight } from '@/services/press';
import { stroke, useLook } from '@/theme';

const OUTLINES = {
  accepted: { outlineStyle: 'solid', outlineWidth: stroke.medium },
  refused: { outlineStyle: 'dashed', outlineWidth: stroke.thick },
  hidden: { outlineStyle: 'solid', outlineWidth: 0 },
} as const;

/** How a control that is not a key shows a press. */
export function usePressOutline(view: ViewRef): Highlight {
  const outlineColor = useLook().theme.foreground;
  return { view, draw: (state) => setStyle(view.current, { outlineColor, ...OUTLINES[state] }) };
}
