import type { Plot } from "@/domain/master-data";
import type { FarmRecord } from "@/domain/record";
import {
  calculateHarvestClearance,
  listHarvestClearances,
} from "@/domain/season-report/harvest-clearance";
import { listWaitingIntervals } from "@/domain/season-report/waiting-intervals";
import {
  CAPTAN,
  CHURCH_SLOPE,
  createSpray,
  createTestBook,
  GRANULOSIS_VIRUS,
  LOWER_MEADOW,
  MILL_FIELD,
} from "@test/support/fixtures";

const UNKNOWN_LINES = [{ product: { ...CAPTAN, id: "new", waitingDays: undefined }, dosePerHa: 1 }];

function calculateClearance(records: FarmRecord[], today: string, bookOptions = {}) {
  return calculateHarvestClearance(createTestBook(records, bookOptions), LOWER_MEADOW, today);
}

describe("calculateHarvestClearance", () => {
  test.each([
    ["2026-08-21", false, "waiting"],
    ["2026-08-22", false, "clear"],
    ["2026-08-22", true, "waiting"],
    ["2026-08-23", true, "clear"],
  ])("21 days from 1 August, on %s with extra day %s: %s", (today, hasExtraWaitingDay, status) => {
    const profile = { hasExtraWaitingDay };

    expect(calculateClearance([createSpray()], today, { profile }).status).toBe(status);
  });

  test("names the spray whose period ends last", () => {
    const lines = [{ product: { ...CAPTAN, waitingDays: 56 }, dosePerHa: 1 }];
    const spray = createSpray({ date: "2026-07-20", lines });

    expect(calculateClearance([spray, createSpray()], "2026-08-10").runningPeriod).toMatchObject({
      spray,
      earliestHarvestDate: "2026-09-14",
    });
  });

  test.each([
    ["2026-08-10", "2026-08-11"],
    ["2026-12-31", "2027-01-01"],
  ])("on %s, a spray dated %s restricts the plot", (today, date) => {
    expect(calculateClearance([createSpray({ date })], today).status).toBe("waiting");
  });

  test("a product with 0 waiting days leaves the plot clear", () => {
    const spray = createSpray({ lines: [{ product: GRANULOSIS_VIRUS, dosePerHa: 0.1 }] });

    expect(calculateClearance([spray], spray.date).status).toBe("clear");
  });

  test("an unknown product makes a known end date a lower bound", () => {
    const sprays = [createSpray({ date: "2026-04-01", lines: UNKNOWN_LINES }), createSpray()];

    expect(calculateClearance(sprays, "2026-08-10")).toMatchObject({
      status: "unknown",
      runningPeriod: { earliestHarvestDate: "2026-08-22" },
      unknownProducts: [{ id: "new" }],
    });
  });

  test.each([
    ["2027-07-31", "unknown"],
    ["2027-08-01", "clear"],
  ])("an unknown product from 1 August 2026, on %s: %s", (today, status) => {
    expect(calculateClearance([createSpray({ lines: UNKNOWN_LINES })], today).status).toBe(status);
  });

  test("a longer waiting period in master data applies to a spray that was already checked", () => {
    const book = createTestBook([createSpray()]);
    calculateHarvestClearance(book, LOWER_MEADOW, "2026-08-25");
    const products = new Map([[CAPTAN.id, { ...CAPTAN, waitingDays: 28 }]]);
    const changedBook = { ...book, masterData: { ...book.masterData, products } };

    expect(calculateHarvestClearance(changedBook, LOWER_MEADOW, "2026-08-25").status).toBe(
      "waiting",
    );
  });
});

describe("listHarvestClearances", () => {
  test("orders unknown before waiting before clear", () => {
    const book = createTestBook([
      createSpray(),
      createSpray({ plots: [MILL_FIELD], lines: UNKNOWN_LINES }),
    ]);

    expect(listHarvestClearances(book, "2026-08-10").map(({ plot }) => plot)).toEqual([
      MILL_FIELD,
      LOWER_MEADOW,
      CHURCH_SLOPE,
    ]);
  });

  test("lists matching plots once, with the sprays of both", () => {
    const manualPlot: Plot = { ...LOWER_MEADOW, id: "manual-1", source: "manual" };
    const masterData = { plots: [LOWER_MEADOW, manualPlot] };
    const book = createTestBook([createSpray({ plots: [manualPlot] })], { masterData });

    expect(listHarvestClearances(book, "2026-08-10")).toMatchObject([
      { plot: LOWER_MEADOW, status: "waiting" },
    ]);
  });
});

describe("listWaitingIntervals", () => {
  function listIntervals(sprayDates: string[]) {
    const book = createTestBook(sprayDates.map((date) => createSpray({ date })));
    return listWaitingIntervals(book, LOWER_MEADOW, 2026);
  }

  test("merges overlapping periods", () => {
    expect(listIntervals(["2026-05-01", "2026-05-10", "2026-08-01"])).toEqual([
      { startDate: "2026-05-01", endDate: "2026-05-31" },
      { startDate: "2026-08-01", endDate: "2026-08-22" },
    ]);
  });

  test("includes a period of another season only if it intersects the season", () => {
    expect(listIntervals(["2025-08-01", "2025-12-20", "2027-03-01"])).toEqual([
      { startDate: "2025-12-20", endDate: "2026-01-10" },
    ]);
  });
});
