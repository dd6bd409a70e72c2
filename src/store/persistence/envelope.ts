import * as v from 'valibot';

export const FORMAT_VERSION = 1;

export interface DecodedData<Data> {
  /** The valid part of the stored data, with defaults for the rest. */
  data: Data;
  isValid: boolean;
}

/** Describes one storage key. */
export interface StorageEntry<Data> {
  key: string;
  defaultData: Data;
  decodeData: (storedData: unknown) => DecodedData<Data>;
}

export type ReadStatus = 'missing' | 'valid' | 'corrupt' | 'newerVersion' | 'readFailed';

export interface ReadResult<Data> {
  status: ReadStatus;
  data: Data;
}

// A newer format may have no `data` field, so only `version` identifies it.
const newerEnvelopeSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });
const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });
const jsonSchema = v.pipe(v.string(), v.parseJson());

export function isUnreadable(status: ReadStatus): boolean {
  return status !== 'missing' && status !== 'valid';
}

export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function parseEnvelope<Data>(
  { defaultData, decodeData }: StorageEntry<Data>,
  rawValue: string | null,
): ReadResult<Data> {
  if (rawValue === null) return { status: 'missing', data: defaultData };
  const { success, output: envelope } = v.safeParse(jsonSchema, rawValue);
  if (!success) return { status: 'corrupt', data: defaultData };
  if (v.is(newerEnvelopeSchema, envelope)) return { status: 'newerVersion', data: defaultData };
  if (!v.is(envelopeSchema, envelope)) return { status: 'corrupt', data: defaultData };
  const { data, isValid } = decodeData(envelope.data);
  return { status: isValid ? 'valid' : 'corrupt', data };
}
