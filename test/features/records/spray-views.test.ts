import { EMPTY_SNAPSHOT } from "@/domain/snapshot";
import { buildApplicationPreview } from "@/features/records/application/application-preview";
import { listEarliestHarvestRows } from "@/features/records/spray/earliest-harvest-view";
import { describeSprayLine } from "@/features/records/spray/spray-line-view";
import { findSprayWarning } from "@/features/records/spray/spray-warning";
import { buildTankFillsView } from "@/features/records/spray/tank-fills-view";
import {
  CAPTAN,
  createDelivery,
  createSpray,
  createTestBook,
  LOWER_MEADOW,
  MILL_FIELD,
  SULPHUR,
} from "@test/support/fixtures";
import { createFormContext } from "@test/support/form-context";

function buildPreview(line, conditions = {}, context = createFormContext()) {
  const values = {
    date: "2026-08-10",
    retainedSnapshot: EMPTY_SNAPSHOT,
    plotIds: [LOWER_MEADOW.id, MILL_FIELD.id],
    lines: [{ productId: CAPTAN.id, isSubunit: false, basis: "ha", ...line }],
    operatorId: "",
  };
  return buildApplicationPreview(values, conditions, context);
}

test("a 30% strip of 2 ha is 0.6 ha", () => {
  expect(buildPreview({ dose: "3" }, { treatedAreaPercent: 30 }).treatedAreaHa).toBe(0.6);
});

describe("tank fills", () => {
  const { localization } = createFormContext();
  const preview = buildPreview(
    { dose: "50", isSubunit: true, basis: "hl" },
    { waterLPerHa: 500, concentrationFactor: 3 },
  );

  test("1,000 l from an 800 l tank are a full and a last tank", () => {
    expect(buildTankFillsView(preview, 800, localization)).toMatchObject({
      summary: "2 fills · 1,000 l",
      tanks: [
        { title: "Full tank", volume: "800 l", products: [{ amount: "1,200 g" }] },
        { title: "Last tank", volume: "200 l", products: [{ amount: "300 g" }] },
      ],
    });
  });

  test("an exact multiple of the tank volume has no last tank", () => {
    expect(buildTankFillsView(preview, 500, localization)?.tanks).toMatchObject([
      { title: "Each of 2 full tanks" },
    ]);
  });
});

describe("label notices", () => {
  const product = { ...CAPTAN, maxDosePerHa: 2, maxApplicationCount: 1 };

  function listNotices(dose, records) {
    const context = createFormContext({
      book: createTestBook(records, { masterData: { products: [product] } }),
    });
    const preview = buildPreview({ dose }, {}, context);
    return describeSprayLine(preview.lines[0], preview, context).notices;
  }

  test("the maximum dose and the last allowed application give no notice", () => {
    expect(listNotices("2", [])).toEqual([]);
  });

  test("a dose above the maximum", () => {
    expect(listNotices("2.1", [])).toEqual(["Above the maximum of 2 kg/ha"]);
  });

  test("an application too many names the plot", () => {
    expect(listNotices("2", [createSpray()])).toEqual([
      "More than 1 application this season on Lower Meadow",
    ]);
  });

  test("the edited spray is counted once", () => {
    expect(listNotices("2", [createSpray({ id: createFormContext().recordId })])).toEqual([]);
  });
});

test("an unknown waiting period in the tank makes the known date a lower bound", () => {
  const unknownProduct = { ...SULPHUR, id: "unknown", waitingDays: undefined };
  const spray = createSpray({
    lines: [
      { product: CAPTAN, dosePerHa: 1 },
      { product: unknownProduct, dosePerHa: 1 },
    ],
  });
  expect(listEarliestHarvestRows(spray, createFormContext())).toMatchObject([
    { value: "Unknown, not before 22 Aug" },
  ]);
});

test("a spray before a recorded delivery warns with that delivery's note", () => {
  const context = createFormContext({
    book: createTestBook([createDelivery({ date: "2026-08-15" })]),
  });
  expect(findSprayWarning(createSpray({ date: "2026-08-01" }), context)?.causes).toMatchObject([
    {
      title: "No. 0457 · Coop A",
      subtitle: "Delivered 15 Aug from Lower Meadow · No harvest before 22 Aug",
    },
  ]);
});
