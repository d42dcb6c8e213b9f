import type { View } from 'react-native';

import { moveFocusTo } from '@/services/feedback';

export interface ViewRef {
  readonly current: View | null;
}

// A phone cannot be asked where its screen reader is, so the last view pressed stands for that.
let focused: ViewRef | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

export function noteFocus(view: ViewRef | null): void {
  focused = view;
}

/** Null until the user has done something. */
export function lastFocused(): ViewRef | null {
  return focused;
}

/** Moves the focus once a closing dialog or screen has let go of it. The last call wins. */
export function sendFocusTo(view: ViewRef | null): void {
  focused = view;
  clearTimeout(timer);
  timer = setTimeout(() => moveFocusTo(view?.current), 0);
}

/** For the end of a screen's transition, when a phone puts the focus where it likes. */
export function restoreFocus(): void {
  sendFocusTo(focused);
}
