import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useMeasuredFrame } from '@/hooks/useWindowLayout';

function noteFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  useMeasuredFrame.setState({ width: layout.width, height: layout.height }, true);
}

/** Measures the root view that it fills, on which all layout rests. */
export function RootSizeListener(): ReactElement {
  // Android keeps the JavaScript when it makes the root view anew, perhaps at another size.
  useEffect(() => () => useMeasuredFrame.setState(null, true), []);
  return <View testID="frame" onLayout={noteFrame} style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
