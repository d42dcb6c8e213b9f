import { announcements } from '@/services/announcements';
import { noteOnLine } from '@/services/calculator';
import { announce, giveHaptic, playKeyClick } from '@/services/feedback';
import {
  flashHighlight,
  type Control,
  type Highlight,
  type IgnoredFor,
  type PressOutcome,
} from '@/services/press';

import { selectCalcState, selectReducesMotion, useStore, type StoreState } from '.';

export type { PressOutcome };

/** How much of the feedback duration a key's highlight spends fading. */
const FADING_SHARE = 0.25;
const IGNORED_NOTES: Record<IgnoredFor, string> = {
  repeat: 'Repeated tap ignored',
  otherFinger: 'Press with one finger',
};

export function refused(refusal: string): PressOutcome {
  return { refusal, announcement: announcements.refusal(refusal) };
}

export function showRefusal(refusal: string | null): void {
  if (useStore.getState().refusal !== refusal) useStore.setState({ refusal });
}

/** Whether the screen in view has a note about the sum or the line that is being typed. */
function hasOwnNote(state: StoreState): boolean {
  const { edit } = state.calculation;
  if (edit) return noteOnLine(edit.lines.at(-1)!, false) !== null;
  return state.screen === 'Calculator' && selectCalcState(state).note !== null;
}

/** Turns an outcome into highlight, note, haptic, sound and speech. */
export function giveFeedback({ refusal, announcement }: PressOutcome, highlight?: Highlight): void {
  const state = useStore.getState();
  const { feedbackMs, haptics } = state.settings;
  const isRefused = refusal !== undefined;
  const fadeMs = selectReducesMotion(state) ? 0 : feedbackMs * FADING_SHARE;
  if (highlight) flashHighlight(highlight, isRefused ? 'refused' : 'accepted', feedbackMs, fadeMs);
  // A toast is drawn in the note's place.
  if (state.toast && (isRefused || hasOwnNote(state))) state.hideToast();
  showRefusal(refusal ?? null);
  giveHaptic(haptics, isRefused);
  if (!isRefused) playKeyClick();
  if (announcement) announce(announcement);
}

/** Shows that a tap did not count. It is not spoken, which would cut off the tap that did. */
export function showIgnored({ highlight, keypadID }: Control, cause: IgnoredFor): void {
  const state = useStore.getState();
  flashHighlight(highlight, 'refused', state.settings.feedbackMs);
  giveHaptic(state.settings.haptics, true);
  const hasMessage = state.refusal || state.toast || hasOwnNote(state);
  if (keypadID && !hasMessage) showRefusal(IGNORED_NOTES[cause]);
}

/** Lets the user hear or feel the setting just chosen. */
export function giveSample(of: 'sound' | 'haptics'): void {
  const { haptics, soundsOn, soundKind } = useStore.getState().settings;
  if (of === 'haptics') giveHaptic(haptics, false);
  else if (soundsOn && soundKind === 'voice') announce(announcements.voiceSample());
  else playKeyClick();
}
