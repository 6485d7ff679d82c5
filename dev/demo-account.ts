import { strFromU8, strToU8 } from "fflate";

import type { MasterData } from "@/domain/master-data";
import type { DeviceFile } from "@/exchange/device-file/device-file";
import { serializeDeviceFile } from "@/exchange/device-file/device-file-codec";
import { getDeviceFileName } from "@/exchange/device-file/device-label";
import { buildMasterDataWorkbook } from "@/exchange/master-data-workbook/build-master-data-workbook";
import type { KeyValueStorage } from "@/services/app-services";
import { joinPath } from "@/services/remote-path";

import { createMemoryFileSystem, type MemoryFileSystem } from "./fakes/memory-file-system";
import { SEED_DIRECTORY_PATH } from "./seed-device";

const KEY_PREFIX = "dev:file:";

/** Larger files stay in memory only, because Android cannot read them back. */
const MAX_MIRRORED_BYTE_COUNT = 500_000;

type MirroredFile = { readonly version: string; readonly latin1Text: string };

/** Returns the files of the in-memory provider, mirrored to `storage` so that they survive a reload. */
export async function openDemoFileSystem(storage: KeyValueStorage): Promise<MemoryFileSystem> {
  const fileSystem = createMemoryFileSystem((filePath, { bytes, version }) => {
    if (bytes.length > MAX_MIRRORED_BYTE_COUNT) {
      void storage.removeItem(KEY_PREFIX + filePath);
    } else {
      const file: MirroredFile = { version, latin1Text: strFromU8(bytes, true) };
      void storage.setItem(KEY_PREFIX + filePath, JSON.stringify(file));
    }
  });
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) {
    const { version, latin1Text }: MirroredFile = JSON.parse((await storage.getItem(key)) ?? "");
    fileSystem.files.set(key.slice(KEY_PREFIX.length), {
      version,
      bytes: strToU8(latin1Text, true),
    });
  }
  return fileSystem;
}

export async function writeDemoFiles(
  fileSystem: MemoryFileSystem,
  masterData: MasterData,
  deviceFiles: readonly DeviceFile[] = [],
): Promise<void> {
  const workbook = await buildMasterDataWorkbook(masterData, "en");
  fileSystem.writeFile(joinPath(SEED_DIRECTORY_PATH, workbook.fileName), workbook.bytes);
  for (const file of deviceFiles) {
    fileSystem.writeFile(
      joinPath(SEED_DIRECTORY_PATH, getDeviceFileName(file.deviceLabel)),
      serializeDeviceFile(file),
    );
  }
}
