import { isAdditive, withTerm, type Line, type WrittenTerm } from '@/services/calculator';
import {
  carried,
  isOperator,
  negated,
  valueOfEntry,
  type Operator,
  type Refusal,
} from '@/services/numbers';

import type { Token } from './tokens';

export interface ReadTerm extends WrittenTerm {
  /** The total was closed before it, as a bracket shows. */
  readonly followsEquals: boolean;
}

const MISSING_NUMBER: Refusal = { refusal: 'A number is missing' };
const MISSING_OPERATOR: Refusal = { refusal: 'An operator is missing' };
const OTHER_BRACKETS: Refusal = { refusal: "Can't use these brackets" };

/** Brackets count only as the calculator writes them: round a total that × or ÷ then takes. */
export function termsOf(tokens: readonly Token[]): ReadTerm[] | Refusal {
  const terms: ReadTerm[] = [];
  let at = 0;
  const take = (symbol: string): boolean => tokens[at] === symbol && ++at > 0;

  let openBrackets = 0;
  while (take('(')) openBrackets++;
  take('+');

  let operator: Operator = '+';
  let followsEquals = false;
  for (;;) {
    const [isRounded, isNegative] = [take('≈'), take('-')];
    const number = tokens[at++];
    if (typeof number !== 'object') return number === '(' ? OTHER_BRACKETS : MISSING_NUMBER;
    const entry = isRounded ? carried({ ...valueOfEntry(number), approximate: true }) : number;
    const percent = take('%');
    terms.push({ operator, entry: isNegative ? negated(entry) : entry, percent, followsEquals });

    followsEquals = take(')');
    const next = tokens[at++];
    if (followsEquals) {
      const lineStart = terms.findLast((term) => isAdditive(term.operator) || term.followsEquals)!;
      const holdsAddition = lineStart !== terms[0] && isAdditive(lineStart.operator);
      if (--openBrackets < 0 || !holdsAddition || (next !== '*' && next !== '/')) {
        return OTHER_BRACKETS;
      }
    }
    if (next === undefined) return openBrackets > 0 ? OTHER_BRACKETS : terms;
    if (typeof next !== 'string' || !isOperator(next)) {
      return next === '(' ? OTHER_BRACKETS : MISSING_OPERATOR;
    }
    operator = next;
  }
}

/** Throws where a total along the way fails. */
export function linesOf(terms: readonly ReadTerm[]): readonly Line[] {
  return terms.reduce<readonly Line[]>(
    (lines, term) => withTerm(lines, term, term.followsEquals),
    []
  );
}
