import type { Logger } from "@/services/app-services";

export const MAX_LOG_LENGTH = 100_000;
const MAX_ENTRY_LENGTH = 4000;

type BoundedLoggerOptions = {
  readonly getCurrentTime: () => Date;
  readonly initialText?: string;
  readonly persistText?: (text: string) => void;
};

/** A log that drops its oldest lines above `MAX_LOG_LENGTH` characters. */
export function createBoundedLogger({
  getCurrentTime,
  initialText = "",
  persistText,
}: BoundedLoggerOptions): Logger {
  let text = initialText;

  function appendEntry(level: string, message: string): void {
    text += `${getCurrentTime().toISOString()} ${level} ${message.slice(0, MAX_ENTRY_LENGTH)}\n`;
    if (text.length > MAX_LOG_LENGTH) {
      text = text.slice(text.indexOf("\n", text.length - MAX_LOG_LENGTH) + 1);
    }
    try {
      persistText?.(text);
    } catch {
      // With full storage the log remains in memory, from where it can still be exported.
    }
  }

  return {
    logInfo: (message) => appendEntry("INFO", message),
    logError: (message, error) => appendEntry("ERROR", `${message}: ${formatError(error)}`),
    readLog: () => text,
  };
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  const cause = error.cause instanceof Error ? ` (cause: ${String(error.cause)})` : "";
  const stackFrames = (error.stack ?? "").split("\n").filter((line) => /^\s+at /.test(line));
  return [`${String(error)}${cause}`, ...stackFrames].join("\n");
}
