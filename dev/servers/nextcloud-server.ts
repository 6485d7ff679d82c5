import { randomUUID } from "node:crypto";

import {
  createJsonResponse,
  parseFormBody,
  startLocalServer,
  type LocalRequest,
  type LocalResponse,
  type LocalServer,
} from "./local-server";
import { createErrorResponse, createWebDavHandler } from "./nextcloud-webdav";
import { TEST_ACCOUNT } from "./test-account";

const BASE_PATH = "/nextcloud";
const LOGIN_PATH = `${BASE_PATH}/index.php/login/v2`;

/** Differs from the login name, as it does for a user who signs in by email address. */
const USER_ID = "operator one";
const FILES_PATH = `${BASE_PATH}/remote.php/dav/files/${encodeURIComponent(USER_ID)}`;

export type NextcloudServer = LocalServer & {
  readonly baseUrl: string;
  readonly webdavUrl: string;
  /** The valid app passwords. Initially this holds `TEST_ACCOUNT.password`. */
  readonly appPasswords: Set<string>;
};

/** A stand-in for Login Flow v2, two OCS routes and WebDAV. Opening the login URL grants access. */
export async function startNextcloudServer(): Promise<NextcloudServer> {
  const appPasswords = new Set<string>([TEST_ACCOUNT.password]);
  const pollTokensByLoginUrl = new Map<string, string>();
  const grantedPollTokens = new Set<string>();
  const handleWebDavRequest = createWebDavHandler(FILES_PATH);

  function startLogin({ url }: LocalRequest): LocalResponse {
    const login = `${url.origin}${LOGIN_PATH}/flow/${randomUUID()}`;
    const poll = { token: randomUUID(), endpoint: `${url.origin}${LOGIN_PATH}/poll` };
    pollTokensByLoginUrl.set(login, poll.token);
    return createJsonResponse(200, { poll, login });
  }

  function pollLogin(request: LocalRequest): LocalResponse {
    if (!grantedPollTokens.delete(parseFormBody(request).get("token") ?? "")) {
      return createJsonResponse(404, []);
    }
    const appPassword = randomUUID();
    appPasswords.add(appPassword);
    const server = request.url.origin + BASE_PATH;
    return createJsonResponse(200, { server, loginName: TEST_ACCOUNT.username, appPassword });
  }

  function handleAuthenticatedRequest(request: LocalRequest): LocalResponse {
    const { method, url, headers } = request;
    const login = Buffer.from(headers.authorization?.replace("Basic ", "") ?? "", "base64");
    const appPassword = [...appPasswords].find(
      (password) => login.toString() === `${TEST_ACCOUNT.username}:${password}`,
    );
    if (appPassword === undefined) {
      return createErrorResponse(401, "NotAuthenticated");
    }
    if (url.pathname.startsWith(`${FILES_PATH}/`)) {
      return handleWebDavRequest(request);
    }
    if (headers["ocs-apirequest"] !== "true") {
      return createJsonResponse(412, { message: "CSRF check failed" });
    }
    switch (`${method} ${url.pathname}${url.search}`) {
      case `GET ${BASE_PATH}/ocs/v1.php/cloud/user?format=json`:
        return createJsonResponse(200, { ocs: { meta: { status: "ok" }, data: { id: USER_ID } } });
      case `DELETE ${BASE_PATH}/ocs/v2.php/core/apppassword?format=json`:
        appPasswords.delete(appPassword);
        return createJsonResponse(200, { ocs: { meta: { status: "ok" }, data: [] } });
      default:
        return { status: 404 };
    }
  }

  const server = await startLocalServer((request) => {
    const { method, url } = request;
    const pollToken = pollTokensByLoginUrl.get(url.href);
    if (pollToken !== undefined) {
      grantedPollTokens.add(pollToken);
      return { status: 200, headers: { "Content-Type": "text/html" }, body: "Account connected" };
    }
    if (method === "POST" && url.pathname === LOGIN_PATH) {
      return startLogin(request);
    }
    if (method === "POST" && url.pathname === `${LOGIN_PATH}/poll`) {
      return pollLogin(request);
    }
    return url.pathname.startsWith(FILES_PATH) || url.pathname.startsWith(`${BASE_PATH}/ocs/`)
      ? handleAuthenticatedRequest(request)
      : { status: 404 };
  });

  return {
    ...server,
    baseUrl: server.origin + BASE_PATH,
    webdavUrl: server.origin + FILES_PATH,
    appPasswords,
  };
}
