import { screen } from "@testing-library/react-native";

import { openExchangeDirectory } from "@test/support/exchange-directory";
import { createOtherDeviceFile, createSpray } from "@test/support/fixtures";
import { readStoredRecords, readStoredState, renderApp } from "@test/support/render-app";
import { fillField, pressButton, pressControl } from "@test/support/user-actions";

function renderSyncTab() {
  return renderApp({
    isLinked: true,
    pendingRecords: [createSpray()],
    settings: { isAutoSendEnabled: false },
    initialUrl: "/sync",
  });
}

async function openLabelConflict() {
  const directory = openExchangeDirectory((await renderSyncTab()).fileSystem);
  directory.writeDeviceFile(createOtherDeviceFile([createSpray()], { deviceLabel: "Orchard" }));
  await pressButton("Send now");
  await pressButton("Choose label or restore");
  return directory;
}

test("the Sync tab of an unlinked phone leads to the link flow", async () => {
  await renderApp({ initialUrl: "/sync" });

  await pressButton("Connect account");

  expect(screen).toHavePathname("/link");
});

test("a running send shows progress and disables the buttons", async () => {
  const services = await renderSyncTab();
  jest.spyOn(services.syncFolder, "write").mockReturnValue(new Promise(() => undefined));

  await pressButton("Send now");

  expect(screen.getByRole("progressbar", { name: "Uploading your entries" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send now" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Import master data" })).toBeDisabled();
});

test("the history lists a finished send", async () => {
  await renderApp({ isLinked: true, pendingRecords: [createSpray()], initialUrl: "/sync" });

  await pressButton(/^Recent sends/);

  expect(screen.getByText("1 entry sent")).toBeOnTheScreen();
});

test("the list of phones shows when each one last sent", async () => {
  const services = await renderSyncTab();
  openExchangeDirectory(services.fileSystem).writeDeviceFile(
    createOtherDeviceFile([createSpray()]),
  );
  await pressButton("Send now");

  await pressButton(/^Phones on this farm/);

  expect(screen.getByRole("button", { name: "Tractor" })).toHaveTextContent(
    /1 entry · Last sent yesterday, 19:05/,
  );
});

test("a label conflict is resolved with another label", async () => {
  const directory = await openLabelConflict();

  await pressButton(/^Choose another label/);
  await fillField("Label of this phone", " Tractor ");
  await pressButton("Save label");
  await pressButton("Send now");

  expect(directory.readRecordIds("Orchard")).toHaveLength(1);
  expect(directory.readRecordIds("Tractor")).toHaveLength(1);
});

test("a label conflict is resolved by a restore", async () => {
  const directory = await openLabelConflict();

  await pressButton(/^Restore “Orchard”/);
  await pressButton("Restore on this phone");
  await pressButton("Send now");

  expect(directory.readRecordIds("Orchard")).toHaveLength(2);
});

test("a label that is not valid in a file name is refused", async () => {
  await renderApp({ initialUrl: "/device-label" });

  await fillField("Label of this phone", "North/South");
  await pressButton("Save label");

  expect(screen.getByText(/^Use only letters, digits/)).toBeOnTheScreen();
});

test("unlinking in Settings removes the link after a confirmation", async () => {
  const services = await renderApp({ isLinked: true, initialUrl: "/settings" });

  await pressButton(/^Unlink account/);
  await pressButton("Unlink");

  expect((await readStoredState(services)).sync.link).toBeUndefined();
});

test("a backup saved on one phone is restored on another, without an account", async () => {
  const spray = createSpray();
  const oldServices = await renderApp({ pendingRecords: [spray], initialUrl: "/settings" });
  await pressButton(/^Save a backup/);
  screen.unmount();
  const newServices = await renderApp({ initialUrl: "/settings" });
  newServices.filesToPick.push(...oldServices.sharedFiles);

  await pressButton(/^Restore a backup/);
  await pressButton("Restore backup");

  expect(await readStoredRecords(newServices, "spray")).toEqual([spray]);
});

test("a picked file that is not a backup gets a message", async () => {
  const services = await renderApp({ initialUrl: "/settings" });
  services.filesToPick.push({ fileName: "photo.jpg", bytes: Uint8Array.of(0xff, 0xd8) });

  await pressButton(/^Restore a backup/);

  expect(screen.getByText(/^The file is incomplete or is not a backup/)).toBeOnTheScreen();
});

test("opening the Sync tab writes the record book that the start paused", async () => {
  const { fileSystem } = await renderApp({ isLinked: true, pendingRecords: [createSpray()] });
  const directory = openExchangeDirectory(fileSystem);
  expect(directory.listFileNames()).not.toContain("record-book-2026.xlsx");

  await pressControl("tab", /^Sync/);

  expect(directory.listFileNames()).toContain("record-book-2026.xlsx");
});
