import { DEFAULT_FARM_PROFILE } from "@/domain/farm-profile";
import { getSeason, type LocalDate } from "@/domain/local-date";
import type { MasterData, MasterDataItem } from "@/domain/master-data";

import { generateSeasonRecords } from "./generate-season-records";
import { LINDEN_MASTER_DATA } from "./linden-master-data";
import {
  assembleSampleFarm,
  IMPORTED_ITEM,
  OWN_DEVICE_LABEL,
  type SampleFarm,
} from "./sample-farm";
import { createSeededRandom } from "./seeded-random";

const FARM_SIZES = {
  typical: {
    name: "Typical Farm",
    plotCount: 20,
    productCount: 80,
    seasonRecordCount: 300,
    otherDeviceLabels: ["Tractor"],
  },
  large: {
    name: "Large Farm",
    plotCount: 200,
    productCount: 800,
    seasonRecordCount: 3000,
    otherDeviceLabels: ["Tractor", "Vineyard", "Sprayer", "Office"],
  },
} as const;

export type GenerateFarmOptions = {
  readonly size: keyof typeof FARM_SIZES;
  readonly seed: number;
  readonly today: LocalDate;
  /** Includes the season of `today`. The default is 10. */
  readonly seasonCount?: number;
};

/** Returns a random farm with the same number of records in each season, none after `today`. */
export function generateFarm({
  size,
  seed,
  today,
  seasonCount = 10,
}: GenerateFarmOptions): SampleFarm {
  const { name, plotCount, productCount, seasonRecordCount, otherDeviceLabels } = FARM_SIZES[size];
  const random = createSeededRandom(seed);
  const deviceLabels = [OWN_DEVICE_LABEL, ...otherDeviceLabels];
  const masterData: MasterData = {
    plots: repeatItems(LINDEN_MASTER_DATA.plots, plotCount).map((plot, index) => ({
      ...plot,
      areaHa: random.pickInteger(20, 250) / 100,
      parcelNo: String(100 + index),
    })),
    products: repeatItems(LINDEN_MASTER_DATA.products, productCount).map((product) => ({
      ...product,
      openingStock: 150,
    })),
    operators: deviceLabels.map((_, index) => ({
      ...IMPORTED_ITEM,
      id: `O${index + 1}`,
      name: `Operator ${index + 1}`,
      certificateNo: `0050${index + 1}`,
    })),
  };
  const firstSeason = getSeason(today) - seasonCount + 1;
  const records = Array.from({ length: seasonCount }, (_, index) =>
    generateSeasonRecords({
      season: firstSeason + index,
      recordCount: seasonRecordCount,
      today,
      masterData,
      deviceLabels,
      random,
    }),
  ).flat();
  const profile = { ...DEFAULT_FARM_PROFILE, revision: 1, name };
  return assembleSampleFarm({ profile, masterData, records, otherDeviceLabels, today });
}

/** Returns `count` numbered copies of `templates`. */
function repeatItems<Item extends MasterDataItem>(
  templates: readonly Item[],
  count: number,
): Item[] {
  return Array.from({ length: Math.ceil(count / templates.length) }, (_, index) =>
    templates.map((item) => ({
      ...item,
      id: `${item.id}-${index + 1}`,
      name: `${item.name} no. ${index + 1}`,
    })),
  )
    .flat()
    .slice(0, count);
}
