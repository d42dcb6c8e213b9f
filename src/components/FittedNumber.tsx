import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fitText, NUMBER_LINE_HEIGHT, widthInEm } from '@/services/layout';
import { ABOUT, localise, type WrittenNumber } from '@/services/numbers';
import { useLook } from '@/theme';

import { ScaledText } from './ScaledText';
import { WrappedLines } from './WrappedLines';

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
  const lineHeight = fontSize * NUMBER_LINE_HEIGHT;
  const wrappedWidth = lines.length > 1 ? Math.max(...lines.map(widthInEm)) * fontSize : undefined;

  return (
    <>
      {rounded && (
        <ScaledText testID={markTestID} size={fontSize} weight="heavy" style={{ lineHeight }}>
          {ABOUT}
        </ScaledText>
      )}
      <ScaledText
        testID={testID}
        size={fontSize}
        weight="heavy"
        style={[styles.number, { lineHeight, width: wrappedWidth }]}
      >
        <WrappedLines lines={lines} />
      </ScaledText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', columnGap: 2 },
  number: { textAlign: 'right' },
});

export const numberRowStyle = styles.row;
