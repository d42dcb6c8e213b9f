import { datetimeRegex, z } from 'zod/v3';

import { MAX_HISTORY_ENTRIES, type HistoryEntry } from '@/services/history';
import { isExactText, isShortExactText } from '@/services/numbers';

import { listSkippingInvalid, type StoredItem } from './storedItem';

// A sum of 110 recalled numbers stays under 3,000 characters.
const LONGEST_EXPRESSION = 4000;
const TWENTY_DIGITS = /^-?[\d.]{1,45}(e[+-]\d{1,3})?$/;
const ISO_TIME = datetimeRegex({});

const isText = (value: unknown): value is string => typeof value === 'string' && value !== '';

// Start-up waits for 500 of these, so it is one plain check and not a schema for each field. The
// expression is read only when it is opened.
function isEntry(candidate: unknown): boolean {
  const fields = (candidate ?? {}) as Record<string, unknown>;
  const { id, expression, result, exact, createdAt, exactNumbers = [], equalsAfter = [] } = fields;
  return (
    isText(id) &&
    isText(expression) &&
    expression.length <= LONGEST_EXPRESSION &&
    isText(result) &&
    TWENTY_DIGITS.test(result) &&
    isText(exact) &&
    isExactText(exact) &&
    isText(createdAt) &&
    ISO_TIME.test(createdAt) &&
    Array.isArray(exactNumbers) &&
    exactNumbers.every((text) => text === null || (isText(text) && isShortExactText(text))) &&
    Array.isArray(equalsAfter)
  );
}

const schema = listSkippingInvalid(z.custom<HistoryEntry>(isEntry), (entry) => entry.id);

/** Entries that share a key, newest first. Null where the key holds something that is unreadable. */
export type HistoryPage = readonly HistoryEntry[] | null;

export function storedHistoryPage(key: string): StoredItem<HistoryPage> {
  return {
    key,
    version: 2,
    decode: (data) => {
      const entries = schema.parse(data).slice(0, MAX_HISTORY_ENTRIES);
      return entries.length > 0 || (Array.isArray(data) && data.length === 0) ? entries : null;
    },
    encode: (entries) => entries,
  };
}
