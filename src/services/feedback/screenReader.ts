import { AccessibilityInfo, type View } from 'react-native';

import { logFailure } from '@/services/log';

/** Tells whether a screen reader is on, now and as that changes. Returns a way to stop. */
export function connectScreenReader(report: (isOn: boolean) => void): () => void {
  AccessibilityInfo.isScreenReaderEnabled().then(report, logFailure);
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', report);
  return () => subscription.remove();
}

/** Only VoiceOver can be told to wait; TalkBack does so by itself. */
export function tellScreenReader(words: string, interrupts: boolean): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: !interrupts });
}

export function moveFocusTo(control: View | null | undefined): void {
  if (control) AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}
