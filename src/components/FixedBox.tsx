import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** Takes its size from `style` alone, so that a change inside it lays out nothing around it. */
export function FixedBox({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <View style={style}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser stops at a box only if it is contained, and is not placed by a flex parent.
  content: { position: 'absolute', inset: 0, contain: 'layout size' } as ViewStyle,
});
