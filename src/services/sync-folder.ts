/** A request that gets no response within this time fails with code "timeout". */
export const SYNC_TIMEOUT_MS = 30_000;

export type DirectoryEntry =
  | { readonly kind: "directory"; readonly name: string }
  | {
      readonly kind: "file";
      readonly name: string;
      /** An opaque value that changes whenever the content changes. */
      readonly version: string;
      readonly byteCount: number;
    };

/** `SyncProvider.signInMethod` determines which text fields are required. */
export type SignInOptions = {
  readonly serverUrl?: string;
  readonly username?: string;
  readonly password?: string;
  /** Aborting rejects the sign-in with code "cancelled". */
  readonly signal?: AbortSignal;
};

/**
 * The grower's file-sync account. Paths are absolute and unencoded: `/FarmRecords/masterdata.xlsx`.
 * Every method rejects with a `SyncFolderError`.
 */
export type SyncFolder = {
  /** Verifies and stores credentials. A failed sign-in keeps the stored credentials. */
  readonly signIn: (options?: SignInOptions) => Promise<void>;
  readonly list: (directoryPath: string) => Promise<DirectoryEntry[]>;
  readonly read: (filePath: string) => Promise<Uint8Array>;
  /** Replaces the file atomically and creates missing parent directories. */
  readonly write: (filePath: string, bytes: Uint8Array) => Promise<void>;
  /** Removes the stored credentials, even if the provider is unreachable. */
  readonly signOut: () => Promise<void>;
};

export type SyncProvider = {
  /** Stored in the app's state, so it must never change. */
  readonly id: string;
  readonly displayName: string;
  /**
   * "browser" needs no input. "serverAndBrowser" needs `serverUrl`.
   * "appPassword" needs `serverUrl`, `username` and `password`.
   */
  readonly signInMethod: "browser" | "serverAndBrowser" | "appPassword";
  readonly syncFolder: SyncFolder;
};

export type SyncFolderErrorCode =
  | "unreachable"
  | "timeout"
  /** The credentials are missing, wrong, expired or revoked. */
  | "unauthorized"
  | "forbidden"
  | "notFound"
  | "quotaExceeded"
  | "locked"
  | "rateLimited"
  | "serverError"
  /** The response does not follow the provider's protocol; a Wi-Fi login page is an example. */
  | "unexpectedResponse"
  | "invalidPath"
  | "invalidServerUrl"
  | "insecureServerUrl"
  | "cancelled";

/** `message` is written to the log and must not contain credentials. */
export class SyncFolderError extends Error {
  override readonly name = "SyncFolderError";
  readonly code: SyncFolderErrorCode;

  constructor(code: SyncFolderErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasSyncErrorCode(error: unknown, code: SyncFolderErrorCode): boolean {
  return error instanceof SyncFolderError && error.code === code;
}
