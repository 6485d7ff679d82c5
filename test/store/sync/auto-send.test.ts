import { formClosed, formOpened } from "@/store/session-slice";
import { updateProfile } from "@/store/settings/settings-thunks";
import { AUTO_SEND_DELAY_MS, BUILD_PAUSE_MS, startAutoSend } from "@/store/sync/auto-send";
import { createOtherDeviceFile, createSpray } from "@test/support/fixtures";
import { createSyncFarm, runDuringNextWrite } from "@test/support/sync-farm";

const AUTO_SEND_OFF = { settings: { isAutoSendEnabled: false } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startDevice(options = {}) {
  const { directory, addDevice } = createSyncFarm();
  const orchard = await addDevice("Orchard", options);
  const stopAutoSend = startAutoSend(orchard.store, orchard.services);
  await jest.advanceTimersByTimeAsync(0);
  return { directory, orchard, stopAutoSend };
}

async function emitAppState({ services }, appState: "foreground" | "background") {
  services.emitAppState(appState);
  await jest.advanceTimersByTimeAsync(0);
}

test("waiting records are sent at the start", async () => {
  const spray = createSpray();

  const { orchard } = await startDevice({ pendingRecords: [spray] });

  expect(orchard.getSyncState(spray.id)).toBe("sent");
});

test("a send starts one minute after the last save", async () => {
  const { orchard } = await startDevice();
  const spray = await orchard.saveRecord(createSpray());
  await jest.advanceTimersByTimeAsync(30_000);
  await orchard.saveRecord(createSpray());

  await jest.advanceTimersByTimeAsync(59_999);
  expect(orchard.getSyncState(spray.id)).toBe("pending");

  await jest.advanceTimersByTimeAsync(1);
  expect(orchard.getSyncState(spray.id)).toBe("sent");
});

test("a profile change is sent without a waiting record", async () => {
  const { directory, orchard } = await startDevice();
  await orchard.dispatch(updateProfile({ name: "Linden Farm" }));

  await jest.advanceTimersByTimeAsync(AUTO_SEND_DELAY_MS);

  expect(directory.readDeviceFile().profile.name).toBe("Linden Farm");
});

test("a record stays pending while offline and is sent when the connection returns", async () => {
  const { orchard } = await startDevice();
  orchard.services.faults.setActive("offline", true);
  const spray = await orchard.saveRecord(createSpray());
  await jest.advanceTimersByTimeAsync(AUTO_SEND_DELAY_MS);
  expect(orchard.getSyncState(spray.id)).toBe("pending");

  orchard.services.faults.setActive("offline", false);
  await jest.advanceTimersByTimeAsync(0);

  expect(orchard.getSyncState(spray.id)).toBe("sent");
});

test("losing the connection during an automatic send leaves the record pending", async () => {
  const { orchard } = await startDevice();
  const spray = await orchard.saveRecord(createSpray());
  runDuringNextWrite(orchard, () => orchard.services.faults.setActive("offline", true));

  await jest.advanceTimersByTimeAsync(AUTO_SEND_DELAY_MS);

  expect(orchard.getSyncState(spray.id)).toBe("pending");
});

test.each(["foreground", "background"] as const)(
  "entering the %s sends at once",
  async (appState) => {
    const { orchard } = await startDevice();
    const spray = await orchard.saveRecord(createSpray());

    await emitAppState(orchard, appState);

    expect(orchard.getSyncState(spray.id)).toBe("sent");
  },
);

test.each([true, false])(
  "entering the foreground refreshes other devices with isAutoSendEnabled %s",
  async (isAutoSendEnabled) => {
    const { directory, orchard } = await startDevice({ settings: { isAutoSendEnabled } });
    const spray = createSpray();
    directory.writeDeviceFile(createOtherDeviceFile([spray]));

    await emitAppState(orchard, "foreground");

    expect(orchard.listSprays()).toEqual([spray]);
  },
);

test("nothing is uploaded while automatic send is off", async () => {
  const { directory, orchard } = await startDevice(AUTO_SEND_OFF);
  await orchard.saveRecord(createSpray());

  await jest.advanceTimersByTimeAsync(AUTO_SEND_DELAY_MS);
  await emitAppState(orchard, "background");
  await emitAppState(orchard, "foreground");

  expect(directory.listFileNames()).toEqual([]);
});

test("an expired sign-in is not retried automatically", async () => {
  const { orchard } = await startDevice();
  orchard.services.faults.setActive("expiredSignIn", true);
  const listSpy = jest.spyOn(orchard.services.syncFolder, "list");

  await emitAppState(orchard, "foreground");
  await emitAppState(orchard, "foreground");

  expect(listSpy).toHaveBeenCalledTimes(1);
});

test("a burst of triggers starts one send and queues one more", async () => {
  const { orchard } = await startDevice();
  const listSpy = jest.spyOn(orchard.services.syncFolder, "list");

  await Promise.all(Array.from({ length: 5 }, () => emitAppState(orchard, "foreground")));

  expect(listSpy).toHaveBeenCalledTimes(2);
});

test("stopping cancels the scheduled send and all triggers", async () => {
  const { orchard, stopAutoSend } = await startDevice();
  const spray = await orchard.saveRecord(createSpray());

  stopAutoSend();
  await jest.advanceTimersByTimeAsync(AUTO_SEND_DELAY_MS);
  await emitAppState(orchard, "foreground");

  expect(orchard.getSyncState(spray.id)).toBe("pending");
});

test("while a form is open, a send writes only the device file", async () => {
  const { directory, orchard } = await startDevice();
  await orchard.saveRecord(createSpray());
  orchard.dispatch(formOpened());

  await orchard.sendRecords();

  expect(directory.listFileNames()).toEqual(["records-Orchard.json"]);
});

test("closing the form writes the season files with the records that were sent", async () => {
  const { directory, orchard } = await startDevice(AUTO_SEND_OFF);
  const sentSpray = await orchard.saveRecord(createSpray());
  orchard.dispatch(formOpened());
  await orchard.sendRecords();
  await orchard.saveRecord(createSpray());

  orchard.dispatch(formClosed());
  await jest.advanceTimersByTimeAsync(BUILD_PAUSE_MS);

  expect(directory.readExportedSprayIds()).toEqual([sentSpray.id]);
});

test("after the start, the season files wait for BUILD_PAUSE_MS", async () => {
  const spray = createSpray();
  const { directory } = await startDevice({ pendingRecords: [spray] });

  await jest.advanceTimersByTimeAsync(BUILD_PAUSE_MS - 1);
  expect(directory.listFileNames()).toEqual(["records-Orchard.json"]);

  await jest.advanceTimersByTimeAsync(1);
  expect(directory.readExportedSprayIds()).toEqual([spray.id]);
});

test("closing a form starts a new pause before the season files", async () => {
  const { directory, orchard } = await startDevice({ pendingRecords: [createSpray()] });
  orchard.dispatch(formOpened());
  await jest.advanceTimersByTimeAsync(BUILD_PAUSE_MS);

  orchard.dispatch(formClosed());
  await jest.advanceTimersByTimeAsync(BUILD_PAUSE_MS - 1);

  expect(directory.listFileNames()).toEqual(["records-Orchard.json"]);
});

test("entering the background writes paused season files at once", async () => {
  const spray = createSpray();
  const { directory, orchard } = await startDevice({ pendingRecords: [spray] });

  await emitAppState(orchard, "background");

  expect(directory.readExportedSprayIds()).toEqual([spray.id]);
});

test("entering the background uploads a new record before paused season files", async () => {
  const { orchard } = await startDevice({ pendingRecords: [createSpray()] });
  await orchard.saveRecord(createSpray());
  const writeSpy = jest.spyOn(orchard.services.syncFolder, "write");

  await emitAppState(orchard, "background");

  expect(writeSpy.mock.calls[0][0]).toMatch(/records-Orchard\.json$/);
});

test("a send that the grower requests ignores the pause", async () => {
  const spray = createSpray();
  const { directory, orchard } = await startDevice({ pendingRecords: [spray] });

  await orchard.sendRecords();

  expect(directory.readExportedSprayIds()).toEqual([spray.id]);
});
