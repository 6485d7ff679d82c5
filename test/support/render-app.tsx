import { screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import type { RecordType } from "@/domain/record";
import { AppProviders, StoreLoader } from "@/features/shell";
import { i18n } from "@/i18n/translator";
import { openAppStore } from "@/store/open-app-store";
import { selectFarmBook } from "@/store/records/record-selectors";
import type { FakeServices } from "@dev/fakes/fake-services";
import { TextDateTimePicker } from "@dev/fakes/text-date-time-picker";

import { createTestDevice, type TestDeviceOptions } from "./test-device";
import { advanceTime } from "./user-actions";

/** Starts the whole app on the storage of `services`. */
export async function startApp(services: FakeServices, initialUrl = "/") {
  const appServices = { ...services, DateTimePicker: TextDateTimePicker };
  renderRouter("./src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={appServices}>
        <StoreLoader>{children}</StoreLoader>
      </AppProviders>
    ),
  });
  await waitFor(() => expect(screen.queryByLabelText(i18n.t("common.loading"))).toBeNull());
  await advanceTime();
}

/** Seeds a device and starts the app on it. */
export async function renderApp(options: TestDeviceOptions & { initialUrl?: string } = {}) {
  const { services } = await createTestDevice(options);
  await startApp(services, options.initialUrl);
  return services;
}

export async function restartApp(services: FakeServices, initialUrl = "/") {
  screen.unmount();
  await startApp(services, initialUrl);
}

/** Loads the state from storage, as a restart would. */
export async function readStoredState(services: FakeServices) {
  return (await openAppStore(services)).getState();
}

export async function readStoredRecords<Type extends RecordType>(
  services: FakeServices,
  type: Type,
  season = 2026,
) {
  return selectFarmBook(await readStoredState(services)).listRecords(type, season);
}
