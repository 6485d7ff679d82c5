import { screen } from "@testing-library/react-native";

import {
  CALCIUM_NITRATE,
  CAPTAN,
  createDelivery,
  createFertilization,
  createSpray,
  LOWER_MEADOW,
  MASTER_DATA,
  MILL_FIELD,
  SULPHUR,
} from "@test/support/fixtures";
import { addProduct, selectPlots } from "@test/support/record-actions";
import { readStoredRecords, renderApp, restartApp } from "@test/support/render-app";
import { advanceTime, fillField, pressButton, pressControl } from "@test/support/user-actions";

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

describe("a suggested dose", () => {
  const enteredDose = { value: 50, unit: "g", basis: "hl", concentrationFactor: 3 } as const;
  const concentratedSpray = createSpray({
    date: "2026-07-01",
    lines: [{ product: CAPTAN, dosePerHa: 0.75, enteredDose }],
    waterLPerHa: 500,
  });
  const stripSpray = createSpray({
    date: "2026-07-20",
    lines: [{ product: SULPHUR, dosePerHa: 3 }],
    waterLPerHa: 1500,
    treatedAreaPercent: 30,
  });

  function openNewSpray() {
    return renderApp({
      sentRecords: [concentratedSpray, stripSpray],
      initialUrl: "/records/new?type=spray",
    });
  }

  test("per hl brings the water and concentration of its spray", async () => {
    const services = await openNewSpray();
    await pressButton("Lower Meadow");
    await pressButton("Add Captan 80 WG");
    await pressButton("Save spray");
    const [spray] = await readStoredRecords(services, "spray");
    expect(spray).toMatchObject({
      date: "2026-08-10",
      waterLPerHa: 500,
      lines: concentratedSpray.lines,
    });
  });

  test("per hl becomes its dose per hectare if the grower typed another water volume", async () => {
    await openNewSpray();
    await fillField("Water", "1000");
    await pressButton("Lower Meadow");
    await pressButton("Add Captan 80 WG");
    expect(screen.getByLabelText("Dose of Captan 80 WG")).toHaveDisplayValue("0.75");
    expect(screen.getByText("Total 0.900 kg")).toBeOnTheScreen();
  });

  test("for a strip brings its treated share into view", async () => {
    await openNewSpray();
    await pressButton("Lower Meadow");
    await pressButton("Add Sulphur 80 WG");
    expect(screen.getByLabelText("Treated share of the area")).toHaveDisplayValue("30");
    expect(screen.getByText("Total 1.080 kg")).toBeOnTheScreen();
  });
});

test("a resumed draft keeps its typed water volume when plots are chosen", async () => {
  const services = await renderApp({
    sentRecords: [createSpray({ waterLPerHa: 500 })],
    initialUrl: "/records/new?type=spray",
  });
  await fillField("Water", "1500");
  await advanceTime(1000);
  await restartApp(services, "/records/new?type=spray");
  await pressButton("Lower Meadow");
  expect(screen.getByLabelText("Water")).toHaveDisplayValue("1500");
});

test("the plot picker offers a plot once that was added by hand and imported", async () => {
  const plots = [
    LOWER_MEADOW,
    MILL_FIELD,
    { ...MILL_FIELD, id: "manual-id", source: "manual" as const },
  ];
  await renderApp({ masterData: { ...MASTER_DATA, plots }, initialUrl: "/records/new?type=spray" });
  await pressButton("Plots");
  await pressButton("Select all");
  expect(screen.getByRole("button", { name: "Use 2 plots · 2.00 ha" })).toBeOnTheScreen();
});

test("a repeated fertilization omits a product that has become a pesticide", async () => {
  const record = createFertilization();
  const masterData = {
    ...MASTER_DATA,
    products: [{ ...CALCIUM_NITRATE, kind: "pesticide" as const }],
  };
  await renderApp({ masterData, sentRecords: [record], initialUrl: `/records/${record.id}` });
  await pressButton("Repeat");
  expect(screen.getByText(/^Left out/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Dose of Calcium Nitrate")).toBeNull();
});

describe("the delivery form", () => {
  const initialUrl = "/records/new?type=harvestDelivery";

  test("shows a running waiting period as soon as the plot is chosen", async () => {
    await renderApp({ sentRecords: [createSpray()], initialUrl });
    await pressButton("Plot");
    await pressControl("radio", /Lower Meadow/);
    expect(screen.getByText("No harvest before 22 Aug")).toBeOnTheScreen();
  });

  test("drops the suggested note number when another receiver is typed", async () => {
    await renderApp({ sentRecords: [createDelivery()], initialUrl });
    await fillField("Receiver", "Winery B");
    expect(screen.getByLabelText("Delivery note no.")).toHaveDisplayValue("");
  });
});
