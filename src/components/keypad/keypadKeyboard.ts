import type { HardwareKeyHandlers } from '@/hooks/useHardwareKeyboard';
import { readHardwareKey, type KeyMeaning } from '@/services/keyboard';
import type { NumberFormat } from '@/services/numbers';
import type { Control, PressOutcome } from '@/services/press';
import { cannotUse } from '@/services/reader';
import { activate } from '@/store/activate';
import type { KeypadActions } from '@/store/keypadActions';
import {
  checkNumber,
  deleteCharacter,
  stopTyping,
  typeCharacter,
  typingStop,
} from '@/store/typing';

import type { KeyRows, KeySpec } from './keySpec';

interface KeyboardTarget<Action> {
  readonly rows: KeyRows<Action>;
  readonly actions: KeypadActions<Action>;
  readonly controls: ReadonlyMap<Action, Control>;
  readonly format: NumberFormat;
}

/** Works a keypad from a hardware keyboard. */
export function createKeypadKeyboard<Action>(target: KeyboardTarget<Action>): HardwareKeyHandlers {
  const { rows, actions, controls, format } = target;
  const keys = rows.flat().filter((key) => key !== null);
  const { decimalMark } = format;

  function keyFor(wanted: unknown): KeySpec<Action> | undefined {
    return keys.find(({ action, held }) => action === wanted || (held && held.action === wanted));
  }

  function press({ key, character }: KeyMeaning): PressOutcome | undefined {
    if (key === 'backspace') return deleteCharacter(actions, decimalMark);
    if (key === 'clear' || key === 'clearEntry') return actions.press(key);
    if (character) return typingStop() ?? typeCharacter(actions, character, decimalMark);

    const stop = typingStop() ?? checkNumber(actions, decimalMark);
    if (stop) return stop;
    const spec = keyFor(key);
    if (spec) return actions.press(spec.action);
    // The converter has no operators, and `5+3` must not become 53.
    return key === '=' ? undefined : stopTyping(cannotUse(key!));
  }

  const controlOf = (key?: KeySpec<Action> | null): HTMLElement | null | undefined =>
    key && (controls.get(key.action)?.view.current as unknown as HTMLElement);

  return {
    onCopy: actions.copy,
    onPaste: actions.paste,

    onKey(hardwareKey, isRepeat) {
      const meaning = readHardwareKey(hardwareKey);
      if (!meaning) return false;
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
