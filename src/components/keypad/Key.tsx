import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, type PointerEvent, type View } from 'react-native';

import { LargeTarget } from '@/components/LargeTarget';
import { useStore } from '@/store';
import { faceOf, paint, radius, useLook } from '@/theme';
import type { Size } from '@/types/geometry';
import type { HighlightLevel } from '@/types/settings';

import { KeyHighlightLayer, type KeyHighlight } from './KeyHighlightLayer';
import { KeyLabel } from './KeyLabel';
import type { KeypadController } from './keypadController';
import type { KeySpec } from './keySpec';

interface KeyProps<Action> {
  spec: KeySpec<Action>;
  controller: KeypadController<Action>;
  size: Size;
  level: HighlightLevel;
  testID: string;
}

const MOUSE = 'mouse';

// This trait gives VoiceOver users touch typing; elsewhere it would hide that keys are buttons.
const ROLE = Platform.OS === 'ios' ? 'keyboardkey' : 'button';

function KeyView<Action>(props: KeyProps<Action>): ReactElement {
  const { spec, controller, size, level, testID } = props;
  const { tracker, enter, mountedKeys } = controller;
  const isPending = useStore((state) => spec.selectIsPending?.(state) ?? false);
  const face = faceOf(useLook().theme, isPending ? 'pending' : spec.kind);
  const highlight = useRef<KeyHighlight>(null);
  const control = useRef<View>(null);

  useEffect(() => {
    mountedKeys.set(spec.action, { control, highlight });
  }, [mountedKeys, spec.action]);

  function landMouse({ nativeEvent }: PointerEvent): void {
    if (nativeEvent.pointerType === MOUSE && nativeEvent.button === 0) tracker.land(MOUSE, spec);
  }

  // Fingers never reach this: it is a mouse's click, a keyboard, or assistive technology.
  function click(): void {
    if (tracker.keyUnder(MOUSE) === spec) tracker.lift(MOUSE);
    else enter(spec);
  }

  // A pending operator changes shape. A line under it would turn + into ± and − into =.
  const isRound = !isPending && (spec.kind === 'operator' || spec.kind === 'primary');
  const borderRadius = isRound ? Math.min(size.width, size.height) / 2 : radius.large;
  return (
    <LargeTarget
      accessibilityRole={ROLE}
      ref={control}
      testID={testID}
      label={spec.label}
      accessibilityState={{ selected: isPending }}
      aria-current={isPending || undefined}
      // VoiceOver reads an action's name, and TalkBack its label.
      accessibilityActions={spec.held && [{ name: spec.held.label, label: spec.held.label }]}
      onAccessibilityAction={spec.held && (() => enter(spec, true))}
      onPress={click}
      // Or VoiceOver and Switch Control would send a touch, and be filtered like a finger.
      onAccessibilityTap={() => enter(spec)}
      onPointerDown={landMouse}
      onPointerLeave={() => tracker.cancel(MOUSE)}
      style={[styles.key, size, paint(face), { borderRadius }]}
    >
      <KeyHighlightLayer
        ref={highlight}
        testID={`highlight-${testID}`}
        face={face}
        level={level}
        borderRadius={borderRadius}
      />
      <KeyLabel spec={spec} keySize={size} color={face.ink} />
    </LargeTarget>
  );
}

export const Key = memo(KeyView) as typeof KeyView;

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center' },
});
