import type { Calculation, CalculatorKey, StepOutcome } from '@/services/calculator';
import type { ConverterState } from '@/services/converter';
import type { EntryKey } from '@/services/numbers';
import type { RateSnapshot } from '@/services/rates';

import type { Announcement, Wording } from './announcement';
import { describeDisplay, describeKey, describeNotice, describeTyped } from './calculatorWords';
import { describeAmount, describeConversion } from './converterWords';

interface ConverterView {
  readonly converter: ConverterState;
  readonly snapshot: RateSnapshot;
}

const CHARACTER_NAMES: Record<string, string> = {
  '.': 'point',
  ',': 'comma',
  ' ': 'space',
  "'": 'apostrophe',
};

const atOnce = (words: string): Announcement => ({ words, timing: 'atOnce' });
const inTurn = (words: string): Announcement => ({ words, timing: 'inTurn' });
const onNextScreen = (words: string): Announcement => ({ words, timing: 'onNextScreen' });

/** Every kind of announcement, and when it is made. */
export const announcements = {
  /** On the calculator or in the line editor. */
  calculatorKey: (key: CalculatorKey, outcome: StepOutcome, wording: Wording): Announcement => ({
    ...atOnce(describeKey(key, outcome, wording)),
    voiceWords: describeTyped(key, wording, outcome),
  }),
  /** After a choice that leads back to the calculator. */
  calculation: (calculation: Calculation, wording: Wording) =>
    onNextScreen(describeDisplay(calculation, wording)),
  /** After a paste or Bring back. */
  notice: (calculation: Calculation, wording: Wording) =>
    atOnce(describeNotice(calculation, wording)),
  editorOpened: (place: string, calculation: Calculation, wording: Wording) =>
    onNextScreen(`${place}, ${describeDisplay(calculation, wording)}`),
  /** On coming back to the list. */
  correction: (calculation: Calculation, wording: Wording) =>
    onNextScreen(describeNotice(calculation, wording)),
  refusal: atOnce,
  /** After a backspace that changed how a number's marks read, or took what is not shown. */
  retyped: (deleted: string, number?: Announcement): Announcement => ({
    ...atOnce(`deleted ${CHARACTER_NAMES[deleted] ?? deleted}${number ? `, ${number.words}` : ''}`),
    afterPause: number?.afterPause,
  }),
  typingResumed: () => atOnce('taken back, type on'),

  amountKey: (
    key: EntryKey,
    { converter, snapshot }: ConverterView,
    wording: Wording
  ): Announcement => ({
    ...atOnce(describeAmount(converter.amount, wording)),
    voiceWords: describeTyped(key, wording),
    afterPause: describeConversion(converter, snapshot.rates, wording),
  }),
  pastedAmount: ({ converter, snapshot }: ConverterView, wording: Wording) =>
    atOnce(`Pasted. ${describeConversion(converter, snapshot.rates, wording)}`),
  swap: ({ converter, snapshot }: ConverterView, wording: Wording) =>
    atOnce(describeConversion(converter, snapshot.rates, wording)),
  /** On coming to the converter with an amount or a currency. */
  conversion: ({ converter, snapshot }: ConverterView, wording: Wording) =>
    onNextScreen(describeConversion(converter, snapshot.rates, wording)),

  settingValue: atOnce,
  voiceSample: () => atOnce('12 times 3 equals 36'),
  question: inTurn,
  toast: inTurn,
};
