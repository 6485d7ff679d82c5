export type InterruptibleTimer = {
  readonly wait: () => Promise<void>;
  /** Ends the pending `wait`, or the next one if none is pending. */
  readonly interrupt: () => void;
};

export function createInterruptibleTimer(durationMs: number): InterruptibleTimer {
  let isInterrupted = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let resolveWait: (() => void) | undefined;
  return {
    wait: async () => {
      if (!isInterrupted) {
        await new Promise<void>((resolve) => {
          resolveWait = resolve;
          timeoutId = setTimeout(resolve, durationMs);
        });
      }
      isInterrupted = false;
    },
    interrupt: () => {
      isInterrupted = true;
      clearTimeout(timeoutId);
      resolveWait?.();
    },
  };
}
