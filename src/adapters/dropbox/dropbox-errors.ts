import { z } from "zod";

import { SyncFolderError, type SyncFolderErrorCode } from "@/services/sync-folder";

import type { HttpResponse } from "../http/http-client";
import { decodeBody, getStatusErrorCode } from "../http/http-response";
import { parseJson } from "../parse-json";

const ERROR_CODES_BY_TAG: Readonly<Record<string, SyncFolderErrorCode>> = {
  invalid_grant: "unauthorized",
  not_found: "notFound",
  not_file: "notFound",
  not_folder: "notFound",
  insufficient_space: "quotaExceeded",
  team_folder_insufficient_space: "quotaExceeded",
  member_folder_insufficient_space: "quotaExceeded",
  upload_traffic_limit_reached: "quotaExceeded",
  payload_too_large: "quotaExceeded",
  no_write_permission: "forbidden",
  restricted_content: "forbidden",
  // In mode "overwrite", only a file and a directory with the same path conflict.
  conflict: "invalidPath",
  disallowed_name: "invalidPath",
  malformed_path: "invalidPath",
  locked: "locked",
  too_many_write_operations: "rateLimited",
};

const tagSchema = z.object({ ".tag": z.string() });

/** The token endpoint returns a string. An upload nests its cause in `reason`, others in `path`. */
const errorBodySchema = z.object({
  error: z.union([
    z.string(),
    tagSchema.extend({ path: tagSchema.optional(), reason: tagSchema.optional() }),
  ]),
});

/** Returns the tag that names the cause of a failed request, if the body has one. */
export function getErrorTag(response: HttpResponse): string | undefined {
  const error = parseJson(decodeBody(response), errorBodySchema)?.error;
  return typeof error === "object" ? (error.reason ?? error.path ?? error)[".tag"] : error;
}

export function assertSuccessStatus(response: HttpResponse): void {
  const { requestLabel, status } = response;
  if (status !== 200) {
    const tag = getErrorTag(response) ?? "";
    throw new SyncFolderError(
      ERROR_CODES_BY_TAG[tag] ?? getStatusErrorCode(status),
      `${requestLabel} returned status ${status} with error tag "${tag}"`,
    );
  }
}
