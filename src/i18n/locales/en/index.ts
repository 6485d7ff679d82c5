import { application } from "./application";
import { backup } from "./backup";
import { common } from "./common";
import { fertilization } from "./fertilization";
import { harvestDelivery } from "./harvest-delivery";
import { masterData } from "./master-data";
import { masterDataImport } from "./master-data-import";
import { onboarding } from "./onboarding";
import { pickers } from "./pickers";
import { purchase } from "./purchase";
import { recordBook } from "./record-book";
import { recordForm } from "./record-form";
import { recordList } from "./record-list";
import { seasonReport } from "./season-report";
import { settings } from "./settings";
import { shell } from "./shell";
import { spray } from "./spray";
import { sync } from "./sync";
import { terms } from "./terms";
import { validation } from "./validation";
import { workbook } from "./workbook";

export const en = {
  common,
  terms,
  shell,
  validation,
  pickers,
  recordList,
  recordForm,
  application,
  spray,
  fertilization,
  harvestDelivery,
  purchase,
  masterData,
  masterDataImport,
  workbook,
  onboarding,
  sync,
  settings,
  backup,
  seasonReport,
  recordBook,
};
