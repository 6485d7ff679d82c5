import Papa from "papaparse";

import type { DeviceFile } from "@/exchange/device-file/device-file";
import type { MemoryFileSystem } from "@dev/fakes/memory-file-system";
import { SEED_DIRECTORY_PATH } from "@dev/seed-device";

/** Reads and changes the files of a fake exchange directory, as a PC would. */
export function openExchangeDirectory(
  fileSystem: MemoryFileSystem,
  directoryPath = SEED_DIRECTORY_PATH,
) {
  function readText(fileName: string) {
    return new TextDecoder().decode(fileSystem.files.get(`${directoryPath}/${fileName}`).bytes);
  }

  function writeText(fileName: string, text: string) {
    fileSystem.writeFile(`${directoryPath}/${fileName}`, new TextEncoder().encode(text));
  }

  function readDeviceFile(deviceLabel = "Orchard"): DeviceFile {
    return JSON.parse(readText(`records-${deviceLabel}.json`));
  }

  function readCsvRows(fileName: string) {
    return Papa.parse<Record<string, string>>(readText(fileName), {
      header: true,
      skipEmptyLines: true,
    }).data;
  }

  return {
    readText,
    writeText,
    readDeviceFile,
    readCsvRows,
    listFileNames: () => (fileSystem.listDirectory(directoryPath) ?? []).map(({ name }) => name),
    readRecordIds: (deviceLabel?: string) => Object.keys(readDeviceFile(deviceLabel).records),
    readExportedSprayIds: (season = 2026) =>
      readCsvRows(`sprays-${season}.csv`).map((row) => row.record_id),
    writeDeviceFile: (file: DeviceFile) =>
      writeText(`records-${file.deviceLabel}.json`, JSON.stringify(file)),
    truncateFile: (fileName: string) => writeText(fileName, readText(fileName).slice(0, 40)),
    deleteFile: (fileName: string) => fileSystem.files.delete(`${directoryPath}/${fileName}`),
  };
}
