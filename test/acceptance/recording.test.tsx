import { screen } from "@testing-library/react-native";

import { CAPTAN, createDelivery, createSpray, SULPHUR } from "@test/support/fixtures";
import {
  addProduct,
  fillDelivery,
  openDeliveryForm,
  selectPlots,
} from "@test/support/record-actions";
import { readStoredRecords, renderApp, startApp } from "@test/support/render-app";
import { createTestDevice } from "@test/support/test-device";
import { pressButton, pressControl, selectDate } from "@test/support/user-actions";

test("acceptance 2: an offline spray shows its total and is pending", async () => {
  const { services } = await createTestDevice({ isLinked: true });
  services.faults.setActive("offline", true);
  await startApp(services);

  await pressButton("New spray");
  await selectPlots("Lower Meadow", "Mill Field");
  await addProduct("Captan 80 WG", "0.5");
  expect(screen.getByText("Total 1.000 kg")).toBeOnTheScreen();
  await pressButton("Save spray");

  expect(await screen.findByRole("button", { name: /Captan 80 WG/ })).toHaveTextContent(/Pending/);
});

test("acceptance 3: the longest waiting period gives the earliest harvest date", async () => {
  await renderApp();

  await pressButton("New spray");
  await selectDate("2026-08-01");
  await addProduct("Sulphur 80 WG", "3");
  await addProduct("Captan 80 WG", "1.8");

  expect(screen.getByLabelText("Earliest harvest: Sat 22 Aug")).toBeOnTheScreen();
});

test("acceptance 4: an early delivery warns with the spray's name and saves after confirmation", async () => {
  const lines = [
    { product: SULPHUR, dosePerHa: 3 },
    { product: CAPTAN, dosePerHa: 1.8 },
  ];
  const services = await renderApp({
    currentTime: new Date("2026-08-15T10:00:00"),
    sentRecords: [createSpray({ date: "2026-08-01", lines })],
  });

  await openDeliveryForm();
  await fillDelivery();
  await pressButton("Save delivery");
  expect(screen.getByText("7 days too early")).toBeOnTheScreen();
  expect(screen.getByText("Captan 80 WG")).toBeOnTheScreen();
  expect(screen.getByText("Sprayed 1 Aug against Scab · waits 21 days")).toBeOnTheScreen();
  expect(await readStoredRecords(services, "harvestDelivery")).toHaveLength(0);
  await pressButton("Save anyway");

  expect(await readStoredRecords(services, "harvestDelivery")).toMatchObject([
    { date: "2026-08-15" },
  ]);
});

test("acceptance 5: a duplicate delivery note blocks saving", async () => {
  const services = await renderApp({ sentRecords: [createDelivery({ date: "2024-09-01" })] });

  await openDeliveryForm();
  await selectDate("2024-09-20");
  await fillDelivery({ noteNo: "0457", receiver: "Coop A" });
  await pressButton("Save delivery");

  expect(screen.getByText("Delivery note already recorded")).toBeOnTheScreen();
  expect(await readStoredRecords(services, "harvestDelivery", 2024)).toHaveLength(1);
});

test("acceptance 6: the purchase form does not offer a fertilizer", async () => {
  await renderApp();

  await pressControl("tab", "Purchases");
  await pressButton("New purchase");
  await pressButton("Product");

  expect(screen.getByText("Calcium Foliar")).toBeOnTheScreen();
  expect(screen.queryByText("Calcium Nitrate")).toBeNull();
});

test("storage full: the save fails and the form stays filled", async () => {
  const services = await renderApp();
  await pressButton("New spray");
  await selectPlots("Lower Meadow");
  await addProduct("Captan 80 WG", "1.8");
  services.faults.setActive("fullStorage", true);

  await pressButton("Save spray");

  expect(screen.getByText("Could not save")).toBeOnTheScreen();
  expect(screen.getByLabelText("Dose of Captan 80 WG")).toHaveDisplayValue("1.8");
  expect(await readStoredRecords(services, "spray")).toEqual([]);
});
