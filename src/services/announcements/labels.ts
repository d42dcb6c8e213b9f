// What a screen reader says for a row. An answer comes before its sum.
import type { ListedLine } from '@/services/calculator';
import { briefExpression, writeHistoryEntry, type HistoryEntry } from '@/services/history';
import { inWords, withRoundingMark, type NumberFormat } from '@/services/numbers';

import type { Wording } from './announcement';

/** "2, plus 2 times 1.99, is 3.98. Total 7.47" */
export function labelLine(line: ListedLine, index: number, format: NumberFormat): string {
  const amount = line.amount ? `, is ${line.amount}` : '';
  const total = line.total ? `Total ${inWords(line.total, format)}` : 'No total';
  return `${index + 1}, ${inWords(line.text + amount, format)}. ${total}`;
}

/** "36, from 12 times 3", or "102.11, from 25 lines". */
export function labelHistoryEntry(entry: HistoryEntry, { format, twoDecimals }: Wording): string {
  const { answer, rounded } = writeHistoryEntry(entry, twoDecimals);
  const source = inWords(briefExpression(entry, twoDecimals), format);
  return `${inWords(withRoundingMark({ text: answer, rounded }), format)}, from ${source}`;
}
