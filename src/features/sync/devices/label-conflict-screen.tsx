import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import Tag01Icon from "@hugeicons/core-free-icons/Tag01Icon";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { getDeviceFileName } from "@/exchange/device-file/device-label";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectToday } from "@/store/session-slice";
import type { OtherDevice } from "@/store/sync/other-devices-slice";
import { selectConflictingDevice } from "@/store/sync/sync-selectors";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { navigateBack } from "@/ui/navigate-back";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { ScrollContent } from "@/ui/scroll-content";

import { PageHeadingSection } from "../page-heading-section";
import { formatDeviceSummary } from "../sync-texts";
import { RestoreDeviceSheet } from "./restore-device-sheet";

export function LabelConflictScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const today = useAppSelector(selectToday);
  const deviceLabel = useAppSelector((state) => state.settings.deviceLabel);
  const conflictingDevice = useAppSelector(selectConflictingDevice);
  const [deviceToRestore, setDeviceToRestore] = useState<OtherDevice>();

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <PageHeadingSection
          title={t("sync.conflict.title", { deviceLabel })}
          message={t("sync.conflict.message")}
        >
          {conflictingDevice === undefined && (
            <Notice
              title={t("sync.fileProblem.unreadableTitle", {
                fileName: getDeviceFileName(deviceLabel),
              })}
              message={t("sync.conflict.unreadableMessage")}
            />
          )}
        </PageHeadingSection>
        <ListRow
          leading={<Icon source={Tag01Icon} />}
          title={t("sync.conflict.rename")}
          subtitle={t("sync.conflict.renameDescription")}
          hasChevron
          onPress={() => router.replace("/device-label")}
        />
        {conflictingDevice && (
          <ListRow
            leading={<Icon source={SmartPhone01Icon} />}
            title={t("sync.restore.action", { deviceLabel: conflictingDevice.deviceLabel })}
            subtitle={formatDeviceSummary(conflictingDevice, localization, today)}
            hasChevron
            onPress={() => setDeviceToRestore(conflictingDevice)}
          />
        )}
      </ScrollContent>
      {deviceToRestore && (
        <RestoreDeviceSheet
          device={deviceToRestore}
          onRestored={navigateBack}
          onClose={() => setDeviceToRestore(undefined)}
        />
      )}
    </Screen>
  );
}
