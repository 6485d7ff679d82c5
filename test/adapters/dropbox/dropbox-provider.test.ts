import { createApiError } from "@dev/servers/dropbox-oauth";
import { createJsonResponse } from "@dev/servers/local-server";

import {
  countRequests,
  grantDropboxAccess,
  overrideResponses,
  setUpDropbox,
} from "../support/local-providers";
import { listNames, writeText } from "../support/text-files";

function createUploadError(tag: string) {
  return createApiError(409, "path", { reason: { ".tag": tag }, upload_session_id: "1" });
}

describe("tokens", () => {
  test("signIn stores only the refresh token", async () => {
    const { server, options } = await setUpDropbox();
    const [refreshToken] = server.oauth.scopesByRefreshToken.keys();
    expect([...options.credentialStorage.values]).toEqual([
      ["dropbox.credentials", JSON.stringify({ refreshToken })],
    ]);
  });

  test("signIn rejects a wrong code verifier with unauthorized", async () => {
    const { options, syncFolder } = await setUpDropbox();
    options.requestAuthorization.mockImplementation(async (request) => ({
      ...(await grantDropboxAccess(request)),
      codeVerifier: "wrong",
    }));
    await expect(syncFolder.signIn()).rejects.toMatchObject({ code: "unauthorized" });
  });

  test("concurrent requests with an expired access token share one refresh", async () => {
    const { server, syncFolder } = await setUpDropbox();
    await syncFolder.list("/");
    server.oauth.expireAccessTokens();
    server.requests.length = 0;
    await Promise.all([syncFolder.list("/"), syncFolder.list("/"), writeText(syncFolder, "/a")]);
    expect(countRequests(server, /oauth2\/token$/)).toBe(1);
  });

  test("a failed refresh is repeated by the next request", async () => {
    const { server, syncFolder } = await setUpDropbox();
    overrideResponses(server, /oauth2\/token$/, { status: 503 }, 1);
    await expect(syncFolder.list("/")).rejects.toMatchObject({ code: "serverError" });
    expect(await syncFolder.list("/")).toEqual([]);
  });

  test("a revoked refresh token fails with unauthorized", async () => {
    const { server, syncFolder } = await setUpDropbox();
    await syncFolder.list("/");
    server.oauth.scopesByRefreshToken.clear();
    await expect(syncFolder.list("/")).rejects.toMatchObject({ code: "unauthorized" });
  });

  test("signIn discards the access token of the previous account", async () => {
    const { server, syncFolder } = await setUpDropbox();
    await syncFolder.list("/");
    const previousAuthorization = server.requests.at(-1)?.headers.authorization;
    await syncFolder.signIn();
    await syncFolder.list("/");
    expect(server.requests.at(-1)?.headers.authorization).not.toBe(previousAuthorization);
  });

  test("signOut revokes the refresh token although the access token expired", async () => {
    const { server, syncFolder } = await setUpDropbox();
    await syncFolder.list("/");
    server.oauth.expireAccessTokens();
    await syncFolder.signOut();
    expect(server.oauth.scopesByRefreshToken.size).toBe(0);
  });
});

describe("retries", () => {
  test("a request is repeated after the Retry-After delay", async () => {
    const { server, options, syncFolder } = await setUpDropbox();
    overrideResponses(server, /upload$/, { status: 429, headers: { "Retry-After": "7" } }, 1);
    await writeText(syncFolder, "/a.json");
    expect(options.waitBeforeRetry.mock.calls).toEqual([[7000]]);
  });

  test("a long Retry-After fails without a retry", async () => {
    const { server, syncFolder } = await setUpDropbox();
    overrideResponses(server, /upload$/, { status: 429, headers: { "Retry-After": "300" } });
    await expect(writeText(syncFolder, "/a.json")).rejects.toMatchObject({ code: "rateLimited" });
    expect(countRequests(server, /upload$/)).toBe(1);
  });

  test("too_many_write_operations is retried twice with an increasing delay", async () => {
    const { server, options, syncFolder } = await setUpDropbox();
    overrideResponses(server, /upload$/, createUploadError("too_many_write_operations"));
    await expect(writeText(syncFolder, "/a.json")).rejects.toMatchObject({ code: "rateLimited" });
    expect(options.waitBeforeRetry.mock.calls).toEqual([[1000], [2000]]);
  });
});

describe("files", () => {
  test("list restarts without duplicates after a cursor reset", async () => {
    const { server, syncFolder } = await setUpDropbox();
    await Promise.all(["/a", "/b", "/c"].map((filePath) => writeText(syncFolder, filePath)));
    overrideResponses(server, /continue$/, createApiError(409, "reset"), 1);
    expect(await listNames(syncFolder, "/")).toEqual(["a", "b", "c"]);
  });

  test.each([
    ["insufficient_space", "quotaExceeded"],
    ["no_write_permission", "forbidden"],
    ["disallowed_name", "invalidPath"],
    ["conflict", "invalidPath"],
    ["unknown_tag", "unexpectedResponse"],
  ])("write maps the tag %s to %s", async (tag, code) => {
    const { server, syncFolder } = await setUpDropbox();
    overrideResponses(server, /upload$/, createUploadError(tag));
    await expect(writeText(syncFolder, "/a.json")).rejects.toMatchObject({ code });
  });

  test("write escapes non-ASCII characters in Dropbox-API-Arg", async () => {
    const { server, syncFolder } = await setUpDropbox();
    await writeText(syncFolder, "/Mühle/🍎");
    expect(server.requests.at(-1)?.headers["dropbox-api-arg"]).toContain(
      "/M\\u00fchle/\\ud83c\\udf4e",
    );
  });

  test("write fails when the stored size differs", async () => {
    const { server, syncFolder } = await setUpDropbox();
    overrideResponses(server, /upload$/, createJsonResponse(200, { name: "a", rev: "1", size: 0 }));
    await expect(writeText(syncFolder, "/a")).rejects.toMatchObject({ code: "unexpectedResponse" });
  });

  test("read fails when the body is shorter than the file", async () => {
    const { server, syncFolder } = await setUpDropbox();
    const headers = { "Dropbox-API-Result": JSON.stringify({ name: "a", rev: "1", size: 10 }) };
    overrideResponses(server, /download$/, { status: 200, headers, body: "abc" });
    await expect(syncFolder.read("/a")).rejects.toMatchObject({ code: "unexpectedResponse" });
  });
});
