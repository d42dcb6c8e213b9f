import type { ReactElement } from 'react';

import { fitText, NUMBER_LINE_HEIGHT } from '@/services/layout';
import { ABOUT, localise, type WrittenNumber } from '@/services/numbers';
import { useLook } from '@/theme';

import { NumberRow } from './NumberRow';
import { NumberText } from './NumberText';

interface FittedNumberProps extends WrittenNumber {
  width: number;
  baseSize: number;
  testID: string;
  markTestID?: string;
}

/** A number, or the message in its place, always whole. */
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
    <NumberRow height={lines.length * fontSize * NUMBER_LINE_HEIGHT}>
      {rounded && <NumberText testID={markTestID} fontSize={fontSize} lines={[ABOUT]} />}
      <NumberText testID={testID} fontSize={fontSize} lines={lines} align="right" />
    </NumberRow>
  );
}
