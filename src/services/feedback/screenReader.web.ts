import type { View } from 'react-native';

// Screen readers follow only a live region that was in the page before it changed.
const region = document.createElement('div');
region.setAttribute('role', 'status');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;contain:strict;opacity:0';
document.body.append(region);

export function announce(words: string): void {
  // A new element each time, so that the same words are spoken again.
  const line = document.createElement('div');
  line.textContent = words;
  region.replaceChildren(line);
}

/** A polite region always waits its turn. */
export const announceInTurn = announce;

export function moveFocusTo(control: View | null | undefined): void {
  control?.focus();
}
