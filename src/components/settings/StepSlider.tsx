import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { LargeTarget } from '@/components/LargeTarget';
import { usePressOutline } from '@/hooks/usePressOutline';
import { pageRectOf, type Control } from '@/services/press';
import { radius, space, useLook } from '@/theme';
import type { Point } from '@/types/geometry';

interface StepSliderProps {
  testID: string;
  label: string;
  valueInWords: string;
  /** In steps from 0, since screen readers take only whole numbers. */
  position: number;
  lastPosition: number;
  /** Follows a drag, and gets null when that is over. */
  onPreview: (position: number | null) => void;
  onChange: (position: number) => void;
}

const THUMB_SIZE = 32;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 3,
  PageDown: -3,
  End: Infinity,
  Home: -Infinity,
};

/** Follows a tap, a sideways drag, a keyboard or a screen reader. Positions can be out of range. */
export function StepSlider(props: StepSliderProps): ReactElement {
  const { testID, label, valueInWords, position, lastPosition, onPreview, onChange } = props;
  const { theme } = useLook();
  const view = useRef<View>(null);

  function positionAt({ x }: Point): number {
    const track = pageRectOf(view.current);
    if (!track) return position;
    return Math.round((lastPosition * (x - track.x - THUMB_SIZE / 2)) / (track.width - THUMB_SIZE));
  }

  function onKeyDown(event: KeyboardEvent): void {
    const steps = KEY_STEPS[event.key];
    if (!steps) return;
    event.preventDefault();
    onChange(position + steps);
  }

  const control: Control = {
    view,
    highlight: usePressOutline(view),
    onPress: (point) => void (point && onChange(positionAt(point))),
    onDrag: (point) => onPreview(point && positionAt(point)),
  };

  return (
    <LargeTarget
      {...{ onKeyDown }}
      control={control}
      testID={testID}
      label={label}
      accessibilityRole="adjustable"
      aria-valuemin={0}
      aria-valuemax={lastPosition}
      aria-valuenow={position}
      aria-valuetext={valueInWords}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(position + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.slider}
    >
      <View style={[styles.track, { flex: position, backgroundColor: theme.accent }]} />
      <View style={[styles.thumb, { backgroundColor: theme.accent }]} />
      <View
        style={[styles.track, { flex: lastPosition - position, backgroundColor: theme.edge }]}
      />
    </LargeTarget>
  );
}

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.large,
    // A browser may scroll from here, but leaves a sideways drag to the slider.
    touchAction: 'pan-y pinch-zoom',
  } as ViewStyle,
  track: { height: space.small },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
