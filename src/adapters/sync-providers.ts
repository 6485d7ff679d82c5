import { randomUUID } from "expo-crypto";

import type { AppServices } from "@/services/app-services";
import type { SyncProvider } from "@/services/sync-folder";

import { DROPBOX_ENDPOINTS } from "./dropbox/dropbox-options";
import { createDropboxProvider } from "./dropbox/dropbox-provider";
import { sendHttpRequest } from "./http/http-client";
import { appStateMonitor } from "./native/app-state-monitor";
import { openLoginPage, requestAuthorization } from "./native/auth-session";
import { createNextcloudProvider } from "./nextcloud/nextcloud-provider";
import { createWebDavProvider } from "./webdav/webdav-provider";

type SyncProviderOptions = Pick<AppServices, "credentialStorage"> & {
  /** Accepts `http://` server URLs. Only the dev entry sets this. */
  readonly allowsHttp: boolean;
};

/** Returns the providers in display order. Dropbox requires an app key at build time. */
export function createSyncProviders(entryOptions: SyncProviderOptions): SyncProvider[] {
  const appKey = process.env.EXPO_PUBLIC_DROPBOX_APP_KEY;
  const options = {
    ...entryOptions,
    appStateMonitor,
    openLoginPage,
    requestAuthorization,
    sendRequest: sendHttpRequest,
    createUuid: randomUUID,
    getCurrentTime: () => new Date(),
    waitBeforeRetry: (delayMs: number) =>
      new Promise<void>((resolve) => setTimeout(resolve, delayMs)),
  };
  return [
    createNextcloudProvider(options),
    ...(appKey
      ? [createDropboxProvider({ ...options, appKey, endpoints: DROPBOX_ENDPOINTS })]
      : []),
    createWebDavProvider(options),
  ];
}
