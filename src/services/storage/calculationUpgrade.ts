// Versions 1 and 2 stored a sum as a flat run of numbers, each with the operator after it. This
// regroups them as version 3's lines, which are then validated like any others.
import { z } from 'zod/v3';

import { isAdditive, type WrittenTerm } from '@/services/calculator';
import {
  hasNumber,
  isLoneSign,
  isNegative,
  negated,
  OPERATORS,
  withoutTrailingPoint,
} from '@/services/numbers';

import { encodeEntry, entrySchema } from './storedEntry';

const operatorSchema = z.enum(OPERATORS);
const operandSchema = z.object({ entry: entrySchema, percent: z.boolean() });

const sumSchema = z.object({
  terms: z.array(
    operandSchema.extend({ operator: operatorSchema, bracketed: z.boolean().optional() })
  ),
  current: operandSchema,
  evaluated: z.unknown(),
  failedKey: z.unknown(),
});

/** One number being typed again. A part that is null had not been typed. */
const changeSchema = z.object({
  index: z.number(),
  operator: operatorSchema.nullable(),
  operand: operandSchema.nullable(),
});

const extrasSchema = z.object({ change: z.unknown(), kept: z.unknown() }).catch({});

interface FlatTerm extends WrittenTerm {
  /** Its × or ÷ took the whole total. In version 1, which ran from left to right, each one did. */
  readonly takesTotal: boolean;
}

function flatTermsOf({ terms, current }: z.infer<typeof sumSchema>, version: number): FlatTerm[] {
  return [...terms, current].map(({ entry, percent }, index) => ({
    entry,
    percent,
    operator: terms[index - 1]?.operator ?? '+',
    takesTotal: version === 1 || terms[index - 1]?.bracketed === true,
  }));
}

function intoLines(flat: readonly FlatTerm[]): WrittenTerm[][] {
  const lines: WrittenTerm[][] = [];
  for (const { takesTotal, ...term } of flat) {
    const first = lines.length > 1 ? lines.at(-1)![0] : undefined;
    const isTotalClosed = first && isAdditive(first.operator) && (first.percent || takesTotal);
    if (isAdditive(term.operator) || isTotalClosed) lines.push([term]);
    else lines.at(-1)!.push(term);
  }
  return lines;
}

function storedLines(flat: readonly FlatTerm[]): object[] {
  return intoLines(flat).map((terms) => ({
    terms: terms.map((term) => ({ ...term, entry: encodeEntry(term.entry) })),
  }));
}

/** The term as version 2's = would have left it: a number that was not typed stays. */
function changedTerm(terms: readonly FlatTerm[], change: z.infer<typeof changeSchema>): FlatTerm {
  const { index, operator, operand } = change;
  const [old, next] = [terms[index]!, terms[index + 1]];
  const term = { ...old, operator: operator ?? old.operator };
  if (operand && hasNumber(operand.entry)) {
    // The editor types at the line's end, so a number before that is finished.
    const endsLine = !next || isAdditive(next.operator);
    return {
      ...term,
      ...operand,
      entry: endsLine ? operand.entry : withoutTrailingPoint(operand.entry),
    };
  }
  const gainsSign = operand && isLoneSign(operand.entry) && !isNegative(old.entry);
  return gainsSign ? { ...term, entry: negated(old.entry) } : term;
}

/** An open editor on the lines that the change touches: a new operator or % can join two. */
function editOfChange(data: unknown, flat: readonly FlatTerm[]): object | undefined {
  const change = changeSchema.safeParse(data).data;
  const terms = flat.filter(({ entry }) => hasNumber(entry));
  if (!change || !terms[change.index] || (change.index === 0 && change.operator)) return undefined;

  const changed = terms.map((term, at) =>
    at === change.index ? changedTerm(terms, change) : term
  );
  const lineIn = (all: readonly FlatTerm[]): number =>
    intoLines(all.slice(0, change.index + 1)).length - 1;
  const index = Math.min(lineIn(terms), lineIn(changed));
  const [before, after] = [storedLines(terms).slice(index), storedLines(changed).slice(index)];
  const endAlike = (): boolean => JSON.stringify(before.at(-1)) === JSON.stringify(after.at(-1));
  while (before.length > 1 && after.length > 1 && endAlike()) {
    before.pop();
    after.pop();
  }
  const stage = change.operand && hasNumber(change.operand.entry) ? 'carriedOn' : 'firstKey';
  return { index, replaces: before.length, lines: after, stage };
}

export function upgradeCalculation(data: unknown, version: number): object {
  const { change, kept } = extrasSchema.parse(data);
  const [oldSum, oldKept] = [data, kept].map((part) => sumSchema.safeParse(part).data);
  const upgradeSum = (old: typeof oldSum): object | undefined =>
    old && {
      lines: storedLines(flatTermsOf(old, version)),
      finished: old.evaluated,
      failedKey: old.failedKey,
    };
  return {
    sum: upgradeSum(oldSum),
    kept: upgradeSum(oldKept),
    edit: oldSum && editOfChange(change, flatTermsOf(oldSum, version)),
  };
}
