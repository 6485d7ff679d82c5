import { useEffect, useState } from "react";

import { useServices } from "@/services/services-context";
import { getSyncErrorCode, type SyncErrorCode } from "@/store/sync/sync-run";

/** The one request that the link flow is waiting for. */
export type LinkTask = {
  readonly isRunning: boolean;
  readonly errorCode?: SyncErrorCode;
  /** `signal` aborts when the task is cancelled or replaced, or when the flow closes. */
  readonly startTask: (runTask: (signal: AbortSignal) => Promise<void>) => void;
  /** Also clears `errorCode`. */
  readonly cancelTask: () => void;
};

type TaskState = { readonly controller?: AbortController; readonly errorCode?: SyncErrorCode };

export function useLinkTask(): LinkTask {
  const { logger } = useServices();
  const [state, setState] = useState<TaskState>({});

  useEffect(() => () => state.controller?.abort(), [state.controller]);

  function startTask(runTask: (signal: AbortSignal) => Promise<void>): void {
    const controller = new AbortController();
    function finishTask(errorCode?: SyncErrorCode): void {
      if (!controller.signal.aborted) {
        setState({ errorCode });
      }
    }
    setState({ controller });
    runTask(controller.signal).then(
      () => finishTask(),
      (error: unknown) => {
        logger.logError("A step of the link flow failed", error);
        finishTask(getSyncErrorCode(error));
      },
    );
  }

  return {
    isRunning: state.controller !== undefined,
    errorCode: state.errorCode,
    startTask,
    cancelTask: () => setState({}),
  };
}
