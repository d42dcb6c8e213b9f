import { useRef, type RefObject } from 'react';
import type { GestureResponderEvent, PressableProps, View } from 'react-native';

import { contains, pageRectOf, pointOf, type Tap } from '@/services/touch';
import { useStore } from '@/store';

import { useBrowserPress } from './useBrowserPress';
import { useHands } from './useHands';

interface GuardedPress {
  readonly control: RefObject<View | null>;
  readonly onPress: () => void;
  readonly isButton: boolean;
  readonly flips: boolean;
}

/** What made a press: a phone's finger has touches, and a browser's click says so itself. */
interface PressSource {
  readonly changedTouches?: unknown;
  readonly pointerType?: string;
  readonly detail?: number;
}

/** A Pressable's handlers. Fingers and double clicks are filtered; assistive technology never is. */
export function useGuardedPress({
  control,
  onPress,
  isButton,
  flips,
}: GuardedPress): Omit<PressableProps, 'style' | 'children'> {
  const { relay, guard, focusReturn } = useHands();
  const landed = useRef<Tap>(null);

  function press(): void {
    focusReturn.notePressed(control);
    onPress();
  }

  function pressByFinger(): void {
    const tap = landed.current;
    const { repeatGuardMs } = useStore.getState().settings;
    if (tap && (guard.isOvertaken(tap) || guard.isBounce(tap, repeatGuardMs))) return;
    if (tap) guard.noteCounted(tap);
    press();
  }

  const browserProps = useBrowserPress({ isButton, pressByFinger, pressByKey: press });

  function onTouchStart(event: GestureResponderEvent): void {
    const { changedTouches, touches } = event.nativeEvent;
    const point = pointOf(changedTouches[0]!);
    relay.claim(event);
    browserProps.onTouchStart?.(event);
    // Android also sends a control the fingers that land elsewhere while one rests on it.
    const isOwn =
      touches.length === 1 || (control.current && contains(pageRectOf(control.current), point));
    if (isOwn) landed.current = { owner: control, point, landedAt: Date.now(), flips };
  }

  function onAnyPress(event?: GestureResponderEvent): void {
    const { changedTouches, pointerType, detail = 0 }: PressSource = event?.nativeEvent ?? {};
    if (changedTouches || pointerType === 'touch') return pressByFinger();
    const meetsChange = flips || focusReturn.lastPressed() !== control;
    if (!(detail === 2 && meetsChange)) press();
  }

  return {
    ...browserProps,
    onTouchStart,
    onPress: onAnyPress,
    // Without this, VoiceOver and Switch Control would send a touch that looks like a finger's.
    onAccessibilityTap: press,
  };
}
