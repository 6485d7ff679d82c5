import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import Database01Icon from "@hugeicons/core-free-icons/Database01Icon";
import Folder01Icon from "@hugeicons/core-free-icons/Folder01Icon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { useAppSelector } from "@/store/hooks";
import { selectMasterData } from "@/store/master-data/master-data-slice";
import { selectToday } from "@/store/session-slice";
import { selectOtherDevicesByLabel } from "@/store/sync/sync-selectors";
import { selectLastSendAt, selectSyncLink, type SyncLink } from "@/store/sync/sync-slice";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { SectionHeader } from "@/ui/section-header";

import { formatLastSend } from "../sync-texts";

const COLLECTIONS = ["plots", "products", "operators"] as const;

export function SyncRows(): ReactElement {
  const { t } = useLocalization();
  const link = useAppSelector(selectSyncLink);
  const masterData = useAppSelector(selectMasterData);
  const itemCounts = COLLECTIONS.map((collection) =>
    t(`terms.count.${collection}`, {
      count: masterData[collection].filter((item) => item.active).length,
    }),
  );
  return (
    <>
      {link !== undefined && <DirectoryRows link={link} />}
      <ListRow
        leading={<Icon source={Database01Icon} />}
        title={t("sync.masterData")}
        subtitle={joinDetails(...itemCounts)}
        hasChevron
        onPress={() => router.navigate("/master-data")}
      />
      <ListRow
        leading={<Icon source={Settings01Icon} />}
        title={t("sync.settings")}
        hasChevron
        onPress={() => router.navigate("/settings")}
      />
    </>
  );
}

function DirectoryRows({ link }: { readonly link: SyncLink }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const provider = useServices().syncProviders.find(({ id }) => id === link.providerId);
  const today = useAppSelector(selectToday);
  const lastSendAt = useAppSelector(selectLastSendAt);
  const deviceLabel = useAppSelector((state) => state.settings.deviceLabel);
  const otherLabels = useAppSelector(selectOtherDevicesByLabel).map((device) => device.deviceLabel);
  return (
    <>
      <SectionHeader title={t("sync.exchangeDirectory")} />
      <ListRow
        leading={<Icon source={Folder01Icon} />}
        title={link.directoryPath}
        subtitle={t("sync.linkedTo", { provider: provider?.displayName ?? link.providerId })}
      />
      <ListRow
        leading={<Icon source={SmartPhone01Icon} />}
        title={t("sync.devices.title")}
        subtitle={[t("sync.devices.thisDevice", { deviceLabel }), ...otherLabels].join(", ")}
        hasChevron
        onPress={() => router.navigate("/devices")}
      />
      <ListRow
        leading={<Icon source={Clock01Icon} />}
        title={t("sync.history.title")}
        subtitle={formatLastSend(lastSendAt, localization, today)}
        hasChevron
        onPress={() => router.navigate("/sync-history")}
      />
    </>
  );
}
