import { useWindowDimensions } from 'react-native';

import { widthInEm } from '@/services/layout';
import { space, SYSTEM_SCALE_CAP, typeSize, useLook } from '@/theme';

import { useContentWidth } from './useContentWidth';

/** How many equal columns, of those offered, hold each of the words whole. At least one. */
export function useColumnCount(labels: readonly string[], offered: readonly number[]): number {
  const systemScale = Math.min(useWindowDimensions().fontScale, SYSTEM_SCALE_CAP.flowing);
  const fontSize = typeSize.body * useLook().fontScale * systemScale;
  const words = labels.flatMap((label) => label.split(' '));
  const needed = Math.max(...words.map(widthInEm)) * fontSize + space.huge + space.small;
  const width = useContentWidth() + space.small;
  return offered.find((count) => width / count >= needed) ?? 1;
}
