import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/Note';
import { NumberRow } from '@/components/NumberRow';
import { NumberText } from '@/components/NumberText';
import { readAs } from '@/components/readAs';
import { fitDisplay, LINE_HEIGHT, type DisplayRoom } from '@/services/layout';
import { inWords, withRoundingMark, type NumberFormat } from '@/services/numbers';
import { selectCalcState, useStore } from '@/store';
import { selectCanBringBack } from '@/store/slices/calculatorSlice';
import { useLook } from '@/theme';

import { StateBadge } from './StateBadge';
import { noteOf, stateMarkOf } from './displayMarks';

export const DISPLAY_ID = 'display';

function sumInWords(sum: string, shown: string, format: NumberFormat): string {
  const words = inWords(shown, format);
  return shown.length < sum.length ? `earlier numbers ${words}`.trim() : words;
}

/** The sum from the top down, and the number at the foot, so that neither moves for the other. */
export function Display({
  room,
  hasTools,
}: {
  room: DisplayRoom;
  hasTools: boolean;
}): ReactElement {
  const { numberFormat } = useLook();
  const state = useStore(selectCalcState);
  const hasBringBack = useStore(selectCanBringBack) && hasTools;
  const refusal = useStore(({ refusal, screen }) => (screen === 'Calculator' ? refusal : null));

  const { expression, rounded } = state;
  const number = { text: state.display, rounded };
  const note = noteOf(state, refusal);
  const mark = stateMarkOf(state);
  const fit = fitDisplay(
    room,
    {
      number,
      sum: expression,
      note,
      isError: state.error !== null,
      hasState: mark !== null,
      hasListIcon: hasTools,
      hasBringBack,
    },
    numberFormat
  );

  const lineHeight = room.isNarrow ? room.stateSize : fit.number.fontSize * LINE_HEIGHT;
  const badge = mark && <StateBadge {...mark} size={room.stateSize} lineHeight={lineHeight} />;
  const parts = [withRoundingMark(number), mark?.symbol ?? ''];
  const label = inWords((mark?.side === 'after' ? parts : parts.reverse()).join(' '), numberFormat);

  return (
    <View id={DISPLAY_ID} style={styles.fill}>
      <View
        {...(expression !== '' && readAs(sumInWords(expression, fit.sum.shown, numberFormat)))}
        style={[styles.fill, { marginLeft: fit.sumInset.left, marginTop: fit.sumInset.top }]}
      >
        <NumberText
          testID="calc-expression"
          fontSize={fit.sum.fontSize}
          lines={fit.sum.lines}
          align="right"
        />
      </View>
      {note && fit.note && (
        <Note
          testID={note.kind === 'aside' ? 'calc-aside' : 'calc-note'}
          words={note.words}
          fontSize={fit.note.fontSize}
        />
      )}
      {room.isNarrow && badge}
      <NumberRow
        {...(!room.isNarrow && mark && { [mark.side]: badge })}
        testID="calc-display"
        markTestID="calc-rounded"
        fit={fit.number}
        rounded={rounded}
        label={label}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
