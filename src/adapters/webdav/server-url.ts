import { SyncFolderError } from "@/services/sync-folder";

/** Matches the part of a Nextcloud URL path that follows the installation's base path. */
const NEXTCLOUD_ROUTE_PATTERN =
  /\/(?:index\.php|remote\.php|login|apps\/(?:files|dashboard)|settings\/user|f\/\d+|s\/\w{15})\/.*$/;

/** Returns the base URL of a Nextcloud installation, given the address of any of its pages. */
export function parseNextcloudUrl(serverUrl: string, allowsHttp: boolean): string {
  const { origin, directoryPath } = parseServerUrl(serverUrl, allowsHttp);
  return origin + directoryPath.replace(NEXTCLOUD_ROUTE_PATTERN, "/");
}

/** Returns the URL of the root collection. A Nextcloud page maps to that server's endpoint. */
export function parseWebDavUrl(serverUrl: string, allowsHttp: boolean): string {
  const { origin, directoryPath } = parseServerUrl(serverUrl, allowsHttp);
  return directoryPath.includes("/remote.php/")
    ? origin + directoryPath
    : origin + directoryPath.replace(NEXTCLOUD_ROUTE_PATTERN, "/remote.php/webdav/");
}

/**
 * Drops the user information, query and fragment. `directoryPath` ends with a slash.
 * No error quotes `serverUrl`, which can hold a password.
 */
function parseServerUrl(
  serverUrl: string,
  allowsHttp: boolean,
): { origin: string; directoryPath: string } {
  const [, scheme = "https", authority = "", path = ""] =
    /^(?:([a-z]+):\s*\/\/)?([^/]*)(.*)$/i.exec(serverUrl.trim()) ?? [];
  // Phone keyboards insert a space after a full stop.
  const absoluteUrl = `${scheme}://${authority.replace(/\s/g, "")}${path}`;
  // A mistyped scheme, as in "https//host", would otherwise become the host name.
  const hasHost = !/^(https?:?)?$/i.test(authority);
  if (!/^https?$/i.test(scheme) || !hasHost || !URL.canParse(absoluteUrl)) {
    throw new SyncFolderError("invalidServerUrl", "serverUrl is not a valid HTTP or HTTPS URL");
  }
  const { protocol, origin, pathname } = new URL(absoluteUrl);
  // Expo's URL does not convert a host to Punycode, and the Destination header must be ASCII.
  if (/[^!-~]/.test(origin)) {
    throw new SyncFolderError("invalidServerUrl", "The host of serverUrl is not ASCII");
  }
  if (protocol === "http:" && !allowsHttp) {
    throw new SyncFolderError("insecureServerUrl", "serverUrl uses HTTP, but allowsHttp is false");
  }
  return { origin, directoryPath: `${pathname}/`.replace(/\/+/g, "/") };
}
