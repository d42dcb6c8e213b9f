import type { CSSProperties, ReactElement } from 'react';

import { typeface, useLook } from '@/theme';

import type { NumberTextProps } from './NumberText';

// Blocks make the breaks, so that no character is added to a number that is selected or read.
const LINE: CSSProperties = { display: 'block' };

/** A plain element, since react-native-web's Text would cost a key more than its arithmetic. */
export function NumberText(props: NumberTextProps): ReactElement {
  const { lines, fontSize, lineHeight, align, testID } = props;
  const style: CSSProperties = {
    color: useLook().theme.foreground,
    fontFamily: typeface.heavy,
    fontSize,
    lineHeight: lineHeight && `${lineHeight}px`,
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
