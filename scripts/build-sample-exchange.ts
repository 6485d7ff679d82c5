// Writes the sample farm's exchange directory, with the season files of both formats.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { LANGUAGES, type Language } from "@/domain/language";
import { toLocalDate } from "@/domain/local-date";
import { serializeDeviceFile } from "@/exchange/device-file/device-file-codec";
import { getDeviceFileName } from "@/exchange/device-file/device-label";
import { EXCHANGE_FORMATS, MIME_TYPES, type ExchangeFile } from "@/exchange/exchange-file";
import { buildMasterDataWorkbook } from "@/exchange/master-data-workbook/build-master-data-workbook";
import { buildSeasonFiles } from "@/exchange/season-files";
import { createSampleBook, createSampleFarm } from "@dev/sample-farm";

const USAGE = `Usage: npm run -s build:sample-exchange -- OUTPUT_DIRECTORY [${LANGUAGES.join("|")}]`;

async function buildSampleFiles(language: Language): Promise<ExchangeFile[]> {
  const generatedAt = new Date();
  const farm = createSampleFarm(toLocalDate(generatedAt));
  const book = createSampleBook(farm);
  const devices = farm.deviceFiles.map(({ deviceLabel, writtenAt }) => ({
    deviceLabel,
    lastSendAt: writtenAt,
  }));

  const files: ExchangeFile[] = farm.deviceFiles.map((deviceFile) => ({
    fileName: getDeviceFileName(deviceFile.deviceLabel),
    mimeType: MIME_TYPES.json,
    bytes: serializeDeviceFile(deviceFile),
  }));
  files.push(await buildMasterDataWorkbook(farm.masterData, language));
  for (const season of book.listSeasons()) {
    const seasonExport = { book, season, language, generatedAt, devices, unreadableFileNames: [] };
    for (const format of EXCHANGE_FORMATS) {
      files.push(...(await buildSeasonFiles(format, seasonExport)));
    }
  }
  return files;
}

async function writeSampleExchange(
  directoryArgument?: string,
  languageArgument = "en",
): Promise<void> {
  const language = LANGUAGES.find((candidate) => candidate === languageArgument);
  if (directoryArgument === undefined || language === undefined) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package root and passes the caller's directory in INIT_CWD.
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? "", directoryArgument);
  await mkdir(outputDirectory, { recursive: true });
  for (const { fileName, bytes } of await buildSampleFiles(language)) {
    await writeFile(path.join(outputDirectory, fileName), bytes);
    console.log(fileName);
  }
}

writeSampleExchange(process.argv[2], process.argv[3]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
