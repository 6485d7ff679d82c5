import { File, Paths } from "expo-file-system";

import type { Logger } from "@/services/app-services";

import { createBoundedLogger } from "../bounded-logger";

/** The log is a file of its own, so it remains readable when the record storage is not. */
export function createFileLogger(): Logger {
  const file = new File(Paths.document, "espalier.log");
  return createBoundedLogger({
    getCurrentTime: () => new Date(),
    initialText: readLogFile(file),
    persistText: (text) => file.write(text),
  });
}

/** A missing or unreadable log must not stop the app. iOS rejects one that ends inside a character. */
function readLogFile(file: File): string {
  try {
    return file.textSync();
  } catch {
    return "";
  }
}
