import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { listNamedStages } from "@/domain/growth-stage";
import type { PlotSnapshot } from "@/domain/snapshot";
import { useLocalization } from "@/i18n/use-localization";
import { FieldRow } from "@/ui/field-row";
import { OptionSheet } from "@/ui/option-sheet";
import { SelectField } from "@/ui/select-field";
import { TextField } from "@/ui/text-field";

import type { SprayValues } from "./spray-definition";

/** Offers the stages of the selected crops by name, beside an input for any other BBCH code. */
export function GrowthStageField({
  plots,
}: {
  readonly plots: readonly PlotSnapshot[];
}): ReactElement {
  const { t } = useLocalization();
  const { field, fieldState } = useController<SprayValues, "bbchStage">({ name: "bbchStage" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = listNamedStages(plots).map(({ code, names }) => ({
    value: code,
    label: names.map((name) => t(`spray.stages.${name}`)).join(" / "),
    description: `BBCH ${code}`,
  }));

  const codeField = (
    <TextField
      label={t("spray.bbchCode")}
      inputMode="numeric"
      maxLength={2}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
  if (options.length === 0) {
    return codeField;
  }
  return (
    <>
      <FieldRow widthRatio={2}>
        <SelectField
          label={t("spray.growthStage")}
          value={options.find(({ value }) => value === field.value)?.label}
          placeholder={t("recordForm.choose")}
          onPress={() => setIsSheetOpen(true)}
        />
        {codeField}
      </FieldRow>
      {isSheetOpen && (
        <OptionSheet
          title={t("spray.growthStage")}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
