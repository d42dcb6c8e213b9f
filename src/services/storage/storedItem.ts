import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { logFailure } from '@/services/log';

/** One storage key, holding `{ version, data }` as JSON. */
export interface StoredItem<Value> {
  readonly key: string;
  readonly version: number;
  /** Reads any version up to this one. Never throws: what is missing or damaged gets its default. */
  readonly decode: (data: unknown, storedVersion: number) => Value;
  readonly encode: (value: Value) => unknown;
}

export interface Reading<Value> {
  readonly value: Value;
  /** A `locked` key could not be read, or is of a newer version. Nothing may write over it. */
  readonly condition: 'absent' | 'read' | 'damaged' | 'locked';
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

function defaultOf<Value>(
  { decode, version }: StoredItem<Value>,
  condition: Reading<Value>['condition']
): Reading<Value> {
  return { value: decode(undefined, version), condition };
}

export function parseItem<Value>(item: StoredItem<Value>, text: string | null): Reading<Value> {
  if (text === null) return defaultOf(item, 'absent');
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > item.version) return defaultOf(item, 'locked');
    return { value: item.decode(data, version), condition: 'read' };
  } catch (failure) {
    logFailure(failure);
    return defaultOf(item, 'damaged');
  }
}

export function serialiseItem<Value>({ version, encode }: StoredItem<Value>, value: Value): string {
  return JSON.stringify({ version, data: encode(value) });
}

export async function readItem<Value>(item: StoredItem<Value>): Promise<Reading<Value>> {
  try {
    return parseItem(item, await AsyncStorage.getItem(item.key));
  } catch (failure) {
    logFailure(failure);
    return defaultOf(item, 'locked');
  }
}

export async function writeItem<Value>(item: StoredItem<Value>, value: Value): Promise<void> {
  await AsyncStorage.setItem(item.key, serialiseItem(item, value));
}

/** A list that skips its damaged members, and later members with the same identity. */
export function listSkippingInvalid<Member>(
  member: z.ZodType<Member, z.ZodTypeDef, unknown>,
  identify: (member: Member) => string
): z.ZodType<Member[], z.ZodTypeDef, unknown> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((candidates) => {
      const members = new Map<string, Member>();
      for (const candidate of candidates) {
        const { success, data, error } = member.safeParse(candidate);
        if (!success) logFailure(error);
        else if (!members.has(identify(data))) members.set(identify(data), data);
      }
      return Array.from(members.values());
    });
}
