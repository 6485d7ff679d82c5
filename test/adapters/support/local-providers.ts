import { createHash, randomUUID } from "node:crypto";

import type { DropboxOptions } from "@/adapters/dropbox/dropbox-options";
import { createDropboxProvider } from "@/adapters/dropbox/dropbox-provider";
import { createNextcloudProvider } from "@/adapters/nextcloud/nextcloud-provider";
import type { AuthorizationRequest } from "@/adapters/sign-in-browser";
import {
  createWebDavProvider,
  type WebDavProviderOptions,
} from "@/adapters/webdav/webdav-provider";
import { createFakeServices } from "@dev/fakes/fake-services";
import { TEST_APP_KEY } from "@dev/servers/dropbox-oauth";
import { startDropboxServer } from "@dev/servers/dropbox-server";
import type { LocalResponse, LocalServer } from "@dev/servers/local-server";
import { startNextcloudServer } from "@dev/servers/nextcloud-server";
import { TEST_ACCOUNT } from "@dev/servers/test-account";

import { createAdapterOptions } from "./adapter-options";

const runningServers: LocalServer[] = [];

afterEach(() => runningServers.splice(0).forEach((server) => server.stop()));

export function stopAfterTest<Server extends LocalServer>(server: Server) {
  runningServers.push(server);
  return server;
}

/** `pattern` is matched against the method and the URL path: "PUT /dav/a.json". */
export function countRequests(server: LocalServer, pattern: RegExp) {
  return server.requests.filter(({ method, url }) => pattern.test(`${method} ${url.pathname}`))
    .length;
}

/** Replaces the responses to the next `count` requests that match `pattern`. */
export function overrideResponses(
  server: LocalServer,
  pattern: RegExp,
  response: LocalResponse,
  count = Infinity,
) {
  let remainingCount = count;
  server.setInterceptor(({ method, url }) => {
    if (remainingCount === 0 || !pattern.test(`${method} ${url.pathname}`)) {
      return undefined;
    }
    remainingCount -= 1;
    return response;
  });
}

export async function setUpWebDav(overrides: Partial<WebDavProviderOptions> = {}) {
  const server = stopAfterTest(await startNextcloudServer());
  const options = { ...createAdapterOptions(), ...overrides };
  const createSyncFolder = () => createWebDavProvider(options).syncFolder;
  const signInOptions = { ...TEST_ACCOUNT, serverUrl: server.webdavUrl };
  const syncFolder = createSyncFolder();
  await syncFolder.signIn(signInOptions);
  return { server, options, signInOptions, syncFolder, createSyncFolder };
}

/** The poll interval never elapses, so only an event causes another poll. */
export async function setUpNextcloud() {
  const server = stopAfterTest(await startNextcloudServer());
  const options = {
    ...createFakeServices(),
    ...createAdapterOptions(),
    pollIntervalMs: 3_600_000,
    openLoginPage: jest.fn((url: string, _closeSignal: AbortSignal) => grantNextcloudAccess(url)),
  };
  const createSyncFolder = (overrides = {}) =>
    createNextcloudProvider({ ...options, ...overrides }).syncFolder;
  const signInOptions = { serverUrl: server.baseUrl };
  const syncFolder = createSyncFolder();
  await syncFolder.signIn(signInOptions);
  return { server, options, signInOptions, syncFolder, createSyncFolder };
}

export async function setUpDropbox() {
  const server = stopAfterTest(await startDropboxServer());
  const options = {
    ...createAdapterOptions(),
    appKey: TEST_APP_KEY,
    endpoints: server.endpoints,
    requestAuthorization: jest.fn(grantDropboxAccess),
    waitBeforeRetry: jest.fn(async (_delayMs: number) => undefined),
  } satisfies DropboxOptions;
  const createSyncFolder = () => createDropboxProvider(options).syncFolder;
  const syncFolder = createSyncFolder();
  await syncFolder.signIn();
  return { server, options, signInOptions: {}, syncFolder, createSyncFolder };
}

export const HTTP_PROVIDERS = [
  { name: "WebDAV", setUpProvider: setUpWebDav },
  { name: "Nextcloud", setUpProvider: setUpNextcloud },
  { name: "Dropbox", setUpProvider: setUpDropbox },
];

export async function grantNextcloudAccess(loginUrl: string) {
  await requestPage(loginUrl);
}

export async function grantDropboxAccess(request: AuthorizationRequest) {
  const codeVerifier = randomUUID();
  const redirectUri = "app.espalier.mobile://oauth-redirect";
  const query = new URLSearchParams({
    ...request.extraParams,
    scope: request.scopes.join(" "),
    redirect_uri: redirectUri,
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
  });
  const { headers } = await requestPage(`${request.authorizationUrl}?${query}`);
  const code = new URLSearchParams(headers.get("Location")?.split("?")[1]).get("code") ?? "";
  return { code, codeVerifier, redirectUri };
}

function requestPage(url: string) {
  return createAdapterOptions().sendRequest({ method: "GET", url, resourceName: "consent page" });
}
