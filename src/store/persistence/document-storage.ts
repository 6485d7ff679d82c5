import { z } from "zod";

import type { AppServices } from "@/services/app-services";

import { splitIntoChunks } from "./split-into-chunks";

const STORAGE_FORMAT_VERSION = 1;

const DOCUMENT_KEY_PREFIX = "espalier:document:";
const CHUNK_KEY_PREFIX = "espalier:chunk:";

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so no stored value reaches 1 MB. */
const MAX_CHUNK_LENGTH = 320_000;

/** A small document is stored in `value`. A large one is the concatenation of its chunks. */
const envelopeSchema = z.object({
  version: z.int().positive(),
  value: z.unknown().optional(),
  chunkKeys: z.array(z.string()).optional(),
});

export class NewerStorageFormatError extends Error {
  override readonly name = "NewerStorageFormatError";
}

/** Named JSON documents of any size. Each write is committed by a single `setItem` call. */
export type DocumentStorage = {
  readonly readDocuments: () => Promise<Map<string, unknown>>;
  readonly writeDocument: (name: string, value: unknown) => Promise<void>;
  readonly removeDocument: (name: string) => Promise<void>;
};

export function createDocumentStorage({
  storage,
  createUuid,
  logger,
}: Pick<AppServices, "storage" | "createUuid" | "logger">): DocumentStorage {
  const storedChunkKeys = new Set<string>();
  const chunkKeysByDocument = new Map<string, readonly string[]>();

  async function readDocuments(): Promise<Map<string, unknown>> {
    const names: string[] = [];
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(DOCUMENT_KEY_PREFIX)) {
        names.push(key.slice(DOCUMENT_KEY_PREFIX.length));
      } else if (key.startsWith(CHUNK_KEY_PREFIX)) {
        storedChunkKeys.add(key);
      }
    }
    const documents = names.map(async (name) => [name, await readDocument(name)] as const);
    return new Map(await Promise.all(documents));
  }

  async function readDocument(name: string): Promise<unknown> {
    const json = await readRequiredItem(DOCUMENT_KEY_PREFIX + name);
    const { version, value, chunkKeys } = envelopeSchema.parse(JSON.parse(json));
    if (version > STORAGE_FORMAT_VERSION) {
      throw new NewerStorageFormatError(
        `Document "${name}" has format version ${version}; expected ${STORAGE_FORMAT_VERSION}`,
      );
    }
    if (chunkKeys === undefined) {
      return value;
    }
    chunkKeysByDocument.set(name, chunkKeys);
    const chunks = await Promise.all(chunkKeys.map(readRequiredItem));
    return JSON.parse(chunks.join(""));
  }

  async function readRequiredItem(key: string): Promise<string> {
    const value = await storage.getItem(key);
    if (value === null) {
      throw new Error(`Storage key "${key}" has no value`);
    }
    return value;
  }

  async function writeDocument(name: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    try {
      const chunkKeys = json.length > MAX_CHUNK_LENGTH ? await writeChunks(json) : [];
      const envelopeJson =
        chunkKeys.length > 0
          ? JSON.stringify({ version: STORAGE_FORMAT_VERSION, chunkKeys })
          : `{"version":${STORAGE_FORMAT_VERSION},"value":${json}}`;
      await storage.setItem(DOCUMENT_KEY_PREFIX + name, envelopeJson);
      chunkKeysByDocument.set(name, chunkKeys);
    } finally {
      await removeUnreferencedChunks();
    }
  }

  async function writeChunks(json: string): Promise<string[]> {
    const chunkKeys: string[] = [];
    for (const chunk of splitIntoChunks(json, MAX_CHUNK_LENGTH)) {
      const key = CHUNK_KEY_PREFIX + createUuid();
      await storage.setItem(key, chunk);
      storedChunkKeys.add(key);
      chunkKeys.push(key);
    }
    return chunkKeys;
  }

  async function removeDocument(name: string): Promise<void> {
    await storage.removeItem(DOCUMENT_KEY_PREFIX + name);
    chunkKeysByDocument.delete(name);
    await removeUnreferencedChunks();
  }

  /** A failure only wastes space until the next write, so it does not fail the caller. */
  async function removeUnreferencedChunks(): Promise<void> {
    const referencedKeys = new Set([...chunkKeysByDocument.values()].flat());
    try {
      for (const key of storedChunkKeys) {
        if (!referencedKeys.has(key)) {
          await storage.removeItem(key);
          storedChunkKeys.delete(key);
        }
      }
    } catch (error) {
      logger.logError("Removing unreferenced storage chunks failed", error);
    }
  }

  return { readDocuments, writeDocument, removeDocument };
}
