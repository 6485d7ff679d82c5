import { createFormattedCell } from "@test/support/workbook-builder";

import { parseBytes, parsePlot, parseProduct, replacePlotMarkup } from "./parse-helpers";

describe("quantities", () => {
  test.each([
    "1,2",
    "1.20",
    "1,2 ha",
    "1,2\u00a0Hektar",
    "12000 m²",
    "12\u202f000 mq",
    "120 a",
    createFormattedCell(1.2, "0"),
    createFormattedCell(1.2, '0.00 "ha"'),
    createFormattedCell(1.2, "0.00E+00"),
    createFormattedCell(12_000, '#,##0 "m²"'),
    { t: "n", f: "0.4*3", v: 0.4 * 3 },
  ])("area %j is 1.2 ha", (cell) => {
    expect(parsePlot({ "Area (ha)": cell }).areaHa).toBe(1.2);
  });

  test.each([
    ["Fläche (m²)", 0.01],
    ["Superficie in mq", 0.01],
    ["Fläche [Ar]", 1],
    ["Area", 100],
  ])("100 under the header %j is %d ha", (header, expectedAreaHa) => {
    expect(parsePlot({ "Area (ha)": undefined, [header]: 100 }).areaHa).toBe(expectedAreaHa);
  });

  test("an area column in an unknown unit is not read as hectares", () => {
    const error = parsePlot({ "Area (ha)": undefined, "Area (acres)": 3 });
    expect(error.message).toMatch("“Area (ha)” is missing");
  });

  test.each([
    ["1.234", "decimals or thousands"],
    ["1,234", "decimals or thousands"],
    ["3 acres", "not a unit that fits"],
    ["1-2", "from 0.01 to 100"],
    [12_000, "from 0.01 to 100"],
    [0, "from 0.01 to 100"],
    [true, "from 0.01 to 100"],
    ["", "Fill in this cell"],
    [createFormattedCell(46_054, "d. mmm"), "holds a date"],
    [createFormattedCell(0.5, "0%"), "not a unit that fits"],
  ])("area %j is rejected", (cell, expectedMessage) => {
    expect(parsePlot({ "Area (ha)": cell }).message).toMatch(expectedMessage);
  });

  test("a planting year after the current year is rejected", () => {
    expect(parsePlot({ "Planting year": 2027 }).message).toMatch("from 1900 to 2026");
  });

  test.each([
    15.5,
    "15,5 %",
    createFormattedCell(0.155, "0%"),
    createFormattedCell(15.5, '0.0"%"'),
    createFormattedCell(15.5, "0.0\\%"),
  ])("nitrogen %j is 15.5 percent", (cell) => {
    expect(parseProduct({ "N %": cell }).nPercent).toBe(15.5);
  });

  test.each(["21", "21 Tage", "21 gg.", "21d", "3 weeks"])(
    "waiting period %j is 21 days",
    (cell) => {
      expect(parseProduct({ "Waiting days": cell }).waitingDays).toBe(21);
    },
  );

  test.each(["", " ", "-", "–", "n/a", "k. A.", "?"])(
    "waiting period %j is unknown, not 0",
    (cell) => {
      expect(parseProduct({ "Waiting days": cell })).toHaveProperty("waitingDays", undefined);
    },
  );

  test.each(["14/21", "14-21", "14 21", "F", 2.5, -1, 366])(
    "waiting period %j is rejected",
    (cell) => {
      expect(parseProduct({ "Waiting days": cell }).message).toMatch("whole number from 0 to 365");
    },
  );

  test("a dose in grams converts to the product's unit", () => {
    expect(parseProduct({ "Max dose per ha": "500 g/ha" }).maxDosePerHa).toBe(0.5);
  });

  test("a stock in litres is rejected for a product in kilograms", () => {
    expect(parseProduct({ "Opening stock": "5 l" }).message).toMatch("not a unit that fits");
  });

  test.each(['<c r="E2"><f>1+1</f></c>', '<c r="E2" t="n"><f>1+1</f><v></v></c>'])(
    "the formula without a stored result %s is rejected",
    (markup) => {
      const { errors } = parseBytes(replacePlotMarkup(/<c r="E2".*?<\/c>/, markup));
      expect(errors).toMatchObject([
        { value: "=1+1", message: expect.stringContaining("no saved result") },
      ]);
    },
  );
});

describe("texts", () => {
  test.each([
    ["00417", "00417"],
    [createFormattedCell(417, "00000"), "00417"],
    [123_456_789_012_345, "123456789012345"],
    [createFormattedCell(1_234_567, "#,##0"), "1234567"],
    [createFormattedCell(101, "0.00"), "101"],
    ["\u200b024-00\u00a0", "024-00"],
  ])("identifier %j is %j", (cell, expectedText) => {
    expect(parseProduct({ "Registration no.": cell }).registrationNo).toBe(expectedText);
  });

  test("a number whose last digits were lost is rejected", () => {
    expect(parseProduct({ ID: 1_234_567_890_123_450 }).message).toMatch("lost its last digits");
  });

  test("a parcel number that the spreadsheet program turned into a date is rejected", () => {
    const error = parsePlot({ "Parcel no.": createFormattedCell(46_034, "d-mmm") });
    expect(error.message).toMatch("holds a date");
  });

  test("a text above 2,000 characters is rejected", () => {
    expect(parsePlot({ Name: "a".repeat(2001) }).message).toMatch("at most 2,000");
  });

  test("the variety may be empty", () => {
    expect(parsePlot({ Variety: "" }).variety).toBe("");
  });
});

describe("choices", () => {
  test.each([
    ["Äpfel", "fruit", "MABSD"],
    ["AEPFEL", "fruit", "MABSD"],
    ["pere", "fruit", "PYUCO"],
    ["PRNAR", "fruit", "PRNAR"],
    ["Reben", "wine", "VITVI"],
    ["Kernobst", "fruit", undefined],
  ])("crop %j is %s with species %s", (cell, expectedCrop, expectedEppoCode) => {
    const { crop, eppoCode } = parsePlot({ Crop: cell });
    expect([crop, eppoCode]).toEqual([expectedCrop, expectedEppoCode]);
  });

  test.each([
    ["Fungizid", "pesticide"],
    ["foliar_fertiliser", "foliarFertilizer"],
    ["Duenger", "fertilizer"],
  ])("kind %j is %s", (cell, expectedKind) => {
    expect(parseProduct({ Kind: cell }).kind).toBe(expectedKind);
  });

  test("a product unit of grams is rejected", () => {
    expect(parseProduct({ Unit: "g" }).message).toBe("Enter kg or l.");
  });
});
