import { listActivePrimaryPlots } from "@/domain/primary-plot";
import { MASTER_DATA_FILE_NAME, type ExchangeFile } from "@/exchange/exchange-file";
import { buildMasterDataWorkbook } from "@/exchange/master-data-workbook/build-master-data-workbook";
import { joinPath } from "@/services/remote-path";

import { selectMasterDataIndex } from "../records/record-selectors";
import { getAppLanguage } from "../settings/app-language";
import { getLinkedDirectory, listDirectory } from "../sync/linked-directory";
import type { AppThunk } from "../types";
import { importWorkbookFile, type ImportResult } from "./import-thunks";
import { selectMasterData } from "./master-data-slice";

export type DirectoryResult =
  | ImportResult
  | { readonly status: "fileNotFound" | "starterCreated"; readonly directoryPath: string };

/** Imports masterdata.xlsx of the linked directory. A provider failure rejects the promise. */
export function importFromDirectory(): AppThunk<Promise<DirectoryResult>> {
  return (dispatch, getState, services) =>
    services.syncMutex.runExclusive(async (): Promise<DirectoryResult> => {
      const directory = getLinkedDirectory(getState(), services);
      const { syncFolder, directoryPath } = directory;
      const entry = (await listDirectory(directory))
        .filter((candidate) => candidate.kind === "file")
        .find(({ name }) => name.toLowerCase() === MASTER_DATA_FILE_NAME);
      if (entry === undefined) {
        return { status: "fileNotFound", directoryPath };
      }
      return dispatch(
        importWorkbookFile({
          byteCount: entry.byteCount,
          fileVersion: entry.version,
          readBytes: () => syncFolder.read(joinPath(directoryPath, entry.name)),
        }),
      );
    });
}

/** Writes the starter workbook to the linked directory. An existing workbook is imported instead. */
export function createStarterInDirectory(): AppThunk<Promise<DirectoryResult>> {
  return async (dispatch, getState, services) => {
    // Building comes first, so that the write follows the existence check without delay.
    const { fileName, bytes } = await dispatch(buildStarterWorkbook());
    const result = await dispatch(importFromDirectory());
    if (result.status !== "fileNotFound") {
      return result;
    }
    const { syncFolder, directoryPath } = getLinkedDirectory(getState(), services);
    await syncFolder.write(joinPath(directoryPath, fileName), bytes);
    return { status: "starterCreated", directoryPath };
  };
}

export function buildStarterWorkbook(): AppThunk<Promise<ExchangeFile>> {
  return (_dispatch, getState, services) => {
    const state = getState();
    // With both copies of a plot that two devices added, an import would make them separate land.
    const plots = listActivePrimaryPlots(selectMasterDataIndex(state));
    return buildMasterDataWorkbook(
      { ...selectMasterData(state), plots },
      getAppLanguage(state.settings, services),
    );
  };
}
