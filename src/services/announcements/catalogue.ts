import type { Calculation, KeyOutcome } from '@/services/calculator';
import type { ConverterState } from '@/services/converter';
import type { NumberFormat } from '@/services/numbers';
import type { RateSnapshot } from '@/services/rates';

import type { Announcement } from './announcement';
import { describeCalculation, describeKey, type CalculatorWording } from './calculatorWords';
import { describeAmount, describeConversion } from './converterWords';

interface Conversion {
  readonly converter: ConverterState;
  readonly snapshot: RateSnapshot;
}

const atOnce = (words: string): Announcement => ({ words, timing: 'atOnce' });
const inTurn = (words: string): Announcement => ({ words, timing: 'inTurn' });
const onNextScreen = (words: string): Announcement => ({ words, timing: 'onNextScreen' });

/** Everything that the app says, and when. */
export const announcements = {
  calculatorKey: (outcome: KeyOutcome, wording: CalculatorWording) =>
    atOnce(describeKey(outcome, wording)),
  /** After a recall, a bringing back or the start of a change, each of which moves the focus. */
  calculation: (calculation: Calculation, wording: CalculatorWording) =>
    onNextScreen(describeCalculation(calculation, wording)),
  refusal: atOnce,

  amountKey: ({ converter, snapshot }: Conversion, format: NumberFormat): Announcement => ({
    ...atOnce(describeAmount(converter.amount, format)),
    afterPause: describeConversion(converter, snapshot.rates, format),
  }),
  swap: ({ converter, snapshot }: Conversion, format: NumberFormat) =>
    atOnce(describeConversion(converter, snapshot.rates, format)),
  /** On coming to the converter with an amount or a currency. */
  conversion: ({ converter, snapshot }: Conversion, format: NumberFormat) =>
    onNextScreen(describeConversion(converter, snapshot.rates, format)),

  settingValue: atOnce,
  voiceSample: () => atOnce('12 times 3 equals 36'),
  question: inTurn,
  toast: inTurn,
};
