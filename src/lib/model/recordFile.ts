import type { z } from 'zod';
import { DEFAULT_DEVICE } from './devices';
import { recordSchema, SCHEMA, type LibraryRecord } from './schema';

export type FileProblem = 'damaged' | 'newer';

export interface ReadRecord {
  record: LibraryRecord;
  /** The file names a device per wavetable, or none on its pack: see `settleOlderLayout`. */
  olderLayout: boolean;
}

type Fields = Record<string, unknown>;

export const serializeRecord = (record: LibraryRecord) => JSON.stringify(record);

/** Undefined unless the text is one JSON object. Trimming also drops a byte order mark. */
export function parseJsonObject(text: string): Fields | undefined {
  try {
    const value: unknown = JSON.parse(text.trim());
    return typeof value === 'object' && value !== null ? (value as Fields) : undefined;
  } catch {
    return undefined;
  }
}

/** For local bookkeeping that is safe to start afresh: the schema supplies what is unreadable. */
export const parseWithDefaults = <T>(schema: z.ZodType<T>, text: string | null | undefined) =>
  schema.safeParse(parseJsonObject(text ?? '')).data ?? schema.parse({});

export const hasNewerSchema = (fields: Fields) =>
  typeof fields.schema === 'number' && fields.schema > SCHEMA;

/** Files in the older layout carry no `type`. */
function typeOf(fields: Fields) {
  if ('type' in fields) return fields.type;
  if ('packId' in fields || 'layers' in fields) return 'wavetable';
  return 'framesPerTable' in fields ? 'device' : 'pack';
}

function olderLayoutFields(type: unknown, fields: Fields): Fields | undefined {
  if (type === 'pack' && !('deviceId' in fields)) return { deviceId: DEFAULT_DEVICE.id };
  if (type === 'wavetable' && 'deviceId' in fields)
    return { legacyFormatDeviceId: fields.deviceId };
  return undefined;
}

export function readRecord(text: string): ReadRecord | FileProblem {
  const fields = parseJsonObject(text);
  if (!fields) return 'damaged';
  if (hasNewerSchema(fields)) return 'newer';
  const type = typeOf(fields);
  const older = olderLayoutFields(type, fields);
  const { data } = recordSchema.safeParse({ ...fields, type, schema: SCHEMA, ...older });
  return data ? { record: data, olderLayout: older !== undefined } : 'damaged';
}
