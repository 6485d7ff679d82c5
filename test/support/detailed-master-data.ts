import type { MasterData } from "@/domain/master-data";
import { compareByName } from "@/domain/text";

import { CAPTAN, LOWER_MEADOW, MASTER_DATA } from "./fixtures";

/** Uses every optional field, and texts that a spreadsheet program would convert. */
export const DETAILED_MASTER_DATA: MasterData = {
  plots: [
    {
      ...LOWER_MEADOW,
      id: "007",
      name: "=1+1",
      eppoCode: undefined,
      variety: "",
      areaHa: 1.234,
      parcelNo: "12/1",
    },
    ...MASTER_DATA.plots,
  ],
  products: [
    {
      ...CAPTAN,
      id: "3f2b8c1e-7a54-4d09-9c6e-5b1f0a2d4e88",
      name: "Kupfer flüssig „Süd“ & più 🍇",
      unit: "l",
      wineWaitingDays: 28,
      activeIngredient: "Copper hydroxide",
      nPercent: 0,
      copperPercent: 22.5,
      densityKgPerL: 1.325,
      maxDosePerHa: 2.125,
      maxApplicationCount: 4,
      openingStock: 1250,
    },
    ...MASTER_DATA.products,
  ],
  operators: MASTER_DATA.operators,
};

/** What a starter workbook of `DETAILED_MASTER_DATA` holds. */
export const DETAILED_WORKBOOK_CONTENT = Object.fromEntries(
  Object.entries(DETAILED_MASTER_DATA).map(([collection, items]) => [
    collection,
    items
      .map((item) => ({ ...item, active: undefined, source: undefined, revision: undefined }))
      .sort(compareByName),
  ]),
);
