import { z } from "zod";

import type { SyncProvider } from "@/services/sync-folder";

import { createCredentialStore, removeAndRevokeCredentials } from "../credential-store";
import type { HttpRequest } from "../http/http-client";
import { parseJsonResponse } from "../http/http-response";
import { parseNextcloudUrl } from "../webdav/server-url";
import { formatBasicAuthorization, type WebDavAccount } from "../webdav/webdav-client";
import { createWebDavFileOperations } from "../webdav/webdav-files";
import type { WebDavProviderOptions } from "../webdav/webdav-provider";
import { runLoginFlow, type LoginFlowDependencies } from "./login-flow";
import { loginGrantSchema } from "./login-requests";

const PROVIDER_ID = "nextcloud";

const credentialsSchema = loginGrantSchema.extend({ baseUrl: z.string() });
const userSchema = z.object({ ocs: z.object({ data: z.object({ id: z.string() }) }) });

type Credentials = z.output<typeof credentialsSchema>;

export function createNextcloudProvider(
  options: WebDavProviderOptions & LoginFlowDependencies,
): SyncProvider {
  const { credentialStorage, sendRequest, allowsHttp } = options;
  const store = createCredentialStore(credentialStorage, PROVIDER_ID, credentialsSchema);
  let cachedAccount: WebDavAccount | undefined;

  // The user id is requested here because a failure in `signIn` would lose the one-time grant.
  async function loadAccount(): Promise<WebDavAccount> {
    const credentials = await store.load();
    if (cachedAccount?.password !== credentials.appPassword) {
      const response = await sendRequest(createOcsRequest(credentials, "GET", "v1.php/cloud/user"));
      const userId = parseJsonResponse(response, userSchema).ocs.data.id;
      cachedAccount = {
        rootUrl: `${credentials.baseUrl}remote.php/dav/files/${encodeURIComponent(userId)}/`,
        username: credentials.loginName,
        password: credentials.appPassword,
      };
    }
    return cachedAccount;
  }

  return {
    id: PROVIDER_ID,
    displayName: "Nextcloud",
    signInMethod: "serverAndBrowser",
    syncFolder: {
      ...createWebDavFileOperations(loadAccount, options),
      signIn: async ({ serverUrl = "", signal } = {}) => {
        const baseUrl = parseNextcloudUrl(serverUrl, allowsHttp);
        const grant = await runLoginFlow(baseUrl, options, signal);
        await store.save({ ...grant, baseUrl });
      },
      signOut: () =>
        removeAndRevokeCredentials(store, (credentials, signal) => {
          const request = createOcsRequest(credentials, "DELETE", "v2.php/core/apppassword");
          return sendRequest({ ...request, signal });
        }),
    },
  };
}

function createOcsRequest(
  { baseUrl, loginName, appPassword }: Credentials,
  method: string,
  route: string,
): HttpRequest {
  return {
    method,
    url: `${baseUrl}ocs/${route}?format=json`,
    resourceName: `ocs/${route}`,
    headers: {
      Authorization: formatBasicAuthorization(loginName, appPassword),
      "OCS-APIRequest": "true",
    },
  };
}
