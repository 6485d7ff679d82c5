import { roundDecimal } from "./decimal";
import type { ProductUnit } from "./master-data";
import type { EnteredDose, ProductLine } from "./record";
import { convertToProductUnit } from "./units";

const LITRES_PER_HECTOLITRE = 100;
const DOSE_DECIMAL_COUNT = 6;

export type TankFills = {
  readonly fullTankCount: number;
  /** The volume of a last, partly filled tank, or 0. */
  readonly remainderL: number;
  readonly totalWaterL: number;
};

/** Returns the dose in the product's unit, or undefined for a dose per hl without `waterLPerHa`. */
export function calculateDosePerHa(
  { value, unit, basis, concentrationFactor = 1 }: EnteredDose,
  waterLPerHa: number | undefined,
): number | undefined {
  const amount = convertToProductUnit(value, unit);
  if (basis === "ha") {
    return roundDecimal(amount, DOSE_DECIMAL_COUNT);
  }
  if (waterLPerHa === undefined) {
    return undefined;
  }
  const hectolitresPerHa = waterLPerHa / LITRES_PER_HECTOLITRE;
  return roundDecimal(amount * concentrationFactor * hectolitresPerHa, DOSE_DECIMAL_COUNT);
}

/** A line without `enteredDose` was typed in `productUnit` per hectare. */
export function getEnteredDose(line: ProductLine, productUnit: ProductUnit): EnteredDose {
  return line.enteredDose ?? { value: line.dosePerHa, unit: productUnit, basis: "ha" };
}

export function calculateTankFills(
  waterLPerHa: number,
  treatedAreaHa: number,
  tankVolumeL: number,
): TankFills {
  const totalWaterL = roundDecimal(waterLPerHa * treatedAreaHa, DOSE_DECIMAL_COUNT);
  const fullTankCount = Math.floor(roundDecimal(totalWaterL / tankVolumeL, 9));
  const remainderL = roundDecimal(totalWaterL - fullTankCount * tankVolumeL, DOSE_DECIMAL_COUNT);
  return { fullTankCount, remainderL, totalWaterL };
}

/** Returns the amount, in the product's unit, that goes into `volumeL` litres of spray mix. */
export function calculateTankAmount(
  dosePerHa: number,
  waterLPerHa: number,
  volumeL: number,
): number {
  return roundDecimal((dosePerHa * volumeL) / waterLPerHa, DOSE_DECIMAL_COUNT);
}
