import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fitText } from '@/services/layout';
import { ABOUT, localise, type WrittenNumber } from '@/services/numbers';
import { useLook } from '@/theme';

import { NumberText } from './NumberText';

interface FittedNumberProps extends WrittenNumber {
  width: number;
  baseSize: number;
  testID: string;
  markTestID?: string;
}

/** A number, or the message in its place, always whole. Its parent has `numberRowStyle`. */
export function FittedNumber(props: FittedNumberProps): ReactElement {
  const { text, rounded, width, baseSize, testID, markTestID } = props;
  const { numberFormat, fittedScale } = useLook();
  const { fontSize, lines } = fitText(localise(text, numberFormat), {
    width,
    fontSize: baseSize * fittedScale,
    groupMark: numberFormat.groupMark,
    rounded,
  });

  return (
    <>
      {rounded && <NumberText testID={markTestID} fontSize={fontSize} lines={[ABOUT]} />}
      <NumberText testID={testID} fontSize={fontSize} lines={lines} align="right" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', columnGap: 2 },
});

export const numberRowStyle = styles.row;
