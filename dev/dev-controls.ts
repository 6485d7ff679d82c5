import { router, type Href } from "expo-router";

import type { DevEnvironment } from "./dev-environment";
import { seedDevice, type DeviceSeed } from "./seed-device";

/** The operations of the dev menu. Browser tests call them through `globalThis.devControls`. */
export type DevControls = DevEnvironment & {
  /** Replaces the stored state with `seed`, or erases it, and restarts the app. */
  readonly resetDevice: (seed?: DeviceSeed) => Promise<void>;
  readonly restartApp: () => Promise<void>;
  readonly openRoute: (href: string) => void;
};

declare global {
  var devControls: DevControls;
}

/** Unmounts the app, runs `task`, and mounts the app again. */
export type RunWhileStopped = (task: () => Promise<void>) => Promise<void>;

export function createDevControls(
  environment: DevEnvironment,
  runWhileStopped: RunWhileStopped,
): DevControls {
  const { services, fileSystem } = environment;

  async function eraseDevice(): Promise<void> {
    fileSystem.files.clear();
    const keys = await services.storage.getAllKeys();
    await Promise.all(keys.map((key) => services.storage.removeItem(key)));
  }

  return {
    ...environment,
    resetDevice: (seed) =>
      runWhileStopped(async () => {
        await eraseDevice();
        if (seed !== undefined) {
          await seedDevice(services, seed);
        }
      }),
    restartApp: () => runWhileStopped(() => Promise.resolve()),
    openRoute: (href) => router.navigate(href as Href),
  };
}
