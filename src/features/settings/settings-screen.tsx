import type { ReactElement } from "react";

import { useLogExport } from "@/features/shell";
import { BackupRows } from "@/features/sync";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { ScrollContent } from "@/ui/scroll-content";
import { SectionHeader } from "@/ui/section-header";

import { DeviceSection } from "./device-section";
import { ExchangeSection } from "./exchange-section";
import { FarmSection } from "./farm-section";

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const { appVersion } = useServices();
  const logExport = useLogExport();
  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} />
      <ScrollContent>
        <FarmSection />
        <DeviceSection />
        <ExchangeSection />
        <SectionHeader title={t("settings.sections.backup")} />
        <BackupRows />
        <SectionHeader title={t("settings.sections.about")} />
        <ListRow
          title={t("shell.exportLog")}
          subtitle={t("settings.exportLogDescription")}
          onPress={logExport.startSharing}
        />
        <ListRow title={t("common.appName")} subtitle={t("settings.version", { appVersion })} />
      </ScrollContent>
    </Screen>
  );
}
