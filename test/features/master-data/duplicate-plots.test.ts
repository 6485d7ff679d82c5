import { parseMasterDataWorkbook } from "@/exchange/master-data-workbook/parse-master-data-workbook";
import {
  createPlotFormSchema,
  createPlotFormValues,
} from "@/features/master-data/form/plot-form-values";
import { getLocalization } from "@/i18n/localization";
import { buildStarterWorkbook } from "@/store/master-data/directory-thunks";
import { MILL_FIELD } from "@test/support/fixtures";
import { createTestDevice } from "@test/support/test-device";

const localization = getLocalization("en");
const copies = ["first-id", "second-id"].map((id) => ({
  ...MILL_FIELD,
  id,
  source: "manual" as const,
}));

function validatePlot(plot) {
  return createPlotFormSchema(localization, "2026-08-10", copies).safeParse(
    createPlotFormValues(plot, localization),
  );
}

test("the plot form refuses the name and variety of another active plot", () => {
  expect(
    validatePlot({ ...MILL_FIELD, id: "new-id", name: "mill field" }).error?.issues,
  ).toMatchObject([{ path: ["name"], message: "Another plot already has this name and variety" }]);
});

test("a plot that two devices added remains editable", () => {
  expect(validatePlot({ ...copies[0], areaHa: 0.9 }).data?.areaHa).toBe(0.9);
});

test("the starter workbook lists a plot that two devices added once", async () => {
  const { store } = await createTestDevice({ masterData: { plots: copies } });
  const { bytes } = await store.dispatch(buildStarterWorkbook());
  expect(parseMasterDataWorkbook(bytes, localization, 2026)).toMatchObject({
    masterData: { plots: [{ id: "first-id" }] },
  });
});
