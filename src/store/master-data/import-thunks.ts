import { planImport, type ImportSummary } from "@/domain/master-data-import";
import { MAX_FILE_BYTE_COUNT } from "@/exchange/master-data-workbook/file-checks";
import {
  parseMasterDataWorkbook,
  type ParsedWorkbook,
  type RejectedWorkbook,
} from "@/exchange/master-data-workbook/parse-master-data-workbook";
import { getLocalization } from "@/i18n/localization";
import type { PickedFile } from "@/services/app-services";

import { runTransaction } from "../persistence/transaction";
import { getAppLanguage } from "../settings/app-language";
import type { AppThunk } from "../types";
import {
  importRecorded,
  masterDataMerged,
  selectMasterData,
  type LastImport,
} from "./master-data-slice";

type FileVersion = Pick<LastImport, "fileVersion">;

export type PlannedImport = {
  readonly workbook: ParsedWorkbook & FileVersion;
  readonly summary: ImportSummary;
};

/** Only "imported" has changed the state. */
export type ImportResult =
  | RejectedWorkbook
  | ({ readonly status: "needsConfirmation" } & PlannedImport)
  | ({ readonly status: "imported" } & PlannedImport);

/** Rejects if `file` cannot be read or the state cannot be stored. An oversize file is not read. */
export function importWorkbookFile(
  file: Pick<PickedFile, "byteCount" | "readBytes"> & FileVersion,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, services) => {
    if (file.byteCount > MAX_FILE_BYTE_COUNT) {
      return { status: "invalidFile", errorCode: "tooLarge" };
    }
    const workbook = parseMasterDataWorkbook(
      await file.readBytes(),
      getLocalization(getAppLanguage(getState().settings, services)),
      services.getCurrentTime().getFullYear(),
    );
    if (workbook.status !== "valid") {
      return workbook;
    }
    return dispatch(
      applyWorkbook({ ...workbook, fileVersion: file.fileVersion }, { isConfirmed: false }),
    );
  };
}

/** Plans inside the transaction, because a send can change master data while the grower decides. */
export function applyWorkbook(
  workbook: PlannedImport["workbook"],
  { isConfirmed }: { readonly isConfirmed: boolean },
): AppThunk<Promise<ImportResult>> {
  return runTransaction((dispatch, getState, now): ImportResult => {
    const { revisedItems, summary } = planImport(
      selectMasterData(getState()),
      workbook.masterData,
      now,
    );
    if (!isConfirmed && Object.values(summary).some((changes) => changes.isMostlyDeactivated)) {
      return { status: "needsConfirmation", workbook, summary };
    }
    dispatch(masterDataMerged(revisedItems));
    dispatch(importRecorded({ importedAt: now.toISOString(), fileVersion: workbook.fileVersion }));
    return { status: "imported", workbook, summary };
  });
}
