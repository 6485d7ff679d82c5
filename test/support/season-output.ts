import { strFromU8, unzipSync } from "fflate";
import { read, utils } from "xlsx";

import type { FarmRecord } from "@/domain/record";
import { buildRecordBook } from "@/exchange/record-book/build-record-book";
import type { SeasonExport } from "@/exchange/season-export";

import { CAPTAN, createTestBook } from "./fixtures";

/** A table sheet starts with a title row and a legend row. */
const TABLE_HEADER_ROW_INDEX = 2;

export const PESTICIDE_WITHOUT_WAITING_DAYS = {
  ...CAPTAN,
  id: "199",
  name: "New Fungicide",
  waitingDays: undefined,
};

type ExportOptions = Partial<SeasonExport> & Parameters<typeof createTestBook>[1];

export function createSeasonExport(
  records: readonly FarmRecord[],
  { masterData, profile, ...overrides }: ExportOptions = {},
): SeasonExport {
  return {
    book: createTestBook(records, { masterData, profile }),
    season: 2026,
    language: "en",
    generatedAt: new Date("2026-08-10T09:00:00"),
    devices: [],
    unreadableFileNames: [],
    ...overrides,
  };
}

/** Reads `bytes` with SheetJS, which shares no code with the writer. */
export function openWorkbook(bytes: Uint8Array) {
  const { SheetNames: sheetNames, Sheets: sheets } = read(bytes, { cellNF: true });

  /** Returns each cell's displayed text. */
  function readRows(sheetName: string) {
    return utils
      .sheet_to_json<string[]>(sheets[sheetName], {
        header: 1,
        raw: false,
        blankrows: false,
        defval: "",
      })
      .map((row) => row.map((text) => text.trim()));
  }

  /** Returns the rows below the header, keyed by header text. */
  function readTable(sheetName: string) {
    const [headers, ...rows] = readRows(sheetName).slice(TABLE_HEADER_ROW_INDEX);
    return rows.map((row) =>
      Object.fromEntries(headers.map((header, index) => [header.replace("\n", " "), row[index]])),
    );
  }

  function readXml(partPath: string) {
    return strFromU8(unzipSync(bytes)[partPath]);
  }

  return { sheetNames, sheets, readRows, readTable, readXml };
}

export async function openRecordBook(records: readonly FarmRecord[], options?: ExportOptions) {
  const file = await buildRecordBook(createSeasonExport(records, options));
  return openWorkbook(file.bytes);
}
