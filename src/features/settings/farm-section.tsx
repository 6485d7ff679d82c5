import { router } from "expo-router";
import type { ReactElement } from "react";

import { useStoreWrite } from "@/features/forms";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectProfile } from "@/store/settings/profile-slice";
import { updateProfile } from "@/store/settings/settings-thunks";
import { ListRow } from "@/ui/list-row";
import { SectionHeader } from "@/ui/section-header";
import { SwitchRow } from "@/ui/switch-row";

import { LANGUAGE_OPTIONS } from "./language-options";
import { OptionRow } from "./option-row";

export function FarmSection(): ReactElement {
  const { t, language } = useLocalization();
  const profile = useAppSelector(selectProfile);
  const writeToStore = useStoreWrite();
  return (
    <>
      <SectionHeader title={t("settings.sections.farm")} detail={t("settings.sharedByPhones")} />
      <ListRow
        title={t("settings.farmDetails.title")}
        subtitle={joinDetails(profile.name, profile.farmNo) || t("common.notSet")}
        hasChevron
        onPress={() => router.navigate("/settings/farm")}
      />
      <OptionRow
        title={t("settings.bookLanguage")}
        options={LANGUAGE_OPTIONS}
        value={profile.bookLanguage ?? language}
        onSelect={(bookLanguage) => void writeToStore(updateProfile({ bookLanguage }))}
      />
      <SwitchRow
        title={t("settings.extraWaitingDay.title")}
        subtitle={t("settings.extraWaitingDay.description")}
        value={profile.hasExtraWaitingDay}
        onChange={(hasExtraWaitingDay) => void writeToStore(updateProfile({ hasExtraWaitingDay }))}
      />
    </>
  );
}
