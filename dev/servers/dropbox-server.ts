import type { DropboxEndpoints } from "@/adapters/dropbox/dropbox-options";

import { createDropboxFileRoutes, type DropboxRoute } from "./dropbox-file-routes";
import { createDropboxOAuth, type DropboxOAuth } from "./dropbox-oauth";
import { startLocalServer, type LocalServer } from "./local-server";

export type DropboxServer = LocalServer & {
  readonly endpoints: DropboxEndpoints;
  readonly oauth: DropboxOAuth;
};

/** A stand-in for Dropbox's OAuth endpoints and the routes of API v2 that the app calls. */
export async function startDropboxServer(): Promise<DropboxServer> {
  const oauth = createDropboxOAuth();
  const routes: Record<string, DropboxRoute> = {
    ...createDropboxFileRoutes(),
    "/2/auth/token/revoke": { handleRequest: oauth.revokeToken },
  };

  const server = await startLocalServer((request) => {
    const { pathname } = request.url;
    if (pathname === "/oauth2/authorize") {
      return oauth.authorizeClient(request);
    }
    if (pathname === "/oauth2/token") {
      return oauth.issueToken(request);
    }
    const route = routes[pathname];
    if (route === undefined) {
      return { status: 400, body: `Unknown API function: "${pathname}"` };
    }
    return oauth.findTokenError(request, route.scope) ?? route.handleRequest(request);
  });

  const endpoints = {
    authorizationUrl: `${server.origin}/oauth2/authorize`,
    apiUrl: server.origin,
    contentUrl: `${server.origin}/content`,
  };
  return { ...server, endpoints, oauth };
}
