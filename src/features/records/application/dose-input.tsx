import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { EnteredDose } from "@/domain/record";
import type { ResolvedProduct } from "@/domain/record-references";
import { getQuantityUnit } from "@/domain/units";
import { useLocalization } from "@/i18n/use-localization";
import { sizes, spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { OptionSheet } from "@/ui/option-sheet";
import { Text } from "@/ui/text";
import { TextInput } from "@/ui/text-input";
import { Touchable } from "@/ui/touchable";

import { formatDoseUnit, type LineValues } from "./application-values";

type DoseInputProps = {
  readonly product: ResolvedProduct;
  readonly values: LineValues;
  readonly doseBases: readonly EnteredDose["basis"][];
  readonly isInvalid: boolean;
  readonly onChange: (values: LineValues) => void;
};

/** A number input whose unit suffix opens the choice of dose units. */
export function DoseInput({
  product,
  values,
  doseBases,
  isInvalid,
  onChange,
}: DoseInputProps): ReactElement {
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unitLabel = formatDoseUnit(product.unit, values);
  const doseUnits = doseBases.flatMap((basis) => [
    { basis, isSubunit: false },
    { basis, isSubunit: true },
  ]);

  return (
    <>
      <TextInput
        aria-label={t("application.dose", { name: product.name })}
        inputMode="decimal"
        placeholder="0"
        selectTextOnFocus
        value={values.dose}
        onChangeText={(dose) => onChange({ ...values, dose })}
        isInvalid={isInvalid}
        suffix={
          <Touchable
            aria-label={t("application.doseUnitOf", { name: product.name, unit: unitLabel })}
            onPress={() => setIsSheetOpen(true)}
            style={styles.unitButton}
          >
            <Text color="textSecondary">{unitLabel}</Text>
            <Icon source={ArrowDown01Icon} size="small" color="textSecondary" />
          </Touchable>
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title={t("application.doseUnit")}
          options={doseUnits.map((doseUnit, index) => ({
            value: index,
            label: formatDoseUnit(product.unit, doseUnit),
            description: t(`application.doseBasis.${doseUnit.basis}`, {
              unit: t(`application.unitName.${getQuantityUnit(product.unit, doseUnit.isSubunit)}`),
            }),
          }))}
          value={doseUnits.findIndex(
            (doseUnit) => formatDoseUnit(product.unit, doseUnit) === unitLabel,
          )}
          onSelect={(index) => onChange({ ...values, ...doseUnits[index] })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unitButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs / 2,
    marginHorizontal: -spacing.sm,
  },
});
