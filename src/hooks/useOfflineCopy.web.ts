import { useEffect } from 'react';

import { logFailure } from '@/services/log';

/** Registering again retries an install that failed. Updating looks for a new build. */
function fetchNewestBuild(): void {
  navigator.serviceWorker
    .register('sw.js')
    .then((registration) => registration.active && registration.update())
    .catch(logFailure);
}

/** Has the service worker, which only a finished build has, keep the newest build's files. */
export function useOfflineCopy(isStarted: boolean): void {
  useEffect(() => {
    // Browsers offer no workers to a page that came over plain HTTP.
    if (__DEV__ || !isStarted || !('serviceWorker' in navigator)) return undefined;
    fetchNewestBuild();

    // The browser looks only as a page loads, and an installed app can stay open for weeks.
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('visibilitychange', () => document.hidden || fetchNewestBuild(), {
      signal,
    });
    window.addEventListener('online', fetchNewestBuild, { signal });
    return () => listening.abort();
  }, [isStarted]);
}
