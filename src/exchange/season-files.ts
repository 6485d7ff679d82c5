import type { ExchangeFile, ExchangeFormat, PreparedFile } from "./exchange-file";
import { buildCsvFiles, listCsvFileNames } from "./farm-program/build-csv-files";
import { getRecordBookFileName, prepareRecordBook } from "./record-book/build-record-book";
import type { SeasonExport } from "./season-export";

/** Returns the files that are derived from the records of one season. */
export function prepareSeasonFiles(
  format: ExchangeFormat,
  seasonExport: SeasonExport,
): PreparedFile[] {
  return format === "spreadsheet"
    ? [prepareRecordBook(seasonExport)]
    : buildCsvFiles(seasonExport).map(toPreparedFile);
}

/** Builds all files of `prepareSeasonFiles`. It blocks the thread. */
export function buildSeasonFiles(
  format: ExchangeFormat,
  seasonExport: SeasonExport,
): Promise<ExchangeFile[]> {
  return Promise.all(prepareSeasonFiles(format, seasonExport).map((file) => file.buildFile()));
}

/** Returns the names of the files that `buildSeasonFiles` returns, without building them. */
export function listSeasonFileNames(format: ExchangeFormat, season: number): string[] {
  return format === "spreadsheet" ? [getRecordBookFileName(season)] : listCsvFileNames(season);
}

function toPreparedFile(file: ExchangeFile): PreparedFile {
  return {
    fileName: file.fileName,
    hasEqualContent: (bytes) =>
      bytes.length === file.bytes.length &&
      bytes.every((byte, index) => byte === file.bytes[index]),
    buildFile: () => Promise.resolve(file),
  };
}
