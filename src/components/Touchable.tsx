import { useRef, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';

import { useGuardedPress } from '@/hooks/useGuardedPress';
import { TREMOR_DISTANCE } from '@/services/touch';
import { stroke, useLook } from '@/theme';

import { LargeTarget, type LargeTargetProps } from './LargeTarget';

export interface TouchableProps extends Omit<LargeTargetProps, 'onPress' | 'pressedStyle'> {
  onPress: () => void;
  /** For a button that a second tap would undo, as it would a switch. */
  flips?: boolean;
}

/** Any control but a key. It forgives a drifting finger and a double tap. */
export function Touchable({
  onPress,
  role = 'button',
  flips,
  ref,
  ...props
}: TouchableProps): ReactElement {
  const { theme } = useLook();
  const ownRef = useRef<View>(null);
  const control = ref ?? ownRef;
  const handlers = useGuardedPress({
    control,
    onPress,
    isButton: role === 'button',
    flips: flips ?? (role === 'switch' || role === 'checkbox'),
  });

  return (
    <LargeTarget
      {...props}
      {...handlers}
      ref={control}
      role={role}
      pressRetentionOffset={TREMOR_DISTANCE}
      pressedStyle={[styles.pressed, { outlineColor: theme.foreground }]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { outlineWidth: stroke.medium, outlineStyle: 'solid' },
});
