import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { describeCalculation, describeKey } from '@/services/announcements/calculatorWords';
import { announce } from '@/services/feedback';
import { useStore } from '@/store';
import { useLook } from '@/theme';

interface SumActions {
  readonly change: (index: number) => void;
  readonly remove: (index: number) => void;
  readonly bringBack: () => void;
}

/** What the list's buttons do, each with its announcement. */
export function useSumActions(): SumActions {
  const navigation = useNavigation();
  const { numberFormat: format } = useLook();
  const twoDecimals = useStore(({ settings }) => settings.twoDecimals);

  return useMemo(() => {
    const { changeSumRow, removeSumRow, bringBack, showToast } = useStore.getState();
    const wording = { format, twoDecimals };
    const announceCalculation = (): void =>
      announce(describeCalculation(useStore.getState().calculation, wording));

    return {
      change(index) {
        changeSumRow(index);
        announceCalculation();
        navigation.goBack();
      },
      remove(index) {
        const outcome = removeSumRow(index);
        if (outcome.refusal) showToast(`Not removed. ${outcome.refusal}`);
        else announce(describeKey(outcome, wording));
      },
      bringBack() {
        bringBack();
        announceCalculation();
      },
    };
  }, [navigation, format, twoDecimals]);
}
