import { parseDecimal, roundDecimal, type DecimalParseResult } from "@/domain/decimal";

import { createNameLookup } from "./names";
import type { Cell } from "./read-sheets";
import type { UnitFactors } from "./unit-names";

/** A cell with the factor of the unit that its column's header names. */
export type FieldCell = Cell & { readonly headerUnitFactor: number };

type QuantityResult =
  | DecimalParseResult
  | { readonly isValid: false; readonly errorCode: "unknownUnit" };

/** Rounding to this precision removes the binary error of formulas and unit factors. */
const MAX_DECIMAL_COUNT = 9;

/** The exponent of "1.20E+00" is not a unit. */
const UNIT_START_PATTERN = /(?!e[+-]\d)[a-z%]|$/i;

/**
 * Returns a function that reads a cell in the unit of its column. A unit that the cell displays,
 * typed ("1,2 ha") or from its number format, takes precedence over the unit of the header.
 */
export function createQuantityReader(units: UnitFactors): (cell: FieldCell) => QuantityResult {
  const findUnitFactor = createNameLookup(units);
  return (cell) => {
    const unitIndex = cell.text.search(UNIT_START_PATTERN);
    const number = readNumber(cell, cell.text.slice(0, unitIndex));
    if (!number.isValid) {
      return number;
    }
    const unit = cell.text.slice(unitIndex);
    const unitFactor = unit === "" ? cell.headerUnitFactor : findUnitFactor(unit);
    return unitFactor === undefined
      ? { isValid: false, errorCode: "unknownUnit" }
      : { isValid: true, value: roundDecimal(number.value * unitFactor, MAX_DECIMAL_COUNT) };
  };
}

function readNumber(cell: Cell, numberText: string): DecimalParseResult {
  if (cell.type === "number") {
    return { isValid: true, value: cell.isPercentage ? cell.value * 100 : cell.value };
  }
  // A workbook does not record the locale in which a text was typed.
  return parseDecimal(numberText, undefined);
}
