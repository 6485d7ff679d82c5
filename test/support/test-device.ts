import { createFakeServices } from "@dev/fakes/fake-services";
import { seedDevice, type DeviceSeed } from "@dev/seed-device";

import { MASTER_DATA } from "./fixtures";

export type TestDeviceOptions = DeviceSeed & Parameters<typeof createFakeServices>[0];

/** Returns an onboarded device that holds `MASTER_DATA` unless `options` replaces it. */
export async function createTestDevice(options: TestDeviceOptions = {}) {
  const services = createFakeServices(options);
  const store = await seedDevice(services, { masterData: MASTER_DATA, ...options });
  return { services, store };
}
