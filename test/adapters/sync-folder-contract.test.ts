import { createFakeServices } from "@dev/fakes/fake-services";

import { HTTP_PROVIDERS } from "./support/local-providers";
import { SYNC_FOLDER_CONTRACT } from "./support/sync-folder-contract";

async function setUpMemoryProvider() {
  const { syncFolder } = createFakeServices();
  await syncFolder.signIn();
  return { syncFolder };
}

const PROVIDERS = [
  { name: "in-memory fake", setUpProvider: setUpMemoryProvider },
  ...HTTP_PROVIDERS,
];

describe.each(PROVIDERS)("$name", ({ setUpProvider }) => {
  test.each(Object.entries(SYNC_FOLDER_CONTRACT))("%s", async (_title, expectBehavior) => {
    const { syncFolder } = await setUpProvider();
    await expectBehavior(syncFolder);
  });
});
