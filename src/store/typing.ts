// Turns what a hardware keyboard types into a keypad's keys. The rules are in `services/reader`.
import { announcements } from '@/services/announcements';
import { DIGITS, type Entry, type EntryKey } from '@/services/numbers';
import {
  charactersOf,
  keysToRetype,
  numberIn,
  readSoFar,
  splitLastCharacter,
  stopAtEnd,
  withCharacter,
  type DecimalMark,
  type Stop,
  type TypedNumber,
} from '@/services/reader';

import { useStore } from '.';
import { refused, type PressOutcome } from './feedback';
import type { KeypadActions } from './keypadActions';

export interface TypingActions<Action> extends KeypadActions<Action> {
  /** Gives no outcome where the number reads as before, as it does after a space. */
  readonly typeCharacter: (character: string) => PressOutcome | undefined;
  /** Stops the typing unless what was typed is a good number. */
  readonly finishNumber: () => PressOutcome | undefined;
}

/** What a keyboard typed for each number, so that a backspace can take its last character. */
const typedCharacters = new WeakMap<Entry, string>();
/** By screen. */
const stops = new Map<string, PressOutcome>();

const KEYS_WITHIN_NUMBER: readonly unknown[] = [...DIGITS, 'point', 'backspace', 'clearEntry'];

const screenInView = (): string => useStore.getState().screen;
const endsNumber = (key: unknown): boolean => key !== 'clear' && !KEYS_WITHIN_NUMBER.includes(key);

/** The refusal that a keyboard's keys meet on this screen, until Backspace or Clear. */
export function typingStop(): PressOutcome | undefined {
  return stops.get(screenInView());
}

export function stopTyping({ stop }: Stop): PressOutcome {
  const outcome = refused(`${stop}. Press Backspace`);
  stops.set(screenInView(), outcome);
  return outcome;
}

/** Answers whether the typing had been stopped. */
export function resumeTyping(screen = screenInView()): boolean {
  return stops.delete(screen);
}

/** The keys on the screen follow these rules too, for a number that a keyboard began. */
export function withTypingRules<Action>(
  keypad: KeypadActions<Action>,
  decimalMark: DecimalMark
): TypingActions<Action> {
  function typedSoFar(): string | undefined {
    const entry = keypad.entry();
    return entry ? typedCharacters.get(entry) : undefined;
  }

  function remember(characters: string): void {
    const entry = keypad.entry();
    if (entry && characters) typedCharacters.set(entry, characters);
  }

  function retype({ characters, reading }: TypedNumber): PressOutcome[] {
    const outcomes = keysToRetype(keypad.entry(), reading).map((key) => keypad.press(key));
    if (!outcomes.at(-1)?.refusal) remember(characters);
    return outcomes;
  }

  function typeCharacter(character: string): PressOutcome | undefined {
    const before = typedSoFar() ?? charactersOf(keypad.entry());
    const step = withCharacter(before, character, decimalMark);
    if ('stop' in step) return stopTyping(step);
    const outcome = 'reading' in step ? retype(step).at(-1) : undefined;
    return step.refusal ? refused(step.refusal) : outcome;
  }

  function backspace(): PressOutcome {
    // After a stop, it takes only what caused that.
    if (resumeTyping()) return { announcement: announcements.typingResumed() };
    const [characters, deleted] = splitLastCharacter(typedSoFar() ?? '', decimalMark);
    if (characters === '') return keypad.press('backspace');
    const outcomes = retype({ characters, reading: readSoFar(characters, decimalMark)! });
    if (outcomes.length === 1) return outcomes[0]!;
    return { announcement: announcements.retyped(deleted, outcomes.at(-1)?.announcement) };
  }

  function finishNumber(): PressOutcome | undefined {
    const characters = typedSoFar() ?? '';
    const stop = stopAtEnd(characters, decimalMark);
    if (stop) return stopTyping(stop);
    remember(numberIn(characters, decimalMark));
    return undefined;
  }

  function press(key: Action | EntryKey | 'clear'): PressOutcome {
    if (key === 'backspace') return backspace();
    if (key === 'clearEntry') resumeTyping();
    return (endsNumber(key) && finishNumber()) || keypad.press(key);
  }

  function wouldRefuse(key: Action): boolean {
    const endsBadNumber = endsNumber(key) && stopAtEnd(typedSoFar() ?? '', decimalMark) !== null;
    return endsBadNumber || keypad.wouldRefuse(key);
  }

  return { ...keypad, press, wouldRefuse, typeCharacter, finishNumber };
}
