import { z } from "zod";

import { formatHeaderJson } from "@/adapters/dropbox/dropbox-files";
import { parseJson } from "@/adapters/parse-json";
import { splitPath } from "@/services/remote-path";

import { createMemoryFileSystem } from "../fakes/memory-file-system";
import { createApiError } from "./dropbox-oauth";
import { createJsonResponse, type LocalRequest, type LocalResponse } from "./local-server";

/** Small, so that most listings need a cursor. */
const PAGE_SIZE = 2;

const argumentSchema = z.object({
  // The root is "". Other paths start, and never end, with a slash.
  path: z
    .string()
    .regex(/^(\/[^/]+)*$/)
    .default(""),
  mode: z.enum(["add", "overwrite"]).default("add"),
  cursor: z.string().default(""),
});

type Argument = z.output<typeof argumentSchema>;

export type DropboxRoute = {
  readonly scope?: string;
  readonly handleRequest: (request: LocalRequest) => LocalResponse;
};

/** One account's files in memory, by URL path. Unlike Dropbox, it distinguishes letter case. */
export function createDropboxFileRoutes(): Record<string, DropboxRoute> {
  const { files, writeFile, listDirectory } = createMemoryFileSystem();
  const remainingEntriesByCursor = new Map<string, readonly object[]>();

  function getMetadata(path: string): object {
    const file = files.get(path);
    return { name: splitPath(path).at(-1), rev: file?.version, size: file?.bytes.length };
  }

  function createPage(entries: readonly object[]): LocalResponse {
    const cursor = `cursor-${remainingEntriesByCursor.size}`;
    remainingEntriesByCursor.set(cursor, entries.slice(PAGE_SIZE));
    return createJsonResponse(200, {
      entries: entries.slice(0, PAGE_SIZE),
      cursor,
      has_more: entries.length > PAGE_SIZE,
    });
  }

  function startListing({ path }: Argument): LocalResponse {
    const entries = listDirectory(path)?.map((entry) =>
      entry.kind === "directory"
        ? { ".tag": "folder", name: entry.name }
        : { ".tag": "file", ...getMetadata(`${path}/${entry.name}`) },
    );
    return entries === undefined
      ? createApiError(409, "path", {
          path: { ".tag": files.has(path) ? "not_folder" : "not_found" },
        })
      : createPage(entries);
  }

  function continueListing({ cursor }: Argument): LocalResponse {
    const entries = remainingEntriesByCursor.get(cursor);
    return entries === undefined ? createApiError(409, "reset") : createPage(entries);
  }

  function downloadFile({ path }: Argument): LocalResponse {
    const file = files.get(path);
    if (file === undefined) {
      return createApiError(409, "path", { path: { ".tag": "not_found" } });
    }
    const headers = {
      "Content-Type": "application/octet-stream",
      "Dropbox-API-Result": formatHeaderJson(getMetadata(path)),
    };
    return { status: 200, headers, body: file.bytes };
  }

  function uploadFile({ path, mode }: Argument, body: Buffer): LocalResponse {
    const file = files.get(path);
    if (file === undefined || !body.equals(file.bytes)) {
      if (file !== undefined && mode === "add") {
        const reason = { ".tag": "conflict", conflict: { ".tag": "file" } };
        return createApiError(409, "path", { reason });
      }
      writeFile(path, body);
    }
    return createJsonResponse(200, getMetadata(path));
  }

  return {
    "/2/files/list_folder": createRoute("files.metadata.read", "application/json", startListing),
    "/2/files/list_folder/continue": createRoute(
      "files.metadata.read",
      "application/json",
      continueListing,
    ),
    "/content/2/files/download": createRoute("files.content.read", undefined, downloadFile),
    "/content/2/files/upload": createRoute(
      "files.content.write",
      "application/octet-stream",
      uploadFile,
    ),
  };
}

/** An RPC route takes its argument from the JSON body, and a content route from a header. */
function createRoute(
  scope: string,
  contentType: string | undefined,
  handleCall: (argument: Argument, body: Buffer) => LocalResponse,
): DropboxRoute {
  return {
    scope,
    handleRequest: ({ headers, body }) => {
      const json = String(contentType === "application/json" ? body : headers["dropbox-api-arg"]);
      const argument = parseJson(json, argumentSchema);
      return argument === undefined || headers["content-type"] !== contentType
        ? { status: 400, body: "Error in call to API function: invalid argument or Content-Type" }
        : handleCall(argument, body);
    },
  };
}
