import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { lastFocused, sendFocusTo, type ViewRef } from '@/services/focus';

interface TitleProps {
  readonly ref: RefObject<View | null>;
  readonly tabIndex: -1;
}

/**
 * Gives the props for a screen's title, which takes the focus as the screen opens. When a screen
 * over it closes, the focus goes back to where it was.
 */
export function useScreenFocus(): TitleProps {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isInView = useIsFocused();
  const title = useRef<View>(null);
  const leftAt = useRef<ViewRef>(null);

  // A layout effect, so that a `sendFocusTo` in any ordinary effect comes later and wins.
  useLayoutEffect(() => {
    if (isInView) {
      if (lastFocused()) sendFocusTo(leftAt.current?.current ? leftAt.current : title);
    } else {
      const state = navigation.getState();
      const isOnOtherTab = state?.type === 'tab' && state.routes[state.index]?.key !== key;
      leftAt.current = isOnOtherTab ? null : lastFocused();
    }
  }, [isInView, navigation, key]);

  return { ref: title, tabIndex: -1 };
}
