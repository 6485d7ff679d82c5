import { SyncFolderError, type SyncFolderErrorCode } from "@/services/sync-folder";

import type { HttpResponse } from "./http-client";

const ERROR_CODES_BY_STATUS: Readonly<Record<number, SyncFolderErrorCode>> = {
  401: "unauthorized",
  403: "forbidden",
  404: "notFound",
  405: "forbidden",
  408: "timeout",
  413: "quotaExceeded",
  414: "invalidPath",
  423: "locked",
  429: "rateLimited",
  507: "quotaExceeded",
  // Network Authentication Required, sent by a captive portal.
  511: "unexpectedResponse",
};

const CONTENT_SNIFFING_BYTE_COUNT = 64;

export function getStatusErrorCode(status: number): SyncFolderErrorCode {
  return ERROR_CODES_BY_STATUS[status] ?? (status >= 500 ? "serverError" : "unexpectedResponse");
}

/** The message omits the response body, which can repeat credentials. */
export function createStatusError(
  { requestLabel, status }: HttpResponse,
  code = getStatusErrorCode(status),
): SyncFolderError {
  return new SyncFolderError(code, `${requestLabel} returned status ${status}`);
}

export function createBodyError(response: HttpResponse, expectedBody: string): SyncFolderError {
  return new SyncFolderError(
    "unexpectedResponse",
    `${response.requestLabel} returned status ${response.status} without ${expectedBody}`,
  );
}

export function decodeBody({ body }: HttpResponse): string {
  return new TextDecoder().decode(body);
}

/** True if a browser would render the response as a page, which every captive portal needs. */
export function isHtmlPage({ headers, body }: HttpResponse): boolean {
  const contentType = headers.get("Content-Type");
  return contentType === null
    ? /^\s*</.test(new TextDecoder().decode(body.subarray(0, CONTENT_SNIFFING_BYTE_COUNT)))
    : /html/i.test(contentType);
}
