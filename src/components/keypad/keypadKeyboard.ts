import type { HardwareKeyHandlers } from '@/hooks/useHardwareKeyboard';
import { readHardwareKey, type KeyMeaning } from '@/services/keyboard';
import type { Control, PressOutcome } from '@/services/press';
import { cannotUse } from '@/services/reader';
import { activate } from '@/store/activate';
import { stopTyping, typingStop, type TypingActions } from '@/store/typing';

import type { KeyRows, KeySpec } from './keySpec';

interface KeyboardTarget<Action> {
  readonly rows: KeyRows<Action>;
  readonly actions: TypingActions<Action>;
  readonly controls: ReadonlyMap<Action, Control>;
}

/** Works a keypad from a hardware keyboard. */
export function createKeypadKeyboard<Action>(target: KeyboardTarget<Action>): HardwareKeyHandlers {
  const { rows, actions, controls } = target;
  const keys = rows.flat().filter((key) => key !== null);
  let previous: KeyMeaning | undefined;

  function keyFor(wanted: unknown): KeySpec<Action> | undefined {
    return keys.find(({ action, held }) => action === wanted || (held && held.action === wanted));
  }

  function press({ key, character, isUnusable }: KeyMeaning): PressOutcome | undefined {
    if (key === 'backspace' || key === 'clearEntry' || key === 'clear') return actions.press(key);
    if (typingStop()) return typingStop();
    if (character) {
      return isUnusable ? stopTyping(cannotUse(character)) : actions.typeCharacter(character);
    }
    const spec = keyFor(key);
    if (spec) return actions.press(spec.action);
    // The converter has no operators, and `5+3` must not become 53.
    return key === '=' ? actions.finishNumber() : stopTyping(cannotUse(key!));
  }

  const controlOf = (key?: KeySpec<Action> | null): HTMLElement | null | undefined =>
    key && (controls.get(key.action)?.view.current as unknown as HTMLElement);

  return {
    onCopy: actions.copy,
    onPaste: actions.paste,

    onKey(hardwareKey, isRepeat) {
      const meaning = readHardwareKey(hardwareKey, previous);
      if (!meaning) return false;
      previous = meaning;
      const spec = keyFor(meaning.key);
      const highlight = spec && controls.get(spec.action)?.highlight;
      if (!isRepeat) activate({ highlight }, () => press(meaning));
      return true;
    },

    onArrow(across, down) {
      const hasFocus = (key: KeySpec<Action> | null): boolean =>
        controlOf(key) === document.activeElement;
      const row = rows.findIndex((keysInRow) => keysInRow.some(hasFocus));
      const next =
        row < 0 ? keyFor('5') : rows[row + down]?.[rows[row]!.findIndex(hasFocus) + across];
      controlOf(next)?.focus();
    },
  };
}
