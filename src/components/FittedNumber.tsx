import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitText, LINE_HEIGHT } from '@/services/layout';
import { localise, type WrittenNumber } from '@/services/numbers';
import { useLook } from '@/theme';

import { NumberRow, type NumberRowProps } from './NumberRow';

interface FittedNumberProps
  extends WrittenNumber, Pick<NumberRowProps, 'label' | 'testID' | 'markTestID'> {
  width: number;
  /** The most that it may take. Without it, it grows by as many lines as it needs. */
  height?: number;
  baseSize: number;
}

/** A locale-free number, or the message in its place, always whole. */
export function FittedNumber(props: FittedNumberProps): ReactElement {
  const { text, width, height = Infinity, baseSize, ...row } = props;
  const { numberFormat, fittedScale } = useLook();
  const fontSize = baseSize * fittedScale;
  const fit = fitText(localise(text, numberFormat), {
    width,
    height,
    fontSize,
    groupMark: numberFormat.groupMark,
    rounded: row.rounded,
  });
  // A number that shrinks keeps its height, so that nothing around it moves.
  const minHeight = Math.min(fontSize * LINE_HEIGHT, height);
  return (
    <View style={[styles.box, { minHeight }]}>
      <NumberRow {...row} fit={fit} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { justifyContent: 'center' } });
