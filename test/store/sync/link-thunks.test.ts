import {
  linkDirectory,
  listRestorableDevices,
  signInToProvider,
  unlinkDirectory,
} from "@/store/sync/link-thunks";
import { selectFailedRun } from "@/store/sync/sync-selectors";
import { selectSyncLink } from "@/store/sync/sync-slice";
import { MEMORY_PROVIDER_ID } from "@dev/fakes/memory-provider";
import { SEED_DIRECTORY_PATH } from "@dev/seed-device";
import { openExchangeDirectory } from "@test/support/exchange-directory";
import { createOtherDeviceFile, createSpray } from "@test/support/fixtures";
import {
  createFarmWithSentSpray,
  restartDevice,
  runDuringNextWrite,
} from "@test/support/sync-farm";

const LINK = { providerId: MEMORY_PROVIDER_ID, directoryPath: SEED_DIRECTORY_PATH };
const OTHER_LINK = { ...LINK, directoryPath: "/Other" };
const format = "farmProgram";

async function createFarmWithCachedDevice() {
  const farm = await createFarmWithSentSpray();
  farm.directory.writeDeviceFile(createOtherDeviceFile([createSpray()]));
  await farm.orchard.sendRecords();
  return farm;
}

function signInDevice(device) {
  return device.dispatch(
    signInToProvider(device.services.syncProviders[0], { username: "grower" }),
  );
}

test("unlinking removes the credentials", async () => {
  const { orchard } = await createFarmWithSentSpray();
  await signInDevice(orchard);

  await orchard.dispatch(unlinkDirectory());

  expect(await orchard.services.credentialStorage.getAllKeys()).toEqual(["espalier.deviceId"]);
});

test("unlinking keeps the records of all devices", async () => {
  const { orchard } = await createFarmWithCachedDevice();

  await orchard.dispatch(unlinkDirectory());

  expect((await restartDevice(orchard)).listSprays()).toHaveLength(2);
});

test("unlinking during a send waits until the send has finished", async () => {
  const { orchard } = await createFarmWithSentSpray();
  await orchard.saveRecord(createSpray());
  let unlinking;
  runDuringNextWrite(orchard, () => {
    unlinking = orchard.dispatch(unlinkDirectory());
  });

  expect(await orchard.sendRecords()).toMatchObject({ result: "ok" });
  await unlinking;
  expect(selectSyncLink(orchard.getState())).toBeUndefined();
});

test("linking the same directory again keeps the cache of a vanished file", async () => {
  const { directory, orchard } = await createFarmWithCachedDevice();
  await orchard.dispatch(unlinkDirectory());
  directory.deleteFile("records-Tractor.json");

  await signInDevice(orchard);
  await orchard.dispatch(linkDirectory({ link: LINK, format }));

  expect(orchard.listOtherLabels()).toEqual(["Tractor"]);
});

test("a new directory receives this device's sent records and no other device's", async () => {
  const { fileSystem, orchard, spray } = await createFarmWithCachedDevice();

  await orchard.dispatch(linkDirectory({ link: OTHER_LINK, format }));
  await orchard.sendRecords();

  const newDirectory = openExchangeDirectory(fileSystem, OTHER_LINK.directoryPath);
  expect(newDirectory.readRecordIds()).toEqual([spray.id]);
  expect(newDirectory.readExportedSprayIds()).toEqual([spray.id]);
});

test("reconnecting to the same account keeps the link and resolves the error", async () => {
  const { orchard } = await createFarmWithCachedDevice();
  orchard.services.faults.setActive("expiredSignIn", true);
  await orchard.sendRecords();

  await signInDevice(orchard);

  expect(selectSyncLink(orchard.getState())).toEqual(LINK);
  expect(selectFailedRun(orchard.getState())).toBeUndefined();
});

test("another account with the same directory path is a new destination", async () => {
  const { fileSystem, directory, orchard } = await createFarmWithCachedDevice();
  fileSystem.files.clear();
  directory.writeDeviceFile(createOtherDeviceFile([], { deviceId: "other-farm-device-id" }));

  await signInDevice(orchard);
  expect(selectSyncLink(orchard.getState())).toBeUndefined();

  await orchard.dispatch(linkDirectory({ link: LINK, format }));
  expect(orchard.listOtherLabels()).toEqual([]);
});

test("a device that already has a file in the directory is offered no restore", async () => {
  const { orchard } = await createFarmWithCachedDevice();

  expect(await orchard.dispatch(listRestorableDevices(LINK))).toEqual([]);
});

test("a reinstallation whose keychain survived is offered its previous file", async () => {
  const { orchard } = await createFarmWithSentSpray();
  orchard.services.storage.values.clear();
  const reinstalled = await restartDevice(orchard);

  await signInDevice(reinstalled);

  expect(await reinstalled.dispatch(listRestorableDevices(LINK))).toMatchObject([
    { deviceLabel: "Orchard" },
  ]);
});
