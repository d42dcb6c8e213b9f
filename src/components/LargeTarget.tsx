import type { ReactElement, ReactNode, RefObject } from 'react';
import {
  // eslint-disable-next-line no-restricted-imports -- the one base pressable
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { SMALLEST_TARGET } from '@/services/layout';

export interface LargeTargetProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: RefObject<View | null>;
  children?: ReactNode;
}

/** The base of keys and of every other control: large, labelled and silent on Android. */
export function LargeTarget({
  label,
  style,
  pressedStyle,
  ...props
}: LargeTargetProps): ReactElement {
  return (
    <Pressable
      {...props}
      aria-label={label}
      android_disableSound
      style={
        pressedStyle
          ? ({ pressed }) => [styles.target, style, pressed && pressedStyle]
          : [styles.target, style]
      }
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SMALLEST_TARGET, minHeight: SMALLEST_TARGET, userSelect: 'none' },
});
