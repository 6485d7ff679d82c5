import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  createOtherDeviceFile,
  createSpray,
  LOWER_MEADOW,
  MASTER_DATA,
} from "@test/support/fixtures";
import {
  readStoredRecords,
  readStoredState,
  renderApp,
  restartApp,
} from "@test/support/render-app";
import { advanceTime, fillField, pressButton, selectDate } from "@test/support/user-actions";

const spray = createSpray();

async function openRepeatedSpray() {
  const services = await renderApp({ sentRecords: [spray] });
  await pressButton("Repeat");
  return services;
}

async function openChangedForm() {
  const services = await renderApp();
  await pressButton("New spray");
  await fillField("Pest or disease", "Mildew");
  await advanceTime(1000);
  return services;
}

describe("saving", () => {
  test("a double tap stores one record", async () => {
    const services = await openRepeatedSpray();
    const saveButton = screen.getByRole("button", { name: "Save spray" });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();
    expect(await readStoredRecords(services, "spray")).toMatchObject([
      { date: "2026-08-10" },
      spray,
    ]);
  });

  test("a record of another season says where it went", async () => {
    await openRepeatedSpray();
    await selectDate("2025-09-01");
    await pressButton("Save spray");
    expect(screen.getByText("It belongs to season 2025, which is now shown.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Season 2025" })).toBeOnTheScreen();
  });

  test("an error disappears when its field is corrected", async () => {
    await openRepeatedSpray();
    await fillField("Dose of Captan 80 WG", "0");
    await pressButton("Save spray");
    expect(screen.getByRole("alert")).toHaveTextContent("Must be greater than 0");
    await fillField("Dose of Captan 80 WG", "2");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("unsaved input", () => {
  test("going back from a changed form asks first", async () => {
    await openChangedForm();
    await act(async () => router.back());
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Pest or disease")).toHaveDisplayValue("Mildew");
  });

  test("a half-filled form survives a restart", async () => {
    await restartApp(await openChangedForm());
    await pressButton("Continue entry");
    expect(screen.getByLabelText("Pest or disease")).toHaveDisplayValue("Mildew");
  });

  test("discarding closes the form and removes its draft", async () => {
    const services = await openChangedForm();
    await pressButton("Close");
    await pressButton("Discard");
    expect(screen.queryByLabelText("Pest or disease")).toBeNull();
    expect((await readStoredState(services)).drafts).toEqual({});
  });
});

describe("deleting", () => {
  test("the row's accessibility action deletes after confirmation", async () => {
    const services = await renderApp({ sentRecords: [spray] });
    fireEvent(screen.getByRole("button", { name: /Scab/ }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await pressButton("Delete spray");
    expect(await readStoredRecords(services, "spray")).toEqual([]);
  });

  test("a link to a deleted record shows the not-found screen", async () => {
    const services = await renderApp({ sentRecords: [spray], initialUrl: `/records/${spray.id}` });
    await pressButton("Delete");
    await pressButton("Delete spray");
    await restartApp(services, `/records/${spray.id}`);
    expect(screen.getByText("This entry no longer exists")).toBeOnTheScreen();
  });
});

test("a record of another phone opens read-only", async () => {
  await renderApp({
    otherDeviceFiles: [createOtherDeviceFile([{ ...spray, deviceLabel: "Tractor" }])],
  });
  await pressButton(/Tractor/);
  expect(screen.getByText("Entered on the phone “Tractor”")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Save|Delete/ })).toBeNull();
});

test("an edited record takes changed master data only on request", async () => {
  const masterData = { ...MASTER_DATA, plots: [{ ...LOWER_MEADOW, areaHa: 0.9 }] };
  await renderApp({ masterData, sentRecords: [spray], initialUrl: `/records/${spray.id}` });
  expect(screen.getByText("Total 2.160 kg")).toBeOnTheScreen();
  await pressButton("Use current details");
  expect(screen.getByText("Total 1.620 kg")).toBeOnTheScreen();
});

test("a picker creates a missing item without losing the form", async () => {
  await openChangedForm();
  await pressButton(/^Operator:/);
  await fillField("Search operators", "Operator Two");
  await pressButton(/^New operator/);
  await pressButton("Save operator");
  expect(await screen.findByRole("button", { name: "Operator: Operator Two" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Pest or disease")).toHaveDisplayValue("Mildew");
});

test("a saved record ends a search that would hide it", async () => {
  await renderApp({ sentRecords: [spray] });
  await fillField("Search plot, product or pest", "scab");
  await pressButton(/Sent/);
  await pressButton("Repeat");
  await fillField("Pest or disease", "Mildew");
  await pressButton("Save spray");
  expect(screen.getByRole("button", { name: /Pending/ })).toBeOnTheScreen();
});
