import { z } from 'zod';

const ROW_VERSION = 1;

const versionSchema = z.object({ version: z.literal(ROW_VERSION) });

export function serializeRow(value: object): string {
  return JSON.stringify({ version: ROW_VERSION, ...value });
}

/** Returns null if `text` is not JSON, has another version, or does not match `schema`. */
export function parseRow<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    const row: unknown = JSON.parse(text);
    versionSchema.parse(row);
    return schema.parse(row);
  } catch {
    return null;
  }
}
