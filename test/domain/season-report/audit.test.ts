import type { MasterData, Plot, Product } from "@/domain/master-data";
import type { FarmRecord } from "@/domain/record";
import { auditBook } from "@test/support/audit-book";
import {
  CALCIUM_FOLIAR,
  CAPTAN,
  CHURCH_SLOPE,
  createDelivery,
  createFertilization,
  createSpray,
  createTestBook,
  LOWER_MEADOW,
  MASTER_DATA,
  MILL_FIELD,
  OPERATOR_ONE,
  SULPHUR,
} from "@test/support/fixtures";

/** Every product gets enough opening stock, so that no test has an unrelated shortfall. */
function auditRecords(records: FarmRecord[], masterData: Partial<MasterData> = {}) {
  const products = (masterData.products ?? MASTER_DATA.products).map((product) => ({
    openingStock: 1000,
    ...product,
  }));
  return auditBook(createTestBook(records, { masterData: { ...masterData, products } }));
}

function createProductSpray(product: Product, overrides = {}) {
  return createSpray({ lines: [{ product, dosePerHa: 2 }], ...overrides });
}

test("a complete season has no findings", () => {
  const records = [createSpray(), createFertilization(), createDelivery({ date: "2026-08-22" })];

  expect(auditRecords(records)).toEqual([]);
});

test("a delivery inside two waiting periods is one finding with the later end", () => {
  const delivery = createDelivery({ date: "2026-08-08" });

  expect(auditRecords([createProductSpray(SULPHUR), createSpray(), delivery])).toMatchObject([
    {
      kind: "earlyDelivery",
      delivery,
      product: { id: CAPTAN.id },
      earliestHarvestDate: "2026-08-22",
    },
  ]);
});

test("use beyond the stock is a finding", () => {
  expect(
    auditRecords([createSpray()], { products: [{ ...CAPTAN, openingStock: 2 }] }),
  ).toMatchObject([{ kind: "stockShortfall", balance: { closingQuantity: -0.16 } }]);
});

describe("required fields", () => {
  test.each(["registrationNo", "waitingDays"])("a product without %s is one finding", (field) => {
    const product = { ...CAPTAN, [field]: undefined };
    const sprays = [createProductSpray(product), createProductSpray(product)];

    expect(auditRecords(sprays, { products: [product] })).toMatchObject([
      { kind: field, item: { id: CAPTAN.id }, sprayCount: 2 },
    ]);
  });

  test.each(["eppoCode", "parcelNo"])("a sprayed plot without %s is a finding", (field) => {
    const plots = [{ ...LOWER_MEADOW, [field]: undefined }];

    expect(auditRecords([createSpray({ plots })], { plots })).toMatchObject([
      { kind: field, item: { id: LOWER_MEADOW.id } },
    ]);
  });

  test("an operator needs a certificate only for sprays with a pesticide", () => {
    const operator = { ...OPERATOR_ONE, certificateNo: undefined };
    const sprays = [CAPTAN, CALCIUM_FOLIAR].map((product) =>
      createProductSpray(product, { operator }),
    );

    expect(auditRecords(sprays, { operators: [operator] })).toMatchObject([
      { kind: "certificateNo", sprayCount: 1 },
    ]);
  });

  test("a wine plot needs no eppoCode", () => {
    const plots = [{ ...CHURCH_SLOPE, eppoCode: undefined }];

    expect(auditRecords([createSpray({ plots })], { plots })).toEqual([]);
  });

  test("a value added to master data completes earlier sprays", () => {
    const spray = createProductSpray({
      ...CAPTAN,
      registrationNo: undefined,
      waitingDays: undefined,
    });

    expect(auditRecords([spray], { products: [CAPTAN] })).toEqual([]);
  });

  test("an unknown waiting period of the previous season is a finding if a delivery follows", () => {
    const product = { ...CAPTAN, waitingDays: undefined };
    const records = [createProductSpray(product, { date: "2025-12-20" }), createDelivery()];

    expect(auditRecords(records, { products: [product] })).toMatchObject([{ kind: "waitingDays" }]);
  });
});

describe("limits", () => {
  test.each([
    [2, []],
    [1.9, [{ kind: "excessDose" }]],
  ])("2 kg/ha with maxDosePerHa %s gives %j", (maxDosePerHa, expectedFindings) => {
    expect(auditRecords([createProductSpray({ ...CAPTAN, maxDosePerHa })])).toMatchObject(
      expectedFindings,
    );
  });

  test("applications are counted per plot", () => {
    const product = { ...CAPTAN, maxApplicationCount: 1 };
    const sprays = [
      createProductSpray(product, { plots: [LOWER_MEADOW, MILL_FIELD] }),
      createProductSpray(product, { plots: [MILL_FIELD] }),
    ];

    expect(auditRecords(sprays)).toMatchObject([
      { kind: "excessApplications", plot: { id: MILL_FIELD.id }, records: { length: 2 } },
    ]);
  });

  test("copper of earlier seasons above the limit is a finding", () => {
    const lines = [{ product: { ...CAPTAN, copperPercent: 50 }, dosePerHa: 57 }];

    expect(auditRecords([createSpray({ date: "2020-05-01", lines })])).toMatchObject([
      { kind: "excessCopper", totalKgPerHa: 28.5 },
    ]);
  });
});

describe("duplicates", () => {
  test("a delivery note that differs only in case and spaces is a finding", () => {
    const records = [
      createDelivery(),
      createDelivery({ receiver: "coop a ", deviceLabel: "Tractor" }),
    ];

    expect(auditRecords(records)).toMatchObject([
      { kind: "duplicateDelivery", records: { length: 2 } },
    ]);
  });

  test("a spray with two plots and two products on two devices is one finding", () => {
    const plots = [LOWER_MEADOW, MILL_FIELD];
    const lines = [CAPTAN, SULPHUR].map((product) => ({ product, dosePerHa: 1 }));
    const sprays = ["Orchard", "Tractor"].map((deviceLabel) =>
      createSpray({ plots, lines, deviceLabel }),
    );

    expect(auditRecords(sprays)).toMatchObject([
      { kind: "duplicateApplication", records: { length: 2 } },
    ]);
  });

  test("a spray on a matching manual plot is a duplicate", () => {
    const manualPlot: Plot = { ...LOWER_MEADOW, id: "manual-1", source: "manual" };
    const sprays = [createSpray(), createSpray({ plots: [manualPlot], deviceLabel: "Tractor" })];

    expect(auditRecords(sprays, { plots: [LOWER_MEADOW, manualPlot] })).toMatchObject([
      { kind: "duplicateApplication" },
    ]);
  });

  test.each([
    ["the same device", { deviceLabel: "Orchard" }],
    ["another date", { deviceLabel: "Tractor", date: "2026-08-02" }],
    ["another plot", { deviceLabel: "Tractor", plots: [MILL_FIELD] }],
  ])("a second spray with %s is no duplicate", (_difference, overrides) => {
    expect(auditRecords([createSpray(), createSpray(overrides)])).toEqual([]);
  });
});

test("a pesticide spray without a pest is a finding", () => {
  const spray = createSpray({ target: "" });

  expect(auditRecords([spray])).toMatchObject([{ kind: "missingTarget", spray }]);
});
