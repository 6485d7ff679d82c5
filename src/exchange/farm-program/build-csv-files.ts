import Papa from "papaparse";

import { RECORD_TYPES, type RecordType } from "@/domain/record";

import { MIME_TYPES, type ExchangeFile } from "../exchange-file";
import type { SeasonExport } from "../season-export";
import { listFertilizationRows, listSprayRows } from "../season-rows/application-rows";
import { listDeliveryRows } from "../season-rows/delivery-rows";
import { listPurchaseRows } from "../season-rows/purchase-rows";
import {
  DELIVERY_COLUMNS,
  FERTILIZATION_COLUMNS,
  PURCHASE_COLUMNS,
  SPRAY_COLUMNS,
  type CsvColumns,
} from "./csv-columns";

const FILE_NAME_PREFIXES: Record<RecordType, string> = {
  spray: "sprays",
  fertilization: "fertilizations",
  harvestDelivery: "harvest-deliveries",
  purchase: "purchases",
};

const LINE_TERMINATOR = "\r\n";

/** Papa Parse's default pattern misses a formula that has a line break or leading white space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export function listCsvFileNames(season: number): string[] {
  return RECORD_TYPES.map((type) => getCsvFileName(type, season));
}

/** A type without records gets a file too, so that it replaces one with deleted records. */
export function buildCsvFiles({ book, season }: SeasonExport): ExchangeFile[] {
  function buildCsvFile<Row>(
    type: RecordType,
    rowColumns: CsvColumns<Row>,
    rows: readonly Row[],
  ): ExchangeFile {
    const { name, farmNo } = book.profile;
    const columns = { ...rowColumns, farm_name: () => name, farm_no: () => farmNo };
    return {
      fileName: getCsvFileName(type, season),
      mimeType: MIME_TYPES.csv,
      bytes: new TextEncoder().encode(serializeCsv(columns, rows)),
    };
  }

  return [
    buildCsvFile("spray", SPRAY_COLUMNS, listSprayRows(book, season)),
    buildCsvFile("fertilization", FERTILIZATION_COLUMNS, listFertilizationRows(book, season)),
    buildCsvFile("harvestDelivery", DELIVERY_COLUMNS, listDeliveryRows(book, season)),
    buildCsvFile("purchase", PURCHASE_COLUMNS, listPurchaseRows(book, season)),
  ];
}

function getCsvFileName(type: RecordType, season: number): string {
  return `${FILE_NAME_PREFIXES[type]}-${season}.csv`;
}

function serializeCsv<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): string {
  const accessors = Object.values(columns);
  const values = rows.map((row) => accessors.map((getValue) => getValue(row)));
  const text = Papa.unparse([Object.keys(columns), ...values], {
    newline: LINE_TERMINATOR,
    escapeFormulae: FORMULA_PATTERN,
  });
  return text + LINE_TERMINATOR;
}
