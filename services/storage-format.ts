/** Converts the four collections to and from their stored JSON. See docs/storage.md. */
import { z } from 'zod/v3';

import { settingsSchema, type Settings, type StorageProblem } from '@/domain/settings';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().min(1), data: z.unknown() });

export interface Decoded<Value> {
  value: Value;
  /** Why `value` may lack something that the raw text holds, or null if it is complete. */
  problem: StorageProblem['cause'] | null;
}

export function encodeCollection(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseEnvelope(raw: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(raw));
  } catch {
    return undefined;
  }
}

function decodeCollection<Value>(
  raw: string | null,
  emptyValue: Value,
  decodeData: (data: unknown) => Decoded<Value>,
): Decoded<Value> {
  if (raw === null) return { value: emptyValue, problem: null };
  const envelope = parseEnvelope(raw);
  if (!envelope) return { value: emptyValue, problem: 'unreadable' };
  const decoded = decodeData(envelope.data);
  return envelope.version > FORMAT_VERSION ? { ...decoded, problem: 'newerVersion' } : decoded;
}

/** Returns the valid records of a stored list. Of records with the same `getId`, one is kept. */
export function decodeRecords<Item>(
  raw: string | null,
  schema: z.ZodType<Item>,
  getId: (record: Item) => string,
): Decoded<Item[]> {
  return decodeCollection<Item[]>(raw, [], (data) => {
    if (!Array.isArray(data)) return { value: [], problem: 'unreadable' };
    const records = data.flatMap((record) => schema.safeParse(record).data ?? []);
    const value = [...new Map(records.map((record) => [getId(record), record])).values()];
    return { value, problem: value.length < data.length ? 'invalidRecords' : null };
  });
}

export function decodeSettings(raw: string | null, defaultSettings: Settings): Decoded<Settings> {
  return decodeCollection(raw, defaultSettings, (data) => {
    const settings = settingsSchema.safeParse(data).data;
    return { value: settings ?? defaultSettings, problem: settings ? null : 'unreadable' };
  });
}
