export const masterDataImport = {};
