import { getSeason } from "@/domain/local-date";
import { RECORD_TYPES } from "@/domain/record";
import { listHarvestClearances } from "@/domain/season-report/harvest-clearance";
import { deviceFileSchema } from "@/exchange/device-file/device-file";
import {
  createDeviceSeed,
  createSampleBook,
  createSampleFarm,
  generateFarm,
  type SampleFarm,
} from "@dev/sample-farm";
import { auditBook } from "@test/support/audit-book";

const DATES = [
  "2027-01-01",
  "2027-01-09",
  "2028-02-29",
  "2027-03-25",
  "2027-04-20",
  "2027-05-15",
  "2027-06-30",
  "2027-07-21",
  "2026-08-10",
  "2027-09-22",
  "2027-10-12",
  "2027-11-19",
  "2027-12-31",
];

function listRecords(farm: SampleFarm) {
  return farm.deviceFiles.flatMap((file) => Object.values(file.records));
}

function listSchemaIssues(farm: SampleFarm) {
  return farm.deviceFiles.flatMap((file) => deviceFileSchema.safeParse(file).error?.issues ?? []);
}

describe.each(DATES)("createSampleFarm on %s", (today) => {
  const farm = createSampleFarm(today);
  const book = createSampleBook(farm);

  test("has valid device files", () => {
    expect(listSchemaIssues(farm)).toEqual([]);
  });

  test("has no record after today", () => {
    expect(listRecords(farm).filter((record) => record.date > today)).toEqual([]);
  });

  test("has each record type in the current season", () => {
    const emptyTypes = RECORD_TYPES.filter(
      (type) => book.listRecords(type, getSeason(today)).length === 0,
    );

    expect(emptyTypes).toEqual([]);
  });

  test("has a waiting and a clear plot", () => {
    const statuses = listHarvestClearances(book, today).map((clearance) => clearance.status);

    expect(new Set(statuses)).toEqual(new Set(["waiting", "clear"]));
  });

  test("has three audit findings", () => {
    const kinds = auditBook(book, getSeason(today)).map((finding) => finding.kind);

    expect(kinds).toEqual(["certificateNo", "parcelNo", "stockShortfall"]);
  });
});

test("createSampleFarm returns an equal farm on every call", () => {
  expect(createSampleFarm("2026-08-10")).toEqual(createSampleFarm("2026-08-10"));
});

test("createDeviceSeed leaves the three newest records of this device pending", () => {
  const { pendingRecords } = createDeviceSeed(createSampleFarm("2026-08-10"));

  expect(pendingRecords?.map((record) => record.date)).toEqual([
    "2026-08-06",
    "2026-08-08",
    "2026-08-09",
  ]);
});

describe("generateFarm", () => {
  const options = { size: "typical", seed: 1, today: "2026-08-10", seasonCount: 1 } as const;

  test.each(DATES)("returns valid records up to %s", (today) => {
    const farm = generateFarm({ ...options, today });

    expect(listSchemaIssues(farm)).toEqual([]);
    expect(listRecords(farm).filter((record) => record.date > today)).toEqual([]);
  });

  test.each([
    ["typical", undefined, { plots: 20, products: 80, devices: 2, records: 3000 }],
    ["large", 1, { plots: 200, products: 800, devices: 5, records: 3000 }],
  ] as const)("sizes a %s farm with seasonCount %s", (size, seasonCount, expectedCounts) => {
    const farm = generateFarm({ ...options, size, seasonCount });

    expect({
      plots: farm.masterData.plots.length,
      products: farm.masterData.products.length,
      devices: farm.deviceFiles.length,
      records: listRecords(farm).length,
    }).toEqual(expectedCounts);
  });

  test("is determined by the seed", () => {
    expect(generateFarm(options)).toEqual(generateFarm(options));
    expect(generateFarm(options)).not.toEqual(generateFarm({ ...options, seed: 2 }));
  });
});
