import type { KeyValueStorage } from "@/services/app-services";

/** Returns every stored value, unparsed, as one JSON text. An unreadable key holds its error. */
export async function readRawData(storage: KeyValueStorage): Promise<string> {
  const keys = await storage.getAllKeys();
  const entries = await Promise.all(
    keys.map(async (key) => [
      key,
      await storage.getItem(key).catch((error: unknown) => ({ readError: String(error) })),
    ]),
  );
  return JSON.stringify(Object.fromEntries(entries));
}
