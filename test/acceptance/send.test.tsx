import { act, screen } from "@testing-library/react-native";

import { SyncFolderError } from "@/services/sync-folder";
import { openExchangeDirectory } from "@test/support/exchange-directory";
import { createSpray } from "@test/support/fixtures";
import { readStoredRecords, renderApp, startApp } from "@test/support/render-app";
import { createTestDevice } from "@test/support/test-device";
import { advanceTime, fillField, pressButton, pressControl } from "@test/support/user-actions";

test.each([
  ["default settings", {}],
  ["automatic send off", { isAutoSendEnabled: false }],
])(
  "acceptance 7: pending records are sent after reconnecting, with %s",
  async (_name, settings) => {
    const pendingRecords = [createSpray(), createSpray(), createSpray()];
    const { services } = await createTestDevice({ isLinked: true, pendingRecords, settings });
    services.faults.setActive("offline", true);
    await startApp(services);
    expect(screen.getAllByText("Pending")).toHaveLength(3);
    await pressControl("tab", /^Sync/);
    expect(screen.getByText("No connection — 3 entries waiting.")).toBeOnTheScreen();

    await act(async () => services.faults.setActive("offline", false));
    await advanceTime();
    await pressButton("Send now");

    expect(openExchangeDirectory(services.fileSystem).readRecordIds()).toHaveLength(3);
    await pressControl("tab", "Sprays");
    expect(screen.getAllByText("Sent")).toHaveLength(3);
  },
);

test("acceptance 8: editing the dose of a sent spray shows Changed", async () => {
  await renderApp({ isLinked: true, pendingRecords: [createSpray()] });
  expect(screen.getByText("Sent")).toBeOnTheScreen();

  await pressButton(/Scab/);
  await fillField("Dose of Captan 80 WG", "2");
  await pressButton("Save spray");

  expect(screen.getByText("Changed")).toBeOnTheScreen();
});

test("acceptance 8: the deletion of a sent record appears in the next sent file", async () => {
  const [keptSpray, deletedSpray] = [createSpray(), createSpray({ target: "Mildew" })];
  const services = await renderApp({ isLinked: true, pendingRecords: [keptSpray, deletedSpray] });
  expect(screen.getAllByText("Sent")).toHaveLength(2);

  await pressButton(/Mildew/);
  await pressButton("Delete");
  await pressButton("Delete spray");
  expect(screen.queryByText(/Mildew/)).toBeNull();
  await pressControl("tab", /^Sync/);
  expect(screen.getByLabelText("Deleted: 1")).toBeOnTheScreen();
  await pressButton("Send now");

  const { records, tombstones } = openExchangeDirectory(services.fileSystem).readDeviceFile();
  expect(Object.keys(tombstones)).toEqual([deletedSpray.id]);
  expect(Object.keys(records)).toEqual([keptSpray.id]);
  expect(await readStoredRecords(services, "spray")).toEqual([keptSpray]);
});

test("acceptance 9: a failed send shows Failed and its error, and the next one has no duplicates", async () => {
  const pendingRecords = [createSpray(), createSpray()];
  const { services } = await createTestDevice({ isLinked: true, pendingRecords });
  const listSpy = jest
    .spyOn(services.syncFolder, "list")
    .mockRejectedValue(new SyncFolderError("unreachable", "Simulated outage"));
  await startApp(services, "/sync");

  await pressButton("Send now");
  expect(screen.getByText("The storage service cannot be reached")).toBeOnTheScreen();
  await pressControl("tab", "Sprays");
  expect(screen.getAllByText("Failed")).toHaveLength(2);

  listSpy.mockRestore();
  await pressControl("tab", /^Sync/);
  await pressButton("Send now");

  expect(screen.getByText("All entries sent")).toBeOnTheScreen();
  expect(openExchangeDirectory(services.fileSystem).readRecordIds()).toEqual(
    pendingRecords.map(({ id }) => id),
  );
});
