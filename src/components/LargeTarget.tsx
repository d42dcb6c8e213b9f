import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { pressProps } from '@/hooks/usePressEvents';
import { SMALLEST_TARGET } from '@/services/layout';
import type { Control } from '@/services/press';

import { readAs } from './readAs';

export interface LargeTargetProps extends ViewProps {
  control: Control;
  /** What a screen reader says. A browser names a control that has none by its content. */
  label: string | undefined;
  /** The label reads out several texts, with their symbols in words. */
  hasSeveralTexts?: boolean;
}

/** The base of keys and of every other control: large, labelled and on the press path. */
export function LargeTarget(targetProps: LargeTargetProps): ReactElement {
  const { control, label, hasSeveralTexts, style, children, ...props } = targetProps;
  const { view, hitSlop } = control;
  // In a page, such words are the content's text alternative, as they are for the display.
  const contentLabel = hasSeveralTexts && Platform.OS === 'web' && label;
  return (
    <View
      accessible
      {...pressProps(control)}
      {...props}
      ref={view}
      hitSlop={hitSlop}
      aria-label={contentLabel ? undefined : label}
      style={[styles.target, style]}
    >
      {contentLabel ? (
        <View {...readAs(contentLabel)} style={styles.content}>
          {children}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { display: 'contents' },
  target: {
    minWidth: SMALLEST_TARGET,
    minHeight: SMALLEST_TARGET,
    ...Platform.select({
      web: { cursor: 'pointer', userSelect: 'none', touchAction: 'manipulation' } as ViewStyle,
    }),
  },
});
