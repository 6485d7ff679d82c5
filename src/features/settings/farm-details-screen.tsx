import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { ControlledTextField } from "@/features/forms";
import { createFieldSchemas } from "@/i18n/field-schemas";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectProfile } from "@/store/settings/profile-slice";
import { updateProfile } from "@/store/settings/settings-thunks";
import { Text } from "@/ui/text";

import { SettingsForm } from "./settings-form";

export function FarmDetailsScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { name, farmNo, address } = useAppSelector(selectProfile);
  const { text } = createFieldSchemas(localization);
  const form = useForm({
    defaultValues: { name, farmNo, address },
    resolver: zodResolver(z.object({ name: text, farmNo: text, address: text })),
  });
  return (
    <SettingsForm
      title={t("settings.farmDetails.title")}
      form={form}
      createSaveThunk={updateProfile}
    >
      <Text color="textSecondary">{t("settings.farmDetails.description")}</Text>
      <ControlledTextField
        control={form.control}
        name="name"
        label={t("settings.farmDetails.name")}
        autoCapitalize="words"
      />
      <ControlledTextField
        control={form.control}
        name="farmNo"
        label={t("settings.farmDetails.farmNo")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ControlledTextField
        control={form.control}
        name="address"
        label={t("settings.farmDetails.address")}
        autoComplete="street-address"
        multiline
      />
    </SettingsForm>
  );
}
