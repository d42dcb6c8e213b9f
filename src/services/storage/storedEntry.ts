import { z } from 'zod/v3';

import {
  fromExactText,
  isExactText,
  isTypable,
  toExactText,
  typed,
  type Entry,
} from '@/services/numbers';

const exactTextSchema = z.string().refine(isExactText);
const typedTextSchema = z.string().refine(isTypable);

/** A typed number is stored as its text, and a carried one as `{ exact, typedAs? }`. */
export const entrySchema = z.union([
  typedTextSchema.transform(typed),
  z
    .object({ exact: exactTextSchema, typedAs: typedTextSchema.optional() })
    .transform(({ exact, typedAs }): Entry => ({
      kind: 'carried',
      value: fromExactText(exact),
      typedAs,
    })),
]);

export function encodeEntry(entry: Entry): z.input<typeof entrySchema> {
  if (entry.kind === 'typed') return entry.text;
  return { exact: toExactText(entry.value), typedAs: entry.typedAs };
}
