import { joinPath } from "@/services/remote-path";

import type { WebDavResource } from "./multistatus";
import type { WebDavClient } from "./webdav-client";

/** No upload, from this or another device, is still running at this age. */
const MAX_TEMPORARY_FILE_AGE_MS = 60 * 60 * 1000;

/** Desktop sync clients ignore the temporary files of office programs: `~$*` or `*.tmp`. */
export function getTemporaryFileName(uuid: string): string {
  return `~$espalier-${uuid}.tmp`;
}

export function isTemporaryFile({ entry }: WebDavResource): boolean {
  return entry.kind === "file" && /^~\$espalier-[\da-f-]{36}\.tmp$/.test(entry.name);
}

export async function deleteTemporaryFile(client: WebDavClient, filePath: string): Promise<void> {
  try {
    await client.deleteFile(filePath);
  } catch {
    // `deleteStaleTemporaryFiles` retries after a later listing.
  }
}

/** Deletes the files that remain when an upload loses its connection or its process. */
export async function deleteStaleTemporaryFiles(
  client: WebDavClient,
  directoryPath: string,
  resources: readonly WebDavResource[],
): Promise<void> {
  await Promise.all(
    resources
      .filter((resource) => isTemporaryFile(resource) && resource.ageMs > MAX_TEMPORARY_FILE_AGE_MS)
      .map(({ entry }) => deleteTemporaryFile(client, joinPath(directoryPath, entry.name))),
  );
}
