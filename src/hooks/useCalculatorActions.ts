import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import {
  describeCalculation,
  displayedNumber,
  isEmptyCalculation,
  NO_NUMBER,
  pressKey,
  type CalculatorKey,
} from '@/services/calculator';
import { announce } from '@/services/feedback';
import type { NumberFormat } from '@/services/numbers';
import { afterDisplay } from '@/services/timing';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import type { KeypadActions, KeyResponse } from './keyResponse';
import { useConverterActions } from './useConverterActions';

export type CalculatorAction = CalculatorKey | 'convert';

function enter(key: CalculatorKey, format: NumberFormat): KeyResponse {
  const { calculation, refusal } = useStore.getState().pressCalculatorKey(key);
  return { refusal, describe: () => describeCalculation(calculation, format) };
}

function clear(): KeyResponse {
  const { settings, calculation, askToConfirm, pressCalculatorKey } = useStore.getState();
  function clearNow(): void {
    pressCalculatorKey('clear');
    afterDisplay(() => announce('cleared'));
  }
  askToConfirm(
    { title: 'Clear calculation?', confirmLabel: 'Clear', onConfirm: clearNow },
    settings.confirmClear && !isEmptyCalculation(calculation)
  );
  return {};
}

function wouldRefuse(action: CalculatorAction): boolean {
  const { calculation } = useStore.getState();
  if (action === 'convert') return !calculation.failure && !displayedNumber(calculation);
  return pressKey(calculation, action).refusal !== undefined;
}

export function useCalculatorActions(): KeypadActions<CalculatorAction> {
  const { numberFormat } = useLook();
  const navigation = useNavigation();
  const { describe } = useConverterActions();

  return useMemo(() => {
    function press(action: CalculatorAction): KeyResponse {
      if (action === 'clear') return clear();
      if (action !== 'convert') return enter(action, numberFormat);

      const { calculation, receiveAmount } = useStore.getState();
      if (calculation.failure) return enter('backspace', numberFormat);
      const number = displayedNumber(calculation);
      if (!number) return NO_NUMBER;
      receiveAmount(number);
      navigation.navigate('Converter');
      return { describe };
    }
    return { press, wouldRefuse };
  }, [describe, navigation, numberFormat]);
}
