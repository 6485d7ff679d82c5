import { isEqualContent } from "@/domain/revision";
import type { ExchangeFormat } from "@/exchange/exchange-file";
import type { SignInOptions, SyncProvider } from "@/services/sync-folder";

import { commitAction, runTransaction } from "../persistence/transaction";
import { settingsChanged } from "../settings/settings-slice";
import type { AppThunk } from "../types";
import { createDeviceId } from "./device-id";
import { storeRestoredDevice } from "./device-thunks";
import { createOtherDevice } from "./other-device-cache";
import type { OtherDevice } from "./other-devices-slice";
import { scanDirectory } from "./scan-directory";
import { removeSignInHint, storeSignInHint } from "./sign-in-hint";
import { createSyncContext } from "./sync-context";
import {
  destinationChanged,
  errorResolved,
  linkChanged,
  selectKnownFiles,
  selectLastLink,
  selectSyncLink,
  type SyncLink,
} from "./sync-slice";

// These thunks hold `syncMutex`, so neither the account nor the directory changes during a send.

export type LinkOptions = {
  readonly link: SyncLink;
  readonly format: ExchangeFormat;
  readonly restoredDevice?: OtherDevice;
};

/** If the new credentials lead to another account's directory, the link is removed. */
export function signInToProvider(
  provider: SyncProvider,
  options: SignInOptions = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    services.syncMutex.runExclusive(async () => {
      await provider.syncFolder.signIn(options);
      await storeSignInHint(services, provider.id, options);
      if (selectLastLink(getState()) === undefined) {
        // The iOS keychain keeps the id of a removed installation, whose records this one lacks.
        await createDeviceId(services);
      }
      const link = selectSyncLink(getState());
      if (link?.providerId === provider.id) {
        const isKnown = await dispatch(checkIsKnownDestination(link));
        await dispatch(
          commitAction(isKnown ? errorResolved("unauthorized") : linkChanged(undefined)),
        );
      }
    });
}

/** Returns the devices in the directory, or none if this device already has a file there. */
export function listRestorableDevices(link: SyncLink): AppThunk<Promise<OtherDevice[]>> {
  return (dispatch, _getState, { syncMutex }) =>
    syncMutex.runExclusive(async () => {
      const context = await dispatch(createSyncContext(link));
      const { deviceFiles, downloadError } = await scanDirectory(context, []);
      if (downloadError !== undefined) {
        throw downloadError;
      }
      const devices = deviceFiles.flatMap((file) => createOtherDevice(file) ?? []);
      return devices.some(({ deviceId }) => deviceId === context.deviceId) ? [] : devices;
    });
}

/** A new destination clears the caches of other devices, and the next send writes everything. */
export function linkDirectory({
  link,
  format,
  restoredDevice,
}: LinkOptions): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncMutex }) =>
    syncMutex.runExclusive(async () => {
      const previousProviderId = selectSyncLink(getState())?.providerId;
      const isKnown = await dispatch(checkIsKnownDestination(link));
      await dispatch(
        runTransaction((commit) => {
          if (!isKnown) {
            commit(destinationChanged());
          }
          commit(linkChanged(link));
          commit(settingsChanged({ format, isOnboardingComplete: true }));
        }),
      );
      if (restoredDevice !== undefined) {
        await dispatch(storeRestoredDevice(restoredDevice));
      }
      await dispatch(signOutUnlessLinked(previousProviderId));
    });
}

/** Removes the credentials. All records stay, including the cached ones of other devices. */
export function unlinkDirectory(): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncMutex }) =>
    syncMutex.runExclusive(async () => {
      const providerId = selectSyncLink(getState())?.providerId;
      await dispatch(commitAction(linkChanged(undefined)));
      await dispatch(signOutUnlessLinked(providerId));
    });
}

/** Removes the credentials of a sign-in that did not lead to a link. */
export function discardUnusedSignIn(providerId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncMutex }) =>
    syncMutex.runExclusive(() => dispatch(signOutUnlessLinked(providerId)));
}

function signOutUnlessLinked(providerId: string | undefined): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const provider = services.syncProviders.find(({ id }) => id === providerId);
    if (provider === undefined || providerId === selectSyncLink(getState())?.providerId) {
      return;
    }
    try {
      await provider.syncFolder.signOut();
      await removeSignInHint(services, provider.id);
    } catch (error) {
      services.logger.logError(`Sign-out from providerId "${providerId}" failed`, error);
    }
  };
}

/** Providers expose no account id, so a directory is recognized by the devices that it holds. */
function checkIsKnownDestination(link: SyncLink): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!isEqualContent(link, selectLastLink(getState()))) {
      return false;
    }
    const knownFiles = selectKnownFiles(getState());
    const knownIds = new Set(knownFiles.flatMap((file) => file.deviceId ?? []));
    if (knownFiles.every((file) => file.contentHash === undefined)) {
      // No file was ever seen there, so nothing could tell two accounts apart.
      return true;
    }
    const { deviceFiles } = await scanDirectory(
      await dispatch(createSyncContext(link)),
      knownFiles,
    );
    return deviceFiles.some(
      ({ knownFile: { deviceId } }) => deviceId !== undefined && knownIds.has(deviceId),
    );
  };
}
