import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme';

import { useContentWidth } from './useContentWidth';

/** For a scroll view's content: a centred column that ends clear of the home bar. */
export function useColumnStyle(gap = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    gap,
    width: '100%',
    maxWidth: useContentWidth() + 2 * space.medium,
    alignSelf: 'center',
    paddingHorizontal: space.medium,
    paddingTop: space.small,
    paddingBottom: space.huge + bottom,
  };
}
