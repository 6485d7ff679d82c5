import { listStatusNotices } from "@/features/sync/status/sync-status-view";
import { sync as englishTexts } from "@/i18n/locales/en/sync";
import { getLocalization } from "@/i18n/localization";

function listNotices(overrides: object) {
  const status = {
    isLinked: true,
    isOnline: true,
    unsentCount: 0,
    fileProblems: [],
    lastSendAt: new Date("2026-08-09T19:05:00").toISOString(),
    ...overrides,
  };
  return listStatusNotices(status, getLocalization("en"), "2026-08-10");
}

test("an empty queue shows the time of the last send", () => {
  expect(listNotices({})).toEqual([
    { kind: "sent", title: "All entries sent", message: "Last sent yesterday, 19:05" },
  ]);
});

test("an empty queue does not count as sent before the first send to a directory", () => {
  expect(listNotices({ lastSendAt: undefined })).toMatchObject([{ title: "Ready to send" }]);
});

test("the last error stays visible while offline", () => {
  const failedRun = { result: "error", errorCode: "quotaExceeded" };

  expect(listNotices({ isOnline: false, unsentCount: 1, failedRun })).toMatchObject([
    { kind: "offline", title: "No connection — 1 entry waiting." },
    { kind: "error", title: "Your file-sync account is full" },
  ]);
});

test("a partial run says that the entries were sent and names the cause", () => {
  expect(listNotices({ failedRun: { result: "partial", errorCode: "locked" } })).toEqual([
    {
      kind: "warning",
      title: "Entries sent, record book not updated",
      message: "A file in the folder is locked. Close it on your PC, then try again.",
    },
  ]);
});

test("each error code has its own title", () => {
  const errorCodes = Object.keys(englishTexts.errors);

  const titles = errorCodes.map(
    (errorCode) => listNotices({ failedRun: { result: "error", errorCode } })[0].title,
  );

  expect(new Set(titles).size).toBe(errorCodes.length);
});

test("unreadable and missing files are reported by name", () => {
  const fileProblems = [
    { fileName: "records-Cellar.json", errorCode: "invalid" },
    { fileName: "records-Tractor.json", errorCode: "missing" },
  ];

  expect(listNotices({ fileProblems }).slice(1)).toMatchObject([
    { title: "records-Cellar.json cannot be read" },
    { title: "records-Tractor.json is missing" },
  ]);
});
