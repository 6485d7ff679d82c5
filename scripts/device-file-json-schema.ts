import { z } from "zod";

import { deviceFileSchema } from "@/exchange/device-file/device-file";

export const JSON_SCHEMA_PATH = "docs/device-file.schema.json";

export function formatDeviceFileJsonSchema(): string {
  // "input" describes what the app accepts: it ignores unknown fields.
  const jsonSchema = z.toJSONSchema(deviceFileSchema.meta({ title: "Espalier device file" }), {
    io: "input",
  });
  return `${JSON.stringify(jsonSchema, undefined, 2)}\n`;
}
