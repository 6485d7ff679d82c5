import { z } from "zod";

import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { getSeason, type LocalDate } from "@/domain/local-date";
import type { ItemInput, Plot } from "@/domain/master-data";
import { getPlantingYearLimits, ITEM_LIMITS } from "@/domain/master-data-limits";
import { getPlotMatchKey } from "@/domain/plot-matching";
import { EPPO_CODES, getPlotSpecies, getSpeciesCrop } from "@/domain/species";
import { createFieldSchemas } from "@/i18n/field-schemas";
import type { Localization } from "@/i18n/localization";

import type { EditedItem } from "./item-form";

export const CROP_OPTIONS = [...EPPO_CODES, "otherFruit"] as const;

type CropOption = (typeof CROP_OPTIONS)[number];

export type PlotFormValues = Record<
  "id" | "name" | "cropOption" | "variety" | "areaHa" | "plantingYear" | "parcelNo",
  string
>;

export function formatCropOption(option: CropOption, { t }: Localization): string {
  return option === "otherFruit" ? t("terms.otherFruit") : t(`terms.species.${option}`);
}

/** The name of a plot whose name field is left empty: "Gala 2015". It is empty without a variety. */
export function suggestPlotName(variety: string, plantingYear: string | number): string {
  return variety.trim() && `${variety.trim()} ${plantingYear}`.trim().slice(0, MAX_TEXT_LENGTH);
}

export function createPlotFormValues(
  plot: EditedItem<Plot>,
  { formatNumberInput }: Localization,
): PlotFormValues {
  const { crop, eppoCode } = plot;
  return {
    id: plot.id,
    name: plot.name ?? "",
    cropOption: crop === undefined ? "" : (getPlotSpecies({ crop, eppoCode }) ?? "otherFruit"),
    variety: plot.variety ?? "",
    areaHa: formatNumberInput(plot.areaHa),
    plantingYear: formatNumberInput(plot.plantingYear),
    parcelNo: plot.parcelNo ?? "",
  };
}

export function createPlotFormSchema(
  localization: Localization,
  today: LocalDate,
  plots: readonly Plot[],
): z.ZodType<ItemInput<Plot>, PlotFormValues> {
  const { t } = localization;
  const fields = createFieldSchemas(localization);
  return z
    .object({
      id: z.string(),
      name: fields.text,
      cropOption: z.string().pipe(z.enum(CROP_OPTIONS, t("masterData.cropRequired"))),
      variety: fields.text,
      areaHa: fields.createNumber(ITEM_LIMITS.areaHa),
      plantingYear: fields.createNumber(getPlantingYearLimits(getSeason(today))),
      parcelNo: fields.optionalText,
    })
    .refine(({ name, variety }) => name !== "" || variety !== "", {
      path: ["name"],
      error: t("masterData.plotNameRequired"),
      when: () => true,
    })
    .transform(({ cropOption, name, ...plot }): ItemInput<Plot> => {
      const eppoCode = cropOption === "otherFruit" ? undefined : cropOption;
      return {
        ...plot,
        name: name || suggestPlotName(plot.variety, plot.plantingYear),
        crop: eppoCode === undefined ? "fruit" : getSpeciesCrop(eppoCode),
        eppoCode,
      };
    })
    .refine((plot) => !isNewDuplicate(plot, plots), {
      path: ["name"],
      error: t("masterData.plotNameTaken"),
    });
}

/** Plots with the same name and variety count as the same land, so a second one needs another name. */
function isNewDuplicate(input: ItemInput<Plot>, plots: readonly Plot[]): boolean {
  const matches = plots.filter((plot) => getPlotMatchKey(plot) === getPlotMatchKey(input));
  return matches.some((plot) => plot.active) && matches.every((plot) => plot.id !== input.id);
}
