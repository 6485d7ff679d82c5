import type { AppServices } from "@/services/app-services";
import type { SyncProvider } from "@/services/sync-folder";

type SyncProviderOptions = Pick<AppServices, "credentialStorage"> & {
  /** Accepts `http://` server URLs. Only the dev entry sets this. */
  readonly allowsHttp: boolean;
};

export function createSyncProviders(_options: SyncProviderOptions): SyncProvider[] {
  return [];
}
