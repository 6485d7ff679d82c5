import { router } from "expo-router";
import type { ReactElement } from "react";

import { compareByName } from "@/domain/text";
import { useStoreWrite } from "@/features/forms";
import { DeviceLabelRow } from "@/features/sync";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectMasterData } from "@/store/master-data/master-data-slice";
import { selectSettings } from "@/store/settings/settings-slice";
import { updateSettings } from "@/store/settings/settings-thunks";
import { ListRow } from "@/ui/list-row";
import { SectionHeader } from "@/ui/section-header";

import { LANGUAGE_OPTIONS } from "./language-options";
import { OptionRow } from "./option-row";

/** The option value of a setting that is not set. */
const UNSET = "";

export function DeviceSection(): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { defaultOperatorId, tankVolumeL, language } = useAppSelector(selectSettings);
  const operators = useAppSelector(selectMasterData)
    .operators.filter(({ active }) => active)
    .sort(compareByName);
  const writeToStore = useStoreWrite();
  return (
    <>
      <SectionHeader title={t("settings.sections.device")} />
      <DeviceLabelRow />
      <OptionRow
        title={t("settings.defaultOperator")}
        options={[
          { value: UNSET, label: t("settings.lastUsedOperator") },
          ...operators.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={operators.find(({ id }) => id === defaultOperatorId)?.id ?? UNSET}
        onSelect={(id) => void writeToStore(updateSettings({ defaultOperatorId: id || undefined }))}
      />
      <ListRow
        title={t("settings.tankVolume.title")}
        subtitle={tankVolumeL === undefined ? t("common.notSet") : `${formatNumber(tankVolumeL)} l`}
        hasChevron
        onPress={() => router.navigate("/settings/tank")}
      />
      <OptionRow
        title={t("settings.language")}
        options={[{ value: UNSET, label: t("settings.systemLanguage") }, ...LANGUAGE_OPTIONS]}
        value={language ?? UNSET}
        onSelect={(value) => void writeToStore(updateSettings({ language: value || undefined }))}
      />
    </>
  );
}
