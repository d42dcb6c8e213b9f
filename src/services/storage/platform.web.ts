// In a browser, several tabs share the storage, and nothing locks it.
import { logFailure } from '@/services/log';

/** With a key to each entry, no tab ever writes over another's. */
export const HISTORY_PAGE_SIZE: number = 1;

export function onLeaving(listener: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener('visibilitychange', listener, { signal });
  window.addEventListener('pagehide', listener, { signal });
  return () => listening.abort();
}

export function onChangeElsewhere(listener: (key: string | null) => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('storage', ({ key }) => listener(key), { signal });
  // A page that the browser kept for its Back button has heard nothing meanwhile.
  window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null), { signal });
  return () => listening.abort();
}

export function setTabCopy(key: string, text: string | null): void {
  try {
    if (text === null) sessionStorage.removeItem(key);
    else sessionStorage.setItem(key, text);
  } catch (failure) {
    logFailure(failure);
  }
}

export function getTabCopy(key: string): string | null {
  try {
    return sessionStorage.getItem(key);
  } catch (failure) {
    logFailure(failure);
    return null;
  }
}
