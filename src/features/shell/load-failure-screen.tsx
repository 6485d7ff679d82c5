import type { ReactElement } from "react";

import { MIME_TYPES } from "@/exchange/exchange-file";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { NewerStorageFormatError } from "@/store/persistence/document-storage";
import { readRawData } from "@/store/persistence/raw-data";
import { Button } from "@/ui/button";

import { FailureScreen } from "./failure-screen";
import { useShareFile } from "./use-share-file";

type LoadFailureScreenProps = { readonly error: unknown; readonly onRetry: () => void };

export function LoadFailureScreen({ error, onRetry }: LoadFailureScreenProps): ReactElement {
  const { t } = useLocalization();
  const { storage } = useServices();
  const rawDataExport = useShareFile(async () => ({
    fileName: "espalier-raw-data.json",
    mimeType: MIME_TYPES.json,
    bytes: new TextEncoder().encode(await readRawData(storage)),
  }));
  const message =
    error instanceof NewerStorageFormatError
      ? t("shell.loadFailure.newerVersionMessage")
      : t("shell.loadFailure.message");
  return (
    <FailureScreen title={t("shell.loadFailure.title")} message={message} onRetry={onRetry}>
      <Button
        variant="secondary"
        label={t("shell.exportRawData")}
        isBusy={rawDataExport.isSharing}
        onPress={rawDataExport.startSharing}
      />
    </FailureScreen>
  );
}
