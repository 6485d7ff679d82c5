import {
  CALCIUM_FOLIAR,
  CAPTAN,
  CHURCH_SLOPE,
  createSpray,
  GRANULOSIS_VIRUS,
  LOWER_MEADOW,
  SULPHUR,
} from "@test/support/fixtures";
import { openRecordBook, PESTICIDE_WITHOUT_WAITING_DAYS } from "@test/support/season-output";

async function readSprayRows(sprayFields: Parameters<typeof createSpray>[0], options = {}) {
  const workbook = await openRecordBook([createSpray(sprayFields)], options);
  return workbook.readTable("Sprays");
}

function createLines(...products) {
  return products.map((product) => ({ product, dosePerHa: 1 }));
}

test("a row has every field of the spray", async () => {
  const product = { ...CAPTAN, activeIngredient: "Captan" };
  const enteredDose = { value: 50, unit: "g", basis: "hl", concentrationFactor: 3 } as const;

  const rows = await readSprayRows({
    lines: [{ product, dosePerHa: 0.75, enteredDose }],
    waterLPerHa: 500,
    weather: "Dry",
    bbchStage: "09",
    treatedAreaPercent: 30,
  });

  expect(rows).toEqual([
    {
      "Date and start time": "01/08/2026 07:00",
      "Plot and variety": "Lower Meadow\nGala",
      Parcel: "412/1",
      "Crop (EPPO)": "MABSD",
      BBCH: "09",
      "Treated share %": "30",
      "Treated area ha": "0.36",
      Product: "Captan 80 WG",
      "Reg. no.": "09001",
      "Active ingredient": "Captan",
      "Dose as entered": "50 g/hl, 3×",
      "Dose per ha": "0.750",
      "Amount used": "0.270",
      Unit: "kg",
      "Water l/ha": "500",
      "Pest or disease": "Scab",
      Operator: "Operator One",
      Weather: "Dry",
      "Waiting days": "21",
      "Earliest harvest": "22/08/2026",
    },
  ]);
});

test("dates and quantities are numeric cells, and identifiers and formulas are text", async () => {
  const workbook = await openRecordBook([createSpray({ target: "=1+1" })]);

  const typeByText = Object.fromEntries(
    Object.values(workbook.sheets.Sprays).map((cell) => [cell.w?.trim(), cell.t]),
  );

  expect(typeByText).toMatchObject({
    "01/08/2026 07:00": "n",
    "22/08/2026": "n",
    "2.160": "n",
    "09001": "s",
    "412/1": "s",
    "=1+1": "s",
  });
});

test("the legend states the type of use and explains the EPPO codes", async () => {
  const workbook = await openRecordBook([createSpray({ plots: [LOWER_MEADOW, CHURCH_SLOPE] })]);

  const [, [legend]] = workbook.readRows("Sprays");

  expect(legend).toMatch(/^Type of use: .* MABSD = Apple\. VITVI = Grapevine\.$/);
});

test("kilograms and litres in one tank are never summed", async () => {
  const rows = await readSprayRows({
    plots: [{ ...LOWER_MEADOW, areaHa: 2 }],
    lines: [
      { product: CAPTAN, dosePerHa: 0.5 },
      { product: GRANULOSIS_VIRUS, dosePerHa: 1 },
    ],
  });

  expect(rows).toMatchObject([
    { "Amount used": "1.000", Unit: "kg" },
    { "Amount used": "2.000", Unit: "l" },
  ]);
});

test("each product shows its own waiting days and the spray's earliest harvest", async () => {
  const rows = await readSprayRows({
    lines: createLines(SULPHUR, GRANULOSIS_VIRUS, CALCIUM_FOLIAR),
  });

  expect(rows).toMatchObject([
    { "Waiting days": "14", "Earliest harvest": "15/08/2026" },
    { "Waiting days": "0", "Earliest harvest": "15/08/2026" },
    { "Waiting days": "no wait", "Earliest harvest": "15/08/2026" },
  ]);
});

test("the waiting period follows each plot's crop", async () => {
  const product = { ...CAPTAN, waitingDays: 56, wineWaitingDays: 21 };

  const rows = await readSprayRows({
    plots: [LOWER_MEADOW, CHURCH_SLOPE],
    lines: createLines(product),
  });

  expect(rows).toMatchObject([
    { "Waiting days": "56", "Earliest harvest": "26/09/2026" },
    { "Waiting days": "21", "Earliest harvest": "22/08/2026" },
  ]);
});

test("the extra waiting day moves the earliest harvest", async () => {
  const rows = await readSprayRows({}, { profile: { hasExtraWaitingDay: true } });

  expect(rows).toMatchObject([{ "Waiting days": "21", "Earliest harvest": "23/08/2026" }]);
});

test("a missing waiting period is printed as unknown", async () => {
  const rows = await readSprayRows({ lines: createLines(PESTICIDE_WITHOUT_WAITING_DAYS) });

  expect(rows).toMatchObject([{ "Waiting days": "unknown", "Earliest harvest": "unknown" }]);
});

test("a known date is a lower bound if another product's period is unknown", async () => {
  const [row] = await readSprayRows({ lines: createLines(CAPTAN, PESTICIDE_WITHOUT_WAITING_DAYS) });

  expect(row["Earliest harvest"]).toBe("unknown, not before 22/08/2026");
});
