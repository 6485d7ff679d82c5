import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import type { ItemInput, Product } from "@/domain/master-data";
import { ControlledNumberField, ControlledTextField } from "@/features/forms";
import { useLocalization } from "@/i18n/use-localization";
import { FieldRow } from "@/ui/field-row";

import type { ProductFormValues } from "./product-form-values";

type ProductFieldsProps = {
  readonly control: Control<ProductFormValues, unknown, ItemInput<Product>>;
  readonly focusedField?: string;
};

export function PesticideFields({ control, focusedField }: ProductFieldsProps): ReactElement {
  const { t } = useLocalization();
  const kind = useWatch({ control, name: "kind" });
  return (
    <>
      <ControlledNumberField
        control={control}
        name="waitingDays"
        label={t("masterData.fields.waitingDays")}
        hint={kind === "pesticide" ? t("masterData.hints.waitingDays") : undefined}
        suffix={t("masterData.daysSuffix")}
        isInteger
        autoFocus={focusedField === "waitingDays"}
      />
      <ControlledTextField
        control={control}
        name="registrationNo"
        label={t("masterData.fields.registrationNo")}
        hint={t("masterData.hints.registrationNo")}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={focusedField === "registrationNo"}
      />
    </>
  );
}

export function NitrogenField({ control }: ProductFieldsProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ControlledNumberField
      control={control}
      name="nPercent"
      label={t("masterData.fields.nPercent")}
      hint={t("masterData.hints.nPercent")}
      suffix="%"
    />
  );
}

export function ProductDetailFields({ control, focusedField }: ProductFieldsProps): ReactElement {
  const { t } = useLocalization();
  const unit = useWatch({ control, name: "unit" });
  return (
    <>
      <ControlledNumberField
        control={control}
        name="wineWaitingDays"
        label={t("masterData.fields.wineWaitingDays")}
        hint={t("masterData.hints.wineWaitingDays")}
        suffix={t("masterData.daysSuffix")}
        isInteger
      />
      <ControlledTextField
        control={control}
        name="activeIngredient"
        label={t("masterData.fields.activeIngredient")}
        autoCorrect={false}
      />
      <FieldRow>
        <ControlledNumberField
          control={control}
          name="maxDosePerHa"
          label={t("masterData.fields.maxDosePerHa")}
          suffix={`${unit}/ha`}
        />
        <ControlledNumberField
          control={control}
          name="maxApplicationCount"
          label={t("masterData.fields.maxApplicationCount")}
          suffix={t("masterData.perSeasonSuffix")}
          isInteger
        />
      </FieldRow>
      <ControlledNumberField
        control={control}
        name="openingStock"
        label={t("masterData.fields.openingStock")}
        hint={t("masterData.hints.openingStock")}
        suffix={unit}
        autoFocus={focusedField === "openingStock"}
      />
      <FieldRow>
        <ControlledNumberField
          control={control}
          name="copperPercent"
          label={t("masterData.fields.copperPercent")}
          hint={t("masterData.hints.copperPercent")}
          suffix="%"
        />
        <ControlledNumberField
          control={control}
          name="densityKgPerL"
          label={t("masterData.fields.densityKgPerL")}
          hint={t("masterData.hints.densityKgPerL")}
          suffix="kg/l"
        />
      </FieldRow>
    </>
  );
}
