import { expect, test as baseTest, type JSHandle } from "@playwright/test";

import type { SyncFolder } from "@/services/sync-folder";
import { TEST_ACCOUNT } from "@dev/servers/test-account";

import { PREVIEW_DIRECTORY } from "../scripts/preview-server";
import { startApacheServer } from "./support/apache-server";

/** `syncFolder` is the WebDAV adapter of the browser preview, which Apache serves. */
const test = baseTest.extend<{ syncFolder: JSHandle<SyncFolder | undefined> }>({
  syncFolder: async ({ page }, runTest) => {
    const server = await startApacheServer({ appDirectory: PREVIEW_DIRECTORY });
    try {
      await page.goto(`${server.origin}/sync`);
      await page.waitForFunction(() => "devControls" in globalThis);
      await runTest(
        await page.evaluateHandle(
          () => devControls.services.syncProviders.find(({ id }) => id === "webdav")?.syncFolder,
        ),
      );
    } finally {
      await server.stop();
    }
  },
});

test("the browser preview writes, lists and reads a file", async ({ syncFolder }) => {
  const result = await syncFolder.evaluate(async (adapter, account) => {
    await adapter?.signIn({ ...account, serverUrl: `${location.origin}/dav` });
    await adapter?.write("/Mühle Süd/a.json", new TextEncoder().encode("Äpfel"));
    return {
      entries: await adapter?.list("/Mühle Süd"),
      text: new TextDecoder().decode(await adapter?.read("/Mühle Süd/a.json")),
    };
  }, TEST_ACCOUNT);
  expect(result).toMatchObject({ entries: [{ name: "a.json" }], text: "Äpfel" });
});

test("the browser preview reports a wrong password as unauthorized", async ({ syncFolder }) => {
  const errorCode = await syncFolder.evaluate(
    (adapter, username) =>
      adapter
        ?.signIn({ serverUrl: `${location.origin}/dav`, username, password: "wrong" })
        .catch((error) => error.code),
    TEST_ACCOUNT.username,
  );
  expect(errorCode).toBe("unauthorized");
});
