import type { RecordInput } from "@/domain/record";
import { splitPath } from "@/services/remote-path";
import { SyncFolderError, type SyncFolder, type SyncFolderErrorCode } from "@/services/sync-folder";
import { openAppStore } from "@/store/open-app-store";
import { selectFarmBook, selectSyncState } from "@/store/records/record-selectors";
import { deleteRecord, saveRecord } from "@/store/records/record-thunks";
import { sendRecords } from "@/store/sync/send-records";
import type { AppStore } from "@/store/types";
import type { FakeServices } from "@dev/fakes/fake-services";
import { createMemoryFileSystem } from "@dev/fakes/memory-file-system";

import { openExchangeDirectory } from "./exchange-directory";
import { createSpray } from "./fixtures";
import { createTestDevice, type TestDeviceOptions } from "./test-device";

/** An empty exchange directory and a factory for devices that are linked to it. */
export function createSyncFarm() {
  const fileSystem = createMemoryFileSystem();

  /** The format is "farmProgram", because CSV files are quick to build and to read. */
  async function addDevice(deviceLabel = "Orchard", options: TestDeviceOptions = {}) {
    const { services, store } = await createTestDevice({
      fileSystem,
      isLinked: true,
      ...options,
      settings: { deviceLabel, format: "farmProgram", ...options.settings },
    });
    return createDeviceDriver(services, store);
  }

  return { fileSystem, directory: openExchangeDirectory(fileSystem), addDevice };
}

/** A farm whose device "Orchard" has sent `spray`. */
export async function createFarmWithSentSpray(options: TestDeviceOptions = {}) {
  const farm = createSyncFarm();
  const spray = createSpray();
  const orchard = await farm.addDevice("Orchard", { pendingRecords: [spray], ...options });
  await orchard.sendRecords();
  return { ...farm, orchard, spray };
}

export function createDeviceDriver(services: FakeServices, store: AppStore) {
  return {
    services,
    store,
    dispatch: store.dispatch,
    getState: () => store.getState(),
    sendRecords: () => store.dispatch(sendRecords()),
    saveRecord: (input: RecordInput) => store.dispatch(saveRecord(input)),
    deleteRecord: (recordId: string) => store.dispatch(deleteRecord(recordId)),
    getSyncState: (recordId: string) => selectSyncState(store.getState(), recordId),
    listSprays: () => selectFarmBook(store.getState()).listRecords("spray", 2026),
    listOtherLabels: () => store.getState().otherDevices.map((device) => device.deviceLabel),
  };
}

export type DeviceDriver = ReturnType<typeof createDeviceDriver>;

export async function restartDevice({ services }: Pick<DeviceDriver, "services">) {
  return createDeviceDriver(services, await openAppStore(services));
}

/** Runs `handler` in place of the next write. Calling `performWrite` carries the write out. */
export function interceptNextWrite(
  syncFolder: SyncFolder,
  handler: (performWrite: () => Promise<void>) => Promise<unknown>,
) {
  const { write } = syncFolder;
  jest.spyOn(syncFolder, "write").mockImplementationOnce(async (filePath, bytes) => {
    await handler(() => write(filePath, bytes));
  });
}

/** Runs `action` after the next write has started and before it lands. */
export function runDuringNextWrite({ services }: DeviceDriver, action: () => unknown) {
  interceptNextWrite(services.syncFolder, async (performWrite) => {
    await action();
    await performWrite();
  });
}

/** Makes `method` fail for `fileName` until the returned spy is restored. */
export function failRequests(
  syncFolder: SyncFolder,
  method: "read" | "write",
  fileName: string,
  errorCode: SyncFolderErrorCode,
) {
  const performRequest = syncFolder[method];
  return jest.spyOn(syncFolder, method).mockImplementation(async (filePath, bytes) => {
    if (filePath.endsWith(fileName)) {
      throw new SyncFolderError(errorCode, `Simulated failure of ${method} ${filePath}`);
    }
    return performRequest(filePath, bytes);
  });
}

/** Sends and returns the requests that the send made. */
export async function measureSend(device: DeviceDriver) {
  const spies = (["list", "read", "write"] as const).map((method) =>
    jest.spyOn(device.services.syncFolder, method).mockClear(),
  );
  await device.sendRecords();
  const [listCalls, readCalls, writeCalls] = spies.map((spy) => spy.mock.calls);
  spies.forEach((spy) => spy.mockRestore());
  return {
    listCount: listCalls.length,
    readNames: readCalls.map(([filePath]) => splitPath(filePath).at(-1)),
    writtenNames: writeCalls.map(([filePath]) => splitPath(filePath).at(-1)),
    writtenByteCount: writeCalls.reduce((sum, [, bytes]) => sum + bytes.length, 0),
  };
}
