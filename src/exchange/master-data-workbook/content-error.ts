import { joinDetails } from "@/i18n/localization";
import type { Translate } from "@/i18n/translator";

/** A fault that the grower corrects in the spreadsheet program. */
export type ContentError = {
  readonly sheetName: string;
  readonly rowNumber?: number;
  readonly column?: { readonly letter: string; readonly header: string };
  /** The cell's displayed text. */
  readonly value?: string;
  /** What to do, in the grower's language. */
  readonly message: string;
};

const MAX_QUOTED_LENGTH = 60;

/** "Sheet Plots, row 3". */
export function formatErrorLocation({ sheetName, rowNumber }: ContentError, t: Translate): string {
  return rowNumber === undefined
    ? t("workbook.location.sheet", { sheetName })
    : t("workbook.location.row", { sheetName, rowNumber });
}

/** "Column E · Area (ha) · “large”". It is empty for an error that concerns no single column. */
export function formatErrorCell({ column, value }: ContentError, t: Translate): string {
  const isTruncated = value !== undefined && value.length > MAX_QUOTED_LENGTH;
  return joinDetails(
    column && t("workbook.location.column", { letter: column.letter }),
    column?.header,
    value &&
      t("workbook.location.value", {
        value: isTruncated ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value,
      }),
  );
}
