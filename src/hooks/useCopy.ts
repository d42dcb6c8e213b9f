import { useCallback } from 'react';

import { copyText } from '@/services/clipboard';
import { logFailure } from '@/services/log';
import { forClipboard } from '@/services/numbers';
import { useStore } from '@/store';
import { useLook } from '@/theme';

/** Gives a function that copies decimal text, or says that there is none. */
export function useCopy(): (decimalText: string | null) => Promise<void> {
  const { numberFormat } = useLook();
  return useCallback(
    async (decimalText) => {
      const { showToast } = useStore.getState();
      if (decimalText === null) return showToast('No number to copy');
      try {
        await copyText(forClipboard(decimalText, numberFormat));
        showToast('Copied');
      } catch (failure) {
        logFailure(failure);
        showToast("Couldn't copy");
      }
    },
    [numberFormat]
  );
}
