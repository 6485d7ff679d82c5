import { normalizeText } from "@/domain/text";
import type { Translate } from "@/i18n/translator";

import type { ContentError } from "./content-error";
import type { Table, TableSearchResult } from "./find-table";
import type { Row } from "./read-sheets";
import type { RowCells, RowParser } from "./row-schemas";

type ParsedTable<Item> = { readonly items: Item[]; readonly errors: readonly ContentError[] };

/** Returns the valid items, and one error for each invalid cell in reading order. */
export function parseTable<Item extends { readonly id: string }>(
  { table, errors: searchErrors }: TableSearchResult,
  parseRow: RowParser<Item>,
  t: Translate,
): ParsedTable<Item> {
  if (table === undefined) {
    return { items: [], errors: searchErrors };
  }
  const items: Item[] = [];
  const errors: ContentError[] = [];
  const rowNumbersById = new Map<string, number>();

  for (const row of table.rows) {
    const { rowNumber } = row;
    const cells = getRowCells(table, row);
    const { data: item, error } = parseRow(cells);
    const messagesByField = new Map(error?.issues.map(({ path, message }) => [path[0], message]));

    const idKey = normalizeText(item?.id ?? cells.id?.text ?? "");
    const firstRowNumber = rowNumbersById.get(idKey);
    if (firstRowNumber !== undefined) {
      messagesByField.set("id", t("workbook.errors.duplicateId", { rowNumber: firstRowNumber }));
    } else if (idKey !== "") {
      rowNumbersById.set(idKey, rowNumber);
    }

    for (const column of table.columns) {
      const message = messagesByField.get(column.field);
      if (message !== undefined) {
        const value = cells[column.field]?.text;
        errors.push({ sheetName: table.sheetName, rowNumber, column, value, message });
      }
    }
    if (item !== undefined) {
      items.push(item);
    }
  }
  return { items, errors };
}

function getRowCells({ columns }: Table, row: Row): RowCells {
  return Object.fromEntries(
    columns.map(({ field, index, unitFactor }) => {
      const cell = row.cells.get(index);
      return [field, cell && { ...cell, headerUnitFactor: unitFactor }];
    }),
  );
}
