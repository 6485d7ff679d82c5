import type { Language } from "@/domain/language";
import type { MasterData, MasterDataCollection, MasterDataItem } from "@/domain/master-data";
import { MASTER_DATA_COLLECTIONS } from "@/domain/master-data";
import { EPPO_CODES } from "@/domain/species";
import { compareByName } from "@/domain/text";
import { getLocalization, type Localization } from "@/i18n/localization";

import { MASTER_DATA_FILE_NAME, MIME_TYPES, type ExchangeFile } from "../exchange-file";
import { createNumberCell, createTextCell, HEADER_STYLE, type CellStyle } from "../xlsx/cells";
import { writeWorkbook, type WorkbookRow, type WorkbookSheet } from "../xlsx/write-workbook";
import type { ColumnDefinition, FieldName } from "./column-definitions";
import { SHEET_DEFINITIONS } from "./sheet-definitions";

type RowValues = Partial<Record<FieldName, string | number>>;

const FONT_SIZE = 10;
const LINE_HEIGHT = 14;

/** Empty rows whose text cells have the text format, so that a typed "0457" or "12/1" stays as typed. */
const SPARE_ROW_COUNT = 300;

const MIN_COLUMN_WIDTH = 16;
const MAX_COLUMN_WIDTH = 40;
const COLUMN_PADDING = 3;

const TOPIC_COLUMN_WIDTH = 22;
const INSTRUCTION_COLUMN_WIDTH = 90;
const INSTRUCTION_TOPICS = [
  "usage",
  "id",
  "plots",
  "products",
  "waitingDays",
  "optional",
  "removal",
] as const;

/** Returns the starter workbook: instructions, and the active items of `masterData` with their ids. */
export async function buildMasterDataWorkbook(
  masterData: MasterData,
  language: Language,
): Promise<ExchangeFile> {
  const localization = getLocalization(language);
  const sheets = [
    createInstructionSheet(localization),
    ...MASTER_DATA_COLLECTIONS.map((collection) =>
      createItemSheet(collection, masterData[collection], localization),
    ),
  ];
  const bytes = await writeWorkbook({ sheets, fontSize: FONT_SIZE });
  return { fileName: MASTER_DATA_FILE_NAME, mimeType: MIME_TYPES.xlsx, bytes };
}

function createInstructionSheet({ t }: Localization): WorkbookSheet {
  const species = EPPO_CODES.map((eppoCode) => t(`terms.species.${eppoCode}`)).join(", ");
  const topicRows = INSTRUCTION_TOPICS.map((topic) => {
    const text = t(`workbook.instructions.${topic}.text`, { species });
    const lineCount = Math.ceil(text.length / INSTRUCTION_COLUMN_WIDTH);
    const style: CellStyle = {
      wrap: true,
      alignVertical: "top",
      height: (lineCount + 1) * LINE_HEIGHT,
    };
    return [
      createTextCell(t(`workbook.instructions.${topic}.title`), { ...style, fontWeight: "bold" }),
      createTextCell(text, style),
    ];
  });
  const titleStyle: CellStyle = { fontWeight: "bold", fontSize: 14, height: 2 * LINE_HEIGHT };
  return {
    name: t("workbook.sheets.instructions"),
    columnWidths: [TOPIC_COLUMN_WIDTH, INSTRUCTION_COLUMN_WIDTH],
    rows: [[createTextCell(t("workbook.title"), titleStyle)], [], ...topicRows],
  };
}

function createItemSheet(
  collection: MasterDataCollection,
  items: readonly MasterDataItem[],
  localization: Localization,
): WorkbookSheet {
  const { t } = localization;
  const { columns } = SHEET_DEFINITIONS[collection];
  const itemValues = items
    .filter((item) => item.active)
    .sort(compareByName)
    .map((item) => getRowValues(item, localization));
  return {
    name: t(`workbook.sheets.${collection}`),
    headerRowCount: 1,
    columnWidths: columns.map(({ field }) =>
      calculateColumnWidth([
        t(`workbook.columns.${field}`),
        ...itemValues.map((values) => values[field]),
      ]),
    ),
    rows: [
      columns.map(({ field }) => createTextCell(t(`workbook.columns.${field}`), HEADER_STYLE)),
      ...itemValues.map((values) => createItemRow(columns, values)),
      ...Array.from({ length: SPARE_ROW_COUNT }, () => createItemRow(columns, {})),
    ],
  };
}

function getRowValues(item: MasterDataItem, { t, formatCrop }: Localization): RowValues {
  if ("crop" in item) {
    return { ...item, crop: formatCrop(item) };
  }
  return "kind" in item ? { ...item, kind: t(`terms.productKind.${item.kind}`) } : item;
}

function createItemRow(columns: readonly ColumnDefinition[], values: RowValues): WorkbookRow {
  return columns.map(({ field, headerUnits }) => {
    const value = values[field];
    if (typeof value === "string" || headerUnits === undefined) {
      return createTextCell(value?.toString());
    }
    return createNumberCell(value, { align: "left" });
  });
}

function calculateColumnWidth(values: readonly RowValues[FieldName][]): number {
  const contentWidth =
    Math.max(...values.map((value) => String(value ?? "").length)) + COLUMN_PADDING;
  return Math.min(Math.max(contentWidth, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}
