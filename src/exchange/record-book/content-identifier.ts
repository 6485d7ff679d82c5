import { parseLocalDate } from "@/domain/local-date";
import { hashText } from "@/domain/text-hash";

import type { WorkbookSheet } from "../xlsx/write-workbook";
import type { BookContext } from "./book-context";
import { createCoverSheet } from "./sheets/cover-sheet";

/** Hashes every cell value except the cover's generation and send times, which vary by device. */
export function createContentIdentifier(
  context: BookContext,
  tableSheets: readonly WorkbookSheet[],
): string {
  const generatedAt = parseLocalDate(`${context.season}-01-01`);
  const sheets = [createCoverSheet({ ...context, generatedAt, devices: [] }), ...tableSheets];
  const values = sheets.map(({ rows }) => rows.map((row) => row.map((cell) => cell?.value)));
  return `espalier-content-${hashText(JSON.stringify(values))}`;
}
