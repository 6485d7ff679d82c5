import { normalizeText } from "@/domain/text";

export const MAX_DEVICE_LABEL_LENGTH = 30;

// Valid in a file name on every system. It excludes the parentheses and dots with which most
// file-sync clients mark a conflict copy.
const DEVICE_LABEL_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} '’_-]*$/u;
const FILE_NAME_PATTERN = /^records-(.+)\.json$/i;

export function isValidDeviceLabel(deviceLabel: string): boolean {
  return (
    deviceLabel.normalize("NFC").length <= MAX_DEVICE_LABEL_LENGTH &&
    DEVICE_LABEL_PATTERN.test(deviceLabel)
  );
}

export function getDeviceFileName(deviceLabel: string): string {
  return `records-${deviceLabel}.json`;
}

/** Returns the label in `fileName`, or an empty string if the name has another form. */
export function parseDeviceFileName(fileName: string): string {
  return FILE_NAME_PATTERN.exec(fileName)?.[1] ?? "";
}

export function isDeviceFileName(fileName: string): boolean {
  return isValidDeviceLabel(parseDeviceFileName(fileName));
}

/** Ignores letter case and Unicode normalization, as some providers and file systems do. */
export function matchesDeviceLabel(fileName: string, deviceLabel: string): boolean {
  return normalizeText(fileName) === normalizeText(getDeviceFileName(deviceLabel));
}
