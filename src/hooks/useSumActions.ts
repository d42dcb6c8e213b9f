import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { announcements } from '@/services/announcements';
import {
  completeLines,
  exchangeSums,
  removeLine,
  startChange,
  startLineBelow,
  writeEdit,
  writeLine,
  writeLinePlace,
} from '@/services/calculator';
import { announce } from '@/services/feedback';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { giveFeedback, refused } from '@/store/feedback';
import { pasteIntoSum } from '@/store/paste';

import { useWording } from './useWording';

interface SumActions {
  /** Asks what to do with a line. Lines count from 0. */
  readonly offerCorrections: (index: number) => void;
  readonly bringBack: () => void;
  readonly paste: () => void;
}

const CORRECTIONS = [
  { label: 'Change', testID: 'line-change', step: startChange },
  { label: 'Add a line below', testID: 'line-add', step: startLineBelow },
  { label: 'Remove', testID: 'line-remove', step: removeLine },
];

/** What the list's rows and buttons do, each with its announcement. */
export function useSumActions(): SumActions {
  const navigation = useNavigation();
  const wording = useWording();

  return useMemo(() => {
    const { applyStep, ask } = useStore.getState();

    function correct(step: typeof removeLine, index: number): void {
      const { calculation, refusal } = applyStep(step, index);
      if (refusal) return giveFeedback(refused(refusal));
      const { sum, edit } = calculation;
      if (!edit) return announce(announcements.correction(calculation, wording));
      navigation.navigate('LineEditor');
      const { title } = writeEdit(sum, edit, wording.twoDecimals);
      announce(announcements.editorOpened(title, calculation, wording));
    }

    function offerCorrections(index: number): void {
      const { lines } = useStore.getState().calculation.sum;
      ask({
        title: writeLinePlace(index, completeLines(lines).length),
        detail: localise(writeLine(lines[index]!, wording.twoDecimals), wording.format),
        answers: CORRECTIONS.map(({ step, ...button }) => ({
          ...button,
          onChoose: () => correct(step, index),
        })),
      });
    }

    return {
      offerCorrections,
      bringBack: () => announce(announcements.notice(applyStep(exchangeSums).calculation, wording)),
      paste: () => void pasteIntoSum(wording),
    };
  }, [navigation, wording]);
}
