import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { EnteredDose } from "@/domain/record";
import type { DoseSuggestion } from "@/domain/suggestions";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectToday } from "@/store/session-slice";
import { spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";
import { Badge } from "@/ui/badge";
import { Chip } from "@/ui/chip";
import { Field } from "@/ui/field";
import { IconButton } from "@/ui/icon-button";
import { Text } from "@/ui/text";
import { useIsNarrowLayout } from "@/ui/use-is-narrow-layout";

import type { LinePreview } from "./application-preview";
import { formatEnteredDose } from "./application-texts";
import { isDefaultDoseUnit, type LineValues } from "./application-values";
import { DoseInput } from "./dose-input";

const DOSE_INPUT_WIDTH = 132;

export type LineDescription = { readonly caption: string; readonly notices?: readonly string[] };

type ProductLineRowProps = {
  readonly line: LinePreview;
  readonly description: LineDescription;
  readonly lastDose: DoseSuggestion | undefined;
  readonly doseBases: readonly EnteredDose["basis"][];
  readonly errorMessage: string | undefined;
  readonly onChange: (values: LineValues) => void;
  readonly onApplyLastDose: () => void;
  readonly onRemove: () => void;
};

export function ProductLineRow({
  line,
  description,
  lastDose,
  doseBases,
  errorMessage,
  onChange,
  onApplyLastDose,
  onRemove,
}: ProductLineRowProps): ReactElement {
  const styles = useStyles();
  const localization = useLocalization();
  const { t, formatAmount, formatShortDate } = localization;
  const today = useAppSelector(selectToday);
  const isNarrow = useIsNarrowLayout();
  const { values, product, dosePerHa, totalAmount } = line;
  const lastDoseDate = lastDose && formatShortDate(lastDose.record.date, today);

  const doseInput = (
    <DoseInput
      product={product}
      values={values}
      doseBases={doseBases}
      isInvalid={errorMessage !== undefined}
      onChange={onChange}
    />
  );

  return (
    <View style={styles.line}>
      <Field errorMessage={errorMessage}>
        <View style={styles.mainRow}>
          <View accessible style={styles.texts}>
            <Text variant="bodyLarge" numberOfLines={4}>
              {product.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {description.caption}
            </Text>
            {lastDose && lastDose.dosePerHa === dosePerHa && (
              <Text variant="caption" color="textSecondary">
                {t("application.doseAsOn", { date: lastDoseDate })}
              </Text>
            )}
            {dosePerHa !== undefined && !isDefaultDoseUnit(values) && (
              <Text weight="medium">{`${formatAmount(dosePerHa)} ${product.unit}/ha`}</Text>
            )}
            {totalAmount !== undefined && (
              <Text weight="medium">
                {t("application.total", { amount: formatAmount(totalAmount), unit: product.unit })}
              </Text>
            )}
          </View>
          {!isNarrow && <View style={styles.doseInput}>{doseInput}</View>}
          <IconButton
            icon={Cancel01Icon}
            size="medium"
            color="textSecondary"
            accessibilityLabel={t("application.removeProduct", { name: product.name })}
            onPress={onRemove}
          />
        </View>
        {isNarrow && doseInput}
        {lastDose && values.dose === "" && (
          <Chip
            label={t("application.useLastDose", {
              dose: formatEnteredDose(lastDose.dose, localization),
              date: lastDoseDate,
            })}
            onPress={onApplyLastDose}
          />
        )}
        {description.notices?.map((notice) => (
          <Badge key={notice} tone="warning" icon={Alert02Icon} label={notice} />
        ))}
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // The remove button brings its own padding.
  mainRow: { flexDirection: "row", alignItems: "center", marginRight: -spacing.lg },
  texts: { flex: 1, paddingRight: spacing.sm },
  doseInput: { width: DOSE_INPUT_WIDTH },
}));
