import type { AppServices } from "@/services/app-services";
import { hasSyncErrorCode, SyncFolderError } from "@/services/sync-folder";

import type { SendRequest } from "../http/http-client";
import type { OpenLoginPage } from "../sign-in-browser";
import { createInterruptibleTimer } from "./interruptible-timer";
import { pollLoginGrant, startLoginFlow, type LoginGrant } from "./login-requests";

const POLL_INTERVAL_MS = 2000;
const POLL_TOKEN_LIFETIME_MS = 20 * 60 * 1000;

/** The system can suspend the app's network access while the browser is in the foreground. */
const TRANSIENT_ERROR_CODES = ["unreachable", "timeout", "rateLimited", "serverError"] as const;

export type LoginFlowDependencies = Pick<AppServices, "appStateMonitor" | "getCurrentTime"> & {
  readonly sendRequest: SendRequest;
  readonly openLoginPage: OpenLoginPage;
  readonly pollIntervalMs?: number;
};

/** Runs Nextcloud's Login Flow v2. `baseUrl` ends with a slash. */
export async function runLoginFlow(
  baseUrl: string,
  dependencies: LoginFlowDependencies,
  signal?: AbortSignal,
): Promise<LoginGrant> {
  const { sendRequest, openLoginPage, appStateMonitor, getCurrentTime } = dependencies;
  const flow = await startLoginFlow(baseUrl, sendRequest, signal);
  const expiryTime = getCurrentTime().getTime() + POLL_TOKEN_LIFETIME_MS;

  const pollTimer = createInterruptibleTimer(dependencies.pollIntervalMs ?? POLL_INTERVAL_MS);
  const unsubscribe = appStateMonitor.subscribe(pollTimer.interrupt);
  signal?.addEventListener("abort", pollTimer.interrupt);

  let browserError: unknown;
  const browserController = new AbortController();
  void openLoginPage(flow.loginUrl, browserController.signal)
    .then(() => (browserError = new SyncFolderError("cancelled", "The browser was closed")))
    .catch((error: unknown) => (browserError = error))
    .finally(pollTimer.interrupt);

  try {
    while (getCurrentTime().getTime() < expiryTime) {
      // The user closes the browser after granting access too, so one more poll must follow.
      const isLastPoll = browserError !== undefined;
      const grant = await pollLoginGrant(flow, sendRequest, signal).catch((error: unknown) => {
        if (isLastPoll || !TRANSIENT_ERROR_CODES.some((code) => hasSyncErrorCode(error, code))) {
          throw error;
        }
      });
      if (grant !== undefined) {
        return grant;
      }
      if (isLastPoll) {
        throw browserError;
      }
      await pollTimer.wait();
    }
    throw new SyncFolderError(
      "timeout",
      `The poll token expired after ${POLL_TOKEN_LIFETIME_MS} ms`,
    );
  } finally {
    unsubscribe();
    signal?.removeEventListener("abort", pollTimer.interrupt);
    browserController.abort();
  }
}
