import { masterDataMerged } from "@/store/master-data/master-data-slice";
import { commitAction } from "@/store/persistence/transaction";
import { updateProfile, updateSettings } from "@/store/settings/settings-thunks";
import { refreshOtherDevices } from "@/store/sync/background-thunks";
import { restoreDevice } from "@/store/sync/device-thunks";
import { CAPTAN, createSpray } from "@test/support/fixtures";
import {
  createFarmWithSentSpray,
  createSyncFarm,
  failRequests,
  measureSend,
  runDuringNextWrite,
} from "@test/support/sync-farm";

function createFarmWithThreeBooks() {
  return createFarmWithSentSpray({
    settings: { format: "spreadsheet" },
    pendingRecords: [2024, 2025, 2026].map((season) => createSpray({ date: `${season}-06-01` })),
  });
}

async function sendAndListRebuiltSeasons(device) {
  const { writtenNames } = await measureSend(device);
  return writtenNames.flatMap((name) => /^record-book-(\d+)/.exec(name)?.[1] ?? []).map(Number);
}

test("a new record rebuilds its season and the later ones, newest first", async () => {
  const { orchard } = await createFarmWithThreeBooks();
  await orchard.saveRecord(createSpray({ date: "2025-12-20" }));

  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2026, 2025]);
});

test("another device's send rebuilds only the season that it changed", async () => {
  const { orchard, addDevice } = await createFarmWithThreeBooks();
  const tractor = await addDevice("Tractor", { pendingRecords: [createSpray()] });
  await tractor.sendRecords();

  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2026]);
});

test.each([
  ["profile", updateProfile({ name: "Linden Farm" })],
  [
    "product",
    commitAction(masterDataMerged({ products: [{ ...CAPTAN, waitingDays: 28, revision: 2 }] })),
  ],
])("a changed %s rebuilds every season", async (_name, thunk) => {
  const { orchard } = await createFarmWithThreeBooks();
  await orchard.dispatch(thunk);

  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2026, 2025, 2024]);
});

test("a deleted record book is rebuilt", async () => {
  const { directory, orchard } = await createFarmWithThreeBooks();
  directory.deleteFile("record-book-2024.xlsx");

  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2024]);
});

test("a change of the exchange format writes the files of the new format", async () => {
  const { orchard } = await createFarmWithSentSpray();
  await orchard.dispatch(updateSettings({ format: "spreadsheet" }));

  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2026]);
});

test("a season whose last record moved to another season is rewritten empty", async () => {
  const { directory, orchard, spray } = await createFarmWithSentSpray();
  await orchard.saveRecord({ ...spray, date: "2025-08-01" });

  await orchard.sendRecords();

  expect(directory.readExportedSprayIds(2026)).toEqual([]);
  expect(directory.readExportedSprayIds(2025)).toEqual([spray.id]);
});

test("a season that only the previous phone wrote is emptied after a restore", async () => {
  const { directory, addDevice, spray } = await createFarmWithSentSpray();
  const newDevice = await addDevice("Phone-0001");
  await newDevice.dispatch(refreshOtherDevices());
  await newDevice.dispatch(restoreDevice(newDevice.getState().otherDevices[0]));
  await newDevice.saveRecord({ ...spray, date: "2025-08-01" });

  await newDevice.sendRecords();

  expect(directory.readExportedSprayIds(2026)).toEqual([]);
});

test("a season whose only record was deleted before any send gets no files", async () => {
  const { directory, addDevice } = createSyncFarm();
  const orchard = await addDevice();
  const spray = await orchard.saveRecord(createSpray());
  await orchard.deleteRecord(spray.id);

  await orchard.sendRecords();

  expect(directory.listFileNames()).toEqual(["records-Orchard.json"]);
});

test("a locked record book makes the run partial, and the next send writes it", async () => {
  const { orchard } = await createFarmWithThreeBooks();
  const spray = await orchard.saveRecord(createSpray());
  const writeSpy = failRequests(
    orchard.services.syncFolder,
    "write",
    "record-book-2026.xlsx",
    "locked",
  );

  expect(await orchard.sendRecords()).toMatchObject({ result: "partial", errorCode: "locked" });
  expect(orchard.getSyncState(spray.id)).toBe("sent");

  writeSpy.mockRestore();
  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2026]);
});

test("a send that overlaps with another device's leaves both devices' records", async () => {
  const { directory, addDevice } = createSyncFarm();
  const sprays = [createSpray(), createSpray()];
  const orchard = await addDevice("Orchard", { pendingRecords: [sprays[0]] });
  const tractor = await addDevice("Tractor", { pendingRecords: [sprays[1]] });
  runDuringNextWrite(orchard, () => tractor.sendRecords());

  await orchard.sendRecords();

  expect(directory.readExportedSprayIds()).toEqual(sprays.map(({ id }) => id));
});

test("season files that were built while a device's file was damaged are rebuilt by its next send", async () => {
  const { directory, orchard, addDevice, spray } = await createFarmWithSentSpray();
  directory.truncateFile("records-Orchard.json");
  const tractor = await addDevice("Tractor", { pendingRecords: [createSpray()] });
  await tractor.sendRecords();

  await orchard.sendRecords();

  expect(directory.readExportedSprayIds()).toContain(spray.id);
});
