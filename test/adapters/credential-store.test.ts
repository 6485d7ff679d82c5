import { inspect } from "node:util";

import { z } from "zod";

import { createCredentialStore } from "@/adapters/credential-store";
import { applyStorageFaults, createFaults } from "@dev/fakes/faults";
import { createMemoryStorage } from "@dev/fakes/memory-storage";

function setUpStore() {
  const faults = createFaults();
  const storage = applyStorageFaults(createMemoryStorage(), faults);
  const store = createCredentialStore(storage, "webdav", z.object({ password: z.string() }));
  return { faults, storage, store };
}

test("save rejects a value above 2,048 UTF-8 bytes", async () => {
  const { store } = setUpStore();
  await expect(store.save({ password: "€".repeat(700) })).rejects.toThrow("exceeds 2048 bytes");
});

test("load rejects with unauthorized when the storage is unreadable", async () => {
  const { faults, store } = setUpStore();
  await store.save({ password: "secret" });
  faults.setActive("unreadableStorage", true);
  await expect(store.load()).rejects.toMatchObject({ code: "unauthorized" });
});

test("load does not quote a corrupt value", async () => {
  const { storage, store } = setUpStore();
  await storage.setItem("webdav.credentials", "secret");
  const error = await store.load().catch((reason) => reason);
  expect(error).toMatchObject({ code: "unauthorized" });
  expect(inspect(error)).not.toContain("secret");
});
