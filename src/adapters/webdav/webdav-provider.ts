import { z } from "zod";

import type { CredentialStorage } from "@/services/app-services";
import type { SignInOptions, SyncProvider } from "@/services/sync-folder";

import { createCredentialStore } from "../credential-store";
import { createStatusError } from "../http/http-response";
import { parseWebDavUrl } from "./server-url";
import { createWebDavClient, type WebDavDependencies } from "./webdav-client";
import { parseDirectoryMembers } from "./webdav-directories";
import { createWebDavFileOperations } from "./webdav-files";

const PROVIDER_ID = "webdav";

/** The responses of a web server that does not implement PROPFIND at the requested URL. */
const UNSUPPORTED_METHOD_STATUSES = [400, 405, 501];

const accountSchema = z.object({ rootUrl: z.string(), username: z.string(), password: z.string() });

export type WebDavProviderOptions = WebDavDependencies & {
  readonly credentialStorage: CredentialStorage;
  readonly allowsHttp: boolean;
};

export function createWebDavProvider(options: WebDavProviderOptions): SyncProvider {
  const store = createCredentialStore(options.credentialStorage, PROVIDER_ID, accountSchema);

  async function signIn({
    serverUrl = "",
    username = "",
    password = "",
    signal,
  }: SignInOptions = {}): Promise<void> {
    const rootUrl = parseWebDavUrl(serverUrl, options.allowsHttp);
    const account = { rootUrl, username: username.trim(), password };
    const response = await createWebDavClient(account, options).findProperties("/", 0, signal);
    if (
      UNSUPPORTED_METHOD_STATUSES.includes(response.status) ||
      parseDirectoryMembers(response) === undefined
    ) {
      throw createStatusError(response, "invalidServerUrl");
    }
    await store.save(account);
  }

  return {
    id: PROVIDER_ID,
    displayName: "WebDAV",
    signInMethod: "appPassword",
    syncFolder: {
      ...createWebDavFileOperations(store.load, options),
      signIn,
      signOut: store.remove,
    },
  };
}
