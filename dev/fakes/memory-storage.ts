import type { KeyValueStorage } from "@/services/app-services";

/** Android cannot read a value that exceeds its cursor window. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

export type MemoryStorage = KeyValueStorage & { readonly values: Map<string, string> };

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => {
      const value = values.get(key) ?? null;
      if (value !== null && new TextEncoder().encode(value).length > MAX_READABLE_BYTE_COUNT) {
        throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
      }
      return value;
    },
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
