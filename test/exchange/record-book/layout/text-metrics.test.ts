import fc from "fast-check";

import { wrapText } from "@/exchange/record-book/layout/text-metrics";

/** Holds ten digits and the cell padding. */
const COLUMN_WIDTH = 11;

test("wrapText breaks between words", () => {
  expect(wrapText("1234 6789 1234", COLUMN_WIDTH, {})).toEqual(["1234 6789 ", "1234"]);
});

test("wrapText breaks a word that is wider than the column", () => {
  expect(wrapText("123456789012", COLUMN_WIDTH, {})).toEqual(["1234567890", "12"]);
});

test("wrapText counts an empty line", () => {
  expect(wrapText("1\n\n2", COLUMN_WIDTH, {})).toHaveLength(3);
});

test.each([{ fontWeight: "bold" }, { fontSize: 10 }, { indent: 1 }] as const)(
  "wrapText breaks earlier with style %j",
  (style) => {
    expect(wrapText("1234567890", COLUMN_WIDTH, style)).toHaveLength(2);
  },
);

test("the lines of wrapText concatenate to the input", () => {
  const unit = fc.constantFrom("a", "W", " ", "\n", "\r", "\t", "🍎");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: "max" }), (text) => {
      expect(wrapText(text, COLUMN_WIDTH, {}).join("")).toBe(text);
    }),
    { seed: 1 },
  );
});
