import type { HardwareKeyHandlers } from '@/hooks/useHardwareKeyboard';
import {
  continueGrouped,
  readHardwareKey,
  startGrouped,
  type KeyMeaning,
} from '@/services/keyboard';
import type { Entry, NumberFormat } from '@/services/numbers';
import type { Control, PressOutcome } from '@/services/press';
import { activate } from '@/store/activate';
import type { KeypadActions } from '@/store/keypadActions';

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
  // Holds only while the entry is the one that this keyboard left.
  let grouped: { readonly typedAs: string; readonly entry: Entry | null } | null = null;

  function keyFor(meaning: KeyMeaning): KeySpec<Action> | undefined {
    const wanted = meaning === 'groupMark' ? 'point' : meaning;
    return keys.find(({ action, held }) => action === wanted || held?.action === wanted);
  }

  function press(meaning: KeyMeaning, key: KeySpec<Action>): PressOutcome {
    const step =
      grouped?.entry === actions.entry() && continueGrouped(grouped.typedAs, meaning, format);
    const outcome = step
      ? (step.keys.map((entryKey) => actions.press(entryKey)).at(-1) ?? {})
      : actions.press(meaning === 'clearEntry' ? meaning : key.action);
    if (outcome.refusal) return outcome;

    const entry = actions.entry();
    const mayStart = meaning === 'groupMark' && entry?.kind === 'typed';
    const typedAs = step ? step.typedAs : mayStart && startGrouped(entry.text);
    grouped = typedAs ? { typedAs, entry } : null;
    return outcome;
  }

  const controlOf = (key?: KeySpec<Action> | null): HTMLElement | null | undefined =>
    key && (controls.get(key.action)?.view.current as unknown as HTMLElement);

  return {
    onCopy: actions.copy,

    onKey(hardwareKey, isRepeat) {
      const meaning = readHardwareKey(hardwareKey, format);
      const key = meaning && keyFor(meaning);
      const highlight = key && controls.get(key.action)?.highlight;
      if (key && !isRepeat) activate({ highlight }, () => press(meaning, key));
      // The converter's Clear is not one of its keys.
      else if (meaning === 'clear' && !isRepeat) activate({}, () => actions.press(meaning));
      return key !== undefined || meaning === 'clear' || meaning === 'spacer';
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
