import { roundDecimal } from "@/domain/decimal";
import { addCalendarDays, countDaysBetween, type LocalDate } from "@/domain/local-date";
import type { MasterData, Product } from "@/domain/master-data";
import { ALLOWED_PRODUCT_KINDS, type FarmRecord } from "@/domain/record";

import {
  buildFertilization,
  buildHarvestDelivery,
  buildPurchase,
  buildSpray,
  type LineOptions,
} from "../record-builders";
import { SPRAYS } from "./linden-treatments";
import type { SeededRandom } from "./seeded-random";

/** Shares of a season's records, and the zero-based days of the year that they span. */
const RECORD_MIX = [
  { type: "purchase", share: 0.12, firstDay: 30, lastDay: 200 },
  { type: "fertilization", share: 0.1, firstDay: 70, lastDay: 180 },
  { type: "spray", share: 0.55, firstDay: 70, lastDay: 215 },
  { type: "spray", share: 0.03, firstDay: 285, lastDay: 310 },
  { type: "harvestDelivery", share: 0.2, firstDay: 235, lastDay: 295 },
] as const;

const LAST_RECORD_DAY = Math.max(...RECORD_MIX.map(({ lastDay }) => lastDay));

type SeasonOptions = {
  readonly season: number;
  readonly recordCount: number;
  readonly today: LocalDate;
  readonly masterData: MasterData;
  readonly deviceLabels: readonly string[];
  readonly random: SeededRandom;
};

type CommonFields = Pick<FarmRecord, "date" | "deviceLabel">;

/** An incomplete season is compressed into the days up to `today`. */
export function generateSeasonRecords(options: SeasonOptions): FarmRecord[] {
  const { season, recordCount, today, deviceLabels, random } = options;
  const firstDate = `${season}-01-01`;
  const dayScale = Math.min(1, countDaysBetween(firstDate, today) / LAST_RECORD_DAY);
  const generators = createRecordGenerators(options);

  return RECORD_MIX.flatMap(({ type, share, firstDay, lastDay }) =>
    Array.from({ length: Math.round(recordCount * share) }, (_, index) => {
      const day = Math.floor(random.pickInteger(firstDay, lastDay) * dayScale);
      const date = addCalendarDays(firstDate, day);
      return generators[type]({ date, deviceLabel: random.pickItem(deviceLabels) }, index + 1);
    }),
  );
}

function createRecordGenerators({
  masterData,
  random,
}: SeasonOptions): Record<
  FarmRecord["type"],
  (fields: CommonFields, serialNo: number) => FarmRecord
> {
  const listProducts = (type: keyof typeof ALLOWED_PRODUCT_KINDS): Product[] =>
    masterData.products.filter((product) => ALLOWED_PRODUCT_KINDS[type].includes(product.kind));
  const sprayProducts = listProducts("spray");
  const fertilizers = listProducts("fertilization");
  const purchasableProducts = listProducts("purchase");

  function generateLine(product: Product): LineOptions {
    const maxDosePerHa = product.maxDosePerHa ?? (product.kind === "fertilizer" ? 250 : 4);
    return { product, dosePerHa: roundDecimal((maxDosePerHa * random.pickInteger(5, 10)) / 10, 2) };
  }

  return {
    spray: (fields) =>
      buildSpray({
        ...random.pickItem(Object.values(SPRAYS)),
        ...fields,
        plots: random.pickItems(masterData.plots, 4),
        lines: random.pickItems(sprayProducts, 3).map(generateLine),
        operator: random.pickItem(masterData.operators),
        bbchStage: random.pickItem(["53", "57", "65", "75", "81"]),
      }),
    fertilization: (fields) => {
      const product = random.pickItem(fertilizers);
      return buildFertilization({
        ...fields,
        method: product.kind === "fertilizer" ? "soil" : "foliar",
        plots: random.pickItems(masterData.plots, 4),
        lines: [generateLine(product)],
        operator: random.pickItem(masterData.operators),
      });
    },
    harvestDelivery: (fields, serialNo) => {
      const plot = random.pickItem(masterData.plots);
      return buildHarvestDelivery({
        ...fields,
        plot,
        noteNo: String(serialNo).padStart(4, "0"),
        receiver: random.pickItem(["Coop A", "Coop B"]),
        quantityKg: Math.round(plot.areaHa * random.pickInteger(3000, 15_000)),
        containers: random.pickInteger(6, 40),
      });
    },
    purchase: (fields, serialNo) =>
      buildPurchase({
        ...fields,
        product: random.pickItem(purchasableProducts),
        quantity: random.pickInteger(2, 8) * 25,
        supplier: "Farm Supply",
        documentNo: `R-${serialNo}`,
      }),
  };
}
