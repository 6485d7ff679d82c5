import { joinPath, splitPath } from "@/services/remote-path";
import type { DirectoryEntry } from "@/services/sync-folder";

export type MemoryFile = { readonly bytes: Uint8Array; readonly version: string };

/** The files of a fake account by absolute path. Several simulated devices can share one. */
export type MemoryFileSystem = {
  readonly files: Map<string, MemoryFile>;
  readonly writeFile: (filePath: string, bytes: Uint8Array) => void;
  /** Returns undefined for a missing directory. A directory exists while it contains a file. */
  readonly listDirectory: (directoryPath: string) => DirectoryEntry[] | undefined;
};

export function createMemoryFileSystem(
  onWrite?: (filePath: string, file: MemoryFile) => void,
): MemoryFileSystem {
  const files = new Map<string, MemoryFile>();
  let writeCount = 0;

  function writeFile(filePath: string, bytes: Uint8Array): void {
    writeCount += 1;
    // The time keeps versions distinct from those of files that an earlier process wrote.
    const file = { bytes, version: `${Date.now()}-${writeCount}` };
    files.set(joinPath(filePath), file);
    onWrite?.(joinPath(filePath), file);
  }

  function listDirectory(directoryPath: string): DirectoryEntry[] | undefined {
    const directorySegments = splitPath(directoryPath);
    const entries = new Map<string, DirectoryEntry>();
    for (const [filePath, { bytes, version }] of files) {
      const segments = splitPath(filePath);
      const [name, ...descendants] = segments.slice(directorySegments.length);
      if (
        name !== undefined &&
        directorySegments.every((segment, index) => segment === segments[index])
      ) {
        entries.set(
          name,
          descendants.length > 0
            ? { kind: "directory", name }
            : { kind: "file", name, version, byteCount: bytes.length },
        );
      }
    }
    return entries.size === 0 && directorySegments.length > 0 ? undefined : [...entries.values()];
  }

  return { files, writeFile, listDirectory };
}
