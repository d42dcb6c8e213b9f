import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';

import { TREMOR_DISTANCE } from '@/services/press';
import { LONG_PRESS_MS } from '@/services/settings';
import { selectReducesMotion, useStore } from '@/store';

/** Measured from where the swipe is recognised, which is already past a tremor. */
const SWIPE_DISTANCE = 32;

interface DeleteGesture {
  readonly gesture: ComposedGesture;
  readonly slideStyle: AnimatedStyle<ViewStyle>;
}

/** A sideways swipe or a long press on a row, either of which offers Delete. */
export function useDeleteGesture(offerDelete: () => void): DeleteGesture {
  const holdMs = useStore(({ settings }) => LONG_PRESS_MS[settings.longPress]);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = useMemo(() => {
    const swipe = Gesture.Pan()
      .runOnJS(true)
      .withTestId('history-swipe')
      .activeOffsetX([-TREMOR_DISTANCE, TREMOR_DISTANCE])
      .failOffsetY([-TREMOR_DISTANCE, TREMOR_DISTANCE])
      .onUpdate(({ translationX }) => {
        if (!selectReducesMotion(useStore.getState())) offset.set(translationX);
      })
      .onEnd(({ translationX }, isComplete) => {
        offset.set(0);
        if (isComplete && Math.abs(translationX) >= SWIPE_DISTANCE) offerDelete();
      });
    const hold = Gesture.LongPress()
      .runOnJS(true)
      .withTestId('history-hold')
      .minDuration(holdMs)
      .maxDistance(TREMOR_DISTANCE)
      .onStart(offerDelete);
    return Gesture.Race(swipe, hold);
  }, [holdMs, offerDelete, offset]);

  return { gesture, slideStyle };
}
