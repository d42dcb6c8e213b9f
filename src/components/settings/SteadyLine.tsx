import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { labelSize } from '@/services/layout';
import { FONT_SCALE_RANGE } from '@/services/settings';
import { LookContext, SYSTEM_SCALE_CAP, typeSize, useLook } from '@/theme';

/** Lexend's own line is 1.25 em, and platforms round it up. */
const LINE_ROOM = 1.3;

interface ScaleLimitProps {
  /** For the app's and the system's text size together. */
  limit: number;
  children: ReactNode;
}

export function ScaleLimit({ limit, children }: ScaleLimitProps): ReactElement {
  const look = useLook();
  const limited = useMemo(() => {
    if (look.flowingScale <= limit) return look;
    const fontScale = (look.fontScale * limit) / look.flowingScale;
    return { ...look, fontScale, flowingScale: limit };
  }, [look, limit]);
  return <LookContext value={limited}>{children}</LookContext>;
}

interface SteadyLineProps {
  /** Whatever the line may say. */
  texts: readonly string[];
  size: keyof typeof typeSize;
  width: number;
  /** The height of the margins and borders that come with the text. */
  extraHeight?: number;
  children: ReactNode;
}

/**
 * A line of text that takes the same room at every text size, so that the controls below it stay
 * under the finger that is changing the size. It stops growing where it would wrap.
 */
export function SteadyLine(props: SteadyLineProps): ReactElement {
  const { texts, size, width, extraHeight = 0, children } = props;
  const deviceScale = Math.min(useWindowDimensions().fontScale, SYSTEM_SCALE_CAP.flowing);
  const wanted = typeSize[size] * FONT_SCALE_RANGE.max * deviceScale;
  const largest = Math.min(...texts.map((text) => labelSize(text, width, wanted)));
  return (
    <View style={[styles.line, { height: Math.ceil(largest * LINE_ROOM) + extraHeight }]}>
      <ScaleLimit limit={largest / typeSize[size]}>{children}</ScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
