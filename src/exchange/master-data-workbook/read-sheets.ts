import { read, SSF, type CellObject, type WorkSheet } from "xlsx/dist/xlsx.mini.min";

/** A cell with content. `text` is what the spreadsheet program displays. */
export type Cell = { readonly text: string; readonly formula?: string } & (
  | { readonly type: "number"; readonly value: number; readonly isPercentage: boolean }
  | { readonly type: "text" | "date" | "formulaError" | "uncalculatedFormula" }
);

export type Row = {
  /** One-based, as the spreadsheet program shows it. */
  readonly rowNumber: number;
  /** By zero-based column index. */
  readonly cells: Map<number, Cell>;
};

export type Sheet = {
  readonly name: string;
  /** The rows with content. Hidden rows are included, because a filter hides rows too. */
  readonly rows: readonly Row[];
};

/** What growers type for "no value". */
const PLACEHOLDER_PATTERN = /^([-‐‑‒–—−/?]*|n\/[ad]|(n\. ?[ad]|k\. ?a)\.?|none|keine|nessun[ao])$/i;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*]./g;

/** Throws if `bytes` is not a complete xlsx file. */
export function readSheets(bytes: Uint8Array): Sheet[] {
  const workbook = read(bytes, {
    type: "array",
    dense: true,
    cellNF: true,
    cellHTML: false,
    // Without stubs, a formula that has no stored result is indistinguishable from an empty cell.
    sheetStubs: true,
  });
  return workbook.SheetNames.map((name) => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet) {
      throw new Error(`Worksheet "${name}" could not be parsed`);
    }
    return { name, rows: listRows(worksheet) };
  });
}

function listRows(worksheet: WorkSheet): Row[] {
  const sourceRows: CellObject[][] = worksheet["!data"] ?? [];
  const rowsByIndex = new Map<number, Row>();

  // `forEach` skips the holes of these sparse arrays.
  sourceRows.forEach((sourceCells, rowIndex) => {
    const cells = new Map<number, Cell>();
    sourceCells.forEach((sourceCell, columnIndex) => {
      const cell = convertCell(sourceCell);
      if (cell !== undefined) {
        cells.set(columnIndex, cell);
      }
    });
    if (cells.size > 0) {
      rowsByIndex.set(rowIndex, { rowNumber: rowIndex + 1, cells });
    }
  });

  // A cell that is merged over several rows applies to each of them.
  for (const { s: start, e: end } of worksheet["!merges"] ?? []) {
    const cell = rowsByIndex.get(start.r)?.cells.get(start.c);
    for (let rowIndex = start.r + 1; cell !== undefined && rowIndex <= end.r; rowIndex += 1) {
      rowsByIndex.get(rowIndex)?.cells.set(start.c, cell);
    }
  }
  return [...rowsByIndex.values()];
}

function convertCell(sourceCell: CellObject): Cell | undefined {
  const { t: type, v: value, w: displayedText, f: formula, z: format = "General" } = sourceCell;
  if (type === "z") {
    return formula === undefined
      ? undefined
      : { type: "uncalculatedFormula", text: `=${formula}`, formula };
  }
  const text = cleanText(displayedText || String(value ?? ""));
  if (type === "e") {
    return { type: "formulaError", text, formula };
  }
  if (typeof value !== "number") {
    return PLACEHOLDER_PATTERN.test(text) ? undefined : { type: "text", text, formula };
  }
  if (SSF.is_date(format)) {
    return { type: "date", text, formula };
  }
  // A quoted or escaped percent sign is only a label, and does not scale the displayed value.
  const isPercentage = String(format).replace(FORMAT_LITERAL_PATTERN, "").includes("%");
  return { type: "number", text, formula, value, isPercentage };
}

function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, "").replace(/\s+/g, " ").trim().normalize("NFC");
}
