// Step 3 of a press: the control's action and its feedback, whatever pressed it.
import { noteFocus } from '@/services/focus';
import { createPressRecogniser, type Control, type PressOutcome } from '@/services/press';
import { LONG_PRESS_MS } from '@/services/settings';

import { selectCalcState, useStore } from '.';
import { giveFeedback, showIgnored } from './feedback';

function hasError(): boolean {
  return selectCalcState(useStore.getState()).error !== null;
}

/**
 * Answers whether a second press would undo this one. A key that is typed on a keyboard passes no
 * `view`, since the focus stays where it is.
 */
export function activate(
  { view, highlight, ignoresDoubleTap }: Partial<Control>,
  action: () => PressOutcome | void
): boolean {
  const hadError = hasError();
  if (view) noteFocus(view);
  const outcome = action();
  if (outcome) giveFeedback(outcome, highlight);
  return ignoresDoubleTap || (hasError() && !hadError);
}

/** Follows every finger and the mouse. `usePressEvents` feeds it. */
export const recogniser = createPressRecogniser({
  activate,
  showIgnored,
  timing() {
    const { longPress, repeatGuardMs } = useStore.getState().settings;
    return { holdMs: LONG_PRESS_MS[longPress], repeatGuardMs };
  },
});

// A finger that is down as a screen or dialog comes or goes is no longer on what it chose.
useStore.subscribe((now, before) => {
  if (now.screen !== before.screen || now.question !== before.question) recogniser.dropAll();
});
