import { useEffect } from 'react';

import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import { useStore, type StoreState } from '@/store';

const SHORTEST_MS = 2500;
const MS_PER_CHARACTER = 100;

/** Speaks each toast, and puts it away once it can have been read. The screen in view draws it. */
export function useToastTimer(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function start({ toast, hideToast }: StoreState): void {
      clearTimeout(timer);
      if (!toast) return;
      announce(announcements.toast(toast.message));
      timer = setTimeout(hideToast, SHORTEST_MS + toast.message.length * MS_PER_CHARACTER);
    }

    start(useStore.getState());
    const unsubscribe = useStore.subscribe((now, before) => {
      if (now.toast !== before.toast) start(now);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
}
