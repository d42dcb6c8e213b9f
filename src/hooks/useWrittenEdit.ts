import { useMemo, useState } from 'react';

import { writeEdit, type WrittenEdit } from '@/services/calculator';
import { useStore } from '@/store';

/** The editor's text. Once the edit has ended, the last text stays while the screen slides away. */
export function useWrittenEdit(): WrittenEdit | null {
  const current = useStore((state) => state.calculation);
  const twoDecimals = useStore(({ settings }) => settings.twoDecimals);
  const [shown, setShown] = useState(current);
  if (current.edit && current !== shown) setShown(current);
  return useMemo(
    () => shown.edit && writeEdit(shown.sum, shown.edit, twoDecimals),
    [shown, twoDecimals]
  );
}
