import { z } from "zod/v3";

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

export type StoredValue<Data> =
  | { kind: "valid"; data: Data }
  | { kind: "missing" }
  | { kind: "damaged" }
  | { kind: "newerFormat" };

export type DataSchema<Data> = z.ZodType<Data, z.ZodTypeDef, unknown>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Parses the `{ version, data }` envelope that every stored entry has. */
export function parseStoredValue<Data>(
  text: string | undefined,
  schema: DataSchema<Data>,
): StoredValue<Data> {
  if (text === undefined) return { kind: "missing" };
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { kind: "damaged" };
  if (envelope.data.version > STORAGE_FORMAT_VERSION) return { kind: "newerFormat" };
  const result = schema.safeParse(envelope.data.data);
  return result.success ? { kind: "valid", data: result.data } : { kind: "damaged" };
}

export function serializeStoredValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}
