import type { CellObject } from "write-excel-file/universal-single-thread";

import type { LocalDate, LocalTime } from "@/domain/local-date";

export type WorkbookCell = CellObject;

export type CellStyle = Omit<CellObject, "value" | "type" | "formula">;

export type CalendarValue = { readonly date: LocalDate; readonly time?: LocalTime };

/** Excel 2007 shows a longer text as "###" if its cell has the text format. */
const MAX_TEXT_FORMAT_LENGTH = 255;

export const HEADER_STYLE: CellStyle = {
  fontWeight: "bold",
  backgroundColor: "#E6E6E6",
  borderStyle: "thin",
  borderColor: "#808080",
  alignVertical: "bottom",
  wrap: true,
};

/** The text format keeps "0457" and "=1+1" as text, also when the cell is edited. */
export function createTextCell(text: string | undefined, style?: CellStyle): WorkbookCell {
  const format = (text ?? "").length > MAX_TEXT_FORMAT_LENGTH ? undefined : "@";
  return { ...style, type: String, value: text, format };
}

/** `style.format` is an Excel number format such as "0.00". The default is General. */
export function createNumberCell(value: number | undefined, style?: CellStyle): WorkbookCell {
  return { ...style, type: Number, value };
}

/** `style.format` must be an Excel date format. The cell is independent of the time zone. */
export function createDateCell(
  { date, time = "00:00" }: CalendarValue,
  style: CellStyle,
): WorkbookCell {
  // write-excel-file converts a Date by its UTC fields.
  return { ...style, type: Date, value: new Date(`${date}T${time}:00Z`) };
}
