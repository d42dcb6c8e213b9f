import { useEffect } from 'react';

import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import { useStore } from '@/store';

const SHORTEST_MS = 2500;
const MS_PER_CHARACTER = 100;

/** Speaks each toast, and puts it away once it can have been read. The screen in view draws it. */
export function useToastTimer(): void {
  const toast = useStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    announce(announcements.toast(toast.message));
    const { hideToast } = useStore.getState();
    const timer = setTimeout(hideToast, SHORTEST_MS + toast.message.length * MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast]);
}
