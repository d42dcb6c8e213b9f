// Turns what a hardware keyboard types into a keypad's keys. The rules are in `services/reader`.
import { announcements } from '@/services/announcements';
import type { Entry, EntryKey } from '@/services/numbers';
import {
  charactersOf,
  keysToRetype,
  readSoFar,
  stopAtEnd,
  withCharacter,
  type DecimalMark,
  type Stop,
  type TypedNumber,
} from '@/services/reader';

import { refused, type PressOutcome } from './feedback';
import type { KeypadActions } from './keypadActions';

type NumberKeys = Pick<KeypadActions<EntryKey>, 'entry' | 'press'>;

/** Holds only while the entry is the one that the keyboard left. */
let typed: { readonly characters: string; readonly entry: Entry | null } | null = null;
let stopped: PressOutcome | null = null;

function charactersIn({ entry }: NumberKeys): string {
  return typed?.entry === entry() ? typed.characters : charactersOf(entry());
}

function retype(
  keypad: NumberKeys,
  { characters, reading }: TypedNumber
): PressOutcome | undefined {
  const outcome = keysToRetype(keypad.entry(), reading)
    .map((key) => keypad.press(key))
    .at(-1);
  typed = outcome?.refusal ? null : { characters, entry: keypad.entry() };
  return outcome;
}

/** The refusal that a keyboard's keys meet until Backspace or Clear. Null while they are taken. */
export function typingStop(): PressOutcome | null {
  return stopped;
}

export function stopTyping({ stop }: Stop): PressOutcome {
  return (stopped = refused(`${stop}. Press Backspace`));
}

export function resumeTyping(): void {
  stopped = null;
}

/** Gives no outcome where the number reads as before, as it does after a space. */
export function typeCharacter(
  keypad: NumberKeys,
  character: string,
  decimalMark: DecimalMark
): PressOutcome | undefined {
  const step = withCharacter(charactersIn(keypad), character, decimalMark);
  if ('stop' in step) return stopTyping(step);
  return 'refusal' in step ? refused(step.refusal) : retype(keypad, step);
}

export function deleteCharacter(keypad: NumberKeys, decimalMark: DecimalMark): PressOutcome {
  const characters = charactersIn(keypad).slice(0, -1);
  if (stopped || characters === '') return keypad.press('backspace');
  const reading = readSoFar(characters, decimalMark)!;
  const { announcement } = retype(keypad, { characters, reading }) ?? {};
  // Voice would say only the last digit that was typed again.
  return { announcement: announcement && { ...announcement, voiceWords: undefined } };
}

/** Before an operator, % or =. Null if what was typed is a good number. */
export function checkNumber(keypad: NumberKeys, decimalMark: DecimalMark): PressOutcome | null {
  const stop = stopAtEnd(charactersIn(keypad), decimalMark);
  return stop && stopTyping(stop);
}

/** Backspace and Clear end a stop, on screen too. Backspace then takes only what caused it. */
export function endingTypingStops<Action>(actions: KeypadActions<Action>): KeypadActions<Action> {
  return {
    ...actions,
    press(action) {
      const takesCause = stopped && action === 'backspace';
      if (takesCause || action === 'clearEntry' || action === 'clear') resumeTyping();
      return takesCause ? { announcement: announcements.typingResumed() } : actions.press(action);
    },
  };
}
