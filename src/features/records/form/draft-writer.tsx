import { useEffect } from "react";
import { useWatch } from "react-hook-form";

import type { RecordType } from "@/domain/record";
import { useServices } from "@/services/services-context";
import { useAppDispatch } from "@/store/hooks";
import { storeDraft } from "@/store/records/draft-thunks";

const DEBOUNCE_DELAY_MS = 500;

type DraftWriterProps = { readonly recordId: string; readonly type: RecordType };

/** Stores the enclosing form's values after each pause in typing, and before the app is suspended. */
export function DraftWriter({ recordId, type }: DraftWriterProps): null {
  const dispatch = useAppDispatch();
  const { appStateMonitor } = useServices();
  const valuesJson = JSON.stringify(useWatch());

  useEffect(() => {
    function writeDraft(): void {
      void dispatch(storeDraft({ recordId, type, valuesJson }));
    }
    const timeoutId = setTimeout(writeDraft, DEBOUNCE_DELAY_MS);
    const unsubscribe = appStateMonitor.subscribe(writeDraft);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [dispatch, appStateMonitor, recordId, type, valuesJson]);

  return null;
}
