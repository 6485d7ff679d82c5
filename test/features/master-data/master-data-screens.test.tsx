import { act, fireEvent, screen } from "@testing-library/react-native";

import { CAPTAN, LOWER_MEADOW } from "@test/support/fixtures";
import { readStoredState, renderApp } from "@test/support/render-app";
import { advanceTime, fillField, pressButton } from "@test/support/user-actions";
import { buildWorkbook, PLOT_HEADERS } from "@test/support/workbook-builder";

const PLOT_URL = "/master-data/item?collection=plots&id=P01";
const PRODUCT_URL = "/master-data/item?collection=products&id=101";

async function readStoredItems(services) {
  return (await readStoredState(services)).masterData.items;
}

describe("item forms", () => {
  test("a new item takes the id, name and kind of the route", async () => {
    const services = await renderApp({
      masterData: {},
      initialUrl: "/master-data/new?collection=products&id=new-id&name=Urea&kind=fertilizer",
    });

    await pressButton("Save product");

    expect((await readStoredItems(services)).products).toMatchObject([
      { id: "new-id", name: "Urea", kind: "fertilizer" },
    ]);
  });

  test("a double tap on Save makes one item", async () => {
    const services = await renderApp({
      masterData: {},
      initialUrl: "/master-data/new?collection=operators",
    });
    await fillField("Name", "Operator Two");

    const saveButton = screen.getByRole("button", { name: "Save operator" });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect((await readStoredItems(services)).operators).toHaveLength(1);
  });

  test("an empty plot form shows all its errors at once", async () => {
    await renderApp({ initialUrl: "/master-data/new?collection=plots" });

    await pressButton("Save plot");

    expect(screen.getAllByRole("alert")).toHaveLength(4);
  });

  test("an emptied waiting period is stored as unknown", async () => {
    const services = await renderApp({ initialUrl: PRODUCT_URL });

    await fillField("Waiting period", "");
    await pressButton("Save product");

    expect((await readStoredItems(services)).products[0]).toEqual({
      ...CAPTAN,
      waitingDays: undefined,
      revision: expect.any(Number),
      baseRevision: CAPTAN.revision,
      fieldRevisions: { waitingDays: expect.any(Number) },
    });
  });

  test("saving an unchanged item keeps its revision", async () => {
    const services = await renderApp({ initialUrl: PLOT_URL });

    await pressButton("Save plot");

    expect((await readStoredItems(services)).plots[0]).toEqual(LOWER_MEADOW);
  });

  test("full storage keeps the form filled", async () => {
    const services = await renderApp({ initialUrl: PLOT_URL });
    services.faults.setActive("fullStorage", true);

    await fillField("Area", "0,9");
    await pressButton("Save plot");

    expect(screen.getByText("Could not save")).toBeOnTheScreen();
    expect(screen.getByLabelText("Area")).toHaveDisplayValue("0,9");
  });

  test("the field that the route names is not collapsed", async () => {
    await renderApp({ initialUrl: `${PRODUCT_URL}&field=openingStock` });

    expect(screen.getByLabelText("Opening stock")).toBeOnTheScreen();
  });

  test("an imported item says that the next import overwrites it", async () => {
    await renderApp({ initialUrl: PLOT_URL });

    expect(screen.getByText(/The next import overwrites/)).toBeOnTheScreen();
  });

  test.each([
    ["Deactivate plot", true],
    ["Reactivate plot", false],
  ])("%s inverts the active flag", async (label, active) => {
    const services = await renderApp({
      masterData: { plots: [{ ...LOWER_MEADOW, active }] },
      initialUrl: PLOT_URL,
    });

    await pressButton(label);

    expect((await readStoredItems(services)).plots).toMatchObject([{ active: !active }]);
  });

  test("an unknown id shows the not-found screen", async () => {
    await renderApp({ initialUrl: "/master-data/item?collection=plots&id=unknown" });

    expect(screen.getByText("This page does not exist")).toBeOnTheScreen();
  });
});

describe("import", () => {
  function renderImportScreen() {
    return renderApp({ isLinked: true, initialUrl: "/master-data/import" });
  }

  test("a picked file is imported without an account", async () => {
    const services = await renderApp({ masterData: {}, initialUrl: "/master-data/import" });
    services.filesToPick.push({ fileName: "farm.xlsx", bytes: buildWorkbook() });

    await pressButton(/^Choose a file/);

    expect(screen.getByText("Added: Lower Meadow, Mill Field, Church Slope")).toBeOnTheScreen();
  });

  test("a file without plots is imported after a confirmation", async () => {
    const services = await renderImportScreen();
    services.filesToPick.push({
      fileName: "farm.xlsx",
      bytes: buildWorkbook({ Plots: [PLOT_HEADERS] }),
    });

    await pressButton(/^Choose a file/);
    await pressButton("Import and deactivate");

    expect(screen.getByText(/^Deactivated: Lower Meadow/)).toBeOnTheScreen();
  });

  test("a missing file offers to create the starter", async () => {
    const services = await renderApp({
      isLinked: true,
      initialUrl: "/master-data/import?source=folder",
    });
    await screen.findByText("Master data file not found in folder");

    await pressButton("Create starter spreadsheet");

    await screen.findByText("Starter spreadsheet created");
    expect(services.fileSystem.files.has("/FarmRecords/masterdata.xlsx")).toBe(true);
  });

  test("the starter can be shared", async () => {
    const services = await renderImportScreen();

    await pressButton("Share starter spreadsheet");

    expect(services.sharedFiles).toMatchObject([{ fileName: "masterdata.xlsx" }]);
  });

  test.each([
    ["offline", "No connection", "Try again"],
    ["timeout", "The storage service did not answer in time", "Try again"],
    ["expiredSignIn", "Your sign-in has expired", "Reconnect"],
  ])("the fault %s shows %j and offers %j", async (faultName, expectedTitle, expectedAction) => {
    const services = await renderImportScreen();
    await act(async () => services.faults.setActive(faultName, true));

    await pressButton(/^Import from folder/);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: expectedAction })).toBeOnTheScreen();
  });
});
