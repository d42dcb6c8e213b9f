import { z } from 'zod/v3';

import {
  amountOf,
  EMPTY_CALCULATION,
  inProgress,
  MAX_NUMBERS,
  pressKey,
  totalWith,
  type Calculation,
  type Operand,
  type Term,
} from '@/services/calculator';
import { hasNumber, OPERATORS } from '@/services/numbers';

import { encodeEntry, entrySchema } from './storedEntry';
import type { StoredItem } from './storedItem';

const operandSchema = z.object({ entry: entrySchema, percent: z.boolean() });

const schema = z.object({
  terms: z
    .array(
      operandSchema.extend({ operator: z.enum(OPERATORS) }).refine(({ entry }) => hasNumber(entry))
    )
    .max(MAX_NUMBERS - 1),
  current: operandSchema.refine(({ entry, percent }) => !percent || hasNumber(entry)),
  evaluated: z.boolean().catch(false),
  failedKey: z
    .enum([...OPERATORS, '%', '='])
    .nullable()
    .catch(null),
});

// Totals are worked out again, so that a damaged file cannot disagree with its own line.
function replay({ terms, current, evaluated, failedKey }: z.infer<typeof schema>): Calculation {
  const totalled: Term[] = [];
  for (const term of terms) totalled.push({ ...term, total: totalWith(term, totalled.at(-1)) });
  amountOf(current, totalled.at(-1)); // Throws on a percentage that the display could not show.

  const typedSoFar = inProgress(totalled, current);
  const settled = evaluated ? pressKey(typedSoFar, '=').calculation : typedSoFar;
  const failed = failedKey && pressKey(settled, failedKey).calculation;
  return failed?.failure ? failed : settled;
}

function encodeOperand({ entry, percent }: Operand): z.input<typeof operandSchema> {
  return { entry: encodeEntry(entry), percent };
}

export const storedCalculation: StoredItem<{ calculation: Calculation }> = {
  key: 'calculation',
  version: 1,
  decode: (data) => {
    try {
      return { calculation: replay(schema.parse(data)) };
    } catch {
      // A sum with a term left out would be a wrong sum, so a damaged one goes whole.
      return { calculation: EMPTY_CALCULATION };
    }
  },
  encode: ({ calculation: { terms, current, result, failure } }) => ({
    terms: terms.map((term) => ({ ...encodeOperand(term), operator: term.operator })),
    current: encodeOperand(current),
    evaluated: result !== null,
    failedKey: failure?.key ?? null,
  }),
};
