import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { announcements } from '@/services/announcements';
import { NO_NUMBER, type CalculatorKey } from '@/services/calculator';
import { announce } from '@/services/feedback';
import type { NumberFormat } from '@/services/numbers';
import { selectCalcState, useStore } from '@/store';
import { refused, type PressOutcome } from '@/store/feedback';
import type { KeypadActions } from '@/store/keypadActions';
import {
  selectClearLosesSum,
  selectCopyText,
  selectNumberToConvert,
  selectWouldRefuse,
} from '@/store/slices/calculatorSlice';
import { useLook } from '@/theme';

import { useCopy } from './useCopy';

export type CalculatorAction = CalculatorKey | 'convert';

const { getState } = useStore;

function enter(key: CalculatorKey, format: NumberFormat): PressOutcome {
  const { pressCalculatorKey, settings } = getState();
  const outcome = pressCalculatorKey(key);
  return {
    refusal: outcome.refusal,
    flips: outcome.event === 'changed' || outcome.event === 'changeCancelled',
    announcement: announcements.calculatorKey(outcome, {
      format,
      twoDecimals: settings.twoDecimals,
    }),
  };
}

function clear(format: NumberFormat): PressOutcome {
  if (!getState().settings.confirmClear || !selectClearLosesSum(getState()))
    return enter('clear', format);
  getState().askToConfirm({
    title: 'Clear calculation?',
    confirmLabel: 'Clear',
    onConfirm: () => announce(enter('clear', format).announcement!),
  });
  return {};
}

function wouldRefuse(action: CalculatorAction): boolean {
  if (action !== 'convert') return selectWouldRefuse(getState(), action);
  return !selectCalcState(getState()).error && !selectNumberToConvert(getState());
}

export function useCalculatorActions(): KeypadActions<CalculatorAction> {
  const { numberFormat } = useLook();
  const navigation = useNavigation();
  const copy = useCopy();

  return useMemo(() => {
    function sendToConverter(): PressOutcome {
      if (selectCalcState(getState()).error) return enter('backspace', numberFormat);
      const number = selectNumberToConvert(getState());
      if (!number) return refused(NO_NUMBER.refusal);
      getState().receiveAmount(number);
      navigation.navigate('Converter');
      return { announcement: announcements.conversion(getState(), numberFormat) };
    }

    function press(action: CalculatorAction): PressOutcome {
      if (action === 'convert') return sendToConverter();
      return action === 'clear' ? clear(numberFormat) : enter(action, numberFormat);
    }

    return {
      press,
      wouldRefuse,
      entry: () => selectNumberToConvert(getState()),
      copy: () => void copy(selectCopyText(getState())),
    };
  }, [copy, navigation, numberFormat]);
}
