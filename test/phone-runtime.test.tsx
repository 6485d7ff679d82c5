import "@test/support/phone-globals";
import { Buffer as NodeBuffer } from "node:buffer";

import { createWebDavProvider } from "@/adapters/webdav/webdav-provider";
import { buildMasterDataWorkbook } from "@/exchange/master-data-workbook/build-master-data-workbook";
import { importFromDirectory } from "@/store/master-data/directory-thunks";
import { linkDirectory, signInToProvider } from "@/store/sync/link-thunks";
import { sendRecords } from "@/store/sync/send-records";
import { createFakeServices } from "@dev/fakes/fake-services";
import { seedDevice, type DeviceSeed } from "@dev/seed-device";
import { createWebDavHandler } from "@dev/servers/nextcloud-webdav";
import { TEST_ACCOUNT } from "@dev/servers/test-account";
import { createAdapterOptions } from "@test/adapters/support/adapter-options";
import {
  DETAILED_MASTER_DATA,
  DETAILED_WORKBOOK_CONTENT,
} from "@test/support/detailed-master-data";
import { createSpray } from "@test/support/fixtures";
import { openWorkbook } from "@test/support/season-output";

const DIRECTORY_PATH = "/Höfe Süd";
const TARGET = "Läuse 🍎";

/** An asynchronous zip would pass a sheet of this size to a Worker. */
const SPRAY_COUNT = 500;

/** expo/fetch is native code, so requests go to a WebDAV handler in this process. */
function installWebDavFetch() {
  const handleRequest = createWebDavHandler("/dav");
  globalThis.fetch = async (url: string, init) => {
    const {
      status,
      headers,
      body = "",
    } = handleRequest({
      method: init.method,
      url: new URL(url),
      headers: Object.fromEntries(new Headers(init.headers)),
      body: NodeBuffer.from((init.body as string | Uint8Array) ?? ""),
    });
    const { buffer } = Uint8Array.from(NodeBuffer.from(body));
    return new Response(buffer, { status, headers });
  };
}

async function createLinkedDevice(format: "spreadsheet" | "farmProgram", seed: DeviceSeed) {
  const options = createAdapterOptions();
  const provider = createWebDavProvider(options);
  const store = await seedDevice(
    { ...createFakeServices(), ...options, syncProviders: [provider] },
    seed,
  );
  await store.dispatch(
    signInToProvider(provider, { ...TEST_ACCOUNT, serverUrl: "http://127.0.0.1/dav" }),
  );
  const link = { providerId: provider.id, directoryPath: DIRECTORY_PATH };
  await store.dispatch(linkDirectory({ link, format }));
  return { dispatch: store.dispatch, syncFolder: provider.syncFolder };
}

test("the test environment has the limits of a phone", () => {
  expect(typeof Buffer).toBe("undefined");
  expect(() => new TextDecoder("utf-16le")).toThrow("Unknown encoding");
  expect(() => new Blob([new Uint8Array(1)])).toThrow("not supported");
  expect(new AbortController().signal).not.toHaveProperty("throwIfAborted");
});

test("import, send and book generation work with a phone's globals", async () => {
  installWebDavFetch();
  const pendingRecords = Array.from({ length: SPRAY_COUNT }, () => createSpray({ target: TARGET }));
  const orchard = await createLinkedDevice("farmProgram", { pendingRecords });
  const office = await createLinkedDevice("spreadsheet", { settings: { deviceLabel: "Büro" } });
  const readFile = (fileName: string) => office.syncFolder.read(`${DIRECTORY_PATH}/${fileName}`);
  const { fileName, bytes } = await buildMasterDataWorkbook(DETAILED_MASTER_DATA, "de");
  await office.syncFolder.write(`${DIRECTORY_PATH}/${fileName}`, bytes);

  const importResult = await orchard.dispatch(importFromDirectory());
  const runs = [await orchard.dispatch(sendRecords()), await office.dispatch(sendRecords())];

  expect(importResult).toHaveProperty("workbook.masterData", DETAILED_WORKBOOK_CONTENT);
  expect(runs).toMatchObject([{ result: "ok" }, { result: "ok" }]);
  expect(new TextDecoder().decode(await readFile("sprays-2026.csv"))).toContain(TARGET);
  const book = openWorkbook(await readFile("record-book-2026.xlsx"));
  expect(book.readTable("Sprays")).toHaveLength(SPRAY_COUNT);
});
