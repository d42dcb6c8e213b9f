import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HiddenTitle } from '@/components/HiddenTitle';
import { mustScroll, type KeypadLayout } from '@/services/layout';

interface KeypadFrameProps {
  title: string;
  layout: KeypadLayout;
  panel: ReactNode;
  keypad: ReactNode;
}

/** A panel above, or beside, keys that never move. Only a window too small for them scrolls. */
export function KeypadFrame({ title, layout, panel, keypad }: KeypadFrameProps): ReactElement {
  const { gap, isSideBySide, contentHeight } = layout;
  const { x, y, width, height } = layout.area;
  const content = (
    <View
      style={[
        styles.fill,
        isSideBySide && styles.sideBySide,
        { gap, paddingHorizontal: gap, paddingVertical: gap / 2 },
      ]}
    >
      <HiddenTitle title={title} />
      <View style={styles.fill}>{panel}</View>
      {keypad}
    </View>
  );

  return (
    <View style={{ marginTop: y, marginLeft: x, width, height }}>
      {mustScroll(layout) ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ height: contentHeight }}>
          {content}
        </ScrollView>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
