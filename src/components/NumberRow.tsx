import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface NumberRowProps {
  /** That of the number's lines together. */
  height: number;
  children: ReactNode;
}

/** A number and its ≈ mark, set to the right. */
export function NumberRow({ height, children }: NumberRowProps): ReactElement {
  return <View style={[styles.row, { minHeight: height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', columnGap: 2 },
});
