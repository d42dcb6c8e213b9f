import type { ViewStyle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import type { Highlight } from '@/services/press';

interface KeyHighlight extends Pick<Highlight, 'draw'> {
  readonly style: AnimatedStyle<ViewStyle>;
}

/** Thirty steps a second look smooth, and take half the drawing of sixty. */
const FADE_STEP_MS = 33;

function fadeOut(duration: number): number {
  const easing = Easing.steps(Math.round(duration / FADE_STEP_MS), false);
  // The app follows Reduce Motion as it changes, and Reanimated only as it was at start-up.
  return withTiming(0, { duration, easing, reduceMotion: ReduceMotion.Never });
}

/** A solid ring round a tint, or a dashed and empty one for a key that is refused. */
export function useKeyHighlight(fill: string): KeyHighlight {
  const opacity = useSharedValue(0);
  const borderStyle = useSharedValue<ViewStyle['borderStyle']>('solid');
  const backgroundColor = useSharedValue(fill);

  return {
    style: { opacity, borderStyle, backgroundColor } as KeyHighlight['style'],
    draw(state, fadeMs) {
      if (state === 'hidden') return opacity.set(fadeMs ? fadeOut(fadeMs) : 0);
      borderStyle.set(state === 'refused' ? 'dashed' : 'solid');
      backgroundColor.set(state === 'refused' ? 'transparent' : fill);
      opacity.set(1);
    },
  };
}
