import { SyncFolderError } from "@/services/sync-folder";

import { createAdapterOptions } from "../support/adapter-options";
import { countRequests, overrideResponses, setUpWebDav } from "../support/local-providers";
import { readText, writeText } from "../support/text-files";

function setUpWithTimeout(method: string) {
  return setUpWebDav({
    sendRequest: (request) =>
      request.method === method
        ? Promise.reject(new SyncFolderError("timeout", `${method} timed out`))
        : createAdapterOptions().sendRequest(request),
  });
}

test("signIn ignores spaces around the user name", async () => {
  const { syncFolder, signInOptions } = await setUpWebDav();
  const result = syncFolder.signIn({ ...signInOptions, username: `${signInOptions.username} ` });
  await expect(result).resolves.toBeUndefined();
});

test.each([404, 405, 501])("signIn maps status %i to invalidServerUrl", async (status) => {
  const { server, syncFolder, signInOptions } = await setUpWebDav();
  overrideResponses(server, /^PROPFIND/, { status });
  await expect(syncFolder.signIn(signInOptions)).rejects.toMatchObject({
    code: "invalidServerUrl",
  });
});

test("list succeeds on a server that rejects If-None-Match", async () => {
  const { server, syncFolder } = await setUpWebDav();
  server.setInterceptor(({ headers }) => (headers["if-none-match"] ? { status: 400 } : undefined));
  expect(await syncFolder.list("/")).toEqual([]);
});

test("write to an existing directory takes one PUT and one MOVE", async () => {
  const { server, syncFolder } = await setUpWebDav();
  server.requests.length = 0;
  await writeText(syncFolder, "/a.json");
  expect(server.requests.map(({ method }) => method)).toEqual(["PUT", "MOVE"]);
});

test("write creates the parent directory after status 404", async () => {
  const { server, syncFolder } = await setUpWebDav();
  overrideResponses(server, /^PUT/, { status: 404 }, 1);
  await writeText(syncFolder, "/Farm/a.json", "new");
  expect(await readText(syncFolder, "/Farm/a.json")).toBe("new");
});

test("write fails when MOVE returns a multistatus", async () => {
  const { server, syncFolder } = await setUpWebDav();
  overrideResponses(server, /^MOVE/, { status: 207 });
  await expect(writeText(syncFolder, "/a.json")).rejects.toMatchObject({
    code: "unexpectedResponse",
  });
});

test.each(["PUT", "MOVE"])("write deletes its temporary file after a failed %s", async (method) => {
  const { server, syncFolder } = await setUpWebDav();
  overrideResponses(server, new RegExp(`^${method}`), { status: 507 });
  await expect(writeText(syncFolder, "/a.json")).rejects.toMatchObject({ code: "quotaExceeded" });
  const [failedRequest, lastRequest] = server.requests.slice(-2);
  expect(lastRequest?.method).toBe("DELETE");
  expect(lastRequest?.url.href).toBe(failedRequest?.url.href);
});

test("write does not repeat a failed MOVE", async () => {
  const { server, syncFolder } = await setUpWebDav();
  overrideResponses(server, /^MOVE/, { status: 500 });
  await expect(writeText(syncFolder, "/a.json")).rejects.toMatchObject({ code: "serverError" });
  expect(countRequests(server, /^MOVE/)).toBe(1);
});

test.each(["PUT", "MOVE"])("write sends no DELETE after a %s timed out", async (method) => {
  const { server, syncFolder } = await setUpWithTimeout(method);
  await expect(writeText(syncFolder, "/a.json")).rejects.toMatchObject({ code: "timeout" });
  expect(countRequests(server, /^DELETE/)).toBe(0);
});

test("write sends a revoked password only once", async () => {
  const { server, syncFolder } = await setUpWebDav();
  server.appPasswords.clear();
  server.requests.length = 0;
  await expect(writeText(syncFolder, "/a.json")).rejects.toMatchObject({ code: "unauthorized" });
  expect(server.requests).toHaveLength(1);
});
