import { calculatePlotTotals } from "@/domain/season-report/plot-totals";
import { joinDetails } from "@/i18n/localization";

import { MIME_TYPES, type ExchangeFile, type PreparedFile } from "../exchange-file";
import type { SeasonExport } from "../season-export";
import { hasWorkbookIdentifier } from "../xlsx/workbook-identifier";
import { writeWorkbook, type Workbook } from "../xlsx/write-workbook";
import { createBookContext } from "./book-context";
import { createContentIdentifier } from "./content-identifier";
import { BODY_FONT_SIZE } from "./layout/text-metrics";
import { createCoverSheet } from "./sheets/cover-sheet";
import { createFertilizationSheet } from "./sheets/fertilization-sheet";
import { createHarvestSheet } from "./sheets/harvest-sheet";
import { createMasterDataSheet } from "./sheets/master-data-sheet";
import { createPlotTotalsSheet } from "./sheets/plot-totals-sheet";
import { createPurchaseSheet } from "./sheets/purchase-sheet";
import { createSpraySheet } from "./sheets/spray-sheet";
import { createStockSheet } from "./sheets/stock-sheet";

export function getRecordBookFileName(season: number): string {
  return `record-book-${season}.xlsx`;
}

export async function buildRecordBook(seasonExport: SeasonExport): Promise<ExchangeFile> {
  return prepareRecordBook(seasonExport).buildFile();
}

/** Lays out the sheets, which takes about a tenth of the time of writing them. */
export function prepareRecordBook(seasonExport: SeasonExport): PreparedFile {
  const context = createBookContext(seasonExport);
  const { book, season, t } = context;
  const plotTotals = calculatePlotTotals(book, season);
  const tableSheets = [
    createMasterDataSheet(context, plotTotals),
    createSpraySheet(context),
    createFertilizationSheet(context),
    createHarvestSheet(context),
    createPurchaseSheet(context),
    createPlotTotalsSheet(context, plotTotals),
    createStockSheet(context),
  ];
  const identifier = createContentIdentifier(context, tableSheets);
  const workbook: Workbook = {
    sheets: [createCoverSheet(context), ...tableSheets],
    identifier,
    fontSize: BODY_FONT_SIZE,
    footer: {
      text: joinDetails(t("recordBook.title", { season }), book.profile.name),
      formatPageNumber: (pageNumber, pageCount) => t("recordBook.page", { pageNumber, pageCount }),
    },
  };
  const fileName = getRecordBookFileName(season);
  return {
    fileName,
    hasEqualContent: (bytes) => hasWorkbookIdentifier(bytes, identifier),
    buildFile: async () => ({
      fileName,
      mimeType: MIME_TYPES.xlsx,
      bytes: await writeWorkbook(workbook),
    }),
  };
}
