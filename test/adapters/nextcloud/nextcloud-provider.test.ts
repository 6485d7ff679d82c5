import { once } from "node:events";

import { addMinutes } from "date-fns/addMinutes";

import { SyncFolderError } from "@/services/sync-folder";
import { createJsonResponse, type LocalServer } from "@dev/servers/local-server";
import { TEST_ACCOUNT } from "@dev/servers/test-account";

import {
  countRequests,
  grantNextcloudAccess,
  overrideResponses,
  setUpNextcloud,
} from "../support/local-providers";

/** Starts a sign-in whose browser stays open, and resolves once its first poll found no grant. */
async function startPendingSignIn(overrides = {}) {
  const { server, options, signInOptions, createSyncFolder } = await setUpNextcloud();
  const browser = new AbortController();
  const controller = new AbortController();
  const openLoginPage = jest.fn((_url: string, _closeSignal: AbortSignal) =>
    once(browser.signal, "abort"),
  );
  const firstPoll = denyNextPoll(server);
  const syncFolder = createSyncFolder({ openLoginPage, ...overrides });
  const result = syncFolder.signIn({ ...signInOptions, signal: controller.signal });
  await firstPoll;
  const [loginUrl = "", closeSignal] = openLoginPage.mock.lastCall ?? [];
  return {
    server,
    options,
    result,
    closeSignal,
    grantAccess: () => grantNextcloudAccess(loginUrl),
    closeBrowser: () => browser.abort(),
    abortSignIn: () => controller.abort(),
  };
}

function denyNextPoll(server: LocalServer) {
  return new Promise<void>((resolve) => {
    server.setInterceptor(({ url }) => {
      if (!url.pathname.endsWith("/poll")) {
        return undefined;
      }
      server.setInterceptor(undefined);
      resolve();
      return { status: 404 };
    });
  });
}

test("signIn polls at an interval while the browser is open", async () => {
  const { result, grantAccess } = await startPendingSignIn({ pollIntervalMs: 1 });
  await grantAccess();
  await expect(result).resolves.toBeUndefined();
});

test("signIn polls when the app returns to the foreground", async () => {
  const { options, result, grantAccess } = await startPendingSignIn();
  await grantAccess();
  options.emitAppState("foreground");
  await expect(result).resolves.toBeUndefined();
});

test("signIn polls once more after the browser is closed", async () => {
  const { result, grantAccess, closeBrowser } = await startPendingSignIn();
  await grantAccess();
  closeBrowser();
  await expect(result).resolves.toBeUndefined();
});

test("signIn closes the browser after access is granted", async () => {
  const { result, grantAccess, closeSignal } = await startPendingSignIn({ pollIntervalMs: 1 });
  expect(closeSignal?.aborted).toBe(false);
  await grantAccess();
  await result;
  expect(closeSignal?.aborted).toBe(true);
});

test("signIn continues after failed polls while the browser is open", async () => {
  const { server, result, grantAccess } = await startPendingSignIn({ pollIntervalMs: 1 });
  overrideResponses(server, /poll$/, { status: 503 }, 2);
  await grantAccess();
  await expect(result).resolves.toBeUndefined();
});

test("signIn reports the failure of the last poll", async () => {
  const { server, result, closeBrowser } = await startPendingSignIn();
  overrideResponses(server, /poll$/, { status: 503 });
  closeBrowser();
  await expect(result).rejects.toMatchObject({ code: "serverError" });
});

test("closing the browser without granting access cancels signIn", async () => {
  const { result, closeBrowser } = await startPendingSignIn();
  closeBrowser();
  await expect(result).rejects.toMatchObject({ code: "cancelled" });
});

test("aborting the signal while the browser is open cancels signIn", async () => {
  const { result, abortSignIn } = await startPendingSignIn();
  abortSignIn();
  await expect(result).rejects.toMatchObject({ code: "cancelled" });
});

test("signIn times out when the poll token expires", async () => {
  const { options, result } = await startPendingSignIn();
  options.setCurrentTime(addMinutes(options.getCurrentTime(), 20));
  options.emitAppState("foreground");
  await expect(result).rejects.toMatchObject({ code: "timeout" });
});

test("signIn reports a browser that fails to open", async () => {
  const { options, syncFolder, signInOptions } = await setUpNextcloud();
  const error = new SyncFolderError("unreachable", "The auth session failed to start");
  options.openLoginPage.mockRejectedValue(error);
  await expect(syncFolder.signIn(signInOptions)).rejects.toBe(error);
});

test("signIn rejects an address without Nextcloud with invalidServerUrl", async () => {
  const { server, syncFolder } = await setUpNextcloud();
  const result = syncFolder.signIn({ serverUrl: `${server.origin}/shop` });
  await expect(result).rejects.toMatchObject({ code: "invalidServerUrl" });
});

test("signIn stays on the entered origin when the server reports another", async () => {
  const { server, options, syncFolder, signInOptions } = await setUpNextcloud();
  const poll = { token: "token", endpoint: "http://internal.invalid/poll" };
  overrideResponses(
    server,
    /v2$/,
    createJsonResponse(200, { poll, login: "http://internal.invalid/flow" }),
  );
  await expect(syncFolder.signIn(signInOptions)).rejects.toMatchObject({ code: "cancelled" });
  expect(options.openLoginPage.mock.lastCall?.[0]).toBe(`${server.origin}/flow`);
  expect(countRequests(server, /^POST \/poll$/)).toBeGreaterThan(0);
});

test("the user id is requested once", async () => {
  const { server, syncFolder } = await setUpNextcloud();
  await syncFolder.list("/");
  await syncFolder.list("/");
  expect(countRequests(server, /cloud\/user$/)).toBe(1);
});

test("status 404 for the user id is not reported as a missing file", async () => {
  const { server, syncFolder } = await setUpNextcloud();
  overrideResponses(server, /cloud\/user$/, { status: 404 });
  await expect(syncFolder.read("/a.json")).rejects.toMatchObject({ code: "unexpectedResponse" });
});

test("signIn replaces a revoked app password", async () => {
  const { server, syncFolder, signInOptions } = await setUpNextcloud();
  await syncFolder.list("/");
  server.appPasswords.clear();
  await syncFolder.signIn(signInOptions);
  expect(await syncFolder.list("/")).toEqual([]);
});

test("signOut revokes only the app password that signIn created", async () => {
  const { server, syncFolder } = await setUpNextcloud();
  await syncFolder.signOut();
  expect([...server.appPasswords]).toEqual([TEST_ACCOUNT.password]);
});
