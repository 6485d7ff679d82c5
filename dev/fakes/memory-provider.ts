import { MASTER_DATA_FILE_NAME } from "@/exchange/exchange-file";
import type { CredentialStorage } from "@/services/app-services";
import { joinPath } from "@/services/remote-path";
import { SyncFolderError, type SyncProvider } from "@/services/sync-folder";

import type { Faults } from "./faults";
import type { MemoryFileSystem } from "./memory-file-system";

export const MEMORY_PROVIDER_ID = "memory";

const SESSION_KEY = "memory.session";

type MemoryProviderOptions = {
  readonly fileSystem: MemoryFileSystem;
  readonly credentialStorage: CredentialStorage;
  readonly faults: Faults;
  /** How long a request takes to fail under the "timeout" fault. By default it fails at once. */
  readonly timeoutMs?: number;
};

export function createMemoryProvider({
  fileSystem,
  credentialStorage,
  faults,
  timeoutMs,
}: MemoryProviderOptions): SyncProvider {
  async function assertReachable(): Promise<void> {
    if (faults.isActive("offline")) {
      throw new SyncFolderError("unreachable", "Simulated network failure");
    }
    if (faults.isActive("timeout")) {
      if (timeoutMs !== undefined) {
        await new Promise((resolve) => setTimeout(resolve, timeoutMs));
      }
      throw new SyncFolderError("timeout", "Simulated request timeout");
    }
  }

  async function assertAuthorized(): Promise<void> {
    await assertReachable();
    if (
      faults.isActive("expiredSignIn") ||
      (await credentialStorage.getItem(SESSION_KEY)) === null
    ) {
      throw new SyncFolderError("unauthorized", "Simulated status 401");
    }
  }

  function isHidden(path: string): boolean {
    return faults.isActive("missingMasterData") && path.endsWith(MASTER_DATA_FILE_NAME);
  }

  return {
    id: MEMORY_PROVIDER_ID,
    displayName: "Demo account",
    signInMethod: "browser",
    syncFolder: {
      signIn: async () => {
        await assertReachable();
        await credentialStorage.setItem(SESSION_KEY, "active");
        faults.setActive("expiredSignIn", false);
      },
      list: async (directoryPath) => {
        await assertAuthorized();
        const entries = fileSystem.listDirectory(directoryPath);
        if (entries === undefined) {
          throw new SyncFolderError("notFound", `Directory ${directoryPath} does not exist`);
        }
        return entries.filter((entry) => !isHidden(entry.name));
      },
      read: async (filePath) => {
        await assertAuthorized();
        const file = fileSystem.files.get(joinPath(filePath));
        if (file === undefined || isHidden(filePath)) {
          throw new SyncFolderError("notFound", `File ${filePath} does not exist`);
        }
        return file.bytes;
      },
      write: async (filePath, bytes) => {
        await assertAuthorized();
        fileSystem.writeFile(filePath, bytes);
      },
      signOut: () => credentialStorage.removeItem(SESSION_KEY),
    },
  };
}
