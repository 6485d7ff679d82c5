export const EXCHANGE_FORMATS = ["spreadsheet", "farmProgram"] as const;

export type ExchangeFormat = (typeof EXCHANGE_FORMATS)[number];

export const MIME_TYPES = {
  csv: "text/csv",
  json: "application/json",
  text: "text/plain",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
} as const;

/** A generated file, to be written to the exchange directory or passed to the share sheet. */
export type ExchangeFile = {
  readonly fileName: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
};

export const MASTER_DATA_FILE_NAME = "masterdata.xlsx";

/** A file whose content is determined. Comparing it can be much faster than building it. */
export type PreparedFile = {
  readonly fileName: string;
  readonly hasEqualContent: (bytes: Uint8Array) => boolean;
  readonly buildFile: () => Promise<ExchangeFile>;
};
