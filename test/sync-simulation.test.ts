import fc from "fast-check";

import { selectUnsentCount } from "@/store/records/queue-selectors";
import { selectFarmBook } from "@/store/records/record-selectors";

import type { openExchangeDirectory } from "./support/exchange-directory";
import { commandsArbitrary, SEASONS } from "./support/simulation/commands";
import { createSimulatedFarm } from "./support/simulation/simulated-farm";
import { measureSend } from "./support/sync-farm";

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 60);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 3000;

function formatRow(season, id, quantity) {
  return `${season} ${id} ${quantity}`;
}

function listExportedRows(directory: ReturnType<typeof openExchangeDirectory>) {
  return SEASONS.filter((season) => directory.listFileNames().includes(`purchases-${season}.csv`))
    .flatMap((season) =>
      directory
        .readCsvRows(`purchases-${season}.csv`)
        .map((row) => formatRow(season, row.record_id, row.quantity)),
    )
    .sort();
}

function listDeviceRows(device) {
  const book = selectFarmBook(device.getState());
  return SEASONS.flatMap((season) => book.listRecords("purchase", season))
    .map(({ season, id, quantity }) => formatRow(season, id, quantity))
    .sort();
}

async function checkHistory(commands) {
  const { directory, devices, expectedRecords, runCommand, sendSuccessfully } =
    await createSimulatedFarm();
  for (const command of commands) {
    await runCommand(command);
  }
  const expectedRows = [...expectedRecords]
    .map(([id, { season, quantity }]) => formatRow(season, id, quantity))
    .sort();

  for (const device of devices) {
    await sendSuccessfully(device);
  }
  expect(listExportedRows(directory)).toEqual(expectedRows);

  // A device that sent before the others has their records only after a second send.
  for (const device of devices) {
    await sendSuccessfully(device);
    expect(listDeviceRows(device)).toEqual(expectedRows);
    expect(selectUnsentCount(device.getState())).toBe(0);
  }
  expect(listExportedRows(directory)).toEqual(expectedRows);

  // Once every device has seen every file, sends must stop writing.
  for (const device of devices) {
    await sendSuccessfully(device);
  }
  for (const device of devices) {
    expect(await measureSend(device)).toMatchObject({ readNames: [], writtenNames: [] });
  }
}

test(
  `${RUN_COUNT} random histories of three devices end with the book of the reference model`,
  async () => {
    await fc.assert(fc.asyncProperty(commandsArbitrary, checkHistory), {
      numRuns: RUN_COUNT,
      seed: SEED,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
