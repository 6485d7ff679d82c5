import type { MasterDataInput } from "@/domain/master-data";
import type { Localization } from "@/i18n/localization";

import type { ContentError } from "./content-error";
import { findFileError, MAX_ROW_COUNT, type FileErrorCode } from "./file-checks";
import { findTable, type SkippedContent } from "./find-table";
import { parseTable } from "./parse-table";
import { readSheets, type Sheet } from "./read-sheets";
import { createOperatorParser, createPlotParser, createProductParser } from "./row-schemas";

export type ParsedWorkbook = {
  readonly status: "valid";
  readonly masterData: MasterDataInput;
  readonly skippedContent: readonly SkippedContent[];
};

export type RejectedWorkbook =
  | { readonly status: "invalidFile"; readonly errorCode: FileErrorCode }
  | { readonly status: "invalidContent"; readonly errors: readonly ContentError[] };

/** Reads a workbook in any of the app's languages. `localization` affects only error messages. */
export function parseMasterDataWorkbook(
  bytes: Uint8Array,
  localization: Localization,
  currentYear: number,
): ParsedWorkbook | RejectedWorkbook {
  const errorCode = findFileError(bytes);
  if (errorCode !== undefined) {
    return { status: "invalidFile", errorCode };
  }
  let sheets: Sheet[];
  try {
    sheets = readSheets(bytes);
  } catch {
    return { status: "invalidFile", errorCode: "damaged" };
  }
  return parseSheets(sheets, localization, currentYear);
}

function parseSheets(
  sheets: readonly Sheet[],
  localization: Localization,
  currentYear: number,
): ParsedWorkbook | RejectedWorkbook {
  const { t } = localization;
  const plotSearch = findTable(sheets, "plots", t);
  const productSearch = findTable(sheets, "products", t);
  const operatorSearch = findTable(sheets, "operators", t);
  const tables = [plotSearch, productSearch, operatorSearch].flatMap(({ table }) => table ?? []);
  if (tables.some((table) => table.rows.length > MAX_ROW_COUNT)) {
    return { status: "invalidFile", errorCode: "tooManyRows" };
  }

  const plots = parseTable(plotSearch, createPlotParser(localization, currentYear), t);
  const products = parseTable(productSearch, createProductParser(localization), t);
  const operators = parseTable(operatorSearch, createOperatorParser(localization), t);
  const errors = [...plots.errors, ...products.errors, ...operators.errors];
  if (errors.length > 0) {
    return { status: "invalidContent", errors };
  }
  return {
    status: "valid",
    masterData: { plots: plots.items, products: products.items, operators: operators.items },
    skippedContent: tables.map((table) => table.skippedContent),
  };
}
