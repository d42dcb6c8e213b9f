import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

/** One storage key, holding `{ version, data }` as JSON. */
export interface StoredItem<Value> {
  readonly key: string;
  readonly version: number;
  /** Reads any version up to this one. Never throws: what is missing or damaged gets its default. */
  readonly decode: (data: unknown, storedVersion: number) => Value;
  readonly encode: (value: Value) => unknown;
}

export interface OpenedItem<Value> {
  readonly value: Value;
  readonly save: (value: Value) => Promise<void>;
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

function readEnvelope(text: string | null): z.infer<typeof envelopeSchema> | undefined {
  try {
    return text === null ? undefined : envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function openStoredItem<Value>(item: StoredItem<Value>): Promise<OpenedItem<Value>> {
  const { key, version, decode, encode } = item;
  // What could not be read may still be whole, so it is never written over.
  const leaveAlone = (): OpenedItem<Value> => ({
    value: decode(undefined, version),
    save: () => Promise.reject(new Error(`${key} holds data that could not be read`)),
  });

  return AsyncStorage.getItem(key).then((text) => {
    const envelope = readEnvelope(text);
    if (envelope && envelope.version > version) return leaveAlone();
    return {
      value: decode(envelope?.data, envelope?.version ?? version),
      save: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, data: encode(value) })),
    };
  }, leaveAlone);
}

/** A list that skips its damaged members, and later members with the same identity. */
export function soundMembers<Member>(
  member: z.ZodType<Member, z.ZodTypeDef, unknown>,
  identify: (member: Member) => string
): z.ZodType<Member[], z.ZodTypeDef, unknown> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((candidates) => {
      const members = new Map<string, Member>();
      for (const candidate of candidates) {
        const { success, data } = member.safeParse(candidate);
        if (success && !members.has(identify(data))) members.set(identify(data), data);
      }
      return Array.from(members.values());
    });
}
