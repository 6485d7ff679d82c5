import { selectUnsentCount } from "@/store/records/queue-selectors";
import { selectFarmBook, selectSyncState } from "@/store/records/record-selectors";
import { deleteRecord, saveRecord } from "@/store/records/record-thunks";
import { selectLocalEntry } from "@/store/records/records-slice";
import { createOtherDeviceFile, createSpray } from "@test/support/fixtures";
import { createTestDevice } from "@test/support/test-device";

const spray = createSpray();

function listSprays(store, season = 2026) {
  return selectFarmBook(store.getState()).listRecords("spray", season);
}

describe("sync state", () => {
  test("a new record is pending", async () => {
    const { store } = await createTestDevice();
    await store.dispatch(saveRecord(spray));
    expect(selectSyncState(store.getState(), spray.id)).toBe("pending");
  });

  test("an edited sent record is changed", async () => {
    const { store } = await createTestDevice({ sentRecords: [spray] });
    await store.dispatch(saveRecord({ ...spray, weather: "Dry" }));
    expect(selectSyncState(store.getState(), spray.id)).toBe("changed");
  });

  test("a sent record that is saved unchanged stays sent", async () => {
    const { store } = await createTestDevice({ sentRecords: [spray] });
    await store.dispatch(saveRecord({ ...spray, weather: undefined }));
    expect(selectSyncState(store.getState(), spray.id)).toBe("sent");
  });

  test("a deleted sent record waits as a deletion", async () => {
    const { store } = await createTestDevice({ sentRecords: [spray] });
    await store.dispatch(deleteRecord(spray.id));
    expect(selectSyncState(store.getState(), spray.id)).toBe("deletedPending");
  });

  test("a deleted pending record leaves a tombstone that does not wait", async () => {
    const { store } = await createTestDevice({ pendingRecords: [spray] });
    await store.dispatch(deleteRecord(spray.id));
    expect(selectLocalEntry(store.getState(), spray.id)?.version.type).toBe("tombstone");
    expect(selectUnsentCount(store.getState())).toBe(0);
  });
});

test("the revision increases although the clock was set back", async () => {
  const { store } = await createTestDevice({
    sentRecords: [spray],
    currentTime: new Date("2001-01-01"),
  });
  const edited = await store.dispatch(saveRecord({ ...spray, weather: "Dry" }));
  expect(edited.revision).toBe(spray.revision + 1);
});

test("changing the date moves a record to that year's season", async () => {
  const { store } = await createTestDevice({ sentRecords: [spray] });
  await store.dispatch(saveRecord({ ...spray, date: "2025-12-31" }));
  expect([listSprays(store, 2025).length, listSprays(store, 2026).length]).toEqual([1, 0]);
});

describe("records of other devices", () => {
  test("are listed in date order with this device's", async () => {
    const [older, newer] = [
      createSpray({ date: "2026-07-01" }),
      createSpray({ date: "2026-08-05" }),
    ];
    const { store } = await createTestDevice({
      sentRecords: [spray],
      otherDeviceFiles: [createOtherDeviceFile([older, newer])],
    });
    expect(listSprays(store)).toEqual([newer, spray, older]);
  });

  test("have no sync state", async () => {
    const { store } = await createTestDevice({
      otherDeviceFiles: [createOtherDeviceFile([spray])],
    });
    expect(selectSyncState(store.getState(), spray.id)).toBeUndefined();
  });

  test("a record that both devices hold is listed once", async () => {
    const { store } = await createTestDevice({
      sentRecords: [spray],
      otherDeviceFiles: [createOtherDeviceFile([{ ...spray }])],
    });
    expect(listSprays(store)).toEqual([spray]);
  });

  test("a newer remote revision replaces the local one", async () => {
    const newer = { ...spray, revision: spray.revision + 1, target: "Mildew" };
    const { store } = await createTestDevice({
      sentRecords: [spray],
      otherDeviceFiles: [createOtherDeviceFile([newer])],
    });
    expect(listSprays(store)).toEqual([newer]);
  });

  test("a local deletion hides the older remote copy", async () => {
    const { store } = await createTestDevice({
      sentRecords: [spray],
      otherDeviceFiles: [createOtherDeviceFile([{ ...spray }])],
    });
    await store.dispatch(deleteRecord(spray.id));
    expect(listSprays(store)).toEqual([]);
  });
});
