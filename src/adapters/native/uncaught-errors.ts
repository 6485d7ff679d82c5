import type { Logger } from "@/services/app-services";

declare const HermesInternal: {
  readonly enablePromiseRejectionTracker: (options: {
    readonly allRejections: boolean;
    readonly onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
};

/** The logger writes synchronously, so the entry is stored before a fatal error ends the process. */
export function logUncaughtErrors(logger: Logger): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError("Uncaught error", error);
    defaultHandler(error, isFatal);
  });

  // React Native tracks rejections only in development, and a second tracker would replace its own.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => logger.logError("Unhandled promise rejection", reason),
    });
  }
}
