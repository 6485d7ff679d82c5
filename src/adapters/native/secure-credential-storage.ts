import * as SecureStore from "expo-secure-store";

import type { CredentialStorage } from "@/services/app-services";

// "After first unlock" lets a send finish while the phone is being locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Keys may contain only letters, digits, ".", "-" and "_". Values must stay below 2,048 bytes. */
export const secureCredentialStorage: CredentialStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
