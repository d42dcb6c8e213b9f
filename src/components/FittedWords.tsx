import type { ReactElement } from 'react';

import { LINE_HEIGHT } from '@/services/layout';

import { ScaledText, type ScaledTextProps } from './ScaledText';

/** Words at a size that has been fitted, on lines as high as the fitting took them to be. */
export function FittedWords({ style, ...props }: ScaledTextProps & { size: number }): ReactElement {
  return (
    <ScaledText
      {...props}
      // Android's usual way of evening out lines can take one more than was fitted.
      textBreakStrategy="simple"
      style={[{ lineHeight: props.size * LINE_HEIGHT }, style]}
    />
  );
}
