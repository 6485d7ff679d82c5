import { meta, printedPageHeaderFooter } from "write-excel-file/features";
// The other entry points need Worker or Node's streams, which Hermes lacks.
import writeXlsxFile from "write-excel-file/universal-single-thread";

import type { WorkbookCell } from "./cells";
import { createFooterSections, printSetupFeature, type PageFooter } from "./print-setup";

/** `undefined` is an empty cell. The largest `height` among the cells is the row's height. */
export type WorkbookRow = (WorkbookCell | undefined)[];

export type WorkbookSheet = {
  readonly name: string;
  /** In digit widths of the workbook's font. */
  readonly columnWidths: readonly number[];
  readonly rows: WorkbookRow[];
  /** The number of leading rows that are frozen on screen and repeated on every printed page. */
  readonly headerRowCount?: number;
  /** Applies to the screen only. The default is true. */
  readonly hasGridLines?: boolean;
};

export type Workbook = {
  readonly sheets: readonly WorkbookSheet[];
  /** In points. The font is Arial. */
  readonly fontSize: number;
  readonly footer?: PageFooter;
  /** A document property, which `hasWorkbookIdentifier` finds. */
  readonly identifier?: string;
};

/** Returns an xlsx file whose sheets print on A4 landscape, one page wide. */
export async function writeWorkbook({
  sheets,
  fontSize,
  footer,
  identifier,
}: Workbook): Promise<Uint8Array> {
  const metaFeatures = identifier === undefined ? [] : [meta({ identifier })];
  const buffer = await writeXlsxFile(
    sheets.map((sheet) => ({
      sheet: sheet.name,
      data: sheet.rows,
      columns: sheet.columnWidths.map((width) => ({ width })),
      stickyRowsCount: sheet.headerRowCount,
      showGridLines: sheet.hasGridLines,
      orientation: "landscape" as const,
      printedPageFooter: footer && createFooterSections(footer),
    })),
    {
      fontFamily: "Arial",
      fontSize,
      features: [printedPageHeaderFooter, printSetupFeature, ...metaFeatures],
    },
  ).toArrayBuffer();
  return new Uint8Array(buffer);
}
