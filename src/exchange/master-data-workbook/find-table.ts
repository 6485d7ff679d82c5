import { groupBy } from "@/domain/collections";
import type { MasterDataCollection } from "@/domain/master-data";
import type { Translate } from "@/i18n/translator";

import { classifyRow } from "./classify-row";
import type { ColumnDefinition } from "./column-definitions";
import type { ContentError } from "./content-error";
import { findHeader, preferStandardNames, type Column, type Header } from "./find-header";
import { createNameLookup, listTranslations } from "./names";
import type { Row, Sheet } from "./read-sheets";
import { SHEET_DEFINITIONS } from "./sheet-definitions";

/** The parts of a sheet that the importer did not read. The grower sees them after the import. */
export type SkippedContent = {
  readonly sheetName: string;
  readonly headers: readonly string[];
  readonly rowNumbers: readonly number[];
};

/** The rows and columns that hold the items of one collection. */
export type Table = {
  readonly sheetName: string;
  readonly columns: readonly Column[];
  readonly rows: readonly Row[];
  readonly skippedContent: SkippedContent;
};

/** `table` is absent if there are `errors`. */
export type TableSearchResult = {
  readonly table?: Table;
  readonly errors: readonly ContentError[];
};

export function findTable(
  sheets: readonly Sheet[],
  collection: MasterDataCollection,
  t: Translate,
): TableSearchResult {
  const [sheet, duplicateSheet] = listMatchingSheets(sheets, collection);
  if (sheet === undefined) {
    const message = t("workbook.errors.missingSheet", {
      sheetNames: sheets.map(({ name }) => name).join(", "),
    });
    return { errors: [{ sheetName: t(`workbook.sheets.${collection}`), message }] };
  }
  const sheetName = sheet.name;
  if (duplicateSheet !== undefined) {
    const message = t("workbook.errors.duplicateSheet", { sheetName });
    return { errors: [{ sheetName: duplicateSheet.name, message }] };
  }

  const definitions = SHEET_DEFINITIONS[collection].columns;
  const header = findHeader(sheet.rows, definitions);
  const errors = definitions.flatMap((definition) =>
    listColumnErrors(definition, header?.columns ?? [], t).map((error) => ({
      sheetName,
      rowNumber: (header?.row ?? sheet.rows[0])?.rowNumber ?? 1,
      ...error,
    })),
  );
  return header === undefined || errors.length > 0
    ? { errors }
    : { errors, table: createTable(sheet, header) };
}

function listMatchingSheets(
  sheets: readonly Sheet[],
  collection: MasterDataCollection,
): readonly Sheet[] {
  const matchName = createNameLookup([
    [{ isStandardName: false }, SHEET_DEFINITIONS[collection].synonyms],
    [{ isStandardName: true }, listTranslations((t) => t(`workbook.sheets.${collection}`))],
  ]);
  return preferStandardNames(
    sheets.flatMap((sheet) => {
      const match = matchName(sheet.name);
      return match === undefined ? [] : { ...sheet, ...match };
    }),
  );
}

function listColumnErrors(
  { field, isOptional }: ColumnDefinition,
  columns: readonly Column[],
  t: Translate,
): Pick<ContentError, "column" | "message">[] {
  const [column, ...duplicates] = columns.filter((candidate) => candidate.field === field);
  if (column === undefined) {
    const header = t(`workbook.columns.${field}`);
    return isOptional ? [] : [{ message: t("workbook.errors.missingColumn", { header }) }];
  }
  return duplicates.map((duplicate) => ({
    column: duplicate,
    message: t("workbook.errors.duplicateColumn", { letter: column.letter }),
  }));
}

function createTable({ name: sheetName, rows }: Sheet, header: Header): Table {
  const { columns } = header;
  const lastHeaderRow = header.unitRow ?? header.row;
  const rowsByType = groupBy(
    rows.filter((row) => row.rowNumber > lastHeaderRow.rowNumber),
    (row) => classifyRow(row, columns),
  );
  const skippedContent = {
    sheetName,
    headers: [...header.row.cells]
      .filter(([index]) => !columns.some((column) => column.index === index))
      .map(([, cell]) => cell.text),
    rowNumbers: (rowsByType.get("annotation") ?? []).map((row) => row.rowNumber),
  };
  return { sheetName, columns, rows: rowsByType.get("item") ?? [], skippedContent };
}
