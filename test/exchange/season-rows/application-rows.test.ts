import fc from "fast-check";

import { sumBy } from "@/domain/collections";
import { listSprayRows } from "@/exchange/season-rows/application-rows";
import { CAPTAN, createSpray, createTestBook, LOWER_MEADOW } from "@test/support/fixtures";

const sprayArbitrary = fc
  .record({
    areasSquareMetres: fc.array(fc.integer({ min: 100, max: 1_000_000 }), {
      minLength: 1,
      maxLength: 40,
    }),
    doseGramsPerHa: fc.integer({ min: 1, max: 50_000 }),
    treatedAreaPercent: fc.integer({ min: 1, max: 100 }),
  })
  .map(({ areasSquareMetres, doseGramsPerHa, treatedAreaPercent }) =>
    createSpray({
      plots: areasSquareMetres.map((area, index) => ({
        ...LOWER_MEADOW,
        id: `plot-${index}`,
        areaHa: area / 10_000,
      })),
      lines: [{ product: CAPTAN, dosePerHa: doseGramsPerHa / 1000 }],
      treatedAreaPercent,
    }),
  );

test("the amounts of all plots add up to the record's total", () => {
  fc.assert(
    fc.property(sprayArbitrary, (spray) => {
      const rows = listSprayRows(createTestBook([spray]), 2026);

      expect(sumBy(rows, (row) => row.amount)).toBeCloseTo(spray.lines[0].totalAmount, 6);
    }),
    { seed: 1 },
  );
});

test("a plot's amount is within 0.0015 of its dose times its treated area", () => {
  fc.assert(
    fc.property(sprayArbitrary, (spray) => {
      for (const { amount, line, treatedAreaHa } of listSprayRows(createTestBook([spray]), 2026)) {
        expect(Math.abs(amount - line.dosePerHa * treatedAreaHa)).toBeLessThan(0.0015);
      }
    }),
    { seed: 1 },
  );
});

test("rows cover one season, ordered by date and time", () => {
  const book = createTestBook([
    createSpray({ date: "2026-08-01", time: "18:00", target: "third" }),
    createSpray({ date: "2025-12-31", target: "previous season" }),
    createSpray({ date: "2026-08-01", time: "06:00", target: "second" }),
    createSpray({ date: "2026-03-01", target: "first" }),
  ]);

  const targets = listSprayRows(book, 2026).map((row) => row.record.target);

  expect(targets).toEqual(["first", "second", "third"]);
});

test("a row keeps its recorded area after the plot changes", () => {
  const masterData = { plots: [{ ...LOWER_MEADOW, areaHa: 0.9 }] };

  const [row] = listSprayRows(createTestBook([createSpray()], { masterData }), 2026);

  expect(row).toMatchObject({ treatedAreaHa: 1.2, amount: 2.16 });
});

test("a registration number that is added later reaches the row", () => {
  const product = { ...CAPTAN, registrationNo: undefined };
  const spray = createSpray({ lines: [{ product, dosePerHa: 1 }] });

  const [row] = listSprayRows(createTestBook([spray]), 2026);

  expect(row.line.product.registrationNo).toBe("09001");
});
