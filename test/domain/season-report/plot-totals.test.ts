import type { Plot, Product } from "@/domain/master-data";
import type { FarmRecord } from "@/domain/record";
import { calculatePlotTotals } from "@/domain/season-report/plot-totals";
import {
  CALCIUM_FOLIAR,
  CALCIUM_NITRATE,
  CAPTAN,
  createDelivery,
  createFertilization,
  createSpray,
  createTestBook,
  LOWER_MEADOW,
  MILL_FIELD,
} from "@test/support/fixtures";

const MANUAL_MEADOW: Plot = { ...LOWER_MEADOW, id: "manual-1", source: "manual" };

function calculateTotals(records: FarmRecord[], { season = 2026, plots = [LOWER_MEADOW] } = {}) {
  return calculatePlotTotals(createTestBook(records, { masterData: { plots } }), season);
}

function createCopperSpray(date: string, dosePerHa: number, copperPercent: number) {
  return createSpray({ date, lines: [{ product: { ...CAPTAN, copperPercent }, dosePerHa }] });
}

describe("nitrogen", () => {
  test("200 and 100 kg/ha at 15% give 45 kg/ha", () => {
    const product = { ...CALCIUM_NITRATE, nPercent: 15 };
    const records = [200, 100].map((dosePerHa) =>
      createFertilization({ lines: [{ product, dosePerHa }] }),
    );

    expect(calculateTotals(records)).toMatchObject([{ nitrogenKgPerHa: 45 }]);
  });

  test.each([
    [1.32, 4.224],
    [undefined, 3.2],
  ])("10 l/ha at 32%% with density %s give %s kg/ha", (densityKgPerL, nitrogenKgPerHa) => {
    const product = { ...CALCIUM_FOLIAR, nPercent: 32, densityKgPerL };
    const record = createFertilization({ lines: [{ product, dosePerHa: 10 }] });

    expect(calculateTotals([record])).toMatchObject([{ nitrogenKgPerHa }]);
  });

  test("includes foliar fertilizer in a spray", () => {
    const spray = createSpray({ lines: [{ product: CALCIUM_FOLIAR, dosePerHa: 5 }] });

    expect(calculateTotals([spray])).toMatchObject([{ nitrogenKgPerHa: 0.4 }]);
  });
});

describe("copper", () => {
  test.each([
    [4, 27.8, false],
    [5, 28.5, true],
  ])("%s sprays of 0.7 kg/ha after 25 kg/ha give %s", (sprayCount, totalKgPerHa, isAboveLimit) => {
    const records = [
      createCopperSpray("2020-05-01", 8, 50),
      createCopperSpray("2021-05-01", 10, 50),
      ...[2022, 2023, 2024, 2025, 2026].map((year) => createCopperSpray(`${year}-05-01`, 8, 50)),
      ...Array.from({ length: sprayCount }, () => createCopperSpray("2027-05-01", 2, 35)),
    ];

    expect(calculateTotals(records, { season: 2027 })).toMatchObject([
      { copperPeriod: { totalKgPerHa, isAboveLimit, recordedSeasonCount: 7 } },
    ]);
  });

  test("exactly 28 kg/ha is within the limit", () => {
    const records = Array.from({ length: 40 }, () => createCopperSpray("2026-05-01", 2, 35));

    expect(calculateTotals(records)).toMatchObject([
      { copperKgPerHa: 28, copperPeriod: { isAboveLimit: false } },
    ]);
  });

  test("a season with a copper-free spray counts as recorded", () => {
    const records = [createSpray({ date: "2024-05-01" }), createCopperSpray("2026-05-01", 2, 35)];

    expect(calculateTotals(records)).toMatchObject([{ copperPeriod: { recordedSeasonCount: 2 } }]);
  });
});

describe("yield", () => {
  const deliveries = [30_000, 42_000].map((quantityKg) => createDelivery({ quantityKg }));

  test("30,000 and 42,000 kg from 1.20 ha give 60 t/ha", () => {
    expect(calculateTotals(deliveries)).toMatchObject([
      { harvestKg: 72_000, yieldTonnesPerHa: 60 },
    ]);
  });

  test("keeps the recorded area after the plot changes", () => {
    const plots = [{ ...LOWER_MEADOW, areaHa: 0.9 }];

    expect(calculateTotals(deliveries, { plots })).toMatchObject([
      { plot: { areaHa: 1.2 }, yieldTonnesPerHa: 60 },
    ]);
  });
});

describe("products used", () => {
  test("sums a product's doses and keeps its last date", () => {
    const records = [createSpray({ date: "2026-06-01" }), createSpray({ date: "2026-08-01" })];

    expect(calculateTotals(records)[0]?.productUses).toMatchObject([
      { applicationCount: 2, amountPerHa: 3.6, lastDate: "2026-08-01" },
    ]);
  });

  test("keeps kg and l of one product apart", () => {
    const liquid: Product = { ...CAPTAN, unit: "l" };
    const records = [createSpray(), createSpray({ lines: [{ product: liquid, dosePerHa: 1 }] })];

    expect(calculateTotals(records)[0]?.productUses).toMatchObject([
      { product: { unit: "l" }, amountPerHa: 1 },
      { product: { unit: "kg" }, amountPerHa: 1.8 },
    ]);
  });
});

test("treatedAreaPercent scales nitrogen, copper and the amount used", () => {
  const product = { ...CAPTAN, nPercent: 10, copperPercent: 20 };
  const spray = createSpray({ lines: [{ product, dosePerHa: 10 }], treatedAreaPercent: 30 });

  expect(calculateTotals([spray])).toMatchObject([
    { nitrogenKgPerHa: 0.3, copperKgPerHa: 0.6, productUses: [{ amountPerHa: 3 }] },
  ]);
});

describe("listed plots", () => {
  test("an inactive plot is listed only in a season with records", () => {
    const plots = [{ ...LOWER_MEADOW, active: false }];

    expect(calculateTotals([createSpray()], { plots, season: 2026 })).toHaveLength(1);
    expect(calculateTotals([createSpray()], { plots, season: 2027 })).toEqual([]);
  });

  test("a plot is not listed before its planting year", () => {
    const totals = calculateTotals([], { plots: [LOWER_MEADOW, MILL_FIELD], season: 2012 });

    expect(totals).toMatchObject([{ plot: { name: "Mill Field" } }]);
  });

  test("a manual plot is counted with the imported plot that it matches", () => {
    const records = [createSpray(), createSpray({ plots: [MANUAL_MEADOW] })];

    expect(calculateTotals(records, { plots: [MANUAL_MEADOW, LOWER_MEADOW] })).toMatchObject([
      { plot: { id: LOWER_MEADOW.id }, sprayCount: 2 },
    ]);
  });

  test("a record on both matching plots counts once", () => {
    const plots = [LOWER_MEADOW, MANUAL_MEADOW];

    expect(calculateTotals([createFertilization({ plots })], { plots })).toMatchObject([
      { nitrogenKgPerHa: 31, productUses: [{ applicationCount: 1 }] },
    ]);
  });

  test("a manual plot does not join two imported plots with its name", () => {
    const plots = [LOWER_MEADOW, { ...LOWER_MEADOW, id: "P09" }, MANUAL_MEADOW];

    expect(calculateTotals([], { plots })).toHaveLength(3);
  });
});
