import { z } from "zod";

import { createFormPost, type SendRequest } from "../http/http-client";
import { createStatusError, parseJsonResponse } from "../http/http-response";

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const loginFlowSchema = z.object({
  login: httpUrlSchema,
  poll: z.object({ token: z.string(), endpoint: httpUrlSchema }),
});

export const loginGrantSchema = z.object({ loginName: z.string(), appPassword: z.string() });

export type LoginGrant = z.output<typeof loginGrantSchema>;

type LoginFlow = { readonly loginUrl: string; readonly pollUrl: string; readonly token: string };

export async function startLoginFlow(
  baseUrl: string,
  sendRequest: SendRequest,
  signal: AbortSignal | undefined,
): Promise<LoginFlow> {
  const response = await sendRequest({
    method: "POST",
    url: `${baseUrl}index.php/login/v2`,
    resourceName: "login/v2",
    // Nextcloud shows this name on the consent page and in the account's list of devices.
    headers: { "User-Agent": "Espalier" },
    signal,
  });
  if (response.status === 404 || response.status === 405) {
    throw createStatusError(response, "invalidServerUrl");
  }
  const { login, poll } = parseJsonResponse(response, loginFlowSchema);
  return {
    loginUrl: replaceOrigin(login, baseUrl),
    pollUrl: replaceOrigin(poll.endpoint, baseUrl),
    token: poll.token,
  };
}

/** Resolves to undefined until access is granted. The server returns the grant only once. */
export async function pollLoginGrant(
  { pollUrl, token }: LoginFlow,
  sendRequest: SendRequest,
  signal: AbortSignal | undefined,
): Promise<LoginGrant | undefined> {
  const response = await sendRequest({
    ...createFormPost({ token }),
    url: pollUrl,
    resourceName: "login/v2/poll",
    signal,
  });
  return response.status === 404 ? undefined : parseJsonResponse(response, loginGrantSchema);
}

/** Behind a reverse proxy, Nextcloud can report its URLs with `http://` or an internal host. */
function replaceOrigin(url: string, baseUrl: string): string {
  const { pathname, search } = new URL(url);
  return new URL(baseUrl).origin + pathname + search;
}
