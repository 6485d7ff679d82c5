import { inspect } from "node:util";

import type { SyncFolder } from "@/services/sync-folder";
import { startLocalServer } from "@dev/servers/local-server";
import { TEST_ACCOUNT } from "@dev/servers/test-account";

import { HTTP_PROVIDERS, stopAfterTest } from "./support/local-providers";
import { readText, writeText } from "./support/text-files";

const FILE_PATH = "/Farm/a.json";
const PORTAL_HTML = "\n<!DOCTYPE html><html><body>Wi-Fi login</body></html>";
const PORTAL_PAGE = { status: 200, headers: { "Content-Type": "text/html" }, body: PORTAL_HTML };

/** Returns the rejections of list, read and write. */
async function collectErrors(syncFolder: SyncFolder) {
  const results = await Promise.allSettled([
    syncFolder.list("/Farm"),
    syncFolder.read(FILE_PATH),
    writeText(syncFolder, FILE_PATH, "new"),
  ]);
  return results.map((result) => (result.status === "rejected" ? result.reason : undefined));
}

async function expectOperationsToFail(syncFolder: SyncFolder, code: string) {
  expect(await collectErrors(syncFolder)).toMatchObject([{ code }, { code }, { code }]);
}

describe.each(HTTP_PROVIDERS)("$name", ({ setUpProvider }) => {
  async function setUpAccountWithFile() {
    const provider = await setUpProvider();
    await writeText(provider.syncFolder, FILE_PATH, "old");
    return provider;
  }

  test.each([
    [401, "unauthorized"],
    [403, "forbidden"],
    [423, "locked"],
    [429, "rateLimited"],
    [500, "serverError"],
    [503, "serverError"],
    [507, "quotaExceeded"],
  ])("status %i fails every operation with %s", async (status, code) => {
    const { server, syncFolder } = await setUpAccountWithFile();
    server.setInterceptor(() => ({ status }));
    await expectOperationsToFail(syncFolder, code);
  });

  test.each([
    ["status 200", PORTAL_PAGE],
    ["status 200 and no Content-Type", { status: 200, body: PORTAL_HTML }],
    ["status 511", { ...PORTAL_PAGE, status: 511 }],
    ["a redirect", { status: 302, headers: { Location: "/portal" } }],
  ])("a captive portal with %s fails every operation", async (_description, response) => {
    const { server, syncFolder } = await setUpAccountWithFile();
    server.setInterceptor(() => response);
    await expectOperationsToFail(syncFolder, "unexpectedResponse");
  });

  test("a redirect sends nothing to the other origin", async () => {
    const { server, syncFolder } = await setUpAccountWithFile();
    const otherServer = stopAfterTest(await startLocalServer(() => ({ status: 201 })));
    server.setInterceptor(() => ({ status: 307, headers: { Location: otherServer.origin } }));
    await collectErrors(syncFolder);
    expect(otherServer.requests).toEqual([]);
  });

  test("a stopped server fails every operation with unreachable", async () => {
    const { server, syncFolder } = await setUpAccountWithFile();
    server.stop();
    await expectOperationsToFail(syncFolder, "unreachable");
  });

  test("errors omit credentials that the server repeats", async () => {
    const { server, syncFolder } = await setUpAccountWithFile();
    const secret = server.requests.at(-1)?.headers.authorization?.split(" ")[1] ?? "";
    server.setInterceptor(() => ({ status: 500, body: `${secret} ${TEST_ACCOUNT.username}` }));
    const errorText = inspect(await collectErrors(syncFolder));
    expect(errorText).not.toContain(secret);
    expect(errorText).not.toContain(TEST_ACCOUNT.username);
  });

  test.each(["/Farm/../a.json", "/Farm\\a.json", "/Farm/a\n.json", "/Farm/\ud83c.json"])(
    "write rejects %j with invalidPath",
    async (filePath) => {
      const { syncFolder } = await setUpProvider();
      await expect(writeText(syncFolder, filePath)).rejects.toMatchObject({ code: "invalidPath" });
    },
  );

  test("a new instance uses the stored credentials", async () => {
    const { createSyncFolder } = await setUpAccountWithFile();
    expect(await readText(createSyncFolder(), FILE_PATH)).toBe("old");
  });

  test("a failed signIn keeps the stored credentials", async () => {
    const { server, syncFolder, signInOptions, createSyncFolder } = await setUpAccountWithFile();
    server.setInterceptor(() => PORTAL_PAGE);
    await expect(syncFolder.signIn(signInOptions)).rejects.toMatchObject({
      code: "unexpectedResponse",
    });
    server.setInterceptor(undefined);
    expect(await readText(createSyncFolder(), FILE_PATH)).toBe("old");
  });

  test("signIn rejects with cancelled when its signal is aborted", async () => {
    const { server, syncFolder, signInOptions } = await setUpProvider();
    const controller = new AbortController();
    server.setInterceptor(() => {
      controller.abort();
      return undefined;
    });
    const result = syncFolder.signIn({ ...signInOptions, signal: controller.signal });
    await expect(result).rejects.toMatchObject({ code: "cancelled" });
  });

  test("signOut removes the credentials while the server is unreachable", async () => {
    const { server, syncFolder } = await setUpAccountWithFile();
    server.stop();
    await syncFolder.signOut();
    await expectOperationsToFail(syncFolder, "unauthorized");
  });
});
