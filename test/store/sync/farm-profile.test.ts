import { updateProfile } from "@/store/settings/settings-thunks";
import { createSyncFarm } from "@test/support/sync-farm";

async function createGermanAndItalianDevices() {
  const { addDevice } = createSyncFarm();
  const german = await addDevice("Orchard", { languageTags: ["de-IT"] });
  const italian = await addDevice("Tractor", {
    languageTags: ["it-IT"],
    currentTime: new Date("2026-08-11T08:00:00"),
  });
  return { german, italian };
}

async function sendInOrder(...devices) {
  for (const device of devices) {
    await device.sendRecords();
  }
}

test("the first device that sends sets the book language of the farm", async () => {
  const { german, italian } = await createGermanAndItalianDevices();

  await sendInOrder(german, italian, german);

  expect(german.getState().profile.bookLanguage).toBe("de");
  expect(italian.getState().profile.bookLanguage).toBe("de");
});

test("an empty profile that is sent first does not replace the farm's name", async () => {
  const { german, italian } = await createGermanAndItalianDevices();
  await german.dispatch(updateProfile({ name: "Linden Farm" }));

  await sendInOrder(italian, german, italian);

  expect(german.getState().profile).toMatchObject({ name: "Linden Farm", bookLanguage: "it" });
  expect(italian.getState().profile).toEqual(german.getState().profile);
});

test("a field edited before the first send does not erase the farm's other fields", async () => {
  const { german, italian } = await createGermanAndItalianDevices();
  await german.dispatch(updateProfile({ name: "Linden Farm", hasExtraWaitingDay: true }));
  await italian.dispatch(updateProfile({ farmNo: "4711" }));

  await sendInOrder(german, italian, german);

  expect(german.getState().profile).toMatchObject({
    name: "Linden Farm",
    hasExtraWaitingDay: true,
    farmNo: "4711",
  });
});

test("a field that is cleared after the first send is cleared on every device", async () => {
  const { german, italian } = await createGermanAndItalianDevices();
  await german.dispatch(updateProfile({ farmNo: "4711" }));
  await sendInOrder(german, italian);
  await italian.dispatch(updateProfile({ farmNo: "" }));

  await sendInOrder(italian, german);

  expect(german.getState().profile.farmNo).toBe("");
});
