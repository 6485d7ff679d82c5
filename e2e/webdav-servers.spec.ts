import { mkdir, readdir, readFile, utimes, writeFile } from "node:fs/promises";
import { request as createHttpRequest } from "node:http";
import path from "node:path";

import { expect, test as baseTest } from "@playwright/test";

import type { HttpRequest, SendRequest } from "@/adapters/http/http-client";
import { decodeBody } from "@/adapters/http/http-response";
import { getTemporaryFileName } from "@/adapters/webdav/temporary-files";
import { createWebDavClient, formatBasicAuthorization } from "@/adapters/webdav/webdav-client";
import { createWebDavProvider } from "@/adapters/webdav/webdav-provider";
import { SyncFolderError, type SyncFolder } from "@/services/sync-folder";
import { createAdapterOptions } from "@test/adapters/support/adapter-options";
import { SYNC_FOLDER_CONTRACT } from "@test/adapters/support/sync-folder-contract";
import { getFileEntry, readText, writeText } from "@test/adapters/support/text-files";

import { startApacheServer } from "./support/apache-server";
import { startRcloneServer } from "./support/rclone-server";

type WebDavServer = Awaited<ReturnType<typeof startApacheServer>>;

const LOCK_BODY =
  '<?xml version="1.0"?><lockinfo xmlns="DAV:"><lockscope><exclusive/></lockscope>' +
  "<locktype><write/></locktype></lockinfo>";

const { sendRequest, createUuid } = createAdapterOptions();

const test = baseTest.extend<{ serverName: string; server: WebDavServer; syncFolder: SyncFolder }>({
  serverName: ["Apache", { option: true }],
  server: async ({ serverName }, runTest) => {
    const server = await (serverName === "Apache" ? startApacheServer() : startRcloneServer());
    await runTest(server);
    await server.stop();
  },
  syncFolder: async ({ server }, runTest) => runTest(await signIn(server)),
});

async function signIn(server: WebDavServer, overrides: { sendRequest?: SendRequest } = {}) {
  const { syncFolder } = createWebDavProvider({ ...createAdapterOptions(), ...overrides });
  await syncFolder.signIn({ ...server, serverUrl: server.webdavUrl });
  return syncFolder;
}

/** Sends half of the body and closes the connection. */
function sendPartialRequest({ url, method, headers, body = "" }: HttpRequest) {
  return new Promise<never>((_resolve, reject) => {
    const request = createHttpRequest(url, {
      method,
      headers: { ...headers, "Content-Length": body.length },
    });
    request.on("error", () => reject(new SyncFolderError("unreachable", "Connection closed")));
    request.write(body.slice(0, body.length / 2), () => request.destroy());
  });
}

for (const serverName of ["Apache", "rclone"]) {
  test.describe(`WebDAV on ${serverName}`, () => {
    test.use({ serverName });

    for (const [title, expectBehavior] of Object.entries(SYNC_FOLDER_CONTRACT)) {
      test(`contract: ${title}`, ({ syncFolder }) => expectBehavior(syncFolder));
    }

    test("signIn rejects a wrong password with unauthorized", async ({ server, syncFolder }) => {
      const options = { serverUrl: server.webdavUrl, username: server.username, password: "wrong" };
      await expect(syncFolder.signIn(options)).rejects.toMatchObject({ code: "unauthorized" });
    });

    test("write replaces a file that another program created", async ({ server, syncFolder }) => {
      const localPath = path.join(server.rootDirectory, "Mühle", "a.json");
      await mkdir(path.dirname(localPath));
      await writeFile(localPath, "old");
      await writeText(syncFolder, "/Mühle/a.json", "new");
      expect(await readFile(localPath, "utf8")).toBe("new");
    });

    test("write rejects a parent that is a file with invalidPath", async ({ syncFolder }) => {
      await writeText(syncFolder, "/Farm");
      const result = writeText(syncFolder, "/Farm/a.json");
      await expect(result).rejects.toMatchObject({ code: "invalidPath" });
    });

    test("write to a locked file fails and leaves no temporary file", async ({
      server,
      syncFolder,
    }) => {
      await writeText(syncFolder, "/book.xlsx");
      await fetch(`${server.webdavUrl}book.xlsx`, {
        method: "LOCK",
        headers: { Authorization: formatBasicAuthorization(server.username, server.password) },
        body: LOCK_BODY,
      });
      await expect(writeText(syncFolder, "/book.xlsx")).rejects.toMatchObject({ code: "locked" });
      expect((await readdir(server.rootDirectory)).join()).not.toContain(".tmp");
    });

    test("an interrupted upload keeps the previous content", async ({ server, syncFolder }) => {
      await writeText(syncFolder, "/a.json", "old");
      const interruptedFolder = await signIn(server, {
        sendRequest: (request) =>
          request.method === "PUT" ? sendPartialRequest(request) : sendRequest(request),
      });
      const result = interruptedFolder.write("/a.json", new Uint8Array(200_000));
      await expect(result).rejects.toMatchObject({ code: "unreachable" });
      expect(await readText(syncFolder, "/a.json")).toBe("old");
    });

    test("list deletes a stale temporary file and keeps a recent one", async ({
      server,
      syncFolder,
    }) => {
      const stalePath = path.join(server.rootDirectory, getTemporaryFileName(createUuid()));
      const recentName = getTemporaryFileName(createUuid());
      await writeFile(stalePath, "partial");
      await utimes(stalePath, new Date("2020-01-01"), new Date("2020-01-01"));
      await writeFile(path.join(server.rootDirectory, recentName), "partial");
      expect(await syncFolder.list("/")).toEqual([]);
      expect(await readdir(server.rootDirectory)).toEqual([recentName]);
    });
  });
}

test("version is unchanged when Apache's weak ETag becomes strong", async ({
  server,
  syncFolder,
}) => {
  const account = { ...server, rootUrl: server.webdavUrl };
  const client = createWebDavClient(account, { sendRequest, createUuid });
  const hasWeakEntityTag = async () =>
    decodeBody(await client.findProperties("/", 1)).includes('W/"3-');
  await writeText(syncFolder, "/a.json", "abc");
  // The ETag, which starts with the size, is weak until 1 s after the modification time.
  const modificationTime = new Date(Date.now() + 2000);
  await utimes(path.join(server.rootDirectory, "a.json"), modificationTime, modificationTime);

  const { version } = await getFileEntry(syncFolder, "/", "a.json");
  expect(await hasWeakEntityTag()).toBe(true);
  await expect.poll(hasWeakEntityTag).toBe(false);
  expect((await getFileEntry(syncFolder, "/", "a.json")).version).toBe(version);
});
