// Prints the master data of a workbook as JSON, or its errors with exit status 1.
import { readFile } from "node:fs/promises";
import path from "node:path";

import {
  formatErrorCell,
  formatErrorLocation,
} from "@/exchange/master-data-workbook/content-error";
import { parseMasterDataWorkbook } from "@/exchange/master-data-workbook/parse-master-data-workbook";
import { getLocalization, joinDetails } from "@/i18n/localization";

async function checkWorkbook(filePath: string | undefined): Promise<string> {
  if (filePath === undefined) {
    throw new Error("Usage: npm run -s check:master-data -- FILE");
  }
  const localization = getLocalization("en");
  const { t } = localization;
  // npm runs scripts in the package root and passes the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? "", filePath));
  const result = parseMasterDataWorkbook(bytes, localization, new Date().getFullYear());

  switch (result.status) {
    case "valid":
      return JSON.stringify(result.masterData, (_key, value: unknown) => value ?? null, 2);
    case "invalidFile": {
      const keyPrefix = `workbook.fileErrors.${result.errorCode}` as const;
      throw new Error(`${t(`${keyPrefix}.title`)}. ${t(`${keyPrefix}.message`)}`);
    }
    case "invalidContent": {
      const lines = result.errors.map(
        (error) =>
          `${joinDetails(formatErrorLocation(error, t), formatErrorCell(error, t))}: ${error.message}`,
      );
      throw new Error(lines.join("\n"));
    }
  }
}

checkWorkbook(process.argv[2]).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
