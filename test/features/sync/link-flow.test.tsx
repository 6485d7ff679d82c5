import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { SyncFolderError } from "@/services/sync-folder";
import { AUTO_SEND_DELAY_MS } from "@/store/sync/auto-send";
import { TAB_ROLE } from "@/ui/tab-role";
import { createFakeServices } from "@dev/fakes/fake-services";
import { openExchangeDirectory } from "@test/support/exchange-directory";
import { createOtherDeviceFile, createSpray } from "@test/support/fixtures";
import { readStoredState, renderApp, startApp } from "@test/support/render-app";
import { advanceTime, fillField, pressButton, pressControl } from "@test/support/user-actions";

async function pressSystemBack() {
  await act(async () => router.back());
  await advanceTime();
}

async function openSignInStep(services = createFakeServices()) {
  await startApp(services);
  await pressButton("Connect file-sync account");
  await pressButton(/^Demo account/);
  return services;
}

async function openDirectoryStep() {
  const services = await openSignInStep();
  await pressButton("Sign in with browser");
  return services;
}

async function openDeviceStep() {
  const directory = openExchangeDirectory((await openDirectoryStep()).fileSystem);
  directory.writeDeviceFile(createOtherDeviceFile([createSpray({ deviceLabel: "Tractor" })]));
  await pressButton("Use this folder");
  await pressButton("Continue");
  return directory;
}

async function renderWithExpiredSignIn() {
  const services = await renderApp({
    isLinked: true,
    pendingRecords: [createSpray()],
    settings: { isAutoSendEnabled: false },
    initialUrl: "/sync",
  });
  services.faults.setActive("expiredSignIn", true);
  await pressButton("Send now");
  return services;
}

test("the first link leads to the import, with only the tabs underneath", async () => {
  const services = await openDirectoryStep();

  await pressButton("Use this folder");
  await pressControl("radio", /^Farm program/);
  await pressButton("Continue");

  expect(screen).toHavePathname("/master-data/import");
  expect(await readStoredState(services)).toMatchObject({
    sync: { link: { directoryPath: "/FarmRecords" } },
    settings: { format: "farmProgram" },
  });
  await pressSystemBack();
  expect(screen.getByRole(TAB_ROLE, { name: "Sprays" })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test("the system's back action returns one step", async () => {
  await openDirectoryStep();
  await pressButton("Use this folder");

  await pressSystemBack();

  expect(screen.getByText("Choose the exchange folder")).toBeOnTheScreen();
});

test("cancelling after the sign-in removes the credentials", async () => {
  const services = await openDirectoryStep();

  await pressButton("Cancel");

  expect(screen).toHavePathname("/welcome");
  await expect(services.syncFolder.list("/")).rejects.toMatchObject({ code: "unauthorized" });
});

test("a refused password can be corrected without retyping the other fields", async () => {
  const services = createFakeServices();
  const signInSpy = jest
    .spyOn(services.syncFolder, "signIn")
    .mockRejectedValueOnce(new SyncFolderError("unauthorized", "Simulated status 401"));
  await openSignInStep({
    ...services,
    syncProviders: [{ ...services.syncProviders[0], signInMethod: "appPassword" }],
  });
  await fillField("Server address", " https://cloud.example.com/dav ");
  await fillField("User name", "grower");
  await fillField("App password", "wrong");
  await pressButton("Sign in");
  expect(screen.getByText("The sign-in was refused")).toBeOnTheScreen();

  await fillField("App password", "correct");
  await pressButton("Sign in");

  expect(signInSpy.mock.lastCall).toMatchObject([
    { serverUrl: "https://cloud.example.com/dav", username: "grower", password: "correct" },
  ]);
  expect(screen.getByText("Choose the exchange folder")).toBeOnTheScreen();
});

test("a sign-in that waits for the browser can be stopped", async () => {
  const services = await openSignInStep();
  const signInSpy = jest
    .spyOn(services.syncFolder, "signIn")
    .mockReturnValue(new Promise(() => undefined));
  await pressButton("Sign in with browser");

  await pressButton("Stop waiting");

  expect(signInSpy.mock.lastCall[0].signal.aborted).toBe(true);
});

test("a failed listing can be retried", async () => {
  const services = await openDirectoryStep();
  services.fileSystem.writeFile("/Invoices/2026.txt", new Uint8Array());
  services.faults.setActive("timeout", true);
  await pressButton("Up one level");
  services.faults.setActive("timeout", false);

  await pressButton("Try again");

  expect(screen.getByRole("button", { name: "Invoices" })).toBeOnTheScreen();
});

test("a new phone shows the other phone's records under its label", async () => {
  const directory = await openDeviceStep();

  await pressButton("Add as a new phone");
  await pressSystemBack();
  await advanceTime(AUTO_SEND_DELAY_MS);

  expect(screen.getByRole("button", { name: /Scab/ })).toHaveTextContent(/Tractor/);
  expect(directory.readDeviceFile("Tractor").deviceId).toBe("tractor-device-id");
});

test("a restored phone owns the previous phone's records and file", async () => {
  const directory = await openDeviceStep();

  await pressControl("radio", /^Restore “Tractor”/);
  await pressButton("Restore on this phone");
  await pressSystemBack();
  await advanceTime(AUTO_SEND_DELAY_MS);

  expect(screen.getByRole("button", { name: /Scab/ })).toHaveTextContent(/Sent/);
  expect(directory.listFileNames()).toEqual(["records-Tractor.json", "record-book-2026.xlsx"]);
});

test("a newly created folder receives the records that were already sent", async () => {
  const spray = createSpray();
  const services = await renderApp({
    isLinked: true,
    sentRecords: [spray],
    initialUrl: "/link?mode=folder",
  });

  await pressButton("Up one level");
  await pressButton("New folder");
  await fillField("Folder name", "Mühle");
  await pressButton("Add folder");
  await pressButton("Use this folder");
  await advanceTime(AUTO_SEND_DELAY_MS);

  expect(openExchangeDirectory(services.fileSystem, "/Mühle").readRecordIds()).toEqual([spray.id]);
});

test("reconnecting returns to the Sync tab with the queue intact", async () => {
  await renderWithExpiredSignIn();

  await pressButton("Reconnect");
  await pressButton("Sign in with browser");

  expect(screen.getByText("1 entry waiting to be sent")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send now" })).toBeEnabled();
});

test("reconnecting to another account asks for a folder before anything is written", async () => {
  const services = await renderApp({
    isLinked: true,
    pendingRecords: [createSpray()],
    initialUrl: "/link?mode=reconnect",
  });
  services.fileSystem.files.clear();

  await pressButton("Sign in with browser");
  await act(async () => services.emitAppState("foreground"));
  await advanceTime();

  expect(screen.getByText(/files were not found in this account/)).toBeOnTheScreen();
  expect(services.fileSystem.files.size).toBe(0);
});
