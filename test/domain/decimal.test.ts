import fc from "fast-check";

import { parseDecimal, roundDecimal } from "@/domain/decimal";
import { LANGUAGES } from "@/domain/language";
import { getLocalization } from "@/i18n/localization";

test.each([
  ["1,5", ".", 1.5],
  ["1.5", ",", 1.5],
  [" ,5 ", ".", 0.5],
  ["0.125", ",", 0.125],
  ["3.120", ".", 3.12],
  ["3,120", ",", 3.12],
  ["3.1200", ",", 3.12],
  ["3 120", ",", 3120],
  ["3'120.5", ",", 3120.5],
  ["1.234,5", ".", 1234.5],
  ["1,234,567", ",", 1_234_567],
] as const)("parseDecimal reads %j under separator %j as %d", (input, separator, expected) => {
  expect(parseDecimal(input, separator)).toEqual({ isValid: true, value: expected });
});

test.each([
  ["3.120", ","],
  ["3,120", "."],
  ["3.120", undefined],
] as const)("parseDecimal reports %j as ambiguous under separator %j", (input, separator) => {
  expect(parseDecimal(input, separator)).toEqual({ isValid: false, errorCode: "ambiguousNumber" });
});

test.each(["", ".", "abc", "1e3", "0x10", "1,2,3", "1.234.5", "1 5", "Infinity"])(
  "parseDecimal rejects %j",
  (input) => {
    expect(parseDecimal(input, ".")).toEqual({ isValid: false, errorCode: "notANumber" });
  },
);

test("roundDecimal of a dose times an area equals integer arithmetic", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000 }),
      fc.integer({ min: 1, max: 10_000 }),
      (doseHundredths, areaHundredths) => {
        const expected = Math.floor((doseHundredths * areaHundredths + 5) / 10) / 1000;
        expect(roundDecimal((doseHundredths / 100) * (areaHundredths / 100), 3)).toBe(expected);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each(LANGUAGES)("a number that is formatted for an input parses back in %s", (language) => {
  const { formatNumberInput, decimalSeparator } = getLocalization(language);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), (thousandths) => {
      const value = thousandths / 1000;
      expect(parseDecimal(formatNumberInput(value), decimalSeparator)).toEqual({
        isValid: true,
        value,
      });
    }),
    { seed: 1 },
  );
});
