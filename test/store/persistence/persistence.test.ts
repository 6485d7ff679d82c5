import { masterDataMerged, selectMasterData } from "@/store/master-data/master-data-slice";
import { openAppStore } from "@/store/open-app-store";
import { NewerStorageFormatError } from "@/store/persistence/document-storage";
import { StorageWriteError } from "@/store/persistence/storage-engine";
import { commitAction, runTransaction } from "@/store/persistence/transaction";
import { selectFarmBook, selectRecord } from "@/store/records/record-selectors";
import { deleteRecord, saveRecord } from "@/store/records/record-thunks";
import { createFakeServices } from "@dev/fakes/fake-services";
import { CAPTAN, createOtherDeviceFile, createSpray } from "@test/support/fixtures";
import { createTestDevice } from "@test/support/test-device";

const FIRST_SHARD_KEY = "espalier:document:records:0";

function createSprays(count) {
  return Array.from({ length: count }, () => createSpray());
}

function createProducts(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) => ({
    ...CAPTAN,
    id: `product-${index}`,
    ...overrides,
  }));
}

function listSprays(store) {
  return selectFarmBook(store.getState()).listRecords("spray", 2026);
}

afterEach(() => jest.useRealTimers());

describe("saving", () => {
  test("a record survives a restart immediately after its save", async () => {
    const { services, store } = await createTestDevice();
    const record = await store.dispatch(saveRecord(createSpray()));
    expect(listSprays(await openAppStore(services))).toEqual([record]);
  });

  test.each([
    ["creating", () => saveRecord(createSpray())],
    ["editing", (oldest) => saveRecord({ ...oldest, target: "Mildew" })],
    ["deleting", (oldest) => deleteRecord(oldest.id)],
  ])("%s a record is one write of one shard", async (_name, createThunk) => {
    const sentRecords = createSprays(500);
    const { services, store } = await createTestDevice({ sentRecords });
    const setItem = jest.spyOn(services.storage, "setItem");
    await store.dispatch(createThunk(sentRecords[0]));
    expect(setItem).toHaveBeenCalledTimes(1);
    expect(setItem.mock.calls[0][1].length).toBeLessThan(70_000);
  });

  test("loading writes nothing", async () => {
    const services = createFakeServices();
    await openAppStore(services);
    expect(services.storage.values.size).toBe(0);
  });
});

describe("full storage", () => {
  test("the save rejects and the state rolls back", async () => {
    const { services, store } = await createTestDevice();
    services.faults.setActive("fullStorage", true);
    await expect(store.dispatch(saveRecord(createSpray()))).rejects.toThrow(StorageWriteError);
    expect(listSprays(store)).toEqual([]);
  });

  test("a retry stores the record once", async () => {
    const { services, store } = await createTestDevice();
    const spray = createSpray();
    services.faults.setActive("fullStorage", true);
    await Promise.allSettled([store.dispatch(saveRecord(spray))]);
    services.faults.setActive("fullStorage", false);
    await store.dispatch(saveRecord(spray));
    expect(listSprays(await openAppStore(services))).toHaveLength(1);
  });

  test("a queued transaction does not see a change that is rolled back", async () => {
    const { services, store } = await createTestDevice();
    const spray = createSpray();
    services.faults.setActive("fullStorage", true);
    const [, read] = await Promise.allSettled([
      store.dispatch(saveRecord(spray)),
      store.dispatch(runTransaction((_dispatch, getState) => selectRecord(getState(), spray.id))),
    ]);
    expect(read).toEqual({ status: "fulfilled", value: undefined });
  });

  test("a failure between two chunks leaves the storage as it was", async () => {
    const { services, store } = await createTestDevice({
      masterData: { products: createProducts(6000) },
    });
    const valuesBefore = new Map(services.storage.values);
    const { setItem } = services.storage;
    jest
      .spyOn(services.storage, "setItem")
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error("disk is full"));
    const change = masterDataMerged({ products: [CAPTAN] });
    await expect(store.dispatch(commitAction(change))).rejects.toThrow(StorageWriteError);
    expect(services.storage.values).toEqual(valuesBefore);
  });
});

describe("a failed load rejects and writes nothing", () => {
  test.each([
    ["a read error", ({ faults }) => faults.setActive("unreadableStorage", true), /I\/O error/],
    [
      "a truncated shard",
      ({ storage }) => storage.values.set(FIRST_SHARD_KEY, '{"version":1,"val'),
      /JSON/,
    ],
    [
      "a shard that is not an object",
      ({ storage }) => storage.values.set(FIRST_SHARD_KEY, '{"version":1,"value":7}'),
      /records:0/,
    ],
    ["a missing shard", ({ storage }) => storage.values.delete(FIRST_SHARD_KEY), /records:0/],
    [
      "a newer format",
      ({ storage }) => storage.values.set(FIRST_SHARD_KEY, '{"version":2,"value":{}}'),
      NewerStorageFormatError,
    ],
  ])("%s", async (_name, corruptStorage, expectedError) => {
    const { services } = await createTestDevice({ sentRecords: createSprays(200) });
    corruptStorage(services);
    const valuesBefore = new Map(services.storage.values);
    await expect(openAppStore(services)).rejects.toThrow(expectedError);
    expect(services.storage.values).toEqual(valuesBefore);
  });
});

test("a read that takes one minute loads every record", async () => {
  const { services } = await createTestDevice({ sentRecords: createSprays(3) });
  jest.useFakeTimers();
  jest
    .spyOn(services.storage, "getItem")
    .mockImplementation(
      (key) =>
        new Promise((resolve) =>
          setTimeout(() => resolve(services.storage.values.get(key)), 60_000),
        ),
    );
  const storePromise = openAppStore(services);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listSprays(await storePromise)).toHaveLength(3);
});

describe("large documents", () => {
  test("30,000 records load from a storage that cannot read values above 2 MB", async () => {
    const { services } = await createTestDevice({
      sentRecords: createSprays(24_000),
      otherDeviceFiles: [createOtherDeviceFile(createSprays(6000))],
    });
    expect(listSprays(await openAppStore(services))).toHaveLength(30_000);
  });

  test("no stored value exceeds 1 MB, even with three-byte characters", async () => {
    const { services } = await createTestDevice({
      masterData: { products: createProducts(500, { name: "€".repeat(2000) }) },
    });
    const byteCounts = [...services.storage.values.values()].map((value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test("rewriting a chunked document removes its previous chunks", async () => {
    const { services, store } = await createTestDevice({
      masterData: { products: createProducts(6000) },
    });
    const keyCount = services.storage.values.size;
    await store.dispatch(commitAction(masterDataMerged({ products: [CAPTAN] })));
    expect(selectMasterData((await openAppStore(services)).getState()).products).toHaveLength(6001);
    expect(services.storage.values.size).toBe(keyCount);
  });
});
