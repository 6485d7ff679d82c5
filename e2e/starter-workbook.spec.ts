import { readFile, writeFile } from "node:fs/promises";

import { expect, test } from "@playwright/test";

import { LANGUAGES } from "@/domain/language";
import { buildMasterDataWorkbook } from "@/exchange/master-data-workbook/build-master-data-workbook";
import { parseMasterDataWorkbook } from "@/exchange/master-data-workbook/parse-master-data-workbook";
import { getLocalization } from "@/i18n/localization";
import {
  DETAILED_MASTER_DATA,
  DETAILED_WORKBOOK_CONTENT,
} from "@test/support/detailed-master-data";

import { convertWithLibreOffice } from "./support/libreoffice";

for (const language of LANGUAGES) {
  test(`the starter in ${language}, saved again by LibreOffice, imports to the same items`, async () => {
    const { fileName, bytes } = await buildMasterDataWorkbook(DETAILED_MASTER_DATA, language);
    const starterPath = test.info().outputPath(fileName);
    await writeFile(starterPath, bytes);

    const savedPath = await convertWithLibreOffice(
      starterPath,
      "xlsx",
      test.info().outputPath("saved"),
    );

    const result = parseMasterDataWorkbook(await readFile(savedPath), getLocalization("en"), 2026);
    expect(result.masterData).toEqual(DETAILED_WORKBOOK_CONTENT);
  });
}
