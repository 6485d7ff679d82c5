import { addHours } from "date-fns/addHours";
import { addSeconds } from "date-fns/addSeconds";

import { isDeviceFileName, matchesDeviceLabel } from "@/exchange/device-file/device-label";
import { renameDevice, restoreDevice } from "@/store/sync/device-thunks";
import { linkDirectory, listRestorableDevices, signInToProvider } from "@/store/sync/link-thunks";
import { selectConflictingDevice } from "@/store/sync/sync-selectors";
import { createFakeServices } from "@dev/fakes/fake-services";

import { createPurchase } from "../fixtures";
import { createSyncFarm, restartDevice, type DeviceDriver } from "../sync-farm";
import { INITIAL_LABELS } from "./commands";
import { sendWithFault } from "./send-with-fault";

/** Three real stores on one directory, and the reference model that their commands also update. */
export async function createSimulatedFarm() {
  const { fileSystem, directory, addDevice } = createSyncFarm();
  const devices = await Promise.all(INITIAL_LABELS.map((deviceLabel) => addDevice(deviceLabel)));
  /** The reference model: the last saved content of each record that was not deleted. */
  const expectedRecords = new Map<
    string,
    { deviceIndex: number; season: number; quantity: number }
  >();
  /** By file name, the first content that the file had. */
  const firstContents = new Map<string, string>();
  let uniqueNumber = 0;

  async function savePurchase({ deviceIndex, season }, id: string) {
    const quantity = ++uniqueNumber;
    await devices[deviceIndex].saveRecord(
      createPurchase({ id, quantity, date: `${season}-03-02` }),
    );
    expectedRecords.set(id, { deviceIndex, season, quantity });
  }

  function pickRecordId({ deviceIndex, itemIndex }) {
    const ids = [...expectedRecords.keys()].filter(
      (id) => expectedRecords.get(id).deviceIndex === deviceIndex,
    );
    return ids[itemIndex % ids.length];
  }

  function createReplacementServices({ services }: DeviceDriver) {
    return createFakeServices({ fileSystem, currentTime: services.getCurrentTime() });
  }

  /** Sends without faults. A label conflict is resolved with an unused label. */
  async function sendSuccessfully(device: DeviceDriver) {
    let run = await device.sendRecords();
    if (run.errorCode === "labelConflict") {
      await device.dispatch(renameDevice(`Phone ${++uniqueNumber}`));
      run = await device.sendRecords();
    }
    expect(run).toMatchObject({ result: "ok" });
  }

  const commandHandlers = {
    createRecord: (_device, command) => savePurchase(command, `record-${uniqueNumber}`),
    editRecord: async (_device, command) => {
      const id = pickRecordId(command);
      if (id !== undefined) {
        await savePurchase(command, id);
      }
    },
    deleteRecord: async (device, command) => {
      const id = pickRecordId(command);
      if (id !== undefined) {
        await device.deleteRecord(id);
        expectedRecords.delete(id);
      }
    },
    sendRecords: (device) => device.sendRecords(),
    sendWithFault: async (device, command) => {
      await sendWithFault(device, command.fault);
      if (command.fault.kind === "processExit") {
        await commandHandlers.restartApp(device, command);
      }
    },
    sendFromAllDevices: () => Promise.all(devices.map((device) => device.sendRecords())),
    changeDuringSend: async (device, command) => {
      const { syncFolder } = device.services;
      const { write } = syncFolder;
      syncFolder.write = async (filePath, bytes) => {
        syncFolder.write = write;
        await commandHandlers[command.isDeletion ? "deleteRecord" : "editRecord"](device, command);
        await write(filePath, bytes);
      };
      await device.sendRecords();
      syncFolder.write = write;
    },
    restartApp: async (device, { deviceIndex }) => {
      devices[deviceIndex] = await restartDevice(device);
    },
    shiftClock: ({ services }, { offsetHours }) =>
      services.setCurrentTime(addHours(services.getCurrentTime(), offsetHours)),
    renameDevice: (device, { deviceLabel }) => device.dispatch(renameDevice(deviceLabel)),
    restoreConflictingDevice: async (device) => {
      const conflictingDevice = selectConflictingDevice(device.getState());
      if (conflictingDevice !== undefined) {
        await device.dispatch(restoreDevice(conflictingDevice));
      }
    },
    /** A new installation restores the device's file in the link flow. */
    replaceDevice: async (device, { deviceIndex }) => {
      await sendSuccessfully(device);
      const { sync, settings } = device.getState();
      const replacement = await restartDevice({ services: createReplacementServices(device) });
      await replacement.dispatch(signInToProvider(replacement.services.syncProviders[0]));
      const restorableDevices = await replacement.dispatch(listRestorableDevices(sync.link));
      const restoredDevice = restorableDevices.find(({ fileName }) =>
        matchesDeviceLabel(fileName, settings.deviceLabel),
      );
      await replacement.dispatch(
        linkDirectory({ link: sync.link, format: settings.format, restoredDevice }),
      );
      devices[deviceIndex] = replacement;
    },
    /** A system backup moves the stored state, but not the deviceId, to a new phone. */
    cloneDevice: async (device, { deviceIndex }) => {
      const services = createReplacementServices(device);
      device.services.storage.values.forEach((value, key) =>
        services.storage.values.set(key, value),
      );
      await services.syncFolder.signIn();
      devices[deviceIndex] = await restartDevice({ services });
    },
    damageFile: (_device, { itemIndex, damage }) => {
      const fileNames = directory.listFileNames().filter(isDeviceFileName);
      const fileName = fileNames[itemIndex % fileNames.length];
      const damageHandlers = {
        truncate: () => directory.truncateFile(fileName),
        delete: () => directory.deleteFile(fileName),
        revert: () => directory.writeText(fileName, firstContents.get(fileName)),
        copy: () =>
          directory.writeText(fileName.replace(".json", "-PC.json"), firstContents.get(fileName)),
      };
      return fileName && damageHandlers[damage]();
    },
  };

  async function runCommand(command) {
    const device = devices[command.deviceIndex];
    device.services.setCurrentTime(addSeconds(device.services.getCurrentTime(), 1));
    await commandHandlers[command.type](device, command);
    for (const fileName of directory.listFileNames().filter((name) => !firstContents.has(name))) {
      firstContents.set(fileName, directory.readText(fileName));
    }
  }

  return { directory, devices, expectedRecords, runCommand, sendSuccessfully };
}
