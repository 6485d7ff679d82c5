import type { DeviceFileErrorCode } from "@/exchange/device-file/device-file-codec";

type UnreadableStatus = DeviceFileErrorCode | "forbidden";

/** What this device last learned about one `records-*.json` file in the exchange directory. */
export type KnownFile = {
  readonly fileName: string;
  /** "renamed" holds only `renamedTo`. "copy" has a name that differs from its `deviceLabel`. */
  readonly status: "valid" | "renamed" | "copy" | UnreadableStatus;
  /** The listed version whose content is merged. If absent, the next scan downloads the file. */
  readonly version?: string;
  /** The owner. An unreadable file keeps its last known owner; "renamed" and "copy" have none. */
  readonly deviceId?: string;
  /** The grower chose to restore this file, so it counts as this device's despite its `deviceId`. */
  readonly isRestored?: boolean;
  /** Present once valid content was read or written. */
  readonly contentHash?: number;
};

/** Another device's file whose latest records this device may lack. */
export type FileProblem = {
  readonly fileName: string;
  readonly errorCode: UnreadableStatus | "missing";
};

export function isOwnFile(file: KnownFile | undefined, deviceId: string): boolean {
  return file?.deviceId === deviceId || file?.isRestored === true;
}
