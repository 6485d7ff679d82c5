import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import type { ReactElement, ReactNode } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { ScrollContent } from "@/ui/scroll-content";

import { useLogExport } from "./use-log-export";

type FailureScreenProps = {
  readonly title: string;
  readonly message: string;
  readonly onRetry: () => void;
  /** Additional buttons. */
  readonly children?: ReactNode;
};

export function FailureScreen({
  title,
  message,
  onRetry,
  children,
}: FailureScreenProps): ReactElement {
  const { t } = useLocalization();
  const logExport = useLogExport();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon={AlertCircleIcon} tone="error" title={title} message={message}>
          <Button label={t("common.tryAgain")} onPress={onRetry} />
          {children}
          <Button
            variant="secondary"
            label={t("shell.exportLog")}
            isBusy={logExport.isSharing}
            onPress={logExport.startSharing}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
