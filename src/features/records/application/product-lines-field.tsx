import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { useState, type ReactElement } from "react";
import { useController, useFormState } from "react-hook-form";
import { View } from "react-native";

import { ALLOWED_PRODUCT_KINDS, type ApplicationRecord, type EnteredDose } from "@/domain/record";
import type { ResolvedProduct } from "@/domain/record-references";
import { findLastDose, listRecentItemIds, type DoseSuggestion } from "@/domain/suggestions";
import { ProductPicker } from "@/features/pickers";
import { sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";
import { Card } from "@/ui/card";
import { Chip, ChipRow } from "@/ui/chip";
import { Field } from "@/ui/field";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import type { FormContext } from "../form/record-form-definition";
import type { ApplicationPreview, LinePreview } from "./application-preview";
import { createLineValues, type ApplicationValues, type LineValues } from "./application-values";
import { ProductLineRow, type LineDescription } from "./product-line-row";

type ProductLinesFieldProps = {
  readonly type: ApplicationRecord["type"];
  readonly context: FormContext;
  readonly preview: ApplicationPreview;
  readonly doseBases: readonly EnteredDose["basis"][];
  readonly describeLine: (line: LinePreview) => LineDescription;
  /** Prepares the form for a dose from an earlier record, and returns the dose to fill in. */
  readonly adoptSuggestion?: (suggestion: DoseSuggestion) => EnteredDose;
};

export function ProductLinesField({
  type,
  context: { recordId, book, localization },
  preview,
  doseBases,
  describeLine,
  adoptSuggestion,
}: ProductLinesFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = localization;
  const { field } = useController<ApplicationValues, "lines">({ name: "lines" });
  const { errors } = useFormState<ApplicationValues>({ name: "lines" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectedIds = field.value.map((line) => line.productId);
  const suggestedProducts = listRecentItemIds(book, type, "products")
    .flatMap((id) => book.masterData.products.get(id) ?? [])
    .filter(
      ({ id, kind }) => !selectedIds.includes(id) && ALLOWED_PRODUCT_KINDS[type].includes(kind),
    );

  function findDoseSuggestion(product: ResolvedProduct): DoseSuggestion | undefined {
    const suggestion = findLastDose(book, type, product, preview.plots);
    return suggestion?.record.id === recordId ? undefined : suggestion;
  }

  function upsertLine(changedLine: LineValues): void {
    const { productId } = changedLine;
    field.onChange(
      selectedIds.includes(productId)
        ? field.value.map((line) => (line.productId === productId ? changedLine : line))
        : [...field.value, changedLine],
    );
  }

  function upsertLineWithLastDose(productId: string): void {
    const product = book.masterData.products.get(productId);
    const suggestion = product && findDoseSuggestion(product);
    const dose = suggestion && (adoptSuggestion?.(suggestion) ?? suggestion.dose);
    upsertLine(createLineValues(productId, dose, localization));
  }

  return (
    <View>
      <Field label={t("application.products")} errorMessage={errors.lines?.message}>
        <Card style={[styles.card, errors.lines?.message !== undefined && styles.invalidCard]}>
          {preview.lines.map((line, index) => (
            <ProductLineRow
              key={line.product.id}
              line={line}
              description={describeLine(line)}
              lastDose={findDoseSuggestion(line.product)}
              doseBases={doseBases}
              errorMessage={errors.lines?.[index]?.dose?.message}
              onChange={upsertLine}
              onApplyLastDose={() => upsertLineWithLastDose(line.product.id)}
              onRemove={() =>
                field.onChange(field.value.filter(({ productId }) => productId !== line.product.id))
              }
            />
          ))}
          <Touchable
            feedback="highlight"
            onPress={() => setIsPickerOpen(true)}
            style={styles.addButton}
          >
            <Icon source={Add01Icon} size="medium" />
            <Text weight="medium">{t("application.addProduct")}</Text>
          </Touchable>
        </Card>
      </Field>
      {suggestedProducts.length > 0 && (
        <ChipRow>
          {suggestedProducts.map(({ id, name }) => (
            <Chip
              key={id}
              icon={Add01Icon}
              label={name}
              accessibilityLabel={t("application.addNamedProduct", { name })}
              onPress={() => upsertLineWithLastDose(id)}
            />
          ))}
        </ChipRow>
      )}
      {isPickerOpen && (
        <ProductPicker
          mode="add"
          recordType={type}
          selectedIds={selectedIds}
          onSelect={(productId) => {
            setIsPickerOpen(false);
            upsertLineWithLastDose(productId);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, overflow: "hidden" },
  invalidCard: { borderColor: colors.error },
  addButton: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
