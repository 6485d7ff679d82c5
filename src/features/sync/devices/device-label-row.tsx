import { router } from "expo-router";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { ListRow } from "@/ui/list-row";

export function DeviceLabelRow(): ReactElement {
  const { t } = useLocalization();
  const deviceLabel = useAppSelector((state) => state.settings.deviceLabel);
  return (
    <ListRow
      title={t("sync.label.title")}
      subtitle={deviceLabel}
      hasChevron
      onPress={() => router.navigate("/device-label")}
    />
  );
}
