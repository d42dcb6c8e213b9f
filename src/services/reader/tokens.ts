import { isCurrencyCode } from '@/services/currencies';
import { entryOfText, type Entry, type Refusal } from '@/services/numbers';

import { readMarks, SURE_DECIMAL_MARK, type DecimalMark } from './marks';

/** A number, or one of `+ - * / % ( ) ≈`. */
export type Token = Entry | string;

const NUMBER = /([\d.,٫]+(?:[ ']\d[\d.,٫]*)*)(?:e([+-]?\d+))?/;
// Not ¢, whose number is no amount of the currency. Nor any letters before a sign: `2k€` is not 2.
const CURRENCY_SIGN =
  /(?:us|au?|ca?|nz|hk|sg?|r|mx|nt|rd)?\$|(?:cn|jp)?¥|[£¤֏؋৳฿៛\u20a0-\u20c0﷼円元원]/;
const CURRENCY_LETTERS = /(?:(?:kr|rs|rp|fr|руб|грн|лв)\.?|zł|kč|ft|lei|rm|tl|r)(?![a-zÀ-ӿ])/;
const WORD = /[a-zÀ-ӿ]+/;

const PIECE = new RegExp(
  `${NUMBER.source}|(${CURRENCY_SIGN.source}|${CURRENCY_LETTERS.source})|${WORD.source}|\\S`,
  'giu'
);

const SYMBOLS = new Map([
  ...Array.from('+-*/%()≈', (symbol) => [symbol, symbol] as const),
  ['x', '*'],
  ['X', '*'],
  [':', '/'],
]);

const LONGEST_QUOTE = 14;

export function quoted(text: string): string {
  return `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE - 1)}…` : text}”`;
}

export function notANumber(text: string): Refusal {
  return { refusal: `${quoted(text)} is not a number` };
}

function readNumber(
  digits: string,
  exponent: string | undefined,
  decimalMark: DecimalMark
): Entry | Refusal {
  // Nobody groups the digits before an exponent.
  const marked = exponent ? digits.replace(/[.,]/g, SURE_DECIMAL_MARK) : digits;
  const plain = /\d/.test(digits) ? readMarks(marked, decimalMark) : null;
  if (plain === null) return notANumber(digits);
  return entryOfText(plain.replace(/\.$/, '') + (exponent ? `e${exponent}` : ''));
}

/** Expects plain characters. Currency signs and codes are left out. */
export function tokensOf(text: string, decimalMark: DecimalMark): Token[] | Refusal {
  const tokens: Token[] = [];
  for (const [piece, digits, exponent, currency] of text.matchAll(PIECE)) {
    if (currency || isCurrencyCode(piece.toUpperCase())) continue;
    const token = digits ? readNumber(digits, exponent, decimalMark) : SYMBOLS.get(piece);
    if (!token) return { refusal: `Can't use ${quoted(piece)} in a sum` };
    if (typeof token === 'object' && 'refusal' in token) return token;
    tokens.push(token);
  }
  return tokens;
}
