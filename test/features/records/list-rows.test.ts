import { buildListRows } from "@/features/records/list/list-rows";
import { getLocalization } from "@/i18n/localization";
import { createDelivery, createSpray, MILL_FIELD, SULPHUR } from "@test/support/fixtures";

function listMatches(records, query) {
  return buildListRows(records, query, getLocalization("en")).flatMap((row) =>
    row.kind === "record" ? row.record : [],
  );
}

test("each month has a header with its total", () => {
  const deliveries = [
    createDelivery({ date: "2026-09-02", quantityKg: 1000 }),
    createDelivery({ date: "2026-09-01", quantityKg: 500 }),
    createDelivery({ date: "2026-08-30", quantityKg: 200 }),
  ];
  const headers = buildListRows(deliveries, "", getLocalization("en")).filter(
    (row) => row.kind === "month",
  );
  expect(headers).toMatchObject([
    { title: "September", total: "1,500 kg" },
    { title: "August", total: "200 kg" },
  ]);
});

test.each(["muhl", "SULPHUR", "mildew", "sulphur mildew"])(
  "the query %j finds the spray",
  (query) => {
    const spray = createSpray({
      plots: [{ ...MILL_FIELD, name: "Mühlfeld" }],
      lines: [{ product: SULPHUR, dosePerHa: 3 }],
      target: "Mildew",
    });
    expect(listMatches([spray, createSpray()], query)).toEqual([spray]);
  },
);

test.each(["winery", "981"])("the query %j finds the delivery", (query) => {
  const delivery = createDelivery({ receiver: "Winery B", noteNo: "0981" });
  expect(listMatches([delivery, createDelivery()], query)).toEqual([delivery]);
});
