import { execFileSync } from "node:child_process";

/** Jest cannot change its own time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `const dates = require("./src/domain/local-date.ts"); JSON.stringify(${expression})`;
  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], {
    env: { ...process.env, TZ: timeZone },
    encoding: "utf8",
  });
  return JSON.parse(output);
}

test("00:30 on 1 January in Rome keeps its date and season in Los Angeles", () => {
  const date = evaluateInTimeZone(
    "Europe/Rome",
    'dates.toLocalDate(new Date("2027-01-01T00:30:00+01:00"))',
  );

  const result = evaluateInTimeZone(
    "America/Los_Angeles",
    `[dates.toLocalDate(dates.parseLocalDate("${date}")), dates.getSeason("${date}")]`,
  );

  expect(result).toEqual(["2027-01-01", 2027]);
});

test.each([
  ["Europe/Rome", "2026-10-10", "2026-10-31"],
  ["America/Santiago", "2026-08-16", "2026-09-06"],
])(
  "21 days across a daylight saving change in %s end on the calendar date",
  (timeZone, startDate, expectedDate) => {
    expect(evaluateInTimeZone(timeZone, `dates.addCalendarDays("${startDate}", 21)`)).toBe(
      expectedDate,
    );
  },
);
