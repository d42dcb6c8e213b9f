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
  const fullSize = baseSize * fittedScale;
  const { fontSize, lines } = fitText(localise(text, numberFormat), {
    width,
    fontSize: fullSize,
    groupMark: numberFormat.groupMark,
    rounded,
  });
  // A number that shrinks keeps its height, so that nothing around it moves.
  const height = Math.max(fullSize, lines.length * fontSize) * NUMBER_LINE_HEIGHT;
  const type = { fontSize, lineHeight: height / lines.length };

  return (
    <NumberRow height={height}>
      {rounded && <NumberText {...type} testID={markTestID} lines={[ABOUT]} />}
      <NumberText {...type} testID={testID} lines={lines} align="right" />
    </NumberRow>
  );
}
