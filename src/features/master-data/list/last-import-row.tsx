import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectLastImport } from "@/store/master-data/master-data-slice";
import { selectToday } from "@/store/session-slice";
import { selectSyncLink } from "@/store/sync/sync-slice";
import { IconTile } from "@/ui/icon-tile";
import { ListRow } from "@/ui/list-row";

/** Shows the time of the last import and starts the next one. */
export function LastImportRow(): ReactElement {
  const { t, formatTimestamp } = useLocalization();
  const today = useAppSelector(selectToday);
  const lastImport = useAppSelector(selectLastImport);
  const isLinked = useAppSelector(selectSyncLink) !== undefined;
  return (
    <ListRow
      leading={<IconTile icon={FileImportIcon} tone="neutral" />}
      title={t(isLinked ? "masterData.importFromFolder" : "masterData.importSpreadsheet")}
      subtitle={
        lastImport === undefined
          ? t("masterData.neverImported")
          : t("masterData.lastImport", { time: formatTimestamp(lastImport.importedAt, today) })
      }
      hasChevron
      onPress={() =>
        router.navigate(isLinked ? "/master-data/import?source=folder" : "/master-data/import")
      }
    />
  );
}
