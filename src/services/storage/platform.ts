// On a phone, one copy of the app has the storage to itself.
import { AppState } from 'react-native';

/**
 * Not one entry a key: iOS keeps all small values in a single file, and would write the whole
 * history again with each digit. The longest 25 entries come to about 110 kB.
 */
export const HISTORY_PAGE_SIZE: number = 25;

/** Also called on the way back, which is a good time to try a failed write again. */
export function onLeaving(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** `key` is null when any key may have changed. */
export function onChangeElsewhere(_listener: (key: string | null) => void): () => void {
  return () => undefined;
}

/** What only this browser tab can read, and still can after a reload. Null removes it. */
export function setTabCopy(_key: string, _text: string | null): void {}

export function getTabCopy(_key: string): string | null {
  return null;
}
