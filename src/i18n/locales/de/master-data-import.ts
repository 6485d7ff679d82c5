import type { masterDataImport as english } from "../en/master-data-import";

export const masterDataImport: typeof english = {};
