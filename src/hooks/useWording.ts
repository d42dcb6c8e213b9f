import { useMemo } from 'react';

import type { Wording } from '@/services/announcements';
import { useStore } from '@/store';
import { useLook } from '@/theme';

export function useWording(): Wording {
  const format = useLook().numberFormat;
  const twoDecimals = useStore(({ settings }) => settings.twoDecimals);
  return useMemo(() => ({ format, twoDecimals }), [format, twoDecimals]);
}
