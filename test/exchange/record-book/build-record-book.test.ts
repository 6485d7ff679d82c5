import {
  CAPTAN,
  CHURCH_SLOPE,
  createDelivery,
  createFertilization,
  createPurchase,
  createSpray,
  LOWER_MEADOW,
  MILL_FIELD,
  OPERATOR_ONE,
} from "@test/support/fixtures";
import { openRecordBook } from "@test/support/season-output";

test("the book has its sheets in print order", async () => {
  const workbook = await openRecordBook([]);

  expect(workbook.sheetNames).toEqual([
    "Cover",
    "Plots and operators",
    "Sprays",
    "Fertilizing",
    "Harvest",
    "Purchases",
    "Plot totals",
    "Stock",
  ]);
});

test.each([
  ["de", "Ernte", { Datum: "08.08.2026", Kultur: "Apfel" }],
  ["it", "Raccolta", { Data: "08/08/2026", Coltura: "Melo" }],
] as const)(
  "language %s translates names, headers and dates",
  async (language, sheetName, expectedRow) => {
    const workbook = await openRecordBook([createDelivery()], { language });

    expect(workbook.readTable(sheetName)).toMatchObject([expectedRow]);
  },
);

test("each table of an empty farm says that it has no entries", async () => {
  const workbook = await openRecordBook([], { masterData: { plots: [], operators: [] } });

  const lastTexts = workbook.sheetNames.slice(1).map((name) => workbook.readRows(name).at(-1)?.[0]);

  expect(new Set(lastTexts)).toEqual(new Set(["No entries for this season."]));
});

test("the footer has the farm name and the page number", async () => {
  const workbook = await openRecordBook([], { profile: { name: "Field & Vine" } });

  expect(workbook.readXml("xl/worksheets/sheet3.xml")).toMatch(
    /Record book 2026 · Field &amp;&amp; Vine.*Page &amp;P of &amp;N/,
  );
});

test("an inactive plot is listed only if the season used it", async () => {
  const plots = [
    { ...LOWER_MEADOW, active: false },
    { ...MILL_FIELD, active: false },
    CHURCH_SLOPE,
  ];

  const workbook = await openRecordBook([createSpray()], { masterData: { plots } });

  expect(workbook.readTable("Plots and operators")).toMatchObject([
    { Plot: "Church Slope", "Planting year": "1998" },
    { Plot: "Lower Meadow", "Planting year": "2015" },
  ]);
});

test("a plot that was replanted later is listed as the season knew it", async () => {
  const plots = [{ ...LOWER_MEADOW, variety: "Fuji", plantingYear: 2027 }];

  const workbook = await openRecordBook([createSpray()], { masterData: { plots } });

  expect(workbook.readTable("Plots and operators")).toMatchObject([
    { Variety: "Gala", "Planting year": "" },
  ]);
});

test("an inactive operator is listed only if the season used them", async () => {
  const operators = [
    { ...OPERATOR_ONE, active: false },
    { ...OPERATOR_ONE, id: "O2", name: "Operator Two" },
    { ...OPERATOR_ONE, id: "O3", name: "Operator Three", active: false },
  ];

  const workbook = await openRecordBook([createSpray()], { masterData: { operators } });

  const names = workbook
    .readTable("Plots and operators")
    .map((row) => row.Operator)
    .filter(Boolean);
  expect(names).toEqual(["Operator One", "Operator Two"]);
});

test("a fertilization row has its method, amount and nitrogen", async () => {
  const workbook = await openRecordBook([createFertilization()]);

  expect(workbook.readTable("Fertilizing")).toMatchObject([
    { Date: "10/04/2026", Method: "Soil", "Amount used": "240.000", "N kg/ha": "31.0" },
  ]);
});

test("a purchase row has its quantity as entered and its identifiers", async () => {
  const workbook = await openRecordBook([
    createPurchase({ quantity: 500, unit: "g", batchNo: "007" }),
  ]);

  expect(workbook.readTable("Purchases")).toMatchObject([
    { Quantity: "500.000", Unit: "g", "Invoice or delivery no.": "R-118", "Batch no.": "007" },
  ]);
});

test("plot totals show sprays, nitrogen and yield", async () => {
  const records = [createSpray(), createFertilization(), createDelivery({ quantityKg: 72_000 })];

  const workbook = await openRecordBook(records, { masterData: { plots: [LOWER_MEADOW] } });

  expect(workbook.readTable("Plot totals")).toMatchObject([
    { Sprays: "1", "N kg/ha": "31.0", "Harvest kg": "72000", "Yield t/ha": "60.0" },
  ]);
});

test("plot totals mark copper above the limit in words", async () => {
  const lines = [{ product: { ...CAPTAN, copperPercent: 50 }, dosePerHa: 29 }];
  const records = [createSpray({ date: "2020-05-01", lines }), createSpray({ lines })];

  const workbook = await openRecordBook(records, { masterData: { plots: [LOWER_MEADOW] } });

  expect(workbook.readTable("Plot totals")).toMatchObject([
    {
      "Copper kg/ha": "14.500",
      "Copper kg/ha in 7 years": "29.000",
      "Years with entries": "2",
      Note: "Copper above 28 kg/ha in 7 years",
    },
  ]);
});

test("stock marks a shortfall in words", async () => {
  const records = [
    createPurchase({ date: "2025-03-01", quantity: 0.5 }),
    createPurchase({ quantity: 1 }),
    createSpray(),
  ];

  const workbook = await openRecordBook(records);

  expect(workbook.readTable("Stock")).toMatchObject([
    {
      "Opening stock": "0.500",
      Bought: "1.000",
      Used: "2.160",
      "Closing stock": "-0.660",
      Note: "More used than bought",
    },
  ]);
});
