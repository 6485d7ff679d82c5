import { getParentPath, joinPath } from "@/services/remote-path";
import { hasSyncErrorCode, type SyncFolder } from "@/services/sync-folder";

import { createBodyError, createStatusError, isHtmlPage } from "../http/http-response";
import { deleteTemporaryFile, getTemporaryFileName } from "./temporary-files";
import {
  createWebDavClient,
  type WebDavAccount,
  type WebDavClient,
  type WebDavDependencies,
} from "./webdav-client";
import { createDirectories, listDirectory } from "./webdav-directories";

/** RFC 4918 specifies 409. Some versions of Nextcloud and rclone respond with 404. */
const MISSING_PARENT_STATUSES = [404, 409];

/** Excludes 200, the status of a captive portal, and 207, which reports a failure. */
const MOVE_SUCCESS_STATUSES = [201, 204];

export function createWebDavFileOperations(
  loadAccount: () => Promise<WebDavAccount>,
  dependencies: WebDavDependencies,
): Pick<SyncFolder, "list" | "read" | "write"> {
  async function createClient(): Promise<WebDavClient> {
    return createWebDavClient(await loadAccount(), dependencies);
  }

  return {
    list: async (directoryPath) => listDirectory(await createClient(), directoryPath),
    read: async (filePath) => readFile(await createClient(), filePath),
    // An interrupted PUT to `filePath` itself would leave a truncated file on some servers.
    write: async (filePath, bytes) => {
      const client = await createClient();
      const temporaryName = getTemporaryFileName(dependencies.createUuid());
      const temporaryPath = joinPath(getParentPath(filePath), temporaryName);
      await uploadTemporaryFile(client, temporaryPath, bytes);
      await commitTemporaryFile(client, temporaryPath, filePath);
    },
  };
}

async function readFile(client: WebDavClient, filePath: string): Promise<Uint8Array> {
  const response = await client.getFile(filePath);
  if (response.status === 404) {
    throw createStatusError(response, "notFound");
  }
  if (response.status !== 200) {
    throw createStatusError(response);
  }
  if (isHtmlPage(response)) {
    throw createBodyError(response, "file content: the body is an HTML page");
  }
  return response.body;
}

async function uploadTemporaryFile(
  client: WebDavClient,
  temporaryPath: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    let response = await client.putFile(temporaryPath, bytes);
    if (MISSING_PARENT_STATUSES.includes(response.status)) {
      await createDirectories(client, getParentPath(temporaryPath));
      response = await client.putFile(temporaryPath, bytes);
    }
    if (response.status < 200 || response.status >= 300) {
      throw createStatusError(response);
    }
  } catch (error) {
    // A further request would double the timeout, or count as another failed login.
    if (!hasSyncErrorCode(error, "timeout") && !hasSyncErrorCode(error, "unauthorized")) {
      await deleteTemporaryFile(client, temporaryPath);
    }
    throw error;
  }
}

/**
 * rclone deletes the destination of a MOVE whose source is missing. The MOVE is therefore never
 * repeated, and its source is kept if no response arrives: the request may still be in transit.
 */
async function commitTemporaryFile(
  client: WebDavClient,
  temporaryPath: string,
  filePath: string,
): Promise<void> {
  const response = await client.moveFile(temporaryPath, filePath);
  if (!MOVE_SUCCESS_STATUSES.includes(response.status)) {
    await deleteTemporaryFile(client, temporaryPath);
    throw createStatusError(response);
  }
}
