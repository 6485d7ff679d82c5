import { randomUUID } from "expo-crypto";

import type { AppServices } from "@/services/app-services";
import type { SyncProvider } from "@/services/sync-folder";

import { sendHttpRequest } from "./http/http-client";
import { createWebDavProvider } from "./webdav/webdav-provider";

type SyncProviderOptions = Pick<AppServices, "credentialStorage"> & {
  /** Accepts `http://` server URLs. Only the dev entry sets this. */
  readonly allowsHttp: boolean;
};

export function createSyncProviders(options: SyncProviderOptions): SyncProvider[] {
  const sharedOptions = { ...options, sendRequest: sendHttpRequest, createUuid: randomUUID };
  return [createWebDavProvider(sharedOptions)];
}
