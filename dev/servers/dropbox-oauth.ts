import { createHash, randomBytes, randomUUID } from "node:crypto";

import {
  createJsonResponse,
  parseFormBody,
  type LocalRequest,
  type LocalResponse,
} from "./local-server";

export const TEST_APP_KEY = "test-app-key";

/** Makes an access token longer than the value limit of secure storage. */
const ACCESS_TOKEN_BYTE_COUNT = 2048;

type AccessToken = { readonly refreshToken: string; isExpired: boolean };

export type DropboxOAuth = {
  /** Grants access without a consent page. */
  readonly authorizeClient: (request: LocalRequest) => LocalResponse;
  readonly issueToken: (request: LocalRequest) => LocalResponse;
  readonly revokeToken: (request: LocalRequest) => LocalResponse;
  /** Returns undefined if the bearer token is valid and has `requiredScope`. */
  readonly findTokenError: (
    request: LocalRequest,
    requiredScope?: string,
  ) => LocalResponse | undefined;
  readonly expireAccessTokens: () => void;
  readonly scopesByRefreshToken: Map<string, readonly string[]>;
};

export function createApiError(status: number, tag: string, details: object = {}): LocalResponse {
  return createJsonResponse(status, {
    error_summary: `${tag}/..`,
    error: { ".tag": tag, ...details },
  });
}

export function createDropboxOAuth(): DropboxOAuth {
  const authorizationsByCode = new Map<string, URLSearchParams>();
  const scopesByRefreshToken = new Map<string, readonly string[]>();
  const accessTokens = new Map<string, AccessToken>();

  function findAccessToken({ headers }: LocalRequest): AccessToken | undefined {
    return accessTokens.get(headers.authorization?.replace("Bearer ", "") ?? "");
  }

  function createAccessToken(refreshToken: string): object {
    const token = `sl.${randomBytes(ACCESS_TOKEN_BYTE_COUNT).toString("base64url")}`;
    accessTokens.set(token, { refreshToken, isExpired: false });
    return { access_token: token, token_type: "bearer", expires_in: 14_400 };
  }

  function exchangeCode(form: URLSearchParams): object | undefined {
    const code = form.get("code") ?? "";
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    const verifierHash = createHash("sha256").update(form.get("code_verifier") ?? "");
    if (
      authorization?.get("code_challenge") !== verifierHash.digest("base64url") ||
      authorization.get("redirect_uri") !== form.get("redirect_uri")
    ) {
      return undefined;
    }
    const refreshToken = randomUUID();
    scopesByRefreshToken.set(refreshToken, authorization.get("scope")?.split(" ") ?? []);
    const isOffline = authorization.get("token_access_type") === "offline";
    return {
      ...createAccessToken(refreshToken),
      ...(isOffline && { refresh_token: refreshToken }),
    };
  }

  function refreshAccessToken(form: URLSearchParams): object | undefined {
    const refreshToken = form.get("refresh_token") ?? "";
    return form.get("grant_type") === "refresh_token" && scopesByRefreshToken.has(refreshToken)
      ? createAccessToken(refreshToken)
      : undefined;
  }

  return {
    scopesByRefreshToken,
    authorizeClient: ({ url: { searchParams } }) => {
      const code = randomUUID();
      authorizationsByCode.set(code, searchParams);
      const query = new URLSearchParams({ code, state: searchParams.get("state") ?? "" });
      return { status: 302, headers: { Location: `${searchParams.get("redirect_uri")}?${query}` } };
    },
    issueToken: (request) => {
      const form = parseFormBody(request);
      if (form.get("client_id") !== TEST_APP_KEY) {
        return createJsonResponse(400, { error: "invalid_client" });
      }
      const isCodeGrant = form.get("grant_type") === "authorization_code";
      const tokens = isCodeGrant ? exchangeCode(form) : refreshAccessToken(form);
      return tokens === undefined
        ? createJsonResponse(400, { error: "invalid_grant" })
        : createJsonResponse(200, tokens);
    },
    revokeToken: (request) => {
      scopesByRefreshToken.delete(findAccessToken(request)?.refreshToken ?? "");
      return createJsonResponse(200, null);
    },
    findTokenError: (request, requiredScope) => {
      const token = findAccessToken(request);
      const scopes = scopesByRefreshToken.get(token?.refreshToken ?? "");
      if (token === undefined || scopes === undefined) {
        return createApiError(401, "invalid_access_token");
      }
      if (token.isExpired) {
        return createApiError(401, "expired_access_token");
      }
      return requiredScope === undefined || scopes.includes(requiredScope)
        ? undefined
        : createApiError(401, "missing_scope", { required_scope: requiredScope });
    },
    expireAccessTokens: () => {
      for (const token of accessTokens.values()) {
        token.isExpired = true;
      }
    },
  };
}
