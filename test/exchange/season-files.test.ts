import { EXCHANGE_FORMATS } from "@/exchange/exchange-file";
import { buildSeasonFiles, listSeasonFileNames } from "@/exchange/season-files";
import { createSeasonExport } from "@test/support/season-output";

test.each([
  ["spreadsheet", ["record-book-2026.xlsx"]],
  [
    "farmProgram",
    [
      "sprays-2026.csv",
      "fertilizations-2026.csv",
      "harvest-deliveries-2026.csv",
      "purchases-2026.csv",
    ],
  ],
] as const)("listSeasonFileNames names the files of format %s", (format, expectedNames) => {
  expect(listSeasonFileNames(format, 2026)).toEqual(expectedNames);
});

test.each(EXCHANGE_FORMATS)(
  "buildSeasonFiles builds the listed files of format %s",
  async (format) => {
    const files = await buildSeasonFiles(format, createSeasonExport([]));

    expect(files.map((file) => file.fileName)).toEqual(listSeasonFileNames(format, 2026));
  },
);
