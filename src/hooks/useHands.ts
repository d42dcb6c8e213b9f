import { createContext, useContext } from 'react';

import {
  createFocusReturn,
  type FocusReturn,
  createTapGuard,
  createTouchRelay,
  type TapGuard,
  type TouchRelay,
} from '@/services/touch';

/** What every control of one running app shares about the hands that use it. */
export interface Hands {
  readonly relay: TouchRelay;
  readonly guard: TapGuard;
  readonly focusReturn: FocusReturn;
}

export function createHands(): Hands {
  return { relay: createTouchRelay(), guard: createTapGuard(), focusReturn: createFocusReturn() };
}

export const HandsContext = createContext<Hands | null>(null);

export function useHands(): Hands {
  const hands = useContext(HandsContext);
  if (!hands) throw new Error('useHands needs a HandsContext above it');
  return hands;
}
