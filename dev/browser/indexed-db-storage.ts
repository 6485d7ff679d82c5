import { createStore, del, get, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "@/services/app-services";

/** AsyncStorage uses localStorage in a browser, whose 5 MB limit is below a large farm's size. */
export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, "values");
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
