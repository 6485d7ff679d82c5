import { createItemRows, searchItemRows } from "@/features/master-data/list/item-list-view";
import { getLocalization } from "@/i18n/localization";
import {
  CALCIUM_NITRATE,
  CAPTAN,
  CHURCH_SLOPE,
  GRANULOSIS_VIRUS,
  LOWER_MEADOW,
  MASTER_DATA,
  MILL_FIELD,
} from "@test/support/fixtures";

function listEntries(items, query = "") {
  return searchItemRows(createItemRows(items, getLocalization("en")), query);
}

test("inactive items follow the active ones under a header", () => {
  expect(listEntries([{ ...CHURCH_SLOPE, active: false }, MILL_FIELD, LOWER_MEADOW])).toMatchObject(
    [
      { name: "Lower Meadow" },
      { name: "Mill Field" },
      { type: "inactiveHeader", count: 1 },
      { name: "Church Slope" },
    ],
  );
});

test("the search finds a product by its registration number", () => {
  expect(listEntries(MASTER_DATA.products, "09002")).toMatchObject([{ name: "Sulphur 80 WG" }]);
});

test.each([
  ["a pesticide without waiting days", { ...CAPTAN, waitingDays: undefined }, true],
  ["a pesticide with 0 waiting days", GRANULOSIS_VIRUS, false],
  ["a fertilizer", CALCIUM_NITRATE, false],
])("the unknown waiting period mark of %s", (_description, product, isWaitingPeriodUnknown) => {
  expect(listEntries([product])).toMatchObject([{ isWaitingPeriodUnknown }]);
});
