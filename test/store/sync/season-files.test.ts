import { masterDataMerged } from "@/store/master-data/master-data-slice";
import { commitAction } from "@/store/persistence/transaction";
import { formClosed, formOpened } from "@/store/session-slice";
import { updateProfile, updateSettings } from "@/store/settings/settings-thunks";
import { refreshOtherDevices } from "@/store/sync/background-thunks";
import { restoreDevice } from "@/store/sync/device-thunks";
import { SEED_DIRECTORY_PATH } from "@dev/seed-device";
import { CAPTAN, createSpray, MASTER_DATA, SULPHUR } from "@test/support/fixtures";
import { openWorkbook } from "@test/support/season-output";
import {
  createFarmWithSentSpray,
  createSyncFarm,
  failRequests,
  measureSend,
  runDuringNextWrite,
} from "@test/support/sync-farm";

const SPREADSHEET = { format: "spreadsheet" } as const;

function storeProduct(device, product) {
  return device.dispatch(commitAction(masterDataMerged({ products: [product] })));
}

function createFarmWithThreeBooks() {
  return createFarmWithSentSpray({
    settings: SPREADSHEET,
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

test("a registration number that is added later reaches the season that used the product", async () => {
  const product = { ...SULPHUR, registrationNo: undefined };
  const { orchard, fileSystem } = await createFarmWithSentSpray({
    settings: SPREADSHEET,
    masterData: { ...MASTER_DATA, products: [CAPTAN, product] },
    pendingRecords: [
      createSpray({ date: "2024-06-01", lines: [{ product, dosePerHa: 3 }] }),
      createSpray(),
    ],
  });
  await storeProduct(orchard, { ...product, registrationNo: "12345", revision: 2 });

  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2024]);
  const { bytes } = fileSystem.files.get(`${SEED_DIRECTORY_PATH}/record-book-2024.xlsx`);
  expect(openWorkbook(bytes).readRows("Sprays").flat()).toContain("12345");
});

test("a new product causes no download or upload of a record book", async () => {
  const { orchard } = await createFarmWithThreeBooks();
  await storeProduct(orchard, { ...CAPTAN, id: "199", name: "New Fungicide" });

  expect(await measureSend(orchard)).toMatchObject({
    readNames: [],
    writtenNames: ["records-Orchard.json"],
  });
});

test("a device keeps the record books that another device wrote", async () => {
  const { addDevice } = await createFarmWithThreeBooks();
  const currentTime = new Date("2026-08-12T18:00:00");
  const tractor = await addDevice("Tractor", { settings: SPREADSHEET, currentTime });

  expect(await sendAndListRebuiltSeasons(tractor)).toEqual([]);
});

test("reverting another device's change rebuilds the record books that it wrote", async () => {
  const { orchard, addDevice } = await createFarmWithThreeBooks();
  const tractor = await addDevice("Tractor", { settings: SPREADSHEET });
  await storeProduct(tractor, { ...CAPTAN, waitingDays: 28, revision: 2 });
  await tractor.sendRecords();
  await storeProduct(orchard, { ...CAPTAN, revision: 3 });

  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2026, 2025, 2024]);
});

test("a device rebuilds another device's truncated record book", async () => {
  const { directory, addDevice } = await createFarmWithThreeBooks();
  directory.truncateFile("record-book-2025.xlsx");
  const tractor = await addDevice("Tractor", { settings: SPREADSHEET });

  expect(await sendAndListRebuiltSeasons(tractor)).toEqual([2025]);
});

test("a device rebuilds a record book that it cannot download", async () => {
  const { addDevice } = await createFarmWithThreeBooks();
  const tractor = await addDevice("Tractor", { settings: SPREADSHEET });
  failRequests(tractor.services.syncFolder, "read", "record-book-2025.xlsx", "locked");

  expect(await sendAndListRebuiltSeasons(tractor)).toEqual([2025]);
});

test("a form that opens during a send defers the remaining seasons", async () => {
  const { directory, orchard } = await createFarmWithThreeBooks();
  directory.deleteFile("record-book-2025.xlsx");
  directory.deleteFile("record-book-2026.xlsx");
  runDuringNextWrite(orchard, () => orchard.dispatch(formOpened()));

  expect(await sendAndListRebuiltSeasons(orchard)).toEqual([2026]);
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

test("a record that moves back leaves the season that another device exported meanwhile", async () => {
  const { directory, orchard, addDevice, spray } = await createFarmWithSentSpray();
  const earlierSpray = await orchard.saveRecord(createSpray({ date: "2025-06-01" }));
  await orchard.sendRecords();
  await orchard.saveRecord({ ...spray, date: "2025-08-01" });
  orchard.dispatch(formOpened());
  await orchard.sendRecords();
  await (await addDevice("Tractor")).sendRecords();
  await orchard.saveRecord(spray);
  orchard.dispatch(formClosed());

  await orchard.sendRecords();

  expect(directory.readExportedSprayIds(2025)).toEqual([earlierSpray.id]);
});

describe("a device rebuilds the season files that were built without its truncated file", () => {
  async function createFarmWithUnfetchedSpray() {
    const farm = await createFarmWithSentSpray();
    const tractorSpray = createSpray();
    const tractor = await farm.addDevice("Tractor", { pendingRecords: [tractorSpray] });
    await tractor.sendRecords();
    return { ...farm, tractor, tractorSpray };
  }

  test("if the file was truncated between two sends", async () => {
    const { directory, orchard, tractor, tractorSpray } = await createFarmWithUnfetchedSpray();
    directory.truncateFile("records-Tractor.json");
    await orchard.sendRecords();

    await tractor.sendRecords();

    expect(directory.readExportedSprayIds()).toContain(tractorSpray.id);
  });

  test("if the file was truncated during a send", async () => {
    const { directory, orchard, tractor, tractorSpray } = await createFarmWithUnfetchedSpray();
    directory.deleteFile("sprays-2026.csv");
    runDuringNextWrite(tractor, () => directory.truncateFile("records-Tractor.json"));
    await tractor.sendRecords();
    await orchard.sendRecords();

    await tractor.sendRecords();

    expect(directory.readExportedSprayIds()).toContain(tractorSpray.id);
  });
});
