import { findHarvestRestrictions, findRestrictedDeliveries } from "@/domain/harvest-restriction";
import { listWaitingPeriods } from "@/domain/waiting-period";
import {
  CALCIUM_FOLIAR,
  CAPTAN,
  CHURCH_SLOPE,
  createDelivery,
  createSpray,
  createTestBook,
  LOWER_MEADOW,
  MILL_FIELD,
} from "@test/support/fixtures";

function createProductSpray(product, overrides = {}) {
  return createSpray({ date: "2026-08-01", lines: [{ product, dosePerHa: 1 }], ...overrides });
}

function listEndDates(spray, bookOptions = {}) {
  return listWaitingPeriods(spray, createTestBook([], bookOptions)).map(
    (period) => period.longest?.earliestHarvestDate,
  );
}

function listStatuses(book, date, plot = LOWER_MEADOW) {
  return findHarvestRestrictions(book, plot, date).map(({ status }) => status);
}

describe("earliest harvest date", () => {
  test("fruit and wine plots get their own dates", () => {
    const product = { ...CAPTAN, waitingDays: 56, wineWaitingDays: 21 };
    const spray = createProductSpray(product, { plots: [LOWER_MEADOW, CHURCH_SLOPE] });
    expect(listEndDates(spray, { masterData: { products: [product] } })).toEqual([
      "2026-09-26",
      "2026-08-22",
    ]);
  });

  test.each([
    [28, "2026-08-29"],
    [7, "2026-08-22"],
    [undefined, "2026-08-22"],
  ])(
    "the longer of a snapshot of 21 days and a current value of %s applies",
    (waitingDays, expectedDate) => {
      const masterData = { products: [{ ...CAPTAN, waitingDays }] };
      expect(listEndDates(createProductSpray(CAPTAN), { masterData })).toEqual([expectedDate]);
    },
  );

  test("the extra waiting day adds one day", () => {
    expect(
      listEndDates(createProductSpray(CAPTAN), { profile: { hasExtraWaitingDay: true } }),
    ).toEqual(["2026-08-23"]);
  });
});

describe("restrictions on a delivery", () => {
  test.each([
    ["2026-08-01", ["waiting"]],
    ["2026-08-21", ["waiting"]],
    ["2026-08-22", []],
  ])("21 days from 1 August give on %s: %j", (date, expectedStatuses) => {
    expect(listStatuses(createTestBook([createProductSpray(CAPTAN)]), date)).toEqual(
      expectedStatuses,
    );
  });

  test("a later spray does not restrict", () => {
    expect(
      listStatuses(createTestBook([createSpray({ date: "2026-10-10" })]), "2026-09-15"),
    ).toEqual([]);
  });

  test("a spray of the previous season restricts", () => {
    expect(
      listStatuses(createTestBook([createSpray({ date: "2026-12-20" })]), "2027-01-05"),
    ).toEqual(["waiting"]);
  });

  test("a spray on another plot does not restrict", () => {
    expect(listStatuses(createTestBook([createSpray()]), "2026-08-15", MILL_FIELD)).toEqual([]);
  });

  test("a foliar fertilizer without waiting days does not restrict", () => {
    expect(
      listStatuses(createTestBook([createProductSpray(CALCIUM_FOLIAR)]), "2026-08-01"),
    ).toEqual([]);
  });

  test.each([
    ["2027-07-31", ["unknown"]],
    ["2027-08-01", []],
  ])("a pesticide without waiting days gives on %s: %j", (date, expectedStatuses) => {
    const product = { ...CAPTAN, waitingDays: undefined };
    const book = createTestBook([createProductSpray(product)], {
      masterData: { products: [product] },
    });
    expect(listStatuses(book, date)).toEqual(expectedStatuses);
  });

  test.each([
    ["manual", ["waiting"]],
    ["file", []],
  ] as const)(
    "a %s plot with an imported plot's name and variety gives %j",
    (source, expectedStatuses) => {
      const plot = { ...LOWER_MEADOW, id: "other-id", name: "lower meadow ", source };
      const book = createTestBook([createSpray()], { masterData: { plots: [LOWER_MEADOW, plot] } });
      expect(listStatuses(book, "2026-08-15", plot)).toEqual(expectedStatuses);
    },
  );
});

test("a December spray finds a delivery in the next season", () => {
  const delivery = createDelivery({ date: "2027-01-05" });
  expect(
    findRestrictedDeliveries(createTestBook([delivery]), createSpray({ date: "2026-12-20" })),
  ).toMatchObject([{ delivery }]);
});

describe("a master data change does not end a waiting period", () => {
  function createBook(plots, spray = createSpray()) {
    return createTestBook([spray], { masterData: { plots } });
  }

  test("the workbook changes the plot's id and area", () => {
    const plot = { ...LOWER_MEADOW, id: "new-id", areaHa: 1.19 };
    const book = createBook([{ ...LOWER_MEADOW, active: false }, plot]);
    expect(listStatuses(book, "2026-08-15", plot)).toEqual(["waiting"]);
  });

  test("the workbook gives the plot's id to another plot", () => {
    const plot = { ...LOWER_MEADOW, id: MILL_FIELD.id };
    const book = createBook([{ ...MILL_FIELD, id: LOWER_MEADOW.id }, plot]);
    expect(listStatuses(book, "2026-08-15", plot)).toEqual(["waiting"]);
  });

  test("the sprayed manual copy of an imported plot is renamed", () => {
    const manualPlot = { ...LOWER_MEADOW, id: "manual-id", source: "manual" as const };
    const book = createBook(
      [{ ...manualPlot, name: "Old" }, LOWER_MEADOW],
      createSpray({ plots: [manualPlot] }),
    );
    expect(listStatuses(book, "2026-08-15")).toEqual(["waiting"]);
  });

  test("the crop is corrected to one that waits longer", () => {
    const plot = { ...LOWER_MEADOW, crop: "wine" as const };
    const book = createBook([plot], createProductSpray({ ...CAPTAN, wineWaitingDays: 56 }));
    expect(listStatuses(book, "2026-09-01", plot)).toEqual(["waiting"]);
  });
});
