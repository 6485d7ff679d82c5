import { z } from "zod";

import { joinPath } from "@/services/remote-path";
import type { DirectoryEntry, SyncFolder } from "@/services/sync-folder";

import type { HttpResponse, SendRequest } from "../http/http-client";
import { createBodyError, parseJsonResponse } from "../http/http-response";
import { parseJson } from "../parse-json";
import { assertValidPath } from "../path-validation";
import { assertSuccessStatus, getErrorTag } from "./dropbox-errors";
import type { DropboxOptions } from "./dropbox-options";

const fileSchema = z.object({ name: z.string(), rev: z.string(), size: z.number() });

const entrySchema = z.discriminatedUnion(".tag", [
  fileSchema.extend({ ".tag": z.literal("file") }),
  z.object({ ".tag": z.literal("folder"), name: z.string() }),
]);

const pageSchema = z.object({
  entries: z.array(entrySchema),
  cursor: z.string(),
  has_more: z.boolean(),
});

export function createDropboxFileOperations(
  sendRequest: SendRequest,
  { endpoints, createUuid }: DropboxOptions,
): Pick<SyncFolder, "list" | "read" | "write"> {
  function requestPage(directoryPath: string, cursor: string | undefined): Promise<HttpResponse> {
    const route = cursor === undefined ? "files/list_folder" : "files/list_folder/continue";
    const argument = cursor === undefined ? { path: formatApiPath(directoryPath) } : { cursor };
    return sendRequest({
      method: "POST",
      url: `${endpoints.apiUrl}/2/${route}`,
      resourceName: `${route} ${directoryPath}`,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(argument),
    });
  }

  async function listDirectory(
    directoryPath: string,
    isRestart = false,
  ): Promise<DirectoryEntry[]> {
    const entries: DirectoryEntry[] = [];
    let cursor: string | undefined;
    do {
      const response = await requestPage(directoryPath, cursor);
      // "reset" means that the server invalidated the cursor.
      if (!isRestart && response.status === 409 && getErrorTag(response) === "reset") {
        return listDirectory(directoryPath, true);
      }
      assertSuccessStatus(response);
      const page = parseJsonResponse(response, pageSchema);
      entries.push(...page.entries.map(createEntry));
      cursor = page.has_more ? page.cursor : undefined;
    } while (cursor !== undefined);
    return entries;
  }

  // On iOS, a download fails as a POST without a body, and as a GET that the cache revalidates.
  async function readFile(filePath: string): Promise<Uint8Array> {
    const response = await sendRequest({
      method: "GET",
      url: `${endpoints.contentUrl}/2/files/download`,
      resourceName: `files/download ${filePath}`,
      headers: {
        "Dropbox-API-Arg": formatHeaderJson({ path: formatApiPath(filePath) }),
        "If-None-Match": `"${createUuid()}"`,
      },
    });
    assertSuccessStatus(response);
    const file = parseJson(response.headers.get("Dropbox-API-Result") ?? "", fileSchema);
    if (file?.size !== response.body.length) {
      throw createBodyError(response, "a Dropbox-API-Result header that matches the body");
    }
    return response.body;
  }

  async function writeFile(filePath: string, bytes: Uint8Array): Promise<void> {
    const argument = { path: formatApiPath(filePath), mode: "overwrite", mute: true };
    const response = await sendRequest({
      method: "POST",
      url: `${endpoints.contentUrl}/2/files/upload`,
      resourceName: `files/upload ${filePath}`,
      headers: {
        "Content-Type": "application/octet-stream",
        "Dropbox-API-Arg": formatHeaderJson(argument),
      },
      body: bytes,
    });
    assertSuccessStatus(response);
    if (parseJsonResponse(response, fileSchema).size !== bytes.length) {
      throw createBodyError(response, `the uploaded size of ${bytes.length} bytes`);
    }
  }

  return {
    list: (directoryPath) => listDirectory(directoryPath),
    read: readFile,
    write: writeFile,
  };
}

function createEntry(entry: z.output<typeof entrySchema>): DirectoryEntry {
  return entry[".tag"] === "folder"
    ? { kind: "directory", name: entry.name }
    : { kind: "file", name: entry.name, version: entry.rev, byteCount: entry.size };
}

/** The API identifies the root by an empty string. */
function formatApiPath(path: string): string {
  assertValidPath(path);
  return joinPath(path).replace(/^\/$/, "");
}

/** A header value must be ASCII. */
export function formatHeaderJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}
