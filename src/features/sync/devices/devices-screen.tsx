import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectToday } from "@/store/session-slice";
import { selectLocalVersions } from "@/store/sync/local-entries";
import type { OtherDevice } from "@/store/sync/other-devices-slice";
import { selectOtherDevicesByLabel } from "@/store/sync/sync-selectors";
import { selectFileProblems, selectLastSendAt } from "@/store/sync/sync-slice";
import { Badge } from "@/ui/badge";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { ScrollContent } from "@/ui/scroll-content";

import { formatDeviceSummary } from "../sync-texts";
import { RestoreDeviceSheet } from "./restore-device-sheet";

export function DevicesScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const today = useAppSelector(selectToday);
  const deviceLabel = useAppSelector((state) => state.settings.deviceLabel);
  const versions = useAppSelector(selectLocalVersions);
  const lastSendAt = useAppSelector(selectLastSendAt);
  const otherDevices = useAppSelector(selectOtherDevicesByLabel);
  const fileProblems = useAppSelector(selectFileProblems);
  const [deviceToRestore, setDeviceToRestore] = useState<OtherDevice>();

  return (
    <Screen>
      <ScreenHeader title={t("sync.devices.title")} />
      <ScrollContent>
        <ListRow
          leading={<Icon source={SmartPhone01Icon} />}
          title={t("sync.devices.thisDevice", { deviceLabel })}
          subtitle={formatDeviceSummary({ versions, writtenAt: lastSendAt }, localization, today)}
          hasChevron
          onPress={() => router.navigate("/device-label")}
        />
        {otherDevices.map((device) => (
          <ListRow
            key={device.deviceId}
            leading={<Icon source={SmartPhone01Icon} />}
            title={device.deviceLabel}
            subtitle={formatDeviceSummary(device, localization, today)}
            hasChevron
            onPress={() => setDeviceToRestore(device)}
          >
            {fileProblems.some(({ fileName }) => fileName === device.fileName) && (
              <Badge tone="warning" label={t("sync.devices.fileProblem")} />
            )}
          </ListRow>
        ))}
        <PageSection>
          <Notice title={t("sync.devices.addTitle")} message={t("sync.devices.addMessage")} />
        </PageSection>
      </ScrollContent>
      {deviceToRestore && (
        <RestoreDeviceSheet
          device={deviceToRestore}
          onClose={() => setDeviceToRestore(undefined)}
        />
      )}
    </Screen>
  );
}
