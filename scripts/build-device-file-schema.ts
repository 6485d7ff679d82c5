import { writeFileSync } from "node:fs";

import { formatDeviceFileJsonSchema, JSON_SCHEMA_PATH } from "./device-file-json-schema";

writeFileSync(JSON_SCHEMA_PATH, formatDeviceFileJsonSchema());
