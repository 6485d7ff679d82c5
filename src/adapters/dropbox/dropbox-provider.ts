import { z } from "zod";

import type { SyncProvider } from "@/services/sync-folder";

import { createCredentialStore, removeAndRevokeCredentials } from "../credential-store";
import { createDropboxClient } from "./dropbox-client";
import { createDropboxFileOperations } from "./dropbox-files";
import type { DropboxOptions } from "./dropbox-options";
import { requestRefreshToken, revokeRefreshToken } from "./dropbox-tokens";

const PROVIDER_ID = "dropbox";

const credentialsSchema = z.object({ refreshToken: z.string() });

export function createDropboxProvider(options: DropboxOptions): SyncProvider {
  const store = createCredentialStore(options.credentialStorage, PROVIDER_ID, credentialsSchema);
  const sendRequest = createDropboxClient(async () => (await store.load()).refreshToken, options);
  return {
    id: PROVIDER_ID,
    displayName: "Dropbox",
    signInMethod: "browser",
    syncFolder: {
      ...createDropboxFileOperations(sendRequest, options),
      signIn: async ({ signal } = {}) =>
        store.save({ refreshToken: await requestRefreshToken(options, signal) }),
      signOut: () =>
        removeAndRevokeCredentials(store, ({ refreshToken }, signal) =>
          revokeRefreshToken(refreshToken, options, signal),
        ),
    },
  };
}
