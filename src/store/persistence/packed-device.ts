// Snapshots repeat the same few items and are over half of a device's JSON. Storing each distinct
// item once shortens the parse at every start.

import { isFarmRecord, type FarmRecord, type Tombstone } from "@/domain/record";
import type { Snapshot } from "@/domain/snapshot";

import type { OtherDevice } from "../sync/other-devices-slice";

/** By collection, the indexes of a record's items in `PackedDevice.snapshotItems`. */
type PackedSnapshot = Record<keyof Snapshot, number[]>;

type PackedRecord<Unpacked = FarmRecord> = Unpacked extends FarmRecord
  ? Omit<Unpacked, "snapshot"> & { readonly snapshot: PackedSnapshot }
  : never;

/** The stored form of an `OtherDevice`. */
export type PackedDevice = Omit<OtherDevice, "versions"> & {
  readonly snapshotItems: Snapshot;
  readonly versions: readonly (PackedRecord | Tombstone)[];
};

export function packDevice(device: OtherDevice): PackedDevice {
  const snapshotItems: Snapshot = { plots: [], products: [], operators: [] };
  const internPlot = createInterner(snapshotItems.plots);
  const internProduct = createInterner(snapshotItems.products);
  const internOperator = createInterner(snapshotItems.operators);

  function packSnapshot({ plots, products, operators }: Snapshot): PackedSnapshot {
    return {
      plots: plots.map(internPlot),
      products: products.map(internProduct),
      operators: operators.map(internOperator),
    };
  }

  const versions = device.versions.map((version) =>
    isFarmRecord(version) ? { ...version, snapshot: packSnapshot(version.snapshot) } : version,
  );
  return { ...device, snapshotItems, versions };
}

/** Modifies the records of its argument, because copying them would slow the start. */
export function unpackDevice({ snapshotItems, ...device }: PackedDevice): OtherDevice {
  const getPlot = createItemLookup(snapshotItems.plots);
  const getProduct = createItemLookup(snapshotItems.products);
  const getOperator = createItemLookup(snapshotItems.operators);

  function unpackSnapshot({ plots, products, operators }: PackedSnapshot): Snapshot {
    return {
      plots: plots.map(getPlot),
      products: products.map(getProduct),
      operators: operators.map(getOperator),
    };
  }

  const versions = device.versions.map((version) =>
    version.type === "tombstone"
      ? version
      : Object.assign(version, { snapshot: unpackSnapshot(version.snapshot) }),
  );
  return { ...device, versions };
}

/** The result appends its argument to `items` unless an equal item exists, and returns the index. */
function createInterner<Item>(items: Item[]): (item: Item) => number {
  const indexByJson = new Map<string, number>();
  return (item) => {
    const json = JSON.stringify(item);
    const index = indexByJson.get(json) ?? items.push(item) - 1;
    indexByJson.set(json, index);
    return index;
  };
}

function createItemLookup<Item>(items: readonly Item[]): (index: number) => Item {
  return (index) => {
    const item = items[index];
    if (item === undefined) {
      throw new Error(`Stored snapshotItems has no index ${index}; its length is ${items.length}`);
    }
    return item;
  };
}
