import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberRow } from '@/components/NumberRow';
import { NumberText } from '@/components/NumberText';
import { readAs } from '@/components/readAs';
import { OPERATOR_SYMBOLS, type CalcState } from '@/services/calculator';
import { fitDisplay, type DisplayRoom } from '@/services/layout';
import { inWords, localise, withRoundingMark, type NumberFormat } from '@/services/numbers';
import { selectCalcState, useStore } from '@/store';
import { selectCanBringBack } from '@/store/slices/calculatorSlice';
import { useLook } from '@/theme';

import { useStatus } from './useStatus';

function sumInWords(sum: string, shown: string, format: NumberFormat): string {
  const words = inWords(shown, format);
  return shown.length < sum.length ? `earlier numbers ${words}` : words;
}

/** `= 36` for an answer, `+ 4` while 4 is typed, and `32 +` while a total waits. */
function withState(number: string, state: CalcState): string {
  if (state.justEvaluated) return `= ${number}`;
  if (!state.pendingOp) return number;
  const symbol = OPERATOR_SYMBOLS[state.pendingOp];
  return state.isOperatorWaiting ? `${number} ${symbol}` : `${symbol} ${number}`;
}

/** The sum from the top down, and the number at the foot, so that neither moves for the other. */
export function Display({ room }: { room: DisplayRoom }): ReactElement {
  const { numberFormat, fittedScale } = useLook();
  const state = useStore(selectCalcState);
  const { expression, rounded } = state;
  const number = withRoundingMark({ text: state.display, rounded });
  const content = {
    number: localise(number, numberFormat),
    sum: expression,
    isError: state.error !== null,
    hasBringBack: useStore(selectCanBringBack),
    statusHeight: useStatus(room).messageRoom.height,
  };
  const fit = fitDisplay(room, content, fittedScale, numberFormat);

  return (
    <View style={styles.display}>
      <NumberRow
        testID="calc-display"
        markTestID="calc-rounded"
        fit={fit.number}
        rounded={rounded}
        label={inWords(withState(number, state), numberFormat)}
        style={{ marginRight: fit.numberIndent }}
      />
      <View
        {...(expression !== '' && readAs(sumInWords(expression, fit.sum.shown, numberFormat)))}
        style={[styles.sum, { top: room.sum.y, width: room.sum.width }]}
      >
        <NumberText testID="calc-expression" {...fit.sum} align="right" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, justifyContent: 'flex-end' },
  // Drawn above the number, but read after it.
  sum: { position: 'absolute', right: 0 },
});
