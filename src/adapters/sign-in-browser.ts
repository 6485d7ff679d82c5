/** Shows a page that never redirects to the app. Resolves when the browser is closed. */
export type OpenLoginPage = (url: string, closeSignal: AbortSignal) => Promise<void>;

export type AuthorizationRequest = {
  readonly authorizationUrl: string;
  readonly clientId: string;
  readonly scopes: readonly string[];
  readonly extraParams: Readonly<Record<string, string>>;
};

export type AuthorizationGrant = {
  readonly code: string;
  readonly codeVerifier: string;
  readonly redirectUri: string;
};

/** The browser step of the OAuth code flow with PKCE. Rejects with a `SyncFolderError`. */
export type RequestAuthorization = (
  request: AuthorizationRequest,
  signal?: AbortSignal,
) => Promise<AuthorizationGrant>;
