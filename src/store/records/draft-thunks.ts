// A failed draft write is only logged: the open form still holds the values, and its save reports
// the failure.

import { commitAction } from "../persistence/transaction";
import type { AppThunk } from "../types";
import { draftRemoved, draftStored, type RecordDraft } from "./drafts-slice";

export function storeDraft(draft: RecordDraft): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.allSettled([dispatch(commitAction(draftStored(draft)))]);
}

export function removeDraft(recordId: string): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.allSettled([dispatch(commitAction(draftRemoved(recordId)))]);
}
