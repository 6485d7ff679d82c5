import { router } from "expo-router";
import type { ReactElement } from "react";

import { EXCHANGE_FORMATS } from "@/exchange/exchange-file";
import { useStoreWrite } from "@/features/forms";
import { UnlinkRow } from "@/features/sync";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settings-slice";
import { updateSettings } from "@/store/settings/settings-thunks";
import { selectSyncLink } from "@/store/sync/sync-slice";
import { ListRow } from "@/ui/list-row";
import { SectionHeader } from "@/ui/section-header";
import { SwitchRow } from "@/ui/switch-row";

import { OptionRow } from "./option-row";

export function ExchangeSection(): ReactElement {
  const { t } = useLocalization();
  const settings = useAppSelector(selectSettings);
  const link = useAppSelector(selectSyncLink);
  const writeToStore = useStoreWrite();
  return (
    <>
      <SectionHeader title={t("settings.sections.exchange")} />
      <ListRow
        title={t(link ? "settings.folder" : "shell.welcome.connect")}
        subtitle={link?.directoryPath}
        hasChevron
        onPress={() => router.navigate(link ? "/link?mode=folder" : "/link")}
      />
      <OptionRow
        title={t("settings.format")}
        options={EXCHANGE_FORMATS.map((value) => ({
          value,
          label: t(`onboarding.format.${value}.title`),
          description: t(`onboarding.format.${value}.description`),
        }))}
        value={settings.format}
        onSelect={(format) => void writeToStore(updateSettings({ format }))}
      />
      <SwitchRow
        title={t("settings.autoSend.title")}
        subtitle={t("settings.autoSend.description")}
        value={settings.isAutoSendEnabled}
        onChange={(isAutoSendEnabled) => void writeToStore(updateSettings({ isAutoSendEnabled }))}
      />
      <UnlinkRow />
    </>
  );
}
