import { SYNC_TIMEOUT_MS, SyncFolderError } from "@/services/sync-folder";

export type HttpRequest = {
  readonly method: string;
  readonly url: string;
  /** Names the target in error messages. `url` never appears there: it can hold a user name. */
  readonly resourceName: string;
  readonly headers?: Readonly<Record<string, string>>;
  readonly body?: string | Uint8Array;
  readonly signal?: AbortSignal;
};

export type HttpResponse = {
  /** The method and `resourceName` of the request. */
  readonly requestLabel: string;
  /** A browser reports a redirect as status 0. */
  readonly status: number;
  readonly headers: Headers;
  readonly body: Uint8Array;
};

/** Resolves for every status. Rejects with code "unreachable", "timeout" or "cancelled". */
export type SendRequest = (request: HttpRequest) => Promise<HttpResponse>;

export function createFormPost(
  fields: Readonly<Record<string, string>>,
): Pick<HttpRequest, "method" | "headers" | "body"> {
  return {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams(fields).toString(),
  };
}

/** `timeoutMs` covers the request and the complete response body. */
export async function sendHttpRequest(
  request: HttpRequest,
  timeoutMs = SYNC_TIMEOUT_MS,
): Promise<HttpResponse> {
  const requestLabel = `${request.method} ${request.resourceName}`;
  const timeout = new AbortController();
  const timeoutId = setTimeout(() => timeout.abort(), timeoutMs);
  const signal = AbortSignal.any([timeout.signal, ...(request.signal ? [request.signal] : [])]);
  try {
    // On Android, aborting expo/fetch does not reject a pending read of the body.
    const response = await Promise.race([fetchResponse(request, signal), rejectOnAbort(signal)]);
    return { ...response, requestLabel };
  } catch (cause) {
    if (request.signal?.aborted) {
      throw new SyncFolderError("cancelled", `${requestLabel} was aborted`);
    }
    if (timeout.signal.aborted) {
      throw new SyncFolderError("timeout", `${requestLabel} timed out after ${timeoutMs} ms`);
    }
    throw new SyncFolderError("unreachable", `${requestLabel} had a network error`, { cause });
  } finally {
    clearTimeout(timeoutId);
  }
}

async function fetchResponse(
  { method, url, headers, body }: HttpRequest,
  signal: AbortSignal,
): Promise<Omit<HttpResponse, "requestLabel">> {
  const response = await fetch(url, {
    method,
    // expo/fetch ignores the `cache` option.
    headers: { "Cache-Control": "no-store", ...headers },
    body: body as BodyInit | undefined,
    // A session cookie would take precedence over the Authorization header.
    credentials: "omit",
    // Following a redirect could pass credentials or records to another origin.
    redirect: "manual",
    signal,
  });
  const responseBody = new Uint8Array(await response.arrayBuffer());
  assertCompleteBody(responseBody, response.headers);
  return { status: response.status, headers: response.headers, body: responseBody };
}

/** On Android, expo/fetch resolves with a partial body when the connection breaks. */
function assertCompleteBody(body: Uint8Array, headers: Headers): void {
  const contentLength = Number(headers.get("Content-Length"));
  if (!headers.has("Content-Encoding") && body.length < contentLength) {
    throw new Error(`Received ${body.length} bytes, but Content-Length is ${contentLength}`);
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("signal was aborted")));
  });
}
