import { SyncFolderError } from "@/services/sync-folder";

import type { DeviceDriver } from "../sync-farm";

type SendFault = { readonly kind: string; readonly operationIndex: number };

/** After "processExit" no request and no storage write succeeds, so the caller restarts the device. */
export async function sendWithFault(device: DeviceDriver, { kind, operationIndex }: SendFault) {
  const { syncFolder, storage } = device.services;
  const { list, read, write } = syncFolder;
  const { setItem } = storage;
  let operationCount = 0;

  function checkFault(kinds: readonly string[], { isPermanent }: { isPermanent: boolean }) {
    if (!kinds.includes(kind)) {
      return false;
    }
    operationCount += 1;
    return isPermanent ? operationCount > operationIndex : operationCount === operationIndex + 1;
  }

  function addConnectionFault(performRequest) {
    return async (...parameters) => {
      if (checkFault(["connectionLoss", "processExit"], { isPermanent: true })) {
        throw new SyncFolderError("unreachable", `Simulated ${kind}`);
      }
      return performRequest(...parameters);
    };
  }

  async function writeWithFault(filePath: string, bytes: Uint8Array) {
    if (!checkFault(["lostReply", "truncatedWrite"], { isPermanent: false })) {
      return write(filePath, bytes);
    }
    await write(filePath, kind === "truncatedWrite" ? bytes.slice(0, bytes.length / 2) : bytes);
    throw new SyncFolderError("timeout", `Simulated ${kind}`);
  }

  async function setItemWithFault(key: string, value: string) {
    if (
      checkFault(["fullStorage", "processExit"], { isPermanent: true }) ||
      checkFault(["storageError"], { isPermanent: false })
    ) {
      throw new Error(`Simulated ${kind}`);
    }
    return setItem(key, value);
  }

  Object.assign(syncFolder, {
    list: addConnectionFault(list),
    read: addConnectionFault(read),
    write: addConnectionFault(writeWithFault),
  });
  Object.assign(storage, { setItem: setItemWithFault });
  await device.sendRecords();
  Object.assign(syncFolder, { list, read, write });
  Object.assign(storage, { setItem });
}
