import {
  createStarterInDirectory,
  importFromDirectory,
} from "@/store/master-data/directory-thunks";
import { applyWorkbook, importWorkbookFile } from "@/store/master-data/import-thunks";
import { selectLastImport, selectMasterData } from "@/store/master-data/master-data-slice";
import { LOWER_MEADOW, MASTER_DATA, MILL_FIELD } from "@test/support/fixtures";
import { createTestDevice } from "@test/support/test-device";
import {
  buildWorkbook,
  CHURCH_SLOPE_ROW,
  LOWER_MEADOW_ROW,
  MILL_FIELD_ROW,
  PLOT_HEADERS,
} from "@test/support/workbook-builder";

const WORKBOOK_PATH = "/FarmRecords/masterdata.xlsx";

function importPlots(store, rows, headers = PLOT_HEADERS) {
  const bytes = buildWorkbook({ Plots: [headers, ...rows] });
  return store.dispatch(
    importWorkbookFile({ byteCount: bytes.length, readBytes: async () => bytes }),
  );
}

function getPlot(store, plotId: string) {
  return selectMasterData(store.getState()).plots.find((plot) => plot.id === plotId);
}

async function createStoreWithPlots(...plots) {
  return (await createTestDevice({ masterData: { ...MASTER_DATA, plots } })).store;
}

describe("applying a workbook", () => {
  test("the summary names the added, changed and deactivated items", async () => {
    const store = await createStoreWithPlots(LOWER_MEADOW, MILL_FIELD);

    const { summary } = await importPlots(store, [LOWER_MEADOW_ROW.with(4, 0.9), CHURCH_SLOPE_ROW]);

    expect(summary.plots).toMatchObject({
      addedNames: ["Church Slope"],
      changedNames: ["Lower Meadow"],
      deactivatedNames: ["Mill Field"],
    });
  });

  test("unchanged items keep their revision", async () => {
    const { store } = await createTestDevice();

    await importPlots(store, [LOWER_MEADOW_ROW, MILL_FIELD_ROW, CHURCH_SLOPE_ROW]);

    expect(store.getState().masterData).toEqual({
      items: MASTER_DATA,
      lastImport: expect.anything(),
    });
  });

  test("a manual item that the file lacks stays active", async () => {
    const store = await createStoreWithPlots({ ...MILL_FIELD, source: "manual" });

    await importPlots(store, [LOWER_MEADOW_ROW]);

    expect(selectMasterData(store.getState()).plots).toMatchObject([
      { id: "P02", active: true },
      { id: "P01" },
    ]);
  });

  test("a manual item whose id is in the file becomes an imported one", async () => {
    const store = await createStoreWithPlots({ ...LOWER_MEADOW, source: "manual" });

    await importPlots(store, [LOWER_MEADOW_ROW]);

    expect(getPlot(store, "P01").source).toBe("file");
  });

  test("an inactive item that is in the file is reactivated", async () => {
    const store = await createStoreWithPlots({ ...LOWER_MEADOW, active: false });

    await importPlots(store, [LOWER_MEADOW_ROW]);

    expect(getPlot(store, "P01").active).toBe(true);
  });

  test("an empty cell clears the stored value", async () => {
    const store = await createStoreWithPlots(LOWER_MEADOW);

    await importPlots(store, [LOWER_MEADOW_ROW], [...PLOT_HEADERS, "Parcel no."]);

    expect(getPlot(store, "P01").parcelNo).toBeUndefined();
  });

  test("details that the file does not state keep their stored value", async () => {
    const store = await createStoreWithPlots(LOWER_MEADOW);

    await importPlots(store, [["P01", "Meadow", "Fruit", "Gala", 1.2, 2015]]);

    expect(getPlot(store, "P01")).toMatchObject({
      name: "Meadow",
      parcelNo: "412/1",
      eppoCode: "MABSD",
    });
  });

  test("a plot that changes from wine to fruit loses its species", async () => {
    const store = await createStoreWithPlots({ ...LOWER_MEADOW, crop: "wine", eppoCode: "VITVI" });

    await importPlots(store, [LOWER_MEADOW_ROW.with(2, "Fruit")]);

    expect(getPlot(store, "P01").eppoCode).toBeUndefined();
  });

  test("a file that lacks most plots changes nothing before it is confirmed", async () => {
    const { store } = await createTestDevice();

    const result = await importPlots(store, [LOWER_MEADOW_ROW]);

    expect(result.status).toBe("needsConfirmation");
    expect(store.getState().masterData).toEqual({ items: MASTER_DATA });
  });

  test("a confirmed import deactivates most plots", async () => {
    const { store } = await createTestDevice();
    const { workbook } = await importPlots(store, [LOWER_MEADOW_ROW]);

    await store.dispatch(applyWorkbook(workbook, { isConfirmed: true }));

    expect(selectMasterData(store.getState()).plots.map((plot) => plot.active)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test("full storage leaves master data unchanged", async () => {
    const { store, services } = await createTestDevice();
    services.faults.setActive("fullStorage", true);

    await expect(importPlots(store, [LOWER_MEADOW_ROW, MILL_FIELD_ROW])).rejects.toMatchObject({
      name: "StorageWriteError",
    });

    expect(store.getState().masterData).toEqual({ items: MASTER_DATA });
  });
});

describe("the exchange directory", () => {
  test("the import stores the listed version of the file", async () => {
    const { store, services } = await createTestDevice({ isLinked: true });
    services.fileSystem.writeFile(WORKBOOK_PATH, buildWorkbook());

    await store.dispatch(importFromDirectory());

    expect(selectLastImport(store.getState())).toEqual({
      importedAt: services.getCurrentTime().toISOString(),
      fileVersion: services.fileSystem.files.get(WORKBOOK_PATH).version,
    });
  });

  test("the file name matches without case", async () => {
    const { store, services } = await createTestDevice({ isLinked: true });
    services.fileSystem.writeFile("/FarmRecords/MasterData.XLSX", buildWorkbook());

    expect(await store.dispatch(importFromDirectory())).toMatchObject({ status: "imported" });
  });

  test("an oversize file is not downloaded", async () => {
    const { store, services } = await createTestDevice({ isLinked: true });
    services.fileSystem.writeFile(WORKBOOK_PATH, new Uint8Array(6_000_000));
    const readFile = jest.spyOn(services.syncFolder, "read");

    expect(await store.dispatch(importFromDirectory())).toMatchObject({ errorCode: "tooLarge" });
    expect(readFile).not.toHaveBeenCalled();
  });

  test("the starter holds this phone's items", async () => {
    const { store, services } = await createTestDevice({ isLinked: true });
    const otherDevice = await createTestDevice({
      isLinked: true,
      masterData: {},
      fileSystem: services.fileSystem,
    });

    await store.dispatch(createStarterInDirectory());
    await otherDevice.store.dispatch(importFromDirectory());

    expect(getPlot(otherDevice.store, "P01")).toEqual({
      ...LOWER_MEADOW,
      revision: expect.any(Number),
    });
  });

  test("the starter is not written if a workbook exists, even an unreadable one", async () => {
    const { store, services } = await createTestDevice({ isLinked: true });
    services.fileSystem.writeFile("/FarmRecords/Masterdata.xlsx", new Uint8Array());
    const writeFile = jest.spyOn(services.syncFolder, "write");

    await store.dispatch(createStarterInDirectory());

    expect(writeFile).not.toHaveBeenCalled();
  });
});
