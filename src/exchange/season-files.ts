import type { ExchangeFile, ExchangeFormat } from "./exchange-file";
import { buildCsvFiles, listCsvFileNames } from "./farm-program/build-csv-files";
import { buildRecordBook, getRecordBookFileName } from "./record-book/build-record-book";
import type { SeasonExport } from "./season-export";

/** Returns the files that are derived from the records of one season. It blocks the thread. */
export async function buildSeasonFiles(
  format: ExchangeFormat,
  seasonExport: SeasonExport,
): Promise<ExchangeFile[]> {
  return format === "spreadsheet"
    ? [await buildRecordBook(seasonExport)]
    : buildCsvFiles(seasonExport);
}

/** Returns the names of the files that `buildSeasonFiles` returns, without building them. */
export function listSeasonFileNames(format: ExchangeFormat, season: number): string[] {
  return format === "spreadsheet" ? [getRecordBookFileName(season)] : listCsvFileNames(season);
}
