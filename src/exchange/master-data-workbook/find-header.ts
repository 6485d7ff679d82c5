import { utils } from "xlsx/dist/xlsx.mini.min";

import { groupBy } from "@/domain/collections";

import type { ColumnDefinition, FieldName } from "./column-definitions";
import { createNameLookup, listTranslations } from "./names";
import type { Row } from "./read-sheets";

/** The header is searched among this many leading rows with content. */
const MAX_TITLE_ROW_COUNT = 50;

const TRAILING_REMARK_PATTERN = /[([][^([]*$/;

type HeaderMatch = {
  readonly field: FieldName;
  /** Converts from the unit that the header names: 0.0001 for "Area (m²)". */
  readonly unitFactor: number;
  readonly isStandardName: boolean;
};

export type Column = HeaderMatch & {
  readonly index: number;
  readonly letter: string;
  readonly header: string;
};

export type Header = {
  readonly row: Row;
  /** A second header row that holds only units. */
  readonly unitRow?: Row;
  /** A field appears more than once if several headers match it equally well. */
  readonly columns: readonly Column[];
};

/** Returns the first of the rows that name the most fields, or undefined if no row names any. */
export function findHeader(
  rows: readonly Row[],
  definitions: readonly ColumnDefinition[],
): Header | undefined {
  const matchHeader = createHeaderMatcher(definitions);
  let header: Header | undefined;
  let maxFieldCount = 0;
  for (const row of rows.slice(0, MAX_TITLE_ROW_COUNT)) {
    const columns = [...row.cells].flatMap(([index, { text }]) => {
      const match = matchHeader(text);
      return match ? { ...match, index, letter: utils.encode_col(index), header: text } : [];
    });
    const columnsByField = groupBy(columns, (column) => column.field);
    if (columnsByField.size > maxFieldCount) {
      maxFieldCount = columnsByField.size;
      header = { row, columns: [...columnsByField.values()].flatMap(preferStandardNames) };
    }
  }
  return header && applyUnitRow(header, rows[rows.indexOf(header.row) + 1], definitions);
}

/** Beside a standard name such as "ID", a synonym such as "No." is an unrelated sheet or column. */
export function preferStandardNames<Match extends { readonly isStandardName: boolean }>(
  matches: readonly Match[],
): readonly Match[] {
  const standardMatches = matches.filter((match) => match.isStandardName);
  return standardMatches.length > 0 ? standardMatches : matches;
}

/** Returns `header` unchanged unless each cell of `nextRow` names a unit of its column. */
function applyUnitRow(
  header: Header,
  nextRow: Row | undefined,
  definitions: readonly ColumnDefinition[],
): Header {
  const columns = header.columns.flatMap((column) => {
    const cell = nextRow?.cells.get(column.index);
    const units = definitions.find(({ field }) => field === column.field)?.headerUnits ?? [];
    const unitFactor = cell === undefined ? column.unitFactor : createNameLookup(units)(cell.text);
    return unitFactor === undefined ? [] : { ...column, unitFactor };
  });
  return columns.length === header.columns.length
    ? { ...header, unitRow: nextRow, columns }
    : header;
}

function createHeaderMatcher(
  definitions: readonly ColumnDefinition[],
): (text: string) => HeaderMatch | undefined {
  const findColumn = createNameLookup(definitions.flatMap(listHeaderNames));
  const findTextColumn = createNameLookup(
    definitions.filter(({ headerUnits }) => headerUnits === undefined).flatMap(listHeaderNames),
  );
  return (text) => {
    // "Crop (fruit or wine)" is the crop column. In a number column the remark may be a unit.
    const remarkMatch = findTextColumn(text.replace(TRAILING_REMARK_PATTERN, ""));
    return findColumn(text) ?? (remarkMatch && { ...remarkMatch, isStandardName: false });
  };
}

function listHeaderNames({
  field,
  synonyms,
  headerUnits = [],
}: ColumnDefinition): [HeaderMatch, readonly string[]][] {
  const standardNames = [field, ...listTranslations((t) => t(`workbook.columns.${field}`))];
  // Of equal names, the later entry applies.
  return [
    ...headerUnits.map(([unitFactor, units]): [HeaderMatch, string[]] => [
      { field, unitFactor, isStandardName: false },
      synonyms.flatMap((name) =>
        units.flatMap((unit) => [`${name} ${unit}`, `${name} in ${unit}`]),
      ),
    ]),
    [{ field, unitFactor: 1, isStandardName: false }, synonyms],
    [{ field, unitFactor: 1, isStandardName: true }, standardNames],
  ];
}
