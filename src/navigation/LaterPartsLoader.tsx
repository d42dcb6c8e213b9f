import { useEffect, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';

import { FadingViewContext } from '@/components/keypad/KeyHighlightLayer';
import { logFailure } from '@/services/log';

import type * as LaterParts from './laterParts';

// Not React.lazy, which blanks a screen for 300 ms and never tries a failed load again.
export const useLaterParts = create<typeof LaterParts | null>(() => null);

export async function loadLaterParts(): Promise<void> {
  useLaterParts.setState(await import('./laterParts'), true);
}

/** Loads them at once, so that no screen waits for the network and no new build takes them away. */
export function LaterPartsLoader({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => void loadLaterParts().catch(logFailure), []);
  return <FadingViewContext value={useLaterParts()?.FadingView}>{children}</FadingViewContext>;
}
