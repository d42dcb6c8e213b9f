import { convert, type ConverterState } from '@/services/converter';
import { currencyOf } from '@/services/currencies';
import {
  inWords,
  withRoundingMark,
  writeEntry,
  type Entry,
  type NumberFormat,
} from '@/services/numbers';
import type { RateSnapshot } from '@/services/rates';

export function describeAmount(amount: Entry, format: NumberFormat): string {
  return inWords(withRoundingMark(writeEntry(amount)), format);
}

export function describeConversion(
  state: ConverterState,
  rates: RateSnapshot['rates'],
  format: NumberFormat
): string {
  const amount = `${describeAmount(state.amount, format)} ${currencyOf(state.fromCode).name}`;
  const result = convert(state, rates);
  if (!result.decimalText) return `${amount}, ${result.text}`;
  return `${amount} is ${inWords(withRoundingMark(result), format)} ${currencyOf(state.toCode).name}`;
}
