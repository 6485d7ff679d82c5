import { readFileSync } from "node:fs";

import { openAppStore } from "@/store/open-app-store";
import { createFakeServices } from "@dev/fakes/fake-services";
import { createMemoryStorage } from "@dev/fakes/memory-storage";

test("phone storage of format version 1 opens whole", async () => {
  const { storedValues, expectedState } = JSON.parse(
    readFileSync("test/fixtures/phone-storage-v1.json", "utf8"),
  );
  const storage = createMemoryStorage(new Map(Object.entries(storedValues)));

  const store = await openAppStore({ ...createFakeServices(), storage });

  expect(store.getState()).toMatchObject(expectedState);
});
