import { memo, type ReactElement } from 'react';

import { fitSum } from '@/services/layout';
import { useLook } from '@/theme';

import { NumberText } from './NumberText';

interface FittedSumProps {
  /** Locale-free: a whole sum, or a line of one such as `+ 2 × 1.99`. */
  text: string;
  width: number;
  /** With it, only the end is sure to be in view. Without it, all is, on as many lines as it needs. */
  height?: number;
  baseSize: number;
  color?: string;
  testID?: string;
}

export const FittedSum = memo(function FittedSum(props: FittedSumProps): ReactElement {
  const { text, width, height, baseSize, ...rest } = props;
  const { numberFormat, fittedScale } = useLook();
  const fit = fitSum(text, { width, height, fontSize: baseSize * fittedScale }, numberFormat);
  return <NumberText {...rest} {...fit} align="right" style={{ width }} />;
});
