import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { announcements, type Wording } from '@/services/announcements';
import {
  copyTextOf,
  isEmptySum,
  lastTerm,
  numberToConvert,
  pressKey,
  type CalculatorKey,
} from '@/services/calculator';
import { announce } from '@/services/feedback';
import type { Entry } from '@/services/numbers';
import { useStore } from '@/store';
import { refused, type PressOutcome } from '@/store/feedback';
import type { KeypadActions } from '@/store/keypadActions';
import { pasteIntoSum } from '@/store/paste';
import { resumeTyping } from '@/store/typing';

import { useCopy } from './useCopy';
import { useWording } from './useWording';

export type CalculatorAction = CalculatorKey | 'convert';

const { getState } = useStore;

function enter(key: CalculatorKey, wording: Wording): PressOutcome {
  if (key === 'clear') resumeTyping();
  const outcome = getState().applyStep(pressKey, key);
  return {
    refusal: outcome.refusal,
    announcement: announcements.calculatorKey(key, outcome, wording),
  };
}

function clear(wording: Wording): PressOutcome {
  const { settings, calculation, askToConfirm } = getState();
  if (!settings.confirmClear || isEmptySum(calculation.sum)) return enter('clear', wording);
  askToConfirm({
    title: 'Clear calculation?',
    confirmLabel: 'Clear',
    onConfirm: () => announce(enter('clear', wording).announcement!),
  });
  return {};
}

function wouldRefuse(action: CalculatorAction): boolean {
  const { calculation } = getState();
  if (action !== 'convert') return pressKey(calculation, action).refusal !== undefined;
  return !calculation.sum.failure && 'refusal' in numberToConvert(calculation);
}

function entryBeingTyped(): Entry | null {
  const { lines, isFinished, failure } = getState().calculation.sum;
  const { entry, percent } = lastTerm(lines);
  return isFinished || failure || percent ? null : entry;
}

export function useCalculatorActions(): KeypadActions<CalculatorAction> {
  const wording = useWording();
  const navigation = useNavigation();
  const copy = useCopy();

  return useMemo(() => {
    function sendToConverter(): PressOutcome {
      const { calculation, receiveAmount } = getState();
      if (calculation.sum.failure) return enter('backspace', wording);
      const number = numberToConvert(calculation);
      if ('refusal' in number) return refused(number.refusal);
      receiveAmount(number);
      navigation.navigate('Converter');
      return { announcement: announcements.conversion(getState(), wording) };
    }

    function press(action: CalculatorAction): PressOutcome {
      if (action === 'convert') return sendToConverter();
      return action === 'clear' ? clear(wording) : enter(action, wording);
    }

    return {
      press,
      wouldRefuse,
      entry: entryBeingTyped,
      copy: () => void copy(copyTextOf(getState().calculation, wording.twoDecimals)),
      paste: () => void pasteIntoSum(wording),
    };
  }, [copy, navigation, wording]);
}
