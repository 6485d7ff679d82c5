import { readFileSync } from "node:fs";

import Papa from "papaparse";

import type { FarmRecord } from "@/domain/record";
import { buildCsvFiles } from "@/exchange/farm-program/build-csv-files";
import {
  CAPTAN,
  createDelivery,
  createFertilization,
  createPurchase,
  createSpray,
  GRANULOSIS_VIRUS,
  LOWER_MEADOW,
  MILL_FIELD,
  SULPHUR,
} from "@test/support/fixtures";
import { createSeasonExport, PESTICIDE_WITHOUT_WAITING_DAYS } from "@test/support/season-output";

function buildCsvTexts(records: FarmRecord[], options = {}) {
  const files = buildCsvFiles(createSeasonExport(records, options));
  return Object.fromEntries(
    files.map(({ fileName, bytes }) => [fileName, Buffer.from(bytes).toString()]),
  );
}

function buildCsvRows(fileNamePrefix: string, records: FarmRecord[], options = {}) {
  const text = buildCsvTexts(records, options)[`${fileNamePrefix}-2026.csv`];
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test("3 products on 2 plots give 6 rows that keep a two-line note with quotes", () => {
  const weather = 'Dry, "light" wind\nrain at noon';
  const spray = createSpray({
    plots: [LOWER_MEADOW, MILL_FIELD],
    lines: [CAPTAN, SULPHUR, GRANULOSIS_VIRUS].map((product) => ({ product, dosePerHa: 1 })),
    weather,
  });

  const rows = buildCsvRows("sprays", [spray]);

  expect(rows.map((row) => row.weather)).toEqual(Array(6).fill(weather));
});

test("a spray row has ids, ISO dates and the dose as entered", () => {
  const enteredDose = { value: 50, unit: "g", basis: "hl", concentrationFactor: 3 } as const;
  const spray = createSpray({
    lines: [{ product: CAPTAN, dosePerHa: 0.75, enteredDose }],
    waterLPerHa: 500,
    bbchStage: "09",
    treatedAreaPercent: 30,
  });

  expect(buildCsvRows("sprays", [spray])).toMatchObject([
    {
      record_id: spray.id,
      date: "2026-08-01",
      start_time: "07:00",
      plot_id: "P01",
      parcel_no: "412/1",
      eppo_code: "MABSD",
      treated_area_ha: "0.36",
      treated_area_percent: "30",
      product_id: "101",
      registration_no: "09001",
      dose_per_ha: "0.75",
      amount: "0.27",
      unit: "kg",
      entered_dose: "50",
      entered_dose_unit: "g/hl",
      concentration_factor: "3",
      bbch_stage: "09",
      water_l_per_ha: "500",
      waiting_days: "21",
      earliest_harvest_date: "2026-08-22",
      earliest_harvest_lower_bound: "",
    },
  ]);
});

test("an unknown waiting period turns the earliest harvest date into a lower bound", () => {
  const lines = [PESTICIDE_WITHOUT_WAITING_DAYS, CAPTAN].map((product) => ({
    product,
    dosePerHa: 1,
  }));

  const [row] = buildCsvRows("sprays", [createSpray({ lines })]);

  expect(row).toMatchObject({
    waiting_days: "unknown",
    earliest_harvest_date: "unknown",
    earliest_harvest_lower_bound: "2026-08-22",
  });
});

test.each(["=1+1", "=1+1\nsecond line", " =1+1", "\n=1+1", "+1", "-1", "@SUM(A1)", "\tx"])(
  "the formula %j gets an apostrophe prefix",
  (target) => {
    const [row] = buildCsvRows("sprays", [createSpray({ target })]);

    expect(row.target).toBe(`'${target}`);
  },
);

test("identifiers and non-ASCII text are unchanged", () => {
  const delivery = createDelivery({ noteNo: "0457", receiver: "Südtirol 🍎" });

  const [row] = buildCsvRows("harvest-deliveries", [delivery], {
    profile: { name: "Field & Vine" },
  });

  expect(row).toMatchObject({
    delivery_note_no: "0457",
    receiver: "Südtirol 🍎",
    farm_name: "Field & Vine",
  });
});

test("a delivery inside a waiting period references the spray", () => {
  const spray = createSpray();

  const [row] = buildCsvRows("harvest-deliveries", [spray, createDelivery()]);

  expect(row).toMatchObject({ waiting_status: "waiting", waiting_spray_id: spray.id });
});

test("a fertilization row has its nitrogen per hectare", () => {
  expect(buildCsvRows("fertilizations", [createFertilization()])).toMatchObject([
    { method: "soil", amount: "240", n_percent: "15.5", n_kg_per_ha: "31" },
  ]);
});

test("a purchase row keeps the entered unit", () => {
  expect(buildCsvRows("purchases", [createPurchase({ quantity: 500, unit: "g" })])).toMatchObject([
    { product_name: "Captan 80 WG", quantity: "500", unit: "g" },
  ]);
});

test("a file without records is its header and a CRLF", () => {
  expect(buildCsvTexts([])["purchases-2026.csv"]).toMatch(/^record_id,[a-z_,]+\r\n$/);
});

test("the files do not depend on the language", () => {
  const records = [createSpray(), createFertilization(), createDelivery(), createPurchase()];

  expect(buildCsvTexts(records, { language: "de" })).toEqual(buildCsvTexts(records));
});

test("each header is the one that docs/farm-program.md publishes", () => {
  const documentedLines = readFileSync("docs/farm-program.md", "utf8").split(/\r?\n/);
  const headers = Object.values(buildCsvTexts([])).map((text) => text.trimEnd());

  expect(documentedLines).toEqual(expect.arrayContaining(headers));
});
