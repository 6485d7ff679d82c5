import type { AppServices } from "@/services/app-services";
import {
  hasSyncErrorCode,
  SyncFolderError,
  type DirectoryEntry,
  type SyncFolder,
} from "@/services/sync-folder";

import type { RootState } from "../root-reducer";
import { selectSyncLink, type SyncLink } from "./sync-slice";

export type LinkedDirectory = { readonly syncFolder: SyncFolder; readonly directoryPath: string };

/** Throws code "unauthorized" if the device is not linked or this build lacks the linked provider. */
export function getLinkedDirectory(
  state: RootState,
  services: Pick<AppServices, "syncProviders">,
): LinkedDirectory {
  return resolveLink(selectSyncLink(state), services);
}

export function resolveLink(
  link: SyncLink | undefined,
  { syncProviders }: Pick<AppServices, "syncProviders">,
): LinkedDirectory {
  const provider = syncProviders.find(({ id }) => id === link?.providerId);
  if (link === undefined || provider === undefined) {
    throw new SyncFolderError("unauthorized", `No provider for providerId "${link?.providerId}"`);
  }
  return { syncFolder: provider.syncFolder, directoryPath: link.directoryPath };
}

/** A missing directory counts as empty, because the first write creates it. */
export async function listDirectory({
  syncFolder,
  directoryPath,
}: LinkedDirectory): Promise<DirectoryEntry[]> {
  try {
    return await syncFolder.list(directoryPath);
  } catch (error) {
    if (hasSyncErrorCode(error, "notFound")) {
      return [];
    }
    throw error;
  }
}

export type FileEntry = Extract<DirectoryEntry, { kind: "file" }>;

export async function listFiles(directory: LinkedDirectory): Promise<FileEntry[]> {
  return (await listDirectory(directory)).filter((entry) => entry.kind === "file");
}
