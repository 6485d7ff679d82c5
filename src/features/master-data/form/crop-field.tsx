import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import type { ItemInput, Plot } from "@/domain/master-data";
import { useLocalization } from "@/i18n/use-localization";
import { OptionSheet } from "@/ui/option-sheet";
import { SelectField } from "@/ui/select-field";

import { CROP_OPTIONS, formatCropOption, type PlotFormValues } from "./plot-form-values";

type CropFieldProps = { readonly control: Control<PlotFormValues, unknown, ItemInput<Plot>> };

export function CropField({ control }: CropFieldProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { field, fieldState } = useController({ control, name: "cropOption" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = CROP_OPTIONS.map((value) => ({
    value,
    label: formatCropOption(value, localization),
  }));
  return (
    <>
      <SelectField
        label={t("masterData.fields.crop")}
        value={options.find((option) => option.value === field.value)?.label}
        placeholder={t("masterData.cropPlaceholder")}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t("masterData.fields.crop")}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
