import type { ReactElement } from 'react';

import { NUMBER_LINE_HEIGHT } from '@/services/layout';

import { ScaledText } from './ScaledText';

export interface NumberTextProps {
  lines: readonly string[];
  /** Final: it has been fitted. */
  fontSize: number;
  align?: 'left' | 'right';
  testID?: string;
}

/** Heavy text, broken exactly where `fitText` chose. */
export function NumberText({ lines, fontSize, align, testID }: NumberTextProps): ReactElement {
  return (
    <ScaledText
      testID={testID}
      size={fontSize}
      weight="heavy"
      style={{ lineHeight: fontSize * NUMBER_LINE_HEIGHT, textAlign: align }}
    >
      {lines.join('\n')}
    </ScaledText>
  );
}
