import FileSpreadsheetIcon from "@hugeicons/core-free-icons/FileSpreadsheetIcon";
import PencilEdit01Icon from "@hugeicons/core-free-icons/PencilEdit01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { MasterDataCollection } from "@/domain/master-data";
import { useLocalization } from "@/i18n/use-localization";
import { Badge } from "@/ui/badge";
import { ListRow } from "@/ui/list-row";
import { useIsNarrowLayout } from "@/ui/use-is-narrow-layout";

import type { ItemRowView } from "./item-list-view";

const SOURCE_ICONS = { file: FileSpreadsheetIcon, manual: PencilEdit01Icon };

type ItemRowProps = { readonly collection: MasterDataCollection; readonly row: ItemRowView };

export function ItemRow({ collection, row }: ItemRowProps): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const sourceBadge = (
    <Badge icon={SOURCE_ICONS[row.source]} label={t(`masterData.source.${row.source}`)} />
  );
  return (
    <ListRow
      title={row.name}
      subtitle={row.details}
      trailing={!isNarrow && sourceBadge}
      onPress={() =>
        router.navigate({ pathname: "/master-data/item", params: { collection, id: row.id } })
      }
    >
      {(isNarrow || row.isWaitingPeriodUnknown) && (
        <>
          {row.isWaitingPeriodUnknown && (
            <Badge tone="warning" label={t("terms.waitingPeriodUnknown")} />
          )}
          {isNarrow && sourceBadge}
        </>
      )}
    </ListRow>
  );
}
