import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ScaledText } from '@/components/ScaledText';
import { space } from '@/theme';

/** The style of one option in a grid of that many columns. */
export function cellStyle(columns: number): ViewStyle {
  // Too wide for one more to fit in the row, yet narrow enough to leave room for the gaps.
  return { flexGrow: 1, flexBasis: `${100 / (columns + 1) + 1}%` };
}

export function ChoiceGrid({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.field}>
      <ScaledText>{title}</ScaledText>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
});
