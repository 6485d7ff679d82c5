import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  createFertilization,
  createOtherDeviceFile,
  createSpray,
  LOWER_MEADOW,
  MASTER_DATA,
} from "@test/support/fixtures";
import { addProduct, selectPlots } from "@test/support/record-actions";
import {
  readStoredRecords,
  readStoredState,
  renderApp,
  restartApp,
} from "@test/support/render-app";
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  selectDate,
} from "@test/support/user-actions";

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

test("40 selected plots show five names and the total", async () => {
  const plots = Array.from({ length: 40 }, (_, index) => ({
    ...LOWER_MEADOW,
    id: `plot-${index}`,
    name: `Row ${index + 1}`,
    areaHa: 0.25,
  }));
  await renderApp({ masterData: { ...MASTER_DATA, plots }, initialUrl: "/records/new?type=spray" });
  await pressButton("Plots");
  await pressButton("Select all");
  await pressButton("Use 40 plots · 10.00 ha");
  await addProduct("Captan 80 WG", "1.5");
  expect(screen.getByText("+35")).toBeOnTheScreen();
  expect(screen.getByText("Total 15.000 kg")).toBeOnTheScreen();
});

test("a growth stage is chosen by its name for the selected crop", async () => {
  await renderApp({ initialUrl: "/records/new?type=spray" });
  await selectPlots("Church Slope");
  await pressButton("More details");
  await pressButton("Growth stage");
  await pressControl("radio", /Pea size/);
  expect(screen.getByLabelText("BBCH code")).toHaveDisplayValue("75");
});

test("a fertilization shows its nitrogen per hectare", async () => {
  await renderApp({ initialUrl: "/records/new?type=fertilization" });
  await addProduct("Calcium Nitrate", "200");
  expect(screen.getByLabelText("Nitrogen: 31 kg N/ha")).toBeOnTheScreen();
});

test("a fertilization is repeated from its form", async () => {
  const record = createFertilization({ method: "fertigation" });
  const services = await renderApp({ sentRecords: [record], initialUrl: `/records/${record.id}` });
  await pressButton("Repeat");
  await pressButton("Save fertilization");
  expect(await readStoredRecords(services, "fertilization")).toMatchObject([
    { date: "2026-08-10", method: "fertigation", lines: record.lines },
    record,
  ]);
});

test("a purchase in grams is stored as typed", async () => {
  const services = await renderApp({ initialUrl: "/records/new?type=purchase&productId=101" });
  await fillField("Quantity", "500");
  await pressControl("radio", "g");
  await fillField("Supplier", "Farm Supply");
  await fillField("Invoice or delivery no.", "R-1");
  await pressButton("Save purchase");
  expect(await readStoredRecords(services, "purchase")).toMatchObject([
    { productId: "101", quantity: 500, unit: "g" },
  ]);
});
