import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { Plot } from "@/domain/master-data";
import { ControlledNumberField, ControlledTextField } from "@/features/forms";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectMasterData } from "@/store/master-data/master-data-slice";
import { selectToday } from "@/store/session-slice";
import { FieldRow } from "@/ui/field-row";

import { CropField } from "./crop-field";
import { ItemForm, type CollectionFormProps } from "./item-form";
import { createPlotFormSchema, createPlotFormValues, suggestPlotName } from "./plot-form-values";

export function PlotForm({ item, focusedField }: CollectionFormProps<Plot>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const today = useAppSelector(selectToday);
  const { plots } = useAppSelector(selectMasterData);
  const form = useForm({
    defaultValues: createPlotFormValues(item, localization),
    resolver: zodResolver(createPlotFormSchema(localization, today, plots)),
  });
  const { control } = form;
  const [variety, plantingYear] = useWatch({ control, name: ["variety", "plantingYear"] });
  return (
    <ItemForm collection="plots" item={item} form={form}>
      <ControlledTextField
        control={control}
        name="name"
        label={t("masterData.fields.name")}
        placeholder={suggestPlotName(variety, plantingYear)}
        hint={t("masterData.hints.plotName")}
        autoCapitalize="words"
      />
      <CropField control={control} />
      <ControlledTextField
        control={control}
        name="variety"
        label={t("masterData.fields.variety")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <ControlledNumberField
          control={control}
          name="areaHa"
          label={t("masterData.fields.areaHa")}
          suffix="ha"
        />
        <ControlledNumberField
          control={control}
          name="plantingYear"
          label={t("masterData.fields.plantingYear")}
          isInteger
        />
      </FieldRow>
      <ControlledTextField
        control={control}
        name="parcelNo"
        label={t("masterData.fields.parcelNo")}
        labelDetail={t("common.optional")}
        hint={t("masterData.hints.parcelNo")}
        autoCorrect={false}
        autoFocus={focusedField === "parcelNo"}
      />
    </ItemForm>
  );
}
