import type { Storage } from "redux-persist";

import type { PersistedState } from "../root-reducer";
import type { DocumentStorage } from "./document-storage";
import {
  assembleState,
  fromStoredValue,
  splitIntoDocuments,
  toStoredValue,
} from "./state-documents";

export class StorageWriteError extends Error {
  override readonly name = "StorageWriteError";
}

/** A redux-persist engine that writes only the documents whose reference changed. */
export type StorageEngine = Storage & {
  /** Returns the state that a restart would load. */
  readonly getStoredState: () => PersistedState;
  /** Throws a `StorageWriteError` if a write has failed since the previous call. */
  readonly throwWriteFailure: () => void;
};

/**
 * Rejects if any document is unreadable. Loading here instead of in redux-persist matters: it
 * treats a failed or slow read as empty storage and overwrites it with the initial state.
 */
export async function openStorageEngine(
  documentStorage: DocumentStorage,
  defaultState: PersistedState,
): Promise<StorageEngine> {
  const loadedDocuments = Array.from(
    await documentStorage.readDocuments(),
    ([name, value]) => [name, fromStoredValue(name, value)] as const,
  );
  const loadedState = assembleState(new Map(loadedDocuments), defaultState);
  const storedDocuments = splitIntoDocuments(loadedState);
  const writeFailures: unknown[] = [];

  function getStoredState(): PersistedState {
    return assembleState(storedDocuments, defaultState);
  }

  async function writeChangedDocuments(state: PersistedState): Promise<void> {
    const documents = splitIntoDocuments(state);
    for (const name of storedDocuments.keys()) {
      if (!documents.has(name)) {
        await documentStorage.removeDocument(name);
        storedDocuments.delete(name);
      }
    }
    for (const [name, value] of documents) {
      if (storedDocuments.get(name) !== value) {
        await documentStorage.writeDocument(name, toStoredValue(name, value));
        storedDocuments.set(name, value);
      }
    }
  }

  function throwWriteFailure(): void {
    if (writeFailures.length > 0) {
      throw new StorageWriteError("Writing to storage failed", {
        cause: writeFailures.splice(0)[0],
      });
    }
  }

  return {
    getStoredState,
    throwWriteFailure,
    getItem: () => Promise.resolve(getStoredState()),
    setItem: (_key: string, state: PersistedState) =>
      writeChangedDocuments(state).catch((error: unknown) => writeFailures.push(error)),
    removeItem: () => Promise.reject(new Error("persistor.purge() is not supported")),
  };
}
