import { convert, type ConverterState } from '@/services/converter';
import { currencyOf } from '@/services/currencies';
import { inWords, withRoundingMark, writeEntry, type Entry } from '@/services/numbers';
import type { RateSnapshot } from '@/services/rates';

import type { Wording } from './announcement';

export function describeAmount(amount: Entry, { format, twoDecimals }: Wording): string {
  return inWords(withRoundingMark(writeEntry(amount, twoDecimals)), format);
}

export function describeConversion(
  state: ConverterState,
  rates: RateSnapshot['rates'],
  wording: Wording
): string {
  const amount = `${describeAmount(state.amount, wording)} ${currencyOf(state.fromCode).name}`;
  const result = convert(state, rates);
  if (!result.decimalText) return `${amount}, ${result.text}`;
  return `${amount} is ${inWords(withRoundingMark(result), wording.format)} ${currencyOf(state.toCode).name}`;
}
