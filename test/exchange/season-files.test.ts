import { EXCHANGE_FORMATS } from "@/exchange/exchange-file";
import * as seasonFiles from "@/exchange/season-files";
import { createSpray } from "@test/support/fixtures";
import { createSeasonExport, openWorkbook } from "@test/support/season-output";

/** React Native's Blob cannot be created from bytes. */
class UnsupportedBlob {
  constructor() {
    throw new Error("Blob must not be constructed");
  }
}

/** Loads the module again, because libraries detect these globals when they load. */
async function buildWithHermesGlobals(format, seasonExport) {
  const hermesGlobals = { Buffer: undefined, Worker: undefined, Blob: UnsupportedBlob };
  const nodeGlobals = { Buffer, Worker: globalThis.Worker, Blob };
  jest.resetModules();
  Object.assign(globalThis, hermesGlobals);
  try {
    const { buildSeasonFiles } = jest.requireActual<typeof seasonFiles>("@/exchange/season-files");
    return await buildSeasonFiles(format, seasonExport);
  } finally {
    Object.assign(globalThis, nodeGlobals);
  }
}

// Under Node, fflate takes its Worker from this module.
jest.mock("worker_threads", () => ({}));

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
  expect(seasonFiles.listSeasonFileNames(format, 2026)).toEqual(expectedNames);
});

test.each(EXCHANGE_FORMATS)(
  "buildSeasonFiles builds the listed files of format %s",
  async (format) => {
    const files = await seasonFiles.buildSeasonFiles(format, createSeasonExport([]));

    expect(files.map((file) => file.fileName)).toEqual(
      seasonFiles.listSeasonFileNames(format, 2026),
    );
  },
);

test("a large record book builds without the globals that Hermes lacks", async () => {
  // An asynchronous zip would pass a sheet of this size to a Worker.
  const sprays = Array.from({ length: 500 }, () => createSpray());

  const [file] = await buildWithHermesGlobals("spreadsheet", createSeasonExport(sprays));

  expect(openWorkbook(file.bytes).readTable("Sprays")).toHaveLength(sprays.length);
});

test("CSV files build without the globals that Hermes lacks", async () => {
  const seasonExport = createSeasonExport([createSpray({ target: "Läuse 🍎" })]);

  const [file] = await buildWithHermesGlobals("farmProgram", seasonExport);

  expect(new TextDecoder().decode(file.bytes)).toContain("Läuse 🍎");
});
