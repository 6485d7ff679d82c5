import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { useAppDispatch } from "@/store/hooks";
import type { AppThunk } from "@/store/types";
import { showToast } from "@/ui/toast";

/**
 * Returns a function that dispatches a writing thunk and resolves to whether the write succeeded.
 * It shows a failure to the user; `runTransaction` has already logged it.
 */
export function useStoreWrite(): (thunk: AppThunk<Promise<unknown>>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { triggerHaptic } = useServices();
  const { t } = useLocalization();

  return async function writeToStore(thunk) {
    try {
      await dispatch(thunk);
      return true;
    } catch {
      triggerHaptic("error");
      showToast({
        kind: "error",
        title: t("common.saveFailed.title"),
        message: t("common.saveFailed.message"),
      });
      return false;
    }
  };
}
