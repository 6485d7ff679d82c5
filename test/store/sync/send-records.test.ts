import { SyncFolderError } from "@/services/sync-folder";
import { selectUnsentCount } from "@/store/records/queue-selectors";
import { selectFailedRun } from "@/store/sync/sync-selectors";
import { createSpray } from "@test/support/fixtures";
import {
  createFarmWithSentSpray,
  createSyncFarm,
  interceptNextWrite,
  restartDevice,
  runDuringNextWrite,
} from "@test/support/sync-farm";

test("sending 3 records and then 1 more leaves 4 in the device file", async () => {
  const { directory, addDevice } = createSyncFarm();
  const orchard = await addDevice("Orchard", {
    pendingRecords: [createSpray(), createSpray(), createSpray()],
  });
  await orchard.sendRecords();
  await orchard.saveRecord(createSpray());

  expect(await orchard.sendRecords()).toMatchObject({ result: "ok", sentCount: 1 });
  expect(directory.readRecordIds()).toHaveLength(4);
});

test("a write that lands but times out leaves each record once after two retries", async () => {
  const { directory, orchard, spray } = await createFarmWithSentSpray();
  const secondSpray = await orchard.saveRecord(createSpray());
  interceptNextWrite(orchard.services.syncFolder, async (performWrite) => {
    await performWrite();
    throw new SyncFolderError("timeout", "Simulated loss of the response");
  });
  await orchard.sendRecords();
  expect(orchard.getSyncState(secondSpray.id)).toBe("failed");

  await orchard.sendRecords();
  await orchard.sendRecords();

  expect(orchard.getSyncState(secondSpray.id)).toBe("sent");
  expect(directory.readExportedSprayIds()).toEqual([spray.id, secondSpray.id]);
});

test("a deletion and an edit are in the device file after each later send", async () => {
  const { directory, orchard, spray: deletedSpray } = await createFarmWithSentSpray();
  const editedSpray = await orchard.saveRecord(createSpray());
  await orchard.sendRecords();
  await orchard.deleteRecord(deletedSpray.id);
  await orchard.saveRecord({ ...editedSpray, target: "Mildew" });

  for (let sendIndex = 0; sendIndex < 2; sendIndex += 1) {
    await orchard.sendRecords();
    const { records, tombstones } = directory.readDeviceFile();
    expect(Object.values(records)).toMatchObject([{ id: editedSpray.id, target: "Mildew" }]);
    expect(Object.keys(tombstones)).toEqual([deletedSpray.id]);
  }
});

test("a record that is edited during a send is not marked as sent", async () => {
  const orchard = await createSyncFarm().addDevice();
  const spray = await orchard.saveRecord(createSpray());
  runDuringNextWrite(orchard, () => orchard.saveRecord({ ...spray, target: "Mildew" }));

  await orchard.sendRecords();

  expect(orchard.getSyncState(spray.id)).toBe("pending");
});

test("a record that is deleted during a send is gone everywhere after the next send", async () => {
  const { directory, addDevice } = createSyncFarm();
  const orchard = await addDevice();
  const spray = await orchard.saveRecord(createSpray());
  runDuringNextWrite(orchard, () => orchard.deleteRecord(spray.id));
  await orchard.sendRecords();

  expect(await orchard.sendRecords()).toMatchObject({ sentCount: 1 });
  expect(orchard.listSprays()).toEqual([]);
  expect(directory.readExportedSprayIds()).toEqual([]);
});

test("a deletion whose send failed does not bring the record back", async () => {
  const { directory, orchard, spray } = await createFarmWithSentSpray();
  await orchard.deleteRecord(spray.id);
  orchard.services.faults.setActive("timeout", true);
  await orchard.sendRecords();
  orchard.services.faults.setActive("timeout", false);

  await orchard.sendRecords();

  expect(orchard.listSprays()).toEqual([]);
  expect(directory.readRecordIds()).toEqual([]);
});

test.each([
  "unreachable",
  "timeout",
  "unauthorized",
  "quotaExceeded",
  "locked",
  "unexpectedResponse",
] as const)(
  "a write that fails with %s keeps the queue and the error across a restart",
  async (errorCode) => {
    const orchard = await createSyncFarm().addDevice();
    const spray = await orchard.saveRecord(createSpray());
    jest
      .spyOn(orchard.services.syncFolder, "write")
      .mockRejectedValue(new SyncFolderError(errorCode, "Simulated failure"));
    await orchard.sendRecords();

    const restarted = await restartDevice(orchard);

    expect(restarted.getSyncState(spray.id)).toBe("failed");
    expect(selectFailedRun(restarted.getState())).toMatchObject({ result: "error", errorCode });
  },
);

test("a deletion is queued if the process ended after the record was uploaded", async () => {
  const orchard = await createSyncFarm().addDevice();
  const spray = await orchard.saveRecord(createSpray());
  await new Promise((resolve) => {
    interceptNextWrite(orchard.services.syncFolder, async (performWrite) => {
      resolve(await performWrite());
      await new Promise(() => undefined);
    });
    void orchard.sendRecords();
  });

  const restarted = await restartDevice(orchard);
  await restarted.deleteRecord(spray.id);

  expect(selectUnsentCount(restarted.getState())).toBe(1);
});

test("two sends that start together run one after the other", async () => {
  const orchard = await createSyncFarm().addDevice("Orchard", { pendingRecords: [createSpray()] });

  const runs = await Promise.all([orchard.sendRecords(), orchard.sendRecords()]);

  expect(runs).toMatchObject([{ sentCount: 1 }, { sentCount: 0 }]);
});

test("a send on an unlinked device leaves its records pending", async () => {
  const orchard = await createSyncFarm().addDevice("Orchard", { isLinked: false });
  const spray = await orchard.saveRecord(createSpray());

  expect(await orchard.sendRecords()).toBeUndefined();
  expect(orchard.getSyncState(spray.id)).toBe("pending");
});

test("a send with full storage still writes the device file and the season files", async () => {
  const { directory, addDevice } = createSyncFarm();
  const orchard = await addDevice();
  const spray = await orchard.saveRecord(createSpray());
  orchard.services.faults.setActive("fullStorage", true);

  await orchard.sendRecords();

  expect(directory.readRecordIds()).toEqual([spray.id]);
  expect(directory.readExportedSprayIds()).toEqual([spray.id]);
  expect(selectFailedRun(orchard.getState())).toMatchObject({
    result: "partial",
    errorCode: "storageFull",
  });
});
