import { toLocalDate, toLocalTime } from "@/domain/local-date";
import { RECORD_TYPES } from "@/domain/record";
import {
  createDateCell,
  createTextCell,
  type CellStyle,
  type WorkbookCell,
} from "@/exchange/xlsx/cells";
import type { WorkbookRow, WorkbookSheet } from "@/exchange/xlsx/write-workbook";
import { joinDetails } from "@/i18n/localization";

import type { BookContext } from "../book-context";
import { createParagraphCells, createParagraphRows, createSpacerRow } from "../layout/paragraph";

const LABEL_WIDTH = 44;
const GAP_WIDTH = 6;
const VALUE_WIDTH = 96;
const COLUMN_WIDTHS = [LABEL_WIDTH, GAP_WIDTH, VALUE_WIDTH];

const TITLE_STYLE: CellStyle = { fontSize: 32, fontWeight: "bold" };
const TEXT_STYLE: CellStyle = { fontSize: 10, align: "left", alignVertical: "top" };
const BOLD_TEXT_STYLE: CellStyle = { ...TEXT_STYLE, fontWeight: "bold" };
const HEADING_STYLE: CellStyle = { fontSize: 11, fontWeight: "bold", bottomBorderStyle: "thin" };
const SIGNATURE_STYLE: CellStyle = { ...TEXT_STYLE, topBorderStyle: "thin", height: 16 };

export function createCoverSheet(context: BookContext): WorkbookSheet {
  const { season, t } = context;
  return {
    name: t("recordBook.cover.name"),
    columnWidths: COLUMN_WIDTHS,
    hasGridLines: false,
    rows: [
      ...createParagraphRows(t("recordBook.title", { season }), COLUMN_WIDTHS, TITLE_STYLE),
      ...createParagraphRows(t("recordBook.cover.subtitle"), COLUMN_WIDTHS, { fontSize: 12 }),
      ...createFarmSection(context),
      ...createContentSection(context),
      ...createDeviceSection(context),
      createSpacerRow(45),
      [
        createTextCell(t("recordBook.cover.placeAndDate"), SIGNATURE_STYLE),
        undefined,
        createTextCell(t("recordBook.cover.signature"), SIGNATURE_STYLE),
      ],
    ],
  };
}

function createFarmSection({ book: { profile }, t }: BookContext): WorkbookRow[] {
  return [
    ...createHeadingRows(t("recordBook.cover.farm")),
    ...createFieldRows(
      t("recordBook.cover.farmName"),
      createParagraphCells(profile.name, VALUE_WIDTH, BOLD_TEXT_STYLE),
    ),
    ...createTextFieldRows(t("recordBook.cover.farmNo"), profile.farmNo),
    ...createTextFieldRows(t("recordBook.cover.address"), profile.address),
  ];
}

function createContentSection(context: BookContext): WorkbookRow[] {
  const { book, season, generatedAt, t } = context;
  const recordCounts = RECORD_TYPES.map((type) =>
    t(`terms.count.${type}`, { count: book.listRecords(type, season).length }),
  );
  const waitingRule = book.profile.hasExtraWaitingDay
    ? t("recordBook.cover.extraDayRule")
    : t("recordBook.cover.standardRule");
  return [
    ...createHeadingRows(t("recordBook.cover.season", { season })),
    ...createTextFieldRows(t("recordBook.cover.records"), joinDetails(...recordCounts)),
    ...createTextFieldRows(t("recordBook.cover.waitingRule"), waitingRule),
    ...createFieldRows(t("recordBook.cover.generatedAt"), [
      createInstantCell(generatedAt, context),
    ]),
  ];
}

function createDeviceSection(context: BookContext): WorkbookRow[] {
  const { devices, unreadableFileNames, t } = context;
  return [
    ...createHeadingRows(t("recordBook.cover.devices")),
    ...devices.flatMap(({ deviceLabel, lastSendAt }) =>
      lastSendAt === undefined
        ? createTextFieldRows(deviceLabel, t("recordBook.cover.neverSent"))
        : createFieldRows(deviceLabel, [createInstantCell(new Date(lastSendAt), context)]),
    ),
    ...unreadableFileNames.flatMap((fileName) =>
      createParagraphRows(
        t("recordBook.cover.unreadableFile", { fileName }),
        COLUMN_WIDTHS,
        BOLD_TEXT_STYLE,
      ),
    ),
  ];
}

function createHeadingRows(heading: string): WorkbookRow[] {
  return [
    createSpacerRow(12),
    ...createParagraphRows(heading, COLUMN_WIDTHS, HEADING_STYLE),
    createSpacerRow(5),
  ];
}

function createTextFieldRows(label: string, text: string): WorkbookRow[] {
  return createFieldRows(label, createParagraphCells(text, VALUE_WIDTH, TEXT_STYLE));
}

function createFieldRows(label: string, valueCells: readonly WorkbookCell[]): WorkbookRow[] {
  const labelCells = createParagraphCells(label, LABEL_WIDTH, TEXT_STYLE);
  const rowCount = Math.max(labelCells.length, valueCells.length);
  return Array.from({ length: rowCount }, (_, index) => [
    labelCells[index],
    undefined,
    valueCells[index],
  ]);
}

/** The cell shows `instant` in the time zone of the device that writes the book. */
function createInstantCell(instant: Date, { dateTimeFormat }: BookContext): WorkbookCell {
  return createDateCell(
    { date: toLocalDate(instant), time: toLocalTime(instant) },
    { ...TEXT_STYLE, format: dateTimeFormat },
  );
}
