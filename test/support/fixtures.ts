import { createFarmBook } from "@/domain/farm-book";
import { DEFAULT_FARM_PROFILE } from "@/domain/farm-profile";
import type { MasterData, Operator, Plot, Product } from "@/domain/master-data";
import type { FarmRecord, RecordVersion } from "@/domain/record";
import { createDeviceFile } from "@/exchange/device-file/device-file";
import {
  buildFertilization,
  buildHarvestDelivery,
  buildPurchase,
  buildSpray,
} from "@dev/record-builders";

const IMPORTED = { active: true, source: "file", revision: 1 } as const;

export const LOWER_MEADOW: Plot = {
  ...IMPORTED,
  id: "P01",
  name: "Lower Meadow",
  crop: "fruit",
  eppoCode: "MABSD",
  variety: "Gala",
  areaHa: 1.2,
  plantingYear: 2015,
  parcelNo: "412/1",
};
export const MILL_FIELD: Plot = {
  ...IMPORTED,
  id: "P02",
  name: "Mill Field",
  crop: "fruit",
  eppoCode: "MABSD",
  variety: "Golden Delicious",
  areaHa: 0.8,
  plantingYear: 2009,
  parcelNo: "415",
};
export const CHURCH_SLOPE: Plot = {
  ...IMPORTED,
  id: "P03",
  name: "Church Slope",
  crop: "wine",
  eppoCode: "VITVI",
  variety: "Lagrein",
  areaHa: 0.65,
  plantingYear: 1998,
  parcelNo: "88/2",
};

export const CAPTAN: Product = {
  ...IMPORTED,
  id: "101",
  name: "Captan 80 WG",
  kind: "pesticide",
  unit: "kg",
  registrationNo: "09001",
  waitingDays: 21,
};
export const SULPHUR: Product = {
  ...IMPORTED,
  id: "102",
  name: "Sulphur 80 WG",
  kind: "pesticide",
  unit: "kg",
  registrationNo: "09002",
  waitingDays: 14,
};
export const GRANULOSIS_VIRUS: Product = {
  ...IMPORTED,
  id: "103",
  name: "Granulosis Virus",
  kind: "pesticide",
  unit: "l",
  registrationNo: "09003",
  waitingDays: 0,
};
export const CALCIUM_FOLIAR: Product = {
  ...IMPORTED,
  id: "104",
  name: "Calcium Foliar",
  kind: "foliarFertilizer",
  unit: "l",
  nPercent: 8,
};
export const CALCIUM_NITRATE: Product = {
  ...IMPORTED,
  id: "105",
  name: "Calcium Nitrate",
  kind: "fertilizer",
  unit: "kg",
  nPercent: 15.5,
};

export const OPERATOR_ONE: Operator = {
  ...IMPORTED,
  id: "O1",
  name: "Operator One",
  certificateNo: "00417",
};

export const MASTER_DATA: MasterData = {
  plots: [LOWER_MEADOW, MILL_FIELD, CHURCH_SLOPE],
  products: [CAPTAN, SULPHUR, GRANULOSIS_VIRUS, CALCIUM_FOLIAR, CALCIUM_NITRATE],
  operators: [OPERATOR_ONE],
};

export function createSpray(overrides: Partial<Parameters<typeof buildSpray>[0]> = {}) {
  return buildSpray({
    date: "2026-08-01",
    plots: [LOWER_MEADOW],
    lines: [{ product: CAPTAN, dosePerHa: 1.8 }],
    operator: OPERATOR_ONE,
    target: "Scab",
    ...overrides,
  });
}

export function createFertilization(
  overrides: Partial<Parameters<typeof buildFertilization>[0]> = {},
) {
  return buildFertilization({
    date: "2026-04-10",
    plots: [LOWER_MEADOW],
    lines: [{ product: CALCIUM_NITRATE, dosePerHa: 200 }],
    operator: OPERATOR_ONE,
    ...overrides,
  });
}

export function createDelivery(
  overrides: Partial<Parameters<typeof buildHarvestDelivery>[0]> = {},
) {
  return buildHarvestDelivery({
    date: "2026-08-08",
    plot: LOWER_MEADOW,
    noteNo: "0457",
    receiver: "Coop A",
    quantityKg: 2860,
    ...overrides,
  });
}

export function createPurchase(overrides: Partial<Parameters<typeof buildPurchase>[0]> = {}) {
  return buildPurchase({
    date: "2026-03-02",
    product: CAPTAN,
    quantity: 20,
    supplier: "Farm Supply",
    documentNo: "R-118",
    ...overrides,
  });
}

export function createTestBook(
  records: readonly FarmRecord[],
  { masterData = {}, profile = {} } = {},
) {
  return createFarmBook({
    profile: { ...DEFAULT_FARM_PROFILE, ...profile },
    masterData: { ...MASTER_DATA, ...masterData },
    records,
  });
}

export function createOtherDeviceFile(versions: readonly RecordVersion[], headerOverrides = {}) {
  const header = {
    deviceId: "tractor-device-id",
    deviceLabel: "Tractor",
    writtenAt: new Date("2026-08-09T19:05:00").toISOString(),
    profile: DEFAULT_FARM_PROFILE,
    masterData: MASTER_DATA,
  };
  return createDeviceFile({ ...header, ...headerOverrides }, versions);
}
