import { MAX_AREA_HA, MAX_WAITING_DAYS, MIN_AREA_HA, MIN_PLANTING_YEAR } from "./limits";

/** Both bounds are inclusive. */
export type NumberLimits = {
  readonly minimum: number;
  readonly maximum: number;
  readonly isInteger?: boolean;
};

/** The values that the item forms and the workbook importer accept. */
export const ITEM_LIMITS = {
  areaHa: { minimum: MIN_AREA_HA, maximum: MAX_AREA_HA },
  waitingDays: { minimum: 0, maximum: MAX_WAITING_DAYS, isInteger: true },
  percent: { minimum: 0, maximum: 100 },
  densityKgPerL: { minimum: 0.1, maximum: 5 },
  maxDosePerHa: { minimum: 0.001, maximum: 100_000 },
  maxApplicationCount: { minimum: 1, maximum: 100, isInteger: true },
  openingStock: { minimum: 0, maximum: 1_000_000 },
} as const satisfies Record<string, NumberLimits>;

export function getPlantingYearLimits(currentYear: number): NumberLimits {
  return { minimum: MIN_PLANTING_YEAR, maximum: currentYear, isInteger: true };
}
