import { MAX_DEVICE_FILE_BYTE_COUNT } from "@/exchange/device-file/device-file-codec";
import { SyncFolderError } from "@/services/sync-folder";
import { createSpray } from "@test/support/fixtures";
import {
  createFarmWithSentSpray,
  createSyncFarm,
  failRequests,
  interceptNextWrite,
  measureSend,
} from "@test/support/sync-farm";

const FILE_NAME = "records-Orchard.json";

function addRemoteRecords(directory, records) {
  const file = directory.readDeviceFile();
  directory.writeDeviceFile({ ...file, records: { ...file.records, ...records } });
}

test.each(["deleteFile", "truncateFile"])(
  "a send with an empty queue rewrites the file after %s",
  async (operation) => {
    const { directory, orchard, spray } = await createFarmWithSentSpray();
    directory[operation](FILE_NAME);

    await orchard.sendRecords();

    expect(directory.readRecordIds()).toEqual([spray.id]);
  },
);

test("a file that reverted to older content does not undo a deletion", async () => {
  const { directory, orchard, spray } = await createFarmWithSentSpray();
  const olderFile = directory.readDeviceFile();
  await orchard.deleteRecord(spray.id);
  await orchard.sendRecords();
  directory.writeDeviceFile(olderFile);

  await orchard.sendRecords();

  expect(directory.readRecordIds()).toEqual([]);
});

test("a record that only the remote file holds is added to the device", async () => {
  const { directory, orchard } = await createFarmWithSentSpray();
  const remoteSpray = createSpray();
  addRemoteRecords(directory, { [remoteSpray.id]: remoteSpray });

  await orchard.sendRecords();

  expect(orchard.getSyncState(remoteSpray.id)).toBe("sent");
});

test("a remote record survives although storing it failed once", async () => {
  const { directory, orchard } = await createFarmWithSentSpray();
  const remoteSpray = createSpray();
  addRemoteRecords(directory, { [remoteSpray.id]: remoteSpray });
  await orchard.saveRecord(createSpray());
  jest.spyOn(orchard.services.storage, "setItem").mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await orchard.sendRecords();
  await orchard.sendRecords();

  expect(directory.readRecordIds()).toContain(remoteSpray.id);
});

test("a file with one invalid record keeps its valid records", async () => {
  const { directory, orchard, spray } = await createFarmWithSentSpray();
  const remoteSpray = createSpray();
  addRemoteRecords(directory, {
    [spray.id]: { ...spray, lines: [] },
    [remoteSpray.id]: remoteSpray,
  });

  await orchard.sendRecords();

  expect(Object.values(directory.readDeviceFile().records)).toEqual([spray, remoteSpray]);
});

test("a file with an invalid record is copied before it is replaced", async () => {
  const { directory, orchard } = await createFarmWithSentSpray();
  addRemoteRecords(directory, { invalid: { id: "invalid" } });
  const invalidText = directory.readText(FILE_NAME);

  await orchard.sendRecords();

  const copyName = directory.listFileNames().find((name) => name.endsWith(".bak"));
  expect(directory.readText(copyName)).toBe(invalidText);
});

test("a truncated first upload is repaired by the next send", async () => {
  const { directory, addDevice } = createSyncFarm();
  const orchard = await addDevice();
  const spray = await orchard.saveRecord(createSpray());
  interceptNextWrite(orchard.services.syncFolder, async (performWrite) => {
    await performWrite();
    directory.truncateFile(FILE_NAME);
    throw new SyncFolderError("unreachable", "Simulated connection loss");
  });
  await orchard.sendRecords();

  await orchard.sendRecords();

  expect(directory.readRecordIds()).toEqual([spray.id]);
});

test("an unreadable file that this device never wrote is not replaced", async () => {
  const { directory, addDevice } = createSyncFarm();
  directory.writeText(FILE_NAME, '{"schemaVersion":1,"dev');
  const orchard = await addDevice();

  expect(await orchard.sendRecords()).toMatchObject({ errorCode: "labelConflict" });
  expect(directory.readText(FILE_NAME)).toBe('{"schemaVersion":1,"dev');
});

test("a newer schemaVersion stops the send", async () => {
  const { directory, orchard } = await createFarmWithSentSpray();
  directory.writeText(FILE_NAME, '{"schemaVersion":2}');

  expect(await orchard.sendRecords()).toMatchObject({ result: "error", errorCode: "newerVersion" });
  expect(directory.readText(FILE_NAME)).toBe('{"schemaVersion":2}');
});

test("a file above the size limit is neither downloaded nor replaced", async () => {
  const { fileSystem, orchard } = await createFarmWithSentSpray();
  fileSystem.writeFile(`/FarmRecords/${FILE_NAME}`, new Uint8Array(MAX_DEVICE_FILE_BYTE_COUNT + 1));

  expect(await measureSend(orchard)).toMatchObject({ readNames: [], writtenNames: [] });
  expect(orchard.getState().sync.failedRun.errorCode).toBe("tooLarge");
});

test("a changed file whose download fails is not replaced", async () => {
  const { directory, orchard } = await createFarmWithSentSpray();
  await orchard.saveRecord(createSpray());
  directory.writeDeviceFile(directory.readDeviceFile());
  failRequests(orchard.services.syncFolder, "read", FILE_NAME, "timeout");

  expect(await orchard.sendRecords()).toMatchObject({ result: "error", errorCode: "timeout" });
  expect(directory.readRecordIds()).toHaveLength(1);
});
