import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { pressProps } from '@/hooks/usePressEvents';
import { SMALLEST_TARGET } from '@/services/layout';
import type { Control } from '@/services/press';

export interface LargeTargetProps extends ViewProps {
  control: Control;
  /** What a screen reader says. */
  label: string;
}

/** The base of keys and of every other control: large, labelled and on the press path. */
export function LargeTarget({ control, label, style, ...props }: LargeTargetProps): ReactElement {
  const { view, hitSlop } = control;
  return (
    <View
      accessible
      {...pressProps(control)}
      {...props}
      ref={view}
      hitSlop={hitSlop}
      aria-label={label}
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SMALLEST_TARGET,
    minHeight: SMALLEST_TARGET,
    ...Platform.select({
      web: { cursor: 'pointer', userSelect: 'none', touchAction: 'manipulation' } as ViewStyle,
    }),
  },
});
