// Runs expo-auth-session and expo-web-browser with only their native bindings replaced.
import { act, screen } from "expo-router/testing-library";
import { AppState, Linking, Platform } from "react-native";

import { openLoginPage, requestAuthorization } from "@/adapters/native/auth-session";
import { createSyncProviders } from "@/adapters/sync-providers";
import { parseWebDavUrl } from "@/adapters/webdav/server-url";
import { createMemoryStorage } from "@dev/fakes/memory-storage";
import { renderApp } from "@test/support/render-app";

const AUTHORIZATION_REQUEST = {
  authorizationUrl: "https://provider.test/authorize",
  clientId: "test-app-key",
  scopes: ["read", "write"],
  extraParams: { token_access_type: "offline" },
};

// jest-expo fills this binding with mock functions.
const nativeBrowser = jest.requireActual("expo-web-browser/build/ExpoWebBrowser").default;

type BrowserWindow = { url: URL; close: () => void; redirect: (url: string) => void };

/** Resolves when the app opens the browser, to the actions that the user has there. */
function waitForBrowser() {
  return new Promise<BrowserWindow>((resolveWindow) => {
    if (Platform.OS === "android") {
      nativeBrowser.openBrowserAsync.mockImplementation(async (url: string) => {
        resolveWindow({
          url: new URL(url),
          close: () => jest.mocked(AppState).addEventListener.mock.lastCall?.[1]("active"),
          redirect: (redirectUrl) =>
            jest.mocked(Linking).addEventListener.mock.lastCall?.[1]({ url: redirectUrl }),
        });
        return { type: "opened" };
      });
    } else {
      nativeBrowser.openAuthSessionAsync.mockImplementation(
        (url: string) =>
          new Promise((resolveSession) => {
            resolveWindow({
              url: new URL(url),
              close: () => resolveSession({ type: "cancel" }),
              redirect: (redirectUrl) => resolveSession({ type: "success", url: redirectUrl }),
            });
          }),
      );
    }
  });
}

/** Without `redirectParameters`, the user closes the browser. */
async function runAuthorization(redirectParameters?: Record<string, string>) {
  const userAction = waitForBrowser().then(({ url, close, redirect }) => {
    const query = Object.fromEntries(url.searchParams);
    if (redirectParameters !== undefined) {
      const parameters = new URLSearchParams({ state: query.state ?? "", ...redirectParameters });
      redirect(`${query.redirect_uri}?${parameters}`);
    }
    close();
    return query;
  });
  return { grant: await requestAuthorization(AUTHORIZATION_REQUEST), query: await userAction };
}

describe("requestAuthorization", () => {
  test("requests an authorization code with PKCE", async () => {
    const { query } = await runAuthorization({ code: "code-1" });
    expect(query).toMatchObject({
      client_id: "test-app-key",
      response_type: "code",
      code_challenge_method: "S256",
      scope: "read write",
      token_access_type: "offline",
    });
  });

  test("returns the code with its verifier and redirect URI", async () => {
    const { grant, query } = await runAuthorization({ code: "code-1" });
    expect(grant).toEqual({
      code: "code-1",
      codeVerifier: expect.stringMatching(/^\w{43,128}$/),
      redirectUri: query.redirect_uri,
    });
  });

  test.each([
    ["a closed browser", "cancelled", undefined],
    ["denied access", "cancelled", { error: "access_denied" }],
    ["a wrong state", "unauthorized", { code: "code-1", state: "wrong" }],
  ])("rejects %s with %s", async (_description, code, redirectParameters) => {
    await expect(runAuthorization(redirectParameters)).rejects.toMatchObject({ code });
  });
});

test("the close signal of openLoginPage dismisses the browser only on iOS", async () => {
  nativeBrowser.dismissBrowser.mockClear();
  const controller = new AbortController();
  const browser = waitForBrowser();
  const result = openLoginPage("https://cloud.test/login", controller.signal);
  const { close } = await browser;
  controller.abort();
  expect(nativeBrowser.dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  expect(nativeBrowser.dismissBrowser).not.toHaveBeenCalled();
  close();
  await result;
});

describe("incoming URLs", () => {
  test.each([
    ["app.espalier.mobile://oauth-redirect?code=1&state=2", "/sync"],
    ["app.espalier.mobile://harvest", "/harvest"],
  ])("%s on /sync results in %s", async (url, expectedPathname) => {
    const addEventListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");
    await renderApp({ initialUrl: "/sync" });
    const handleUrl = addEventListener.mock.lastCall?.[1] as (event: object) => Promise<void>;
    await act(() => handleUrl({ url }));
    expect(screen).toHavePathname(expectedPathname);
  });

  test("a sign-in redirect that starts the app opens the first tab", async () => {
    await renderApp({ initialUrl: "/oauth-redirect?code=1" });
    expect(screen).toHavePathname("/");
  });
});

test.each([
  ["", ["nextcloud", "webdav"]],
  ["test-app-key", ["nextcloud", "dropbox", "webdav"]],
])("createSyncProviders with app key %j returns %j", (appKey, expectedIds) => {
  process.env.EXPO_PUBLIC_DROPBOX_APP_KEY = appKey;
  const providers = createSyncProviders({
    credentialStorage: createMemoryStorage(),
    allowsHttp: false,
  });
  expect(providers.map(({ id }) => id)).toEqual(expectedIds);
});

test("parseWebDavUrl rejects a host that Expo's URL leaves non-ASCII", () => {
  expect(() => parseWebDavUrl("müller.test", false)).toThrow("host of serverUrl is not ASCII");
});
