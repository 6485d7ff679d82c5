import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";

import { PRODUCT_KINDS, PRODUCT_UNITS, type Product } from "@/domain/master-data";
import { ControlledTextField } from "@/features/forms";
import { useLocalization } from "@/i18n/use-localization";
import { ChipGroup } from "@/ui/chip-group";
import { Disclosure } from "@/ui/disclosure";
import { Field } from "@/ui/field";

import { ItemForm, type CollectionFormProps } from "./item-form";
import { NitrogenField, PesticideFields, ProductDetailFields } from "./product-fields";
import { createProductFormSchema, createProductFormValues } from "./product-form-values";

export function ProductForm({ item, focusedField }: CollectionFormProps<Product>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const form = useForm({
    defaultValues: createProductFormValues(item, localization),
    resolver: zodResolver(createProductFormSchema(localization)),
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: kindField } = useController({ control, name: "kind" });
  const { field: unitField } = useController({ control, name: "unit" });

  // The kind decides which fields sit behind "More details". It never removes a field or its value.
  const isPesticide = kindField.value === "pesticide";
  const mainFieldNames = isPesticide
    ? ["name", "waitingDays", "registrationNo"]
    : ["name", "nPercent"];
  const pesticideFields = <PesticideFields control={control} focusedField={focusedField} />;
  const nitrogenField = <NitrogenField control={control} />;

  return (
    <ItemForm collection="products" item={item} form={form}>
      <ControlledTextField
        control={control}
        name="name"
        label={t("masterData.fields.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={t("masterData.fields.kind")}>
        <ChipGroup
          accessibilityLabel={t("masterData.fields.kind")}
          options={PRODUCT_KINDS.map((value) => ({
            value,
            label: t(`terms.productKind.${value}`),
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      <Field label={t("masterData.fields.unit")}>
        <ChipGroup
          accessibilityLabel={t("masterData.fields.unit")}
          options={PRODUCT_UNITS.map((value) => ({ value, label: t(`masterData.units.${value}`) }))}
          value={unitField.value}
          onChange={unitField.onChange}
        />
      </Field>
      {isPesticide ? pesticideFields : nitrogenField}
      <Disclosure
        label={t("common.moreDetails")}
        isInitiallyExpanded={focusedField !== undefined && !mainFieldNames.includes(focusedField)}
        mustExpand={Object.keys(errors).some((fieldName) => !mainFieldNames.includes(fieldName))}
      >
        {!isPesticide && pesticideFields}
        <ProductDetailFields control={control} focusedField={focusedField} />
        {isPesticide && nitrogenField}
      </Disclosure>
    </ItemForm>
  );
}
