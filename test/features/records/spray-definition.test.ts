import { repeatSpray, sprayDefinition } from "@/features/records/spray/spray-definition";
import { getLocalization } from "@/i18n/localization";
import {
  CAPTAN,
  createSpray,
  createTestBook,
  GRANULOSIS_VIRUS,
  LOWER_MEADOW,
  MILL_FIELD,
  SULPHUR,
} from "@test/support/fixtures";
import { createFormContext, FORM_TIME, submitValues } from "@test/support/form-context";

const TWO_HECTARES = [LOWER_MEADOW.id, MILL_FIELD.id];

function createLine(dose, overrides = {}) {
  return { productId: CAPTAN.id, dose, isSubunit: false, basis: "ha", ...overrides };
}

function createContextWithMasterData(masterData) {
  return createFormContext({ book: createTestBook([], { masterData }) });
}

function submitSpray(values, context = createFormContext()) {
  return submitValues(
    sprayDefinition,
    { plotIds: TWO_HECTARES, lines: [createLine("1")], ...values },
    context,
  );
}

describe("totals", () => {
  test("a dose with a decimal comma", () => {
    expect(submitSpray({ lines: [createLine("1,5")] }).input.lines[0].totalAmount).toBe(3);
  });

  test("a total rounds half up in decimal", () => {
    const context = createContextWithMasterData({ plots: [{ ...LOWER_MEADOW, areaHa: 0.35 }] });
    const { input } = submitSpray(
      { plotIds: [LOWER_MEADOW.id], lines: [createLine("0.35")] },
      context,
    );
    expect(input.lines[0].totalAmount).toBe(0.123);
  });

  test("50 g/hl at threefold concentration and 500 l/ha", () => {
    const lines = [createLine("50", { isSubunit: true, basis: "hl" })];
    const { input } = submitSpray({ lines, concentrationFactor: "3", waterLPerHa: "500" });
    expect(input.lines[0]).toMatchObject({ dosePerHa: 0.75, totalAmount: 1.5 });
  });

  test("3 l/ha on a 30% strip", () => {
    const lines = [createLine("3", { productId: GRANULOSIS_VIRUS.id })];
    expect(submitSpray({ lines, treatedAreaPercent: "30" }).input.lines[0]).toMatchObject({
      dosePerHa: 3,
      totalAmount: 1.8,
    });
  });
});

describe("editing", () => {
  test("a changed plot area does not change an old spray's total", () => {
    const spray = createSpray({ lines: [{ product: CAPTAN, dosePerHa: 2 }] });
    const context = createContextWithMasterData({ plots: [{ ...LOWER_MEADOW, areaHa: 0.9 }] });
    const { input } = submitSpray(
      { ...sprayDefinition.createEditValues(spray, context), weather: "Dry" },
      context,
    );
    expect(input.lines[0].totalAmount).toBe(2.4);
  });

  test("250 ml/ha is unchanged after being reopened and saved twice", () => {
    const context = createFormContext();
    const saveAgain = (record) =>
      submitSpray(sprayDefinition.createEditValues(record, context)).input;
    const { input } = submitSpray({
      lines: [createLine("250", { productId: GRANULOSIS_VIRUS.id, isSubunit: true })],
    });
    expect(saveAgain(saveAgain(input)).lines[0]).toMatchObject({
      dosePerHa: 0.25,
      enteredDose: { value: 250, unit: "ml", basis: "ha" },
    });
  });
});

describe("validation", () => {
  test("tomorrow is accepted", () => {
    expect(submitSpray({ date: "2026-08-11" }).input.date).toBe("2026-08-11");
  });

  test.each([
    ["date", "The date cannot be later than tomorrow", { date: "2026-08-12" }],
    ["plotIds", "Choose at least one plot", { plotIds: [] }],
    ["lines", "Add at least one product", { lines: [] }],
    ["lines.0.dose", "Fill in this field", { lines: [createLine("")] }],
    ["lines.0.dose", "Must be greater than 0", { lines: [createLine("0")] }],
    ["lines.0.dose", "Enter a number, such as 1.5", { lines: [createLine("1..5")] }],
    [
      "waterLPerHa",
      "A dose per hl needs the water volume",
      { lines: [createLine("1", { basis: "hl" })] },
    ],
    ["treatedAreaPercent", "Must be at most 100", { treatedAreaPercent: "101" }],
    ["bbchStage", "Enter two digits", { bbchStage: "7" }],
    ["weather", "Use at most 2,000 characters", { weather: "x".repeat(2001) }],
  ])("%s: %s", (path, expectedMessage, values) => {
    expect(submitSpray(values).errors).toEqual({ [path]: expectedMessage });
  });

  test("3.120 is ambiguous in German", () => {
    const { errors } = submitSpray(
      { lines: [createLine("3.120")] },
      createFormContext({ localization: getLocalization("de") }),
    );
    expect(errors["lines.0.dose"]).toMatch("kann 3120 oder");
  });
});

describe("repeating", () => {
  function repeatInContext(spray, context = createFormContext()) {
    return submitSpray(
      repeatSpray(sprayDefinition.createNewValues(context, FORM_TIME), spray, context),
      context,
    );
  }

  test("is dated now and drops the weather and the growth stage", () => {
    const { input } = repeatInContext(
      createSpray({ weather: "Dry", bbchStage: "75", waterLPerHa: 500 }),
    );
    expect(input).toMatchObject({
      date: "2026-08-10",
      time: "06:42",
      target: "Scab",
      waterLPerHa: 500,
      weather: undefined,
      bbchStage: undefined,
    });
  });

  test("uses current master data", () => {
    const context = createContextWithMasterData({ plots: [{ ...LOWER_MEADOW, areaHa: 0.9 }] });
    expect(
      repeatInContext(createSpray({ lines: [{ product: CAPTAN, dosePerHa: 2 }] }), context).input
        .lines[0].totalAmount,
    ).toBe(1.8);
  });

  test("omits an inactive product", () => {
    const spray = createSpray({
      lines: [
        { product: CAPTAN, dosePerHa: 2 },
        { product: SULPHUR, dosePerHa: 3 },
      ],
    });
    const context = createContextWithMasterData({
      products: [{ ...CAPTAN, active: false }, SULPHUR],
    });
    expect(repeatInContext(spray, context).input.lines).toMatchObject([{ productId: SULPHUR.id }]);
  });

  test("asks for the dose of a product whose unit changed", () => {
    const context = createContextWithMasterData({ products: [{ ...CAPTAN, unit: "l" }] });
    expect(repeatInContext(createSpray(), context).errors).toEqual({
      "lines.0.dose": "Fill in this field",
    });
  });
});
