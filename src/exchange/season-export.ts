import type { FarmBook } from "@/domain/farm-book";
import type { Language } from "@/domain/language";
import type { Timestamp } from "@/domain/local-date";

export type ExportedDevice = {
  readonly deviceLabel: string;
  /** Absent for this device if it has never sent. */
  readonly lastSendAt?: Timestamp;
};

/** Everything that the files of one season are built from. */
export type SeasonExport = {
  readonly book: FarmBook;
  readonly season: number;
  readonly language: Language;
  readonly generatedAt: Date;
  readonly devices: readonly ExportedDevice[];
  /** Device files that could not be read, so that the book may lack their latest records. */
  readonly unreadableFileNames: readonly string[];
};
