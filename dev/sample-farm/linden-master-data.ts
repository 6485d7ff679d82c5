// All products, registration numbers and label values are invented. They are not spraying advice.

import type { MasterData, Operator, Plot, Product } from "@/domain/master-data";

import { IMPORTED_ITEM } from "./sample-farm";

const APPLE = { ...IMPORTED_ITEM, crop: "fruit", eppoCode: "MABSD" } as const;
const PEAR = { ...IMPORTED_ITEM, crop: "fruit", eppoCode: "PYUCO" } as const;
const VINE = { ...IMPORTED_ITEM, crop: "wine", eppoCode: "VITVI" } as const;
const SOLID_PESTICIDE = { ...IMPORTED_ITEM, kind: "pesticide", unit: "kg" } as const;
const LIQUID_PESTICIDE = { ...IMPORTED_ITEM, kind: "pesticide", unit: "l" } as const;

/** Stone Terrace has no `parcelNo`, which the audit check reports. */
export const PLOTS = {
  lowerMeadow: {
    ...APPLE,
    id: "P01",
    name: "Lower Meadow",
    variety: "Gala",
    areaHa: 1.2,
    plantingYear: 2015,
    parcelNo: "412/1",
  },
  millField: {
    ...APPLE,
    id: "P02",
    name: "Mill Field",
    variety: "Golden Delicious",
    areaHa: 0.8,
    plantingYear: 2009,
    parcelNo: "415",
  },
  churchSlope: {
    ...VINE,
    id: "P03",
    name: "Church Slope",
    variety: "Lagrein",
    areaHa: 0.65,
    plantingYear: 1998,
    parcelNo: "88/2",
  },
  stoneTerrace: {
    ...VINE,
    id: "P04",
    name: "Stone Terrace",
    variety: "Pinot Blanc",
    areaHa: 0.42,
    plantingYear: 2011,
  },
  brookSide: {
    ...PEAR,
    id: "P05",
    name: "Brook Side",
    variety: "Williams",
    areaHa: 0.55,
    plantingYear: 2017,
    parcelNo: "409/3",
  },
} satisfies Record<string, Plot>;

export const PRODUCTS = {
  captan: {
    ...SOLID_PESTICIDE,
    id: "101",
    name: "Captan 80 WG",
    registrationNo: "09001",
    activeIngredient: "Captan",
    waitingDays: 21,
    maxDosePerHa: 2,
    maxApplicationCount: 8,
  },
  sulphur: {
    ...SOLID_PESTICIDE,
    id: "102",
    name: "Sulphur 80 WG",
    registrationNo: "09002",
    activeIngredient: "Sulphur",
    waitingDays: 5,
    maxDosePerHa: 6,
  },
  granulosisVirus: {
    ...LIQUID_PESTICIDE,
    id: "103",
    name: "Granulosis Virus",
    registrationNo: "09003",
    activeIngredient: "Cydia pomonella granulovirus",
    waitingDays: 0,
  },
  copper: {
    ...SOLID_PESTICIDE,
    id: "104",
    name: "Copper Hydroxide 20",
    registrationNo: "09004",
    activeIngredient: "Copper hydroxide",
    waitingDays: 21,
    copperPercent: 20,
    maxDosePerHa: 3,
    openingStock: 6,
  },
  dithianon: {
    ...SOLID_PESTICIDE,
    id: "105",
    name: "Dithianon 70 WG",
    registrationNo: "09005",
    activeIngredient: "Dithianon",
    waitingDays: 56,
    wineWaitingDays: 42,
    maxDosePerHa: 0.75,
    maxApplicationCount: 6,
  },
  paraffinOil: {
    ...LIQUID_PESTICIDE,
    id: "106",
    name: "Paraffin Oil 80",
    registrationNo: "09006",
    activeIngredient: "Paraffin oil",
    waitingDays: 20,
  },
  bicarbonate: {
    ...SOLID_PESTICIDE,
    id: "107",
    name: "Bicarbonate 85 SP",
    registrationNo: "09007",
    activeIngredient: "Potassium hydrogen carbonate",
    waitingDays: 1,
  },
  herbicide: {
    ...LIQUID_PESTICIDE,
    id: "108",
    name: "Pelargonic Acid 680",
    registrationNo: "09008",
    activeIngredient: "Pelargonic acid",
    waitingDays: 0,
    maxApplicationCount: 2,
  },
  calciumFoliar: {
    ...IMPORTED_ITEM,
    id: "201",
    name: "Calcium Foliar",
    kind: "foliarFertilizer",
    unit: "l",
    nPercent: 8,
    densityKgPerL: 1.4,
  },
  foliarUrea: {
    ...IMPORTED_ITEM,
    id: "202",
    name: "Foliar Urea",
    kind: "foliarFertilizer",
    unit: "kg",
    nPercent: 46,
  },
  calciumNitrate: {
    ...IMPORTED_ITEM,
    id: "301",
    name: "Calcium Nitrate",
    kind: "fertilizer",
    unit: "kg",
    nPercent: 15.5,
  },
  compost: {
    ...IMPORTED_ITEM,
    id: "302",
    name: "Compost Pellets",
    kind: "fertilizer",
    unit: "kg",
    nPercent: 3,
  },
} satisfies Record<string, Product>;

/** Operator Two has no `certificateNo`, which the audit check reports. */
export const OPERATORS = {
  one: { ...IMPORTED_ITEM, id: "O1", name: "Operator One", certificateNo: "00417" },
  two: { ...IMPORTED_ITEM, id: "O2", name: "Operator Two" },
} satisfies Record<string, Operator>;

export const LINDEN_MASTER_DATA: MasterData = {
  plots: Object.values(PLOTS),
  products: Object.values(PRODUCTS),
  operators: Object.values(OPERATORS),
};
