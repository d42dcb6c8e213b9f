import { z } from 'zod/v3';

import { DEFAULT_CONVERTER as DEFAULTS, type ConverterState } from '@/services/converter';
import { isCurrencyCode } from '@/services/currencies';

import { encodeEntry, entrySchema } from './storedEntry';
import { listSkippingInvalid, type StoredItem } from './storedItem';

const codeSchema = z.string().refine(isCurrencyCode);

const schema = z.object({
  fromCode: codeSchema.catch(DEFAULTS.fromCode),
  toCode: codeSchema.catch(DEFAULTS.toCode),
  amount: entrySchema.catch(DEFAULTS.amount),
  favourites: listSkippingInvalid(codeSchema, (code) => code),
});

export const storedConverter: StoredItem<{ converter: ConverterState }> = {
  key: 'converter',
  version: 1,
  decode: (data) => ({ converter: schema.safeParse(data).data ?? DEFAULTS }),
  encode: ({ converter }) => ({ ...converter, amount: encodeEntry(converter.amount) }),
};
