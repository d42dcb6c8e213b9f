import { AccessibilityInfo, type View } from 'react-native';

export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibility(words);
}

/** Waits for what is being said. On iOS, `announce` would cut it off. */
export function announceInTurn(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

export function moveFocusTo(control: View | null | undefined): void {
  if (control) AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}
