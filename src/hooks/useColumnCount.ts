import { widestWordInEm } from '@/services/layout';
import { space, typeSize, useLook } from '@/theme';

import { useContentWidth } from './useContentWidth';

/** How many equal columns, of those offered, hold each of the words whole. At least one. */
export function useColumnCount(labels: readonly string[], offered: readonly number[]): number {
  const fontSize = typeSize.body * useLook().flowingScale;
  const needed = widestWordInEm(labels.join(' ')) * fontSize + space.huge + space.small;
  const width = useContentWidth() + space.small;
  return offered.find((count) => width / count >= needed) ?? 1;
}
