import { useEffect } from 'react';

import { logFailure } from '@/services/log';

/** Has the service worker, which only a finished build has, keep the newest build's files. */
export function useOfflineCopy(isStarted: boolean): void {
  useEffect(() => {
    // Browsers offer no workers to a page that came over plain HTTP.
    if (__DEV__ || !isStarted || !('serviceWorker' in navigator)) return undefined;
    const { serviceWorker } = navigator;
    serviceWorker.register('sw.js').catch(logFailure);

    // The browser looks only as a page loads, and an installed app can stay open for weeks.
    function lookForNewBuild(): void {
      if (document.hidden) return;
      serviceWorker.ready.then((registration) => registration.update()).catch(logFailure);
    }
    document.addEventListener('visibilitychange', lookForNewBuild);
    return () => document.removeEventListener('visibilitychange', lookForNewBuild);
  }, [isStarted]);
}
