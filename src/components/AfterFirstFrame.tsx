import { useDeferredValue, type ReactNode } from 'react';

/** Leaves its children out of the first frame. They follow in a render that a press can interrupt. */
export function AfterFirstFrame({ children }: { children: () => ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children();
}
