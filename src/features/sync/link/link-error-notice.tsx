import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import WifiDisconnected01Icon from "@hugeicons/core-free-icons/WifiDisconnected01Icon";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useIsOnline } from "@/services/use-is-online";
import type { SyncErrorCode } from "@/store/sync/sync-run";
import { Notice } from "@/ui/notice";

/** During a sign-in these codes point to a typing error rather than to a fault of the account. */
const SIGN_IN_ERROR_CODES = [
  "unauthorized",
  "unreachable",
  "unexpectedResponse",
  "notFound",
] as const;

type LinkErrorNoticeProps = { readonly errorCode?: SyncErrorCode; readonly isSignIn?: boolean };

export function LinkErrorNotice({
  errorCode,
  isSignIn = false,
}: LinkErrorNoticeProps): ReactElement | null {
  const { t } = useLocalization();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice
        icon={WifiDisconnected01Icon}
        title={t("sync.status.offline")}
        message={t("onboarding.offlineMessage")}
      />
    );
  }
  if (errorCode === undefined) {
    return null;
  }
  const signInCode = SIGN_IN_ERROR_CODES.find((code) => isSignIn && code === errorCode);
  const key =
    signInCode === undefined
      ? (`sync.errors.${errorCode}` as const)
      : (`onboarding.signIn.errors.${signInCode}` as const);
  return (
    <Notice
      tone={errorCode === "cancelled" ? "neutral" : "error"}
      icon={AlertCircleIcon}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    />
  );
}
