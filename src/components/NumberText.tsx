import type { ReactElement } from 'react';

import { ScaledText } from './ScaledText';

export interface NumberTextProps {
  lines: readonly string[];
  /** Final: it has been fitted. */
  fontSize: number;
  lineHeight?: number;
  align?: 'left' | 'right';
  testID?: string;
}

/** Heavy text, broken exactly where `fitText` chose. */
export function NumberText(props: NumberTextProps): ReactElement {
  const { lines, fontSize, lineHeight, align, testID } = props;
  return (
    <ScaledText
      testID={testID}
      size={fontSize}
      weight="heavy"
      style={{ lineHeight, textAlign: align }}
    >
      {lines.join('\n')}
    </ScaledText>
  );
}
