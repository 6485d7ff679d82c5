export function splitPath(path: string): string[] {
  return path.split("/").filter((segment) => segment !== "");
}

/** Returns an absolute path without a trailing slash. The root is "/". */
export function joinPath(...paths: readonly string[]): string {
  return `/${paths.flatMap(splitPath).join("/")}`;
}

export function getParentPath(path: string): string {
  return joinPath(...splitPath(path).slice(0, -1));
}
