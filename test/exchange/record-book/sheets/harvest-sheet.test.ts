import { MAX_TEXT_LENGTH } from "@/domain/limits";
import type { FarmRecord } from "@/domain/record";
import { createDelivery, createSpray } from "@test/support/fixtures";
import { openRecordBook, PESTICIDE_WITHOUT_WAITING_DAYS } from "@test/support/season-output";

const UNKNOWN_LINES = [{ product: PESTICIDE_WITHOUT_WAITING_DAYS, dosePerHa: 1 }];

async function readFirstDelivery(records: FarmRecord[]) {
  const workbook = await openRecordBook(records);
  return workbook.readTable("Harvest")[0];
}

test("a row traces a delivery from its plot to its receiver", async () => {
  const row = await readFirstDelivery([
    createDelivery({ containers: 9, quality: "I", brix: 12.5 }),
  ]);

  expect(row).toMatchObject({
    Date: "08/08/2026",
    Plot: "Lower Meadow",
    Variety: "Gala",
    "Delivery note": "0457",
    Receiver: "Coop A",
    "Gross kg": "2860",
    Containers: "9",
    Quality: "I",
    "°Brix": "12.5",
  });
});

test("a delivery inside a waiting period is marked in words", async () => {
  const row = await readFirstDelivery([createSpray(), createDelivery({ date: "2026-08-21" })]);

  expect(row["Waiting period"]).toBe(
    "Inside the waiting period: Captan 80 WG sprayed 01/08/2026, no harvest before 22/08/2026",
  );
});

test("a delivery on the earliest harvest date is clear", async () => {
  const row = await readFirstDelivery([createSpray(), createDelivery({ date: "2026-08-22" })]);

  expect(row["Waiting period"]).toBe("Clear to harvest");
});

test("a delivery after a spray without waiting days is marked unknown", async () => {
  const row = await readFirstDelivery([createSpray({ lines: UNKNOWN_LINES }), createDelivery()]);

  expect(row["Waiting period"]).toBe("Waiting period unknown: New Fungicide sprayed 01/08/2026");
});

test("a running period takes precedence over a later unknown one", async () => {
  const laterSpray = createSpray({ date: "2026-08-08", lines: UNKNOWN_LINES });

  const row = await readFirstDelivery([createSpray(), laterSpray, createDelivery()]);

  expect(row["Waiting period"]).toMatch(/^Inside the waiting period/);
});

test("a remark of maximum length is printed in full as a footnote", async () => {
  const remark = "Hail damage. ".repeat(200).slice(0, MAX_TEXT_LENGTH);

  const workbook = await openRecordBook([createDelivery({ remark })]);

  expect(workbook.readTable("Harvest")[0].Note).toMatch(/^Hail damage\..*\n… \[1\]$/);
  expect(workbook.readRows("Harvest").at(-1)?.filter(Boolean)).toEqual(["[1]", remark]);
});
