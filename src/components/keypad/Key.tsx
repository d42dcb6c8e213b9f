import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';
import Animated from 'react-native-reanimated';

import { LargeTarget } from '@/components/LargeTarget';
import type { Control } from '@/services/press';
import { useStore } from '@/store';
import { activate } from '@/store/activate';
import type { KeypadActions } from '@/store/keypadActions';
import { faceOf, highlightOf, paint, radius, useLook } from '@/theme';
import type { Size } from '@/types/geometry';
import type { HighlightLevel } from '@/types/settings';

import { KeyLabel } from './KeyLabel';
import type { KeySpec } from './keySpec';
import { useKeyHighlight } from './useKeyHighlight';

interface KeyProps<Action> {
  spec: KeySpec<Action>;
  actions: KeypadActions<Action>;
  /** The keypad's list of its keys, to which this one adds itself. */
  controls: Map<Action, Control>;
  size: Size;
  gap: number;
  level: HighlightLevel;
  blocksScrolling: boolean;
  testIDPrefix: string;
}

// This trait gives VoiceOver users touch typing; elsewhere it would hide that keys are buttons.
const ROLE = Platform.OS === 'ios' ? 'keyboardkey' : 'button';

function KeyView<Action>(props: KeyProps<Action>): ReactElement {
  const { spec, actions, controls, size, gap, level, blocksScrolling, testIDPrefix } = props;
  const { action, held } = spec;
  const isPending = useStore((state) => spec.selectIsPending?.(state) ?? false);
  const face = faceOf(useLook().theme, isPending ? 'pending' : spec.kind);
  const { ring, fill } = highlightOf(face, level);
  const view = useRef<View>(null);
  const { draw, style: highlightStyle } = useKeyHighlight(fill);

  const control: Control = {
    view,
    highlight: { view, draw },
    onPress: () => actions.press(action),
    onHold: held && (() => actions.press(held.action)),
    wouldRefuse: () => actions.wouldRefuse(action),
    keypadID: testIDPrefix,
    blocksScrolling,
    hitSlop: gap / 2,
  };

  useEffect(() => {
    controls.set(action, control);
  });

  // A pending operator changes shape. A line under it would turn + into ± and − into =.
  const isRound = !isPending && (spec.kind === 'operator' || spec.kind === 'primary');
  const borderRadius = isRound ? Math.min(size.width, size.height) / 2 : radius.large;
  const ringStyle = { borderWidth: ring, borderColor: face.ink, borderRadius };
  return (
    <LargeTarget
      accessibilityRole={ROLE}
      control={control}
      testID={testIDPrefix + spec.name}
      label={spec.label}
      accessibilityState={{ selected: isPending }}
      aria-current={isPending || undefined}
      // VoiceOver reads an action's name, and TalkBack its label.
      accessibilityActions={held && [{ name: held.label, label: held.label }]}
      onAccessibilityAction={held && (() => activate(control, control.onHold!))}
      style={[styles.key, size, paint(face), { borderRadius }]}
    >
      <Animated.View
        testID={`highlight-${testIDPrefix}${spec.name}`}
        style={[styles.ring, ringStyle, highlightStyle]}
      />
      <KeyLabel spec={spec} keySize={size} color={face.ink} />
    </LargeTarget>
  );
}

export const Key = memo(KeyView) as typeof KeyView;

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
