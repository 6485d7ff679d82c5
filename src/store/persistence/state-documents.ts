import { isPlainObject } from "@reduxjs/toolkit";

import type { RecordShard } from "../records/record-shards";
import type { PersistedState } from "../root-reducer";
import type { OtherDevice } from "../sync/other-devices-slice";
import { packDevice, unpackDevice, type PackedDevice } from "./packed-device";

const SHARD_PREFIX = "records:";
const OTHER_DEVICE_PREFIX = "otherDevices:";

/**
 * Returns the documents of `state` in write order. Data precedes the bookkeeping that describes it,
 * so a transaction that is interrupted between two documents leaves a valid state.
 */
export function splitIntoDocuments(state: PersistedState): Map<string, unknown> {
  return new Map<string, unknown>([
    ...state.records.map((shard, index) => [SHARD_PREFIX + index, shard] as const),
    ["masterData", state.masterData],
    ["profile", state.profile],
    ...state.otherDevices.map((device) => [OTHER_DEVICE_PREFIX + device.deviceId, device] as const),
    ["settings", state.settings],
    ["sync", state.sync],
    ["drafts", state.drafts],
  ]);
}

/**
 * Throws if a document is not an object or a shard is missing. Fields are validated when they are
 * written; validating them again would multiply the start-up time.
 */
export function assembleState(
  documents: ReadonlyMap<string, unknown>,
  defaultState: PersistedState,
): PersistedState {
  function getDocument<Value>(name: string, defaultValue?: Value): Value {
    const value = documents.has(name) ? documents.get(name) : defaultValue;
    if (!isPlainObject(value)) {
      throw new Error(`Stored document "${name}" is missing or is not an object`);
    }
    // Immer does not traverse a frozen object, which keeps the first write after a start fast.
    return Object.freeze(value) as Value;
  }

  const names = [...documents.keys()];
  return {
    records: names
      .filter((name) => name.startsWith(SHARD_PREFIX))
      .map((_name, index) => getDocument<RecordShard>(SHARD_PREFIX + index)),
    otherDevices: names
      .filter((name) => name.startsWith(OTHER_DEVICE_PREFIX))
      .map((name) => getDocument<OtherDevice>(name)),
    masterData: getDocument("masterData", defaultState.masterData),
    profile: getDocument("profile", defaultState.profile),
    settings: getDocument("settings", defaultState.settings),
    sync: getDocument("sync", defaultState.sync),
    drafts: getDocument("drafts", defaultState.drafts),
  };
}

export function toStoredValue(name: string, value: unknown): unknown {
  return name.startsWith(OTHER_DEVICE_PREFIX) ? packDevice(value as OtherDevice) : value;
}

export function fromStoredValue(name: string, value: unknown): unknown {
  return name.startsWith(OTHER_DEVICE_PREFIX) ? unpackDevice(value as PackedDevice) : value;
}
