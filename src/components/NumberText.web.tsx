import type { CSSProperties, ReactElement } from 'react';

import { NUMBER_LINE_HEIGHT } from '@/services/layout';
import { typeface, useLook } from '@/theme';

import type { NumberTextProps } from './NumberText';

// Blocks make the breaks, so that no character is added to a number that is selected or read.
const LINE: CSSProperties = { display: 'block' };

/** A plain element, since react-native-web's Text would cost a key more than its arithmetic. */
export function NumberText({ lines, fontSize, align, testID }: NumberTextProps): ReactElement {
  const style: CSSProperties = {
    color: useLook().theme.foreground,
    fontFamily: typeface.heavy,
    fontSize,
    lineHeight: NUMBER_LINE_HEIGHT,
    textAlign: align,
    whiteSpace: 'pre',
  };
  return (
    <span data-testid={testID} style={style}>
      {lines.length === 1
        ? lines[0]
        : lines.map((line, index) => (
            <span key={index} style={LINE}>
              {line}
            </span>
          ))}
    </span>
  );
}
