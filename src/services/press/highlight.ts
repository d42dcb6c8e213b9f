import type { ViewRef } from '@/services/focus';

export type HighlightState = 'accepted' | 'refused' | 'hidden';

/** How a control shows a press. Drawing it takes no React render. */
export interface Highlight {
  readonly view: ViewRef;
  /** `fadeMs` is for hiding it. */
  readonly draw: (state: HighlightState, fadeMs?: number) => void;
}

const timers = new WeakMap<ViewRef, ReturnType<typeof setTimeout>>();

export function setHighlight({ view, draw }: Highlight, state: HighlightState): void {
  clearTimeout(timers.get(view));
  draw(state);
}

/** Shows a highlight for `totalMs`, and fades it out over the last `fadeMs` of those. */
export function flashHighlight(
  highlight: Highlight,
  state: HighlightState,
  totalMs: number,
  fadeMs = 0
): void {
  setHighlight(highlight, state);
  timers.set(highlight.view, setTimeout(highlight.draw, totalMs - fadeMs, 'hidden', fadeMs));
}
