import {
  MAX_NUMBERS,
  TOO_MANY_NUMBERS,
  totalOf,
  TWO_MINUSES,
  type Line,
  type Operand,
} from '@/services/calculator';
import { attempt, isNegative, type Refusal } from '@/services/numbers';

import { withPlainCharacters } from './characters';
import type { DecimalMark } from './marks';
import { linesOf, termsOf } from './terms';
import { tokensOf, type Token } from './tokens';

export type Reading = { readonly number: Operand } | { readonly lines: readonly Line[] };

const MAX_CHARACTERS = 10_000;

const TOO_LONG: Refusal = { refusal: 'That text is too long' };
// An iPhone gives empty text when its user denies the paste.
const EMPTY: Refusal = { refusal: 'Clipboard empty or denied' };
const NO_DIGITS: Refusal = { refusal: 'That text has no number' };
const A_DATE: Refusal = { refusal: 'That looks like a date' };
const A_TIME: Refusal = { refusal: 'That looks like a time' };
const NOT_A_COLUMN: Refusal = { refusal: 'Put one amount on each line' };

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const YEAR = '(?:19|20)\\d\\d';
const DATE_FORMS = ['-', '/', '\\.'].flatMap((mark) => [
  [YEAR, MONTH, DAY].join(mark),
  `(?:${DAY}${mark}${MONTH}|${MONTH}${mark}${DAY})${mark}(?:${YEAR}|\\d\\d)`,
]);
// Nobody writes a sum as `12/03`, `03-2026`, `09:30` or `9:05`.
const SHORT_DATE_FORMS = ['0[1-9][-/]\\d{1,4}', '\\d{1,4}[-/]0[1-9]'];
const TIME_FORMS = ['0\\d:\\d\\d', '\\d\\d?:0\\d'];

/** Finds any of the forms, but not as part of a longer number. */
function standingAlone(forms: readonly string[]): RegExp {
  return new RegExp(`(?:^|[^\\d.,])(?:${forms.join('|')})(?![.,]?\\d)`);
}

const DATE = standingAlone([...DATE_FORMS, ...SHORT_DATE_FORMS]);
const TIME = standingAlone(TIME_FORMS);

/** In much of Europe, `45,-` is 45 with no cents, and not minus 45. */
const DASH_FOR_CENTS = /(\d[.,])--?(?!-| ?\d)/g;

const isNumber = (token: Token | undefined): boolean => typeof token === 'object';

/** A bank writes `45.90-` for minus 45.90. */
function withSignFirst(tokens: readonly Token[], row: string): readonly Token[] {
  const hasSignLast = tokens.length === 2 && tokens[1] === '-' && /\S-/.test(row);
  return hasSignLast ? ['-', tokens[0]!] : tokens;
}

function isAmount(row: readonly Token[]): boolean {
  const signCount = row[0] === '+' || row[0] === '-' ? 1 : 0;
  return row.length === signCount + 1 && isNumber(row[signCount]);
}

/** Rows are amounts to be added up, or else one sum whose later rows start with an operator. */
function joinRows(texts: readonly string[], decimalMark: DecimalMark): Token[] | Refusal {
  const rows: (readonly Token[])[] = [];
  for (const text of texts) {
    const tokens = tokensOf(text, decimalMark);
    if ('refusal' in tokens) return tokens;
    if (tokens.length > 0) rows.push(withSignFirst(tokens, text));
  }
  const lacksOperator = (row: readonly Token[], index: number): boolean =>
    index > 0 && isNumber(row[0]);
  if (rows.some(lacksOperator) && !rows.every(isAmount)) return NOT_A_COLUMN;
  return rows.flatMap((row, index) => (lacksOperator(row, index) ? ['+', ...row] : row));
}

/** An amount, a written sum or a column of amounts, as people copy them from other apps. */
export function readPastedText(text: string, decimalMark: DecimalMark): Reading | Refusal {
  if (text.length > MAX_CHARACTERS) return TOO_LONG;
  const plain = withPlainCharacters(text).trim();
  if (plain === '') return EMPTY;
  if (DATE.test(plain)) return A_DATE;
  if (TIME.test(plain)) return A_TIME;

  const rows = plain.replace(/=$/, '').replace(DASH_FOR_CENTS, '$1').split('\n');
  const belowHeadings = rows.findIndex((row) => /\d/.test(row));
  if (belowHeadings < 0) return NO_DIGITS;

  const tokens = joinRows(rows.slice(belowHeadings), decimalMark);
  if ('refusal' in tokens) return tokens;
  if (tokens.filter(isNumber).length > MAX_NUMBERS) return TOO_MANY_NUMBERS;
  const terms = termsOf(tokens);
  if ('refusal' in terms) return terms;
  if (terms.some(({ operator, entry }) => operator === '-' && isNegative(entry)))
    return TWO_MINUSES;

  const { entry, percent } = terms[0]!;
  if (terms.length === 1) return { number: { entry, percent } };
  return attempt<Reading | Refusal>(
    () => {
      const lines = linesOf(terms);
      totalOf(lines.at(-1)!);
      return { lines };
    },
    (refusal) => ({ refusal })
  );
}
