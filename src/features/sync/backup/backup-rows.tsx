import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon";
import { useState, type ReactElement } from "react";

import type { DeviceFile } from "@/exchange/device-file/device-file";
import type { DeviceFileErrorCode } from "@/exchange/device-file/device-file-codec";
import { useShareFile } from "@/features/shell";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectToday } from "@/store/session-slice";
import { createBackup, readBackup, restoreBackup } from "@/store/sync/backup-thunks";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Spinner } from "@/ui/spinner";
import { Text } from "@/ui/text";
import { showToast } from "@/ui/toast";

import { StoreWriteSheet } from "../store-write-sheet";

export function BackupRows(): ReactElement {
  const { t } = useLocalization();
  const { pickFile, logger } = useServices();
  const dispatch = useAppDispatch();
  const { isSharing, startSharing } = useShareFile(() => dispatch(createBackup()));
  const [isReading, setIsReading] = useState(false);
  const [backup, setBackup] = useState<DeviceFile>();

  function showReadError(errorCode: DeviceFileErrorCode | "readFailed"): void {
    showToast({
      kind: "error",
      title: t("backup.errorTitle"),
      message: t(`backup.errors.${errorCode}`),
    });
  }

  async function pickBackup(): Promise<void> {
    const pickedFile = await pickFile();
    const result = pickedFile && (await readBackup(pickedFile));
    if (result?.isValid === false) {
      showReadError(result.errorCode);
    } else {
      setBackup(result?.file);
    }
  }

  function startRestore(): void {
    setIsReading(true);
    void pickBackup()
      .catch((error: unknown) => {
        logger.logError("Reading a backup failed", error);
        showReadError("readFailed");
      })
      .finally(() => setIsReading(false));
  }

  return (
    <>
      <ListRow
        title={t("backup.save")}
        subtitle={t("backup.saveDescription")}
        trailing={isSharing && <Spinner />}
        onPress={isSharing ? undefined : startSharing}
      />
      <ListRow
        title={t("backup.restore")}
        subtitle={t("backup.restoreDescription")}
        trailing={isReading && <Spinner />}
        onPress={isReading ? undefined : startRestore}
      />
      {backup && <RestoreBackupSheet backup={backup} onClose={() => setBackup(undefined)} />}
    </>
  );
}

type RestoreBackupSheetProps = { readonly backup: DeviceFile; readonly onClose: () => void };

function RestoreBackupSheet({ backup, onClose }: RestoreBackupSheetProps): ReactElement {
  const { t, formatTimestamp } = useLocalization();
  const today = useAppSelector(selectToday);
  return (
    <StoreWriteSheet
      icon={FileImportIcon}
      tone="info"
      title={t("backup.confirmTitle")}
      message={t("backup.confirmMessage")}
      confirmLabel={t("backup.confirm")}
      successTitle={t("backup.restored")}
      thunk={restoreBackup(backup)}
      onClose={onClose}
    >
      <Card variant="filled">
        <Text variant="bodyLarge" weight="medium">
          {joinDetails(backup.profile.name, backup.deviceLabel)}
        </Text>
        <Text color="textSecondary">
          {joinDetails(
            t("terms.count.entries", { count: Object.keys(backup.records).length }),
            formatTimestamp(backup.writtenAt, today),
          )}
        </Text>
      </Card>
    </StoreWriteSheet>
  );
}
