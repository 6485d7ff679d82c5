import {
  MAX_DEVICE_FILE_BYTE_COUNT,
  parseDeviceFile,
} from "@/exchange/device-file/device-file-codec";
import { createBackup, readBackup, restoreBackup } from "@/store/sync/backup-thunks";
import { createSpray, MASTER_DATA } from "@test/support/fixtures";
import { createSyncFarm } from "@test/support/sync-farm";

async function createUnlinkedDeviceWithBackup() {
  const orchard = await createSyncFarm().addDevice("Orchard", {
    isLinked: false,
    profile: { name: "Linden Farm" },
  });
  const spray = await orchard.saveRecord(createSpray());
  const { bytes } = await orchard.dispatch(createBackup());
  return { orchard, spray, backup: parseDeviceFile(bytes).file };
}

test("a backup carries records, master data and the profile to an empty device", async () => {
  const { spray, backup } = await createUnlinkedDeviceWithBackup();
  const newDevice = await createSyncFarm().addDevice("Tractor", {
    isLinked: false,
    masterData: {},
  });

  await newDevice.dispatch(restoreBackup(backup));

  expect(newDevice.listSprays()).toEqual([spray]);
  expect(newDevice.getSyncState(spray.id)).toBe("pending");
  expect(newDevice.getState()).toMatchObject({
    masterData: { items: MASTER_DATA },
    profile: { name: "Linden Farm" },
  });
});

test("an old backup does not undo a later edit", async () => {
  const { orchard, spray, backup } = await createUnlinkedDeviceWithBackup();
  await orchard.saveRecord({ ...spray, target: "Mildew" });

  await orchard.dispatch(restoreBackup(backup));

  expect(orchard.listSprays()).toMatchObject([{ target: "Mildew" }]);
});

test("an old backup does not undo a later deletion", async () => {
  const { orchard, spray, backup } = await createUnlinkedDeviceWithBackup();
  await orchard.deleteRecord(spray.id);

  await orchard.dispatch(restoreBackup(backup));

  expect(orchard.listSprays()).toEqual([]);
});

test("readBackup rejects an oversize file without reading it", async () => {
  const readBytes = jest.fn();

  const result = await readBackup({
    fileName: "video.mp4",
    byteCount: MAX_DEVICE_FILE_BYTE_COUNT + 1,
    readBytes,
  });

  expect(result).toEqual({ isValid: false, errorCode: "tooLarge" });
  expect(readBytes).not.toHaveBeenCalled();
});
