import { renameDevice, restoreDevice } from "@/store/sync/device-thunks";
import { selectConflictingDevice, selectFailedRun } from "@/store/sync/sync-selectors";
import { selectFileProblems } from "@/store/sync/sync-slice";
import { createFakeServices } from "@dev/fakes/fake-services";
import { createSpray } from "@test/support/fixtures";
import {
  createFarmWithSentSpray,
  failRequests,
  restartDevice,
  runDuringNextWrite,
} from "@test/support/sync-farm";

async function createFarmWithConflict() {
  const farm = await createFarmWithSentSpray();
  const newDevice = await farm.addDevice("Orchard");
  const newSpray = await newDevice.saveRecord(createSpray());
  await newDevice.sendRecords();
  return { ...farm, newDevice, newSpray };
}

function restoreConflictingDevice(device) {
  return device.dispatch(restoreDevice(selectConflictingDevice(device.getState())));
}

test.each(["Orchard", "ORCHARD"])(
  "a reinstallation labelled %s overwrites nothing and can restore",
  async (deviceLabel) => {
    const { fileSystem, addDevice } = await createFarmWithSentSpray();
    const filesBefore = new Map(fileSystem.files);
    const reinstalled = await addDevice("Phone-0001");
    await reinstalled.dispatch(renameDevice(deviceLabel));

    expect(await reinstalled.sendRecords()).toMatchObject({ errorCode: "labelConflict" });
    expect(fileSystem.files).toEqual(filesBefore);
    expect(selectConflictingDevice(reinstalled.getState()).fileName).toBe("records-Orchard.json");
  },
);

test("a system backup on a second phone causes a label conflict", async () => {
  const { fileSystem, orchard } = await createFarmWithSentSpray();
  const services = createFakeServices({ fileSystem });
  orchard.services.storage.values.forEach((value, key) => services.storage.values.set(key, value));
  await services.syncFolder.signIn();
  const clone = await restartDevice({ services });

  expect(await clone.sendRecords()).toMatchObject({ errorCode: "labelConflict" });
});

test("a restore merges the file's records with the local ones", async () => {
  const { directory, newDevice, newSpray, spray } = await createFarmWithConflict();

  await restoreConflictingDevice(newDevice);
  await newDevice.sendRecords();

  expect(directory.readRecordIds()).toEqual([newSpray.id, spray.id]);
  expect(newDevice.getSyncState(spray.id)).toBe("sent");
});

test("a record that the previous device sends after the restore is kept", async () => {
  const { directory, orchard, newDevice } = await createFarmWithConflict();
  await restoreConflictingDevice(newDevice);
  const lateSpray = await orchard.saveRecord(createSpray());
  await orchard.sendRecords();

  await newDevice.sendRecords();

  expect(directory.readRecordIds()).toContain(lateSpray.id);
});

test("the previous device gets a label conflict after a restore", async () => {
  const { orchard, newDevice } = await createFarmWithConflict();
  await restoreConflictingDevice(newDevice);
  await newDevice.sendRecords();

  expect(await orchard.sendRecords()).toMatchObject({ errorCode: "labelConflict" });
});

test("a restore permits one replacement of the file", async () => {
  const { orchard, newDevice } = await createFarmWithConflict();
  await restoreConflictingDevice(newDevice);
  await newDevice.sendRecords();
  await orchard.sendRecords();
  await restoreConflictingDevice(orchard);
  await orchard.sendRecords();

  expect(await newDevice.sendRecords()).toMatchObject({ errorCode: "labelConflict" });
});

test("a third device sees a restored device once", async () => {
  const { addDevice, newDevice } = await createFarmWithConflict();
  const tractor = await addDevice("Tractor");
  await tractor.sendRecords();
  await restoreConflictingDevice(newDevice);
  await newDevice.sendRecords();

  await tractor.sendRecords();

  expect(tractor.listOtherLabels()).toEqual(["Orchard"]);
  expect(selectFileProblems(tractor.getState())).toEqual([]);
});

test("a device whose file vanished can be restored from the cache", async () => {
  const { directory, addDevice, spray } = await createFarmWithSentSpray();
  const tractor = await addDevice("Tractor");
  await tractor.sendRecords();
  directory.deleteFile("records-Orchard.json");

  await tractor.dispatch(restoreDevice(tractor.getState().otherDevices[0]));
  await tractor.sendRecords();

  expect(directory.readRecordIds("Orchard")).toEqual([spray.id]);
});

test("another label resolves a conflict", async () => {
  const { directory, newDevice, newSpray, spray } = await createFarmWithConflict();

  await newDevice.dispatch(renameDevice("Tractor"));
  expect(selectFailedRun(newDevice.getState())).toBeUndefined();

  await newDevice.sendRecords();
  expect(directory.readRecordIds("Orchard")).toEqual([spray.id]);
  expect(directory.readRecordIds("Tractor")).toEqual([newSpray.id]);
});

test("a rename moves the records and leaves renamedTo in the old file", async () => {
  const { directory, orchard, spray } = await createFarmWithSentSpray();
  await orchard.dispatch(renameDevice("Cellar"));

  await orchard.sendRecords();

  expect(directory.readRecordIds("Cellar")).toEqual([spray.id]);
  expect(directory.readRecordIds("Orchard")).toEqual([]);
  expect(directory.readDeviceFile("Orchard").renamedTo).toBe("Cellar");
});

test("the old file keeps its records while the new one cannot be written", async () => {
  const { directory, orchard, spray } = await createFarmWithSentSpray();
  await orchard.dispatch(renameDevice("Cellar"));
  failRequests(orchard.services.syncFolder, "write", "records-Cellar.json", "quotaExceeded");

  await orchard.sendRecords();

  expect(directory.readRecordIds("Orchard")).toEqual([spray.id]);
});

test("a rename during a send takes effect with the next send", async () => {
  const { orchard, addDevice } = await createFarmWithSentSpray();
  const tractor = await addDevice("Tractor");
  await orchard.saveRecord(createSpray());
  runDuringNextWrite(orchard, () => orchard.dispatch(renameDevice("Cellar")));

  for (const device of [orchard, tractor, orchard, tractor]) {
    await device.sendRecords();
  }

  expect(tractor.listOtherLabels()).toEqual(["Cellar"]);
});

test("a label that a rename released is available to another device", async () => {
  const { orchard, newDevice } = await createFarmWithConflict();
  await orchard.dispatch(renameDevice("Cellar"));
  await orchard.sendRecords();

  expect(await newDevice.sendRecords()).toMatchObject({ result: "ok", sentCount: 1 });
});

test("renameDevice rejects a label that is a path", async () => {
  const { orchard } = await createFarmWithSentSpray();

  await expect(orchard.dispatch(renameDevice("../Cellar"))).rejects.toThrow("not valid");
});
