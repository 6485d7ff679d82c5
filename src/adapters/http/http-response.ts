import type { z } from "zod";

import { SyncFolderError, type SyncFolderErrorCode } from "@/services/sync-folder";

import { parseJson } from "../parse-json";
import type { HttpResponse } from "./http-client";

/** 404 is absent because it denotes a missing file only in response to a WebDAV read. */
const ERROR_CODES_BY_STATUS: Readonly<Record<number, SyncFolderErrorCode>> = {
  401: "unauthorized",
  403: "forbidden",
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

/** Throws unless the status is 200 and the body is JSON that matches `schema`. */
export function parseJsonResponse<Value>(response: HttpResponse, schema: z.ZodType<Value>): Value {
  if (response.status !== 200) {
    throw createStatusError(response);
  }
  const value = parseJson(decodeBody(response), schema);
  if (value === undefined) {
    throw createBodyError(response, "the expected JSON fields");
  }
  return value;
}

/** True if a browser would render the response as a page, which every captive portal needs. */
export function isHtmlPage({ headers, body }: HttpResponse): boolean {
  const contentType = headers.get("Content-Type");
  return contentType === null
    ? /^\s*</.test(new TextDecoder().decode(body.subarray(0, CONTENT_SNIFFING_BYTE_COUNT)))
    : /html/i.test(contentType);
}
