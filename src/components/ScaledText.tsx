import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that applies the font scale
import { StyleSheet, Text, type TextProps } from 'react-native';

import { SYSTEM_SCALE_CAP, typeface, typeSize, useLook } from '@/theme';

interface ScaledTextProps extends TextProps {
  /** A name follows the app's and the system's text size. A number is final: it has been fitted. */
  size?: keyof typeof typeSize | number;
  weight?: keyof typeof typeface;
  color?: string;
}

export function ScaledText({
  size = 'body',
  weight = 'plain',
  color,
  style,
  ...props
}: ScaledTextProps): ReactElement {
  const { theme, fontScale } = useLook();
  const isFitted = typeof size === 'number';
  const fontSize = isFitted ? size : typeSize[size] * fontScale;
  return (
    <Text
      {...props}
      allowFontScaling={!isFitted}
      maxFontSizeMultiplier={SYSTEM_SCALE_CAP.flowing}
      style={[weights[weight], { fontSize, color: color ?? theme.foreground }, style]}
    />
  );
}

const weights = StyleSheet.create({
  plain: { fontFamily: typeface.plain, includeFontPadding: false },
  heavy: { fontFamily: typeface.heavy, includeFontPadding: false },
});
