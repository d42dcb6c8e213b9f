import { z } from 'zod/v3';

import { memoizeWeakly } from '@/services/cache';
import {
  completeLines,
  countNumbers,
  EDIT_STAGES,
  EMPTY_SUM,
  isAdditive,
  isEmptySum,
  MAX_NUMBERS_TO_END_LINE,
  pressSumKey,
  rewritten,
  unfinished,
  withLines,
  type Calculation,
  type LineEdit,
  type Sum,
  type WrittenLine,
} from '@/services/calculator';
import { attempt, DIGITS, hasNumber, OPERATORS } from '@/services/numbers';

import { upgradeCalculation } from './calculationUpgrade';
import { encodeEntry, entrySchema } from './storedEntry';
import type { StoredItem } from './storedItem';

const termSchema = z
  .object({ operator: z.enum(OPERATORS), entry: entrySchema, percent: z.boolean().default(false) })
  .refine(({ entry, percent }) => !percent || hasNumber(entry));

const lineSchema = z.object({
  terms: z
    .array(termSchema)
    .min(1)
    .refine((terms) => !terms.slice(1).some(({ operator }) => isAdditive(operator))),
  followsEquals: z.boolean().default(false),
});

function couldBeTyped(lines: readonly WrittenLine[]): boolean {
  const finishedTerms = lines.flatMap(({ terms }) => terms).slice(0, -1);
  const hasEveryNumber = finishedTerms.every(({ entry }) => hasNumber(entry));
  return hasEveryNumber && countNumbers(lines) <= MAX_NUMBERS_TO_END_LINE;
}

// Piped, since a plain refinement would also be given lines that have already failed.
const linesSchema = z.array(lineSchema).min(1).pipe(z.custom<WrittenLine[]>(couldBeTyped));

const sumSchema = z.object({
  lines: linesSchema,
  finished: z.boolean().catch(false),
  failedKey: z
    .enum([...OPERATORS, ...DIGITS, 'point', '%', '='])
    .nullable()
    .catch(null),
});

const countSchema = z.number().int().nonnegative();
const editSchema = z.object({
  index: countSchema,
  replaces: countSchema,
  lines: linesSchema,
  stage: z.enum(EDIT_STAGES),
});

// Each is read by itself, so that damage to one spares the others.
const partsSchema = z.object({ sum: z.unknown(), kept: z.unknown(), edit: z.unknown() }).catch({});

// Totals are worked out again, so that a damaged file cannot disagree with its own lines.
function replay({ lines, finished, failedKey }: z.infer<typeof sumSchema>): Sum {
  const typedSoFar = unfinished(withLines([], lines));
  const settled = finished ? pressSumKey(typedSoFar, '=').sum : typedSoFar;
  const failed = failedKey && pressSumKey(settled, failedKey).sum;
  return failed?.failure ? failed : settled;
}

/** A sum with a line left out would be a wrong sum, so a damaged one goes whole. */
function decodeSum(data: unknown): Sum {
  const stored = data ? sumSchema.safeParse(data).data : undefined;
  if (stored?.lines[0]?.terms[0]?.operator !== '+') return EMPTY_SUM;
  return attempt(
    () => replay(stored),
    () => EMPTY_SUM
  );
}

function decodeEdit(data: unknown, sum: Sum): LineEdit | null {
  const edit = data ? editSchema.safeParse(data).data : undefined;
  if (!edit || edit.index + edit.replaces > completeLines(sum.lines).length) return null;
  if (edit.index === 0 && edit.lines[0]!.terms[0]!.operator !== '+') return null;
  return attempt(
    () => rewritten(sum, edit, edit.lines),
    () => null
  );
}

// Saving follows every key, so no line that the key left alone is encoded again.
const encodeLine = memoizeWeakly(
  ({ terms, followsEquals }: WrittenLine): z.input<typeof lineSchema> => ({
    terms: terms.map(({ operator, entry, percent }) => ({
      operator,
      entry: encodeEntry(entry),
      percent: percent || undefined,
    })),
    followsEquals: followsEquals || undefined,
  })
);

const encodeSum = memoizeWeakly(({ lines, isFinished, failure }: Sum) => ({
  lines: lines.map(encodeLine),
  finished: isFinished,
  failedKey: failure?.key ?? null,
}));

export const storedCalculation: StoredItem<{ calculation: Calculation }> = {
  key: 'calculation',
  version: 3,
  decode: (data, storedVersion) => {
    const parts = partsSchema.parse(
      storedVersion < 3 ? upgradeCalculation(data, storedVersion) : (data ?? {})
    );
    const sum = decodeSum(parts.sum);
    return { calculation: { sum, kept: decodeSum(parts.kept), edit: decodeEdit(parts.edit, sum) } };
  },
  encode: ({ calculation: { sum, kept, edit } }) => ({
    sum: encodeSum(sum),
    kept: isEmptySum(kept) ? undefined : encodeSum(kept),
    edit: edit ? { ...edit, lines: edit.lines.map(encodeLine) } : undefined,
  }),
};
