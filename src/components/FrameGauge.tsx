import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useMeasuredFrame } from '@/hooks/useWindowLayout';

function noteFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  useMeasuredFrame.setState({ width: layout.width, height: layout.height }, true);
}

/** Measures the root view that it fills, on which all layout rests. */
export function FrameGauge(): ReactElement {
  // Android keeps the JavaScript when it makes the root view anew, perhaps at another size.
  useEffect(() => () => useMeasuredFrame.setState(null, true), []);
  return <View testID="frame" onLayout={noteFrame} style={styles.gauge} />;
}

const styles = StyleSheet.create({
  gauge: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
