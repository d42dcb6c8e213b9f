import type { RefObject } from 'react';
import type { View } from 'react-native';

import { giveKeyFeedback, type KeypadActions } from '@/hooks/keyResponse';
import type { KeyHighlight } from '@/hooks/useKeyHighlight';
import { LONG_PRESS_MS } from '@/services/settings';
import { afterDisplay } from '@/services/timing';
import { createPressTracker, notePress, type PressTracker } from '@/services/touch';
import { useStore } from '@/store';

import type { KeySpec } from './keySpec';

interface MountedKey {
  readonly control: RefObject<View | null>;
  readonly highlight: RefObject<KeyHighlight | null>;
}

/** The one path that fingers, mice, keyboards and assistive technology all take to a key. */
export interface KeypadController<Action> {
  readonly mountedKeys: Map<Action, MountedKey>;
  readonly tracker: PressTracker<KeySpec<Action>>;
  readonly enter: (key: KeySpec<Action>, isHeld?: boolean) => void;
}

export function createKeypadController<Action>(
  actions: KeypadActions<Action>,
  keypad: object
): KeypadController<Action> {
  const mountedKeys = new Map<Action, MountedKey>();
  const highlightOn = (action: Action): KeyHighlight | null | undefined =>
    mountedKeys.get(action)?.highlight.current;

  function enter({ action, held }: KeySpec<Action>, isHeld = false): void {
    const response = actions.press(isHeld && held ? held.action : action);
    afterDisplay(() => {
      highlightOn(action)?.flash(response.refusal !== undefined);
      giveKeyFeedback(response);
    });
  }

  const tracker = createPressTracker<KeySpec<Action>>({
    holdMs: ({ held }) => (held ? LONG_PRESS_MS[useStore.getState().settings.longPress] : null),
    onLand: ({ action }) => highlightOn(action)?.show(actions.wouldRefuse(action)),
    onCancel: ({ action }) => highlightOn(action)?.hide(),
    onPress: (key, isHeld, point) => {
      const control = mountedKeys.get(key.action)?.control;
      if (control && point) notePress({ owner: keypad, control, point });
      enter(key, isHeld);
    },
  });

  return { mountedKeys, tracker, enter };
}
