import { openRecordBook } from "@test/support/season-output";

/** Returns each row as "label: value". */
async function readCoverLines(options: Parameters<typeof openRecordBook>[1]) {
  const workbook = await openRecordBook([], options);
  return workbook.readRows("Cover").map((row) => row.filter(Boolean).join(": "));
}

test("the cover identifies the farm and the season", async () => {
  const profile = { name: "Field & Vine", farmNo: "04217", address: "Orchard Lane 4" };

  expect(await readCoverLines({ profile })).toEqual(
    expect.arrayContaining([
      "Record book 2026",
      "Name: Field & Vine",
      "Farm number: 04217",
      "Address: Orchard Lane 4",
    ]),
  );
});

test("the cover lists each device's last send in local time", async () => {
  const devices = [
    { deviceLabel: "Orchard" },
    { deviceLabel: "Tractor", lastSendAt: new Date("2026-08-09T19:05:00").toISOString() },
  ];

  expect(await readCoverLines({ devices })).toEqual(
    expect.arrayContaining(["Orchard: Not sent yet", "Tractor: 09/08/2026 19:05"]),
  );
});

test("the cover names an unreadable device file", async () => {
  const lines = await readCoverLines({ unreadableFileNames: ["records-Tractor.json"] });

  expect(lines).toContainEqual(expect.stringContaining("records-Tractor.json could not be read"));
});

test.each([
  [false, "Spray date + waiting days"],
  [true, "Spray date + waiting days + 1 extra day"],
])(
  "the cover states the waiting rule for hasExtraWaitingDay %s",
  async (hasExtraWaitingDay, expectedRule) => {
    const lines = await readCoverLines({ profile: { hasExtraWaitingDay } });

    expect(lines).toContain(`Earliest harvest date: ${expectedRule}`);
  },
);
