import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { sumAreaHa } from "@/domain/amounts";
import type { FarmBook } from "@/domain/farm-book";
import type { ApplicationRecord } from "@/domain/record";
import { createSnapshot, type PlotSnapshot } from "@/domain/snapshot";
import { listRecentPlotSelections } from "@/domain/suggestions";
import { PlotPicker } from "@/features/pickers";
import { useLocalization } from "@/i18n/use-localization";
import { spacing } from "@/theme/tokens";
import { Chip, ChipLabel, ChipRow } from "@/ui/chip";
import { SelectField } from "@/ui/select-field";

import { formatNames } from "./application-texts";
import type { ApplicationValues } from "./application-values";

const MAX_VISIBLE_PLOT_COUNT = 5;
const MAX_SUGGESTION_NAME_COUNT = 3;

type PlotsFieldProps = {
  readonly type: ApplicationRecord["type"];
  readonly book: FarmBook;
  /** Called when an empty field receives plots. */
  readonly onFirstSelection?: (plots: readonly PlotSnapshot[]) => void;
};

export function PlotsField({ type, book, onFirstSelection }: PlotsFieldProps): ReactElement {
  const { t, formatArea } = useLocalization();
  const { field, fieldState } = useController<ApplicationValues, "plotIds">({ name: "plotIds" });
  const retainedSnapshot = useWatch<ApplicationValues, "retainedSnapshot">({
    name: "retainedSnapshot",
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { plots } = createSnapshot({ plotIds: field.value }, book.masterData, retainedSnapshot);
  const hiddenCount = plots.length - MAX_VISIBLE_PLOT_COUNT;
  const suggestions = plots.length === 0 ? listRecentPlotSelections(book, type) : [];

  function selectPlots(plotIds: readonly string[]): void {
    field.onChange(plotIds);
    if (plots.length === 0) {
      onFirstSelection?.(createSnapshot({ plotIds }, book.masterData, retainedSnapshot).plots);
    }
  }

  return (
    <View>
      <SelectField
        label={t("application.plots")}
        labelDetail={plots.length > 0 ? `${formatArea(sumAreaHa(plots))} ha` : undefined}
        value={formatNames(plots, MAX_VISIBLE_PLOT_COUNT)}
        placeholder={t("application.choosePlots")}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      >
        {plots.length > 0 && (
          <View style={styles.chips}>
            {plots.slice(0, MAX_VISIBLE_PLOT_COUNT).map((plot) => (
              <ChipLabel key={plot.id} label={plot.name} />
            ))}
            {hiddenCount > 0 && <ChipLabel label={`+${hiddenCount}`} />}
          </View>
        )}
      </SelectField>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((selection, index) => (
            <Chip
              key={index}
              label={formatNames(selection, MAX_SUGGESTION_NAME_COUNT)}
              onPress={() => selectPlots(selection.map(({ id }) => id))}
            />
          ))}
        </ChipRow>
      )}
      {isPickerOpen && (
        <PlotPicker
          isMultiple
          recordType={type}
          selectedIds={field.value}
          retainedPlots={retainedSnapshot.plots}
          onSelect={(plotIds) => {
            setIsPickerOpen(false);
            selectPlots(plotIds);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
