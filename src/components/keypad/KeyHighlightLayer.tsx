import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useKeyHighlight, type KeyHighlight } from '@/hooks/useKeyHighlight';
import { highlightOf, type Face } from '@/theme';
import type { HighlightLevel } from '@/types/settings';

interface KeyHighlightLayerProps {
  ref: Ref<KeyHighlight>;
  face: Face;
  level: HighlightLevel;
  borderRadius: number;
  testID: string;
}

/** The ring and tint between a key's face and its label. */
export function KeyHighlightLayer(props: KeyHighlightLayerProps): ReactElement {
  const { ref, face, level, borderRadius, testID } = props;
  const { ring, fill } = highlightOf(face, level);
  const [litStyle, highlight] = useKeyHighlight(fill);
  useImperativeHandle(ref, () => highlight, [highlight]);
  return (
    <Animated.View
      testID={testID}
      style={[styles.layer, { borderRadius, borderWidth: ring, borderColor: face.ink }, litStyle]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
