import { z } from "zod";

import { MAX_TEXT_LENGTH } from "@/domain/limits";
import type { NumberLimits } from "@/domain/master-data-limits";
import type { Localization } from "@/i18n/localization";

import { createQuantityReader, type FieldCell } from "./read-quantity";
import type { UnitFactors } from "./unit-names";

/** Schemas that turn a `FieldCell` into a value. Each rejects an empty cell unless made optional. */
export type CellSchemas = {
  readonly text: z.ZodType<string>;
  readonly createChoice: <Value>(
    findValue: (text: string) => Value | undefined,
    message: string,
  ) => z.ZodType<Value>;
  readonly createNumber: (limits: NumberLimits, units: UnitFactors) => z.ZodType<number>;
};

/** Spreadsheet programs keep 15 digits of a number and replace the rest with zeros. */
const MIN_TRUNCATED_NUMBER = 1e15;

/** "2,090,026", "101.00" or "1.23457E+11", but not "00417" or "12-345". */
const QUANTITY_FORMAT_PATTERN = /^[1-9][\d,]*(\.0+|(\.\d+)?E\+\d+)?$/;

export function createCellSchemas({ t, formatNumberInput }: Localization): CellSchemas {
  const readableCell = z
    .custom<FieldCell>((cell) => cell !== undefined, t("workbook.errors.required"))
    .transform((cell, context) =>
      cell.type === "text" || cell.type === "number"
        ? cell
        : rejectCell(context, t(`workbook.errors.${cell.type}`)),
    );

  const text = readableCell.transform((cell, context) => {
    if (cell.text.length > MAX_TEXT_LENGTH) {
      return rejectCell(context, t("validation.textTooLong", { maximum: MAX_TEXT_LENGTH }));
    }
    if (cell.type !== "number") {
      return cell.text;
    }
    if (cell.value >= MIN_TRUNCATED_NUMBER) {
      return rejectCell(context, t("workbook.errors.tooManyDigits"));
    }
    return QUANTITY_FORMAT_PATTERN.test(cell.text) ? String(cell.value) : cell.text;
  });

  function createNumber(limits: NumberLimits, units: UnitFactors): z.ZodType<number> {
    const readQuantity = createQuantityReader(units);
    const limitsMessage = t(`workbook.errors.${limits.isInteger ? "integer" : "number"}`, {
      minimum: formatNumberInput(limits.minimum),
      maximum: formatNumberInput(limits.maximum),
    });
    return readableCell.transform((cell, context) => {
      const result = readQuantity(cell);
      if (result.isValid) {
        return isWithinLimits(result.value, limits)
          ? result.value
          : rejectCell(context, limitsMessage);
      }
      const { errorCode } = result;
      return rejectCell(
        context,
        errorCode === "notANumber" ? limitsMessage : t(`workbook.errors.${errorCode}`),
      );
    });
  }

  return {
    text,
    createNumber,
    createChoice: (findValue, message) =>
      readableCell.transform(
        (cell, context) => findValue(cell.text) ?? rejectCell(context, message),
      ),
  };
}

function isWithinLimits(value: number, { minimum, maximum, isInteger }: NumberLimits): boolean {
  return value >= minimum && value <= maximum && (!isInteger || Number.isInteger(value));
}

function rejectCell(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: "custom", message });
  return z.NEVER;
}
