// What a screen reader says for a row. An answer comes before its sum.
import { writeLineCount, type ListedLine } from '@/services/calculator';
import { linesOfEntry, writeHistoryEntry, type HistoryEntry } from '@/services/history';
import { inWords, withRoundingMark, type NumberFormat } from '@/services/numbers';

import type { Wording } from './announcement';

/** A sum with more operators than this is given as a count of lines. */
const MOST_SPOKEN_OPERATORS = 3;

/** "2, plus 2 times 1.99, is 3.98. Total 7.47" */
export function labelLine(line: ListedLine, index: number, format: NumberFormat): string {
  const amount = line.amount ? `, is ${line.amount}` : '';
  const total = line.total ? `Total ${inWords(line.total, format)}` : 'No total';
  return `${index + 1}, ${inWords(line.text + amount, format)}. ${total}`;
}

/** "36, from 12 times 3", or "102.11, from 25 lines". */
export function labelHistoryEntry(entry: HistoryEntry, { format, twoDecimals }: Wording): string {
  const { sum, answer, rounded } = writeHistoryEntry(entry, twoDecimals);
  const operatorCount = entry.expression.match(/ [+−×÷] /g)?.length ?? 0;
  const lines = operatorCount > MOST_SPOKEN_OPERATORS && linesOfEntry(entry);
  const source = lines ? writeLineCount(lines.length) : inWords(sum.slice(0, -2), format);
  return `${inWords(withRoundingMark({ text: answer, rounded }), format)}, from ${source}`;
}
