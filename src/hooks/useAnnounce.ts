import { useMemo } from 'react';

import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import { useStore } from '@/store';
import { useLook } from '@/theme';

interface Announce {
  readonly calculation: () => void;
  readonly conversion: () => void;
}

/** For a choice that leads back to a keypad: says how its screen now stands. */
export function useAnnounce(): Announce {
  const { numberFormat: format } = useLook();
  return useMemo(
    () => ({
      calculation() {
        const { calculation, settings } = useStore.getState();
        announce(
          announcements.calculation(calculation, { format, twoDecimals: settings.twoDecimals })
        );
      },
      conversion: () => announce(announcements.conversion(useStore.getState(), format)),
    }),
    [format]
  );
}
