import { screen } from "@testing-library/react-native";

import { createDeviceSeed, createSampleFarm } from "@dev/sample-farm";
import { AUDIT_FINDINGS_SEED } from "@test/support/audit-findings-seed";
import {
  CAPTAN,
  createDelivery,
  createFertilization,
  createOtherDeviceFile,
  createPurchase,
  createSpray,
  LOWER_MEADOW,
  MASTER_DATA,
} from "@test/support/fixtures";
import { renderApp } from "@test/support/render-app";
import { fillField, pressButton, pressControl } from "@test/support/user-actions";

describe("harvest clearance", () => {
  const otherDeviceFiles = [createOtherDeviceFile([createSpray({ deviceLabel: "Tractor" })])];

  test("the card counts another device's spray and states the age of its data", async () => {
    await renderApp({ otherDeviceFiles, initialUrl: "/harvest" });

    expect(screen.getByText("2 of 3 plots clear to harvest")).toBeOnTheScreen();
    expect(screen.getByText("22 Aug · in 12 days")).toBeOnTheScreen();
    expect(screen.getByText("Includes the Tractor phone up to yesterday, 19:05")).toBeOnTheScreen();
  });

  test("the card opens the spray behind each date", async () => {
    await renderApp({ otherDeviceFiles, initialUrl: "/harvest" });

    await pressButton(/clear to harvest/);

    expect(screen.getByText("Captan 80 WG · sprayed 1 Aug · waits 21 days")).toBeOnTheScreen();
  });

  test("a plot with an unknown waiting period has no countdown", async () => {
    await renderApp({ ...AUDIT_FINDINGS_SEED, initialUrl: "/clearance" });

    const row = screen.getByRole("button", { name: /Mill Field/ });

    expect(row).toHaveTextContent(/Unknown.*Add the waiting period of Sulphur 80 WG/);
    expect(row).not.toHaveTextContent(/in 12 days/);
  });

  test("the card shows a change that was saved while it was hidden", async () => {
    await renderApp({ ...AUDIT_FINDINGS_SEED, initialUrl: "/harvest" });

    await pressButton(/clear to harvest/);
    await pressButton(/Add the waiting period/);
    await fillField(/^Waiting period(?!.*wine)/, "60");
    await pressButton(/^Save/);
    await pressButton("Back");

    expect(screen.getByRole("button", { name: /clear to harvest/ })).toHaveTextContent(
      /Mill Field18 Sep/,
    );
  });

  test("a farm without sprays has no card", async () => {
    await renderApp({ initialUrl: "/harvest" });

    expect(screen.queryByText(/clear to harvest/)).toBeNull();
  });
});

describe("stock", () => {
  test("the card leads to a product's movements", async () => {
    await renderApp({ sentRecords: [createPurchase(), createSpray()], initialUrl: "/purchases" });

    await pressButton(/1 product in stock/);
    await pressButton(/Captan 80 WG/);

    expect(screen.getByText("17.84 kg")).toBeOnTheScreen();
    expect(screen.getByText("+20 kg")).toBeOnTheScreen();
    expect(screen.getByText("−2.16 kg")).toBeOnTheScreen();
  });

  test("an opening stock resolves a shortfall", async () => {
    await renderApp({ sentRecords: [createSpray()], initialUrl: "/book" });

    await pressButton(/More used than bought/);
    await pressButton("Set opening stock");
    await fillField(/^Opening stock/, "5");
    await pressButton(/^Save/);

    expect(screen.getByText("2.84 kg")).toBeOnTheScreen();
    expect(screen.queryByText("More used than bought")).toBeNull();
  });

  test("Add purchase opens the form with the product selected", async () => {
    await renderApp({ initialUrl: "/stock/product?id=101&unit=kg" });

    await pressButton("Add purchase");

    expect(screen.getByRole("button", { name: /^Product: Captan 80 WG/ })).toBeOnTheScreen();
  });

  test("an empty stock leads to a blank purchase form", async () => {
    await renderApp({ initialUrl: "/stock" });

    await pressButton("Add purchase");

    expect(screen).toHavePathnameWithParams("/records/new?type=purchase");
  });
});

describe("record book", () => {
  test("a finding opens its field and disappears after the save", async () => {
    const product = { ...CAPTAN, registrationNo: undefined, openingStock: 10 };
    await renderApp({
      masterData: { ...MASTER_DATA, products: [product] },
      sentRecords: [createSpray({ lines: [{ product, dosePerHa: 1 }] })],
    });

    await pressButton("Record book");
    await pressButton(/Registration number missing/);
    await fillField(/^Registration no/, "09001");
    await pressButton(/^Save/);

    expect(screen.getByText("No gaps found")).toBeOnTheScreen();
  });

  test("a duplicate finding lists both records", async () => {
    await renderApp({ ...AUDIT_FINDINGS_SEED, initialUrl: "/book" });

    await pressButton(/Delivery note entered twice/);

    expect(screen.getAllByRole("button", { name: /0457/ })).toHaveLength(2);
  });

  test("Share record book shares the workbook of the selected season", async () => {
    const seed = createDeviceSeed(createSampleFarm("2026-08-10"));
    const services = await renderApp({ ...seed, isLinked: false, initialUrl: "/book" });

    await pressButton("Season 2026");
    await pressControl("radio", "2025");
    await pressButton("Share record book");

    expect(services.sharedFiles).toMatchObject([{ fileName: "record-book-2025.xlsx" }]);
  });

  test("a long plot list can be searched", async () => {
    const plots = Array.from({ length: 200 }, (_, index) => ({
      ...LOWER_MEADOW,
      id: `P${index}`,
      name: `Row ${index}`,
    }));
    await renderApp({ masterData: { plots }, initialUrl: "/book" });

    await fillField("Search plots", "row 187");

    expect(screen.getByRole("button", { name: /^Row/ })).toHaveTextContent(/Row 187/);
  });

  test("a farm without plots leads to master data", async () => {
    await renderApp({ masterData: {}, initialUrl: "/book" });

    await pressButton("Open master data");

    expect(screen.getByRole("heading", { name: "Master data" })).toBeOnTheScreen();
  });
});

describe("plot season", () => {
  const sentRecords = [createFertilization(), createDelivery({ quantityKg: 72_000 })];

  test("shows the plot's totals", async () => {
    await renderApp({ sentRecords, initialUrl: "/book" });

    await pressButton(/^Lower Meadow/);

    expect(screen.getByLabelText("N kg/ha: 31")).toBeOnTheScreen();
    expect(screen.getByLabelText("Yield t/ha: 60")).toBeOnTheScreen();
  });

  test("follows the season selector", async () => {
    await renderApp({ sentRecords, initialUrl: "/book/plot?id=P01" });

    await pressButton("Season 2026");
    await pressControl("radio", "2025");

    expect(screen.getByText("No entries in 2025")).toBeOnTheScreen();
  });

  test("an unknown id shows the not-found screen", async () => {
    await renderApp({ initialUrl: "/book/plot?id=unknown" });

    expect(screen.getByText("This page does not exist")).toBeOnTheScreen();
  });
});

test("a book without a farm name leads to the farm details", async () => {
  await renderApp({ sentRecords: [createSpray()], initialUrl: "/book" });

  await pressButton("Add farm details");

  expect(screen.getByLabelText("Farm name")).toBeOnTheScreen();
});
