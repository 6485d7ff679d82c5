import type { HttpRequest, HttpResponse, SendRequest } from "../http/http-client";
import { getErrorTag } from "./dropbox-errors";
import type { DropboxOptions } from "./dropbox-options";
import { requestAccessToken } from "./dropbox-tokens";

/** The delay before each retry, unless the response has a Retry-After header. */
const DEFAULT_RETRY_DELAYS_MS = [1000, 2000];

/** With a longer Retry-After the request fails at once, so that a send does not appear stuck. */
const MAX_RETRY_DELAY_MS = 15_000;

type Session = { readonly refreshToken: string; readonly accessToken: Promise<string> };

/** Returns a `SendRequest` that adds the access token, refreshes it and retries rate limits. */
export function createDropboxClient(
  loadRefreshToken: () => Promise<string>,
  options: DropboxOptions,
): SendRequest {
  // An access token can exceed the value limit of secure storage, so it is kept in memory only.
  let cachedSession: Session | undefined;

  /** Concurrent requests share one session, and so one refresh. */
  async function getSession(): Promise<Session> {
    const refreshToken = await loadRefreshToken();
    if (cachedSession?.refreshToken !== refreshToken) {
      cachedSession = { refreshToken, accessToken: requestAccessToken(refreshToken, options) };
    }
    return cachedSession;
  }

  function invalidateSession(session: Session): void {
    if (cachedSession === session) {
      cachedSession = undefined;
    }
  }

  async function sendWithAccessToken(request: HttpRequest): Promise<HttpResponse> {
    const session = await getSession();
    const accessToken = await session.accessToken.catch((error: unknown) => {
      invalidateSession(session);
      throw error;
    });
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    const response = await options.sendRequest({ ...request, headers });
    if (response.status === 401) {
      invalidateSession(session);
    }
    return response;
  }

  async function sendWithRefresh(request: HttpRequest): Promise<HttpResponse> {
    const response = await sendWithAccessToken(request);
    return response.status === 401 ? sendWithAccessToken(request) : response;
  }

  return async function sendWithRetries(request) {
    let response = await sendWithRefresh(request);
    for (const defaultDelayMs of DEFAULT_RETRY_DELAYS_MS) {
      const delayMs = Number(response.headers.get("Retry-After")) * 1000 || defaultDelayMs;
      if (!isRetryable(response) || delayMs > MAX_RETRY_DELAY_MS) {
        break;
      }
      await options.waitBeforeRetry(delayMs);
      response = await sendWithRefresh(request);
    }
    return response;
  };
}

function isRetryable(response: HttpResponse): boolean {
  if (response.status === 409) {
    return getErrorTag(response) === "too_many_write_operations";
  }
  return response.status === 429 || response.status >= 500;
}
