import { strFromU8, unzipSync } from "fflate";

import { createWebDavProvider } from "@/adapters/webdav/webdav-provider";
import { createBackup } from "@/store/sync/backup-thunks";
import { linkDirectory, signInToProvider } from "@/store/sync/link-thunks";
import { sendRecords } from "@/store/sync/send-records";
import { createFakeServices } from "@dev/fakes/fake-services";
import { seedDevice } from "@dev/seed-device";
import { startNextcloudServer } from "@dev/servers/nextcloud-server";
import { TEST_ACCOUNT } from "@dev/servers/test-account";
import { createAdapterOptions } from "@test/adapters/support/adapter-options";
import { overrideResponses, stopAfterTest } from "@test/adapters/support/local-providers";
import { createSpray } from "@test/support/fixtures";

const { username, password } = TEST_ACCOUNT;
const SECRETS = [
  password,
  encodeURIComponent(password),
  Buffer.from(`${username}:${password}`).toString("base64"),
  username,
];

test("no credential reaches the stored state, the log, the exchange files or a backup", async () => {
  const server = stopAfterTest(await startNextcloudServer());
  const adapterOptions = createAdapterOptions();
  const provider = createWebDavProvider(adapterOptions);
  const services = {
    ...createFakeServices(),
    credentialStorage: adapterOptions.credentialStorage,
    syncProviders: [provider],
  };
  const store = await seedDevice(services, { pendingRecords: [createSpray()] });
  await store.dispatch(
    signInToProvider(provider, { ...TEST_ACCOUNT, serverUrl: server.webdavUrl }),
  );
  const link = { providerId: provider.id, directoryPath: "/FarmRecords" };
  await store.dispatch(linkDirectory({ link, format: "spreadsheet" }));

  expect(await store.dispatch(sendRecords())).toMatchObject({ result: "ok" });
  const deviceFile = await provider.syncFolder.read("/FarmRecords/records-Orchard.json");
  const recordBook = await provider.syncFolder.read("/FarmRecords/record-book-2026.xlsx");
  // A failure logs the most, especially if the server repeats the credentials in its response.
  for (const status of [200, 401, 500]) {
    overrideResponses(server, /^PROPFIND/, { status, body: SECRETS.join(" ") });
    expect(await store.dispatch(sendRecords())).toMatchObject({ result: "error" });
  }

  const backup = await store.dispatch(createBackup());
  const files = [deviceFile, backup.bytes, ...Object.values(unzipSync(recordBook))];
  const exposedText = [
    ...services.storage.values.values(),
    services.logger.readLog(),
    ...files.map((bytes) => strFromU8(bytes)),
  ].join("\n");
  expect(SECRETS.filter((secret) => exposedText.includes(secret))).toEqual([]);
});
