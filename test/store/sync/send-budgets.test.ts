import { isDeviceFileName } from "@/exchange/device-file/device-label";
import { SyncFolderError } from "@/services/sync-folder";
import { createSpray } from "@test/support/fixtures";
import {
  createFarmWithSentSpray,
  interceptNextWrite,
  measureSend,
  restartDevice,
} from "@test/support/sync-farm";

const ONE_LISTING = { listCount: 1, readNames: [], writtenNames: [], writtenByteCount: 0 };

const SPREADSHEET = { format: "spreadsheet" } as const;

test("a send without changes makes one listing, also after a restart", async () => {
  const { orchard } = await createFarmWithSentSpray();
  orchard.services.setCurrentTime(new Date("2026-08-11T08:00:00"));

  expect(await measureSend(await restartDevice(orchard))).toEqual(ONE_LISTING);
});

test("two devices that alternate without changes make one listing each", async () => {
  const { orchard, addDevice } = await createFarmWithSentSpray();
  const tractor = await addDevice("Tractor", {
    pendingRecords: [createSpray()],
    languageTags: ["it-IT"],
  });
  await tractor.sendRecords();
  await orchard.sendRecords();

  for (const device of [tractor, orchard, tractor, orchard]) {
    expect(await measureSend(device)).toEqual(ONE_LISTING);
  }
});

test("sending one record takes three listings, two uploads and no download", async () => {
  const { orchard } = await createFarmWithSentSpray({ settings: SPREADSHEET });
  await orchard.saveRecord(createSpray());

  expect(await measureSend(orchard)).toMatchObject({
    listCount: 3,
    readNames: [],
    writtenNames: ["records-Orchard.json", "record-book-2026.xlsx"],
  });
});

test("a send with 300 sprays in the season uploads less than 300 KB", async () => {
  const pendingRecords = Array.from({ length: 299 }, () => createSpray());
  const { orchard } = await createFarmWithSentSpray({ settings: SPREADSHEET, pendingRecords });
  await orchard.saveRecord(createSpray());

  expect((await measureSend(orchard)).writtenByteCount).toBeLessThan(300_000);
});

test("only the device file that changed is downloaded", async () => {
  const { orchard, addDevice } = await createFarmWithSentSpray();
  const [tractor, cellar] = [await addDevice("Tractor"), await addDevice("Cellar")];
  for (const device of [tractor, cellar, orchard]) {
    await device.sendRecords();
  }
  await tractor.saveRecord(createSpray());
  await tractor.sendRecords();

  const { readNames } = await measureSend(orchard);

  expect(readNames.filter(isDeviceFileName)).toEqual(["records-Tractor.json"]);
});

test("an unreadable file and a conflict copy are downloaded only once", async () => {
  const { directory, orchard } = await createFarmWithSentSpray();
  directory.writeText("records-Tractor.json", "{");
  directory.writeText("records-Orchard 2.json", directory.readText("records-Orchard.json"));
  await orchard.sendRecords();

  expect(await measureSend(orchard)).toEqual(ONE_LISTING);
});

test("the retry after a lost reply uploads neither the device file nor an old season", async () => {
  const pendingRecords = [createSpray({ date: "2025-06-01" })];
  const { orchard } = await createFarmWithSentSpray({ settings: SPREADSHEET, pendingRecords });
  await orchard.saveRecord(createSpray());
  interceptNextWrite(orchard.services.syncFolder, async (performWrite) => {
    await performWrite();
    throw new SyncFolderError("timeout", "Simulated loss of the response");
  });
  await orchard.sendRecords();

  expect((await measureSend(orchard)).writtenNames).toEqual(["record-book-2026.xlsx"]);
});
