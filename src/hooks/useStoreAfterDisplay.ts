import { useSyncExternalStore } from 'react';

import { afterDisplay } from '@/services/timing';
import { useStore, type StoreState } from '@/store';

function subscribe(onChange: () => void): () => void {
  return useStore.subscribe(() => afterDisplay(onChange));
}

/** Reads the store for something that can be drawn a turn after the display. */
export function useStoreAfterDisplay<Value>(select: (state: StoreState) => Value): Value {
  return useSyncExternalStore(subscribe, () => select(useStore.getState()));
}
