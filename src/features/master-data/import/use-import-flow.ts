import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "@/services/services-context";
import { SyncFolderError, type SyncFolderErrorCode } from "@/services/sync-folder";
import { useAppDispatch } from "@/store/hooks";
import {
  createStarterInDirectory,
  importFromDirectory,
  type DirectoryResult,
} from "@/store/master-data/directory-thunks";
import {
  applyWorkbook,
  importWorkbookFile,
  type PlannedImport,
} from "@/store/master-data/import-thunks";
import { StorageWriteError } from "@/store/persistence/storage-engine";
import type { AppThunk } from "@/store/types";

export type ImportSource = "directory" | "pickedFile";

export type ImportState =
  | DirectoryResult
  | { readonly status: "idle" | "running" | "offline" | "storageFailure" | "readFailure" }
  | { readonly status: "providerFailure"; readonly errorCode: SyncFolderErrorCode };

export type ImportFlow = {
  readonly state: ImportState;
  /** The source of the latest attempt. */
  readonly source: ImportSource;
  readonly startImport: (source: ImportSource) => void;
  readonly confirmImport: (plannedImport: PlannedImport) => void;
  readonly createStarter: () => void;
  readonly showSources: () => void;
};

export function useImportFlow(startsFromDirectory: boolean): ImportFlow {
  const dispatch = useAppDispatch();
  const { pickFile, networkMonitor, logger } = useServices();
  const [source, setSource] = useState<ImportSource>("directory");
  const [state, setState] = useState<ImportState>({
    status: startsFromDirectory ? "running" : "idle",
  });

  function showFailure(error: unknown): void {
    logger.logError("Master data import failed", error);
    setState(createFailureState(error, networkMonitor.isOnline()));
  }

  function runStep(thunk: AppThunk<Promise<DirectoryResult>>): void {
    setState({ status: "running" });
    dispatch(thunk).then(setState, showFailure);
  }

  async function importPickedFile(): Promise<void> {
    const file = await pickFile();
    if (file !== undefined) {
      runStep(importWorkbookFile(file));
    }
  }

  function startImport(nextSource: ImportSource): void {
    setSource(nextSource);
    if (nextSource === "directory") {
      runStep(importFromDirectory());
    } else {
      importPickedFile().catch(showFailure);
    }
  }

  const startInitialImport = useEffectEvent(() => {
    if (startsFromDirectory) {
      dispatch(importFromDirectory()).then(setState, showFailure);
    }
  });
  useEffect(() => startInitialImport(), []);

  return {
    state,
    source,
    startImport,
    confirmImport: ({ workbook }) => runStep(applyWorkbook(workbook, { isConfirmed: true })),
    createStarter: () => runStep(createStarterInDirectory()),
    showSources: () => setState({ status: "idle" }),
  };
}

function createFailureState(error: unknown, isOnline: boolean): ImportState {
  if (error instanceof SyncFolderError) {
    return isOnline ? { status: "providerFailure", errorCode: error.code } : { status: "offline" };
  }
  return { status: error instanceof StorageWriteError ? "storageFailure" : "readFailure" };
}
