import { strFromU8, unzipSync } from "fflate";

const PROPERTIES_PATH = "docProps/core.xml";
const MAX_PROPERTIES_BYTE_COUNT = 100_000;

/** Decompresses only the document properties. Returns false if `bytes` is not an xlsx file. */
export function hasWorkbookIdentifier(bytes: Uint8Array, identifier: string): boolean {
  try {
    const properties = unzipSync(bytes, {
      filter: ({ name, originalSize }) =>
        name === PROPERTIES_PATH && originalSize <= MAX_PROPERTIES_BYTE_COUNT,
    })[PROPERTIES_PATH];
    return properties !== undefined && strFromU8(properties).includes(`>${identifier}<`);
  } catch {
    return false;
  }
}
