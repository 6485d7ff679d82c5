import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { ControlledNumberField } from "@/features/forms";
import { createFieldSchemas } from "@/i18n/field-schemas";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settings-slice";
import { updateSettings } from "@/store/settings/settings-thunks";

import { SettingsForm } from "./settings-form";

/** From a knapsack sprayer upward. The minimum also rejects "1.000" typed for 1,000 litres. */
const TANK_VOLUME_RULES = { minimum: 5, maximum: 20_000 };

export function TankVolumeScreen(): ReactElement {
  const localization = useLocalization();
  const { t, formatNumberInput } = localization;
  const { tankVolumeL } = useAppSelector(selectSettings);
  const { createOptionalNumber } = createFieldSchemas(localization);
  const form = useForm({
    defaultValues: { tankVolumeL: formatNumberInput(tankVolumeL) },
    resolver: zodResolver(z.object({ tankVolumeL: createOptionalNumber(TANK_VOLUME_RULES) })),
  });
  return (
    <SettingsForm
      title={t("settings.tankVolume.title")}
      form={form}
      createSaveThunk={updateSettings}
    >
      <ControlledNumberField
        control={form.control}
        name="tankVolumeL"
        label={t("settings.tankVolume.label")}
        hint={t("settings.tankVolume.hint")}
        suffix="l"
      />
    </SettingsForm>
  );
}
