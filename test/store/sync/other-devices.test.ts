import { findHarvestRestrictions } from "@/domain/harvest-restriction";
import { selectFarmBook } from "@/store/records/record-selectors";
import { createSeasonExport } from "@/store/sync/create-season-export";
import { selectFileProblems } from "@/store/sync/sync-slice";
import { createSpray, LOWER_MEADOW, MASTER_DATA, MILL_FIELD } from "@test/support/fixtures";
import { createFarmWithSentSpray, createSyncFarm, failRequests } from "@test/support/sync-farm";

const FILE_NAME = "records-Orchard.json";

async function createFarmWithTwoDevices() {
  const farm = await createFarmWithSentSpray();
  const tractor = await farm.addDevice("Tractor");
  await tractor.sendRecords();
  return { ...farm, tractor };
}

function listRestrictingSprayIds(device, plot) {
  const restrictions = findHarvestRestrictions(
    selectFarmBook(device.getState()),
    plot,
    "2026-08-15",
  );
  return restrictions.map(({ spray }) => spray.id);
}

test("a spray sent by one device restricts a delivery on the other", async () => {
  const { tractor, spray } = await createFarmWithTwoDevices();

  expect(listRestrictingSprayIds(tractor, LOWER_MEADOW)).toEqual([spray.id]);
});

test("the restriction holds if each device added the plot by hand before linking", async () => {
  const { addDevice } = createSyncFarm();
  const orchardPlot = { ...MILL_FIELD, id: "orchard-plot", source: "manual" } as const;
  const tractorPlot = { ...MILL_FIELD, id: "tractor-plot", source: "manual" } as const;
  const orchard = await addDevice("Orchard", { masterData: { plots: [orchardPlot] } });
  const tractor = await addDevice("Tractor", { masterData: { plots: [tractorPlot] } });
  const spray = await orchard.saveRecord(createSpray({ plots: [orchardPlot] }));

  await orchard.sendRecords();
  await tractor.sendRecords();

  expect(listRestrictingSprayIds(tractor, tractorPlot)).toEqual([spray.id]);
});

test("a device receives the master data of the others", async () => {
  const { addDevice } = await createFarmWithSentSpray();
  const tractor = await addDevice("Tractor", { masterData: {} });

  await tractor.sendRecords();

  expect(tractor.getState().masterData.items).toEqual(MASTER_DATA);
});

test("the records of other devices stay out of a device's file", async () => {
  const { directory } = await createFarmWithTwoDevices();

  expect(directory.readRecordIds("Tractor")).toEqual([]);
});

test.each([
  ["deleteFile", "missing"],
  ["truncateFile", "malformed"],
])("after %s the file is reported as %s and its records stay", async (operation, errorCode) => {
  const { directory, tractor, spray } = await createFarmWithTwoDevices();
  directory[operation](FILE_NAME);

  await tractor.sendRecords();

  expect(selectFileProblems(tractor.getState())).toEqual([{ fileName: FILE_NAME, errorCode }]);
  expect(directory.readExportedSprayIds()).toEqual([spray.id]);
});

test("a season export names each device and each unreadable file", async () => {
  const { directory, tractor } = await createFarmWithTwoDevices();
  directory.truncateFile(FILE_NAME);
  await tractor.sendRecords();
  const lastSendAt = tractor.services.getCurrentTime().toISOString();

  expect(createSeasonExport(tractor.getState(), tractor.services, 2026)).toMatchObject({
    devices: [
      { deviceLabel: "Tractor", lastSendAt },
      { deviceLabel: "Orchard", lastSendAt },
    ],
    unreadableFileNames: [FILE_NAME],
  });
});

test("a file that reverted to older content rolls nothing back", async () => {
  const { directory, orchard, tractor, spray } = await createFarmWithTwoDevices();
  const olderFile = directory.readDeviceFile();
  await orchard.deleteRecord(spray.id);
  const laterSpray = await orchard.saveRecord(createSpray());
  await orchard.sendRecords();
  await tractor.sendRecords();
  directory.writeDeviceFile(olderFile);

  await tractor.sendRecords();

  expect(tractor.listSprays()).toEqual([laterSpray]);
});

test.each([
  "records-Orchard (conflicted copy 2026-08-09).json",
  "records-Orchard.sync-conflict-20260809-190500-ABCDEFG.json",
  "records-Orchard-DESKTOP.json",
  "records-Orchard 2.json",
])("the conflict copy %s is ignored", async (copyName) => {
  const { directory, addDevice } = await createFarmWithSentSpray();
  directory.writeText(copyName, directory.readText(FILE_NAME));
  directory.deleteFile(FILE_NAME);
  const tractor = await addDevice("Tractor");

  await tractor.sendRecords();

  expect(tractor.listOtherLabels()).toEqual([]);
  expect(selectFileProblems(tractor.getState())).toEqual([]);
});

test("a failed download does not stop the device file, but keeps the season files", async () => {
  const { directory, addDevice, spray } = await createFarmWithSentSpray();
  const tractor = await addDevice("Tractor", { pendingRecords: [createSpray()] });
  failRequests(tractor.services.syncFolder, "read", FILE_NAME, "timeout");

  expect(await tractor.sendRecords()).toMatchObject({ result: "partial", sentCount: 1 });
  expect(directory.readExportedSprayIds()).toEqual([spray.id]);
});

test("another device's file of a newer version keeps the season files", async () => {
  const { directory, addDevice, spray } = await createFarmWithSentSpray();
  directory.writeText(FILE_NAME, '{"schemaVersion":2}');
  const tractor = await addDevice("Tractor", { pendingRecords: [createSpray()] });

  expect(await tractor.sendRecords()).toMatchObject({
    result: "partial",
    errorCode: "newerVersion",
  });
  expect(directory.readExportedSprayIds()).toEqual([spray.id]);
});
