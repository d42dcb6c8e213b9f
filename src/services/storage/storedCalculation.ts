import { z } from 'zod/v3';

import { memoizeWeakly } from '@/services/cache';
import {
  countRows,
  EMPTY_SUM,
  isAdditive,
  isEmptySum,
  MAX_NUMBERS,
  pressSumKey,
  workOutSum,
  type Calculation,
  type Change,
  type Operand,
  type Sum,
  type Term,
  type WrittenTerm,
} from '@/services/calculator';
import { attempt, hasNumber, OPERATORS } from '@/services/numbers';

import { encodeEntry, entrySchema } from './storedEntry';
import type { StoredItem } from './storedItem';

const operatorSchema = z.enum(OPERATORS);
const operandFields = z.object({ entry: entrySchema, percent: z.boolean() });
const operandSchema = operandFields.refine(({ entry, percent }) => !percent || hasNumber(entry));

const termSchema = operandFields
  .extend({ operator: operatorSchema, bracketed: z.boolean().optional() })
  .refine(({ entry }) => hasNumber(entry));

const sumSchema = z.object({
  terms: z.array(termSchema).max(MAX_NUMBERS - 1),
  current: operandSchema,
  evaluated: z.boolean().catch(false),
  failedKey: z
    .enum([...OPERATORS, '%', '='])
    .nullable()
    .catch(null),
});

const changeSchema = z.object({
  index: z.number().int().nonnegative(),
  operator: operatorSchema.nullable(),
  operand: operandSchema.nullable(),
});

// Beside the sum's own fields. Each is read by itself, so that damage to one spares the others.
const extrasSchema = z.object({ change: z.unknown(), kept: z.unknown() }).catch({});

/** Version 1 ran from left to right, so every × or ÷ took the total. A percentage still does. */
function withVersionOneBrackets(term: WrittenTerm): WrittenTerm {
  return { ...term, bracketed: !term.percent && !isAdditive(term.operator) };
}

// Totals are worked out again, so that a damaged file cannot disagree with its own line.
function replay({ evaluated, failedKey, ...written }: z.infer<typeof sumSchema>): Sum {
  const typedSoFar = workOutSum(written);
  const settled = evaluated ? pressSumKey(typedSoFar, '=').sum : typedSoFar;
  const failed = failedKey && pressSumKey(settled, failedKey).sum;
  return failed?.failure ? failed : settled;
}

/** A sum with a term left out would be a wrong sum, so a damaged one goes whole. */
function decodeSum(data: unknown, storedVersion: number): Sum {
  const stored = sumSchema.safeParse(data).data;
  if (!stored) return EMPTY_SUM;
  const terms = storedVersion === 1 ? stored.terms.map(withVersionOneBrackets) : stored.terms;
  return attempt(
    () => replay({ ...stored, terms }),
    () => EMPTY_SUM
  );
}

function decodeChange(data: unknown, sum: Sum): Change | null {
  const change = changeSchema.safeParse(data).data;
  if (!change || change.index >= countRows(sum)) return null;
  return change.index === 0 && change.operator ? null : change;
}

function encodeOperand({ entry, percent }: Operand): z.input<typeof operandSchema> {
  return { entry: encodeEntry(entry), percent };
}

// Saving follows every key, so nothing that the key left alone is encoded again.
const encodeTerm = memoizeWeakly((term: Term): z.input<typeof termSchema> => ({
  ...encodeOperand(term),
  operator: term.operator,
  bracketed: term.bracketed || undefined,
}));

const encodeTerms = memoizeWeakly((terms: readonly Term[]) => terms.map(encodeTerm));

const encodeSum = memoizeWeakly(({ terms, current, result, failure }: Sum) => ({
  terms: encodeTerms(terms),
  current: encodeOperand(current),
  evaluated: result !== null,
  failedKey: failure?.key ?? null,
}));

function encodeChange(change: Change): z.input<typeof changeSchema> {
  return { ...change, operand: change.operand && encodeOperand(change.operand) };
}

export const storedCalculation: StoredItem<{ calculation: Calculation }> = {
  key: 'calculation',
  version: 2,
  decode: (data, storedVersion) => {
    const { change, kept } = extrasSchema.parse(data);
    const sum = decodeSum(data, storedVersion);
    return {
      calculation: { sum, change: decodeChange(change, sum), kept: decodeSum(kept, storedVersion) },
    };
  },
  encode: ({ calculation: { sum, change, kept } }) => ({
    ...encodeSum(sum),
    change: change ? encodeChange(change) : undefined,
    kept: isEmptySum(kept) ? undefined : encodeSum(kept),
  }),
};
