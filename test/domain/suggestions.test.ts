import {
  findLastDose,
  findLastWaterVolume,
  listRecentPlotSelections,
  listRecentTexts,
  suggestNextNoteNo,
} from "@/domain/suggestions";
import {
  CAPTAN,
  CHURCH_SLOPE,
  createDelivery,
  createSpray,
  createTestBook,
  LOWER_MEADOW,
  MILL_FIELD,
} from "@test/support/fixtures";

describe("values of the same crop", () => {
  const book = createTestBook([
    createSpray({
      date: "2025-07-01",
      plots: [LOWER_MEADOW],
      lines: [{ product: CAPTAN, dosePerHa: 1.8 }],
      waterLPerHa: 1500,
    }),
    createSpray({
      date: "2026-08-01",
      plots: [CHURCH_SLOPE],
      lines: [{ product: CAPTAN, dosePerHa: 1.2 }],
      waterLPerHa: 400,
    }),
  ]);

  test("the last dose skips a newer spray on another crop", () => {
    expect(findLastDose(book, "spray", CAPTAN, [MILL_FIELD])).toEqual({
      record: book.listRecords("spray", 2025)[0],
      dose: { value: 1.8, unit: "kg", basis: "ha" },
      dosePerHa: 1.8,
    });
  });

  test("no dose is suggested for crops that were never sprayed together", () => {
    expect(findLastDose(book, "spray", CAPTAN, [MILL_FIELD, CHURCH_SLOPE])).toBeUndefined();
  });

  test("no dose is suggested after the product's unit changed", () => {
    expect(findLastDose(book, "spray", { ...CAPTAN, unit: "l" }, [MILL_FIELD])).toBeUndefined();
  });

  test("the last water volume skips a newer spray on another crop", () => {
    expect(findLastWaterVolume(book, [MILL_FIELD])).toBe(1500);
  });
});

test("recent texts are newest first and distinct without case", () => {
  const book = createTestBook(
    ["Scab", "", "Mildew", "scab "].map((target) => createSpray({ target })),
  );
  expect(listRecentTexts(book, "spray", (spray) => spray.target)).toEqual(["scab ", "Mildew"]);
});

test("a recent plot selection omits inactive plots", () => {
  const masterData = { plots: [LOWER_MEADOW, { ...MILL_FIELD, active: false }] };
  const book = createTestBook([createSpray({ plots: [LOWER_MEADOW, MILL_FIELD] })], { masterData });
  expect(listRecentPlotSelections(book, "spray")).toEqual([[LOWER_MEADOW]]);
});

test.each([
  [["0459"], "0460"],
  [["LS-099"], "LS-100"],
  [["17/2026"], "18/2026"],
  [["17/26"], "18/26"],
  [["2026-17"], "2026-18"],
  [["2026-26"], "2026-27"],
  [["0460", "0459"], "0461"],
  [["none"], ""],
  [[], ""],
])("the delivery note after %j is %j", (noteNos, expectedNoteNo) => {
  const book = createTestBook(noteNos.map((noteNo) => createDelivery({ noteNo })));
  expect(suggestNextNoteNo(book, "Coop A", "2026-08-10")).toBe(expectedNoteNo);
});
