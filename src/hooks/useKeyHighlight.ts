import { useEffect, useMemo, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { selectReducesMotion, useStore } from '@/store';

export interface KeyHighlight {
  /** Lights the key until told otherwise. */
  readonly show: (isRefused: boolean) => void;
  /** Lights the key for the feedback duration. */
  readonly flash: (isRefused: boolean) => void;
  readonly hide: () => void;
}

const FADING_SHARE = 0.25;

/** Runs on Reanimated, so that a highlight never renders a component. */
export function useKeyHighlight(tint: string): [AnimatedStyle<ViewStyle>, KeyHighlight] {
  const opacity = useSharedValue(0);
  const refused = useSharedValue(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const style = useAnimatedStyle<ViewStyle>(() => ({
    opacity: opacity.value,
    borderStyle: refused.value ? 'dashed' : 'solid',
    backgroundColor: refused.value ? 'transparent' : tint,
  }));

  const highlight = useMemo(() => {
    function show(isRefused: boolean): void {
      clearTimeout(timer.current);
      refused.value = isRefused;
      opacity.value = 1;
    }

    function hide(): void {
      clearTimeout(timer.current);
      opacity.value = 0;
    }

    function flash(isRefused: boolean): void {
      const state = useStore.getState();
      const { feedbackMs } = state.settings;
      const duration = selectReducesMotion(state) ? 0 : feedbackMs * FADING_SHARE;
      const fade = (): void => {
        opacity.value = withTiming(0, { duration, reduceMotion: ReduceMotion.Never });
      };
      show(isRefused);
      timer.current = setTimeout(duration ? fade : hide, feedbackMs - duration);
    }

    return { show, flash, hide };
  }, [opacity, refused]);

  return [style, highlight];
}
