import { useState, type ReactElement } from "react";

import { sumAreaHa } from "@/domain/amounts";
import { CROPS, type Crop, type Plot } from "@/domain/master-data";
import type { PlotSnapshot } from "@/domain/snapshot";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectMasterDataIndex } from "@/store/records/record-selectors";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { ScreenFooter } from "@/ui/screen-footer";
import { Sheet } from "@/ui/sheet";
import { SheetHeader } from "@/ui/sheet-header";
import { Text } from "@/ui/text";

import { PickerList, type PickerProps } from "./picker-list";
import { listOfferedPlots } from "./picker-rows";

type PlotPickerProps = PickerProps & {
  readonly isMultiple: boolean;
  /** The edited record's plots. Their values replace the current ones, as they do in its totals. */
  readonly retainedPlots: readonly PlotSnapshot[];
  readonly onSelect: (plotIds: string[]) => void;
};

export function PlotPicker(props: PlotPickerProps): ReactElement {
  return (
    <Sheet isTall onClose={props.onClose}>
      <PlotPickerContent {...props} />
    </Sheet>
  );
}

function PlotPickerContent({
  recordType,
  selectedIds: initialIds,
  isMultiple,
  retainedPlots,
  onSelect,
}: PlotPickerProps): ReactElement {
  const { t, formatArea, formatCrop } = useLocalization();
  const masterData = useAppSelector(selectMasterDataIndex);
  const [selectedIds, setSelectedIds] = useState([...initialIds]);
  const [cropFilter, setCropFilter] = useState<Crop | "all">("all");

  const retainedIds = [...initialIds, ...retainedPlots.map(({ id }) => id)];
  const plots = listOfferedPlots(masterData, retainedIds).map((plot) => ({
    ...plot,
    ...retainedPlots.find(({ id }) => id === plot.id),
  }));
  const hasBothCrops = CROPS.every((crop) => plots.some((plot) => plot.crop === crop));
  const selectedArea = formatArea(sumAreaHa(plots.filter(({ id }) => selectedIds.includes(id))));

  function areAllSelected(ids: readonly string[]): boolean {
    return ids.every((id) => selectedIds.includes(id));
  }

  /** Deselects `ids` if all of them are selected, and selects them otherwise. */
  function toggleIds(ids: readonly string[]): void {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    setSelectedIds(areAllSelected(ids) ? otherIds : [...otherIds, ...ids]);
  }

  function renderHeader(matchingPlots: readonly Plot[]): ReactElement {
    const ids = matchingPlots.map(({ id }) => id);
    const action = {
      label: t(areAllSelected(ids) ? "pickers.plots.selectNone" : "pickers.plots.selectAll"),
      onPress: () => toggleIds(ids),
    };
    return (
      <SheetHeader
        title={t("pickers.plots.title")}
        action={isMultiple && ids.length > 1 ? action : undefined}
      />
    );
  }

  return (
    <>
      <PickerList
        collection="plots"
        recordType={recordType}
        items={plots}
        selectedIds={selectedIds}
        selectionRole={isMultiple ? "checkbox" : "radio"}
        listSearchTexts={(plot) => [plot.name, plot.variety, plot.parcelNo, formatCrop(plot)]}
        formatSubtitle={(plot) =>
          joinDetails(
            plot.variety || formatCrop(plot),
            t("terms.planted", { year: plot.plantingYear }),
          )
        }
        renderTrailing={(plot) => (
          <Text variant="bodyLarge" weight="medium">
            {formatArea(plot.areaHa)} <Text color="textSecondary">ha</Text>
          </Text>
        )}
        renderHeader={renderHeader}
        filter={{
          isIncluded: (plot) => cropFilter === "all" || plot.crop === cropFilter,
          control: hasBothCrops && (
            <ChipGroup
              accessibilityLabel={t("pickers.plots.cropFilter")}
              options={[
                { value: "all" as const, label: t("common.all") },
                ...CROPS.map((crop) => ({ value: crop, label: t(`terms.crop.${crop}`) })),
              ]}
              value={cropFilter}
              onChange={setCropFilter}
            />
          ),
        }}
        onPressItem={(id) => (isMultiple ? toggleIds([id]) : onSelect([id]))}
      />
      {isMultiple && (
        <ScreenFooter>
          <Button
            label={
              selectedIds.length > 0
                ? t("pickers.plots.use", { count: selectedIds.length, area: selectedArea })
                : t("pickers.plots.useNone")
            }
            isDisabled={selectedIds.length === 0}
            onPress={() => onSelect(selectedIds)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
