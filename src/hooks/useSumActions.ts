import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import { useAnnounce } from './useAnnounce';

interface SumActions {
  readonly change: (index: number) => void;
  readonly remove: (index: number) => void;
  readonly bringBack: () => void;
}

/** What the list's buttons do, each with its announcement. */
export function useSumActions(): SumActions {
  const navigation = useNavigation();
  const announceCalculation = useAnnounce().calculation;
  const { numberFormat: format } = useLook();
  const twoDecimals = useStore(({ settings }) => settings.twoDecimals);

  return useMemo(() => {
    const { changeSumRow, removeSumRow, bringBack, showToast } = useStore.getState();
    return {
      change(index) {
        changeSumRow(index);
        announceCalculation();
        navigation.goBack();
      },
      remove(index) {
        const outcome = removeSumRow(index);
        if (outcome.refusal) showToast(`Not removed. ${outcome.refusal}`);
        else announce(announcements.calculatorKey(outcome, { format, twoDecimals }));
      },
      bringBack() {
        bringBack();
        announceCalculation();
      },
    };
  }, [announceCalculation, navigation, format, twoDecimals]);
}
