import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  // eslint-disable-next-line no-restricted-imports -- the one base pressable
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { SMALLEST_TARGET } from '@/services/layout';
import { isBounce, notePress, TREMOR_DISTANCE } from '@/services/touch';
import { stroke, useLook } from '@/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'role'
> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Null leaves it to `accessibilityRole`, which has a few that `role` lacks. */
  role?: Role | null;
  /** For a key, which draws a highlight of its own. */
  hasOwnHighlight?: boolean;
  /** For a button that a second tap would undo, as it would a switch. */
  flips?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: RefObject<View | null>;
  children?: ReactNode;
}

/** The base of every control: large, labelled, silent on Android and safe against double taps. */
export function Touchable({
  label,
  onPress,
  hasOwnHighlight,
  role = 'button',
  style,
  ref,
  ...props
}: TouchableProps): ReactElement {
  const { theme } = useLook();
  const ownRef = useRef<View>(null);
  const control = ref ?? ownRef;

  function press(event?: GestureResponderEvent): void {
    // On the web this is a click, which also tells what made it.
    const { pageX, pageY, pointerType, detail } = (event?.nativeEvent ??
      {}) as Partial<PointerEvent>;
    const point = pageX && pageY && pointerType !== 'mouse' ? { x: pageX, y: pageY } : undefined;
    if (isBounce(control, point, detail === 2)) return;
    notePress({ owner: control, control, point });
    onPress();
  }

  // On the web, Space activates only buttons by itself.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.repeat || role === 'button') return;
    event.preventDefault();
    press();
  }

  const pressedStyle = [styles.pressed, { outlineColor: theme.foreground }];
  return (
    <Pressable
      {...props}
      {...{ onKeyDown: pressOnSpace }}
      ref={control}
      role={role ?? undefined}
      aria-label={label}
      android_disableSound
      pressRetentionOffset={TREMOR_DISTANCE}
      onPress={press}
      style={
        hasOwnHighlight
          ? [styles.target, style]
          : ({ pressed }) => [styles.target, style, pressed && pressedStyle]
      }
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SMALLEST_TARGET, minHeight: SMALLEST_TARGET, userSelect: 'none' },
  pressed: { outlineWidth: stroke.medium, outlineStyle: 'solid' },
});
