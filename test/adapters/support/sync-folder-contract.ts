import assert from "node:assert/strict";

import type { SyncFolder } from "@/services/sync-folder";

import { getFileEntry, listNames, readText, writeText } from "./text-files";

const FILE_PATH = "/Farm/a.json";

const SPECIAL_NAMES = [
  "Mühle Süd",
  "Vigna dell'Orso (2)",
  "Field & Vine + 100%",
  "a%20b #1;c=d",
  "0457",
  "🍎",
];

/**
 * The behaviour that the app expects of every `SyncFolder`, by test title. Each case receives a
 * signed-in, empty account, and uses `node:assert` so that both Jest and Playwright can run it.
 */
export const SYNC_FOLDER_CONTRACT: Record<string, (syncFolder: SyncFolder) => Promise<void>> = {
  "list returns no entries for an empty root": async (syncFolder) => {
    assert.deepEqual(await syncFolder.list("/"), []);
  },

  "list returns only the direct members of a directory": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH);
    await writeText(syncFolder, "/Farm/2026/b.json");
    assert.deepEqual(await listNames(syncFolder, "/Farm"), ["2026", "a.json"]);
  },

  "list returns a subdirectory that has the name of its parent": async (syncFolder) => {
    await writeText(syncFolder, "/Farm/Farm/a.json");
    assert.deepEqual(await syncFolder.list("/Farm"), [{ kind: "directory", name: "Farm" }]);
  },

  "list accepts a trailing slash": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH);
    assert.deepEqual(await listNames(syncFolder, "/Farm/"), ["a.json"]);
  },

  "list reports the size of a file in bytes": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH, "Äpfel");
    assert.equal((await getFileEntry(syncFolder, "/Farm", "a.json")).byteCount, 6);
  },

  "list rejects a missing directory with notFound": async (syncFolder) => {
    await assert.rejects(syncFolder.list("/Missing"), { code: "notFound" });
  },

  "list rejects a file path with notFound": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH);
    await assert.rejects(syncFolder.list(FILE_PATH), { code: "notFound" });
  },

  "version changes when content of the same size is written": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH, "one");
    const { version } = await getFileEntry(syncFolder, "/Farm", "a.json");
    await writeText(syncFolder, FILE_PATH, "two");
    assert.notEqual((await getFileEntry(syncFolder, "/Farm", "a.json")).version, version);
  },

  "version is unchanged when another file is written": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH);
    const { version } = await getFileEntry(syncFolder, "/Farm", "a.json");
    await writeText(syncFolder, "/Farm/b.json");
    assert.equal((await getFileEntry(syncFolder, "/Farm", "a.json")).version, version);
  },

  "read returns 3 MB of binary content unchanged": async (syncFolder) => {
    const bytes = new Uint8Array(3_000_000).map((_value, index) => index % 257);
    await syncFolder.write("/Farm/book.xlsx", bytes);
    assert.equal(Buffer.compare(await syncFolder.read("/Farm/book.xlsx"), bytes), 0);
  },

  "read returns an empty file": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH, "");
    assert.equal(await readText(syncFolder, FILE_PATH), "");
  },

  "read returns the new content of a file that was read before": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH, "the longer first content");
    await syncFolder.read(FILE_PATH);
    await writeText(syncFolder, FILE_PATH, "second");
    assert.equal(await readText(syncFolder, FILE_PATH), "second");
  },

  "read rejects a missing file with notFound": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH);
    await assert.rejects(syncFolder.read("/Farm/masterdata.xlsx"), { code: "notFound" });
  },

  "read rejects a file in a missing directory with notFound": async (syncFolder) => {
    await assert.rejects(syncFolder.read("/Missing/masterdata.xlsx"), { code: "notFound" });
  },

  "write stores a file in the root": async (syncFolder) => {
    await writeText(syncFolder, "/a.json");
    assert.deepEqual(await listNames(syncFolder, "/"), ["a.json"]);
  },

  "write creates missing directories below an existing one": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH);
    await writeText(syncFolder, "/Farm/export/2026/sprays.csv", "rows");
    assert.equal(await readText(syncFolder, "/Farm/export/2026/sprays.csv"), "rows");
  },

  "write leaves one file when it is repeated": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH, "one");
    await writeText(syncFolder, FILE_PATH, "two");
    assert.deepEqual(await listNames(syncFolder, "/Farm"), ["a.json"]);
  },

  "write stores only the range of a typed array view": async (syncFolder) => {
    await syncFolder.write(FILE_PATH, new TextEncoder().encode("abcdef").subarray(2, 4));
    assert.equal(await readText(syncFolder, FILE_PATH), "cd");
  },

  "names with non-ASCII and reserved characters are preserved": async (syncFolder) => {
    for (const name of SPECIAL_NAMES) {
      await writeText(syncFolder, `/${name}/${name}.json`, name);
      assert.deepEqual(await listNames(syncFolder, `/${name}`), [`${name}.json`]);
      assert.equal(await readText(syncFolder, `/${name}/${name}.json`), name);
    }
    assert.deepEqual(await listNames(syncFolder, "/"), [...SPECIAL_NAMES].sort());
  },

  "every operation rejects with unauthorized after signOut": async (syncFolder) => {
    await writeText(syncFolder, FILE_PATH);
    await syncFolder.signOut();
    await assert.rejects(syncFolder.list("/Farm"), { code: "unauthorized" });
    await assert.rejects(syncFolder.read(FILE_PATH), { code: "unauthorized" });
    await assert.rejects(writeText(syncFolder, FILE_PATH), { code: "unauthorized" });
  },

  "signOut resolves without stored credentials": async (syncFolder) => {
    await syncFolder.signOut();
    await assert.doesNotReject(syncFolder.signOut());
  },
};
