import type { AppServices } from "@/services/app-services";

export const DEVICE_ID_KEY = "espalier.deviceId";

/** The id is in `credentialStorage`, so that a system backup cannot clone it to a second phone. */
export async function getDeviceId(services: AppServices): Promise<string> {
  return (await services.credentialStorage.getItem(DEVICE_ID_KEY)) ?? createDeviceId(services);
}

export async function createDeviceId({
  credentialStorage,
  createUuid,
}: AppServices): Promise<string> {
  const deviceId = createUuid();
  await credentialStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
