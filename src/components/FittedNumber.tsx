import type { ReactElement } from 'react';

import { fitNumber } from '@/services/layout';
import { localise, withRoundingMark } from '@/services/numbers';
import { useLook } from '@/theme';

import { NumberRow, type NumberRowProps } from './NumberRow';
import { NumberText } from './NumberText';

interface FittedNumberProps extends Omit<NumberRowProps, 'fit' | 'style'> {
  /** Locale-free. Marks before the number, as in ` = 36`, stay with its first digits. */
  text: string;
  width: number;
  /** The most that it may take. Without it, it grows by as many lines as it needs. */
  height?: number;
  baseSize: number;
}

/** A number, or the message in its place, always whole. */
export function FittedNumber(props: FittedNumberProps): ReactElement {
  const { text, rounded = false, width, height, baseSize, ...row } = props;
  const { numberFormat, fittedScale } = useLook();
  const shown = localise(withRoundingMark({ text, rounded }), numberFormat);
  const fit = fitNumber(shown, { width, height, fontSize: baseSize * fittedScale }, numberFormat);
  if (rounded || row.label) return <NumberRow {...row} fit={fit} rounded={rounded} />;
  // One element less, which tells in a list of a hundred.
  return <NumberText {...row} {...fit} align="right" style={{ width }} />;
}
