import type { z } from "zod";

import type { CredentialStorage } from "@/services/app-services";
import { SyncFolderError } from "@/services/sync-folder";

/** The limit of one value in secure storage. */
const MAX_VALUE_BYTE_COUNT = 2048;

/** The credentials of one provider. Every method rejects with code "unauthorized". */
export type CredentialStore<Credentials> = {
  readonly load: () => Promise<Credentials>;
  readonly save: (credentials: Credentials) => Promise<void>;
  readonly remove: () => Promise<void>;
};

export function createCredentialStore<Credentials>(
  storage: CredentialStorage,
  providerId: string,
  schema: z.ZodType<Credentials>,
): CredentialStore<Credentials> {
  const key = `${providerId}.credentials`;

  function throwStorageError(cause: unknown): never {
    throw new SyncFolderError("unauthorized", `Access to key "${key}" failed`, { cause });
  }

  return {
    load: async () => {
      const value = await storage.getItem(key).catch(throwStorageError);
      try {
        return schema.parse(JSON.parse(value ?? "null"));
      } catch {
        // A parse error quotes its input, so it is not attached as the cause.
        throw new SyncFolderError("unauthorized", `Key "${key}" holds no valid credentials`);
      }
    },
    save: async (credentials) => {
      const value = JSON.stringify(credentials);
      if (new TextEncoder().encode(value).length > MAX_VALUE_BYTE_COUNT) {
        throw new SyncFolderError(
          "unauthorized",
          `The value for key "${key}" exceeds ${MAX_VALUE_BYTE_COUNT} bytes`,
        );
      }
      await storage.setItem(key, value).catch(throwStorageError);
    },
    remove: () => storage.removeItem(key).catch(throwStorageError),
  };
}
