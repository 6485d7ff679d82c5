import type { z } from "zod";

/** Returns undefined for invalid `text`. A parse error would quote it, with any credentials. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
