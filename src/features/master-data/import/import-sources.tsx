import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon";
import FileSpreadsheetIcon from "@hugeicons/core-free-icons/FileSpreadsheetIcon";
import Folder01Icon from "@hugeicons/core-free-icons/Folder01Icon";
import Share08Icon from "@hugeicons/core-free-icons/Share08Icon";
import type { ReactElement } from "react";

import { MASTER_DATA_FILE_NAME } from "@/exchange/exchange-file";
import { useShareFile } from "@/features/shell";
import { useLocalization } from "@/i18n/use-localization";
import { joinPath } from "@/services/remote-path";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { buildStarterWorkbook } from "@/store/master-data/directory-thunks";
import { selectSyncLink } from "@/store/sync/sync-slice";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { ScrollContent } from "@/ui/scroll-content";

import { ImportHeading } from "./import-heading";
import type { ImportSource } from "./use-import-flow";

type ImportSourcesProps = { readonly onSelect: (source: ImportSource) => void };

export function ImportSources({ onSelect }: ImportSourcesProps): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const link = useAppSelector(selectSyncLink);
  const starterShare = useShareFile(() => dispatch(buildStarterWorkbook()));
  return (
    <ScrollContent>
      <ImportHeading
        icon={FileSpreadsheetIcon}
        tone="success"
        title={t("masterDataImport.sources.title")}
        message={t("masterDataImport.sources.message")}
      />
      {link && (
        <ListRow
          leading={<Icon source={Folder01Icon} />}
          title={t("masterData.importFromFolder")}
          subtitle={joinPath(link.directoryPath, MASTER_DATA_FILE_NAME)}
          hasChevron
          onPress={() => onSelect("directory")}
        />
      )}
      <ListRow
        leading={<Icon source={FileImportIcon} />}
        title={t("masterDataImport.pickFile.title")}
        subtitle={t("masterDataImport.pickFile.message")}
        hasChevron
        onPress={() => onSelect("pickedFile")}
      />
      <PageSection>
        <Notice
          title={t("masterDataImport.starter.title")}
          message={t("masterDataImport.starter.message")}
        >
          <Button
            variant="outline"
            icon={Share08Icon}
            label={t("masterDataImport.starter.share")}
            isBusy={starterShare.isSharing}
            onPress={starterShare.startSharing}
          />
        </Notice>
      </PageSection>
    </ScrollContent>
  );
}
