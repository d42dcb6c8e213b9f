import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that applies the font scale
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { typeface, typeSize, useLook } from '@/theme';

export interface ScaledTextProps extends TextProps {
  /** A name follows the app's and the system's text size. A number is final: it has been fitted. */
  size?: keyof typeof typeSize | number;
  weight?: keyof typeof typeface;
  color?: string;
  /** The style of its last span, where that has a size of its own. */
  endStyle?: TextStyle;
}

/** A part of a `ScaledText`, from which it takes whatever its own style leaves unsaid. */
export const TextSpan = Text;

const HAIR_SPACE = '\u200a';

/**
 * Android 15 wraps text by its ink, but React Native measures advances, so a last 2, k or f that
 * overhangs falls onto a line that is never shown. A space is measured, and has no ink.
 */
function spareWidth(): string | null {
  return Platform.OS === 'android' && Platform.Version >= 35 ? HAIR_SPACE : null;
}

export function ScaledText({
  size = 'body',
  weight = 'plain',
  color,
  endStyle,
  style,
  children,
  ...props
}: ScaledTextProps): ReactElement {
  const { theme, flowingScale } = useLook();
  const fontSize = typeof size === 'number' ? size : typeSize[size] * flowingScale;
  const spare = spareWidth();
  return (
    <Text
      {...props}
      // From Android 14 the system scales large text less than small, which would flatten our steps.
      allowFontScaling={false}
      style={[weights[weight], { fontSize, color: color ?? theme.foreground }, style]}
    >
      {spare ? (
        <>
          {children}
          {endStyle ? <Text style={endStyle}>{spare}</Text> : spare}
        </>
      ) : (
        children
      )}
    </Text>
  );
}

const weights = StyleSheet.create({
  plain: { fontFamily: typeface.plain, includeFontPadding: false },
  heavy: { fontFamily: typeface.heavy, includeFontPadding: false },
});
