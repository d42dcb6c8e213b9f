import type { ViewStyle } from 'react-native';

import type { ViewRef } from '@/services/focus';

import { setStyle } from './hostView';

/** How a control shows a press. The styles go straight to the view, so nothing renders. */
export interface Highlight {
  readonly view: ViewRef;
  readonly accepted: ViewStyle;
  readonly refused: ViewStyle;
  readonly hidden: ViewStyle;
}

type HighlightState = 'accepted' | 'refused' | 'hidden';

/** Thirty steps a second look smooth, and cost half the frames of sixty. */
const FADE_STEP_MS = 33;

const timers = new WeakMap<ViewRef, ReturnType<typeof setTimeout>>();

export function setHighlight(highlight: Highlight, state: HighlightState): void {
  clearTimeout(timers.get(highlight.view));
  setStyle(highlight.view.current, highlight[state]);
}

/** Shows a highlight for `totalMs`, and fades it out over the last `fadeMs` of those. */
export function flashHighlight(
  highlight: Highlight,
  state: HighlightState,
  totalMs: number,
  fadeMs = 0
): void {
  const { view } = highlight;
  const steps = Math.max(1, Math.round(fadeMs / FADE_STEP_MS));
  const stepMs = fadeMs / steps;

  function dim(stepsLeft: number): void {
    if (stepsLeft === 0) return setHighlight(highlight, 'hidden');
    setStyle(view.current, { opacity: stepsLeft / steps });
    timers.set(view, setTimeout(dim, stepMs, stepsLeft - 1));
  }

  setHighlight(highlight, state);
  timers.set(view, setTimeout(dim, totalMs - fadeMs + stepMs, steps - 1));
}
