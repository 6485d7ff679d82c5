import type { AppServices } from "@/services/app-services";

import type { SendRequest } from "../http/http-client";
import type { RequestAuthorization } from "../sign-in-browser";

export type DropboxEndpoints = {
  readonly authorizationUrl: string;
  readonly apiUrl: string;
  readonly contentUrl: string;
};

export const DROPBOX_ENDPOINTS: DropboxEndpoints = {
  authorizationUrl: "https://www.dropbox.com/oauth2/authorize",
  apiUrl: "https://api.dropboxapi.com",
  contentUrl: "https://content.dropboxapi.com",
};

export type DropboxOptions = Pick<AppServices, "credentialStorage" | "createUuid"> & {
  readonly appKey: string;
  readonly endpoints: DropboxEndpoints;
  readonly sendRequest: SendRequest;
  readonly requestAuthorization: RequestAuthorization;
  readonly waitBeforeRetry: (delayMs: number) => Promise<void>;
};
