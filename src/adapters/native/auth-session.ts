import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { dismissAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { SIGN_IN_REDIRECT_PATH } from "@/services/sign-in-redirect";
import { SyncFolderError } from "@/services/sync-folder";

import type { AuthorizationGrant, AuthorizationRequest } from "../sign-in-browser";

/**
 * On Android, `openBrowserAsync` resolves as soon as the browser opens. An auth session lasts
 * until the app returns to the foreground there, and until its sheet closes on iOS.
 */
export async function openLoginPage(url: string, closeSignal: AbortSignal): Promise<void> {
  await runAuthSession(() => openAuthSessionAsync(url, getRedirectUri()), closeSignal);
}

export async function requestAuthorization(
  { authorizationUrl, clientId, scopes, extraParams }: AuthorizationRequest,
  signal?: AbortSignal,
): Promise<AuthorizationGrant> {
  const redirectUri = getRedirectUri();
  const request = new AuthRequest({ clientId, redirectUri, scopes: [...scopes], extraParams });
  const result = await runAuthSession(
    () => request.promptAsync({ authorizationEndpoint: authorizationUrl }),
    signal,
  );
  if (result.type === "success" && result.params.code && request.codeVerifier) {
    return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
  }
  if (result.type === "error" && result.error?.code !== "access_denied") {
    throw new SyncFolderError("unauthorized", `Authorization failed with "${result.error?.code}"`);
  }
  throw new SyncFolderError("cancelled", `Authorization ended with result type "${result.type}"`);
}

async function runAuthSession<Result>(
  startSession: () => Promise<Result>,
  closeSignal: AbortSignal | undefined,
): Promise<Result> {
  closeSignal?.addEventListener("abort", closeBrowser);
  try {
    return await startSession();
  } catch (cause) {
    throw new SyncFolderError("unreachable", "The auth session failed to start", { cause });
  } finally {
    closeSignal?.removeEventListener("abort", closeBrowser);
  }
}

function closeBrowser(): void {
  // On Android only the user can close a Custom Tab, and `dismissAuthSession` throws.
  if (Platform.OS !== "android") {
    dismissAuthSession();
  }
}

function getRedirectUri(): string {
  return makeRedirectUri({ path: SIGN_IN_REDIRECT_PATH });
}
