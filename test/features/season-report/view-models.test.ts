import { listHarvestClearances } from "@/domain/season-report/harvest-clearance";
import { calculateStock } from "@/domain/season-report/stock";
import { createFindingGroupViews } from "@/features/season-report/book/finding-view";
import {
  formatDataAge,
  formatPlotLabel,
  pickPreviewClearances,
} from "@/features/season-report/clearance/clearance-view";
import { createTimelineView } from "@/features/season-report/plot/timeline-view";
import {
  listMovementEntries,
  pickPreviewBalances,
} from "@/features/season-report/stock/stock-view";
import { getLocalization } from "@/i18n/localization";
import { selectFarmBook } from "@/store/records/record-selectors";
import { createSampleBook, createSampleFarm } from "@dev/sample-farm";
import { auditBook } from "@test/support/audit-book";
import { AUDIT_FINDINGS_SEED } from "@test/support/audit-findings-seed";
import {
  createDelivery,
  createPurchase,
  createSpray,
  createTestBook,
  LOWER_MEADOW,
  MILL_FIELD,
  SULPHUR,
} from "@test/support/fixtures";
import { createTestDevice } from "@test/support/test-device";

const TODAY = "2026-08-10";
const english = getLocalization("en");

describe("createFindingGroupViews", () => {
  const RECORD = { pathname: "/records/[recordId]" };
  const LIST = { pathname: "/book/findings" };

  test.each([
    ["earlyDelivery", "Lower Meadow and 1 more", LIST],
    ["excessDose", "Copper Oxychloride 50 · 14 May · 57 kg/ha, limit 6", RECORD],
    ["excessApplications", "Captan 80 WG · Lower Meadow · 2 times, limit 1", LIST],
    ["excessCopper", "Church Slope · 28.5 kg/ha in seven years", { params: { id: "P03" } }],
    ["duplicateDelivery", "0457 · Coop A · 2 entries", LIST],
    ["duplicateApplication", "Captan 80 WG · Lower Meadow · 2 entries", LIST],
    ["waitingDays", "Sulphur 80 WG · on 1 spray", { params: { collection: "products" } }],
    ["certificateNo", "Operator One · on 4 sprays", { params: { collection: "operators" } }],
    ["eppoCode", "Mill Field · on 2 sprays", { params: { collection: "plots", id: "P02" } }],
    ["parcelNo", "Church Slope and 1 more", LIST],
  ])("describes and links %s", async (kind, summary, href) => {
    const { store } = await createTestDevice(AUDIT_FINDINGS_SEED);

    const views = createFindingGroupViews(
      auditBook(selectFarmBook(store.getState())),
      english,
      TODAY,
    );

    expect(views.filter((view) => view.kind === kind)).toMatchObject([{ summary, href }]);
  });
});

describe("clearance", () => {
  test("the preview has one clear plot and the plots that clear next", () => {
    const clearances = listHarvestClearances(createSampleBook(createSampleFarm(TODAY)), TODAY);

    expect(pickPreviewClearances(clearances).map(({ plot }) => plot.name)).toEqual([
      "Brook Side",
      "Lower Meadow",
      "Mill Field",
    ]);
  });

  test("plots with the same name are labelled with their variety", () => {
    const plots = [LOWER_MEADOW, { ...LOWER_MEADOW, id: "P09", variety: "Fuji" }, MILL_FIELD];
    const clearances = listHarvestClearances(createTestBook([], { masterData: { plots } }), TODAY);

    expect(clearances.map((clearance) => formatPlotLabel(clearance, clearances))).toEqual([
      "Lower Meadow · Gala",
      "Lower Meadow · Fuji",
      "Mill Field",
    ]);
  });

  test("formatDataAge names the device with the oldest file", () => {
    const devices = [
      { deviceLabel: "Tractor", writtenAt: new Date("2026-08-09T19:05").toISOString() },
      { deviceLabel: "Office", writtenAt: new Date("2026-07-30T08:00").toISOString() },
    ];

    expect(formatDataAge(devices, english, TODAY)).toBe(
      "Includes 2 other phones. Oldest data: Office, 30 Jul, 08:00",
    );
  });
});

describe("stock", () => {
  test("the preview starts with a shortfall", () => {
    const book = createTestBook([createSpray(), createPurchase({ product: SULPHUR, date: TODAY })]);

    expect(pickPreviewBalances(calculateStock(book, 2026))).toMatchObject([
      { hasShortfall: true },
      { hasShortfall: false },
    ]);
  });

  test("each movement has the stock that it left", () => {
    const [balance] = calculateStock(createTestBook([createPurchase(), createSpray()]), 2026);

    expect(listMovementEntries(balance).map((entry) => entry.remainingQuantity)).toEqual([
      17.84, 20,
    ]);
  });
});

describe("createTimelineView", () => {
  function createView(overrides) {
    return createTimelineView(
      { season: 2026, today: TODAY, records: [], waitingIntervals: [], ...overrides },
      english,
    );
  }

  test("extends the axis to a record outside March to September", () => {
    const { monthLabels } = createView({ records: [createSpray({ date: "2026-11-08" })] });

    expect(monthLabels.join(" ")).toBe("Mar Apr May Jun Jul Aug Sep Oct Nov");
  });

  test("clips a waiting interval to the season", () => {
    const waitingIntervals = [{ startDate: "2025-12-20", endDate: "2027-01-10" }];

    expect(createView({ waitingIntervals }).waitingSpans).toEqual([
      { start: expect.closeTo(0), end: expect.closeTo(1) },
    ]);
  });

  test("has no position for today in a past season", () => {
    expect(createView({ season: 2025 }).todayPosition).toBeUndefined();
  });

  test("describes every mark and interval in text", () => {
    const { description } = createView({
      records: [createDelivery(), createSpray(), createSpray({ date: "2026-05-02" })],
      waitingIntervals: [{ startDate: "2026-08-01", endDate: "2026-08-22" }],
    });

    expect(description).toBe(
      "Timeline. 2 sprays: 2 May, 1 Aug. 1 delivery: 8 Aug. Waiting period from 1 Aug, earliest harvest 22 Aug",
    );
  });
});
