import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { LookContext, useLook } from '@/theme';

/** A hidden screen takes a new theme or text size after the one in view has been drawn. */
function ScreenLook({ children }: { children: ReactNode }): ReactElement {
  const look = useLook();
  const laterLook = useDeferredValue(look);
  return <LookContext value={useIsFocused() ? look : laterLook}>{children}</LookContext>;
}

export function withScreenLook({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLook>{children}</ScreenLook>;
}
