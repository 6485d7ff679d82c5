import type { z } from "zod";

import type { CredentialStorage } from "@/services/app-services";
import { SyncFolderError } from "@/services/sync-folder";

import { parseJson } from "./parse-json";

/** The limit of one value in secure storage. */
const MAX_VALUE_BYTE_COUNT = 2048;

/** Keeps a sign-out short on a poor connection. */
const REVOCATION_TIMEOUT_MS = 5000;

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
      const credentials = parseJson(value ?? "", schema);
      if (credentials === undefined) {
        throw new SyncFolderError("unauthorized", `Key "${key}" holds no valid credentials`);
      }
      return credentials;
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

/** Removes the stored credentials, then revokes them at the provider if it is reachable. */
export async function removeAndRevokeCredentials<Credentials>(
  store: CredentialStore<Credentials>,
  revokeCredentials: (credentials: Credentials, signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const credentials = await store.load().catch(() => undefined);
  await store.remove();
  if (credentials !== undefined) {
    const signal = AbortSignal.timeout(REVOCATION_TIMEOUT_MS);
    await revokeCredentials(credentials, signal).catch(() => undefined);
  }
}
