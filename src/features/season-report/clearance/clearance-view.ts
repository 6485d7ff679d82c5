import type { Href } from "expo-router";

import { countDaysBetween, type LocalDate } from "@/domain/local-date";
import type { HarvestClearance, RunningPeriod } from "@/domain/season-report/harvest-clearance";
import { compareCodeUnits } from "@/domain/text";
import { joinDetails, type Localization } from "@/i18n/localization";
import type { OtherDevice } from "@/store/sync/other-devices-slice";

import { createFieldHref, createPlotHref, createRecordHref } from "../report-links";

const PREVIEW_PLOT_COUNT = 3;

export function formatClearanceSummary(
  clearances: readonly HarvestClearance[],
  { t }: Localization,
): string {
  const clearCount = clearances.filter(isClear).length;
  return t("seasonReport.clearance.summary", { clearCount, count: clearances.length });
}

/** Returns one clear plot and the first restricted plots. More clear plots fill the free lines. */
export function pickPreviewClearances(clearances: readonly HarvestClearance[]): HarvestClearance[] {
  const restricted = clearances.filter((clearance) => !isClear(clearance));
  const clearCount = Math.max(1, PREVIEW_PLOT_COUNT - restricted.length);
  return [...clearances.filter(isClear).slice(0, clearCount), ...restricted].slice(
    0,
    PREVIEW_PLOT_COUNT,
  );
}

/** Adds the variety if another plot has the same name, so that "Clear" cannot be misread. */
export function formatPlotLabel(
  { plot }: HarvestClearance,
  clearances: readonly HarvestClearance[],
): string {
  const isNameShared = clearances.some(
    (other) => other.plot !== plot && other.plot.name === plot.name,
  );
  return joinDetails(plot.name, isNameShared && plot.variety);
}

/** "22 Aug · in 12 days" */
export function formatRemainingTime(
  { earliestHarvestDate }: RunningPeriod,
  { t, formatShortDate }: Localization,
  today: LocalDate,
): string {
  return joinDetails(
    formatShortDate(earliestHarvestDate, today),
    t("seasonReport.clearance.inDays", { count: countDaysBetween(today, earliestHarvestDate) }),
  );
}

/** The result is negative for a spray that is dated after `today`. */
export function calculateElapsedFraction(
  { spray, earliestHarvestDate }: RunningPeriod,
  today: LocalDate,
): number {
  return countDaysBetween(spray.date, today) / countDaysBetween(spray.date, earliestHarvestDate);
}

/** Returns one line for the unknown products and one for the spray behind the date. */
export function formatClearanceCauses(
  { runningPeriod, unknownProducts }: HarvestClearance,
  { t, formatShortDate }: Localization,
  today: LocalDate,
): string[] {
  const causes: string[] = [];
  if (unknownProducts.length > 0) {
    const products = unknownProducts.map((product) => product.name).join(", ");
    causes.push(t("seasonReport.clearance.unknownCause", { products }));
  }
  if (runningPeriod !== undefined) {
    const { product, spray, waitingDays, earliestHarvestDate } = runningPeriod;
    causes.push(
      joinDetails(
        product.name,
        t("seasonReport.clearance.sprayCause", {
          date: formatShortDate(spray.date, today),
          count: waitingDays,
        }),
        unknownProducts.length > 0 &&
          t("terms.noHarvestBefore", { date: formatShortDate(earliestHarvestDate, today) }),
      ),
    );
  }
  return causes;
}

/** Links to the missing waiting period, else to the spray behind the date, else to the plot. */
export function createClearanceHref({
  plot,
  runningPeriod,
  unknownProducts,
}: HarvestClearance): Href {
  const [unknownProduct] = unknownProducts;
  if (unknownProduct !== undefined) {
    return createFieldHref(unknownProduct.id, "waitingDays");
  }
  return runningPeriod ? createRecordHref(runningPeriod.spray.id) : createPlotHref(plot.id);
}

/** Names the device with the oldest data, because its later sprays are not counted. */
export function formatDataAge(
  devices: readonly Pick<OtherDevice, "deviceLabel" | "writtenAt">[],
  { t, formatTimestamp }: Localization,
  today: LocalDate,
): string | undefined {
  const [oldest] = [...devices].sort((first, second) =>
    compareCodeUnits(first.writtenAt, second.writtenAt),
  );
  return (
    oldest &&
    t("seasonReport.clearance.dataAge", {
      count: devices.length,
      device: oldest.deviceLabel,
      time: formatTimestamp(oldest.writtenAt, today),
    })
  );
}

function isClear(clearance: HarvestClearance): boolean {
  return clearance.status === "clear";
}
