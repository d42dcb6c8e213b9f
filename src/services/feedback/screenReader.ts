import { AccessibilityInfo, type View } from 'react-native';

export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibility(words);
}

export function moveFocusTo(control: View | null | undefined): void {
  if (control) AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}
