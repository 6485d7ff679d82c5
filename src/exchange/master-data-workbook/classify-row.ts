import type { Column } from "./find-header";
import { createNameKey } from "./names";
import type { Cell, Row } from "./read-sheets";

/** An "annotation" is a total, a subheading or a footnote. */
type RowType = "item" | "annotation" | "repeatedHeader" | "empty";

const TOTAL_LABEL_PATTERN =
  /^((sub|grand )?total[eis]?|sum|(zwischen)?summe|(ins)?gesamt\S*|ergebnis|somma|tot)\b/i;
const TOTAL_FORMULA_PATTERN = /^(SUM|SUBTOTAL|COUNTA?)\(/i;

/** Several words, or one word without a digit. An id such as "O2" is neither. */
const PROSE_PATTERN = /\s|^\D{4,}$/;

/** A row that might be an incomplete item counts as an item, so that it is reported as an error. */
export function classifyRow(row: Row, columns: readonly Column[]): RowType {
  const entries = columns.flatMap((column) => {
    const cell = row.cells.get(column.index);
    return cell === undefined ? [] : { column, cell };
  });
  const [first, ...others] = entries;
  if (first === undefined) {
    return "empty";
  }
  const isHeaderText = entries.every(
    ({ column, cell }) => createNameKey(cell.text) === createNameKey(column.header),
  );
  if (isHeaderText) {
    return "repeatedHeader";
  }
  const isTotal =
    (TOTAL_LABEL_PATTERN.test(first.cell.text) || hasTotalFormula(first.cell)) &&
    others.every(({ cell }) => /^\d/.test(cell.text) || hasTotalFormula(cell));
  const isRemark =
    others.length === 0 && first.column.field === "id" && PROSE_PATTERN.test(first.cell.text);
  return isTotal || isRemark ? "annotation" : "item";
}

function hasTotalFormula({ formula = "" }: Cell): boolean {
  return TOTAL_FORMULA_PATTERN.test(formula);
}
