import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { findHarvestRestrictions } from "@/domain/harvest-restriction";
import type { PlotSnapshot } from "@/domain/snapshot";
import { PlotPicker } from "@/features/pickers";
import { joinDetails } from "@/i18n/localization";
import { spacing } from "@/theme/tokens";
import { Badge } from "@/ui/badge";
import { SelectField } from "@/ui/select-field";
import { useAnnouncement } from "@/ui/use-announcement";

import type { FormContext } from "../form/record-form-definition";
import { formatRestriction } from "../restriction-text";
import type { DeliveryValues } from "./delivery-definition";

type DeliveryPlotFieldProps = {
  readonly plot: PlotSnapshot | undefined;
  readonly context: FormContext;
};

/** Shows the crop and variety of the selected plot, and its waiting period on the delivery date. */
export function DeliveryPlotField({ plot, context }: DeliveryPlotFieldProps): ReactElement {
  const { t, formatCrop } = context.localization;
  const { field, fieldState } = useController<DeliveryValues, "plotId">({ name: "plotId" });
  const [date, retainedSnapshot] = useWatch<DeliveryValues, ["date", "retainedSnapshot"]>({
    name: ["date", "retainedSnapshot"],
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const restriction = plot && findHarvestRestrictions(context.book, plot, date)[0];
  const restrictionText = restriction && formatRestriction(restriction, context);
  useAnnouncement(restrictionText);

  return (
    <View style={styles.container}>
      <SelectField
        label={t("harvestDelivery.plot")}
        value={plot?.name}
        valueDetail={plot && joinDetails(formatCrop(plot), plot.variety)}
        placeholder={t("harvestDelivery.choosePlot")}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {restrictionText ? <Badge tone="warning" label={restrictionText} /> : null}
      {isPickerOpen && (
        <PlotPicker
          isMultiple={false}
          recordType="harvestDelivery"
          selectedIds={[field.value]}
          retainedPlots={retainedSnapshot.plots}
          onSelect={([plotId]) => {
            setIsPickerOpen(false);
            field.onChange(plotId);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
