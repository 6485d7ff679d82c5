import type { SyncFolder } from "@/services/sync-folder";

export function writeText(syncFolder: SyncFolder, filePath: string, text = "content") {
  return syncFolder.write(filePath, new TextEncoder().encode(text));
}

export async function readText(syncFolder: SyncFolder, filePath: string) {
  return new TextDecoder().decode(await syncFolder.read(filePath));
}

export async function listNames(syncFolder: SyncFolder, directoryPath: string) {
  return (await syncFolder.list(directoryPath)).map(({ name }) => name).sort();
}

export async function getFileEntry(syncFolder: SyncFolder, directoryPath: string, name: string) {
  const entry = (await syncFolder.list(directoryPath)).find((item) => item.name === name);
  if (entry?.kind !== "file") {
    throw new Error(`Directory ${directoryPath} has no file "${name}"`);
  }
  return entry;
}
