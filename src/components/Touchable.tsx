import { useRef, type ReactElement, type RefObject } from 'react';
import type { View } from 'react-native';

import { usePressOutline } from '@/hooks/usePressOutline';
import type { Control } from '@/services/press';

import { LargeTarget, type LargeTargetProps } from './LargeTarget';

export interface TouchableProps extends Omit<LargeTargetProps, 'control'> {
  onPress: () => void;
  /** After the user's long-press time, in place of `onPress`. */
  onHold?: () => void;
  /** For a button that a second tap would undo, as it would a switch. */
  ignoresDoubleTap?: boolean;
  ref?: RefObject<View | null>;
}

/** A button, row, choice or switch. It is outlined while it is pressed. */
export function Touchable({
  onPress,
  onHold,
  role = 'button',
  ignoresDoubleTap = role === 'switch' || role === 'checkbox',
  ref,
  ...props
}: TouchableProps): ReactElement {
  const ownRef = useRef<View>(null);
  const view = ref ?? ownRef;
  const control: Control = {
    view,
    highlight: usePressOutline(view),
    onPress: () => void onPress(),
    onHold: onHold && (() => void onHold()),
    ignoresDoubleTap,
  };
  return <LargeTarget {...props} role={role} control={control} />;
}
