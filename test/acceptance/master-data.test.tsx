import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@dev/fakes/fake-services";
import { createSpray, MASTER_DATA } from "@test/support/fixtures";
import { readStoredState, renderApp, startApp } from "@test/support/render-app";
import { fillField, pressButton, pressControl } from "@test/support/user-actions";
import {
  buildWorkbook,
  CHURCH_SLOPE_ROW,
  LOWER_MEADOW_ROW,
  MILL_FIELD_ROW,
  PLOT_HEADERS,
} from "@test/support/workbook-builder";

async function importPlotRows(services, rows) {
  services.fileSystem.writeFile(
    "/FarmRecords/masterdata.xlsx",
    buildWorkbook({ Plots: [PLOT_HEADERS, ...rows] }),
  );
  await pressControl("tab", /^Sync/);
  await pressButton("Import master data");
}

test("acceptance 1: a plot and a pesticide added offline appear in master data as manual", async () => {
  const services = createFakeServices();
  services.faults.setActive("offline", true);
  await startApp(services);
  await pressButton("Skip and enter by hand");

  await pressButton("Add your first plot");
  await pressButton("Crop");
  await pressControl("radio", "Apple");
  await fillField("Variety", "Gala");
  await fillField("Area", "1.20");
  await fillField("Planting year", "2015");
  await pressButton("Save plot");

  await pressButton("Add your first product");
  await fillField("Name", "Sulphur 80 WG");
  await fillField("Waiting period", "14");
  await pressButton("Save product");

  await pressButton("1 plot added");
  expect(screen.getByRole("button", { name: /Apple · Gala · 1.20\sha · 2015/ })).toHaveTextContent(
    /manual/,
  );
  await pressControl("radio", "1 product");
  expect(screen.getByRole("button", { name: /Pesticide · waits 14 days/ })).toHaveTextContent(
    /manual/,
  );
});

test("acceptance 10: a plot that a re-import lacks stays in old records and leaves new forms", async () => {
  const services = await renderApp({ isLinked: true, sentRecords: [createSpray()] });

  await importPlotRows(services, [MILL_FIELD_ROW, CHURCH_SLOPE_ROW]);
  expect(await screen.findByText("Deactivated: Lower Meadow")).toBeOnTheScreen();
  await pressButton("Done");

  await pressControl("tab", "Sprays");
  expect(screen.getByText(/Lower Meadow/)).toBeOnTheScreen();

  await pressButton("New spray");
  await pressButton(/^Plots/);
  expect(screen.getByRole("checkbox", { name: /Mill Field/ })).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: /Lower Meadow/ })).toBeNull();
});

test("acceptance 11: text in the area column changes nothing, and the error names sheet and row", async () => {
  const services = await renderApp({ isLinked: true });

  await importPlotRows(services, [
    LOWER_MEADOW_ROW.with(1, "Renamed"),
    MILL_FIELD_ROW.with(4, "large"),
  ]);

  expect(await screen.findByText("Sheet Plots, row 3")).toBeOnTheScreen();
  expect((await readStoredState(services)).masterData).toEqual({ items: MASTER_DATA });
});
