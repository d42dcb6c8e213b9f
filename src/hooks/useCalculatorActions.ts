import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { describeKey } from '@/services/announcements/calculatorWords';
import {
  calcStateOf,
  displayedNumber,
  NO_NUMBER,
  pressKey,
  type CalculatorKey,
} from '@/services/calculator';
import { announce } from '@/services/feedback';
import type { NumberFormat } from '@/services/numbers';
import { afterDisplay } from '@/services/timing';
import { useStore } from '@/store';
import { selectClearLosesSum } from '@/store/slices/calculatorSlice';
import { useLook } from '@/theme';

import type { KeypadActions, KeyResponse } from './keyResponse';
import { useConverterActions } from './useConverterActions';

export type CalculatorAction = CalculatorKey | 'convert';

function enter(key: CalculatorKey, format: NumberFormat): KeyResponse {
  const outcome = useStore.getState().pressCalculatorKey(key);
  const { twoDecimals } = useStore.getState().settings;
  return {
    refusal: outcome.refusal,
    describe: () => describeKey(outcome, { format, twoDecimals }),
  };
}

function clear(): KeyResponse {
  const { settings, askToConfirm, pressCalculatorKey } = useStore.getState();
  function clearNow(): void {
    pressCalculatorKey('clear');
    afterDisplay(() => announce('cleared'));
  }
  askToConfirm(
    { title: 'Clear calculation?', confirmLabel: 'Clear', onConfirm: clearNow },
    settings.confirmClear && selectClearLosesSum(useStore.getState())
  );
  return {};
}

function wouldRefuse(action: CalculatorAction): boolean {
  const { calculation } = useStore.getState();
  if (action === 'convert') return !calcStateOf(calculation).error && !displayedNumber(calculation);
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
      if (calcStateOf(calculation).error) return enter('backspace', numberFormat);
      const number = displayedNumber(calculation);
      if (!number) return NO_NUMBER;
      receiveAmount(number);
      navigation.navigate('Converter');
      return { describe };
    }
    return { press, wouldRefuse };
  }, [describe, navigation, numberFormat]);
}
