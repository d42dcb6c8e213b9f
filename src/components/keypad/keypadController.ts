import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Hands } from '@/hooks/useHands';
import { LONG_PRESS_MS } from '@/services/settings';
import {
  createPressTracker,
  type Finger,
  type PointerId,
  type PressTracker,
} from '@/services/touch';
import { useStore } from '@/store';
import { giveFeedback, type PressOutcome } from '@/store/feedback';
import type { KeypadActions } from '@/store/keypadActions';

import type { KeyHighlight } from './KeyHighlightLayer';
import type { KeySpec } from './keySpec';

interface MountedKey {
  readonly control: RefObject<View | null>;
  readonly highlight: RefObject<KeyHighlight | null>;
}

/** The one path that fingers, mice, keyboards and assistive technology all take to a key. */
export interface KeypadController<Action> {
  readonly mountedKeys: Map<Action, MountedKey>;
  readonly tracker: PressTracker<KeySpec<Action>>;
  readonly landFinger: (id: PointerId, key: KeySpec<Action>, finger: Finger) => void;
  readonly enter: (key: KeySpec<Action>, isHeld?: boolean) => void;
  /** Gives the feedback for an outcome, on its key if it has one. */
  readonly respond: (outcome: PressOutcome, key?: KeySpec<Action>) => void;
}

// Not spoken, which would cut off the words of the tap that counted.
const REPEATED_TAP: PressOutcome = { refusal: 'Repeated tap ignored' };

export function createKeypadController<Action>(
  actions: KeypadActions<Action>,
  { guard, focusReturn }: Hands
): KeypadController<Action> {
  const mountedKeys = new Map<Action, MountedKey>();
  const highlightOn = ({ action }: KeySpec<Action>): KeyHighlight | null | undefined =>
    mountedKeys.get(action)?.highlight.current;

  function respond(outcome: PressOutcome, key?: KeySpec<Action>): void {
    giveFeedback(outcome, key && highlightOn(key)?.flash);
  }

  function enter(key: KeySpec<Action>, isHeld = false, finger?: Finger): void {
    const control = mountedKeys.get(key.action)?.control;
    if (control) focusReturn.notePressed(control);
    const outcome = actions.press(isHeld && key.held ? key.held.action : key.action);
    if (finger) guard.noteCounted({ ...finger, flips: outcome.flips });
    respond(outcome, key);
  }

  const tracker = createPressTracker<KeySpec<Action>>({
    holdMs: ({ held }) => (held ? LONG_PRESS_MS[useStore.getState().settings.longPress] : null),
    onOver: (key) => highlightOn(key)?.show(actions.wouldRefuse(key.action)),
    onOff: (key) => highlightOn(key)?.hide(),
    onPress: enter,
  });

  function landFinger(id: PointerId, key: KeySpec<Action>, finger: Finger): void {
    const { repeatGuardMs } = useStore.getState().settings;
    if (guard.isRepeat(finger, repeatGuardMs)) respond(REPEATED_TAP, key);
    else if (!guard.isBounce(finger, repeatGuardMs)) tracker.land(id, key, finger);
  }

  return { mountedKeys, tracker, landFinger, enter, respond };
}
