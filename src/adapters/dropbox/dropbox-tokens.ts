import { z } from "zod";

import { createFormPost, type HttpResponse } from "../http/http-client";
import { parseJsonResponse } from "../http/http-response";
import { assertSuccessStatus } from "./dropbox-errors";
import type { DropboxOptions } from "./dropbox-options";

const SCOPES = ["files.metadata.read", "files.content.read", "files.content.write"];

/** Runs the OAuth code flow with PKCE. */
export async function requestRefreshToken(
  options: DropboxOptions,
  signal?: AbortSignal,
): Promise<string> {
  const { code, codeVerifier, redirectUri } = await options.requestAuthorization(
    {
      authorizationUrl: options.endpoints.authorizationUrl,
      clientId: options.appKey,
      scopes: SCOPES,
      extraParams: { token_access_type: "offline" },
    },
    signal,
  );
  const fields = {
    grant_type: "authorization_code",
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  };
  const response = await sendTokenRequest(fields, options, signal);
  return parseJsonResponse(response, z.object({ refresh_token: z.string() })).refresh_token;
}

/** Revoking an access token also revokes its refresh token. */
export async function revokeRefreshToken(
  refreshToken: string,
  options: DropboxOptions,
  signal: AbortSignal,
): Promise<void> {
  const accessToken = await requestAccessToken(refreshToken, options, signal);
  await options.sendRequest({
    method: "POST",
    url: `${options.endpoints.apiUrl}/2/auth/token/revoke`,
    resourceName: "auth/token/revoke",
    headers: { Authorization: `Bearer ${accessToken}` },
    signal,
  });
}

export async function requestAccessToken(
  refreshToken: string,
  options: DropboxOptions,
  signal?: AbortSignal,
): Promise<string> {
  const fields = { grant_type: "refresh_token", refresh_token: refreshToken };
  const response = await sendTokenRequest(fields, options, signal);
  return parseJsonResponse(response, z.object({ access_token: z.string() })).access_token;
}

async function sendTokenRequest(
  fields: Readonly<Record<string, string>>,
  { appKey, endpoints, sendRequest }: DropboxOptions,
  signal: AbortSignal | undefined,
): Promise<HttpResponse> {
  const response = await sendRequest({
    ...createFormPost({ ...fields, client_id: appKey }),
    url: `${endpoints.apiUrl}/oauth2/token`,
    resourceName: "oauth2/token",
    signal,
  });
  assertSuccessStatus(response);
  return response;
}
