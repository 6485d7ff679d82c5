import { router, type Href } from "expo-router";

import { toLocalDate } from "@/domain/local-date";
import { DEVICE_ID_KEY } from "@/store/sync/device-id";

import { writeDemoFiles } from "./demo-account";
import type { DevEnvironment } from "./dev-environment";
import { createDeviceSeed, createSampleFarm, generateFarm } from "./sample-farm";
import { seedDevice, type DeviceSeed } from "./seed-device";

export type FarmName = "sample" | "typical" | "large";

/** What the component that renders the app provides. */
export type DevHost = {
  /** Unmounts the app, runs `task`, and mounts the app again. */
  readonly runWhileStopped: (task: () => Promise<void>) => Promise<void>;
  readonly hideMenu: () => void;
};

/** The operations of the dev menu. Browser tests call them through `globalThis.devControls`. */
export type DevControls = DevEnvironment &
  Pick<DevHost, "hideMenu"> & {
    /** Replaces the stored state with `seed` and empties the demo account. */
    readonly resetDevice: (seed?: DeviceSeed) => Promise<void>;
    /** Links the device to a demo account that holds the farm's other devices. */
    readonly loadFarm: (name: FarmName, randomSeed?: number) => Promise<void>;
    /** Erases the device and keeps the demo account, as a new phone would find it. */
    readonly reinstallApp: () => Promise<void>;
    readonly restartApp: () => Promise<void>;
    readonly openRoute: (href: string) => void;
  };

declare global {
  var devControls: DevControls;
}

export function createDevControls(
  environment: DevEnvironment,
  { runWhileStopped, hideMenu }: DevHost,
): DevControls {
  const { services, fileSystem } = environment;
  const { storage } = services;

  async function removeKeys(keyPrefix: string): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  async function replaceAllData(seed: DeviceSeed | undefined): Promise<void> {
    fileSystem.files.clear();
    await removeKeys("");
    if (seed !== undefined) {
      await seedDevice(services, seed);
    }
  }

  async function installFarm(name: FarmName, randomSeed = 1): Promise<void> {
    const today = toLocalDate(services.getCurrentTime());
    const farm =
      name === "sample"
        ? createSampleFarm(today)
        : generateFarm({ size: name, seed: randomSeed, today });
    const seed = createDeviceSeed(farm);
    await replaceAllData({ ...seed, isLinked: true });
    await writeDemoFiles(fileSystem, farm.masterData, seed.otherDeviceFiles);
  }

  async function eraseDevice(): Promise<void> {
    await removeKeys("espalier:");
    await services.credentialStorage.removeItem(DEVICE_ID_KEY);
  }

  return {
    ...environment,
    hideMenu,
    resetDevice: (seed) => runWhileStopped(() => replaceAllData(seed)),
    loadFarm: (name, randomSeed) => runWhileStopped(() => installFarm(name, randomSeed)),
    reinstallApp: () => runWhileStopped(eraseDevice),
    restartApp: () => runWhileStopped(() => Promise.resolve()),
    openRoute: (href) => router.navigate(href as Href),
  };
}
