import { groupBy, sumBy } from "@/domain/collections";
import type { FarmProfile } from "@/domain/farm-profile";
import { addCalendarDays, getSeason, type LocalDate } from "@/domain/local-date";
import { ALLOWED_PRODUCT_KINDS, type Purchase } from "@/domain/record";
import type { PlotRecord } from "@/domain/season-report/plot-records";

import {
  buildFertilization,
  buildHarvestDelivery,
  buildPurchase,
  buildSpray,
} from "../record-builders";
import { buildCalendarRecords, FRUIT_DELIVERY } from "./linden-calendar";
import { LINDEN_MASTER_DATA, PLOTS, PRODUCTS } from "./linden-master-data";
import {
  APPLES,
  FERTILIZATIONS,
  PEARS,
  SPRAYS,
  TRACTOR_DEVICE_LABEL,
  VINES,
} from "./linden-treatments";
import { assembleSampleFarm, type SampleFarm } from "./sample-farm";

const SEASON_COUNT = 5;

/** The recent records replace the calendar for this many days before today. */
const RECENT_DAY_COUNT = 10;

/** Exceeds the longest waiting period on Brook Side plus the age of its recent deliveries. */
const CLEAR_PLOT_RECENT_DAY_COUNT = 24;

const PROFILE: FarmProfile = {
  revision: 1,
  name: "Linden Farm",
  farmNo: "04217",
  address: "Orchard Lane 4, Linden Valley",
  hasExtraWaitingDay: false,
};

/**
 * Returns an apple, pear and wine farm with two devices. On any `today`, the current season has
 * each record type, running waiting periods, one clear plot and three audit findings.
 */
export function createSampleFarm(today: LocalDate): SampleFarm {
  const seasons = Array.from({ length: SEASON_COUNT }, (_, index) => getSeason(today) - index);
  const plotRecords = [
    ...seasons.flatMap(buildCalendarRecords).filter((record) => isBeforeRecentDays(record, today)),
    ...buildRecentRecords(today),
  ].sort((first, second) => first.date.localeCompare(second.date));
  const recordsBySeason = groupBy(plotRecords, (record) => record.season);

  return assembleSampleFarm({
    profile: PROFILE,
    masterData: LINDEN_MASTER_DATA,
    records: [...plotRecords, ...[...recordsBySeason.values()].flatMap(buildPurchases)],
    otherDeviceLabels: [TRACTOR_DEVICE_LABEL],
    today,
  });
}

function isBeforeRecentDays(record: PlotRecord, today: LocalDate): boolean {
  const isOnClearPlot = record.snapshot.plots.some((plot) => plot.id === PLOTS.brookSide.id);
  const dayCount = isOnClearPlot ? CLEAR_PLOT_RECENT_DAY_COUNT : RECENT_DAY_COUNT;
  return record.date < addCalendarDays(today, -dayCount);
}

function buildRecentRecords(today: LocalDate): PlotRecord[] {
  const season = getSeason(today);
  const isGrowingPeriod = today >= `${season}-04-15` && today < `${season}-09-01`;
  const isPearHarvest = today.startsWith(`${season}-08`);
  const appleSpray = isGrowingPeriod ? SPRAYS.summerScab : SPRAYS.canker;
  const vineSpray = isGrowingPeriod ? SPRAYS.downyMildew : SPRAYS.scale;
  const pears = {
    ...FRUIT_DELIVERY,
    plot: PLOTS.brookSide,
    remark: isPearHarvest ? undefined : "From cold storage",
  };
  const getDate = (ageDays: number): LocalDate => subtractDaysInSeason(today, ageDays);

  return [
    buildSpray({ ...APPLES, ...appleSpray, date: getDate(9) }),
    buildFertilization({ ...APPLES, ...FERTILIZATIONS.compost, date: getDate(6) }),
    buildSpray({ ...VINES, ...vineSpray, date: getDate(3) }),
    buildFertilization({ ...PEARS, ...FERTILIZATIONS.compost, date: getDate(4) }),
    buildHarvestDelivery({ ...pears, noteNo: "0457", quantityKg: 2860, date: getDate(2) }),
    buildHarvestDelivery({ ...pears, noteNo: "0458", quantityKg: 3460, date: getDate(1) }),
  ];
}

/** Buys each product a week before its first use in `seasonRecords`, which are oldest first. */
function buildPurchases(seasonRecords: readonly PlotRecord[]): Purchase[] {
  const uses = seasonRecords
    .filter((record) => record.type !== "harvestDelivery")
    .flatMap(({ date, lines }) => lines.map((line) => ({ ...line, date })));
  const usesByProduct = groupBy(uses, (use) => use.productId);

  return LINDEN_MASTER_DATA.products.flatMap((product) => {
    const productUses = usesByProduct.get(product.id);
    if (productUses === undefined || !ALLOWED_PRODUCT_KINDS.purchase.includes(product.kind)) {
      return [];
    }
    const usedQuantity = sumBy(productUses, (use) => use.totalAmount);
    const date = subtractDaysInSeason(productUses[0].date, 7);
    return buildPurchase({
      product,
      date,
      // Too little sulphur is bought, which the audit check reports.
      quantity:
        product === PRODUCTS.sulphur
          ? Math.floor(usedQuantity - 0.5)
          : Math.ceil(usedQuantity * 1.05),
      supplier: "Farm Supply",
      documentNo: `R-${date.replaceAll("-", "").slice(2)}`,
      batchNo: `L${getSeason(date)}-${product.id}`,
    });
  });
}

/** Stops at 1 January, so the result is in the season of `date`. */
function subtractDaysInSeason(date: LocalDate, dayCount: number): LocalDate {
  const earlierDate = addCalendarDays(date, -dayCount);
  return getSeason(earlierDate) === getSeason(date) ? earlierDate : `${getSeason(date)}-01-01`;
}
