import type { AppServices } from "@/services/app-services";
import { SyncFolderError, type SyncFolder } from "@/services/sync-folder";

import type { RootState } from "../root-reducer";
import { selectSyncLink } from "./sync-slice";

export type LinkedDirectory = { readonly syncFolder: SyncFolder; readonly directoryPath: string };

/** Throws code "unauthorized" if the device is not linked or this build lacks the linked provider. */
export function getLinkedDirectory(
  state: RootState,
  { syncProviders }: Pick<AppServices, "syncProviders">,
): LinkedDirectory {
  const link = selectSyncLink(state);
  const provider = syncProviders.find(({ id }) => id === link?.providerId);
  if (link === undefined || provider === undefined) {
    throw new SyncFolderError("unauthorized", `No provider for providerId "${link?.providerId}"`);
  }
  return { syncFolder: provider.syncFolder, directoryPath: link.directoryPath };
}
