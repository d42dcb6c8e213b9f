import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';

import { TREMOR_DISTANCE } from '@/services/press';
import { selectReducesMotion, useStore } from '@/store';
import { recogniser } from '@/store/activate';

/** Measured from where the swipe is recognised, which is already past a tremor. */
const SWIPE_DISTANCE = 32;

interface Swipe {
  readonly gesture: PanGesture;
  readonly slideStyle: AnimatedStyle<ViewStyle>;
}

/** A sideways swipe, which the row follows unless motion is reduced. */
export function useSwipe(onSwiped: () => void): Swipe {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('history-swipe')
        .activeOffsetX([-TREMOR_DISTANCE, TREMOR_DISTANCE])
        .failOffsetY([-TREMOR_DISTANCE, TREMOR_DISTANCE])
        // Or a mouse that has dragged the row would also press it as it lets go.
        .onStart(recogniser.dropAll)
        .onUpdate(({ translationX }) => {
          if (!selectReducesMotion(useStore.getState())) offset.set(translationX);
        })
        .onEnd(({ translationX }, isComplete) => {
          offset.set(0);
          if (isComplete && Math.abs(translationX) >= SWIPE_DISTANCE) onSwiped();
        }),
    [onSwiped, offset]
  );

  return { gesture, slideStyle };
}
