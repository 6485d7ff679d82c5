import { joinPath, splitPath } from "@/services/remote-path";
import { SyncFolderError, type DirectoryEntry } from "@/services/sync-folder";

import type { HttpResponse } from "../http/http-client";
import { createStatusError } from "../http/http-response";
import { parseMultistatus, type WebDavResource } from "./multistatus";
import { deleteStaleTemporaryFiles, isTemporaryFile } from "./temporary-files";
import type { WebDavClient } from "./webdav-client";

/** Depending on the server: the directory exists, a file has its name, or the name is invalid. */
const AMBIGUOUS_MKCOL_STATUSES = [400, 404, 405, 409];

/** Returns the members in a PROPFIND response, or undefined if its target is not a directory. */
export function parseDirectoryMembers(response: HttpResponse): WebDavResource[] | undefined {
  if (response.status === 404) {
    return undefined;
  }
  if (response.status !== 207) {
    throw createStatusError(response);
  }
  // The target is identified by depth, because a reverse proxy can change the prefix of each href.
  const [target, ...members] = parseMultistatus(response).sort(
    (first, second) => first.segmentCount - second.segmentCount,
  );
  return target?.entry.kind === "directory" ? members : undefined;
}

export async function listDirectory(
  client: WebDavClient,
  directoryPath: string,
): Promise<DirectoryEntry[]> {
  const members = parseDirectoryMembers(await client.findProperties(directoryPath, 1));
  if (members === undefined) {
    throw new SyncFolderError("notFound", `Directory ${directoryPath} does not exist`);
  }
  await deleteStaleTemporaryFiles(client, directoryPath, members);
  return members.filter((member) => !isTemporaryFile(member)).map(({ entry }) => entry);
}

/** Creates `directoryPath` and its missing ancestors, one level at a time. */
export async function createDirectories(
  client: WebDavClient,
  directoryPath: string,
): Promise<void> {
  let currentPath = "/";
  for (const segment of splitPath(directoryPath)) {
    currentPath = joinPath(currentPath, segment);
    await createDirectory(client, currentPath);
  }
}

async function createDirectory(client: WebDavClient, directoryPath: string): Promise<void> {
  const response = await client.makeCollection(directoryPath);
  if (response.status === 201) {
    return;
  }
  if (!AMBIGUOUS_MKCOL_STATUSES.includes(response.status)) {
    throw createStatusError(response);
  }
  if (parseDirectoryMembers(await client.findProperties(directoryPath, 0)) === undefined) {
    throw createStatusError(response, "invalidPath");
  }
}
