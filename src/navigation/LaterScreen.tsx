import type { Route } from '@react-navigation/native';
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { create } from 'zustand';

import type { LATER_SCREENS } from './laterScreens';

interface LaterScreenProps {
  route: Route<keyof typeof LATER_SCREENS>;
}

// Not React.lazy, which blanks a screen for 300 ms and never tries a failed load again.
const useLaterScreens = create<typeof LATER_SCREENS | null>(() => null);

/** On the web, every screen but the calculator is in a second file, which this fetches. */
export async function loadLaterScreens(): Promise<void> {
  useLaterScreens.setState((await import('./laterScreens')).LATER_SCREENS);
}

/** The screen that its route names. If its code cannot be had, the crash screen offers a way back. */
export function LaterScreen(props: LaterScreenProps): ReactElement | null {
  const screens = useLaterScreens();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    if (!screens) loadLaterScreens().catch(showBoundary);
  }, [screens, showBoundary]);

  if (!screens) return null;
  return createElement(screens[props.route.name]() as ComponentType<object>, props);
}
