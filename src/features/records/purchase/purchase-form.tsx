import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { ALLOWED_PRODUCT_KINDS, type Purchase } from "@/domain/record";
import { createSnapshot } from "@/domain/snapshot";
import { listRecentTexts } from "@/domain/suggestions";
import { convertToProductUnit, getQuantityUnit, SUBUNITS } from "@/domain/units";
import { ControlledNumberField, ControlledTextField } from "@/features/forms";
import { ProductPicker } from "@/features/pickers";
import { parseNumberInput } from "@/i18n/field-schemas";
import { ChipGroup } from "@/ui/chip-group";
import { Field } from "@/ui/field";
import { FieldRow } from "@/ui/field-row";
import { SelectField } from "@/ui/select-field";

import { DateField } from "../form/date-field";
import type { FormContext } from "../form/record-form-definition";
import { RecordFormScreen } from "../form/record-form-screen";
import { SuggestedTextField } from "../form/suggested-text-field";
import { useRecordForm } from "../form/use-record-form";
import { purchaseDefinition, type PurchaseValues } from "./purchase-definition";

type PurchaseFormProps = { readonly editedRecord?: Purchase; readonly presetProductId?: string };

export function PurchaseForm({ editedRecord, presetProductId }: PurchaseFormProps): ReactElement {
  const recordForm = useRecordForm(purchaseDefinition, {
    editedRecord,
    applyPreset: presetProductId
      ? (values, context) => presetProduct(values, presetProductId, context)
      : undefined,
  });
  const { book, today, localization } = recordForm.context;
  const { t, formatAmount } = localization;
  const { control } = recordForm.form;
  const { field: productField, fieldState: productState } = useController({
    control,
    name: "productId",
  });
  const { field: subunitField } = useController({ control, name: "isSubunit" });
  const [quantityText, retainedSnapshot] = useWatch({
    control,
    name: ["quantity", "retainedSnapshot"],
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const productIds = [productField.value].filter(Boolean);
  const [product] = createSnapshot({ productIds }, book.masterData, retainedSnapshot).products;
  const productUnit = product?.unit ?? "kg";
  const unit = getQuantityUnit(productUnit, subunitField.value);
  const quantity = parseNumberInput(quantityText, localization);
  const conversionHint =
    subunitField.value && quantity !== undefined
      ? `= ${formatAmount(convertToProductUnit(quantity, unit))} ${productUnit}`
      : undefined;

  return (
    <RecordFormScreen recordForm={recordForm}>
      <DateField today={today} />
      <SelectField
        label={t("purchase.product")}
        value={product?.name}
        placeholder={t("purchase.chooseProduct")}
        errorMessage={productState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldRow widthRatio={2}>
        <ControlledNumberField
          control={control}
          name="quantity"
          label={t("purchase.quantity")}
          suffix={unit}
          hint={conversionHint}
        />
        <Field label={t("purchase.unit")}>
          <ChipGroup
            accessibilityLabel={t("purchase.unit")}
            options={[productUnit, SUBUNITS[productUnit]].map((value) => ({ value, label: value }))}
            value={unit}
            onChange={(selectedUnit) => subunitField.onChange(selectedUnit !== productUnit)}
          />
        </Field>
      </FieldRow>
      <SuggestedTextField
        name="supplier"
        label={t("purchase.supplier")}
        suggestions={listRecentTexts(book, "purchase", (purchase) => purchase.supplier)}
      />
      <ControlledTextField
        control={control}
        name="documentNo"
        label={t("purchase.documentNo")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ControlledTextField
        control={control}
        name="batchNo"
        label={t("purchase.batchNo")}
        labelDetail={t("common.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {isPickerOpen && (
        <ProductPicker
          mode="replace"
          recordType="purchase"
          selectedIds={productIds}
          onSelect={(productId) => {
            setIsPickerOpen(false);
            productField.onChange(productId);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </RecordFormScreen>
  );
}

/** `productId` comes from a link, so it can be unknown or of a kind that cannot be purchased. */
function presetProduct(
  values: PurchaseValues,
  productId: string,
  { book }: FormContext,
): PurchaseValues {
  const product = book.masterData.products.get(productId);
  return product && ALLOWED_PRODUCT_KINDS.purchase.includes(product.kind)
    ? { ...values, productId }
    : values;
}
