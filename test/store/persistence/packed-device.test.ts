import { packDevice, unpackDevice } from "@/store/persistence/packed-device";
import { CAPTAN, createDelivery, createPurchase, createSpray } from "@test/support/fixtures";

const TOMBSTONE = {
  type: "tombstone",
  id: "deleted-id",
  revision: 1,
  season: 2026,
  deletedAt: "2026-08-02T06:00:00.000Z",
};

function createDevice(versions) {
  return {
    deviceId: "tractor-id",
    deviceLabel: "Tractor",
    writtenAt: "2026-08-09T17:05:00.000Z",
    fileName: "records-Tractor.json",
    fileVersion: "1",
    versions,
  };
}

function createSprayOf(product) {
  return createSpray({ lines: [{ product, dosePerHa: 2 }] });
}

function storeAndLoad(device) {
  return unpackDevice(JSON.parse(JSON.stringify(packDevice(device))));
}

test("records and tombstones are unchanged after storing and loading", () => {
  const device = createDevice([createSpray(), TOMBSTONE, createDelivery(), createPurchase()]);

  expect(storeAndLoad(device)).toEqual(device);
});

test("equal snapshot items are stored once", () => {
  const device = createDevice([createSprayOf(CAPTAN), createSprayOf(CAPTAN)]);

  expect(packDevice(device).snapshotItems.products).toHaveLength(1);
});

test("snapshot items with one id keep their different values", () => {
  const device = createDevice([
    createSprayOf(CAPTAN),
    createSprayOf({ ...CAPTAN, waitingDays: 28 }),
  ]);

  expect(storeAndLoad(device)).toEqual(device);
});

test("a missing snapshot item fails the load", () => {
  const packedDevice = packDevice(createDevice([createSprayOf(CAPTAN)]));
  packedDevice.snapshotItems.products.pop();

  expect(() => unpackDevice(packedDevice)).toThrow("has no index 0");
});
