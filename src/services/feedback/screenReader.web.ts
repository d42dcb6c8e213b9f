import type { View } from 'react-native';

const region = document.createElement('div');
region.setAttribute('role', 'status');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;contain:strict;opacity:0';

/**
 * A page cannot tell whether a screen reader is on. One follows only a live region that was in the
 * page before it changed, so this runs at start-up.
 */
export function connectScreenReader(): () => void {
  document.body.append(region);
  return () => region.remove();
}

export function tellScreenReader(words: string): void {
  // A new element each time, so that the same words are spoken again.
  const line = document.createElement('div');
  line.textContent = words;
  region.replaceChildren(line);
}

export function moveFocusTo(control: View | null | undefined): void {
  control?.focus();
}
