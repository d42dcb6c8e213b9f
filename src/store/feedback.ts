import { announcements, type Announcement } from '@/services/announcements';
import { announce, giveHaptic, playKeyClick } from '@/services/feedback';

import { useStore } from '.';

/** What came of a press. */
export interface PressOutcome {
  /** Why it changed nothing. */
  readonly refusal?: string;
  /** Absent where something else speaks, such as a dialog. */
  readonly announcement?: Announcement;
  /** The key now does something else, as C does once it has cancelled a change. */
  readonly flips?: boolean;
}

export function refused(refusal: string): PressOutcome {
  return { refusal, announcement: announcements.refusal(refusal) };
}

export function showRefusal(refusal: string | null): void {
  if (useStore.getState().refusal !== refusal) useStore.setState({ refusal });
}

/** Turns an outcome into highlight, note, haptic, sound and speech. */
export function giveFeedback(
  { refusal, announcement }: PressOutcome,
  highlight?: (isRefused: boolean) => void
): void {
  const isRefused = refusal !== undefined;
  highlight?.(isRefused);
  showRefusal(refusal ?? null);
  giveHaptic(useStore.getState().settings.haptics, isRefused);
  if (!isRefused) playKeyClick();
  if (announcement) announce(announcement);
}

/** Lets the user hear or feel the setting just chosen. */
export function giveSample(of: 'sound' | 'haptics'): void {
  const { haptics, soundsOn, soundKind } = useStore.getState().settings;
  if (of === 'haptics') giveHaptic(haptics, false);
  else if (soundsOn && soundKind === 'voice') announce(announcements.voiceSample());
  else playKeyClick();
}
