import type { ComponentType } from "react";

import type { SyncProvider } from "./sync-folder";

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  readonly getAllKeys: () => Promise<readonly string[]>;
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly removeItem: (key: string) => Promise<void>;
};

/** Encrypted storage that is bound to this device. A system backup does not transfer it. */
export type CredentialStorage = Omit<KeyValueStorage, "getAllKeys">;

export type NetworkMonitor = {
  readonly isOnline: () => boolean;
  /** Calls `listener` after `isOnline()` changed. Returns the function that unsubscribes. */
  readonly subscribe: (listener: () => void) => () => void;
};

export type AppStateMonitor = {
  /** Calls `listener` on each transition. Returns the function that unsubscribes. */
  readonly subscribe: (listener: (state: "foreground" | "background") => void) => () => void;
};

export type Logger = {
  readonly logInfo: (message: string) => void;
  readonly logError: (message: string, error: unknown) => void;
  readonly readLog: () => string;
};

export type PickedFile = {
  readonly fileName: string;
  /** Lets the caller reject an oversize file before it is read into memory. */
  readonly byteCount: number;
  readonly readBytes: () => Promise<Uint8Array>;
};

export type SharedFile = {
  readonly fileName: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
};

/** The picker is open while it is mounted. */
export type DateTimePickerProps = {
  readonly mode: "date" | "time";
  readonly title: string;
  readonly value: Date;
  readonly maximumDate?: Date;
  readonly onConfirm: (value: Date) => void;
  readonly onCancel: () => void;
};

/** Everything that the app needs from the platform. An entry point supplies the implementations. */
export type AppServices = {
  readonly appVersion: string;
  readonly storage: KeyValueStorage;
  readonly credentialStorage: CredentialStorage;
  readonly syncProviders: readonly SyncProvider[];
  readonly networkMonitor: NetworkMonitor;
  readonly appStateMonitor: AppStateMonitor;
  readonly logger: Logger;
  readonly getCurrentTime: () => Date;
  readonly createUuid: () => string;
  /** Returns BCP 47 tags in the user's order of preference. */
  readonly getLanguageTags: () => readonly string[];
  /** Resolves to undefined if the user cancels. */
  readonly pickFile: () => Promise<PickedFile | undefined>;
  readonly shareFile: (file: SharedFile) => Promise<void>;
  readonly triggerHaptic: (kind: "success" | "warning" | "error") => void;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
};
